import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { GoalEnding } from '@/application/progress/goals';
import { Card } from '@/components/common/Card';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { Confetti } from '@/components/motion/Confetti';
import { daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { usePanels } from '../hooks/usePanels';

const GAP = 4;

export function resultText({ record: { target, endDay }, count, reachedOn }: GoalEnding) {
  if (count < target) return t('goals.ending.short', { count, target });
  if (!reachedOn) return t('goals.ending.beforeTheApp', { target });
  const [date, early] = [formatDay(reachedOn, 'dayMonth'), daysBetween(reachedOn, endDay)];
  return early
    ? t('goals.ending.early', { target, date, count: early })
    : t('goals.ending.onTheDay', { target, date });
}

/** How a goal came out, over every tile that it won. What was not reached leaves no gap. */
export function EndingHero({ ending }: { ending: GoalEnding }) {
  const { wall, count, verdict, reachedOn } = ending;
  const today = useToday();
  const panels = usePanels(wall);
  const width = `${Math.floor(1000 / Math.ceil(Math.sqrt(panels.length))) / 10}%` as const;
  const headline = verdict === 'reached' ? verdict : count ? 'ended' : 'empty';
  return (
    <Card hero testID="goal-ending" style={styles.hero}>
      <Typography kind="figure" tone="accent" maxFontSizeMultiplier={1.4}>
        {t(`goals.ending.${headline}`)}
      </Typography>
      {count > 0 && (
        <Typography kind="label" tone="onHero">
          {resultText(ending)}
        </Typography>
      )}
      <View style={styles.wall}>
        {panels.map(({ index, colors }) => (
          <View key={index} style={[styles.panel, { width }]}>
            <Tiles colors={colors} columns={10} pattern={index} />
          </View>
        ))}
      </View>
      {wall.unit > 1 && (
        <Typography kind="caption" tone="onHeroMuted">
          {t('goals.ending.unit', { count: wall.unit })}
        </Typography>
      )}
      {reachedOn === today && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, zIndex: 1 },
  wall: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP / 2, marginTop: space.sm },
  panel: { padding: GAP / 2 },
});
