import { deepStrictEqual as same, ok } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { photosInUse } from '@/domain/recordPhotos';
import { checkCarried } from './newerRelease';

/** Everything that the person did, noted without the help of the merge rules. */
export function createDiary() {
  const writes = new Map();
  /** For each journal text, how often the person knowingly replaced or deleted it. */
  const removals = new Map();
  const bump = (text, by) => removals.set(text, (removals.get(text) ?? 0) + by);
  /** The text that each device last deleted from each entry. */
  const deleted = new Map();

  /** Entries' photos, and those of them that the person removed or deleted while seeing them. */
  const photos = { added: new Set(), removed: new Set() };

  function noteEntry(place, before, after) {
    for (const name of after.photos ?? []) photos.added.add(name);
    for (const name of before?.photos ?? []) {
      if (!after.photos?.includes(name)) photos.removed.add(name);
    }
    if (before && !before.deleted && (after.deleted || after.text !== before.text)) {
      bump(before.text, 1);
      deleted.set(place, before.text);
    }
    if (after.deleted) return;
    if (before?.deleted && deleted.get(place) === after.text) bump(after.text, -1);
    else if (before?.text !== after.text) bump(after.text, 0);
  }

  return {
    writes,
    wantedTexts: () => [...removals].filter(([, count]) => count === 0).map(([text]) => text),
    wantedPhotos: () => [...photos.added].filter((name) => !photos.removed.has(name)),
    /** Takes a device's records from before and after one command. */
    note(deviceName, before, after) {
      for (const [key, json] of after) {
        if (before.get(key) === json) continue;
        const record = JSON.parse(json);
        writes.set(key, [...(writes.get(key) ?? []), record]);
        const earlier = JSON.parse(before.get(key) ?? 'null');
        checkCarried(deviceName, key, earlier, record);
        if (key.startsWith('journal.')) noteEntry(`${deviceName} ${key}`, earlier, record);
      }
    },
  };
}

const parsed = (device) =>
  new Map([...device.records()].map(([key, json]) => [key, JSON.parse(json)]));

function checkRun(key, run, versions) {
  const closings = versions.flatMap(({ closedAt }) => closedAt ?? []);
  same(run.closedAt, closings.length ? Math.min(...closings) : null, `${key}: closing`);
  same(
    run.unofficial,
    versions.some((one) => one.unofficial),
    `${key}: unofficial`,
  );
  const picks = (one) => (one.pickUps ?? []).map(({ day, date }) => `${date} ${day}`);
  same(new Set(picks(run)), new Set(versions.flatMap(picks)), `${key}: pickUps`);
  const seen = versions.flatMap(({ failureSeen }) => failureSeen ?? []).sort();
  same(run.failureSeen, seen.at(-1) ?? null, `${key}: failureSeen`);
  for (const day of Object.keys(Object.assign({}, ...versions.map((one) => one.tickedAt)))) {
    const last = Math.max(...versions.map(({ tickedAt }) => tickedAt[day] ?? 0));
    const isTicked = ({ completedDays, tickedAt }) =>
      tickedAt[day] === last && completedDays.includes(Number(day));
    same(isTicked(run), versions.some(isTicked), `${key}: day ${day}`);
  }
}

/** Each record is the person's last write to it, so none is lost and no deleted one is back. */
function checkWrites(records, { writes }) {
  for (const [key, versions] of writes) {
    const record = records.get(key);
    const stamp = Math.max(...versions.map(({ updatedAt }) => updatedAt));
    const last = versions.filter(({ updatedAt }) => updatedAt === stamp);
    same(record?.updatedAt, stamp, `${key}: stamp`);
    same(
      record.deleted,
      last.some((one) => one.deleted),
      `${key}: deleted`,
    );
    if (key.startsWith('run.')) checkRun(key, record, versions);
    else if (!key.startsWith('journal.')) {
      ok(
        last.some((one) => isDeepStrictEqual(one, record)),
        `${key}: content`,
      );
    }
  }
  for (const [key, { updatedAt, otherVersionOf }] of records) {
    ok(writes.has(key) || updatedAt === 0 || otherVersionOf, `${key}: written by nobody`);
  }
}

async function checkDevice({ name, app, disk }, live) {
  const items = live('item.');
  same(app.status(), { kind: 'synced' }, `${name}: status`);
  same(
    app.total(),
    [...items, ...live('startingCount.')].reduce(
      (sum, one) => sum + (one.quantity ?? one.count),
      0,
    ),
    `${name}: total`,
  );
  const SUMS = { day_totals: 'day', outcome_totals: 'outcome', category_totals: 'categoryId' };
  for (const [table, field] of Object.entries(SUMS)) {
    const recount = {};
    for (const item of items) {
      recount[item[field] ?? ''] = (recount[item[field] ?? ''] ?? 0) + item.quantity;
    }
    const kept = disk.database.prepare(`SELECT * FROM ${table}`).raw().all();
    same(Object.fromEntries(kept), recount, `${name}: ${table}`);
  }
  for (const photo of [
    ...photosInUse('item', items),
    ...photosInUse('journal', live('journal.')),
  ]) {
    same(await app.photoFiles.read(photo), new TextEncoder().encode(photo), `${name}: ${photo}`);
  }
}

/** Throws unless the devices and iCloud agree with each other and with the diary. */
export async function checkWorld({ cloud, devices }, diary) {
  const [records, ...others] = devices.map(parsed);
  others.forEach((other) => same(other, records));
  for (const [key, record] of records) {
    if (record.updatedAt > 0) same(JSON.parse(cloud.payload(key)).record, record);
  }
  same(cloud.account('stranger').zone, null, 'uploaded to another account without consent');
  checkWrites(records, diary);

  const live = (kind) =>
    [...records].flatMap(([key, record]) =>
      key.startsWith(kind) && !record.deleted ? record : [],
    );
  ok(
    live('journal.').every(({ text, mood, photos }) => text !== '' || mood !== null || photos),
    'a blank entry',
  );
  const texts = live('journal.').map(({ text }) => text);
  for (const text of diary.wantedTexts()) ok(texts.includes(text), `journal lost “${text}”`);
  const photos = photosInUse('journal', live('journal.'));
  for (const name of diary.wantedPhotos()) ok(photos.includes(name), `journal lost ${name}`);
  for (const device of devices) await checkDevice(device, live);
  const countWith = (kind, field) => live(kind).filter((record) => record[field]).length;
  return {
    otherVersions: countWith('journal.', 'otherVersionOf'),
    pickUps: countWith('run.', 'pickUps'),
    entryPhotos: photos.length,
    startingCounts: live('startingCount.').length,
    removedRuns: [...records].filter(([key, run]) => key.startsWith('run.') && run.deleted).length,
    unknownFields: countWith('', 'later'),
  };
}
