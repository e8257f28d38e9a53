import {
  awaitsChoice,
  isSummaryDue,
  type Standing,
  standingOf,
} from '@/domain/challenges/standing';
import type { App } from '../app';

/** A pause this long means that a stream of taps has ended. */
const QUIET_MS = 900;

/** Shows how a run ended, and returns false when this is not the time. */
type Present = (standing: Standing, tapping: boolean) => boolean;

/**
 * Offers each ending (a summary that is due, or a game's missed day) until it has been shown once.
 * A run that reopens and ends again is offered again.
 */
export function watchEndings(app: App, present: Present) {
  let shown = new Set<string>();
  let cancelQuiet: (() => void) | undefined;

  function look() {
    const now = app.clock.now();
    const { runs } = app.board.getState().tally;
    const endings = runs
      .map((facts) => standingOf(facts, { now, today: app.today() }))
      .filter((standing) => isSummaryDue(standing) || awaitsChoice(standing));
    const keyOf = (standing: Standing) => `${standing.run.id} ${isSummaryDue(standing)}`;
    shown = new Set(endings.map(keyOf).filter((key) => shown.has(key)));
    for (const standing of endings) {
      if (shown.has(keyOf(standing)) || !present(standing, cancelQuiet !== undefined)) continue;
      shown.add(keyOf(standing));
      return;
    }
  }

  const subscriptions = [
    app.ticker.subscribe(look),
    app.board.subscribe(({ tally }, before) => {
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
