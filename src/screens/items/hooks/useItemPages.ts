import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useInView } from '@/components/layout/inView';
import type { ItemKey, Span } from '@/domain/clusters';
import type { ItemCriteria } from '@/domain/itemFilter';
import { useCatchUp } from '@/screens/shared/hooks/useCatchUp';
import type { PageRow } from '@/services/types/queries/items';
import { useApp } from '../../shared/hooks/useApp';

export const PAGE_ROWS = 30;
const PAGES_AHEAD = 2;
/** Memory, and the cost of reading again after a change, are the same at any depth. */
const PAGES_KEPT = 6;

interface PageStart {
  number: number;
  after: ItemKey | null;
  previous?: PageStart;
}

/** `daySum` is set on the first row of each day. A row whose page is not in memory is null. */
export type ListedItem = (PageRow & { daySum?: number }) | null;

/**
 * The list's rows down to a little past `pageInView`. Only the pages around it are kept. Clusters
 * are folded but for the `opened` ones, and without that list none is.
 */
export function useItemPages(criteria: ItemCriteria, pageInView: number, opened?: Span[]) {
  const { store } = useApp();
  const query = useInfiniteQuery({
    queryKey: ['items', criteria],
    initialPageParam: { number: 0, after: null } as PageStart,
    async queryFn({ pageParam: { number, after } }) {
      const page = await store.read(({ items }) => items.page(criteria, after, PAGE_ROWS, opened));
      const rows = page.rows.map((row, nth) => {
        const { item } = row;
        const startsDay = item.day !== (page.rows[nth - 1]?.key ?? after)?.day;
        return { ...row, daySum: startsDay ? page.daySums[item.day] : undefined };
      });
      return { criteria, number, rows, next: page.more ? page.rows.at(-1)?.key : undefined };
    },
    getNextPageParam: ({ next, number }, _, previous) =>
      next && { number: number + 1, after: next, previous },
    getPreviousPageParam(_page, _pages, { previous }) {
      let start = previous;
      while (start?.previous && start.number >= pageInView) start = start.previous;
      return start;
    },
    maxPages: PAGES_KEPT,
    // Disabled and not unsubscribed, so that a hidden list keeps its pages and so its place.
    enabled: useInView(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useCatchUp(query);
  const { data, isFetching, isError, fetchNextPage, fetchPreviousPage, refetch } = query;
  const [first = 0, last = 0] = [data?.pages[0]?.number, data?.pages.at(-1)?.number];
  const wantsPrevious = query.hasPreviousPage && first >= pageInView;
  const wantsNext = query.hasNextPage && last < pageInView + PAGES_AHEAD;
  useEffect(() => {
    if (isFetching || isError) return;
    // That page may now end at a different item, so the pages after it are read again from its end.
    if (wantsPrevious) void fetchPreviousPage().then(() => refetch());
    else if (wantsNext) void fetchNextPage();
  }, [
    isFetching,
    isError,
    wantsPrevious,
    wantsNext,
    last,
    fetchNextPage,
    fetchPreviousPage,
    refetch,
  ]);

  // Not in the key, because a new query would start again from the top of the list.
  const readWith = useRef(opened);
  useEffect(() => {
    if (readWith.current !== opened) void refetch();
    readWith.current = opened;
  }, [opened, refetch]);

  const rows: ListedItem[] = [];
  for (const page of data?.pages ?? []) {
    while (rows.length < page.number * PAGE_ROWS) rows.push(null);
    rows.push(...page.rows);
  }

  /** The criteria that the rows answer, which trail those asked for while they are being read. */
  const answered = data && JSON.stringify(data.pages[0]?.criteria);
  return { rows, answered, error: query.error, retry: refetch };
}
