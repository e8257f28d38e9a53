import { contentOf, hasWords } from '@/domain/journal/content';
import { rewrite } from '@/domain/journal/draft';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { erasePhotos } from '../photos/sweep';
import { authorOf } from './storeDraft';
import { keptSince, lastWithWords } from './versions';

/** What is under Recently deleted, the latest deletion first. */
export const deletedEntries = ({ journal }: Tables, now: number, count: number) =>
  journal.deleted(keptSince(now), count);

async function undelete(app: App, { journal, records }: Tables, ids: readonly string[]) {
  const kept = new Map((await journal.deletedAmong(ids)).map((one) => [one.id, one]));
  const entries = (await records.get('journal', ids)).flatMap((stored) => {
    const deleted = kept.get(stored.id);
    const entry = deleted && rewrite(stored, deleted, authorOf(app));
    // With its old stamps, so that other devices do not take it for new writing.
    return entry ? { ...entry, textSeen: deleted.textSeen ?? entry.textSeen } : [];
  });
  await records.put('journal', entries);
  return entries.length;
}

/** Brings deleted entries back whole, and resolves to how many there were. */
export const restoreEntries = (app: App, ids: readonly string[]) =>
  app.write((tables) => undelete(app, tables, ids));

/** Erases deleted entries' words, earlier versions and photos from this device. */
export async function eraseEntries(app: App, files: PhotoFiles, ids: readonly string[]) {
  await erasePhotos(app, files, await app.write(({ journal }) => journal.forget(ids)));
}

/** Takes back the emptying of an entry or of its text. Once it has words again, this does nothing. */
export const undoEmptying = (app: App, id: string) =>
  app.write(async (tables) => {
    if (await undelete(app, tables, [id])) return;
    const [stored] = await tables.records.get('journal', [id]);
    const version = await lastWithWords(tables, id, keptSince(app.clock.now()));
    if (!stored || stored.deleted || hasWords(stored) || !version) return;
    const entry = rewrite(stored, { ...contentOf(stored), text: version.text }, authorOf(app));
    if (entry) await tables.records.put('journal', [entry]);
  });
