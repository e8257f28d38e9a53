import type { App } from '@/application/app';
import { startSyncLoop, type SyncLoop } from '@/application/sync/loop';
import { withoutSync } from '@/application/sync/unavailable';
import { createICloudStore } from '@/services/icloud/store';
import type { PhotoFiles } from '@/services/types/photoFiles';
import { findICloudRecords } from '../../modules/icloud-records';

export function startSync(app: App, photoFiles: PhotoFiles): SyncLoop {
  const cloud = findICloudRecords();
  return cloud
    ? startSyncLoop(app, createICloudStore(cloud, app.clock), photoFiles)
    : withoutSync();
}
