import { deepStrictEqual as same } from 'node:assert';
import { editRecords } from '@/application/records';
import { RECORD_KINDS } from '@/domain/records';
import { LAYOUTS } from '@/services/sqlite/layouts';
import { liveId } from './user';

/** The device that plays a later release. The others only ever carry what it adds. */
const NEWER = 'mini';

export const NEWER_RELEASE = {
  addField: [
    8,
    async (world, device) => {
      const kind = world.pick([...RECORD_KINDS, 'item', 'item', 'journal']);
      const id = device.name === NEWER && liveId(world, device, LAYOUTS[kind].table);
      const later = world.pick([world.word(), null, { in: [world.word()] }]);
      if (id) await editRecords(device.app, kind, [id], () => ({ later }));
    },
  ],
  addKind: [
    2,
    ({ cloud, word, planted }, { name, app }) => {
      const { zone } = cloud.account();
      if (name !== NEWER || !zone) return;
      const record = { id: app.newId(), updatedAt: app.clock.now(), deleted: false, name: word() };
      const entry = {
        zone,
        key: `room.${record.id}`,
        payload: JSON.stringify({ format: 1, record }),
      };
      cloud.plant(entry.key, entry.payload);
      planted.push(entry);
    },
  ],
};

/** An edit on an older device leaves the newer release's field as it found it. */
export function checkCarried(deviceName, key, before, after) {
  if (deviceName !== NEWER && before) same(after.later, before.later, `${key}: unknown field`);
}

/** No device has overwritten a record of an unknown kind, and each says how many it holds aside. */
export function checkUnknownKinds({ cloud, devices, planted }) {
  const standing = planted.filter(({ zone }) => zone === cloud.account().zone);
  for (const { key, payload } of standing) same(cloud.payload(key), payload, key);
  for (const { name, app } of devices) {
    same(app.sync.state.getState().setAside, { newer: standing.length, invalid: 0 }, name);
  }
}
