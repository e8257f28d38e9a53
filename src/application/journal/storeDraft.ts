import { blankOn, contentOf, type EntryContent, hasText } from '@/domain/journal/content';
import {
  applyDraft,
  type Author,
  type Draft,
  editsOnlyPhotos,
  newEntry,
} from '@/domain/journal/draft';
import { without } from '@/domain/journal/photos';
import { continues } from '@/domain/journal/split';
import { type JournalEntry, revise } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { keepVersion, type Visit } from './versions';

export const authorOf = ({ authorId, clock, newId }: App): Author => ({
  authorId,
  now: clock.now(),
  newId,
});

/** Makes entries that follow `first` in the list. Parts from an earlier split move down to make room. */
async function addParts(
  { journal, records }: Tables,
  first: JournalEntry,
  texts: readonly string[],
  author: Author,
) {
  const placed = (places: number) => ({ createdAt: Math.max(0, first.createdAt - places) });
  const parts = texts
    .map((text) => ({ ...blankOn(first.day), text }))
    .filter(hasText)
    .map((content, index) => ({
      ...newEntry(author.newId(), content, author),
      ...placed(index + 1),
    }));
  const below = await journal.createdBefore(first.day, first.createdAt);
  const end = below.findIndex((entry, index) => !continues(entry, below[index - 1] ?? first));
  const moved = (end < 0 ? below : below.slice(0, end)).flatMap(
    (entry, index) => revise(entry, placed(parts.length + index + 1), author.now) ?? [],
  );
  await records.put('journal', [...parts, ...moved]);
  return parts;
}

/** Changes what a deleted entry will come back with. */
async function amendDeleted(
  { journal }: Tables,
  id: string,
  changes: (kept: EntryContent) => Partial<EntryContent>,
) {
  const kept = (await journal.versions(id, 0)).find(({ reason }) => reason === 'deleted');
  if (!kept) return;
  await journal.dropVersion(kept.seq);
  await journal.keepVersion(id, { ...kept, ...changes(kept) });
}

/**
 * Stores a draft, any text that continues it and the version that it replaces. A delete passes no
 * visit.
 */
export async function storeDraft(
  tables: Tables,
  author: Author,
  draft: Draft,
  visit?: Visit,
  rest: readonly string[] = [],
) {
  const [stored] = await tables.records.get('journal', [draft.id]);
  await tables.journal.saveEditCount(draft.id, draft.editCount);
  if (stored?.deleted && rest.length === 0 && editsOnlyPhotos(draft)) {
    const added = without(draft.content.photos, draft.base.photos);
    await amendDeleted(tables, draft.id, ({ photos }) => ({
      photos: [...photos, ...without(added, photos)],
    }));
    return { entry: stored, wrote: false };
  }

  const { entry, otherVersion } = applyDraft(draft, stored, author);
  const before = stored && !stored.deleted && contentOf(stored);
  const edited = visit && before && entry;
  if (edited) {
    const after = contentOf(entry);
    await keepVersion(
      tables,
      draft.id,
      [before, { ...after, text: after.text + rest.join('') }],
      visit,
      author.now,
    );
  }
  await tables.records.put(
    'journal',
    [entry, otherVersion].flatMap((record) => record ?? []),
  );
  // An emptied entry goes to Recently deleted with what was written, not with its last letters.
  if (edited && entry.deleted) {
    await amendDeleted(tables, draft.id, () => ({ day: draft.content.day, text: visit.written }));
  }

  const first = entry ?? stored ?? newEntry(draft.id, draft.content, author);
  const parts = rest.length ? await addParts(tables, first, rest, author) : [];
  return {
    entry: entry ?? stored,
    wrote: !!entry || !!otherVersion || parts.length > 0,
    emptied: !!edited && !hasText(entry) && (entry.deleted || hasText(before)),
    keptOtherVersion: otherVersion !== null,
    lastPartId: parts.at(-1)?.id,
  };
}
