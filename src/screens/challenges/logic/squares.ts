import { seasonSpan } from '@/domain/challenges/season';
import type { Run } from '@/domain/records';

/** A board of squares is a string of these, so that an unchanged row is not drawn again. */
export const SQUARE = { filled: 'x', open: 'o', empty: '.' } as const;

export const attackSquares = (count: number, target: number) =>
  SQUARE.filled.repeat(Math.min(count, target)).padEnd(target, SQUARE.empty);

export function taskSquares(run: Run, openDays: readonly number[]) {
  return seasonSpan(run)
    .taskDays.map((day) => {
      if (run.completedDays.includes(day)) return SQUARE.filled;
      return openDays.includes(day) ? SQUARE.open : SQUARE.empty;
    })
    .join('');
}
