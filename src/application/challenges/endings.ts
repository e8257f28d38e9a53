import type { RunStatus } from '@/domain/challenges/rules';
import { awaitsChoice, isSummaryDue } from '@/domain/challenges/status';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { currentRuns } from './currentRuns';

/** A pause this long means that a stream of taps has ended. */
const QUIET_MS = 900;

/** The ids of runs that an import completed. They wait under Past challenges. */
const UNANNOUNCED = 'unannounced-runs';

/** Runs work that adds history in bulk. A run that it completes opens no summary. */
export async function withoutSummaries<T>(app: App, work: () => Promise<T>): Promise<T> {
  const completed = () =>
    currentRuns(app).flatMap(({ type, state, run }) =>
      // A sprint is ended by the clock alone.
      state === 'completed' && type !== 'sprint' ? run.id : [],
    );
  const [earlier, unannounced] = [completed(), readStashed<string>(app.stash, UNANNOUNCED)];
  const stop = app.liveState.subscribe(() => {
    const added = completed().filter((id) => ![...earlier, ...unannounced].includes(id));
    if (added.length === 0) return;
    unannounced.push(...added);
    writeStashed(app.stash, UNANNOUNCED, unannounced);
  });
  return work().finally(stop);
}

/** Shows how a run ended, and returns false when this is not the time. */
type Present = (status: RunStatus, tapping: boolean) => boolean;

/**
 * Passes `present` each ending (a summary that is due, or a game's missed day) until it has been shown once.
 * A run that reopens and ends again is passed again.
 */
export function watchEndings(app: App, present: Present) {
  let shown = new Set<string>();
  let unannounced = readStashed<string>(app.stash, UNANNOUNCED);
  let cancelQuiet: (() => void) | undefined;

  function look() {
    const endings = currentRuns(app).filter(
      (status) => isSummaryDue(status) || awaitsChoice(status),
    );
    const keyOf = (status: RunStatus) => `${status.run.id} ${isSummaryDue(status)}`;
    shown = new Set(endings.map(keyOf).filter((key) => shown.has(key)));
    // The stash is a file on a phone, so it is read only for an ending that would be shown.
    const isNew = (status: RunStatus) =>
      !shown.has(keyOf(status)) && !unannounced.includes(status.run.id);
    if (endings.some(isNew)) unannounced = readStashed(app.stash, UNANNOUNCED);
    const stillEnded = unannounced.filter((id) => endings.some(({ run }) => run.id === id));
    if (stillEnded.length < unannounced.length) writeStashed(app.stash, UNANNOUNCED, stillEnded);
    unannounced = stillEnded;
    for (const status of endings.filter(isNew)) {
      if (!present(status, cancelQuiet !== undefined)) continue;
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
