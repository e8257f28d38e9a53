import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '@/components/layout/useColumn';
import { useTextScale } from '@/theme';

/** The header, tiles, sheet heading, hero frame, toast and tab bar: all but the ring and squares. */
const FIXED_HEIGHT = 424;
const RING = { min: 132, max: 224 };

/**
 * Sizes the ring so that the +1 is in view and clear of the toast. Where it cannot be, or where
 * large text could make the cards above it change height, the hero goes to the top.
 */
export function useHomeLayout() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const squaresHeight = (useColumn().innerWidth - 26) / 4;
  const room = height - top - bottom - FIXED_HEIGHT - squaresHeight;
  const heroFirst = useTextScale() > 1.15 || room < RING.min;
  const ringSize = Math.min(RING.max, Math.max(RING.min, heroFirst ? height * 0.28 : room));
  return { heroFirst, ringSize: Math.round(ringSize) };
}
