import type { Day } from '@/domain/days';
import type { Item, JournalEntry } from '@/domain/records';
import type { TileColor } from '@/domain/tiles/drawTiles';

/** What left the house, and the colours of its first tiles. */
export interface Things {
  total: number;
  colors: TileColor[];
}

export interface Cover {
  /** Empty when the user gave none. */
  title: string;
  first: Day;
  last: Day;
  entries: number;
  photos: number;
  things: Things;
  /** The first day with an entry in each month that has one. */
  months: Day[];
}

/** Markup, or a photo to be read when its turn comes. The JPEG is null when it is not on this device. */
export type Part = string | { photo: string; markup(jpeg: Uint8Array | null): string };

/** The parts of the file, in the order in which they are written. */
export interface JournalPages {
  cover(cover: Cover): string;
  month(day: Day): string;
  /** A day's entries, then what left the house. */
  day(day: Day, entries: readonly JournalEntry[], things: Things, named: readonly Item[]): Part[];
  end(today: Day): string;
}
