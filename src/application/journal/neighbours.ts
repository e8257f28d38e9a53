import type { Day } from '@/domain/days';
import { inReadingOrder } from '@/domain/journal/split';
import type { Tables } from '@/services/types/store';

/** The entries before and after one, as they are read. One that is not stored yet ends its day. */
export async function readNeighbours({ journal }: Tables, id: string, day: Day) {
  const { before, after } = await journal.daysAround(day);
  const near = inReadingOrder(await journal.outline(before ?? day, after ?? day));
  const stored = near.findIndex((entry) => entry.id === id && entry.day === day);
  const others = near.filter((entry) => entry.id !== id);
  const place = stored >= 0 ? stored : others.filter((entry) => entry.day <= day).length;
  return { earlier: others[place - 1], later: others[place] };
}
