import type { RunStatus } from '@/domain/challenges/rules';
import { isSummaryDue } from '@/domain/challenges/status';
import { goalStatus } from '@/domain/progress/goal';
import { createAlarm } from '../alarm';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { currentRuns } from './currentRuns';

/** A pause this long means that a stream of taps has ended. */
const QUIET_MS = 900;

/** The endings that this device has shown, or has no need to. */
const STASH_KEY = 'shown-endings';

/** Enough to outlast every run and goal that could still be offered. */
const MOST_REMEMBERED = 1000;

/** A summary that is due, a game's missed day, or a goal that is reached or has run out. */
export type Ending = { id: string; key: string; won: boolean } & (
  { kind: 'run'; status: RunStatus } | { kind: 'goal' }
);

/** Deals with an ending, and returns false when this is not the time. */
type Present = (ending: Ending, tapping: boolean) => boolean;

/** The open runs and the latest goals, each with whether it has an ending to show. */
function standings(app: App): (Ending & { due: boolean })[] {
  const { tally, today } = app.liveState.getState();
  const runs = currentRuns(app).map((status) => ({
    kind: 'run' as const,
    status,
    id: status.run.id,
    key: `${status.run.id} ${status.failedOn ?? ''}`,
    due: isSummaryDue(status) || !!status.waiting,
    // A sprint is ended by the clock alone.
    won: status.state === 'completed' && status.type !== 'sprint',
  }));
  const goals = [tally.endedGoal, tally.goal].flatMap((goal) => {
    if (!goal) return [];
    const [{ id }, { phase }] = [goal.record, goalStatus(goal, today)];
    const due = phase !== 'running' && goal.count > 0;
    return { kind: 'goal' as const, id, key: `${id} ${phase}`, due, won: phase === 'reached' };
  });
  return [...runs, ...goals];
}

/**
 * Passes `present` each ending until it has been dealt with once. A run or goal that reopens and ends
 * again is passed again.
 */
export function watchEndings(app: App, present: Present) {
  let shown = readStashed<string>(app.stash, STASH_KEY);
  const quiet = createAlarm(app.clock, check);

  function remember(keys: string[]) {
    if (keys.length === shown.length) return;
    shown = keys.slice(-MOST_REMEMBERED);
    // If storage is full, an ending is only shown once more.
    writeStashed(app.stash, STASH_KEY, shown);
  }

  function unseen() {
    const all = standings(app);
    const reopened = all.filter(({ due }) => !due).map(({ id }) => `${id} `);
    remember(shown.filter((key) => !reopened.some((start) => key.startsWith(start))));
    return all.filter(({ due, key }) => due && !shown.includes(key));
  }

  function check() {
    const presented = unseen().find((ending) => present(ending, quiet.isSet()));
    if (presented) remember([...shown, presented.key]);
  }

  const subscriptions = [
    quiet.clear,
    app.ticker.subscribe(check),
    app.liveState.subscribe(({ tally }, before) => {
      if ((tally.runs.length === 0 && !tally.goal) || tally.total <= before.tally.total) return;
      quiet.clear();
      quiet.set(QUIET_MS);
    }),
  ];
  return {
    check,
    /** After history has arrived in bulk: what it has won waits under Past challenges and goals. */
    skipWins() {
      const wins = unseen().filter(({ won }) => won);
      remember([...shown, ...wins.map(({ key }) => key)]);
    },
    stop: () => subscriptions.forEach((cancel) => cancel()),
  };
}
