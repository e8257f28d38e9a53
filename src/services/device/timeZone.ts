import { offsetFromDate, type UtcOffset } from '@/domain/calendar';

/** Clocks change only on a quarter of an hour. */
const SLOT_MS = 15 * 60_000;
const MOST_REMEMBERED = 1000;

/** `format` is read for its digits, because Hermes on iOS guesses at `formatToParts`. */
function offsetsIn(timeZone: string): UtcOffset {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const known = new Map<number, number>();
  return (moment) => {
    const slot = moment - (moment % SLOT_MS);
    let offset = known.get(slot);
    if (offset === undefined) {
      const digits = format.format(slot).match(/\d+/g) ?? [];
      const [month = 1, day, year = 1970, hour = 0, minute] = digits.map(Number);
      offset = Date.UTC(year, month - 1, day, hour % 24, minute) - slot;
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(slot, offset);
    }
    return offset;
  };
}

/** Offsets in whatever zone `currentZone` names, since `Date` on Hermes does not follow a move. */
export function offsetInZone(currentZone: () => string | null): UtcOffset {
  let zone: string | null = null;
  let offsetAt = offsetFromDate;
  return (moment) => {
    const named = currentZone();
    if (named && named !== zone) {
      zone = named;
      try {
        offsetAt = offsetsIn(named);
      } catch {
        // Android can report a custom zone, such as "GMT+01:00", which `Intl` refuses.
        offsetAt = offsetFromDate;
      }
    }
    return offsetAt(moment);
  };
}
