import { categoryOf, namesOf, tagsOf } from '../catalog';
import { shownValue } from '../itemFields';
import { isErased } from '../items';
import { isTakenBack } from '../merge/imports';
import { createNumbering, fingerprintOf, nameHash, stemOf } from './ids';
import type { Item } from '../records';
import type { Destination, Remark, Thing, ThingRow } from './plan.types';
import { eachInTurn, type Pause, stage } from './worksheet';

const IDS_AT_ONCE = 2000;
const DAYS_AT_ONCE = 30;

/** Reads in short jobs, since taps wait behind them. What was taken back is as if it had never come. */
async function readItems(keys: string[], atOnce: number, read: Destination['items'], pause: Pause) {
  const found = new Map<string, Item>();
  for (let at = 0; at < keys.length; at += atOnce) {
    for (const item of await read(keys.slice(at, at + atOnce))) {
      if (!isTakenBack(item)) found.set(item.id, item);
    }
    await pause(at / keys.length);
  }
  return found;
}

function groupBy<T>(list: Iterable<T>, keyOf: (one: T) => string) {
  const groups = new Map<string, [T, ...T[]]>();
  for (const one of list) {
    const key = keyOf(one);
    if (!groups.get(key)?.push(one)) groups.set(key, [one]);
  }
  return groups;
}

/** Matches rows of the app's own export by their ids. */
export async function matchExported(
  rows: readonly ThingRow[],
  destination: Destination,
  pause: Pause,
) {
  const { catalog, phrases, items } = destination;
  const byId = groupBy(
    rows.filter(({ thing }) => thing.exported),
    ({ thing }) => thing.id,
  );
  const stored = await readItems([...byId.keys()], IDS_AT_ONCE, items, pause);
  await eachInTurn([...byId], stage(pause, 1, 1), ([id, [row, ...copies]]) => {
    for (const copy of copies) copy.thing.exported = false;
    const item = stored.get(id);
    if (!item) return;
    const category = categoryOf(catalog, item.categoryId);
    const tags = tagsOf(catalog, item.tagIds).map(({ name }) => name);
    const [soldFor, givenTo] = [shownValue(item, 'soldFor'), shownValue(item, 'givenTo')];
    const fits = (name: string) =>
      fingerprintOf({ ...item, category: name, tags, soldFor, givenTo }, item.outcome) ===
      row.thing.fingerprint;
    // The file may have been exported in any language.
    const names = category ? namesOf(category) : phrases.uncategorised;
    const isEqual = item.day === row.thing.day && names.some(fits);
    row.remark = item.deleted ? 'deletedHere' : isEqual ? 'alreadyHere' : 'differs';
    if (row.remark === 'alreadyHere') row.thing.exported = false;
    else row.replaced = [item];
  });
}

/** The day and the hash that an item was imported with, whatever has been edited since. */
function originOf(item: Item) {
  const [, day, hash = ''] = item.id.split('-');
  return { day: day || item.day, hash };
}

/** A row and an item are the same when their keys are. Each is matched once, by the first rule that can. */
const RULES: { remark: Remark; ofRow(thing: Thing): string; ofItem(item: Item): string }[] = [
  {
    remark: 'alreadyHere',
    ofRow: ({ day, fingerprint }) => stemOf(day, fingerprint),
    ofItem: (item) => stemOf(originOf(item).day, item.importedAs ?? originOf(item).hash),
  },
  {
    remark: 'changed',
    ofRow: ({ day, name }) => stemOf(day, nameHash(name)),
    ofItem: (item) => stemOf(originOf(item).day, originOf(item).hash),
  },
  {
    remark: 'changed',
    ofRow: ({ day, name }) => stemOf(day, nameHash(name)),
    ofItem: (item) => (isErased(item) ? '' : stemOf(item.day, nameHash(item.name))),
  },
  // 1.1.0 dropped the names of some files.
  {
    remark: 'changed',
    ofRow: ({ day, quantity }) => `${day} ${quantity}`,
    ofItem: (item) =>
      item.name || item.imports || item.deleted ? '' : `${item.day} ${item.quantity}`,
  },
];

/** Matches the other rows with those imported before, and gives each an id that is free. */
export async function matchImported(
  all: readonly ThingRow[],
  { importedOn }: Destination,
  pause: Pause,
) {
  const rows = all.filter(({ thing }) => thing.day && !thing.exported);
  const days = [...new Set(rows.map(({ thing }) => thing.day!))];
  const stored = await readItems(days, DAYS_AT_ONCE, importedOn, pause);
  const exported = new Set(all.flatMap(({ thing }) => (thing.exported ? thing.id : [])));
  const ids = [...stored.keys()].filter((id) => !exported.has(id)).sort();
  const pieces = groupBy(
    ids.map((id) => stored.get(id)!),
    ({ id }) => id.replace(/-part\d+/, ''),
  );
  const unmatched = new Set([...pieces.values()].reverse());

  const waiting = new Set(rows.filter(({ remark }) => remark !== 'alreadyHere'));
  for (const { remark, ofRow, ofItem } of RULES) {
    if (unmatched.size === 0) break;
    const candidates = groupBy(unmatched, ([first]) => ofItem(first));
    await eachInTurn([...waiting], stage(pause, 1, 1), (row) => {
      const items = candidates.get(ofRow(row.thing))?.pop();
      if (!items) return;
      unmatched.delete(items);
      waiting.delete(row);
      row.remark = items.every(({ deleted }) => deleted) ? 'deletedHere' : remark;
      if (row.remark !== 'alreadyHere') row.replaced = items;
    });
  }
  const nextId = createNumbering(new Set([...ids, ...exported]));
  // New rows first, so that they get the same ids however much of the file came before.
  await eachInTurn([...new Set([...waiting, ...rows])], stage(pause, 1, 1), ({ thing }) => {
    thing.id = nextId(stemOf(thing.day, nameHash(thing.name)));
  });
}
