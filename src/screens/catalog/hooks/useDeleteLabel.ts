import { t } from 'i18next';
import { deleteLabel } from '@/application/catalog/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import type { Label } from '@/domain/catalog';
import type { LabelKind } from '@/domain/labelForm';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';

/** Asks first, saying what the delete does to items and to a Category Attack. */
export function useDeleteLabel(kind: LabelKind) {
  const app = useApp();
  const confirm = useConfirm();
  const attempt = useAttempt();

  async function consequences({ ids }: Label) {
    const { things: count } = await app.store.read(({ items }) =>
      items.total(kind === 'category' ? { category: ids } : { tagIds: ids }),
    );
    const items = count ? t(`catalog.${kind}.inUse`, { count }) : t('catalog.unused');
    const attacked = currentRuns(app).some(
      ({ live, run }) => live && ids.includes(run.categoryId ?? ''),
    );
    return attacked ? `${items}\n\n${t('catalog.endsAttack')}` : items;
  }

  return (label: Label) =>
    attempt(async () => {
      const { name } = label;
      const confirmed = await confirm({
        title: t('catalog.deleteTitle', { name }),
        body: await consequences(label),
        confirm: t('common.delete'),
        danger: true,
      });
      if (!confirmed) return;
      await deleteLabel(app, kind, label);
      app.notices.show({ kind: 'info', text: t('catalog.deleted', { name }) });
    });
}
