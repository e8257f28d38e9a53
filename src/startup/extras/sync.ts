import type { App } from '@/application/app';
import type { SyncLoop } from '@/application/sync/loop';
import type { PhotoFiles } from '@/services/types/photoFiles';

export const startSync = (_app: App, _photoFiles: PhotoFiles): SyncLoop => ({});
