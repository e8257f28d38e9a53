import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PhotoFiles } from '@/services/types/photoFiles';
import { SyncError, type SyncStore } from '@/services/types/syncStore';
import { createAlarm } from '../alarm';
import { saveSettings, type App } from '../app';
import { exchange, type ExchangeResult, type PauseCause } from './exchange';
import { linkAfresh } from './link';
import { rereadSetAside } from './pull';
import { AFTER_CHANGE_MS, retryDelay } from './schedule';
import type { SyncContext } from './session';
import { type LoopState, stateOf, type SyncState } from './status';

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
  const loop: LoopState = {
    enabled: app.liveState.getState().settings.syncEnabled,
    exchanging: false,
    held: false,
    result: null,
    backlog: { pending: 0, newer: 0, invalid: 0 },
  };
  const state = createStore(() => stateOf(loop));
  const update = (changes: Partial<LoopState>) =>
    state.setState(stateOf(Object.assign(loop, changes)));

  let running: Promise<void> | undefined;
  let due = false;
  let stopped = false;
  let hasReread = false;
  let retries = 0;
  let away = false;
  let begunAt = 0;
  const afterChange = createAlarm(app.clock, syncNow);
  const retry = createAlarm(app.clock, syncNow);
  /** Set while the store has asked to be left alone. It holds back every trigger. */
  const hold = createAlarm(app.clock, syncNow);

  const context: SyncContext = {
    app,
    store,
    photoFiles,
    stalled: { photo: '' },
    isEnabled: () => loop.enabled && !stopped,
    isNextDue: () => due,
  };

  const countBacklog = async () =>
    update({ backlog: await app.store.read(({ sync }) => sync.backlog()) });

  async function runExchange(): Promise<ExchangeResult> {
    if (!loop.result) await countBacklog();
    const { newer, invalid } = loop.backlog;
    if (!hasReread && newer + invalid > 0) await rereadSetAside(context);
    hasReread = true;
    const result = await exchange(context, () => update({ exchanging: true }));
    await (result.kind === 'done'
      ? saveSettings(app, { lastSyncAt: app.clock.now() })
      : app.showWrites());
    return result;
  }

  async function runOnce() {
    begunAt = app.clock.now();
    afterChange.clear();
    retry.clear();
    let result = await runExchange().catch((error): ExchangeResult => ({ kind: 'failed', error }));
    await countBacklog().catch((error) => (result = { kind: 'failed', error }));
    update({ exchanging: false, result: context.isEnabled() ? result : null });
    if (!context.isEnabled()) return;

    const error = result.kind === 'failed' && result.error;
    if (error instanceof SyncError && error.retryAfterMs > 0) hold.set(error.retryAfterMs);
    update({ held: hold.isSet() });
    const delay = retryDelay(result, loop.backlog.pending, retries);
    retries = delay === null ? 0 : retries + 1;
    if (delay !== null) retry.set(delay);
  }

  const mayRun = () => context.isEnabled() && !hold.isSet();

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
    const waitsForUser = ['signedOut', 'paused'].includes(loop.result?.kind ?? '');
    if (waitsForUser || !context.isEnabled()) return;
    try {
      // An exchange counts when it ends, so a long one is not counted again for every tap.
      if (!loop.exchanging) await countBacklog();
      if (loop.exchanging || loop.backlog.pending > 0) act();
    } catch (error) {
      update({ result: { kind: 'failed', error } });
      act();
    }
  }

  const subscriptions = [
    app.onChange((changed) => {
      if (changed.has('unsent'))
        void whenPending(away ? syncNow : () => afterChange.set(AFTER_CHANGE_MS));
    }),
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
    app.liveState.subscribe(({ settings: { syncEnabled: enabled } }) => {
      if (enabled === loop.enabled) return;
      update({ enabled, result: null });
      void syncNow();
    }),
  ];
  void syncNow();

  return {
    state,
    syncNow,
    isCatchingUp: () => !!running && (loop.exchanging || app.clock.now() - begunAt < CONNECT_MS),
    async resume(cause) {
      const { result } = loop;
      if (result?.kind !== 'paused' || result.cause !== cause) return;
      await app.writeInBackground((tables) => linkAfresh(tables, result.account));
      update({ result: null });
      await syncNow();
    },
    stop() {
      stopped = true;
      [afterChange, retry, hold].forEach((alarm) => alarm.clear());
      subscriptions.forEach((cancel) => cancel());
    },
  };
}
