import { blankOn, type EntryContent } from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import type { Stash } from '@/services/types/device';
import { readStashed, writeStashed } from '../stashed';

const STASH_KEY = 'journal-drafts';

/** Releases 1.0.0 and 1.1.0 used other names, and the first had no count and no photos. */
type StashedDraft = Draft & { words?: EntryContent; step?: number };

function upgraded({ id, words, step = 1, base, sent, ...draft }: StashedDraft): Draft {
  const whole = (content: EntryContent) => ({ ...blankOn(content.day), ...content });
  const editCount = words ? step : draft.editCount;
  return {
    id,
    editCount,
    content: whole(words ?? draft.content),
    base: whole(base),
    sent: sent && whole(sent),
    written: draft.written,
  };
}

/** Drafts that the database did not have when the app was left, or would not take. */
export function openDraftStash(stash: Stash) {
  let drafts = readStashed<StashedDraft>(stash, STASH_KEY).map(upgraded);
  const get = (id: string) => drafts.find((draft) => draft.id === id);
  return {
    get,
    all: () => drafts,
    /** With no draft, this drops the entry's. */
    set(id: string, draft?: Draft) {
      if (get(id) === draft) return;
      const next = [...drafts.filter((other) => other.id !== id), ...(draft ? [draft] : [])];
      if (writeStashed(stash, STASH_KEY, next)) drafts = next;
    },
  };
}

export type DraftStash = ReturnType<typeof openDraftStash>;
