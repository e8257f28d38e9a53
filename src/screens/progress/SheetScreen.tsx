import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { WallScope } from '@/application/progress/wall';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { LoadingView } from '@/components/common/LoadingView';
import { Tiles } from '@/components/common/Tiles';
import { currentSheet, SHEET_SIZE } from '@/domain/progress/sheets';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useSheet } from '../shared/progress/useSheet';
import { Screen } from '../shared/Screen';
import { ColorKey } from './components/ColorKey';
import { SheetItems } from './components/SheetItems';
import { StillToCome } from './components/StillToCome';
import { datesText } from './datesText';
import { useWallScope, type WallOf } from './hooks/useCounts';
import { sheetTitle } from './sheetTitle';

function Sheet({ number, scope }: { number: number; scope: WallScope }) {
  const navigation = useStackNavigation();
  const { data, colors, error, refetch } = useSheet(number, scope);
  if (!data || !colors) return <LoadingView error={error} onRetry={refetch} />;
  const left = SHEET_SIZE - colors.length;
  return (
    <>
      <Card testID="sheet-large" style={styles.card}>
        <Heading
          inCard
          title={
            data.days ? datesText(data.days.first, data.days.last) : t('progress.start.before')
          }
          aside={left ? t('progress.toGo', { count: left }) : undefined}
        />
        <Tiles colors={colors} count={SHEET_SIZE} columns={10} pattern={number - 1} />
        <ColorKey categoryIds={data.categoryIds} />
      </Card>
      <Heading title={t('progress.wall.inSheet')} />
      {data.fromStart > 0 && (
        <LinkRow
          icon="footsteps-outline"
          title={t('progress.start.counted', { count: data.fromStart })}
          onPress={() => navigation.navigate('StartingCount')}
        />
      )}
      <SheetItems parts={data.parts} />
    </>
  );
}

/** One hundred, large, with its dates and its items. */
export function SheetScreen({ route }: StaticScreenProps<{ number: number; of?: WallOf }>) {
  const navigation = useStackNavigation();
  const number = Number(route.params?.number);
  const of = route.params?.of;
  const scope = useWallScope(of);
  const { total } = scope;
  const last = total && currentSheet(total).number;
  if (!Number.isInteger(number) || number < 1 || number > last) return <StillToCome />;
  const turn = (by: number) => () => navigation.setParams({ number: number + by });
  return (
    <Screen
      title={sheetTitle(number, of)}
      footer={
        last > 1 && (
          <View style={styles.pager}>
            <Button
              variant="outline"
              label={t('progress.wall.earlier')}
              disabled={number === 1}
              onPress={turn(-1)}
              style={styles.turn}
            />
            <Button
              variant="outline"
              label={t('progress.wall.later')}
              disabled={number === last}
              onPress={turn(1)}
              style={styles.turn}
            />
          </View>
        )
      }
    >
      <Sheet key={number} number={number} scope={scope} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  pager: { flexDirection: 'row', gap: space.sm },
  turn: { flex: 1, paddingHorizontal: space.xs },
});
