import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import type { GoalEnding } from '@/application/progress/goals';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { Confetti } from '@/components/motion/Confetti';
import { daysBetween } from '@/domain/days';
import { asSheets } from '@/domain/tiles/arrange';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { Mosaic } from '../../shared/progress/Mosaic';
import { useTiling } from '../../shared/progress/useThings';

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
  const tiling = useTiling(wall);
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
      {count > 0 && <Mosaic of={asSheets(tiling)} />}
      {wall.unit > 1 && (
        <Typography kind="caption" tone="onHeroMuted">
          {t('progress.wall.unit', { count: wall.unit })}
        </Typography>
      )}
      {reachedOn === today && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.xs, zIndex: 1 },
});
