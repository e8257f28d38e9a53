import { openApp, saveSettings } from '@/application/app';
import { newItem } from '@/domain/items';
import { openStore } from '@/services/sqlite/openStore';
import { fakeDevice, settle } from './fakeDevice';
import { nodeSql } from './nodeSql';

/** Made once, since the migrations take ten times as long as the rest of opening an app. */
let emptyDatabase;
async function migrated() {
  const sql = nodeSql();
  await openStore(sql);
  return sql.database.serialize();
}

/** A whole app on its own SQLite and a fake device. Options go to `fakeDevice`. */
export async function openTestApp({ sql = undefined, device = undefined, ...options } = {}) {
  sql ??= nodeSql(await (emptyDatabase ??= migrated()));
  device ??= fakeDevice(options);
  const app = await openApp(await openStore(sql), device);
  return Object.assign(app, {
    sql,
    /** Waits until all taps are stored and read back. */
    async settled() {
      await settle();
      await app.showWrites();
      return app.liveState.getState();
    },
    /** Sleeps until a time, then resumes. */
    async wakeAt(time) {
      device.clock.set(time);
      device.lifecycle.emit('resumed');
      await settle();
    },
    restart() {
      app.stop();
      return openTestApp({ sql, device });
    },
  });
}

/** Stores items with these details, without the toasts and haptics of logging. */
export async function addItems(app, detailsList) {
  const items = detailsList.map((details) =>
    newItem(app.newId(), app.clock.now(), app.calendar, details),
  );
  await app.write(({ records }) => records.put('item', items));
  return items;
}

export const setPremium = (app, premium = true) =>
  saveSettings(app, { entitlement: { premium, verifiedAt: app.clock.now() } });
