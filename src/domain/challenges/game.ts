import { addDays } from '../days';
import { addToDay } from './counts';
import type { RunProgress, ChallengeRules, CurrentTime, RunCounts } from './counts';
import { GAME_DAYS, gameCalendar, isMet, type GameDay } from './gameCalendar';

export const GAME_ITEMS = (GAME_DAYS * (GAME_DAYS + 1)) / 2;

export const GAME_DAY_NUMBERS = Array.from({ length: GAME_DAYS }, (_, index) => index + 1);

export type GameMark = 'met' | 'missed' | 'today' | 'ahead';

/** `count` is the way to 465: each day gives at most its own target. */
export interface GameStatus extends RunProgress {
  type: 'minimalist30';
  /** From 1 to 30. It is also that day's target. */
  day: number;
  todayCount: number;
  /** These two have an entry for each of the 30 days. */
  days: GameDay[];
  marks: GameMark[];
  /** A day was missed or moved. */
  unofficial: boolean;
  /** The day that today would become by carrying on; null unless a miss has halted the game. */
  resumeDay: number | null;
}

export const daysMarked = (marks: readonly GameMark[], mark: GameMark) =>
  GAME_DAY_NUMBERS.filter((day) => marks[day - 1] === mark);

function gameStatus(counts: RunCounts, { today }: CurrentTime): GameStatus {
  const { run, superseded } = counts;
  const { days, resumedWith } = gameCalendar(counts, today);
  const reached = days.filter(({ date }) => date < today).length + 1;
  const marks = days.map((one): GameMark => {
    if (isMet(one)) return 'met';
    if (one.day === reached && run.closedAt === null) return 'today';
    return one.day < reached ? 'missed' : 'ahead';
  });
  const day = Math.min(reached, GAME_DAYS);
  const todayCount = days[day - 1]?.count ?? 0;
  const lastMet = marks.lastIndexOf('met') + 1;
  const completed = lastMet === GAME_DAYS;
  const miss = completed ? undefined : days[marks.indexOf('missed', resumedWith - 1)];
  const waiting = !!miss && !superseded;
  return {
    type: 'minimalist30',
    run,
    state: completed ? 'completed' : miss ? 'failed' : 'active',
    live: !completed && !miss,
    waiting,
    count: days.reduce((total, one) => total + Math.min(one.count, one.day), 0),
    fraction: Math.min(1, todayCount / day),
    dayTarget:
      miss || reached > GAME_DAYS
        ? null
        : { done: todayCount, target: day, met: todayCount >= day, day },
    failedOn: miss?.date,
    day,
    todayCount,
    days,
    marks,
    unofficial: resumedWith > 1 || marks.includes('missed') || days[0]?.date !== run.startDay,
    // Today cannot serve two days, so if it has met its own it stays that day.
    resumeDay: waiting ? Math.min(lastMet + 1, day) : null,
  };
}

export const gameRules: ChallengeRules<GameStatus> = {
  status: gameStatus,
  async readCounts(run, reader) {
    const lastDate = addDays(run.resumes.at(-1)?.date ?? run.startDay, GAME_DAYS - 1);
    return { dayTotals: await reader.gameTotals(run, lastDate) };
  },
  addItem: addToDay,
};
