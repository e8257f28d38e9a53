import type { Day } from '@/domain/days';

export interface OutlinedEntry {
  id: string;
  day: Day;
  createdAt: number;
  photos: number;
  /** The before and after photos of its day's items. */
  dayPhotos: number;
}

export interface JournalExportQueries {
  /** The entries from one day to another, oldest first, without their words. */
  outline(from: Day, to: Day): Promise<OutlinedEntry[]>;
}
