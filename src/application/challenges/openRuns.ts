import type { Catalog } from '@/domain/catalog';
import { type CurrentTime, emptyCounts, type RunCounts } from '@/domain/challenges/counts';
import { RULES } from '@/domain/challenges/rules';
import { mergeDuplicateRuns } from '@/domain/challenges/status';
import { openAt } from '@/domain/challenges/wrongClock';
import type { Tables } from '@/services/types/store';

/** One query for the runs, and at most one more for each of them. */
export async function readOpenRuns(
  { runs, totals }: Tables,
  reading: Catalog | Promise<Catalog>,
  time: CurrentTime,
): Promise<RunCounts[]> {
  const [stored, catalog] = await Promise.all([runs.open(time.now), reading]);
  const open = stored.flatMap((run) => openAt(run, time) ?? []);
  const reader = { ...runs, ...totals, catalog };
  const counted = open.map(async (run) => ({
    ...emptyCounts(run),
    ...(await RULES[run.type].readCounts(run, reader)),
  }));
  return mergeDuplicateRuns(await Promise.all(counted));
}
