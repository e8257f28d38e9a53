import { startSyncLoop } from '@/application/sync/loop';
import { createICloudStore } from '@/services/icloud/store';
import { settle } from '../fakeDevice';
import { createMemoryPhotoFiles } from '../memoryPhotoFiles';
import { openTestApp } from '../testApp';
import { fakeICloud } from './fakeICloud';

/** A whole app with the real sync loop and store, once its sync on launch has gone as far as it can. */
export async function openSyncedApp(
  client,
  { photoFiles = createMemoryPhotoFiles(), ...options } = {},
) {
  const app = await openTestApp(options);
  const sync = startSyncLoop(app, createICloudStore(client, app.clock), photoFiles);
  await settle();
  return Object.assign(app, {
    client,
    photoFiles,
    sync,
    status: () => sync.state.getState().status,
    total: () => app.liveState.getState().tally.total,
    foreground: () => app.wakeAt(app.clock.now()),
    restart() {
      sync.stop();
      app.stop();
      const { clock, newId, lifecycle, stash, haptics, region } = app;
      const device = { clock, newId, lifecycle, stash, haptics, region };
      return openSyncedApp(client, { photoFiles, sql: app.sql, device });
    },
  });
}

/** Two devices on one account, both synced. */
export async function openPair(cloudOptions = {}) {
  const cloud = fakeICloud(cloudOptions);
  const phone = await openSyncedApp(cloud.connect());
  const pad = await openSyncedApp(cloud.connect());
  return { cloud, phone, pad };
}

/** Syncs each in turn, twice, so that all have heard from all. */
export async function syncAll(...apps) {
  for (const app of [...apps, ...apps]) await app.sync.syncNow();
}
