import type { Run } from '../records';
import type { BaseStatus, RunCounts } from './counts';

export const SPRINT_SECONDS = 600;

/** What the ring aims for until there is a best to beat. */
const FIRST_AIM = 20;

export interface SprintStatus extends BaseStatus {
  type: 'sprint';
  best: number;
}

export const sprintEnd = (run: Run) => run.endsAt ?? run.startedAt + SPRINT_SECONDS * 1000;

/** From 600 down to 0, wherever the clock has been set. */
export const secondsLeft = (endsAt: number, now: number) =>
  Math.min(SPRINT_SECONDS, Math.max(0, Math.ceil((endsAt - now) / 1000)));

export const itemsPerMinute = (count: number) => count / (SPRINT_SECONDS / 60);

export function sprintStatus({ run, count, best }: RunCounts, now: number): SprintStatus {
  const live = now < sprintEnd(run);
  const state = live ? 'active' : 'completed';
  const fraction = Math.min(1, count / (best || FIRST_AIM));
  return { type: 'sprint', run, state, live, count, fraction, best };
}
