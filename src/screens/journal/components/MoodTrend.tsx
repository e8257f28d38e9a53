import { t } from 'i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useColors } from '@/theme';
import { moodName } from '../logic/phrases';

const HEIGHT = 48;
const INSET = 5;

/** Two or more moods as a line, oldest first, about a dashed "Okay". */
export function MoodTrend({ moods, width }: { moods: readonly number[]; width: number }) {
  const colors = useColors();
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
