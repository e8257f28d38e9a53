import { type Day, LAST_DAY } from '@/domain/days';
import { inReadingOrder } from '@/domain/journal/split';
import type { OutlinedEntry } from '@/services/types/queries/journal';

export const PHOTO_SIZES = ['full', 'small', 'none'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** At full size, more than this make a file of over 100 MB, which not every browser opens. */
const MOST_FULL_PHOTOS = 200;

export interface DayRange {
  from: Day;
  to: Day;
}

export const ALL_DAYS: DayRange = { from: '0000-01-01', to: LAST_DAY };

/** With nothing chosen, an export holds everything. */
export interface ExportChoices {
  title?: string;
  range?: DayRange;
  leftOutIds?: readonly string[];
  withoutThings?: boolean;
  photoSize?: PhotoSize;
}

/** What an export would hold. The screen's figures and the file both come from here. */
export function planExport(outline: readonly OutlinedEntry[], choices: ExportChoices) {
  const { from, to } = choices.range ?? ALL_DAYS;
  const leftOut = new Set(choices.leftOutIds);
  const inRange = inReadingOrder(outline).filter(({ day }) => day >= from && day <= to);
  const entries = inRange.filter(({ id }) => !leftOut.has(id));
  const heldPhotos = entries.reduce((sum, { day, photos, dayPhotos }, index) => {
    const bringsThings = !choices.withoutThings && day !== entries[index - 1]?.day;
    return sum + photos + (bringsThings ? dayPhotos : 0);
  }, 0);
  const photoSize = choices.photoSize ?? (heldPhotos > MOST_FULL_PHOTOS ? 'small' : 'full');
  return { inRange, entries, heldPhotos, photoSize, photos: photoSize === 'none' ? 0 : heldPhotos };
}
