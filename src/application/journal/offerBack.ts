import { t } from 'i18next';
import { type EntryContent, isBlank } from '@/domain/journal/content';
import type { App } from '../app';
import { restoreEntries, restoreText } from './commands';

/** Offers Undo of emptying an entry or its text. `left` is what the editor was left with. */
export function offerBack(app: App, id: string, left: EntryContent, written: string) {
  const text = t(isBlank(left) ? 'journal.emptied' : 'journal.cleared');
  const undo = () => (isBlank(left) ? restoreEntries(app, [id]) : restoreText(app, id, written));
  app.notices.show({ kind: 'undo', text, undo });
}
