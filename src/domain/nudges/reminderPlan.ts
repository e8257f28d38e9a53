import type { Calendar } from '../calendar';
import { sprintEnd } from '../challenges/sprint';
import { addDays, type Day } from '../days';
import type { Tally } from '../progress/tally';
import type { Settings } from '../settings';
import { type Need, needOn } from './asks';
import { LOOK_AHEAD_DAYS } from './steps';

/**
 * The days from each reminder to the next. Opening the app makes a new plan, so only someone who
 * ignores the first three meets the longer gaps, and then silence.
 */
const GAPS = [1, 1, 4, 7];

/** The phone refuses a time that has passed by the time it is asked. */
const LEAD_MS = 2000;

export interface DailyReminder {
  day: Day;
  at: number;
  need: Need;
  /** Nothing follows it. */
  last: boolean;
}

export interface ReminderPlan {
  daily: DailyReminder[];
  sprint: { runId: string; at: number } | null;
}

export interface PlanInput {
  now: number;
  calendar: Calendar;
  settings: Pick<Settings, 'dailyReminder' | 'reminderMinute' | 'sprintReminder'>;
  tally: Pick<Tally, 'days' | 'runs'>;
  /** Days that have had theirs, before the time or the zone was changed. */
  reminded: readonly Day[];
}

function planDaily({ now, calendar, settings, tally, reminded }: PlanInput): DailyReminder[] {
  const today = calendar.dayOf(now);
  const planned: Omit<DailyReminder, 'last'>[] = [];
  for (let ahead = 0; ahead <= LOOK_AHEAD_DAYS;) {
    const day = addDays(today, ahead);
    const at = calendar.momentAt(day, settings.reminderMinute);
    const isOpen = at >= now + LEAD_MS && !reminded.includes(day);
    const need = isOpen && needOn(tally.runs, tally.days[day] ?? 0, day);
    ahead += need ? (GAPS[planned.length] ?? Infinity) : 1;
    if (need) planned.push({ day, at, need });
  }
  return planned.map((one, index) => ({ ...one, last: index === planned.length - 1 }));
}

function planSprint({ now, tally }: PlanInput): ReminderPlan['sprint'] {
  const run = tally.runs.filter((counts) => counts.run.type === 'sprint').at(-1)?.run;
  return run && sprintEnd(run) > now
    ? { runId: run.id, at: Math.max(sprintEnd(run), now + LEAD_MS) }
    : null;
}

/** Everything that the phone should show if the app is not opened again. */
export const planReminders = (input: PlanInput): ReminderPlan => ({
  daily: input.settings.dailyReminder ? planDaily(input) : [],
  sprint: input.settings.sprintReminder ? planSprint(input) : null,
});
