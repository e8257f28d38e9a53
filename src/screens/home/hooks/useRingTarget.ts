import { t } from 'i18next';
import memoizeOne from 'memoize-one';
import type { App } from '@/application/app';
import type { LiveState } from '@/application/liveState/liveState';
import { type Countdown, thingsDuring, TWO_MINUTES_SECONDS } from '@/application/nudges/twoMinutes';
import type { RunType } from '@/domain/challenges/counts';
import { secondsLeft } from '@/domain/challenges/sprint';
import { type Ring, ringFraction, ringOf } from '@/domain/progress/ring';
import { useApp } from '../../shared/hooks/useApp';
import { useDeferredStoreValue } from '../../shared/hooks/useLiveState';
import { useTwoMinutes } from './useTwoMinutes';

interface RingTarget {
  sentence: string;
  /** From 0 to 1. */
  fraction: number;
  /** `first` is for someone with nothing logged and nothing to aim at. */
  phase: 'first' | 'open' | 'met';
  /** The end of a countdown that follows the sentence. */
  endsAt?: number | null;
  challenge?: RunType;
}

function sentenceOf({ kind, met, done, target, day = 0, run }: Ring): string {
  if (kind === 'sprint') return t('ring.open.sprint', { count: done });
  const values = { count: target - done, target, day, category: run?.categoryName ?? '' };
  return t(`ring.${met ? 'met' : 'open'}.${kind}`, values);
}

/** Worked out once for each change of the live state and each tick, however many parts ask. */
const targetOf = memoizeOne(
  (app: App, live: LiveState, countdown: Countdown | null, _tick: number): RingTarget => {
    const { tally, today } = live;
    const now = app.clock.now();
    const ring = ringOf(tally, { now, today });
    if (countdown && ring.kind !== 'sprint') {
      const count = thingsDuring(countdown, tally.total);
      return {
        sentence: count ? t('nudges.timerCount', { count }) : t('nudges.twoMinutes'),
        fraction: secondsLeft(countdown.endsAt, now) / TWO_MINUTES_SECONDS,
        phase: 'open',
        endsAt: countdown.endsAt,
      };
    }
    if (ring.kind === 'milestone' && tally.total === 0) {
      return { sentence: t('home.firstItem'), fraction: 0, phase: 'first' };
    }
    return {
      sentence: sentenceOf(ring),
      fraction: ringFraction(ring),
      phase: ring.met ? 'met' : 'open',
      endsAt: ring.run?.endsAt,
      challenge: ring.run?.type,
    };
  },
);

/** One fact about what Home's ring fills towards. It renders only when that fact changes. */
export function useRingTarget<Key extends keyof RingTarget>(key: Key) {
  const app = useApp();
  const { liveState, ticker } = app;
  const countdown = useTwoMinutes();
  const select = () => targetOf(app, liveState.getState(), countdown, ticker.getState().now)[key];
  useDeferredStoreValue(ticker, select);
  return useDeferredStoreValue(liveState, select);
}
