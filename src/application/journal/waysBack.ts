import { t } from 'i18next';
import { type EntryContent, isBlank } from '@/domain/journal/content';
import type { JournalEntry } from '@/domain/records';
import type { App } from '../app';
import { restoreEntries, restoreText } from './commands';

/** Offers Undo of emptying an entry or its text. `left` is what the editor was left with. */
export function offerBack(app: App, id: string, left: EntryContent, written: string) {
  const text = t(isBlank(left) ? 'journal.emptied' : 'journal.cleared');
  const undo = () => (isBlank(left) ? restoreEntries(app, [id]) : restoreText(app, id, written));
  app.notices.show({ kind: 'undo', text, undo });
}

/** Takes back a deletion. Once the entry has been written in again, this does nothing. */
export async function undoDeletion(app: App, { id, textSeen }: JournalEntry) {
  const [stored] = await app.store.read(({ records }) => records.get('journal', [id]));
  if (stored?.textSeen[app.authorId] === textSeen[app.authorId]) await restoreEntries(app, [id]);
}
