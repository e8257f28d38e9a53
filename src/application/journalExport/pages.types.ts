import type { Day } from '@/domain/days';
import type { JournalEntry } from '@/domain/records';
import type { TileColor } from '@/domain/tiles/drawTiles';
import type { DaySummary } from '@/services/types/queries/journal';

/** What left the house, and the colours of its first tiles. */
export interface Things {
  total: number;
  colors: TileColor[];
}

export interface Cover {
  first: Day;
  last: Day;
  entries: number;
  photos: number;
  things: Things;
  /** The first day with an entry in each month that has one. */
  months: Day[];
}

export interface PhotoGroup {
  start: string;
  /** The JPEG is null when it is not on this device. */
  photos: { name: string; markup(jpeg: Uint8Array | null): string }[];
  end: string;
}

/** The parts of the file, as markup, in the order in which they are written. */
export interface JournalPages {
  cover(cover: Cover): string;
  month(day: Day): string;
  /** `things` is given for a day's first entry. */
  entryStart(entry: JournalEntry, things: Things | null): string;
  /** The entry's own photos, then those of the day's items. Empty groups are allowed. */
  photoGroups(entry: JournalEntry, day: DaySummary | undefined): PhotoGroup[];
  entryEnd: string;
  end(today: Day): string;
}
