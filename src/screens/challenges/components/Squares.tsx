import { memo } from 'react';
import { View } from 'react-native';
import { useColumn } from '@/components/layout/useColumn';
import { themed } from '@/theme';
import { SQUARE } from '../logic/squares';

interface Props {
  squares: string;
  /** Of the filled squares. */
  color?: string;
}

const Row = memo(function Row({ squares, color, columns }: Props & { columns: number }) {
  const styles = useStyles();
  const looks: Record<string, object> = {
    [SQUARE.filled]: color ? { backgroundColor: color } : styles.filled,
    [SQUARE.open]: styles.open,
    [SQUARE.empty]: styles.empty,
  };
  return (
    <View style={styles.row}>
      {[...squares.padEnd(columns)].map((square, index) => (
        <View key={index} style={styles.place}>
          <View style={[styles.square, looks[square]]} />
        </View>
      ))}
    </View>
  );
});

/** One square for each item or task. It is decoration: put the figures beside it in words. */
export function Squares({ squares, color }: Props) {
  const styles = useStyles();
  const wide = useColumn().innerWidth > 420;
  const columns = wide || squares.length > 60 ? 20 : 10;
  return (
    <View aria-hidden style={styles.grid}>
      {Array.from({ length: Math.ceil(squares.length / columns) }, (_, row) => (
        <Row
          key={row}
          squares={squares.slice(row * columns, (row + 1) * columns)}
          columns={columns}
          color={color}
        />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { gap: 3 },
  row: { flexDirection: 'row', gap: 3 },
  place: { flex: 1 },
  square: { aspectRatio: 1, borderRadius: '22%' },
  filled: { backgroundColor: colors.primary },
  open: { borderWidth: 2, borderColor: colors.primary },
  empty: { backgroundColor: colors.page },
}));
