import { expect, test } from 'vitest';
import * as z from 'zod';
import { EVENTS as DATES, nearestEdition } from '@/domain/challenges/events';
import { LATE_DAYS } from '@/domain/challenges/season';
import { addDays, isDay } from '@/domain/days';
import { loadTranslations } from '@/i18n';
import { eventText } from '@/i18n/phrases';

loadTranslations();
const EVENTS = DATES.map((event) => ({ ...event, ...eventText(event.id) }));

const eventSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z]+$/),
    title: z.string().min(3).max(24),
    blurb: z.string().min(20),
    // The day must exist in every month, since the south shifts it by six.
    startDate: z.string().refine((date) => isDay(`2027-${date}`) && date.slice(3) <= '28'),
    followsSeason: z.boolean(),
    lengthDays: z.int().positive(),
    tasks: z.array(z.string().min(30).max(110).endsWith('.')),
  })
  .refine(({ tasks, lengthDays }) => new Set(tasks).size === lengthDays, 'one new task a day')
  .refine(({ tasks, lengthDays }) => tasks.length === lengthDays);

test('the bundled events are valid, and no task comes twice', () => {
  expect(z.array(eventSchema).parse(EVENTS)).toHaveLength(5);
  const tasks = EVENTS.flatMap((event) => event.tasks);
  expect(new Set(tasks).size).toBe(tasks.length);
});

/** The editions that begin in a year, in order. */
function calendar(year, country) {
  const editions = [];
  for (let day = `${year}-01-01`; ;) {
    const edition = nearestEdition(day, country);
    if (!edition.firstDate.startsWith(year)) return editions;
    editions.push(edition);
    day = addDays(edition.lastDate, 1);
  }
}

const windows = (year, country) =>
  calendar(year, country).map(({ id, firstDate, lastDate }) => `${id} ${firstDate} ${lastDate}`);

test('the northern calendar, in a leap year', () => {
  expect(windows(2028, 'GB')).toEqual([
    'january-2028 2028-01-01 2028-01-31',
    'spring-2028 2028-03-01 2028-04-29',
    'summer-2028 2028-08-03 2028-08-16',
    'autumn-2028 2028-10-01 2028-10-14',
    'holidays-2028 2028-12-01 2028-12-14',
  ]);
  expect(windows(2028, null)).toEqual(windows(2028, 'GB'));
});

test('in the south the seasons shift by six months, and January and December stay', () => {
  expect(windows(2027, 'AU')).toEqual([
    'january-2027 2027-01-01 2027-01-31',
    'summer-2027 2027-02-03 2027-02-16',
    'autumn-2027 2027-04-01 2027-04-14',
    'spring-2027 2027-09-01 2027-10-30',
    'holidays-2027 2027-12-01 2027-12-14',
  ]);
});

test.each(['GB', 'NZ'])('no event begins during another’s late days in %s', (country) => {
  const editions = [...calendar(2027, country), ...calendar(2028, country)];
  const clashes = editions.filter(
    ({ firstDate }, at) => at > 0 && firstDate <= addDays(editions[at - 1].lastDate, LATE_DAYS),
  );
  expect(clashes).toEqual([]);
});

test('New Year’s Eve looks to next January, and a run’s id finds its event', () => {
  expect(nearestEdition('2027-12-31', 'GB').id).toBe('january-2028');
  expect(eventText('spring-2031').tasks).toHaveLength(60);
  expect(eventText('harvest-2031')).toBeUndefined();
});
