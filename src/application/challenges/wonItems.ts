import type { GameStatus } from '@/domain/challenges/game';
import { squaresOf } from '@/domain/progress/sheets';
import type { Run } from '@/domain/records';
import type { WonItem } from '@/services/types/queries/runs';
import type { Tables } from '@/services/types/store';

export async function sprintItems(run: Run, { runs }: Tables, limit: number): Promise<WonItem[]> {
  const shares = await runs.sprintShares(run);
  return (await Promise.all(shares.map(({ id }) => runs.linkedItems(id, limit)))).flat();
}

/** The things that counted for a game, day by day. Surplus is left out. */
export async function gameItems({ days }: GameStatus, { runs }: Tables): Promise<WonItem[]> {
  const items = await runs.firstItemsOn(days.flatMap(({ dates }) => dates));
  return days.flatMap(({ day, dates, count }) =>
    squaresOf(
      items.filter((item) => dates.includes(item.day)),
      Math.min(day, count),
    ).map(({ categoryId }) => ({ categoryId, quantity: 1 })),
  );
}
