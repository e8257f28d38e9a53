import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Mood } from '@/domain/journal/content';
import { type ColorName, useColors } from '@/theme';
import { MOOD_FACES } from '../logic/moodFaces';

interface Props {
  mood: number;
  size: number;
  tone?: ColorName;
}

/** Decoration: the mood's word always stands beside it. */
export function MoodFace({ mood, size, tone = 'primary' }: Props) {
  const line = { stroke: useColors()[tone], strokeWidth: 1.5, fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={10.5} {...line} />
        <Path d={MOOD_FACES[mood as Mood]} strokeLinecap="round" strokeLinejoin="round" {...line} />
      </Svg>
    </View>
  );
}
