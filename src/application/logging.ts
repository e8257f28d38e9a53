import { categoryOf } from '@/domain/catalog';
import type { Day } from '@/domain/days';
import { type ItemDetails, newItem } from '@/domain/items';
import { milestoneCrossed } from '@/domain/progress/milestones';
import type { Item } from '@/domain/records';
import type { TapPresets } from '@/domain/settings';
import { type App, saveSettings } from './app';
import type { LiveState } from './liveState/liveState';
import { deleteRecords } from './records';

/** The chips as they stand on a day. A category that has been deleted no longer applies. */
export function presetsOn({ settings, catalog }: LiveState, day: Day): TapPresets {
  const presets = settings.tapPresets?.day === day ? settings.tapPresets : null;
  return {
    categoryId: categoryOf(catalog, presets?.categoryId)?.id ?? null,
    outcome: presets?.outcome ?? null,
  };
}

export function setPresets(app: App, changes: Partial<TapPresets>) {
  const day = app.today();
  const tapPresets = { ...presetsOn(app.liveState.getState(), day), ...changes, day };
  return saveSettings(app, { tapPresets });
}

function draftItem(app: App, details: Partial<ItemDetails>): Item {
  const runs = app.liveState.getState().tally.runs.map(({ run }) => run);
  return newItem(app.newId(), app.clock.now(), app.calendar, details, runs);
}

function acknowledge(app: App, item: Item, totalBefore: number) {
  const milestone = milestoneCrossed(totalBefore, totalBefore + item.quantity);
  app.haptics.play(milestone ? 'success' : 'tap');
  app.notices.show({ kind: 'logged', itemId: item.id, quantity: item.quantity });
  if (milestone) app.notices.cheer(milestone);
}

/** The +1. It returns with the live state already counting the item. */
export function logOne(app: App, details: Partial<ItemDetails> = {}): Item {
  const state = app.liveState.getState();
  const { categoryId, outcome } = presetsOn(state, app.today());
  const item = draftItem(app, { categoryId, outcome: outcome ?? 'undecided', ...details });
  app.taps.add(item);
  if (!app.taps.failure.getState()) acknowledge(app, item, state.tally.total);
  return item;
}

/** Logs an item from a form, whose details have been checked. */
export async function logItem(app: App, details: Partial<ItemDetails>): Promise<Item> {
  const totalBefore = app.liveState.getState().tally.total;
  const item = draftItem(app, details);
  await app.write(({ records }) => records.put('item', [item]));
  acknowledge(app, item, totalBefore);
  return item;
}

/** Takes back a logged item, whether or not it has reached the database. */
export async function undoLog(app: App, itemId: string) {
  app.notices.dismiss((notice) => notice.kind === 'logged' && notice.itemId === itemId);
  return (await app.taps.cancel(itemId)) ? null : deleteRecords(app, 'item', [itemId]);
}
