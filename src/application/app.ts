import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Calendar } from '@/domain/calendar';
import type { Day } from '@/domain/days';
import type { Settings } from '@/domain/settings';
import type { Device } from '@/services/types/device';
import type { Store } from '@/services/types/store';
import { createIdleQueue, type IdleQueue } from './idle';
import { type LiveState, openLiveState } from './liveState/liveState';
import { createNotices, type Notices } from './notices';
import { openTapQueue, type TapQueue } from './tapQueue';
import { createWrites, type Writes } from './writes';

const TICK_MS = 1000;

/** One running copy of the app. Commands take it as their first argument. */
export interface App extends Device, Writes {
  /** Names this launch as an author. A stored id would be shared by a device cloned from this one. */
  authorId: string;
  calendar: Calendar;
  today(): Day;
  store: Omit<Store, 'write' | 'writeOnce'>;
  liveState: StoreApi<LiveState>;
  /** The time, updated every second and on resume. */
  ticker: StoreApi<{ now: number }>;
  taps: TapQueue;
  notices: Notices;
  idle: IdleQueue;
  stop(): void;
}

export async function openApp(store: Store, device: Device): Promise<App> {
  const { clock, lifecycle } = device;
  const liveState = await openLiveState(store, device);
  const { calendar, today } = liveState;
  const ticker = createStore(() => ({ now: clock.now() }));
  const { writes, clearAlarms } = createWrites(store, clock, liveState.refresh);
  const taps = await openTapQueue(writes, liveState, device);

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
    ...writes,
    write(job) {
      // Taps that storage refused earlier go in first, so that the job counts them.
      taps.retry();
      return writes.write(job);
    },
    stop: () => [cancelTick, clearAlarms, ...subscriptions].forEach((cancel) => cancel?.()),
  };
}

export const saveSettings = (app: App, changes: Partial<Settings>) =>
  app.write(({ settings }) => settings.save(changes));
