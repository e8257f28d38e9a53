import { t } from 'i18next';
import { saveKept } from '@/application/decide/commands';
import { withUndo } from '@/application/undo';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp } from '../../shared/hooks/useApp';

/**
 * Saves a decision to keep. A thing that was logged has then not left after all, so this offers to
 * take it off the count. Resolves to whether it is still counted.
 */
export function useKeep(itemId: string | undefined) {
  const app = useApp();
  const confirm = useConfirm();
  return async (name: string, answers: boolean[]) => {
    const ids = itemId ? [itemId] : [];
    const count = await app.store.read(({ items }) => items.sum({ ids }));
    const uncount =
      count > 0 &&
      (await confirm({
        title: t('decide.uncount.title', { count }),
        body: t('decide.uncount.body', { count }),
        confirm: t('decide.uncount.confirm'),
        cancel: t('decide.uncount.cancel'),
      }));
    const logged = itemId ? { id: itemId, uncount } : undefined;
    const { undo } = await withUndo(app, (noting) => saveKept(noting, name, answers, logged));
    if (uncount && undo)
      app.notices.show({ kind: 'undo', text: t('decide.uncounted', { count }), undo });
    return count > 0 && !uncount;
  };
}
