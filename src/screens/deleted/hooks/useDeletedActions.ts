import { t } from 'i18next';
import {
  type Deleted,
  eraseDeleted,
  isKept,
  readAllDeleted,
  restoreDeleted,
} from '@/application/deleted/recentlyDeleted';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useConfirmedWrite } from '../../shared/hooks/useConfirmedWrite';

/** Each acts on one row, or without one on everything there. Restore all leaves what was kept. */
export function useDeletedActions() {
  const app = useApp();
  const { photos } = useFeatures();
  const confirmed = useConfirmedWrite({ overlap: true });
  const guard = useDoubleTapGuard();
  const meant = async (row?: Deleted) => (row ? [row] : readAllDeleted(app));

  function restore(row?: Deleted) {
    const question = {
      title: t('items.deleted.restoreAllTitle'),
      body: t('items.deleted.restoreAllBody'),
      confirm: t('items.deleted.restoreAll'),
    };
    return confirmed(row ? null : question, async () => {
      guard();
      const rows = (await meant(row)).filter((one) => row || !isKept(one));
      await restoreDeleted(app, rows);
      app.notices.show({ kind: 'info', text: t('items.deleted.restored') });
    });
  }

  function erase(row?: Deleted) {
    const question = {
      title: t(row ? 'items.deleted.eraseTitle' : 'items.deleted.eraseAllTitle'),
      body: t('items.deleted.eraseBody'),
      confirm: t('items.deleted.erase'),
      danger: true,
    };
    return confirmed(question, async () => eraseDeleted(app, photos.files, await meant(row)));
  }

  return { restore, erase };
}
