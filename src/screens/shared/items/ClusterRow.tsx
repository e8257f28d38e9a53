import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Cluster } from '@/domain/clusters';
import { type Catalog, categoryOf, tagsOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { useCalendar } from '../hooks/useLiveState';
import { RowCard, type RowControls } from './RowCard';

interface Props extends RowControls {
  cluster: Cluster;
  /** Any one of its items. Left out where they may no longer all say the same. */
  item?: Item;
  catalog: Catalog;
  /** Takes the place of its times. */
  when?: string;
  end?: ReactNode;
}

/** "14 things, 8:31 to 8:49". It names a category or an outcome only once the taps have one. */
export function ClusterRow({ cluster, item, catalog, when, ...controls }: Props) {
  const calendar = useCalendar();
  const category = categoryOf(catalog, item?.categoryId);
  const from = formatTime(cluster.oldest.removedAt, calendar);
  const to = formatTime(cluster.newest.removedAt, calendar);
  const facts = [
    ...(item?.categoryId ? [category?.name ?? t('common.uncategorised')] : []),
    ...(item && item.outcome !== 'undecided' ? [t(`outcomes.${item.outcome}`)] : []),
    ...(item?.waiting ? [t('common.waiting')] : []),
    when ?? (from === to ? to : t('items.cluster.times', { from, to })),
  ];
  return (
    <RowCard
      title={t('items.cluster.things', { count: cluster.count })}
      facts={facts}
      tags={tagsOf(catalog, item?.tagIds ?? [])}
      color={category?.color}
      {...controls}
    />
  );
}
