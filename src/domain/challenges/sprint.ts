import type { Run } from '../records';
import type { RunProgress, ChallengeRules } from './counts';

export const SPRINT_SECONDS = 600;

/** What the ring aims for until there is a best to beat. */
const FIRST_AIM = 20;

export interface SprintStatus extends RunProgress {
  type: 'sprint';
  best: number;
}

export const sprintEnd = (run: Run) => run.endsAt ?? run.startedAt + SPRINT_SECONDS * 1000;

/** From 600 down to 0, wherever the clock has been set. */
export const secondsLeft = (endsAt: number, now: number) =>
  Math.min(SPRINT_SECONDS, Math.max(0, Math.ceil((endsAt - now) / 1000)));

export const itemsPerMinute = (count: number) => count / (SPRINT_SECONDS / 60);

export const sprintRules: ChallengeRules<SprintStatus> = {
  async readCounts({ id, startedAt, closedAt }, reader) {
    const [count, best] = await Promise.all([
      reader.sprintCount(id),
      closedAt === null ? reader.bestSprint(startedAt) : 0,
    ]);
    return { count, best };
  },
  addItem: (counts, item) =>
    [counts.run.id, ...counts.duplicateIds].includes(item.challengeRunId ?? '')
      ? { ...counts, count: counts.count + item.quantity }
      : counts,
  status({ run, count, best }, { now }) {
    const live = now < sprintEnd(run);
    const state = live ? 'active' : 'completed';
    const target = best || FIRST_AIM;
    const dayTarget = live ? { done: count, target, met: false } : null;
    const fraction = Math.min(1, count / target);
    return { type: 'sprint', run, state, live, count, fraction, dayTarget, best };
  },
  absorb: (holder, duplicate) => ({ count: holder.count + duplicate.count }),
};
