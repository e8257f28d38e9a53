import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { WallData } from '@/application/progress/wall';
import type { GoalEnding } from '@/application/progress/goals';
import { Card } from '@/components/common/Card';
import { TilePaths } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { Confetti } from '@/components/motion/Confetti';
import { daysBetween } from '@/domain/days';
import { drawPanels, tileSpan } from '@/domain/tiles/drawTiles';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { usePanels } from '../hooks/usePanels';

const SIDE = tileSpan(10);
const PITCH = Math.round(1.06 * SIDE);

/** The sheets in a square, which ends with the last tile. */
function WholeWall({ wall }: { wall: WallData }) {
  const colored = usePanels(wall);
  const across = Math.ceil(Math.sqrt(colored.length));
  const panels = colored.map(({ index, colors }) => ({
    x: (index % across) * PITCH,
    y: Math.floor(index / across) * PITCH,
    colors,
    columns: 10,
    pattern: index,
  }));
  const width = (across - 1) * PITCH + SIDE;
  const height = Math.max(
    ...panels.map(({ y, colors }) => y + tileSpan(Math.ceil(colors.length / 10))),
  );
  return (
    <View aria-hidden style={[styles.wall, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <TilePaths paths={drawPanels(panels)} />
      </Svg>
    </View>
  );
}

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
      {count > 0 && <WholeWall wall={wall} />}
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
  wall: { marginTop: space.sm },
});
