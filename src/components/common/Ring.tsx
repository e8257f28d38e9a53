import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useColors } from '@/theme';

export const ringWidth = (size: number) => Math.max(7, Math.round(size / 21));

/** Progress as a ring on a hero card. It is decoration: put the figures beside it in words. */
export function Ring({ size, fraction }: { size: number; fraction: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={ringWidth(size)}
        fill={fraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors.onHero}
        backgroundColor={colors.heroTrack}
      />
    </View>
  );
}
