import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Day, Weekday } from '@/domain/days';
import { addToTally } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { Device } from '@/services/types/device';
import type { Store } from '@/services/types/store';
import { readSnapshot, type Snapshot } from './snapshot';

export interface LiveState extends Snapshot {
  today: Day;
  weekStart: Weekday;
}

/**
 * What any screen can read without waiting: the last snapshot of the database, plus the taps made
 * since. A tap leaves that overlay only when a snapshot holds it, so no count flickers.
 */
export interface LiveStateStore {
  state: StoreApi<LiveState>;
  /** Counts an item now, ahead of the database. */
  show(item: Item): void;
  /** Stops counting items that were shown and could not be stored. */
  withdraw(items: readonly Item[]): void;
  /** Takes a new snapshot. If that fails, `tick` tries again. */
  refresh(): Promise<void>;
  /** Follows midnight and time-zone changes. */
  tick(): void;
}

/** Keeps the old value of each part that did not change, so that its readers do not render. */
function keepUnchanged<T extends object>(previous: T, next: T): T {
  const kept = { ...next };
  for (const key of Object.keys(next) as (keyof T)[]) {
    if (JSON.stringify(previous[key]) === JSON.stringify(next[key])) kept[key] = previous[key];
  }
  return kept;
}

export async function openLiveState(
  store: Store,
  { region }: Device,
  today: () => Day,
): Promise<LiveStateStore> {
  let stored = await store.read((tables) => readSnapshot(tables, today()));
  let overlay: Item[] = [];
  let stale = false;

  const current = (): LiveState => ({
    ...stored,
    tally: overlay.reduce(addToTally, stored.tally),
    today: today(),
    weekStart: stored.settings.weekStart ?? region.weekStart(),
  });
  const state = createStore(current);

  function publish() {
    const { tally: shownTally, ...shown } = state.getState();
    const { tally, ...next } = current();
    state.setState({ ...keepUnchanged(shown, next), tally: keepUnchanged(shownTally, tally) });
  }

  function drop(items: readonly Item[]) {
    const ids = new Set(items.map(({ id }) => id));
    overlay = overlay.filter(({ id }) => !ids.has(id));
  }

  async function refresh() {
    stale = false;
    try {
      const [snapshot, saved] = await store.read((tables) =>
        Promise.all([
          readSnapshot(tables, today()),
          tables.records.get(
            'item',
            overlay.map(({ id }) => id),
          ),
        ]),
      );
      stored = snapshot;
      drop(saved);
    } catch {
      stale = true;
    }
    publish();
  }

  return {
    state,
    refresh,
    show(item) {
      overlay.push(item);
      state.setState(({ tally }) => ({ tally: addToTally(tally, item), today: today() }));
    },
    withdraw(items) {
      drop(items);
      publish();
    },
    tick() {
      if (!stale && state.getState().today === today()) return;
      publish();
      void refresh();
    },
  };
}
