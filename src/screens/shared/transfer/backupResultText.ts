import { t } from 'i18next';
import type { TaskStatus } from '@/application/transfer/task';
import type { BackupResult } from '@/application/transfer/transfer';

const sentences = (parts: (string | false)[]) => parts.filter(Boolean).join(' ');

export function backupResultText(status: TaskStatus<BackupResult>): string | undefined {
  if (status.phase === 'saved') {
    const { fileName, photosLeftOut: count } = status;
    return sentences([
      t('transfer.backup.saved', { fileName }),
      count > 0 && t('transfer.backup.photosLeftOut', { count }),
    ]);
  }
  if (status.phase !== 'restored') return undefined;
  const { merged, broughtBack, photos } = status.restored;
  const changes = sentences([
    merged > 0 && t('transfer.backup.restored', { count: merged }),
    broughtBack > 0 && t('transfer.backup.broughtBack', { count: broughtBack }),
    photos > 0 && t('transfer.backup.photosRestored', { count: photos }),
  ]);
  return changes || t('transfer.backup.upToDate');
}
