import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { IconButton } from '@/components/common/IconButton';
import { ItemRow } from '@/components/common/ItemRow';
import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useDelete } from '../../shared/hooks/useDelete';
import { useCatalog, useDeferredLiveState, useToday } from '../../shared/hooks/useLiveState';

const LatestRow = memo(
  function LatestRow({ item }: { item: Item }) {
    const navigation = useNavigation();
    const remove = useDelete('item');
    const { calendar } = useApp();
    const today = useToday();
    return (
      <ItemRow
        testID="latest-row"
        item={item}
        category={categoryOf(useCatalog(), item.categoryId)}
        when={item.day === today ? formatTime(item.removedAt, calendar) : dayName(item.day, today)}
        onPress={() => navigation.navigate('ItemEdit', { id: item.id })}
        trailing={
          <IconButton
            icon="trash-outline"
            look="bare"
            label={t('logging.deleteItem', { name: item.name ?? t('common.item') })}
            onPress={() => remove([item.id], t('notices.deleted', { count: item.quantity }))}
          />
        }
      />
    );
  },
  (before, after) =>
    before.item.id === after.item.id && before.item.updatedAt === after.item.updatedAt,
);

const Rows = memo(function Rows({ latest }: { latest: Item[] }) {
  if (latest.length === 0) return null;
  return (
    <View style={styles.list}>
      <Heading title={t('home.latest')} />
      {latest.map((item) => (
        <LatestRow key={item.id} item={item} />
      ))}
    </View>
  );
});

export const LatestItems = () => (
  <Rows latest={useDeferredLiveState((liveState) => liveState.lastLogged)} />
);

const styles = StyleSheet.create({ list: { gap: space.sm } });
