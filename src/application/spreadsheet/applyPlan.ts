import type { Label } from '@/domain/catalog';
import type { Day } from '@/domain/days';
import { DEFAULT_DETAILS, isErased, thingsIn } from '@/domain/items';
import { freshColor, type LabelKind, labelsOf } from '@/domain/labelForm';
import type { Item } from '@/domain/records';
import type { Entry, Plan } from '@/domain/spreadsheet/plan.types';
import type { Pause } from '@/domain/spreadsheet/worksheet';
import { nameKey } from '@/domain/text';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { putLabels } from '../catalog/putLabels';
import { readCatalog } from '../liveState/readCatalog';

const BATCH_ITEMS = 1000;

/**
 * The oldest stamp that will do. A device that imports the same file later then cannot overwrite
 * what was edited or deleted here, and an exported item gives way to its original.
 */
const stampOver = (tombstone?: { updatedAt: number }) => (tombstone?.updatedAt ?? 0) + 1;

/** Makes the labels that are missing, and returns a function that gives a name's id. */
async function addLabels(app: App, tables: Tables, importId: number, kind: LabelKind, plan: Plan) {
  const catalog = await readCatalog(tables);
  const labels: Label[] = [...labelsOf(catalog, kind)];
  const known = labels.length;
  const ids = new Map(labels.map(({ name, id }) => [nameKey(name), id]));
  for (const name of plan.newLabels[kind].filter((one) => !ids.has(nameKey(one)))) {
    const [id, color] = [app.newId(), freshColor(labels)];
    labels.push({ id, ids: [id], name, color, updatedAt: app.clock.now(), deleted: false });
    ids.set(nameKey(name), id);
  }
  const added = labels.slice(known).map(({ ids: _ids, ...record }) => record);
  await putLabels(tables, catalog, kind, added);
  await tables.imports.addBatch(importId, {
    kind,
    things: 0,
    stamps: added.map((one) => [one.id, one.updatedAt]),
  });
  return (name: string | null) => (name && ids.get(nameKey(name))) || null;
}

async function addStartingCount({ records, imports }: Tables, importId: number, plan: Plan) {
  const entries = plan.entries.filter(({ day }) => !day);
  const id = plan.startingCountId;
  const [stored] = await records.get('startingCount', [id]);
  if (entries.length === 0 || (stored && !stored.deleted)) return 0;
  const [count, updatedAt] = [thingsIn(entries), stampOver(stored)];
  await records.put('startingCount', [
    { id, updatedAt, deleted: false, count, day: plan.undated.day },
  ]);
  await imports.addBatch(importId, {
    kind: 'startingCount',
    things: count,
    stamps: [[id, updatedAt]],
  });
  await imports.addCounted(
    importId,
    entries.map((entry) => entry.id),
  );
  return count;
}

/**
 * Writes a plan in short transactions, each with its line in the import's log, so that one cut
 * short can be finished or taken back. Returns how many things it added.
 */
export async function applyPlan(app: App, fileName: string, plan: Plan, pause: Pause) {
  const now = app.clock.now();
  const { importId, categoryId, tagId } = await app.writeInBackground(async (tables) => {
    const id = await tables.imports.begin(fileName, now);
    return {
      importId: id,
      categoryId: await addLabels(app, tables, id, 'category', plan),
      tagId: await addLabels(app, tables, id, 'tag', plan),
    };
  });

  const noons = new Map<Day, number>();
  function itemOf(
    { id, name, quantity, category, outcome, tags, note }: Entry,
    day: Day,
    updatedAt: number,
  ): Item {
    const noon = noons.get(day) ?? Math.min(app.calendar.noonOf(day), now);
    noons.set(day, noon);
    return {
      id,
      ...DEFAULT_DETAILS,
      ...{ name, quantity, outcome, note, day, updatedAt },
      categoryId: categoryId(category),
      tagIds: tags.flatMap((tag) => tagId(tag) ?? []),
      removedAt: noon,
      createdAt: noon,
      challengeRunId: null,
      deleted: false,
    };
  }

  let things = 0;
  for (let at = 0; at < plan.entries.length; at += BATCH_ITEMS) {
    const batch = plan.entries.slice(at, at + BATCH_ITEMS);
    things += await app.writeInBackground(async ({ records, imports }) => {
      // Read again, because sync may have brought some of them since the preview.
      const found = await records.get(
        'item',
        batch.map(({ id }) => id),
      );
      const stored = new Map(found.map((item) => [item.id, item]));
      const items = batch.flatMap((entry) => {
        const here = stored.get(entry.id);
        return entry.day && (!here || isErased(here))
          ? itemOf(entry, entry.day, stampOver(here))
          : [];
      });
      await records.put('item', items, 'unsent', 'elsewhere');
      await imports.addBatch(importId, {
        kind: 'item',
        things: thingsIn(items),
        stamps: items.map(({ id, updatedAt, createdAt }) => [id, updatedAt, createdAt]),
      });
      return thingsIn(items);
    });
    if (at + BATCH_ITEMS < plan.entries.length)
      await pause((at + BATCH_ITEMS) / plan.entries.length);
  }

  return app.write(async (tables) => {
    const counted = await addStartingCount(tables, importId, plan);
    await tables.imports.setState(importId, 'done');
    return things + counted;
  });
}
