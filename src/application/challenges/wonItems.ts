import { readGameCounts } from '@/domain/challenges/game';
import { gameCalendar } from '@/domain/challenges/gameCalendar';
import { addDays } from '@/domain/days';
import { squaresOf } from '@/domain/progress/sheets';
import type { Run } from '@/domain/records';
import type { WonItem } from '@/services/types/queries/runs';
import type { Tables } from '@/services/types/store';

export async function sprintItems(run: Run, { runs }: Tables, limit: number): Promise<WonItem[]> {
  const shares = await runs.sprintShares(run);
  return (await Promise.all(shares.map(({ id }) => runs.linkedItems(id, limit)))).flat();
}

/** The things that counted for a game, day by day. Surplus is left out. */
export async function gameItems(run: Run, { runs, totals }: Tables): Promise<WonItem[]> {
  const { dayCounts } = await readGameCounts(run, totals);
  const dates = gameCalendar(run, dayCounts).map((place) => addDays(run.startDay, place));
  const items = await runs.firstItemsOn(dates);
  return dates.flatMap((date, index) =>
    squaresOf(
      items.filter(({ day }) => day === date),
      0,
      index + 1,
    ).map(({ categoryId }) => ({ categoryId, quantity: 1 })),
  );
}
