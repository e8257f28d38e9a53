import { contentOf, type EntryContent, hasText, isBlank } from '@/domain/journal/content';
import { rewrite } from '@/domain/journal/draft';
import { keptSince } from '@/domain/recentlyDeleted';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { erasePhotos } from '../photos/sweep';
import { authorOf } from './storeDraft';
import { lastWithText } from './versions';

/** What is under Recently deleted, the latest deletion first. */
export const deletedEntries = ({ journal }: Tables, now: number, count: number) =>
  journal.deleted(keptSince(now), count);

/** Brings deleted entries back whole, and resolves to how many there were. */
export const restoreEntries = (app: App, ids: readonly string[]) =>
  app.write(async ({ journal, records }) => {
    const kept = new Map((await journal.deletedAmong(ids)).map((one) => [one.id, one]));
    const entries = (await records.get('journal', ids)).flatMap((stored) => {
      const deleted = kept.get(stored.id);
      const entry = deleted && rewrite(stored, deleted, authorOf(app));
      // With its old stamps, so that other devices do not take it for new writing.
      return entry ? { ...entry, textSeen: deleted.textSeen ?? entry.textSeen } : [];
    });
    await records.put('journal', entries);
    return entries.length;
  });

/** Erases deleted entries' words, earlier versions and photos from this device. */
export async function eraseEntries(app: App, files: PhotoFiles, ids: readonly string[]) {
  await erasePhotos(app, files, await app.write(({ journal }) => journal.forget(ids)));
}

/** Once the entry has words again, this does nothing. */
const restoreText = (app: App, id: string) =>
  app.write(async (tables) => {
    const [stored] = await tables.records.get('journal', [id]);
    const version = await lastWithText(tables, id, keptSince(app.clock.now()));
    if (!stored || stored.deleted || hasText(stored) || !version) return;
    const entry = rewrite(stored, { ...contentOf(stored), text: version.text }, authorOf(app));
    if (entry) await tables.records.put('journal', [entry]);
  });

/** Takes back the emptying of an entry or of its text. `left` is what the editor was left with. */
export const undoEmptying = (app: App, id: string, left: EntryContent) =>
  isBlank(left) ? restoreEntries(app, [id]) : restoreText(app, id);
