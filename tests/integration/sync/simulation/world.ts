import { openJournal } from '@/application/journal/journal';
import { RECORD_KINDS } from '@/domain/records';
import { LAYOUTS } from '@/services/sqlite/layouts';
import { recordJson } from '@/services/sqlite/queries/records';
import { seededRandom } from '../../../../scripts/lib/madeUpHistory';
import { fakeDevice } from '../../../support/fakeDevice';
import { createMemoryPhotoFiles } from '../../../support/memoryPhotoFiles';
import { nodeSql } from '../../../support/nodeSql';
import { fakeICloud } from '../../../support/sync/fakeICloud';
import { openSyncedApp } from '../../../support/sync/syncedApp';

const START = new Date('2027-01-08T12:00Z').getTime();
/** Clocks that agree make ties, and the rest put writes out of their true order. */
const SKEWS_MS = [0, 0, 1, -40_000, 600_000, -3_600_000, 90_000_000];

const ALL_RECORDS = RECORD_KINDS.map(
  (kind) =>
    `SELECT '${kind}.' || id AS key, ${recordJson(kind)} AS json FROM ${LAYOUTS[kind].table}`,
).join(' UNION ALL ');

/** A database that keeps its prepared statements, which makes a seed several times quicker. */
function openDisk() {
  const disk = nodeSql();
  const statements = new Map();
  const prepare = disk.database.prepare.bind(disk.database);
  disk.database.prepare = (source) =>
    statements.get(source) ?? statements.set(source, prepare(source)).get(source);
  return disk;
}

/** One run of the app's connection. Once `statementsLeft` runs out, it never answers again. */
function connection(disk) {
  const mortal =
    (method) =>
    (...args) =>
      sql.statementsLeft-- > 0 ? disk[method](...args) : new Promise(() => {});
  const sql = { statementsLeft: Infinity, script: mortal('script'), query: mortal('query') };
  return sql;
}

async function addDevice(world, name) {
  const disk = openDisk();
  const client = world.cloud.connect();
  const photoFiles = createMemoryPhotoFiles();
  const hardware = fakeDevice({ name, now: START + world.pick(SKEWS_MS) });
  const device = {
    name,
    disk,
    client,
    /** Requests and replies that are on their way. Calling one lets it arrive. */
    inFlight: [],
    undos: [],
    /** Every record as JSON, by its key. */
    records: () => new Map(disk.database.prepare(ALL_RECORDS).raw().all()),
    async launch() {
      const sql = connection(disk);
      device.app = await openSyncedApp(client, { sql, device: hardware, photoFiles });
      device.journal = openJournal(device.app);
    },
    async crash() {
      device.app.sql.statementsLeft = 0;
      device.app.sync.stop();
      device.app.stop();
      device.undos = [];
      if (disk.database.inTransaction) disk.database.exec('ROLLBACK');
      await device.launch();
    },
  };
  await device.launch();
  return device;
}

/** Three devices on one account. Everything in it follows from the seed. */
export async function openWorld(seed) {
  // Neighbouring seeds would otherwise start with nearly the same numbers.
  const random = seededRandom(Math.imul(seed, 2_654_435_761));
  const pick = (list) => list[Math.floor(random() * list.length)];
  const cloud = fakeICloud({ pageSize: pick([2, 5, 200]), maxRecords: pick([2, 400]) });
  let words = 0;
  const world = { random, pick, cloud, devices: [], planted: [], word: () => `words ${++words}` };
  for (const name of ['phone', 'pad', 'mini']) world.devices.push(await addDevice(world, name));
  return world;
}
