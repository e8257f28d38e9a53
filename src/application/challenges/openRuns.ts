import { type Catalog, categoryOf } from '@/domain/catalog';
import { emptyCounts, type RunCounts, type RunType } from '@/domain/challenges/counts';
import { dateOfGameDay, GAME_DAY_NUMBERS, GAME_DAYS } from '@/domain/challenges/game';
import { isInPlay, mergeDuplicateRuns, statusOf } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';

async function readFacts({ runs, totals }: Tables, catalog: Catalog, run: Run): Promise<RunCounts> {
  const counts = emptyCounts(run);
  switch (run.type) {
    case 'sprint':
      return { ...counts, ...(await runs.sprintCounts(run.id)) };
    case 'minimalist30': {
      const days = await totals.byDay(run.startDay, dateOfGameDay(run, GAME_DAYS));
      const dayCounts = GAME_DAY_NUMBERS.map((day) => days[dateOfGameDay(run, day)] ?? 0);
      return { ...counts, dayCounts };
    }
    case 'categoryAttack': {
      const category = categoryOf(catalog, run.categoryId);
      return {
        ...counts,
        run: { ...run, categoryName: category?.name ?? run.categoryName },
        categoryIds: category?.ids ?? [],
        count: await runs.attackCount(run, category?.ids ?? [run.categoryId ?? '']),
      };
    }
    case 'seasonal':
      return counts;
  }
}

/** One query for the runs, and one more for each sprint, game and attack among them. */
export async function readOpenRuns(
  tables: Tables,
  reading: Catalog | Promise<Catalog>,
): Promise<RunCounts[]> {
  const [open, catalog] = await Promise.all([tables.runs.open(), reading]);
  return mergeDuplicateRuns(await Promise.all(open.map((run) => readFacts(tables, catalog, run))));
}

function statusesOf({ liveState, clock }: App, type: RunType) {
  const { tally, today } = liveState.getState();
  return tally.runs
    .filter(({ run }) => run.type === type)
    .map((counts) => statusOf(counts, { now: clock.now(), today }));
}

/** The live run of a type, as the live state has it. */
export const liveRun = (app: App, type: RunType) =>
  statusesOf(app, type).find(({ live }) => live)?.run;

/** The same, or a game whose player has yet to say whether to go on. */
export const runInPlay = (app: App, type: RunType) => statusesOf(app, type).find(isInPlay)?.run;
