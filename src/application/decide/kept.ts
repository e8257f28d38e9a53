import * as z from 'zod';
import { belongsToItem, keepIdOf } from '@/domain/decide';
import { checkForm, textField } from '@/domain/forms';
import { isErased } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { nextStamp } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { reviseRecords } from '../records';

const decisionForm = z.object({ name: textField(LIMITS.itemName) });

export const checkDecision = (name: string) => checkForm(decisionForm, { name });

/** The item that a decision is about, if it has been logged. */
interface Logged {
  id: string;
  /** Takes it off the count. */
  uncount: boolean;
}

/**
 * Saves a decision in place of any earlier one about the same thing: the same item or, for things
 * never logged, the same name. `label` has been checked, and may be empty. Returns a function that
 * takes all of it back.
 */
export async function saveKept(app: App, label: string, answers: boolean[], logged?: Logged) {
  const id = logged ? keepIdOf(logged.id) : app.newId();
  const uncounted = logged?.uncount ? [logged.id] : [];

  const earlier = await app.write(async (tables) => {
    const now = app.clock.now();
    const replaced = (await tables.records.live('keep')).filter((other) =>
      logged
        ? other.id === id
        : label && !belongsToItem(other.id) && nameKey(other.label) === nameKey(label),
    );
    const replacedIds = replaced.map((other) => other.id);
    await reviseRecords(tables, 'keep', replacedIds, () => ({ deleted: true }), now);
    await reviseRecords(tables, 'item', uncounted, () => ({ deleted: true }), now);
    const [stored] = await tables.records.get('keep', [id]);
    const updatedAt = nextStamp(stored?.updatedAt ?? 0, now);
    await tables.records.put('keep', [
      { ...stored, id, label, answers, decidedAt: now, updatedAt, deleted: false },
    ]);
    return new Map(replaced.map((other) => [other.id, other]));
  });

  return () =>
    app.write(async (tables) => {
      const now = app.clock.now();
      const ids = [id, ...earlier.keys()];
      await reviseRecords(
        tables,
        'keep',
        ids,
        (one) => earlier.get(one.id) ?? { deleted: true },
        now,
      );
      await reviseRecords(tables, 'item', uncounted, (item) => ({ deleted: isErased(item) }), now);
    });
}

/** Newest first. */
export const readKept = async ({ records }: Tables) =>
  (await records.live('keep')).sort((a, b) => b.decidedAt - a.decidedAt);
