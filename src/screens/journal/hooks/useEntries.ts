import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useInView } from '@/components/layout/inView';
import type { Day } from '@/domain/days';
import type { JournalFilter } from '@/domain/journal/search';
import type { EntryKey } from '@/services/types/queries/journal';
import type { Tables } from '@/services/types/store';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { isNarrowed, listRows } from '../logic/rows';

/** The first page fills a screen and no more, so that a long journal opens as fast as a short one. */
const FIRST_PAGE = 10;
const LATER_PAGE = 40;
const YEAR_AGO_ENTRIES = 3;

async function readYearAgo({ journal }: Tables, filter: JournalFilter, today: Day) {
  const upTo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  const entries = await journal.page({ ...filter, upTo }, null, YEAR_AGO_ENTRIES);
  return entries.filter(({ day }) => day === upTo);
}

async function readPage(tables: Tables, filter: JournalFilter, after: EntryKey | null, today: Day) {
  const size = after ? LATER_PAGE : FIRST_PAGE;
  const [entries, yearAgo] = await Promise.all([
    tables.journal.page(filter, after, size),
    after || isNarrowed(filter) ? [] : readYearAgo(tables, filter, today),
  ]);
  const summaries = await tables.journal.daySummaries(
    entries.map(({ day }) => day),
    1,
  );
  const cards = entries.map((entry) => ({ ...entry, summary: summaries[entry.day] }));
  return { cards, yearAgo, filter, next: entries[size - 1] };
}

export function useEntries(filter: JournalFilter) {
  const { store } = useApp();
  const today = useToday();
  const drafts = useStoreValue(useFeatures().journal.held, (held) => held.drafts);
  const query = useInfiniteQuery({
    queryKey: ['journal', 'list', filter, today],
    initialPageParam: null as EntryKey | null,
    queryFn: ({ pageParam }) => store.read((tables) => readPage(tables, filter, pageParam, today)),
    getNextPageParam: ({ next }) => next,
    subscribed: useInView(),
    placeholderData: keepPreviousData,
  });

  const pages = query.data?.pages;
  const first = pages?.[0];
  const rows = listRows(
    pages?.flatMap(({ cards }) => cards) ?? [],
    drafts,
    filter,
    pages?.[0]?.yearAgo,
  );

  // The list reports its end once, and that can be while the pages are being read again.
  const [endReachedAt, setEndReachedAt] = useState<string>();
  const lastId = rows.at(-1)?.id;
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const wantsMore = hasNextPage && !isError && endReachedAt === lastId;
  useEffect(() => {
    if (wantsMore && !isFetching) void fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);

  return {
    rows,
    /** The filter that the rows answer, which trails the one asked for while that is being read. */
    answered: first?.filter,
    error: query.error,
    retry: () => void query.refetch(),
    readMore: () => setEndReachedAt(lastId),
  };
}
