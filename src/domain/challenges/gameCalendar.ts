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
 * A pick-up moves its day, and all after it, to its date. It is passed over once late items have
 * met that day where it was, unless that would take back a day that has been met since.
 */
export function gameCalendar({ startDay, pickUps = [] }: Run, totals: readonly number[]): number[] {
  const moves = pickUps.map(({ day, date }) => ({ day, to: daysBetween(startDay, date) }));
  return moves.reduce(
    (places, { day, to }, index) => {
      // No date may serve two days.
      if (to <= (places[day - 2] ?? -1)) return places;
      const moved = places.map((place, at) => (at + 1 < day ? place : to + at + 1 - day));

      const nextMove = moves[index + 1]?.to ?? Infinity;
      const firstUnmet = (calendar: number[]) =>
        calendar.findIndex((place, at) => place >= nextMove || (totals[place] ?? 0) <= at) + 1 ||
        GAME_DAYS + 1;
      const unmoved = firstUnmet(places);
      return unmoved > day && unmoved >= firstUnmet(moved) ? places : moved;
    },
    Array.from({ length: GAME_DAYS }, (_, at) => at),
  );
}
