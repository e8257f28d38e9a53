import { t } from 'i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Heading } from '@/components/common/Heading';
import { useColumn } from '@/components/layout/useColumn';
import { useColors } from '@/theme';
import { useRead } from '../../shared/hooks/useRead';
import { moodName } from '../logic/phrases';

const MOST_MOODS = 14;
const HEIGHT = 48;
const INSET = 5;

/** The latest moods as a line, oldest first, about a dashed "Okay". */
export function MoodTrend() {
  const colors = useColors();
  const width = useColumn().innerWidth;
  const { data: moods = [] } = useRead(['journal', 'moods'], ({ journal }) =>
    journal.moods(MOST_MOODS),
  );
  if (moods.length < 2) return null;

  const points = moods.map((mood, index) => [
    INSET + (index * (width - 2 * INSET)) / (moods.length - 1),
    INSET + ((5 - mood) * (HEIGHT - 2 * INSET)) / 4,
  ]);
  const [lastX, lastY] = points.at(-1) ?? [];
  return (
    <View
      accessible
      role="img"
      testID="journal-trend"
      aria-label={t('journal.trendLabel', { moods: moods.map(moodName).join(', ') })}
    >
      <Heading inCard title={t('journal.trend', { count: moods.length })} />
      <Svg width={width} height={HEIGHT}>
        <Line
          x2={width}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.cardBorder}
          strokeDasharray="3 5"
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={lastX} cy={lastY} r={4.5} fill={colors.primary} />
      </Svg>
    </View>
  );
}
