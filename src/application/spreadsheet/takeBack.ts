import { erasure } from '@/domain/items';
import { EARLIER_IMPORT, importsOf, isOnlyImported, isTakenBack } from '@/domain/merge/imports';
import type { Item, StartingCount } from '@/domain/records';
import { isBlankTombstone, reversal } from '@/domain/reversal';
import type { Pause } from '@/domain/spreadsheet/worksheet';
import type { ImportBatch, PastImport } from '@/services/types/queries/imports';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { reviseRecords } from '../records';

/** A record that was edited since, or that also came some other way, stays. */
function withoutImport(record: Item | StartingCount, key: string) {
  if (!isOnlyImported(record)) return {};
  const imports = { ...importsOf(record), [key]: false };
  if (!isTakenBack({ ...record, imports })) return { imports };
  return { ...('quantity' in record && erasure(record)), deleted: true, imports };
}

/** Returns how many of the things that the batch added are still here. */
async function undoBatch(tables: Tables, { kind, log }: ImportBatch, now: number) {
  const { key = EARLIER_IMPORT, added, updated = [] } = log;
  if (kind === 'category' || kind === 'tag') {
    const unused = await tables.imports.unused(kind, added);
    await reviseRecords(tables, kind, unused, () => ({ deleted: true }), now);
    return 0;
  }
  const updates = new Map(updated.map((pair) => [pair[0].id, pair]));
  let staying = 0;
  const undo = (record: Item | StartingCount) => {
    const [update, changes] = [updates.get(record.id), withoutImport(record, key)];
    if (update && !isBlankTombstone(kind, record))
      return { ...reversal(kind, [...update, record], now), ...changes };
    if (!record.deleted && !('deleted' in changes))
      staying += 'count' in record ? record.count : record.quantity;
    return changes;
  };
  // Stamped just after the record itself, so that this wins over nothing else on any device.
  await reviseRecords(tables, kind, [...added, ...updates.keys()], undo, 0);
  return staying;
}

/**
 * Undoes an import, last batch first, so its labels are looked at once its items are gone. Returns
 * how many of its things stay.
 */
export async function takeBack(app: App, { id, things }: PastImport, pause: Pause) {
  await app.write(({ imports }) => imports.setState(id, 'takingBack'));
  let staying = 0;
  for (let undone = 0; ;) {
    const batch = await app.writeInBackground(async (tables) => {
      const last = await tables.imports.takeBatch(id);
      if (last) staying += await undoBatch(tables, last, app.clock.now());
      return last;
    });
    if (!batch) break;
    undone += batch.things;
    if (undone < things) await pause(undone / things);
  }
  await app.write(({ imports }) => imports.forget(id));
  return staying;
}
