import { emptyCounts, type RunCounts, type RunType } from '@/domain/challenges/counts';
import { RULES } from '@/domain/challenges/rules';
import { bestOf, closedStatus, mergeDuplicateRuns } from '@/domain/challenges/status';
import type { Day } from '@/domain/days';
import type { Run } from '@/domain/records';
import { translateCategories } from '@/i18n/categories';
import type { RunKey, RunQueries } from '@/services/types/queries/runs';
import type { Tables } from '@/services/types/store';

export const readCounts = async ({ runs }: Tables, run: Run): Promise<RunCounts> => ({
  ...emptyCounts(run),
  ...(await RULES[run.type].readCounts(run, {
    ...runs,
    categories: () => runs.categories().then(translateCategories),
  })),
});

const readAllCounts = (tables: Tables, runs: readonly Run[]) =>
  Promise.all(runs.map((run) => readCounts(tables, run)));

export const readOpenRuns = async (tables: Tables) =>
  mergeDuplicateRuns(await readAllCounts(tables, await tables.runs.open()));

export const readClosedRuns = async (tables: Tables, ...page: Parameters<RunQueries['closed']>) =>
  (await readAllCounts(tables, await tables.runs.closed(...page))).map(closedStatus);

export const readRunsClosedOn = async (tables: Tables, day: Day) =>
  readAllCounts(tables, await tables.runs.closedOn(day));

/** Null unless the run is closed and stands on its own. */
export async function readClosedRun(tables: Tables, id: string) {
  const [run] = await tables.records.get('run', [id]);
  return run && !run.deleted && !run.duplicate && run.closedAt !== null
    ? readCounts(tables, run)
    : null;
}

/** A type's personal best among the closed runs, or among those that began before a run; 0 for none. */
export async function readBest(tables: Tables, type: RunType, before: RunKey | null = null) {
  // There can be thousands of sprints, so the database keeps their sums.
  if (type === 'sprint')
    return tables.runs.bestSprint(before?.startedAt ?? Number.MAX_SAFE_INTEGER);
  if (type === 'seasonal') return 0;
  return bestOf(await readClosedRuns(tables, before, -1, type));
}
