import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card, TappableCard } from '@/components/common/Card';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { currentSheet, SHEET_SIZE } from '@/domain/progress/sheets';
import type { TileColor } from '@/domain/tiles/drawTiles';
import { sheetName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { useSheet } from '../../shared/progress/useThings';

const PLACES = 4;

function Face({ number, colors = [] }: { number: number; colors?: readonly TileColor[] }) {
  return (
    <>
      <Tiles colors={colors} count={SHEET_SIZE} columns={10} pattern={number - 1} />
      <Typography kind="caption" tone="muted">
        {sheetName(number)}
      </Typography>
    </>
  );
}

function Finished({ number }: { number: number }) {
  const navigation = useNavigation();
  const { colors } = useSheet(number);
  return (
    <TappableCard
      testID="shelf-sheet"
      label={sheetName(number)}
      onPress={() => navigation.navigate('Sheet', { period: 'all', number })}
      style={styles.place}
    >
      <Face number={number} colors={colors} />
    </TappableCard>
  );
}

/** The last hundreds that were finished. Until there are enough, the next ones stand by them. */
export function SheetShelf() {
  const current = useDeferredLiveState(({ tally }) => currentSheet(tally.total).number);
  const first = Math.max(1, current - PLACES);
  return (
    <View style={styles.shelf}>
      {Array.from({ length: PLACES }, (_, place) => first + place).map((number) =>
        number < current ? (
          <Finished key={number} number={number} />
        ) : (
          <Card key={number} aria-hidden style={styles.place}>
            <Face number={number + 1} />
          </Card>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', gap: space.md },
  place: { flex: 1, padding: space.md },
});
