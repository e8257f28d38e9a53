import { strToU8 } from 'fflate';
import { type Catalog, categoryOf } from '@/domain/catalog';
import type { Day } from '@/domain/days';
import { SHEET_SIZE, squaresOf } from '@/domain/progress/sheets';
import { createRest } from '@/domain/rest';
import { isJpeg } from '@/domain/transfer/backupFormat';
import type { ByteSink } from '@/domain/transfer/bytes';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { type OnProgress, trackProgress } from '../transfer/progress';
import type { JournalPages, PhotoGroup, Things } from './pages.types';

const PAGE_ENTRIES = 25;
const DAY_TILES = 40;
/** An entry takes about as long as this many records of a backup. */
const ENTRY_WEIGHT = 10;

export interface DayRange {
  from: Day;
  to: Day;
}

export const ALL_DAYS: DayRange = { from: '0000-01-01', to: LAST_DAY };

interface Options {
  range: DayRange;
  pages: JournalPages;
  /** How to read a photo when the entries have so many. Null leaves them out. */
  readerFor(photos: number): ((name: string) => Promise<Uint8Array | null>) | null;
  onProgress: OnProgress;
}

async function readThings(
  { totals }: Tables,
  catalog: Catalog,
  { from, to }: DayRange,
  tiles: number,
): Promise<Things> {
  const total = await totals.between(from, to);
  const count = Math.min(total, tiles);
  const items = count > 0 ? await totals.squaresFrom(from, 0, count) : [];
  const colors = squaresOf(items, 0, count).map(
    ({ categoryId }) => categoryOf(catalog, categoryId)?.color ?? null,
  );
  return { total, colors };
}

/** A day's item photos are shown once, with its first entry. */
export const countPhotos = (outline: readonly OutlinedEntry[]) =>
  outline.reduce(
    (sum, { day, photos, dayPhotos }, index) =>
      sum + photos + (day === outline[index - 1]?.day ? 0 : dayPhotos),
    0,
  );

const monthOf = (day: Day | undefined) => day?.slice(0, 7);

/**
 * Writes the entries that exist now, oldest first. It holds a page of entries and one photo at a
 * time, however long the journal is.
 */
export async function writeJournal(app: App, sink: ByteSink, options: Options) {
  const { range, pages, readerFor, onProgress } = options;
  const { catalog } = app.liveState.getState();
  const rest = createRest();
  const write = (markup: string) => sink(strToU8(markup)).then(rest);

  const outline = inReadingOrder(
    await app.store.read(({ journal }) => journal.outline(range.from, range.to)),
  );
  const days = outline.map(({ day }) => day);
  const [first = app.today(), last = first] = [days[0], days.at(-1)];
  const held = countPhotos(outline);
  const readPhoto = readerFor(held);
  const photos = readPhoto ? held : 0;
  const advance = trackProgress(outline.length * ENTRY_WEIGHT, photos, onProgress);
  const span = { from: first, to: last };
  await write(
    pages.cover({
      first,
      last,
      photos,
      entries: outline.length,
      things: await app.store.read((tables) => readThings(tables, catalog, span, SHEET_SIZE)),
      months: days.filter((day, index) => monthOf(day) !== monthOf(days[index - 1])),
    }),
  );

  const written = { entries: 0, missingPhotos: 0 };
  async function writePhotos(group: PhotoGroup) {
    if (!readPhoto || group.photos.length === 0) return;
    await write(group.start);
    for (const { name, markup } of group.photos) {
      const bytes = await readPhoto(name);
      const jpeg = bytes && isJpeg(bytes) ? bytes : null;
      if (!jpeg) written.missingPhotos++;
      await write(markup(jpeg));
      advance({ photos: 1 });
    }
    await write(group.end);
  }

  let previous: Day | undefined;
  for (let at = 0; at < outline.length; at += PAGE_ENTRIES) {
    const page = outline.slice(at, at + PAGE_ENTRIES);
    const [stored, things] = await app.store.read((tables) =>
      Promise.all([
        tables.records.get(
          'journal',
          page.map(({ id }) => id),
        ),
        Promise.all(
          page.map(({ day }, index) =>
            day === days[at + index - 1]
              ? null
              : readThings(tables, catalog, { from: day, to: day }, DAY_TILES),
          ),
        ),
      ]),
    );
    for (const [index, { id, day, dayPhotos }] of page.entries()) {
      const entry = stored.find((one) => one.id === id && !one.deleted);
      if (!entry) continue;
      const month = monthOf(day) === monthOf(previous) ? '' : pages.month(day);
      const pictured = readPhoto && dayPhotos > 0 && day !== previous;
      previous = day;
      await write(month + pages.entryStart(entry, things[index] ?? null));
      const summaries = pictured
        ? await app.store.read(({ journal }) => journal.daySummaries([day], dayPhotos))
        : {};
      for (const group of pages.photoGroups(entry, summaries[day])) await writePhotos(group);
      await write(pages.entryEnd);
      written.entries++;
      advance({ records: ENTRY_WEIGHT });
    }
  }
  await write(pages.end(app.today()));
  return written;
}
