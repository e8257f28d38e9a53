import type { Day } from '@/domain/days';
import type { JournalFilter } from '@/domain/journal/search';
import type { EntryKey } from '@/services/types/queries/journal';
import type { Tables } from '@/services/types/store';
import { useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { usePages } from '../../shared/hooks/useRead';
import { isNarrowed, listRows } from '../logic/rows';

/** The first page fills a screen and no more, so that a long journal opens as fast as a short one. */
const FIRST_PAGE = 10;
const YEAR_AGO_ENTRIES = 3;

async function readYearAgo({ journal }: Tables, filter: JournalFilter, today: Day) {
  const upTo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  const entries = await journal.page({ ...filter, upTo }, null, YEAR_AGO_ENTRIES);
  return entries.filter(({ day }) => day === upTo);
}

async function readPage(
  tables: Tables,
  filter: JournalFilter,
  after: EntryKey | null,
  size: number,
  today: Day,
) {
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
  const today = useToday();
  const drafts = useStoreValue(useFeatures().journal.held, (held) => held.drafts);
  const { pages, ...list } = usePages(
    ['journal', 'list', filter, today],
    FIRST_PAGE,
    (tables, after: EntryKey | null, size) => readPage(tables, filter, after, size, today),
  );
  const first = pages?.[0];
  return {
    ...list,
    rows: listRows(pages?.flatMap(({ cards }) => cards) ?? [], drafts, filter, first?.yearAgo),
    /** The filter that the rows answer, which trails the one asked for while that is being read. */
    answered: first?.filter,
  };
}
