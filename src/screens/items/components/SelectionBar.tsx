import { t } from 'i18next';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { thingsIn } from '@/domain/items';
import { space } from '@/theme';
import { useDeleteItems } from '../../shared/items/useDeleteItems';
import { useMarkGone } from '../../shared/items/useWaiting';
import type { Selected } from '../hooks/useSelection';
import { useSorting } from '../hooks/useSorting';

/** What can be done with the selected items. Doing it ends the selection. */
export function SelectionBar({ selected, onDone }: { selected: Selected; onDone(): void }) {
  const remove = useDeleteItems();
  const markGone = useMarkGone();
  const sorting = useSorting(onDone);
  const inView = useInView();
  const ids = [...selected.keys()];
  const count = thingsIn([...selected.values()]);
  const waiting = thingsIn([...selected.values()].filter((item) => item.waiting));

  useEffect(() => {
    if (Platform.OS !== 'android' || !inView) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDone();
      return true;
    });
    return () => back.remove();
  }, [inView, onDone]);

  return (
    <>
      {waiting > 0 && (
        <Button
          variant="outline"
          testID="selection-gone"
          label={t('items.waiting.markCount', { count: waiting })}
          onPress={() => markGone({ ids }, onDone)}
        />
      )}
      <View style={styles.bar}>
        <Typography testID="selection-count" kind="label" aria-live="polite" style={styles.count}>
          {count ? t('items.select.count', { count }) : t('items.select.none')}
        </Typography>
        <IconButton
          testID="selection-delete"
          icon="trash-outline"
          label={t('items.select.delete')}
          disabled={count === 0}
          onPress={() => remove({ ids }, onDone)}
        />
        <Button
          testID="selection-sort"
          label={t('items.select.sort')}
          disabled={count === 0}
          onPress={() => sorting.start({ ids })}
          style={styles.sort}
        />
        {sorting.dialog}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  count: { flex: 1 },
  sort: { minWidth: 96 },
});
