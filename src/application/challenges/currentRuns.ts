import type { RunType } from '@/domain/challenges/counts';
import { isInPlay, statusOf } from '@/domain/challenges/status';
import type { App } from '../app';

/** Every open run as it stands now, without waiting for the database. */
export function currentRuns({ liveState, clock }: App) {
  const { tally, today } = liveState.getState();
  return tally.runs.map((counts) => statusOf(counts, { now: clock.now(), today }));
}

export const isSprinting = (app: App) =>
  currentRuns(app).some(({ type, live }) => type === 'sprint' && live);

/** The run that holds a type's slot. */
export const runInPlay = (app: App, type: RunType) =>
  currentRuns(app).find((status) => status.type === type && isInPlay(status))?.run;
