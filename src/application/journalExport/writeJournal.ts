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
import { ALL_DAYS, type DayRange, type ExportChoices, type PhotoSize, planExport } from './choices';
import type { JournalPages, Part, Things } from './pages.types';

const DAYS_PER_READ = 20;
const COVER_TILES = 20 * SHEET_SIZE;
/** An entry takes about as long as this many records of a backup. */
const ENTRY_WEIGHT = 10;

interface Options {
  choices: ExportChoices;
  pages: JournalPages;
  /** How to read a photo in each size. Null leaves photos out. */
  readers: Record<PhotoSize, ((name: string) => Promise<Uint8Array | null>) | null>;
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
  const colors = squaresOf(items, count).map(
    ({ categoryId }) => categoryOf(catalog, categoryId)?.color ?? null,
  );
  return { total, colors };
}

const monthOf = (day: Day | undefined) => day?.slice(0, 7);

/**
 * Writes the chosen entries that exist now, oldest first. It holds a few days and one photo at a
 * time, however long the journal is.
 */
export async function writeJournal(app: App, sink: ByteSink, options: Options) {
  const { choices, pages, readers, onProgress } = options;
  const { catalog } = app.liveState.getState();
  const rest = createRest();
  const write = (markup: string) => sink(strToU8(markup)).then(rest);

  const { from, to } = choices.range ?? ALL_DAYS;
  const outline = await app.store.read(({ journal }) => journal.outline(from, to));
  const { entries, photos, photoSize } = planExport(outline, choices);
  const idsByDay = new Map<Day, string[]>();
  for (const { day, id } of entries) idsByDay.set(day, [...(idsByDay.get(day) ?? []), id]);
  const days = [...idsByDay.keys()];
  const period = choices.range ?? { from: days[0] ?? app.today(), to: days.at(-1) ?? app.today() };
  const advance = trackProgress(entries.length * ENTRY_WEIGHT, photos, onProgress);
  await write(
    pages.cover({
      title: choices.title?.trim() ?? '',
      first: period.from,
      last: period.to,
      photos,
      entries: entries.length,
      things: await app.store.read((tables) => readThings(tables, catalog, period, COVER_TILES)),
      months: days.filter((day, index) => monthOf(day) !== monthOf(days[index - 1])),
    }),
  );

  async function readDay(tables: Tables, day: Day) {
    const ids = idsByDay.get(day) ?? [];
    const [stored, things, named] = await Promise.all([
      tables.records.get('journal', ids),
      readThings(tables, catalog, { from: day, to: day }, SHEET_SIZE),
      choices.withoutThings ? [] : tables.journal.namedThings(day),
    ]);
    const live = ids.flatMap((id) => stored.find((one) => one.id === id && !one.deleted) ?? []);
    return { day, live, things, named };
  }

  const written = { entries: 0, missingPhotos: 0 };
  const readPhoto = readers[photoSize];
  async function writeParts(parts: readonly Part[]) {
    let text = '';
    for (const part of parts) {
      if (typeof part === 'string') text += part;
      else if (readPhoto) {
        const bytes = await readPhoto(part.photo);
        const jpeg = bytes && isJpeg(bytes) ? bytes : null;
        if (!jpeg) written.missingPhotos++;
        await write(text + part.markup(jpeg));
        text = '';
        advance({ photos: 1 });
      }
    }
    await write(text);
  }

  let previous: Day | undefined;
  for (let at = 0; at < days.length; at += DAYS_PER_READ) {
    const read = await app.store.read((tables) =>
      Promise.all(days.slice(at, at + DAYS_PER_READ).map((day) => readDay(tables, day))),
    );
    for (const { day, live, things, named } of read.filter((one) => one.live.length > 0)) {
      const month = monthOf(day) === monthOf(previous) ? '' : pages.month(day);
      previous = day;
      await writeParts([month, ...pages.day(day, live, things, named)]);
      written.entries += live.length;
      advance({ records: live.length * ENTRY_WEIGHT });
    }
  }
  await write(pages.end(app.today()));
  return written;
}
