import { t } from 'i18next';
import type { TaskStatus } from '@/application/transfer/task';
import type { BackupResult } from '@/application/transfer/transfer';
import { RECORD_KINDS } from '@/domain/records';
import type { Amounts } from '@/domain/transfer/backupFormat';

const sentences = (parts: (string | false)[]) => parts.filter(Boolean).join(' ');

/** "50 items, 1 journal entry". Empty when there is nothing. */
export const amountsText = (amounts: Amounts) =>
  [...RECORD_KINDS]
    .reverse()
    .filter((kind) => amounts[kind] > 0)
    .map((kind) => t(`transfer.holds.${kind}`, { count: amounts[kind] }))
    .join(', ');

export function backupResultText(status: TaskStatus<BackupResult>): string | undefined {
  if (status.phase === 'saved') {
    const { fileName, photosLeftOut: count } = status;
    return sentences([
      t('transfer.backup.saved', { fileName }),
      count > 0 && t('transfer.backup.photosLeftOut', { count }),
    ]);
  }
  if (status.phase !== 'restored') return undefined;
  const { photos } = status.restored;
  const changes = sentences([
    ...(['added', 'updated', 'broughtBack', 'deleted'] as const).map((change) => {
      const list = amountsText(status.restored[change]);
      return list !== '' && t(`transfer.backup.${change}`, { list });
    }),
    photos > 0 && t('transfer.backup.photosRestored', { count: photos }),
  ]);
  return changes || t('transfer.backup.upToDate');
}
