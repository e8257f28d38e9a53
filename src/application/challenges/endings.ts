import type { RunStatus } from '@/domain/challenges/rules';
import { awaitsChoice, isSummaryDue } from '@/domain/challenges/status';
import type { App } from '../app';
import { currentRuns } from './currentRuns';

/** A pause this long means that a stream of taps has ended. */
const QUIET_MS = 900;

/** Shows how a run ended, and returns false when this is not the time. */
type Present = (status: RunStatus, tapping: boolean) => boolean;

/**
 * Passes `present` each ending (a summary that is due, or a game's missed day) until it has been shown once.
 * A run that reopens and ends again is passed again.
 */
export function watchEndings(app: App, present: Present) {
  let shown = new Set<string>();
  let cancelQuiet: (() => void) | undefined;

  function look() {
    const endings = currentRuns(app).filter(
      (status) => isSummaryDue(status) || awaitsChoice(status),
    );
    const keyOf = (status: RunStatus) => `${status.run.id} ${isSummaryDue(status)}`;
    shown = new Set(endings.map(keyOf).filter((key) => shown.has(key)));
    for (const status of endings) {
      if (shown.has(keyOf(status)) || !present(status, cancelQuiet !== undefined)) continue;
      shown.add(keyOf(status));
      return;
    }
  }

  const subscriptions = [
    app.ticker.subscribe(look),
    app.liveState.subscribe(({ tally }, before) => {
      if (tally.runs.length === 0 || tally.total <= before.tally.total) return;
      cancelQuiet?.();
      cancelQuiet = app.clock.after(QUIET_MS, () => {
        cancelQuiet = undefined;
        look();
      });
    }),
  ];
  return { look, stop: () => [cancelQuiet, ...subscriptions].forEach((cancel) => cancel?.()) };
}
