import type { RunStatus } from '@/domain/challenges/rules';
import { isSummaryDue } from '@/domain/challenges/status';
import { createAlarm } from '../alarm';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { currentRuns } from './currentRuns';

/** A pause this long means that a stream of taps has ended. */
const QUIET_MS = 900;

/** The endings that this device has shown, or has no need to. */
const STASH_KEY = 'shown-endings';

/** Deals with how a run ended, and returns false when this is not the time. */
type Present = (status: RunStatus, tapping: boolean) => boolean;

const keyOf = ({ run, failedOn }: RunStatus) => `${run.id} ${failedOn ?? ''}`;

/**
 * Passes `present` each ending (a summary that is due, or a game's missed day) until it has been
 * dealt with once. A run that reopens and ends again is passed again.
 */
export function watchEndings(app: App, present: Present) {
  let shown = readStashed<string>(app.stash, STASH_KEY);
  const quiet = createAlarm(app.clock, check);

  function remember(keys: string[]) {
    // If storage is full, an ending is only shown once more.
    if (keys.length !== shown.length) writeStashed(app.stash, STASH_KEY, keys);
    shown = keys;
  }

  function check() {
    const endings = currentRuns(app).filter((status) => isSummaryDue(status) || status.waiting);
    remember(endings.map(keyOf).filter((key) => shown.includes(key)));
    const presented = endings.find(
      (status) => !shown.includes(keyOf(status)) && present(status, quiet.isSet()),
    );
    if (presented) remember([...shown, keyOf(presented)]);
  }

  const subscriptions = [
    quiet.clear,
    app.ticker.subscribe(check),
    app.liveState.subscribe(({ tally }, before) => {
      if (tally.runs.length === 0 || tally.total <= before.tally.total) return;
      quiet.clear();
      quiet.set(QUIET_MS);
    }),
  ];
  return {
    check,
    /** After history has arrived in bulk: what it has won waits under Past challenges. */
    skipWins() {
      // A sprint is ended by the clock alone.
      const won = currentRuns(app).filter(
        ({ type, state }) => state === 'completed' && type !== 'sprint',
      );
      remember([...shown, ...won.map(keyOf)]);
    },
    stop: () => subscriptions.forEach((cancel) => cancel()),
  };
}
