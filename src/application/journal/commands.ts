import { contentOf, type EntryContent, hasText } from '@/domain/journal/content';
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

/** Adds photos to an entry that has no editor: in the journal, or under Recently deleted. */
export const addLatePhotos = (app: App, entryId: string, names: readonly string[]) =>
  app.write(async ({ journal, records }) => {
    const added = <Content extends EntryContent>(content: Content) => ({
      ...content,
      photos: [...new Set([...content.photos, ...names])],
    });
    const [stored] = await records.get('journal', [entryId]);
    if (stored && !stored.deleted) {
      const entry = rewrite(stored, added(contentOf(stored)), authorOf(app));
      return records.put('journal', entry ? [entry] : []);
    }
    const kept = (await journal.versions(entryId, 0)).find(({ reason }) => reason === 'deleted');
    if (!kept) return;
    await journal.dropVersion(kept.seq);
    await journal.keepVersion(entryId, added(kept));
  });

/** Makes the other version of an entry an entry like any other. */
export const keepBothVersions = (app: App, entryId: string) =>
  editRecords(app, 'journal', [entryId], () => ({ otherVersionOf: null }));
