import { createCalendar, offsetFromDate } from '@/domain/calendar';
import { addDays, daysBetween } from '@/domain/days';
import { newItem } from '@/domain/items';
import { OUTCOMES } from '@/domain/outcomes';
import type { Item } from '@/domain/records';

const THINGS = {
  'category-clothes': ['jumper', 'scarf', 'raincoat', 'pair of boots', 'belt'],
  'category-kitchen': ['mug', 'cake tin', 'café jug', 'whisk', 'lid'],
  'category-books': ['novel', 'atlas', 'cookbook', 'magazine'],
  'category-kids': ['puzzle', 'teddy', 'scooter', 'lunch box'],
  'category-paperwork': ['manual', 'receipt', 'folder'],
  'category-storage': ['cable', 'lamp', 'suitcase', 'tin of paint'],
};
const LOOKS = ['Old', 'Spare', 'Blue', 'Worn', 'Unused', 'Small', 'Broken'];
const NOTES = ['Found at the back of a shelf.', 'Not used in years.', 'A gift, and kindly meant.'];
const HOUR_MS = 3_600_000;

/** A repeatable stream of numbers from 0 up to 1 (Lehmer's generator). */
export function seededRandom(seed: number) {
  const MODULUS = 2_147_483_647;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  next();
  return next;
}

/** Items of quantity 1, oldest first, spread over the ten years before today. */
export function* madeUpItems(count: number, seed: number, now: number): Generator<Item> {
  const random = seededRandom(seed);
  const pick = <T>(list: readonly T[]) => list[Math.floor(random() * list.length)]!;
  const hex = (digits: number) =>
    Array.from({ length: digits }, () => pick([...'0123456789abcdef'])).join('');
  const calendar = createCalendar(offsetFromDate);
  const today = calendar.dayOf(now);
  const firstDay = addDays(today, -3650);
  const span = daysBetween(firstDay, today);
  const offsets = Float64Array.from({ length: count }, () => random() * span).sort();

  for (const offset of offsets) {
    const noon = calendar.noonOf(addDays(firstDay, Math.floor(offset)));
    const time = Math.round(noon + ((offset % 1) * 12 - 4) * HOUR_MS);
    const [categoryId, things] = pick(Object.entries(THINGS));
    const id = `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;
    const details = {
      categoryId: random() < 0.8 ? categoryId : null,
      outcome: pick(OUTCOMES),
      name: random() < 0.5 ? `${pick(LOOKS)} ${pick(things)}` : null,
      note: random() < 0.1 ? pick(NOTES) : null,
    };
    yield newItem(id, time, calendar, details);
  }
}
