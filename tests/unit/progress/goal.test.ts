import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@/domain/days';
import { checkForm } from '@/domain/forms';
import { goalStatus, needsRepacing, repaced } from '@/domain/progress/goal';
import { goalForm, startingCountForm } from '@/domain/progress/goalForm';
import { goalPresets } from '@/domain/progress/goalPresets';

const record = { target: 100, startDay: '2027-01-01', endDay: '2027-01-10' };

test.each([
  [0, 0, '2027-01-01', { phase: 'running', lead: 0, share: 10, perDay: 12 }],
  [55, 5, '2027-01-06', { phase: 'running', lead: 0, share: 10, perDay: 12 }],
  [40, 0, '2027-01-06', { phase: 'running', lead: -10, share: 12, perDay: 15 }],
  [75, 30, '2027-01-06', { phase: 'running', lead: 15, share: 11, perDay: 7 }],
  [93, 3, '2027-01-10', { phase: 'running', lead: 0, share: 10, perDay: null }],
  [100, 0, '2027-01-06', { phase: 'reached' }],
  [99, 0, '2027-01-11', { phase: 'ended' }],
])(
  'a goal of 100 in ten days with %i done, %i of them on %s',
  (count, todayCount, today, status) => {
    expect(goalStatus({ record, count, todayCount, paceCount: 0 }, today)).toEqual(status);
  },
);

test('365 by 31 December, with 2 before the 30th and 181 on it, leaves 182 a day', () => {
  const year = { target: 365, startDay: '2027-01-01', endDay: '2027-12-31' };
  expect(
    goalStatus({ record: year, count: 183, todayCount: 181, paceCount: 0 }, '2027-12-30'),
  ).toMatchObject({
    share: 182,
    perDay: 182,
  });
});

test('the presets count from today, except the calendar’s year and month', () => {
  expect(goalPresets('2027-04-10', { year: 0, month: 0 })).toEqual([
    { name: 'year', target: 2027, startDay: '2027-01-01', endDay: '2027-12-31' },
    { name: 'daily', target: 365, startDay: '2027-04-10', endDay: '2028-04-08' },
    { name: 'month', target: 100, startDay: '2027-04-01', endDay: '2027-04-30' },
  ]);
  expect(goalPresets('2027-04-29', { year: 0, month: 0 })[2]).toMatchObject({
    name: 'thirtyDays',
    endDay: '2027-05-28',
  });
});

test('the year’s number is offered only while it is within reach', () => {
  const names = (year, month) => goalPresets('2027-12-20', { year, month }).map(({ name }) => name);
  expect(names(30, 0)).toEqual(['nextYear', 'thousand', 'daily', 'month']);
  expect(names(1950, 99)).toEqual(['nextYear', 'year', 'daily', 'month']);
  expect(names(2027, 100)).toEqual(['nextYear', 'thousand', 'daily', 'thirtyDays']);
});

const running = fc
  .record({
    target: fc.integer({ min: 2, max: 20_000 }),
    length: fc.integer({ min: 1, max: 400 }),
    picks: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
  })
  .map(({ target, length, picks: [a, b, c] }) => {
    const count = a % target;
    const plan = { target, startDay: '2027-01-01', endDay: addDays('2027-01-01', length - 1) };
    return {
      goal: { record: plan, count, todayCount: b % (count + 1), paceCount: 0 },
      today: addDays('2027-01-01', c % length),
    };
  });

test('re-pacing leaves nothing behind, and asks no more a day than the goal first did', () => {
  fc.assert(
    fc.property(running, ({ goal, today }) => {
      if (!needsRepacing(goal, today)) return;
      const sameDate = repaced(goal, 'date', today);
      expect(sameDate.record.endDay).toBe(goal.record.endDay);
      expect(goalStatus(sameDate, today).lead).toBeGreaterThanOrEqual(0);
      const after = repaced(goal, 'rate', today);
      const atFirst = goalStatus({ ...goal, count: 0, todayCount: 0 }, goal.record.startDay);
      expect(after.record).toMatchObject({ target: goal.record.target, startDay: '2027-01-01' });
      expect(after.record.endDay >= goal.record.endDay).toBe(true);
      expect(goalStatus(after, today).lead).toBeGreaterThanOrEqual(0);
      expect(goalStatus(after, today).share).toBeLessThanOrEqual(atFirst.share);
    }),
    { numRuns: 500 },
  );
});

test('the forms name each problem', () => {
  const input = { target: '1.5', startDay: '2027-01-07', endDay: '2027-01-05' };
  expect(checkForm(goalForm('2027-01-06'), input).problems).toEqual({
    target: { code: 'wholeNumber', min: 1, max: 1_000_000 },
    endDay: { code: 'pastDay' },
  });
  expect(
    checkForm(startingCountForm('2027-01-06'), { count: '0', day: '2027-01-07' }).problems,
  ).toMatchObject({
    count: { code: 'wholeNumber', min: 1 },
    day: { code: 'futureDay' },
  });
});

test('an ended goal may keep its end, but not start after it', () => {
  const form = goalForm('2027-03-01', '2027-01-31');
  const ended = { target: '90', startDay: '2027-01-06', endDay: '2027-01-31' };
  expect(checkForm(form, ended).ok).toBe(true);
  expect(checkForm(form, { ...ended, startDay: '2027-02-01' }).problems).toEqual({
    endDay: { code: 'endsBeforeStart' },
  });
});
