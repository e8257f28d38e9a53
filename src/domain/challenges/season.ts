import { addDays, type Day, daysBetween } from '../days';
import { nextStamp, type Run } from '../records';
import type { RunProgress, ChallengeRules, CurrentTime, RunCounts } from './counts';

/** A task can be ticked this many days after its own. */
export const LATE_DAYS = 2;

/** `count` is the tasks ticked. */
export interface SeasonStatus extends RunProgress, SeasonSpan {
  type: 'seasonal';
  /** Above `length` during the late days that follow the last task. */
  day: number;
  /** The days that can be ticked or unticked now, latest first. */
  openDays: number[];
}

export interface SeasonSpan {
  firstDate: Day;
  length: number;
  joinDay: number;
  /** The tasks that count: all from the joining day on, and earlier ones only if ticked. */
  taskDays: number[];
  taskCount: number;
}

/** An event's run holds its length in `target`, so that its rules need none of the tasks' text. */
export function seasonSpan(run: Run): SeasonSpan {
  const length = run.target ?? 1;
  const firstDate = addDays(run.endDay ?? run.startDay, 1 - length);
  const joinDay = Math.min(length, Math.max(1, daysBetween(firstDate, run.startDay) + 1));
  const taskDays = Array.from({ length }, (_, index) => index + 1).filter(
    (day) => day >= joinDay || run.completedDays.includes(day),
  );
  return { firstDate, length, joinDay, taskDays, taskCount: taskDays.length };
}

function seasonStatus({ run }: RunCounts, { today }: CurrentTime): SeasonStatus {
  const span = seasonSpan(run);
  const { firstDate, length, joinDay, taskDays, taskCount } = span;
  const day = Math.max(joinDay, daysBetween(firstDate, today) + 1);
  const isTask = (one: number) => 1 <= one && one <= length;
  const openDays = Array.from({ length: LATE_DAYS + 1 }, (_, late) => day - late).filter(isTask);
  const count = taskDays.filter((one) => run.completedDays.includes(one)).length;
  const state = count === taskCount ? 'completed' : openDays.length ? 'active' : 'failed';
  // A late joiner can have completed it while tasks from before the joining are still open.
  const live = openDays.some((one) => !run.completedDays.includes(one)) || state === 'active';
  const fraction = count / taskCount;
  const met = run.completedDays.includes(day);
  const dayTarget = isTask(day) ? { done: count, target: taskCount, met, day } : null;
  return { type: 'seasonal', run, state, live, count, fraction, dayTarget, day, openDays, ...span };
}

type Ticks = Pick<Run, 'completedDays' | 'tickedAt'>;

const inOrder = (days: number[]) => [...new Set(days)].sort((a, b) => a - b);

export const setTick = (ticks: Ticks, day: number, done: boolean, now: number): Ticks => ({
  completedDays: inOrder([...ticks.completedDays, day]).filter((one) => done || one !== day),
  tickedAt: { ...ticks.tickedAt, [day]: nextStamp(ticks.tickedAt[day] ?? 0, now) },
});

/** Each day follows its latest change. Of two at the same moment, the tick wins. */
export function uniteTicks(a: Ticks, b: Ticks): Ticks {
  const changedAt = (ticks: Ticks, day: number | string) => ticks.tickedAt[day] ?? -1;
  const kept = (ticks: Ticks, other: Ticks) =>
    ticks.completedDays.filter((day) => changedAt(ticks, day) >= changedAt(other, day));
  const days = Object.keys({ ...a.tickedAt, ...b.tickedAt });
  return {
    completedDays: inOrder([...kept(a, b), ...kept(b, a)]),
    tickedAt: Object.fromEntries(
      days.map((day) => [day, Math.max(changedAt(a, day), changedAt(b, day))]),
    ),
  };
}

export const seasonRules: ChallengeRules<SeasonStatus> = {
  status: seasonStatus,
  async readCounts(run, reader) {
    // A tick can reach a duplicate after it was closed.
    const duplicates = (await reader.ofEvent(run.eventId ?? '')).filter((one) => one.duplicate);
    return { run: { ...run, ...duplicates.reduce<Ticks>(uniteTicks, run) } };
  },
  addItem: (counts) => counts,
  absorb: ({ run }, duplicate) =>
    run.eventId === duplicate.run.eventId
      ? { run: { ...run, ...uniteTicks(run, duplicate.run) } }
      : {},
};
