import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { ItemRow } from '@/components/common/ItemRow';
import { RoundAction } from '@/components/common/RoundAction';
import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useBoardTrailing, useCatalog, useToday } from '../../shared/hooks/useBoard';
import { useDelete } from '../../shared/hooks/useDelete';

const LatestRow = memo(
  function LatestRow({ item }: { item: Item }) {
    const { t } = useTranslation();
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
          <RoundAction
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
  const { t } = useTranslation();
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

export const LatestItems = () => <Rows latest={useBoardTrailing((board) => board.lastLogged)} />;

const styles = StyleSheet.create({ list: { gap: space.sm } });
