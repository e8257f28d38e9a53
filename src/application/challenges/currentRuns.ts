import type { RunType } from '@/domain/challenges/counts';
import { isInPlay, statusOf } from '@/domain/challenges/status';
import type { App } from '../app';

/** Every open run as it stands now, without waiting for the database. */
export function currentRuns({ liveState, clock }: App) {
  const { tally, today } = liveState.getState();
  return tally.runs.map((counts) => statusOf(counts, { now: clock.now(), today }));
}

/** The live run of a type, or one whose player has yet to say whether to go on. */
export const runInPlay = (app: App, type: RunType) =>
  currentRuns(app).find((status) => status.type === type && isInPlay(status))?.run;
