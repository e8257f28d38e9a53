import Svg, { Path } from 'react-native-svg';
import type { Mood } from '@/domain/journal/content';
import { type ColorName, useColors } from '@/theme';
import { facePath } from '../logic/moodFaces';

interface Props {
  mood: number;
  size: number;
  tone?: ColorName;
}

/** Decoration: the mood's word always stands beside it. */
export function MoodFace({ mood, size, tone = 'primary' }: Props) {
  const line = { stroke: useColors()[tone], strokeWidth: 1.5, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={facePath(mood as Mood)} strokeLinecap="round" strokeLinejoin="round" {...line} />
    </Svg>
  );
}
