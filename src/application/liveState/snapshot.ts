import { buildCatalog, type Catalog } from '@/domain/catalog';
import { addDays, type Day } from '@/domain/days';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Tally } from '@/domain/progress/tally';
import type { Item } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import type { Tables } from '@/services/types/store';
import { readOpenRuns } from '../challenges/openRuns';

const LAST_LOGGED = 5;

export interface Snapshot {
  settings: Settings;
  catalog: Catalog;
  tally: Tally;
  /** The last few items stored, whatever their date; newest first. Taps join once they pause. */
  lastLogged: Item[];
}

async function readGoal({ records, totals }: Tables): Promise<Tally['goal']> {
  const [record] = await records.live('goal');
  return record ? { record, count: await totals.between(record.startDay, record.endDay) } : null;
}

/** The reads do not depend on each other, so they are sent together. */
export async function readSnapshot(tables: Tables, today: Day): Promise<Snapshot> {
  const { records, totals } = tables;
  const readingCatalog = Promise.all([records.live('category'), records.live('tag')]).then(
    ([categories, tags]) => buildCatalog(categories, tags),
  );
  const [settings, catalog, overall, days, latest, lastLogged, goal, runs] = await Promise.all([
    tables.settings.read(),
    readingCatalog,
    // Tomorrow too: an item logged further east can be dated a day ahead of this device.
    totals.overall(addDays(today, 1)),
    totals.byDay(addDays(today, -7), addDays(today, 7)),
    totals.latestItems(SHEET_SIZE),
    totals.lastLogged(LAST_LOGGED),
    readGoal(tables),
    readOpenRuns(tables, readingCatalog),
  ]);
  return { settings, catalog, lastLogged, tally: { ...overall, days, latest, goal, runs } };
}
