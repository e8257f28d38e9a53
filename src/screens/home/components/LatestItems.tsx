import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import type { FoldedItem } from '@/services/types/queries/items';
import { useCalendar, useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { ClusterRow } from '../../shared/items/ClusterRow';
import { ItemRow } from '../../shared/items/ItemRow';
import { StartingCountRow } from '../../shared/progress/StartingCountRow';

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

/** The compiler does not memoise the rows of a list one by one, and a tap changes only the first. */
const Row = memo(LatestRow);

/** Taps join once they pause, so that nothing here is on a tap's path. */
export function LatestItems() {
  const latest = useRead(['latest'], ({ items }) => items.latest(ROWS)).data;
  if (!latest) return null;
  return (
    <>
      <Heading title={t('home.latest')} />
      {latest.map(({ item, cluster }) => (
        <Row key={cluster?.oldest.seq ?? item.id} item={item} cluster={cluster} />
      ))}
      {latest.length === 0 && (
        <>
          <Typography tone="muted">{t('home.noLatest')}</Typography>
          <StartingCountRow />
        </>
      )}
    </>
  );
}
