import { addDays, type Day } from '../days';
import bundled from './events.json';

/** Its title and tasks are in `i18n`, under the same id. */
export interface SeasonalEvent {
  id: string;
  /** `MM-DD`, in the northern hemisphere. The event comes back every year. */
  startDate: string;
  /** It follows a season rather than the calendar, so it comes six months apart in the south. */
  followsSeason: boolean;
  lengthDays: number;
}

/** One year's showing of an event. */
export interface Edition {
  /** A run's `eventId`, such as `spring-2027`. */
  id: string;
  event: SeasonalEvent;
  firstDate: Day;
  lastDate: Day;
}

export const EVENTS: readonly SeasonalEvent[] = bundled;

/** Countries and territories where most people live south of the equator. */
const SOUTHERN = new Set(
  `AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM LS MG MU MW MZ NA NC NF NR
   NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW`.split(/\s+/),
);

function editionOf(event: SeasonalEvent, year: number, country: string | null): Edition {
  const shift = event.followsSeason && SOUTHERN.has(country ?? '') ? 6 : 0;
  const month = ((Number(event.startDate.slice(0, 2)) - 1 + shift) % 12) + 1;
  const firstDate = `${year}-${String(month).padStart(2, '0')}-${event.startDate.slice(3)}`;
  const lastDate = addDays(firstDate, event.lengthDays - 1);
  return { id: `${event.id}-${year}`, event, firstDate, lastDate };
}

/** The event whose window holds today, or else the next to begin. */
export function nearestEdition(today: Day, country: string | null): Edition {
  const year = Number(today.slice(0, 4));
  return [year - 1, year, year + 1]
    .flatMap((one) => EVENTS.map((event) => editionOf(event, one, country)))
    .filter(({ lastDate }) => today <= lastDate)
    .reduce((first, edition) => (edition.firstDate < first.firstDate ? edition : first));
}
