import { belongsToItem, keepIdOf } from '@/domain/decide';
import { nameKey } from '@/domain/text';
import type { App } from '../app';
import { deleteRecords, reviseRecords, upsert } from '../records';
import { readKept } from './kept';

/** The item that a decision is about, if it has been logged. */
interface Logged {
  id: string;
  /** Takes it off the count. */
  uncount: boolean;
}

/**
 * Saves a decision in place of any earlier one about the same thing: the same item or, for things
 * never logged, the same name. `name` has been checked, and may be empty.
 */
export const saveKept = (app: App, name: string, answers: boolean[], logged?: Logged) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const remove = () => ({ deleted: true });
    const namesakes = (await tables.records.live('keep')).filter(
      ({ id, label }) => !logged && name && !belongsToItem(id) && nameKey(label) === nameKey(name),
    );
    await reviseRecords(
      tables,
      'keep',
      namesakes.map(({ id }) => id),
      remove,
      now,
    );
    await reviseRecords(tables, 'item', logged?.uncount ? [logged.id] : [], remove, now);
    const stillCounted = logged && !logged.uncount;
    const decision = { label: name, answers, decidedAt: now, stillCounted, deleted: false };
    await upsert(tables, 'keep', logged ? keepIdOf(logged.id) : app.newId(), decision, now);
  });

/** "Let go" replaces a decision to keep the thing: its own item's, or else the last of its name. */
export const letGo = (app: App, name: string, itemId?: string) =>
  app.write(async (tables) => {
    const kept = await readKept(tables);
    const earlier =
      kept.find(({ id }) => itemId && id === keepIdOf(itemId)) ??
      kept.find(({ label }) => name && nameKey(label) === nameKey(name));
    const ids = earlier ? [earlier.id] : [];
    await reviseRecords(tables, 'keep', ids, () => ({ deleted: true }), app.clock.now());
  });

export const deleteKept = (app: App, keepId: string) => deleteRecords(app, 'keep', [keepId]);
