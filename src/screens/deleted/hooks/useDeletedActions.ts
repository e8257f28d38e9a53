import { t } from 'i18next';
import {
  type Deleted,
  eraseDeleted,
  isKept,
  readAllDeleted,
  restoreDeleted,
} from '@/application/recentlyDeleted';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useConfirm } from '../../shared/ConfirmDialog';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';

/** Each acts on one row, or without one on everything there. Restore all leaves what was kept. */
export function useDeletedActions() {
  const app = useApp();
  const { photos } = useFeatures();
  const attempt = useAttempt({ overlap: true });
  const confirm = useConfirm();
  const guard = useDoubleTapGuard();
  const meant = async (row?: Deleted) => (row ? [row] : readAllDeleted(app));

  return {
    async restore(row?: Deleted) {
      const question = {
        title: t('items.deleted.restoreAllTitle'),
        body: t('items.deleted.restoreAllBody'),
        confirm: t('items.deleted.restoreAll'),
      };
      if (!row && !(await confirm(question))) return;
      await attempt(async () => {
        guard();
        await restoreDeleted(
          app,
          (await meant(row)).filter((one) => row || !isKept(one)),
        );
        app.notices.show({ kind: 'info', text: t('items.deleted.restored') });
      });
    },
    async erase(row?: Deleted) {
      const confirmed = await confirm({
        title: t(row ? 'items.deleted.eraseTitle' : 'items.deleted.eraseAllTitle'),
        body: t('items.deleted.eraseBody'),
        confirm: t('items.deleted.erase'),
        danger: true,
      });
      if (confirmed) await attempt(async () => eraseDeleted(app, photos.files, await meant(row)));
    },
  };
}
