import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type ComponentProps, memo } from 'react';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { useCalendar, useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { ClusterRow } from '../../shared/items/ClusterRow';
import { ItemRow } from '../../shared/items/ItemRow';
import { StartingCountRow } from '../../shared/progress/StartingCountRow';

const ROWS = 5;
const CHEVRON = <Icon name="chevron-forward" size={18} tone="muted" />;

type Shown = Partial<ComponentProps<typeof ClusterRow>>;
const contentOf = ({ item, cluster, when }: Shown) => JSON.stringify([item, cluster, when]);
const looksSame = (a: Shown, b: Shown) => a.catalog === b.catalog && contentOf(a) === contentOf(b);

// Each read brings new copies of the rows that have only moved down, which the compiler would render.
const LatestItem = memo(ItemRow, looksSame);
const LatestCluster = memo(ClusterRow, looksSame);

/**
 * Taps join once they pause, so that nothing here is on a tap's path. A row only opens: toasts lie
 * over these, so a tap that just misses one must destroy nothing.
 */
export function LatestItems() {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const catalog = useCatalog();
  const today = useToday();
  const latest = useRead(['latest'], ({ items }) => items.latest(ROWS)).data;
  if (!latest) return null;

  const rows = latest.map(({ item, cluster }) => {
    const day = item.day === today ? undefined : dayName(item.day, today);
    const row = { testID: 'latest-row', item, catalog };
    return cluster ? (
      <LatestCluster
        key={cluster.oldest.seq}
        {...row}
        cluster={cluster}
        when={day}
        end={CHEVRON}
        onPress={() =>
          navigation.navigate('ItemGroup', { first: cluster.oldest.seq, last: cluster.newest.seq })
        }
      />
    ) : (
      <LatestItem
        key={item.id}
        {...row}
        when={day ?? formatTime(item.removedAt, calendar)}
        onPress={() => navigation.navigate('ItemEdit', { id: item.id, shown: item })}
      />
    );
  });
  return (
    <>
      <Heading title={t('home.latest')} />
      {rows}
      {rows.length === 0 && <Typography tone="muted">{t('home.noLatest')}</Typography>}
      {rows.length === 0 && <StartingCountRow />}
    </>
  );
}
