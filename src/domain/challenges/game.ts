import { addDays, daysBetween } from '../days';
import type { Run } from '../records';
import type { BaseStatus, ChallengeRules, CurrentTime, RunCounts } from './counts';

export const GAME_DAYS = 30;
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
  dayCounts: number[];
  marks: GameMark[];
}

export const dateOfGameDay = (run: Run, day: number) => addDays(run.startDay, day - 1);

export const daysMarked = (marks: readonly GameMark[], mark: GameMark) =>
  GAME_DAY_NUMBERS.filter((day) => marks[day - 1] === mark);

function gameStatus({ run, dayCounts }: RunCounts, { today }: CurrentTime): GameStatus {
  const reached = Math.max(1, daysBetween(run.startDay, today) + 1);
  const marks = dayCounts.map((sum, index): GameMark => {
    if (sum > index) return 'met';
    if (index + 1 === reached) return 'today';
    return index + 1 < reached ? 'missed' : 'ahead';
  });
  const over = reached > GAME_DAYS;
  const day = Math.min(reached, GAME_DAYS);
  const todayCount = dayCounts[day - 1] ?? 0;
  const failed = marks.includes('missed');
  const won = marks.every((mark) => mark === 'met');
  // An official run stops scoring with its first missed day.
  const scoredDays = failed && !run.unofficial ? marks.indexOf('missed') + 1 : GAME_DAYS;
  return {
    type: 'minimalist30',
    run,
    state: failed ? 'failed' : won ? 'completed' : 'active',
    live: failed ? run.unofficial && !over && marks[GAME_DAYS - 1] !== 'met' : !won,
    count: dayCounts
      .slice(0, scoredDays)
      .reduce((total, sum, index) => total + Math.min(sum, index + 1), 0),
    fraction: Math.min(1, todayCount / day),
    ring: { done: todayCount, target: day, day },
    failedOn: failed ? dateOfGameDay(run, scoredDays) : undefined,
    canContinue: failed && !run.unofficial && !over,
    completedDays: daysMarked(marks.slice(0, scoredDays), 'met'),
    day,
    over,
    todayCount,
    dayCounts,
    marks,
  };
}

export const gameRules: ChallengeRules<GameStatus> = {
  best: 'any',
  status: gameStatus,
  async readCounts(run, reader) {
    const days = await reader.byDay(run.startDay, dateOfGameDay(run, GAME_DAYS));
    return { dayCounts: GAME_DAY_NUMBERS.map((day) => days[dateOfGameDay(run, day)] ?? 0) };
  },
  addItem(counts, { day, quantity }) {
    const index = daysBetween(counts.run.startDay, day);
    const dayCounts = counts.dayCounts.map((sum, at) => (at === index ? sum + quantity : sum));
    return { ...counts, dayCounts };
  },
};
