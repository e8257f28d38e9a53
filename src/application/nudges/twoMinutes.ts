import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WakeLock } from '@/services/types/wakeLock';
import type { App } from '../app';
import { isSprinting } from '../challenges/currentRuns';

export const TWO_MINUTES_SECONDS = 120;

/** An end noticed later than this passed while the app was away, and is not announced. */
const LATE_MS = 5000;

export interface Countdown {
  endsAt: number;
  /** The all-time total at its start. */
  totalBefore: number;
}

/** The countdown on Home's ring. It lives in memory only, and is no challenge run. */
export interface TwoMinutes {
  state: StoreApi<Countdown | null>;
  start(): void;
  stop(): void;
}

export const thingsDuring = ({ totalBefore }: Countdown, total: number) =>
  Math.max(0, total - totalBefore);

export function createTwoMinutes(app: App, wakeLock: WakeLock): TwoMinutes {
  const state = createStore<Countdown | null>(() => null);
  const total = () => app.liveState.getState().tally.total;
  let subscriptions: (() => void)[] = [];

  function stop() {
    if (!state.getState()) return;
    subscriptions.forEach((cancel) => cancel());
    wakeLock.release();
    state.setState(null, true);
  }

  function endIfDue(countdown: Countdown) {
    const left = countdown.endsAt - app.clock.now();
    const clockWentBack = left > TWO_MINUTES_SECONDS * 1000;
    if (left > 0 && !clockWentBack && !isSprinting(app)) return;
    stop();
    if (left > 0 || left < -LATE_MS) return;
    const count = thingsDuring(countdown, total());
    app.haptics.play('success');
    app.notices.show({
      kind: 'info',
      text: count ? t('nudges.timeUp', { count }) : t('nudges.timeUpEmpty'),
    });
  }

  return {
    state,
    stop,
    start() {
      stop();
      const lengthMs = TWO_MINUTES_SECONDS * 1000;
      const countdown = { endsAt: app.clock.now() + lengthMs, totalBefore: total() };
      const check = () => endIfDue(countdown);
      subscriptions = [app.ticker.subscribe(check), app.clock.after(lengthMs, check)];
      wakeLock.hold();
      state.setState(countdown, true);
    },
  };
}
