import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinEvent, startGame, startSprint, tickTask } from '@/application/challenges/commands';
import { logOne } from '@/application/logging/commands';
import { editRecords } from '@/application/records';
import { attackKitchen, KITCHEN, runStatus, upTo } from '../../support/challenges';
import {
  dayEnd,
  localDay,
  MINUTE,
  moveClock,
  openWithDayEnd,
  plusDays,
  STARTS,
  ZONES,
} from './clocks';

const sum = (items) => items.reduce((total, { quantity }) => total + quantity, 0);

function recount(items, { startedAt, startDay, deadline, target }, now) {
  const today = localDay(now);
  const live = items.filter(({ deleted }) => !deleted);
  const days = upTo(30).map((n) => {
    const date = plusDays(startDay, n - 1);
    const count = sum(live.filter(({ day }) => day === date));
    return { counted: Math.min(n, count), met: count >= n, past: date < today };
  });
  const attacked = sum(
    live.filter(
      (item) =>
        item.categoryId === KITCHEN &&
        item.day <= deadline &&
        (item.removedAt >= startedAt || (item.createdAt >= startedAt && item.day >= startDay)),
    ),
  );
  return {
    sprint: {
      count: sum(live.filter(({ duringSprint }) => duringSprint)),
      state: now - startedAt >= 10 * MINUTE ? 'completed' : 'active',
    },
    minimalist30: {
      count: days
        .filter((_, at) => days.slice(0, at).every(({ met, past }) => met || !past))
        .reduce((total, { counted }) => total + counted, 0),
      day: Math.min(30, days.filter(({ past }) => past).length + 1),
      state: days.some(({ met, past }) => past && !met)
        ? 'failed'
        : days.every(({ met }) => met)
          ? 'completed'
          : 'active',
    },
    categoryAttack: {
      count: attacked,
      state: attacked >= target ? 'completed' : today > deadline ? 'failed' : 'active',
    },
  };
}

const clockStep = fc.oneof(
  { weight: 3, arbitrary: fc.record({ minutes: fc.oneof(fc.nat(6), fc.nat(1600)) }) },
  fc.record({ minutes: fc.integer({ min: -2000, max: 12_000 }) }),
  fc.record({ zone: fc.constantFrom(...ZONES) }),
);
const categoryId = fc.constantFrom(KITCHEN, 'category-books', null);
const quantity = fc.integer({ min: 1, max: 12 });
const itemStep = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ quantity, categoryId, daysAgo: fc.constantFrom(0, 0, 1, 3) }),
  },
  fc.record({
    which: fc.nat(),
    edit: fc.record({ quantity, categoryId, deleted: fc.boolean() }, { requiredKeys: [] }),
  }),
);

test('sprint, game and attack agree with a recount, before and after each tap is stored', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      fc.constantFrom(...STARTS),
      fc.record({ target: fc.integer({ min: 5, max: 40 }), days: fc.nat(6) }),
      fc.array(fc.oneof(clockStep, itemStep), { minLength: 10, maxLength: 40 }),
      dayEnd,
      async (zone, start, { target, days }, steps, hour) => {
        process.env.TZ = zone;
        const app = await openWithDayEnd(start, hour);
        const startedAt = app.clock.now();
        const startDay = localDay(startedAt);
        const plan = { startedAt, startDay, target, deadline: plusDays(startDay, days) };
        await startSprint(app);
        await startGame(app);
        await attackKitchen(app, target, plan.deadline);
        const items = [];
        const hasBegun = (type) =>
          app.clock.now() >= startedAt - MINUTE ||
          (type !== 'sprint' && startDay <= plusDays(localDay(app.clock.now()), 1));
        const compare = () => {
          for (const [type, right] of Object.entries(recount(items, plan, app.clock.now()))) {
            if (hasBegun(type)) expect(runStatus(app, type)).toMatchObject(right);
            else expect(runStatus(app, type)).toBeUndefined();
          }
        };

        for (const step of steps) {
          const now = app.clock.now();
          if ('daysAgo' in step) {
            const { daysAgo, ...details } = step;
            const item = logOne(app, { ...details, day: plusDays(localDay(now), -daysAgo) });
            const inTime = hasBegun('sprint') && now < startedAt + 10 * MINUTE;
            items.push({ ...item, duringSprint: inTime && daysAgo === 0 });
            compare();
          } else if ('edit' in step) {
            const item = items[step.which % items.length];
            if (item) await editRecords(app, 'item', [item.id], () => step.edit);
            if (item) Object.assign(item, step.edit);
          } else moveClock(app, step);
          await app.settled();
          compare();
        }
      },
    ),
  ));

test('an event agrees with a recount of the ticks made while their days were open', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 31 }),
      fc.array(
        fc.oneof(
          clockStep,
          fc.record({ ago: fc.integer({ min: -1, max: 3 }), done: fc.boolean() }),
        ),
        {
          minLength: 10,
          maxLength: 50,
        },
      ),
      dayEnd,
      async (joinDay, steps, hour) => {
        process.env.TZ = ZONES[0];
        const app = await openWithDayEnd(`${plusDays('2027-12-31', joinDay)}T08:00`, hour);
        const { id } = await joinEvent(app);
        const joinedOn = app.today();
        const required = upTo(31).filter((day) => day >= joinDay);
        const ticked = new Set();
        for (const step of steps) {
          if (!('ago' in step)) moveClock(app, step);
          await app.settled();
          if (plusDays(localDay(app.clock.now()), 1) < joinedOn) continue;
          let today = joinDay;
          while (plusDays('2027-12-31', today) < localDay(app.clock.now())) today++;
          if ('ago' in step) {
            const day = today - step.ago;
            await tickTask(app, id, day, step.done);
            const open = upTo(31).includes(day) && step.ago >= 0 && step.ago <= 2;
            if (open) ticked[step.done ? 'add' : 'delete'](day);
          }
          expect(runStatus(app, 'seasonal')).toMatchObject({
            count: ticked.size,
            taskCount: new Set([...required, ...ticked]).size,
            state: required.every((day) => ticked.has(day))
              ? 'completed'
              : today > 33
                ? 'failed'
                : 'active',
          });
        }
      },
    ),
  ));
