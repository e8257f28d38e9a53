import { type JournalEntry, revise } from '../records';
import { type EntryContent, isBlank, isTooLong, sameContent } from './content';

/** An entry as it stands on the page, which the database may not have yet. */
export interface Draft {
  id: string;
  words: EntryContent;
  /** What the page last shared with the stored entry. A difference on either side is an edit. */
  base: EntryContent;
  /** Words on their way to the database. If the app closes, they may or may not have arrived. */
  sent?: EntryContent;
}

export interface Author {
  authorId: string;
  now: number;
  newId(): string;
}

export const newEntry = (
  id: string,
  words: EntryContent,
  { authorId, now }: Author,
): JournalEntry => ({
  id,
  ...words,
  createdAt: now,
  updatedAt: now,
  deleted: false,
  textSeen: { [authorId]: now },
  otherVersionOf: null,
});

/** A blank entry becomes a tombstone with no words, so that they reach no backup and leave iCloud. */
export function rewrite(stored: JournalEntry, words: EntryContent, { authorId, now }: Author) {
  const entry = revise(
    stored,
    isBlank(words) ? { deleted: true, mood: null, text: '' } : { ...words, deleted: false },
    now,
  );
  if (!entry || entry.text === stored.text) return entry;
  return { ...entry, textSeen: { ...entry.textSeen, [authorId]: entry.updatedAt } };
}

/**
 * The records that store a draft over the entry as it is now. A field that the draft has not
 * edited keeps its stored value, and text that the draft never saw is kept as the other version.
 * Text over the limit is left out.
 */
export function applyDraft(draft: Draft, stored: JournalEntry | undefined, author: Author) {
  const live = stored?.deleted ? undefined : stored;
  const base = live && draft.sent && sameContent(live, draft.sent) ? draft.sent : draft.base;
  const merged = <Field extends keyof EntryContent>(field: Field) =>
    live && draft.words[field] === base[field] ? live[field] : draft.words[field];
  const text = isTooLong(draft.words.text) ? (live?.text ?? '') : merged('text');
  const words = { day: merged('day'), mood: merged('mood'), text };

  const created = isBlank(words) ? null : newEntry(draft.id, words, author);
  const unseen = live && live.text.trim() !== '' && live.text !== base.text && live.text !== text;
  return {
    entry: stored ? rewrite(stored, words, author) : created,
    otherVersion: unseen
      ? {
          ...newEntry(author.newId(), { day: live.day, mood: live.mood, text: live.text }, author),
          otherVersionOf: draft.id,
        }
      : null,
  };
}

/** The draft after its entry has changed: each field that the page has not edited follows. */
export function followEntry(draft: Draft, entry: EntryContent): Draft {
  const follow = (side: EntryContent): EntryContent => {
    const pick = <Field extends keyof EntryContent>(field: Field) =>
      draft.words[field] === draft.base[field] ? entry[field] : side[field];
    return { day: pick('day'), mood: pick('mood'), text: pick('text') };
  };
  return { id: draft.id, words: follow(draft.words), base: follow(draft.base) };
}
