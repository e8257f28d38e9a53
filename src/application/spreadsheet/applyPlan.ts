import type { Label } from '@/domain/catalog';
import { DEFAULT_DETAILS, isErased, thingsIn } from '@/domain/items';
import { freshColor, type LabelKind, labelsOf } from '@/domain/labelForm';
import { importsOf, importStamp, isTakenBack } from '@/domain/merge/imports';
import { isSame } from '@/domain/merge/order';
import { type Changes, type Item, nextStamp, type RecordOf, revise } from '@/domain/records';
import { hashOf, piecesOf } from '@/domain/spreadsheet/ids';
import { includedRows } from '@/domain/spreadsheet/plan';
import type { Plan, ThingRow } from '@/domain/spreadsheet/plan.types';
import type { Pause } from '@/domain/spreadsheet/worksheet';
import { nameKey } from '@/domain/text';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { putLabels } from '../catalog/putLabels';
import { readCatalog } from '../liveState/readCatalog';

const BATCH_ROWS = 1000;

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
    log: { added: added.map(({ id }) => id) },
  });
  return (name: string | null) => (name && ids.get(nameKey(name))) || null;
}

/** A record as it is added, and what changes in it if it is already here. */
interface Write<R> {
  id: string;
  fresh?: Changes<R>;
  changes?: Changes<R>;
}

/** Writes records and their line in the import's log. */
async function writeBatch<K extends 'item' | 'startingCount'>(
  { records, imports }: Tables,
  { importId, key, stamp }: { importId: number; key: string; stamp: number },
  kind: K,
  writes: readonly Write<RecordOf<K>>[],
  things: number,
) {
  // Read again, because sync may have brought some of them since the preview.
  const ids = writes.map(({ id }) => id);
  const stored = new Map((await records.get(kind, ids)).map((record) => [record.id, record]));
  const added: RecordOf<K>[] = [];
  const updated: [RecordOf<K>, RecordOf<K>][] = [];
  for (const { id, fresh, changes } of writes) {
    const here = stored.get(id);
    // An update counts as bringing the record, which then outlasts the import that added it.
    const brought = { imports: { ...(here && importsOf(here)), [key]: true } };
    if (here && !isTakenBack(here)) {
      const revised = changes && revise<RecordOf<K>>(here, { ...changes, ...brought }, stamp);
      if (revised) updated.push([here, revised]);
    } else if (fresh) {
      const updatedAt = nextStamp(here?.updatedAt ?? 0, stamp);
      added.push({ ...fresh, ...brought, id, updatedAt } as RecordOf<K>);
    }
  }
  await records.put(kind, [...added, ...updated.map(([, after]) => after)], 'unsent', 'elsewhere');
  const log = { key, added: added.map(({ id }) => id), updated };
  await imports.addBatch(importId, { kind, things, log });
}

/** A blank cell erases nothing that was added in the app. */
const withoutBlanks = (details: Changes<Item>) =>
  Object.fromEntries(
    Object.entries(details).filter(
      ([field, value]) => !isSame(value, DEFAULT_DETAILS[field as 'name']),
    ),
  );

/**
 * Writes a plan in short transactions, each with its line in the import's log, so that one cut
 * short can be finished or taken back.
 */
export async function applyPlan(app: App, fileName: string, plan: Plan, pause: Pause) {
  const now = app.clock.now();
  const { importId, categoryId, tagId } = await app.writeInBackground(async (tables) => {
    const id = await tables.imports.begin(fileName, now);
    await tables.settings.save({ importMemory: plan.memory });
    return {
      importId: id,
      categoryId: await addLabels(app, tables, id, 'category', plan),
      tagId: await addLabels(app, tables, id, 'tag', plan),
    };
  });
  const run = { importId, key: hashOf(app.newId()), stamp: importStamp(now) };

  function writesOf({ thing, replaced = [] }: ThingRow): Write<Item>[] {
    const { day, name, outcome, note, waiting, givenTo, exported } = thing;
    if (!day) return [];
    const noon = Math.min(app.calendar.noonOf(day), now);
    const details = {
      name,
      outcome,
      note,
      deleted: false,
      ...(waiting && { waiting }),
      ...(givenTo && { givenTo }),
      ...(!exported && { importedAs: thing.fingerprint }),
      categoryId: categoryId(thing.category),
      tagIds: thing.tags.flatMap((tag) => tagId(tag) ?? []),
    };
    const date = { day, removedAt: noon };
    const fresh = {
      ...DEFAULT_DETAILS,
      ...details,
      ...date,
      createdAt: noon,
      challengeRunId: null,
    };
    const [first] = replaced;
    const changes = { ...withoutBlanks(details), ...(exported && first?.day !== day && date) };
    // An item whose piece of a large quantity is no longer needed is deleted.
    const writes = new Map<string, Write<Item>>(
      replaced.map(({ id }) => [id, { id, changes: { deleted: true } }]),
    );
    for (const { id, ...piece } of piecesOf({ ...thing, id: first?.id ?? thing.id })) {
      const update = first && { ...(replaced.some(isErased) ? fresh : changes), ...piece };
      writes.set(id, { id, fresh: { ...fresh, ...piece }, changes: update });
    }
    return [...writes.values()];
  }

  const rows = includedRows(plan.rows).filter(({ thing }) => thing.day);
  for (let at = 0; at < rows.length; at += BATCH_ROWS) {
    if (at > 0) await pause(at / rows.length);
    const batch = rows.slice(at, at + BATCH_ROWS);
    const [writes, things] = [batch.flatMap(writesOf), thingsIn(batch.map(({ thing }) => thing))];
    await app.writeInBackground((tables) => writeBatch(tables, run, 'item', writes, things));
  }

  await app.write(async (tables) => {
    if (plan.list?.counted && plan.list.count > 0) {
      const { id, counted: _counted, replaced: _replaced, ...list } = plan.list;
      const fresh = { ...list, deleted: false };
      await writeBatch(tables, run, 'startingCount', [{ id, fresh, changes: fresh }], list.count);
    }
    await tables.imports.setState(importId, 'done');
  });
}
