import type { HeldDraft } from '@/application/journal/journal';
import type { Day } from '@/domain/days';
import {
  type Excerpt,
  excerptOf,
  type JournalFilter,
  matchesFilter,
} from '@/domain/journal/search';
import type { DaySummary } from '@/services/types/queries/journal';

/** The latest entries come first, and "A year ago today" after this many. */
const BEFORE_YEAR_AGO = 2;

export interface EntryCard {
  id: string;
  day: Day;
  mood: number | null;
  excerpt: Excerpt;
  photos: readonly string[];
  summary?: DaySummary;
  otherVersionOf?: string | null;
  tooLong?: boolean;
}

export interface EntryListRow {
  id: string;
  card: EntryCard;
  section: 'drafts' | 'yearAgo' | 'month';
  /** The first row of a section or a month carries its heading. */
  heading: boolean;
  opensDay: boolean;
}

export const isNarrowed = ({ terms, mood, upTo }: JournalFilter) =>
  terms.length > 0 || mood !== null || upTo !== undefined;

function rowsOf(section: EntryListRow['section'], cards: readonly EntryCard[]): EntryListRow[] {
  return cards.map((card, index) => {
    const above = cards[index - 1]?.day;
    const heading = section === 'month' ? card.day.slice(0, 7) !== above?.slice(0, 7) : !above;
    return { id: `${section} ${card.id}`, card, section, heading, opensDay: card.day !== above };
  });
}

/** Drafts first, each in place of its stored entry, and then the entries by month. */
export function listRows(
  entries: readonly EntryCard[],
  drafts: readonly HeldDraft[],
  filter: JournalFilter,
  yearAgo: readonly EntryCard[] = [],
): EntryListRow[] {
  const held = drafts
    .filter((draft) => matchesFilter(draft, filter))
    .map(({ text, ...draft }) => ({ ...draft, excerpt: excerptOf(text, filter.terms) }));
  const stored = entries.filter(({ id }) => !held.some((draft) => draft.id === id));
  const [latest, rest] = [stored.slice(0, BEFORE_YEAR_AGO), stored.slice(BEFORE_YEAR_AGO)];
  // An entry that is at the top of the list anyway needs no reminder.
  const top = stored.slice(0, BEFORE_YEAR_AGO + 1);
  const recalled = top.some(({ day }) => day === yearAgo[0]?.day) ? [] : yearAgo;
  return [
    ...rowsOf('drafts', held),
    ...(recalled.length > 0
      ? [...rowsOf('month', latest), ...rowsOf('yearAgo', recalled), ...rowsOf('month', rest)]
      : rowsOf('month', stored)),
  ];
}
