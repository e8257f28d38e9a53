import { useEffect, useRef } from 'react';
import type { ItemKey, Span } from '@/domain/clusters';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { PageRow } from '@/services/types/queries/items';
import { usePages } from '../../shared/hooks/useRead';

const FIRST_PAGE = 30;

/** `daySum` is set on the first row of each day. */
export type ListedItem = PageRow & { daySum?: number };

/** The list's rows so far. Clusters are folded but for the `opened` ones, and without that list none is. */
export function useItemPages(criteria: ItemCriteria, opened?: Span[]) {
  const { pages, error, refetch, onEndReached } = usePages(
    ['items', criteria],
    FIRST_PAGE,
    async ({ items }, after: ItemKey | null, size) => {
      const page = await items.page(criteria, after, size, opened);
      const rows = page.rows.map((row, nth): ListedItem => {
        const startsDay = row.item.day !== (page.rows[nth - 1]?.key ?? after)?.day;
        return { ...row, daySum: startsDay ? page.daySums[row.item.day] : undefined };
      });
      return { rows, next: page.more ? page.rows.at(-1)?.key : undefined };
    },
  );

  // Not in the key, because a new query would start again from the top of the list.
  const readWith = useRef(opened);
  useEffect(() => {
    if (readWith.current !== opened) void refetch();
    readWith.current = opened;
  }, [opened, refetch]);

  return { rows: pages?.flatMap((page) => page.rows), error, refetch, onEndReached };
}
