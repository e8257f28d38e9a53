import { strToU8 } from 'fflate';
import type { ByteSink } from '@/domain/transfer/bytes';
import { csvRecords, csvStart } from '@/domain/transfer/csv';
import { common } from '@/i18n/en/common';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { readCatalog } from '../liveState/readCatalog';
import { type OnProgress, trackProgress } from './progress';

const PAGE_ITEMS = 1000;

const needsEveryColumn = async ({ items }: Tables) =>
  !!(await items.waiting()) ||
  (await items.total({ outcome: 'sold' })).money.length > 0 ||
  (await items.recipients()).length > 0;

/**
 * Writes the items that exist now, and returns how many. Their order is fixed first: paging by
 * date would lose or double an item whose date is changed meanwhile.
 */
export async function writeCsv({ store }: App, sink: ByteSink, onProgress: OnProgress) {
  const positions = await store.read(({ backup }) => backup.itemPositions());
  const advance = trackProgress(positions.length, 0, onProgress);
  let rows = 0;
  const wide = await store.read(needsEveryColumn);
  await sink(strToU8(csvStart(wide)));
  for (let at = 0; at < positions.length; at += PAGE_ITEMS) {
    const [items, catalog] = await store.read((tables) =>
      Promise.all([
        tables.backup.itemsAt(positions.slice(at, at + PAGE_ITEMS)),
        readCatalog(tables),
      ]),
    );
    await sink(strToU8(csvRecords(items, catalog, common.uncategorised, wide)));
    rows += items.length;
    advance({ records: items.length });
  }
  return rows;
}
