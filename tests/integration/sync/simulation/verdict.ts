import { deepStrictEqual as same, ok } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import { photosInUse } from '@/domain/recordPhotos';
import { checkCarried } from './newerRelease';

const STAMPS = ['updatedAt', 'changedAt'];
const CLOSING = ['closedAt', 'closedDay', 'duplicate'];
/** Fields that are one decision, so that an edit of one is an edit of all. */
const DECISIONS = [['day', 'removedAt'], ['startDay', 'endDay'], CLOSING];
/** These join what each device did, and have checks of their own. */
const JOINED = [
  'deleted',
  'resumes',
  'completedDays',
  'tickedAt',
  'text',
  'textSeen',
  'photos',
  'photoStamps',
];

const decisionOf = (record, field) =>
  (DECISIONS.find((fields) => fields.includes(field)) ?? [field]).map((one) => record[one]);

/** Everything that the person did, noted without the help of the merge rules. */
export function createDiary() {
  const writes = new Map();
  /** For each write, the version that it was made on. */
  const bases = new Map();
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
    bases,
    wantedTexts: () => [...removals].filter(([, count]) => count === 0).map(([text]) => text),
    wantedPhotos: () => [...photos.added].filter((name) => !photos.removed.has(name)),
    /** Takes a device's records from before and after one command. */
    note(deviceName, before, after) {
      for (const [key, json] of after) {
        if (before.get(key) === json) continue;
        const record = JSON.parse(json);
        writes.set(key, [...(writes.get(key) ?? []), record]);
        const earlier = JSON.parse(before.get(key) ?? 'null');
        bases.set(record, earlier);
        checkCarried(deviceName, key, earlier, record);
        if (key.startsWith('journal.')) noteEntry(`${deviceName} ${key}`, earlier, record);
      }
    },
  };
}

const parsed = (device) =>
  new Map([...device.records()].map(([key, json]) => [key, JSON.parse(json)]));

/**
 * Each field holds the person's latest edit of that field, whatever was done to the others. Only
 * commands are in the diary, so this also fails if a clock or a sync changed anything by itself.
 */
function checkFields(key, record, versions, bases) {
  for (const field of Object.keys(Object.assign({}, record, ...versions))) {
    if (STAMPS.includes(field) || JOINED.includes(field)) continue;
    const agree = (a, b) => isDeepStrictEqual(decisionOf(a, field), decisionOf(b, field));
    // Carrying a game on decides that it is open, also where it had not been closed.
    const carriesOn = (a, b) => CLOSING.includes(field) && !isDeepStrictEqual(a.resumes, b.resumes);
    const isEdit = (one, base) => !base || !agree(one, base) || carriesOn(one, base);
    const edits = versions.filter((one) => isEdit(one, bases.get(one)));
    const stamp = Math.max(...edits.map(({ updatedAt }) => updatedAt));
    const latest = edits.filter(({ updatedAt }) => updatedAt === stamp);
    // Erasing gives up every field, so what comes back is as some device still had it.
    const wanted = latest.length && !versions.some((one) => isBlank(key, one)) ? latest : versions;
    // A rescued entry starts as a merge found its original, which the diary did not see.
    if (record.otherVersionOf && wanted === versions) continue;
    ok(
      wanted.some((one) => agree(one, record)),
      `${key}: lost ${field}`,
    );
  }
}

const isBlank = (key, { deleted, createdAt }) =>
  deleted && (key.startsWith('journal.') || createdAt === 0);

function checkRun(key, run, versions) {
  const resumes = (one) => one.resumes.map(({ day, date }) => `${date} ${day}`);
  same(new Set(resumes(run)), new Set(versions.flatMap(resumes)), `${key}: resumes`);
  for (const day of Object.keys(Object.assign({}, ...versions.map((one) => one.tickedAt)))) {
    const last = Math.max(...versions.map(({ tickedAt }) => tickedAt[day] ?? 0));
    const isTicked = ({ completedDays, tickedAt }) =>
      tickedAt[day] === last && completedDays.includes(Number(day));
    same(isTicked(run), versions.some(isTicked), `${key}: day ${day}`);
  }
}

/** No record or field is lost, no deleted record is back, and none was made by the app alone. */
function checkWrites(records, { writes, bases }) {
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
    checkFields(key, record, versions, bases);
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
    joinedItems: live('item.').filter(
      (item) => !diary.writes.get(`item.${item.id}`).some((one) => isDeepStrictEqual(one, item)),
    ).length,
    resumes: live('run.').flatMap(({ resumes }) => resumes).length,
    closedRuns: countWith('run.', 'closedAt'),
    entryPhotos: photos.length,
    startingCounts: live('startingCount.').length,
    removedRuns: [...records].filter(([key, run]) => key.startsWith('run.') && run.deleted).length,
    unknownFields: countWith('', 'later'),
  };
}
