import { contentOf, hasText } from '@/domain/journal/content';
import { rewrite } from '@/domain/journal/draft';
import type { App } from '../app';
import { editRecords } from '../records';
import { authorOf } from './storeDraft';

/** Brings deleted entries back whole, and resolves to how many there were. */
export const restoreEntries = (app: App, entryIds: readonly string[]) =>
  app.write(async ({ journal, records }) => {
    const kept = new Map((await journal.deletedAmong(entryIds)).map((one) => [one.id, one]));
    const entries = (await records.get('journal', entryIds)).flatMap((stored) => {
      const deleted = kept.get(stored.id);
      const entry = deleted && rewrite(stored, deleted, authorOf(app));
      // With its old stamps, so that other devices do not take it for new writing.
      return entry ? { ...entry, textSeen: deleted.textSeen ?? entry.textSeen } : [];
    });
    await records.put('journal', entries);
    return entries.length;
  });

/** Takes back the clearing of an entry's text. Once it has text again, this does nothing. */
export const restoreText = (app: App, entryId: string, text: string) =>
  app.write(async ({ records }) => {
    const [stored] = await records.get('journal', [entryId]);
    if (!stored || stored.deleted || hasText(stored)) return;
    const entry = rewrite(stored, { ...contentOf(stored), text }, authorOf(app));
    if (entry) await records.put('journal', [entry]);
  });

/** Makes the other version of an entry an entry like any other. */
export const keepBothVersions = (app: App, entryId: string) =>
  editRecords(app, 'journal', [entryId], () => ({ otherVersionOf: null }));
