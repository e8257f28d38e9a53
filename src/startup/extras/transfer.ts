import type { App } from '@/application/app';
import type { Transfer } from '@/application/transfer/transfer';
import type { PhotoFiles } from '@/services/types/photoFiles';

export const startTransfer = (_app: App, _photoFiles: PhotoFiles): Transfer => ({});
