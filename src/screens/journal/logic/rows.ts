import type { HeldDraft } from '@/application/journal/journal';
import type { Day } from '@/domain/days';
import {
  type Excerpt,
  excerptOf,
  type JournalFilter,
  matchesFilter,
} from '@/domain/journal/search';
import type { DaySummary } from '@/services/types/queries/journal';

export interface EntryCard {
  id: string;
  day: Day;
  mood: number | null;
  excerpt: Excerpt;
  summary?: DaySummary;
  otherVersionOf?: string | null;
  reason?: HeldDraft['reason'];
}

/** The first card of each section carries its heading: the drafts, or a day of its month. */
export interface EntryListRow {
  card: EntryCard;
  heading?: 'drafts' | Day;
}

/** Drafts first, each in place of its stored entry, and then the entries by month. */
export function listRows(
  entries: readonly EntryCard[],
  drafts: readonly HeldDraft[],
  filter: JournalFilter,
): EntryListRow[] {
  const held = drafts
    .filter((draft) => matchesFilter(draft, filter))
    .map(({ text, ...draft }, index) => ({
      card: { ...draft, excerpt: excerptOf(text, filter.terms) },
      heading: index === 0 ? 'drafts' : undefined,
    }));
  const stored = entries.filter(({ id }) => !held.some(({ card }) => card.id === id));
  return [
    ...held,
    ...stored.map((card, index) => ({
      card,
      heading: card.day.slice(0, 7) === stored[index - 1]?.day.slice(0, 7) ? undefined : card.day,
    })),
  ];
}
