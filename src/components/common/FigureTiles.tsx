import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Typography } from './Typography';
import { space, useTextScale } from '@/theme';

type Tile = { label: string; value: string; testID?: string } | false | undefined;

/** A line of figures, each over its label. */
export function FigureTiles({ tiles }: { tiles: Tile[] }) {
  const flexBasis = 80 * useTextScale();
  const shown = tiles.filter((tile) => !!tile);
  return (
    <View style={styles.line}>
      {shown.map(({ label, value, testID }) => (
        <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Typography testID={testID} kind="figure">
            {value}
          </Typography>
          <Typography kind="caption" tone="muted" centered>
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, padding: space.sm },
});
