import { daysBetween } from '../days';
import type { Run } from '../records';

export const GAME_DAYS = 30;

type PickUp = NonNullable<Run['pickUps']>[number];

const keyOf = ({ date, day }: PickUp) => `${date} ${String(day).padStart(2, '0')}`;

/** Every pick-up of both lists once, the earliest first. */
export function unitePickUps(a: readonly PickUp[] = [], b: readonly PickUp[] = []): PickUp[] {
  const byKey = new Map([...a, ...b].map((pickUp) => [keyOf(pickUp), pickUp]));
  return [...byKey.values()].sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
}

/**
 * Where each of the game's days lies, in calendar days since its start. `totals` is counted the
 * same way.
 *
 * A pick-up moves its day, and all after it, to its date. Late items, or another device, may have
 * met that day elsewhere. Then the calendar with the most days met in a row stands, and of two
 * that are level the one without the pick-up, so that a full repair makes the game official again.
 */
export function gameCalendar({ startDay, pickUps = [] }: Run, totals: readonly number[]): number[] {
  const isMet = (place: number, index: number) => (totals[place] ?? 0) > index;
  const metInARow = (places: number[]) =>
    [...places, -1].findIndex((place, index) => !isMet(place, index));

  let best = Array.from({ length: GAME_DAYS }, (_, index) => index);
  const calendars = [best];
  for (const { day, date } of pickUps) {
    const to = daysBetween(startDay, date);
    const [earlierDays] = [best, ...calendars]
      // No date may serve two days.
      .filter((places) => (places[day - 2] ?? -1) < to)
      .map((places) => places.slice(0, day - 1))
      .sort((a, b) => metInARow(b) - metInARow(a));
    if (!earlierDays) continue;

    const moved = best.map((_, index) => earlierDays[index] ?? to + index - earlierDays.length);
    calendars.push(moved);
    const [met, metIfMoved] = [metInARow(best), metInARow(moved)];
    if (metIfMoved > met || (metIfMoved === met && met < day)) best = moved;
  }
  return best;
}
