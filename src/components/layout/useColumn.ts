import { useWindowDimensions } from 'react-native';
import { COLUMN, gutterFor } from '@/theme';

/** The centred column that content sits in: its style, and the width inside its gutters. */
export function useColumn() {
  const { width } = useWindowDimensions();
  const gutter = gutterFor(width);
  return {
    innerWidth: Math.min(width, COLUMN) - 2 * gutter,
    style: {
      width: '100%',
      maxWidth: COLUMN,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    } as const,
  };
}
