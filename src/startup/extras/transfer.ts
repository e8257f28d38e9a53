import type { App } from '@/application/app';
import { createTransfer, type Transfer } from '@/application/transfer/transfer';
import { createFileExchange } from '@/services/device/fileExchange';
import type { PhotoFiles } from '@/services/types/photoFiles';

export const startTransfer = (app: App, photoFiles: PhotoFiles): Transfer =>
  createTransfer(app, photoFiles, createFileExchange());
