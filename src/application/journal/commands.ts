import { t } from 'i18next';
import { contentOf, type EntryContent, hasText, isBlank } from '@/domain/journal/content';
import { rewrite } from '@/domain/journal/draft';
import type { JournalEntry } from '@/domain/records';
import type { App } from '../app';
import { editRecords } from '../records';
import { authorOf } from './storeDraft';

/** Brings deleted entries back whole, and resolves to how many there were. */
export const restoreEntries = (
  app: App,
  entryIds: readonly string[],
  isWanted: (tombstone: JournalEntry) => boolean = () => true,
) =>
  app.write(async ({ journal, records }) => {
    const kept = new Map((await journal.deletedAmong(entryIds)).map((one) => [one.id, one]));
    const entries = (await records.get('journal', entryIds)).flatMap((stored) => {
      const deleted = isWanted(stored) && kept.get(stored.id);
      const entry = deleted && rewrite(stored, deleted, authorOf(app));
      // With its old stamps, so that other devices do not take it for new writing.
      return entry ? { ...entry, textSeen: deleted.textSeen ?? entry.textSeen } : [];
    });
    await records.put('journal', entries);
    return entries.length;
  });

/** Takes back a deletion. Once the entry has been written in again, this does nothing. */
export async function undoDeletion(app: App, { id, textSeen }: JournalEntry) {
  await restoreEntries(app, [id], (now) => now.textSeen[app.authorId] === textSeen[app.authorId]);
}

/** Takes back the clearing of an entry's text. Once it has text again, this does nothing. */
const restoreText = (app: App, entryId: string, text: string) =>
  app.write(async ({ records }) => {
    const [stored] = await records.get('journal', [entryId]);
    if (!stored || stored.deleted || hasText(stored)) return;
    const entry = rewrite(stored, { ...contentOf(stored), text }, authorOf(app));
    if (entry) await records.put('journal', [entry]);
  });

/** Offers Undo of emptying an entry or its text. `left` is what the editor was left with. */
export function offerBack(app: App, id: string, left: EntryContent, written: string) {
  const text = t(isBlank(left) ? 'journal.emptied' : 'journal.cleared');
  const undo = () => (isBlank(left) ? restoreEntries(app, [id]) : restoreText(app, id, written));
  app.notices.show({ kind: 'undo', text, undo });
}

/** Makes the other version of an entry an entry like any other. */
export const keepBothVersions = (app: App, entryId: string) =>
  editRecords(app, 'journal', [entryId], () => ({ otherVersionOf: null }));
