import { useSyncExternalStore } from 'react';
import { useInView } from '@/components/layout/inView';
import type { CurrentTime, RunCounts } from '@/domain/challenges/counts';
import { useApp } from '../hooks/useApp';
import { useToday } from '../hooks/useLiveState';

/**
 * A number worked out from the time, looked at again on each whole second before `endsAt`. It
 * reads the clock every time, so it cannot drift, and renders only when the number changes.
 */
export function useSprintClock(endsAt: number | undefined, select: (now: number) => number) {
  const { clock, ticker } = useApp();
  const inView = useInView();
  const subscribe = (notify: () => void) => {
    if (!inView || endsAt === undefined) return () => {};
    let cancel: (() => void) | undefined;
    const wait = () => {
      notify();
      const left = endsAt - clock.now();
      if (left > 0) cancel = clock.after(left % 1000 || 1000, wait);
    };
    wait();
    // The app's own tick covers a resume and a change of clock.
    const unsubscribe = ticker.subscribe(notify);
    return () => {
      cancel?.();
      unsubscribe();
    };
  };
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** The clock for these runs' statuses. It changes only at midnight and when a sprint starts or ends. */
export function useCurrentTime(runs: readonly RunCounts[]): CurrentTime {
  const today = useToday();
  const ends = runs.flatMap(({ run }) => run.endsAt ?? []);
  const moments = [...ends, ...runs.map(({ run }) => run.startedAt)];
  const now = useSprintClock(ends.at(-1), (time) =>
    Math.max(0, ...moments.filter((moment) => moment <= time)),
  );
  return { now, today };
}
