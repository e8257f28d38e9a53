import { GOAL_ID } from '@/domain/progress/goal';
import { milestonesReached } from '@/domain/progress/milestones';
import { SHEET_SIZE, squaresOf } from '@/domain/progress/sheets';
import type { Goal } from '@/domain/records';
import type { Square } from '@/services/types/queries/totals';
import type { Tables } from '@/services/types/store';
import type { App } from './app';
import { reviseRecords } from './records';

export const saveGoal = (app: App, goal: Pick<Goal, 'target' | 'startDay' | 'endDay'>) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const live = { ...goal, deleted: false };
    const [stored] = await tables.records.get('goal', [GOAL_ID]);
    if (stored) await reviseRecords(tables, 'goal', [GOAL_ID], () => live, now);
    else await tables.records.put('goal', [{ id: GOAL_ID, updatedAt: now, ...live }]);
  });

/** The best streak and day, and the day on which each milestone was reached. */
export async function readAchievements({ totals }: Tables, total: number) {
  const [bests, milestones] = await Promise.all([
    totals.bests(),
    totals.positions(milestonesReached(total)),
  ]);
  return { ...bests, milestones };
}

export interface FinishedSheet {
  number: number;
  squares: Square[];
}

/** The sheets numbered `first` to `last`, newest first. Sheets that are not full are left out. */
export async function readSheets({ totals }: Tables, first: number, last: number) {
  const earlier = (first - 1) * SHEET_SIZE;
  const [start] = await totals.positions([earlier + 1]);
  if (!start) return [];
  const skip = earlier - start.before;
  const count = (last - first + 1) * SHEET_SIZE;
  const squares = squaresOf(await totals.squaresFrom(start.day, skip + count), skip, count);
  const sheets: FinishedSheet[] = [];
  for (let end = SHEET_SIZE; end <= squares.length; end += SHEET_SIZE) {
    sheets.unshift({
      number: first + sheets.length,
      squares: squares.slice(end - SHEET_SIZE, end),
    });
  }
  return sheets;
}
