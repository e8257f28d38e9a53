import { t } from 'i18next';
import { saveKept } from '@/application/decide/commands';
import { editItem } from '@/application/items/commands';
import { withUndo } from '@/application/undo';
import type { checkItem } from '@/domain/itemForm';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp } from '../../shared/hooks/useApp';

/** The unsaved edits of the form that opened the helper. */
export type FormEdits = ReturnType<typeof checkItem>;

const NO_EDITS: FormEdits = { ok: true, value: {} };

/**
 * Saves a decision to keep. A thing that was logged has then not left after all, so this offers to
 * take it off the count. Resolves to whether the form may still hold unsaved edits.
 */
export function useKeep(itemId: string | undefined, edits = NO_EDITS) {
  const app = useApp();
  const confirm = useConfirm();
  return async (name: string, answers: boolean[]) => {
    const ids = itemId ? [itemId] : [];
    const { things: count } = await app.store.read(({ items }) => items.total({ ids }));
    const uncount =
      count > 0 &&
      (await confirm({
        title: t('decide.uncount.title', { count }),
        body: t('decide.uncount.body', { count }),
        confirm: t('decide.uncount.confirm'),
        cancel: t('decide.uncount.cancel'),
      }));
    // Ahead of what Undo takes back, so that the item returns as its form had it.
    if (itemId && uncount && edits.ok) await editItem(app, itemId, edits.value);
    const logged = itemId ? { id: itemId, uncount } : undefined;
    const { undo } = await withUndo(app, (noting) => saveKept(noting, name, answers, logged));
    if (uncount && undo)
      app.notices.show({ kind: 'undo', text: t('decide.uncounted', { count }), undo });
    if (!edits.ok) return true;
    // The decision holds the name of a thing that was never logged, and nothing else of it.
    return count > 0 ? !uncount : Object.keys(edits.value).some((field) => field !== 'name');
  };
}
