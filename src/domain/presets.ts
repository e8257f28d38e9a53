import { HOUR_MS } from './calendar';
import type { ItemDetails } from './itemFields';
import type { Settings, TapPresets } from './settings';

const KEPT_MS = 2 * HOUR_MS;

export const NO_PRESETS: TapPresets = {
  categoryId: null,
  outcome: null,
  tagId: null,
  waiting: false,
};

/** Chips that were used this lately outlast the day on which they were set. */
export const areInUse = (stored: Settings['tapPresets'], now: number) =>
  !!stored && Math.abs(now - stored.usedAt) < KEPT_MS;

/** What the chips give to an item. */
export const detailsOf = ({ categoryId, outcome, tagId, waiting }: TapPresets) =>
  ({
    categoryId,
    outcome: outcome ?? 'undecided',
    tagIds: tagId ? [tagId] : [],
    ...(waiting && { waiting }),
  }) satisfies Partial<ItemDetails>;
