import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { radius, SELF_CONTAINED, space, themed, useTextScale } from '@/theme';
import { fittedSize } from '../fittedSize';
import { useColumn } from '../layout/useColumn';
import { Figure } from './Figure';
import { Typography } from './Typography';

const FIGURE_SIZE = 28;

const useFullSize = () => FIGURE_SIZE * Math.min(useTextScale(), 1.5);
const lineHeightOf = (size: number) => Math.round(size * 1.15);

/** A tile's number. A long one shrinks to fit. */
export function TileFigure({ value, testID }: { value: number; testID?: string }) {
  const styles = useStyles();
  const fullSize = useFullSize();
  const room = (useColumn().innerWidth - 2 * space.sm) / 3 - space.sm;
  const text = formatNumber(value);
  return (
    <Figure
      testID={testID}
      size={fittedSize(text, room, fullSize)}
      style={[styles.figure, { lineHeight: lineHeightOf(fullSize) }]}
    >
      {text}
    </Figure>
  );
}

interface Props {
  label: string;
  note?: string;
  /** A `TileFigure`, which can change without the tile rendering. */
  children: ReactNode;
}

/** One of three figures in a row. It keeps its height whatever the number. */
export function CountTile({ label, note, children }: Props) {
  const styles = useStyles();
  const height = lineHeightOf(useFullSize());
  return (
    <View accessible style={styles.tile}>
      <View style={[styles.slot, { height }]}>{children}</View>
      <Typography
        kind="caption"
        tone="muted"
        centered
        maxFontSizeMultiplier={1.5}
        style={styles.texts}
      >
        {note ? `${label}\n${note}` : label}
      </Typography>
    </View>
  );
}

export const TILE_ROW = { flexDirection: 'row', gap: space.sm } as const;

const useStyles = themed((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  slot: { alignSelf: 'stretch' },
  figure: { ...StyleSheet.absoluteFill, ...SELF_CONTAINED, textAlign: 'center' },
  texts: { maxWidth: '100%' },
}));
