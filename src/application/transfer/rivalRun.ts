import { emptyCounts } from '@/domain/challenges/counts';
import { RULES } from '@/domain/challenges/rules';
import { mergeDuplicateRuns } from '@/domain/challenges/status';
import type { Day } from '@/domain/days';
import type { Run } from '@/domain/records';
import type { App } from '../app';
import { runInPlay } from '../challenges/currentRuns';

/**
 * Whether one of these runs, once restored, would take the place of a run being played here. That
 * needs it to have been live when that one began, which depends on the items of both sides:
 * `addedByDay` is what the backup adds to each day.
 */
export async function hasRivalRun(
  app: App,
  runs: readonly Run[],
  addedByDay: ReadonlyMap<Day, number>,
): Promise<boolean> {
  for (const run of runs) {
    const played = runInPlay(app, run.type);
    if (!played || played.startedAt <= run.startedAt) continue;
    const counts = await app.store.read(({ runs: queries }) => {
      async function gameTotals(game: Run, lastDate: Day) {
        const days = await queries.gameTotals(game, lastDate);
        for (const [day, added] of addedByDay) days[day] = (days[day] ?? 0) + added;
        return days;
      }
      return RULES[run.type].readCounts(run, { ...queries, gameTotals });
    });
    // An attack's category may come with the backup, so it is taken to exist.
    const categoryIds = run.categoryId ? [run.categoryId] : [];
    const rival = { ...emptyCounts(run), ...counts, categoryIds };
    if (mergeDuplicateRuns([rival, emptyCounts(played)]).length === 1) return true;
  }
  return false;
}
