import { t } from 'i18next';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { isKept, readDeleted } from '@/application/deleted/recentlyDeleted';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { DELETED_KEPT_DAYS } from '@/domain/recentlyDeleted';
import { space } from '@/theme';
import { useApp } from '../shared/hooks/useApp';
import { useToday } from '../shared/hooks/useLiveState';
import { UNCACHED, useRead } from '../shared/hooks/useRead';
import { Screen, TOAST_ROOM } from '../shared/Screen';
import { DeletedCard } from './components/DeletedCard';
import { useDeletedActions } from './hooks/useDeletedActions';

const FIRST_ROWS = 50;

/** Open to everyone, so that an entry can be brought back after premium is lost. */
export function DeletedScreen() {
  const { clock } = useApp();
  const column = useColumn();
  const { restore, erase } = useDeletedActions();
  const [count, setCount] = useState(FIRST_ROWS);
  const { data, error, refetch } = useRead(
    ['deleted', count, useToday()],
    (tables) => readDeleted(tables, clock.now(), count),
    UNCACHED,
  );
  const rows = error ? [] : (data ?? []);
  const intro = t('items.deleted.intro', { count: DELETED_KEPT_DAYS });

  const header = (
    <View style={styles.header}>
      <Typography tone="muted">{intro}</Typography>
      {rows.length > 1 && (
        <View style={styles.buttons}>
          {!rows.every(isKept) && (
            <Button
              variant="outline"
              testID="restore-all"
              label={t('items.deleted.restoreAll')}
              onPress={restore}
              style={styles.button}
            />
          )}
          <Button
            variant="danger"
            testID="erase-all"
            label={t('items.deleted.eraseAll')}
            onPress={erase}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );

  return (
    <Screen unscrolled title={t('items.deleted.title')}>
      <FlatList
        data={rows}
        keyExtractor={(row) => ('entry' in row ? row.entry : row.item).id}
        contentContainerStyle={[column.style, styles.list]}
        windowSize={5}
        onEndReached={() => rows.length === count && setCount(2 * count)}
        renderItem={({ item: row }) => (
          <DeletedCard deleted={row} onRestore={() => restore(row)} onErase={() => erase(row)} />
        )}
        ListHeaderComponent={rows.length > 0 ? header : null}
        ListEmptyComponent={
          !data || error ? (
            <LoadingView error={error} onRetry={refetch} />
          ) : (
            <EmptyMessage
              icon="trash-bin-outline"
              title={t('items.deleted.emptyTitle')}
              body={intro}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingTop: space.xs, paddingBottom: TOAST_ROOM },
  header: { gap: space.md, marginBottom: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
