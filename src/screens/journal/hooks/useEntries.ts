import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useInView } from '@/components/layout/inView';
import type { JournalFilter } from '@/domain/journal/search';
import type { EntryKey } from '@/services/types/queries/journal';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue } from '../../shared/hooks/useLiveState';
import { listRows } from '../logic/rows';

/** The first page fills a screen and no more, so that a long journal opens as fast as a short one. */
const FIRST_PAGE = 10;
const LATER_PAGE = 40;
const TREND_LENGTH = 14;

/** The list's rows, with the mood trend, which is read in the same job so that they show together. */
export function useEntries(filter: JournalFilter) {
  const { store } = useApp();
  const drafts = useStoreValue(useFeatures().journal.held, (held) => held.drafts);
  const query = useInfiniteQuery({
    queryKey: ['journal', 'list', filter],
    initialPageParam: null as EntryKey | null,
    queryFn: ({ pageParam: after }) =>
      store.read(async ({ journal }) => {
        const size = after ? LATER_PAGE : FIRST_PAGE;
        const [entries, moods] = await Promise.all([
          journal.page(filter, after, size),
          after ? [] : journal.moods(TREND_LENGTH),
        ]);
        const daySummaries = await journal.daySummaries(entries.map(({ day }) => day));
        const cards = entries.map((entry) => ({ ...entry, summary: daySummaries[entry.day] }));
        return { cards, moods, filter, next: entries[size - 1] };
      }),
    getNextPageParam: ({ next }) => next,
    subscribed: useInView(),
    placeholderData: keepPreviousData,
  });

  const pages = query.data?.pages;
  const first = pages?.[0];
  const rows = useMemo(
    () => listRows(pages?.flatMap(({ cards }) => cards) ?? [], drafts, filter),
    [pages, drafts, filter],
  );

  // The list reports its end once, and that can be while the pages are being read again.
  const [endReachedAt, setEndReachedAt] = useState<string>();
  const lastId = rows.at(-1)?.card.id;
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const wantsMore = hasNextPage && !isError && endReachedAt === lastId;
  useEffect(() => {
    if (wantsMore && !isFetching) void fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);

  return {
    rows,
    moods: first?.moods ?? [],
    /** The filter that the rows answer, which trails the one asked for while that is being read. */
    answered: first?.filter,
    error: query.error,
    retry: () => void query.refetch(),
    readMore: () => setEndReachedAt(lastId),
  };
}
