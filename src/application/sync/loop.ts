import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhotoFiles } from '@/services/types/photoFiles';
import { SyncError, type SyncStore } from '@/services/types/syncStore';
import { createAlarm } from '../alarm';
import type { App } from '../app';
import { exchange, type Outcome, type PauseCause } from './exchange';
import { linkAfresh } from './link';
import { rereadSetAside } from './pull';
import { AFTER_CHANGE_MS, retryDelay } from './schedule';
import type { Errand } from './session';
import { type Standing, stateOf, type SyncState } from './status';

/** How long iCloud has to answer before the records here are taken as they stand. */
const CONNECT_MS = 5000;

export interface SyncLoop {
  state: StoreApi<SyncState>;
  /** Records may be about to arrive, so what looks like a missed day may not be one. */
  isCatchingUp(): boolean;
  /** Resolves when the exchange has ended, however it went, or at once if it has to wait. */
  syncNow(): Promise<void>;
  /** Ends a pause, once the user has been told its cause and has agreed to an upload. */
  resume(cause: PauseCause): Promise<void>;
  stop(): void;
}

export function startSyncLoop(app: App, store: SyncStore, photoFiles: PhotoFiles): SyncLoop {
  const standing: Standing = {
    enabled: app.board.getState().settings.syncEnabled,
    exchanging: false,
    held: false,
    outcome: null,
    backlog: { pending: 0, newer: 0, invalid: 0 },
  };
  const state = createStore(() => stateOf(standing));
  const update = (changes: Partial<Standing>) =>
    state.setState(stateOf(Object.assign(standing, changes)));

  let running: Promise<void> | undefined;
  let due = false;
  let stopped = false;
  let announcing = false;
  let hasReread = false;
  let retries = 0;
  let away = false;
  let begunAt = 0;
  const afterChange = createAlarm(app.clock, syncNow);
  const retry = createAlarm(app.clock, syncNow);
  /** Set while the store has asked to be left alone. It holds back every trigger. */
  const hold = createAlarm(app.clock, syncNow);

  const errand: Errand = {
    app,
    store,
    photoFiles,
    stalled: { photo: '' },
    isWanted: () => standing.enabled && !stopped,
    isAwaited: () => due,
    announce() {
      announcing = true;
      const announced = app.changed();
      announcing = false;
      return announced;
    },
  };

  const countBacklog = async () =>
    update({ backlog: await app.store.read(({ sync }) => sync.backlog()) });

  async function runExchange(): Promise<Outcome> {
    if (!standing.outcome) await countBacklog();
    const { newer, invalid } = standing.backlog;
    if (!hasReread && newer + invalid > 0) await rereadSetAside(errand);
    hasReread = true;
    const outcome = await exchange(errand, () => update({ exchanging: true }));
    if (outcome.kind === 'done') {
      await app.store.write(({ settings }) => settings.save({ lastSyncAt: app.clock.now() }));
      await errand.announce();
    }
    return outcome;
  }

  async function runOnce() {
    begunAt = app.clock.now();
    afterChange.clear();
    retry.clear();
    let outcome = await runExchange().catch((error): Outcome => ({ kind: 'failed', error }));
    await countBacklog().catch((error) => (outcome = { kind: 'failed', error }));
    update({ exchanging: false, outcome: errand.isWanted() ? outcome : null });
    if (!errand.isWanted()) return;

    const error = outcome.kind === 'failed' && outcome.error;
    if (error instanceof SyncError && error.retryAfterMs > 0) hold.set(error.retryAfterMs);
    update({ held: hold.isSet() });
    const delay = retryDelay(outcome, standing.backlog.pending, retries);
    retries = delay === null ? 0 : retries + 1;
    if (delay !== null) retry.set(delay);
  }

  const mayRun = () => errand.isWanted() && !hold.isSet();

  async function runWhileDue() {
    do {
      due = false;
      await runOnce();
    } while (due && mayRun());
    running = undefined;
  }

  async function syncNow() {
    due = true;
    if (mayRun()) running ??= runWhileDue();
    await running;
  }

  async function whenPending(act: () => void) {
    const waitsForUser = ['signedOut', 'paused'].includes(standing.outcome?.kind ?? '');
    if (waitsForUser || !errand.isWanted()) return;
    try {
      // An exchange counts when it ends, so a long one is not counted again for every tap.
      if (!standing.exchanging) await countBacklog();
      if (standing.exchanging || standing.backlog.pending > 0) act();
    } catch (error) {
      update({ outcome: { kind: 'failed', error } });
      act();
    }
  }

  const subscriptions = [
    app.onChange(
      () => announcing || void whenPending(away ? syncNow : () => afterChange.set(AFTER_CHANGE_MS)),
    ),
    app.lifecycle.on('resumed', () => {
      away = false;
      void syncNow();
    }),
    // Timers stop in the background, and the last tap is often followed by leaving.
    app.lifecycle.on('left', () => {
      away = true;
      void whenPending(syncNow);
    }),
    store.onAccountChange(() => void syncNow()),
    app.board.subscribe(({ settings: { syncEnabled: enabled } }) => {
      if (enabled === standing.enabled) return;
      update({ enabled, outcome: null });
      void syncNow();
    }),
  ];
  void syncNow();

  return {
    state,
    syncNow,
    isCatchingUp: () =>
      !!running && (standing.exchanging || app.clock.now() - begunAt < CONNECT_MS),
    async resume(cause) {
      const { outcome } = standing;
      if (outcome?.kind !== 'paused' || outcome.cause !== cause) return;
      await app.store.write((tables) => linkAfresh(tables, outcome.account));
      update({ outcome: null });
      await syncNow();
    },
    stop() {
      stopped = true;
      [afterChange, retry, hold].forEach((alarm) => alarm.clear());
      subscriptions.forEach((cancel) => cancel());
    },
  };
}
