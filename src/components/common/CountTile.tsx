import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { radius, SELF_CONTAINED, space, themed, useTextScale } from '@/theme';
import { useColumn } from '../layout/useColumn';
import { Figure } from './Figure';
import { Typography } from './Typography';

const FIGURE_SIZE = 28;
/** A bold digit's width as a share of its size. */
const DIGIT_WIDTH = 0.62;

interface Props {
  value: number;
  label: string;
  note?: string;
  testID?: string;
}

/** One of three figures in a row. A long number shrinks to fit, and the tile keeps its height. */
export const CountTile = memo(function CountTile({ value, label, note, testID }: Props) {
  const styles = useStyles();
  const fullSize = FIGURE_SIZE * Math.min(useTextScale(), 1.5);
  const room = (useColumn().innerWidth - 2 * space.sm) / 3 - space.sm;
  const text = formatNumber(value);
  const size = Math.min(fullSize, Math.floor(room / (text.length * DIGIT_WIDTH)));
  const lineHeight = Math.round(fullSize * 1.15);
  return (
    <View accessible style={styles.tile}>
      <View style={[styles.slot, { height: lineHeight }]}>
        <Figure testID={testID} size={size} style={[styles.figure, { lineHeight }]}>
          {text}
        </Figure>
      </View>
      <Typography
        kind="caption"
        tone="muted"
        centered
        maxFontSizeMultiplier={1.5}
        style={styles.words}
      >
        {note ? `${label}\n${note}` : label}
      </Typography>
    </View>
  );
});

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
  words: { maxWidth: '100%' },
}));
