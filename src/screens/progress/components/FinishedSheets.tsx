import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readSheets } from '@/application/progress';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { Mosaic } from '@/components/common/Mosaic';
import { Typography } from '@/components/common/Typography';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { formatDay, formatNumber } from '@/i18n/format';
import { sheetName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useRead } from '../../shared/hooks/useRead';
import { useSquareColor } from '../../shared/progress/useSquareColor';

const PAGE = 5;

/** Five sheets at a time, newest first. */
export function FinishedSheets({ total }: { total: number }) {
  const colorOf = useSquareColor();
  const finished = Math.floor(total / SHEET_SIZE);
  const [skipped, setSkipped] = useState(0);
  const last = finished - (skipped < finished ? skipped : 0);
  const first = Math.max(1, last - PAGE + 1);
  const { data, error, refetch } = useRead(['sheets', first, last], (tables) =>
    readSheets(tables, first, last),
  );
  return (
    <>
      <Heading title={t('progress.sheets')} aside={finished ? formatNumber(finished) : undefined} />
      {finished === 0 && <Typography tone="muted">{t('progress.noSheets')}</Typography>}
      {finished > PAGE && (
        <View style={styles.pager}>
          <Button
            look="outline"
            label={t('progress.laterSheets')}
            disabled={last === finished}
            onPress={() => setSkipped(Math.max(0, skipped - PAGE))}
            style={styles.turn}
          />
          <Button
            look="outline"
            label={t('progress.earlierSheets')}
            disabled={first === 1}
            onPress={() => setSkipped(skipped + PAGE)}
            style={styles.turn}
          />
        </View>
      )}
      {!data && <LoadingView error={error} onRetry={refetch} />}
      {data?.map(({ number, squares }) => (
        <Card key={number} accessible testID="sheet" style={styles.dialog}>
          <Heading inCard title={sheetName(number)} aside={formatDay(squares.at(-1)!.day)} />
          <Mosaic colors={squares.map(colorOf)} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { padding: space.md },
  pager: { flexDirection: 'row', gap: space.sm },
  turn: { flex: 1 },
});
