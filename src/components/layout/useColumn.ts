import { useWindowDimensions } from 'react-native';
import { COLUMN, gutterFor, TWO_COLUMNS } from '@/theme';

export const useTwoColumns = () => useWindowDimensions().width >= TWO_COLUMNS.from;

/** The centred column that content sits in: its style, and the width inside its gutters. */
export function useColumn(wide = false) {
  const { width } = useWindowDimensions();
  const maxWidth = wide && width >= TWO_COLUMNS.from ? TWO_COLUMNS.widest : COLUMN;
  const gutter = gutterFor(width);
  return {
    innerWidth: Math.min(width, maxWidth) - 2 * gutter,
    style: {
      width: '100%',
      maxWidth,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    } as const,
  };
}
