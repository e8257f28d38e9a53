import { blankOn } from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import { without } from '@/domain/journal/photos';
import type { App } from '../app';
import { withUndo } from '../undo';
import { addLatePhotos } from './commands';
import { authorOf, storeDraft } from './storeDraft';

export type Removal = Awaited<ReturnType<typeof removeEntry>>;

/** Deletes an entry. Photos that were still being prepared follow it, and come back with it. */
export async function removeEntry(app: App, draft: Draft) {
  const blank = { ...draft, content: blankOn(draft.base.day) };
  const { undo } = await withUndo(app, ({ write }) =>
    write((tables) => storeDraft(tables, authorOf(app), blank)),
  );
  const late: string[] = [];
  let undone = false;

  async function keepPhotos(photos: readonly string[]) {
    const names = without(photos, [...draft.base.photos, ...late]);
    if (names.length === 0) return;
    late.push(...names);
    const store = (): Promise<void> =>
      addLatePhotos(app, draft.id, names).catch((error: unknown) =>
        app.notices.show({ kind: 'failed', error, retry }),
      );
    function retry() {
      app.notices.dismiss(({ kind }) => kind === 'failed');
      void store();
    }
    await store();
  }

  async function undoWithPhotos() {
    await undo?.();
    if (!undone && late.length > 0) await addLatePhotos(app, draft.id, late);
    undone = true;
  }

  return { keepPhotos, undo: undo && undoWithPhotos };
}
