import { addDays, type Day, daysBetween } from '../days';
import type { Run } from '../records';
import type { BaseStatus, ChallengeRules, CountReader, CurrentTime, RunCounts } from './counts';
import { GAME_DAYS, gameCalendar } from './gameCalendar';

export { GAME_DAYS };
export const GAME_ITEMS = (GAME_DAYS * (GAME_DAYS + 1)) / 2;

export const GAME_DAY_NUMBERS = Array.from({ length: GAME_DAYS }, (_, index) => index + 1);

export type GameMark = 'met' | 'missed' | 'today' | 'ahead';

/** `count` is the way to 465: each day gives at most its own target. */
export interface GameStatus extends BaseStatus {
  type: 'minimalist30';
  /** From 1 to 30. It is also that day's target. */
  day: number;
  /** The thirtieth day has passed. */
  over: boolean;
  todayCount: number;
  /** These three have an entry for each of the 30 days. */
  dates: Day[];
  dayCounts: number[];
  marks: GameMark[];
  /** The day that today would become by picking up; null when that is not on offer. */
  resumeDay: number | null;
  /** Going on by the calendar, with the missed days left as they are, is on offer. */
  canKeepGoing: boolean;
}

export const daysMarked = (marks: readonly GameMark[], mark: GameMark) =>
  GAME_DAY_NUMBERS.filter((day) => marks[day - 1] === mark);

/** How many days that were met would be played again after picking up. */
export const daysToReplay = ({ marks, resumeDay }: GameStatus) =>
  daysMarked(marks, 'met').filter((day) => day > (resumeDay ?? GAME_DAYS)).length;

function gameStatus(counts: RunCounts, { today }: CurrentTime): GameStatus {
  const { run, superseded } = counts;
  const places = gameCalendar(run, counts.dayCounts);
  const dates = places.map((place) => addDays(run.startDay, place));
  const dayCounts = places.map((place) => counts.dayCounts[place] ?? 0);
  const reached = dates.filter((date) => date < today).length + 1;
  const marks = dayCounts.map((sum, index): GameMark => {
    if (sum > index) return 'met';
    if (index + 1 === reached) return 'today';
    return index + 1 < reached ? 'missed' : 'ahead';
  });
  const over = reached > GAME_DAYS;
  const day = Math.min(reached, GAME_DAYS);
  const todayCount = dayCounts[day - 1] ?? 0;
  const won = marks.every((mark) => mark === 'met');
  const lastDayMet = marks[GAME_DAYS - 1] === 'met';

  const firstMiss = marks.indexOf('missed') + 1;
  const missedOn = dates[firstMiss - 1];
  // Keeping going excuses the misses up to `failureSeen`, or all of them if 1.0.0 stored it.
  const keptGoing = !!missedOn && run.unofficial && missedOn <= (run.failureSeen ?? missedOn);
  const halted = !!missedOn && !keptGoing;
  const failed = !!missedOn || places[GAME_DAYS - 1] !== GAME_DAYS - 1;
  const live = missedOn ? keptGoing && !over && !lastDayMet : !won;
  const scoredDays = halted ? firstMiss : GAME_DAYS;
  const failedOn = failed ? dates[scoredDays - 1] : undefined;

  const canContinue = halted && !superseded;
  const unseen = (run.failureSeen ?? '') < (failedOn ?? '');
  // A game that was kept going can be picked up until its summary is dismissed.
  const resumable = unseen && (canContinue || (keptGoing && !lastDayMet && !superseded));
  return {
    type: 'minimalist30',
    run,
    state: failed ? 'failed' : won ? 'completed' : 'active',
    live,
    count: dayCounts
      .slice(0, scoredDays)
      .reduce((total, sum, index) => total + Math.min(sum, index + 1), 0),
    fraction: Math.min(1, todayCount / day),
    ring: { done: todayCount, target: day, day },
    failedOn,
    canContinue,
    closing: {
      completedDays: daysMarked(marks.slice(0, scoredDays), 'met'),
      // `unofficial` cannot be unset, and with `failed` it would read as played to the end.
      ...(halted && run.unofficial && { state: 'abandoned' }),
    },
    day,
    over,
    todayCount,
    dates,
    dayCounts,
    marks,
    resumeDay: resumable ? firstMiss : null,
    canKeepGoing: resumable && halted && (!over || lastDayMet),
  };
}

export async function readGameCounts(run: Run, reader: Pick<CountReader, 'byDay'>) {
  const { startDay, pickUps = [] } = run;
  const lastDate = addDays(pickUps[pickUps.length - 1]?.date ?? startDay, GAME_DAYS - 1);
  const dayCounts = Array.from({ length: daysBetween(startDay, lastDate) + 1 }, () => 0);
  for (const [date, total = 0] of Object.entries(await reader.byDay(startDay, lastDate))) {
    dayCounts[daysBetween(startDay, date)] = total;
  }
  return { dayCounts };
}

export const gameRules: ChallengeRules<GameStatus> = {
  best: 'lastDayMet',
  status: gameStatus,
  readCounts: readGameCounts,
  addItem(counts, { day, quantity }) {
    const index = daysBetween(counts.run.startDay, day);
    const dayCounts = counts.dayCounts.map((sum, at) => (at === index ? sum + quantity : sum));
    return { ...counts, dayCounts };
  },
};
