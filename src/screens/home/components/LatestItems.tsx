import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import type { FoldedItem } from '@/services/types/queries/items';
import { space } from '@/theme';
import { useCalendar, useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { ClusterRow } from '../../shared/items/ClusterRow';
import { ItemRow } from '../../shared/items/ItemRow';

const ROWS = 5;

/** It only opens. Toasts lie over these rows, so a tap that just misses one must destroy nothing. */
function LatestRow({ item, cluster }: FoldedItem) {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const catalog = useCatalog();
  const today = useToday();
  const day = item.day === today ? undefined : dayName(item.day, today);
  return cluster ? (
    <ClusterRow
      testID="latest-row"
      {...{ item, cluster, catalog }}
      when={day}
      end={<Icon name="chevron-forward" size={18} tone="muted" />}
      onPress={() =>
        navigation.navigate('ItemGroup', { first: cluster.oldest.seq, last: cluster.newest.seq })
      }
    />
  ) : (
    <ItemRow
      testID="latest-row"
      {...{ item, catalog }}
      when={day ?? formatTime(item.removedAt, calendar)}
      onPress={() => navigation.navigate('ItemEdit', { id: item.id, shown: item })}
    />
  );
}

/** Taps join once they pause, so that nothing here is on a tap's path. */
export function LatestItems() {
  const latest = useRead(['latest'], ({ items }) => items.latest(ROWS)).data;
  if (!latest?.length) return null;
  return (
    <View style={styles.list}>
      <Heading title={t('home.latest')} />
      {latest.map(({ item, cluster }) => (
        <LatestRow key={cluster?.oldest.seq ?? item.id} item={item} cluster={cluster} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
