import { type Catalog, categoryOf } from '@/domain/catalog';
import { bareFacts, type RunFacts, type RunType } from '@/domain/challenges/facts';
import { dateOfGameDay, GAME_DAY_NUMBERS, GAME_DAYS } from '@/domain/challenges/game';
import { foldTwins, isInPlay, standingOf } from '@/domain/challenges/standing';
import type { Run } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';

async function readFacts({ runs, totals }: Tables, catalog: Catalog, run: Run): Promise<RunFacts> {
  const facts = bareFacts(run);
  switch (run.type) {
    case 'sprint':
      return { ...facts, ...(await runs.sprintCounts(run.id)) };
    case 'minimalist30': {
      const days = await totals.byDay(run.startDay, dateOfGameDay(run, GAME_DAYS));
      const dayCounts = GAME_DAY_NUMBERS.map((day) => days[dateOfGameDay(run, day)] ?? 0);
      return { ...facts, dayCounts };
    }
    case 'categoryAttack': {
      const category = categoryOf(catalog, run.categoryId);
      return {
        ...facts,
        run: { ...run, categoryName: category?.name ?? run.categoryName },
        categoryIds: category?.ids ?? [],
        count: await runs.attackCount(run, category?.ids ?? [run.categoryId ?? '']),
      };
    }
    case 'seasonal':
      return facts;
  }
}

/** One query for the runs, and one more for each sprint, game and attack among them. */
export async function readOpenRuns(
  tables: Tables,
  reading: Catalog | Promise<Catalog>,
): Promise<RunFacts[]> {
  const [open, catalog] = await Promise.all([tables.runs.open(), reading]);
  return foldTwins(await Promise.all(open.map((run) => readFacts(tables, catalog, run))));
}

function standingsOf({ board, clock }: App, type: RunType) {
  const { tally, today } = board.getState();
  return tally.runs
    .filter(({ run }) => run.type === type)
    .map((facts) => standingOf(facts, { now: clock.now(), today }));
}

/** The live run of a type, as the board has it. */
export const slotHolder = (app: App, type: RunType) =>
  standingsOf(app, type).find(({ live }) => live)?.run;

/** The same, or a game whose player has yet to say whether to go on. */
export const runInPlay = (app: App, type: RunType) => standingsOf(app, type).find(isInPlay)?.run;
