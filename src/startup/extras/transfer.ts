import type { App } from '@/application/app';
import { createTransfer, type Transfer } from '@/application/transfer/transfer';
import { createFileExchange } from '@/services/device/fileExchange';
import { createWakeLock } from '@/services/device/wakeLock';
import type { PhotoFiles } from '@/services/types/photoFiles';

export function startTransfer(app: App, photoFiles: PhotoFiles): Transfer {
  const transfer = createTransfer(app, photoFiles, createFileExchange());
  // A phone that locks would suspend a long backup or restore.
  const wakeLock = createWakeLock('backup');
  transfer.backup.status.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    if (phase === 'working') wakeLock.hold();
    else if (before.phase === 'working') wakeLock.release();
  });
  return transfer;
}
