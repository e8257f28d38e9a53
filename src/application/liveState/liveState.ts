import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Calendar, createCalendar } from '@/domain/calendar';
import type { Day, Weekday } from '@/domain/days';
import { areInUse } from '@/domain/presets';
import { isWithin } from '@/domain/progress/goal';
import { addToTally, type Tally } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { Device } from '@/services/types/device';
import type { Store, Topic } from '@/services/types/store';
import { readSnapshot, type Snapshot } from './snapshot';

export interface LiveState extends Snapshot {
  today: Day;
  weekStart: Weekday;
  /** Replaced when the time zone or the end of the day changes, so that times on screen follow. */
  calendar: Calendar & { utcOffset: number; dayEndHour: number };
  /** The chips were tapped with or changed lately, so a new day does not clear them. */
  presetsInUse: boolean;
}

export const loggedToday = ({ tally, today }: LiveState) => tally.days[today] ?? 0;

/**
 * What any screen can read without waiting: the last snapshot of the database, plus the taps made
 * since. A tap leaves that overlay only when a snapshot holds it, so no count flickers.
 */
export interface LiveStateStore {
  state: StoreApi<LiveState>;
  /** Follows the stored setting for when a day ends. */
  calendar: Calendar;
  today(): Day;
  /** Counts an item now, ahead of the database. */
  show(item: Item): void;
  /** Stops counting items that were shown and could not be stored. */
  withdraw(items: readonly Item[]): void;
  /** Reads again the parts that depend on these topics. If that fails, `tick` tries again. */
  refresh(changed: ReadonlySet<Topic>): Promise<void>;
  /** Follows the end of a day, a change of time zone, and chips that lapse. */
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

function withTodayInGoal(tally: Tally, today: Day): Tally {
  const { goal, days } = tally;
  // The day can turn before the next snapshot.
  if (goal && goal.record.endDay < today) return { ...tally, goal: null, endedGoal: goal };
  if (!goal || !isWithin(goal.record, today)) return tally;
  return { ...tally, goal: { ...goal, todayCount: days[today] ?? 0 } };
}

export async function openLiveState(
  store: Store,
  { region, clock }: Device,
): Promise<LiveStateStore> {
  // The first snapshot brings the setting. It reads enough days either side to be right without it.
  let dayEndHour = 0;
  const calendar = createCalendar(region.utcOffset, () => dayEndHour);
  const today = () => calendar.dayOf(clock.now());
  let stored = (await store.read((tables) => readSnapshot(tables, today()))) as Snapshot;
  dayEndHour = stored.settings.dayEndHour;
  let overlay: Item[] = [];
  let stale = false;

  const utcOffset = () => region.utcOffset(clock.now());
  const presetsInUse = () => areInUse(stored.settings.tapPresets, clock.now());

  function current(): LiveState {
    const day = today();
    const counted = withTodayInGoal(stored.tally, day);
    return {
      ...stored,
      tally: overlay.reduce((tally, item) => addToTally(tally, item, day), counted),
      today: day,
      weekStart: stored.settings.weekStart ?? region.weekStart(),
      presetsInUse: presetsInUse(),
      calendar: { ...calendar, utcOffset: utcOffset(), dayEndHour },
    };
  }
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

  async function refresh(changed?: ReadonlySet<Topic>) {
    const topics = stale ? undefined : changed;
    stale = false;
    try {
      const [parts, saved] = await store.read((tables) =>
        Promise.all([
          readSnapshot(tables, today(), topics),
          tables.records.get(
            'item',
            overlay.map(({ id }) => id),
          ),
        ]),
      );
      stored = { ...stored, ...parts };
      dayEndHour = stored.settings.dayEndHour;
      if (parts.tally) drop(saved);
    } catch {
      stale = true;
    }
    publish();
  }

  return {
    state,
    calendar,
    today,
    refresh,
    show(item) {
      overlay.push(item);
      const shown = state.getState();
      if (shown.today === today())
        state.setState({ tally: addToTally(shown.tally, item, shown.today) });
      else publish();
    },
    withdraw(items) {
      drop(items);
      publish();
    },
    tick() {
      const shown = state.getState();
      const sameDay = shown.today === today() && shown.calendar.utcOffset === utcOffset();
      if (!stale && sameDay && shown.presetsInUse === presetsInUse()) return;
      publish();
      void refresh();
    },
  };
}
