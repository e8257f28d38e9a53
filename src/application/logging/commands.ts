import { categoryOf, tagsOf } from '@/domain/catalog';
import type { Day } from '@/domain/days';
import type { ItemDetails } from '@/domain/itemFields';
import { newItem } from '@/domain/items';
import { areInUse, detailsOf } from '@/domain/presets';
import { boutAt } from '@/domain/progress/bout';
import type { Tally } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import { removal } from '@/domain/reversal';
import type { TapPresets } from '@/domain/settings';
import type { App } from '../app';
import { celebrate } from '../cheers';
import type { LiveState } from '../liveState/liveState';
import { editRecords } from '../records';
import { dayOfNextTap } from './dayOfNextTap';

/** The chips' last use is stored no more often than this, so that a burst of taps writes it once. */
const USE_PRECISION_MS = 10_000;

/** The chips as they stand on a day. A category or tag that has been deleted no longer applies. */
export function presetsOn({ settings, catalog, presetsInUse }: LiveState, day: Day): TapPresets {
  const presets = presetsInUse || settings.tapPresets?.day === day ? settings.tapPresets : null;
  return {
    categoryId: categoryOf(catalog, presets?.categoryId)?.id ?? null,
    outcome: presets?.outcome ?? null,
    tagId: (presets?.tagId && tagsOf(catalog, [presets.tagId])[0]?.id) || null,
    waiting: presets?.waiting,
  };
}

/** By the clock itself, since the live state can be a tick behind it. */
function presetsNow(app: App, settings = app.liveState.getState().settings) {
  const presetsInUse = areInUse(settings.tapPresets, app.clock.now());
  return presetsOn({ ...app.liveState.getState(), settings, presetsInUse }, app.today());
}

/** Builds on the stored chips, so that a change which is still being saved is not lost. */
export const setPresets = (app: App, changes: Partial<TapPresets>) =>
  app.write(async ({ settings }) => {
    const presets = { ...presetsNow(app, await settings.read()), ...changes };
    await settings.save({ tapPresets: { ...presets, day: app.today(), usedAt: app.clock.now() } });
  });

/** A tap keeps the chips through the end of the day. If this is not stored, the next tap tries. */
function notePresetsUsed(app: App) {
  const usedAt = app.clock.now();
  const noted = app.liveState.getState().settings.tapPresets?.usedAt ?? 0;
  if (Math.abs(usedAt - noted) < USE_PRECISION_MS) return;
  const noting = app.write(async ({ settings }) => {
    const { tapPresets } = await settings.read();
    if (tapPresets) await settings.save({ tapPresets: { ...tapPresets, usedAt } });
  });
  noting.catch(() => {});
}

function draftItem(app: App, details: Partial<ItemDetails>): Item {
  const runs = app.liveState.getState().tally.runs.map(({ run }) => run);
  return newItem(app.newId(), app.clock.now(), app.calendar, details, runs);
}

function acknowledge(app: App, item: Item, before: Tally, isTap: boolean) {
  const { notices, liveState } = app;
  const previous = notices.state.getState().bout;
  const bout = isTap ? boutAt(liveState.getState().tally, item.createdAt, previous) : null;
  notices.state.setState({ bout });
  notices.show({ kind: 'logged', itemId: item.id, quantity: item.quantity });
  if (!celebrate(app, before)) app.haptics.play('tap');
}

/** The +1. It returns with the live state already counting the item. */
export function logOne(app: App, details: Partial<ItemDetails> = {}): Item {
  const before = app.liveState.getState().tally;
  const presets = presetsNow(app);
  const day = details.day ?? dayOfNextTap(app);
  // A tap that counts for yesterday keeps its real time, like those that were moved there.
  const item = { ...draftItem(app, { ...detailsOf(presets), ...details }), day };
  app.taps.add(item);
  if (app.taps.failure.getState()) return item;
  acknowledge(app, item, before, true);
  if (Object.values(presets).some(Boolean)) notePresetsUsed(app);
  return item;
}

/** Logs an item from a form, whose details have been checked. */
export async function logItem(app: App, details: Partial<ItemDetails>): Promise<Item> {
  const before = app.liveState.getState().tally;
  const item = draftItem(app, details);
  await app.write(({ records }) => records.put('item', [item]));
  acknowledge(app, item, before, false);
  return item;
}

/** Takes back a logged item, whether or not it has reached the database. */
export async function undoLog(app: App, itemId: string) {
  app.notices.dismiss((notice) => notice.kind === 'logged' && notice.itemId === itemId);
  if (await app.taps.cancel(itemId)) return;
  await editRecords(app, 'item', [itemId], (item) => (item.deleted ? {} : removal('item', item)));
}
