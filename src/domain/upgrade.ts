import { GAME_DAYS, uniteResumes, type Resume } from './challenges/gameCalendar';
import { LATE_DAYS } from './challenges/season';
import { addDays, daysBetween, laterDay, utcDayOf, type Day } from './days';
import type { RecordKind } from './records';
import type { EarlierRun } from './schemas/earlier';

/** The day of a game that a date was, by the calendar that its pick-ups had set. */
function gameDayOn({ startDay, pickUps = [] }: EarlierRun, date: Day) {
  const from = pickUps.filter((pickUp) => pickUp.date <= date).at(-1) ?? { day: 1, date: startDay };
  return from.day + daysBetween(from.date, date);
}

/** Keeping going was carrying on with the day that the calendar had reached. */
function keptGoing(run: EarlierRun): Resume[] {
  if (!run.unofficial) return [];
  const date = run.failureSeen ? addDays(run.failureSeen, 1) : utcDayOf(run.updatedAt);
  const day = gameDayOn(run, date);
  return day >= 1 && day <= GAME_DAYS ? [{ day, date }] : [];
}

function upgradeRun(earlier: EarlierRun) {
  const { state, unofficial, failureSeen, pickUps = [], result, ...run } = earlier;
  // A failure that was accepted left the run open, so that late items could still repair it.
  const wasAccepted =
    failureSeen !== null &&
    pickUps.every(({ date }) => date <= failureSeen) &&
    (!unofficial || gameDayOn(earlier, failureSeen) >= GAME_DAYS);
  const closedAt = run.closedAt ?? (wasAccepted ? run.updatedAt : null);
  // The closing's time zone was not stored, so its day is UTC's, but after any that had run out.
  const lastChance = run.endDay && addDays(run.endDay, run.type === 'seasonal' ? LATE_DAYS : 0);
  const ranOutOn = (state === 'failed' && lastChance) || failureSeen;
  const earliest = ranOutOn ? addDays(ranOutOn, 1) : run.startDay;
  return {
    ...run,
    ...(run.type !== 'seasonal' && { completedDays: [] }),
    resumes: uniteResumes(pickUps, keptGoing(earlier)),
    closedAt,
    closedDay: closedAt === null ? null : laterDay(earliest, utcDayOf(closedAt)),
    duplicate: run.closedAt !== null && result === null,
  };
}

const has = (value: unknown, field: string): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && field in value;

export const isEarlierRun = (kind: RecordKind, value: unknown) =>
  kind === 'run' && has(value, 'failureSeen');

/** The kinds that earlier releases stored in another form. */
export const UPGRADED_KINDS = ['run', 'goal'] as const;

/** A record in this release's form, whichever release wrote it. It comes out the same on every device. */
export function upgradeRecord(kind: RecordKind, value: unknown): unknown {
  if (isEarlierRun(kind, value)) return upgradeRun(value as EarlierRun);
  if (kind !== 'goal' || !has(value, 'pace')) return value;
  const { pace, ...goal } = value;
  return { ...goal, paceDay: has(pace, 'day') ? pace.day : pace };
}
