import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  carryOn,
  closeRun,
  joinEvent,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { logOne } from '@/application/logging/commands';
import { editRecords } from '@/application/records';
import { attackKitchen, closedRun, KITCHEN, runStatus, upTo } from '../../support/challenges';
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

function recount(items, { startedAt, startDay, deadline, target }, now, today = localDay(now)) {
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
      count: days.reduce((total, { counted }) => total + counted, 0),
      day: Math.min(30, days.filter(({ past }) => past).length + 1),
      state: days[29].met
        ? 'completed'
        : days.some(({ met, past }) => past && !met)
          ? 'failed'
          : 'active',
    },
    categoryAttack: {
      count: attacked,
      state: attacked >= target ? 'completed' : today > deadline ? 'failed' : 'active',
    },
  };
}

/** A closing comes after every item that is there, but for those of a clock that was days ahead. */
function closingAt(items, now) {
  const today = localDay(now);
  const last = items
    .filter(({ deleted, day }) => !deleted && day <= plusDays(today, 1))
    .sort((a, b) => a.day.localeCompare(b.day) || a.removedAt - b.removedAt)
    .at(-1);
  return { at: Math.max(now, last?.removedAt ?? 0), day: last?.day > today ? last.day : today };
}

function countedBy(type, items, closing) {
  if (!closing || type === 'sprint') return items;
  const { at, day } = closing;
  return items.filter(
    (item) =>
      (item.removedAt <= at && item.day <= plusDays(day, 2)) || (item.backdated && item.day <= day),
  );
}

function recountClosed(type, items, plan, closing) {
  const right = recount(countedBy(type, items, closing), plan, closing.at, closing.day)[type];
  return { ...right, state: right.state === 'active' ? 'abandoned' : right.state };
}

// Carrying a game on moves its dates, which the paper game follows.
const decisionStep = fc.oneof(
  fc.record({ close: fc.constantFrom('sprint', 'minimalist30', 'categoryAttack') }),
  fc.record({ reopen: fc.constantFrom('sprint', 'categoryAttack') }),
);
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

test('sprint, game and attack agree with a recount, open or closed, before and after each tap is stored', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      fc.constantFrom(...STARTS),
      fc.record({ target: fc.integer({ min: 5, max: 40 }), days: fc.nat(6) }),
      fc.array(fc.oneof(clockStep, itemStep, itemStep, decisionStep), {
        minLength: 10,
        maxLength: 40,
      }),
      dayEnd,
      async (zone, start, { target, days }, steps, hour) => {
        process.env.TZ = zone;
        const app = await openWithDayEnd(start, hour);
        const startedAt = app.clock.now();
        const startDay = localDay(startedAt);
        const plan = { startedAt, startDay, target, deadline: plusDays(startDay, days) };
        const runs = {
          sprint: await startSprint(app),
          minimalist30: await startGame(app),
          categoryAttack: await attackKitchen(app, target, plan.deadline),
        };
        const [items, closings] = [[], {}];
        const hasBegun = (type) =>
          type === 'sprint'
            ? app.clock.now() >= startedAt
            : startDay <= plusDays(localDay(app.clock.now()), 1);
        const compare = () => {
          for (const [type, right] of Object.entries(recount(items, plan, app.clock.now()))) {
            const status = runStatus(app, type);
            if (closings[type]) expect(status).toBeUndefined();
            else
              expect(status).toMatchObject(
                hasBegun(type) ? right : { upcoming: true, count: right.count },
              );
          }
        };

        for (const step of steps) {
          const now = app.clock.now();
          if ('daysAgo' in step) {
            const { daysAgo, ...details } = step;
            const item = logOne(app, { ...details, day: plusDays(localDay(now), -daysAgo) });
            const inTime = !closings.sprint && hasBegun('sprint') && now < startedAt + 10 * MINUTE;
            items.push({ ...item, duringSprint: inTime && daysAgo === 0, backdated: daysAgo > 0 });
            compare();
          } else if ('edit' in step) {
            const item = items[step.which % items.length];
            if (item) await editRecords(app, 'item', [item.id], () => step.edit);
            if (item) Object.assign(item, step.edit);
          } else if (step.close) {
            closings[step.close] ??= closingAt(items, now);
            await closeRun(app, runs[step.close].id);
          } else if (step.reopen) {
            const counted = countedBy(step.reopen, items, closings[step.reopen]);
            const { state } = recount(counted, plan, now)[step.reopen];
            if (hasBegun(step.reopen) && state === 'active') delete closings[step.reopen];
            await carryOn(app, runs[step.reopen].id);
          } else moveClock(app, step);
          await app.settled();
          compare();
          for (const [type, closing] of Object.entries(closings)) {
            expect(await closedRun(app, runs[type].id)).toMatchObject(
              recountClosed(type, items, plan, closing),
            );
          }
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
