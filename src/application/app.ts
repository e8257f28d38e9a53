import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Calendar } from '@/domain/calendar';
import type { Day } from '@/domain/days';
import type { Settings } from '@/domain/settings';
import type { Device } from '@/services/types/device';
import type { Job, Store } from '@/services/types/store';
import { createAlarm } from './alarm';
import { createIdleQueue, type IdleQueue } from './idle';
import { type LiveState, openLiveState } from './liveState/liveState';
import { createNotices, type Notices } from './notices';
import { openTapQueue, type TapQueue } from './tapQueue';

const TICK_MS = 1000;
/** Taps are read back from the database once they pause, and now and then if they do not. */
const TAP_PAUSE_MS = 400;
const LONGEST_UNREAD_MS = 3000;

/** One running copy of the app. Commands take it as their first argument. */
export interface App extends Device {
  /** Names this launch as an author. A stored id would be shared by a device cloned from this one. */
  authorId: string;
  calendar: Calendar;
  today(): Day;
  /** For reads, and for bookkeeping writes that no screen shows. */
  store: Store;
  liveState: StoreApi<LiveState>;
  /** The time, updated every second and on resume. */
  ticker: StoreApi<{ now: number }>;
  taps: TapQueue;
  notices: Notices;
  idle: IdleQueue;
  /** One transaction. When it resolves, the live state already shows the change. */
  write<T>(job: Job<T>): Promise<T>;
  /** Refreshes the live state and tells listeners, after writes made through `store`. */
  changed(): Promise<void>;
  onChange(listener: () => void): () => void;
  stop(): void;
}

export async function openApp(store: Store, device: Device): Promise<App> {
  const { clock, lifecycle } = device;
  const liveState = await openLiveState(store, device);
  const { calendar, today } = liveState;
  const ticker = createStore(() => ({ now: clock.now() }));
  const listeners = new Set<() => void>();

  async function changed() {
    const refreshed = liveState.refresh();
    listeners.forEach((listener) => listener());
    await refreshed;
  }

  const afterPause = createAlarm(clock, readBack);
  const atLatest = createAlarm(clock, readBack);
  function readBack() {
    afterPause.clear();
    atLatest.clear();
    void changed();
  }
  const taps = await openTapQueue(store, liveState, device, () => {
    afterPause.clear();
    afterPause.set(TAP_PAUSE_MS);
    atLatest.set(LONGEST_UNREAD_MS);
  });

  let cancelTick: (() => void) | undefined;
  function tick() {
    cancelTick?.();
    cancelTick = clock.after(TICK_MS - (clock.now() % TICK_MS), tick);
    liveState.tick();
    ticker.setState({ now: clock.now() });
  }
  tick();

  const idle = createIdleQueue(clock);
  const subscriptions = [
    liveState.state.subscribe(
      ({ tally }, before) => tally.total === before.tally.total || idle.postpone(),
    ),
    lifecycle.on('left', taps.stash),
    lifecycle.on('resumed', tick),
    lifecycle.on('resumed', taps.retry),
  ];

  return {
    ...device,
    authorId: device.newId(),
    calendar,
    today,
    store,
    liveState: liveState.state,
    ticker,
    taps,
    notices: createNotices(clock),
    idle,
    changed,
    async write(job) {
      // Taps that storage refused earlier go in first, so that the job counts them.
      taps.retry();
      const result = await store.write(job);
      await changed();
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop() {
      [cancelTick, afterPause.clear, atLatest.clear, ...subscriptions].forEach((cancel) =>
        cancel?.(),
      );
      listeners.clear();
    },
  };
}

export const saveSettings = (app: App, changes: Partial<Settings>) =>
  app.write(({ settings }) => settings.save(changes));
