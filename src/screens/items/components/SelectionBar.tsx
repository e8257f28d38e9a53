import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { type Sorting, sortItems } from '@/application/items/commands';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDelete } from '../../shared/hooks/useDelete';
import type { Selected } from '../hooks/useSelection';
import { SortDialog } from './SortDialog';

/** What can be done with the selected items. Doing it ends the selection. */
export function SelectionBar({ selected, onDone }: { selected: Selected; onDone(): void }) {
  const app = useApp();
  const attempt = useAttempt();
  const remove = useDelete('item');
  const inView = useInView();
  const [sorting, setSorting] = useState(false);
  const ids = [...selected.keys()];
  const count = [...selected.values()].reduce((sum, quantity) => sum + quantity, 0);

  useEffect(() => {
    if (Platform.OS !== 'android' || !inView) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDone();
      return true;
    });
    return () => back.remove();
  }, [inView, onDone]);

  function sort(choice: Sorting) {
    setSorting(false);
    void attempt(async () => {
      const undo = await sortItems(app, ids, choice);
      app.notices.show({ kind: 'undo', text: t('items.select.sorted', { count }), undo });
      onDone();
    });
  }

  return (
    <View style={styles.bar}>
      <Typography testID="selection-count" kind="label" aria-live="polite" style={styles.count}>
        {count ? t('items.select.count', { count }) : t('items.select.none')}
      </Typography>
      <IconButton
        testID="selection-delete"
        icon="trash-outline"
        label={t('items.select.delete')}
        disabled={count === 0}
        onPress={() => remove(ids, t('notices.deleted', { count }), onDone)}
      />
      <Button
        testID="selection-sort"
        label={t('items.select.sort')}
        disabled={count === 0}
        onPress={() => setSorting(true)}
        style={styles.sort}
      />
      {sorting && <SortDialog count={count} onSort={sort} onClose={() => setSorting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
  sort: { minWidth: 96 },
});
