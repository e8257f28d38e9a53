import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import {
  continueUnofficially,
  joinEvent,
  pickUpGame,
  stopGame,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { logOne } from '@/application/logging';
import { editRecords } from '@/application/records';
import { attackKitchen, KITCHEN, runStatus, upTo } from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const MINUTE = 60_000;
const ZONES = ['Europe/London', 'America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
/** Shortly before the new year, a leap day, and clock changes in each direction. */
const STARTS = ['2027-12-29T23:55', '2028-02-27T12:00', '2027-03-12T23:00', '2027-10-29T09:00'];

// The recount keeps its own calendar, and shares no code with the engine.
let dayEndHour = 0;
function localDay(moment) {
  const date = new Date(moment).toLocaleDateString('sv');
  return new Date(moment).getHours() < dayEndHour ? plusDays(date, -1) : date;
}
async function openWithDayEnd(now, hour) {
  const app = await openTestApp({ now });
  await saveSettings(app, { dayEndHour: (dayEndHour = hour) });
  return app;
}
const dayEnd = fc.constantFrom(0, 0, 1, 3, 5);
function plusDays(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1, date + count)).toISOString().slice(0, 10);
}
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

function moveClock(app, step) {
  if (step.zone) process.env.TZ = step.zone;
  else app.clock.set(app.clock.now() + step.minutes * MINUTE);
}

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

/** The game as a person would keep it on paper: thirty dates, rewritten on picking up. */
function paperGame(startDay) {
  const dates = upTo(30).map((day) => plusDays(startDay, day - 1));
  const totals = {};
  const isMet = (day) => (totals[dates[day - 1]] ?? 0) >= day;
  let [pickedUp, stopped, excused] = [false, false, []];

  function read(today) {
    const missed = upTo(30).filter((day) => !isMet(day) && dates[day - 1] < today);
    const going = missed.length === 0 || missed.some((day) => excused.includes(dates[day - 1]));
    const scored = going ? upTo(30) : upTo(missed[0]);
    const won = upTo(30).every(isMet);
    const open = missed.length > 0 && (going ? !isMet(30) : !stopped);
    return {
      dates: [...dates],
      state: missed.length > 0 || pickedUp ? 'failed' : won ? 'completed' : 'active',
      live: going && today <= dates[29] && !isMet(30),
      count: scored.reduce((all, day) => all + Math.min(day, totals[dates[day - 1]] ?? 0), 0),
      resumeDay: open ? missed[0] : null,
      canKeepGoing: open && !going && (today <= dates[29] || isMet(30)),
    };
  }

  return {
    read,
    dates,
    log: (date, count) => (totals[date] = (totals[date] ?? 0) + count),
    pickUp(today) {
      const { resumeDay } = read(today);
      if (resumeDay === null) return;
      for (let day = resumeDay; day <= 30; day++) dates[day - 1] = plusDays(today, day - resumeDay);
      pickedUp = true;
    },
    keepGoing(today) {
      if (read(today).canKeepGoing) excused = dates.filter((date) => date < today);
    },
    stop(today) {
      stopped ||= read(today).canKeepGoing;
      return stopped;
    },
  };
}

const gameSteps = (late) =>
  fc.array(
    fc.oneof(
      { weight: 6, arbitrary: fc.record({ play: fc.constantFrom(0, 0, 0, 0, 3, -1) }) },
      { weight: 2, arbitrary: fc.record({ hours: fc.oneof(fc.nat(50), fc.nat(1200)) }) },
      { weight: 3, arbitrary: fc.constantFrom({ pickUp: true }) },
      fc.constantFrom({ keepGoing: true }, { keepGoing: true }, { stop: true }),
      { weight: 2, arbitrary: fc.record({ late, quantity }) },
    ),
    { minLength: 20, maxLength: 70 },
  );

/** Takes one step. `play` meets today's target, give or take, and then lets the day pass. */
async function takeStep(app, id, step, log) {
  const { day } = runStatus(app, 'minimalist30');
  if (day + step.play > 0) await log(app.today(), day + step.play);
  if (step.pickUp) await pickUpGame(app, id);
  if (step.keepGoing) await continueUnofficially(app, id);
  moveClock(app, { minutes: 60 * ('play' in step ? 24 : (step.hours ?? 0)) });
  await app.settled();
}

test('a game that lapses, is picked up, kept going or stopped agrees with one kept on paper', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      fc.constantFrom(...STARTS, '2027-03-13T01:30'),
      dayEnd,
      gameSteps(fc.nat(29)),
      async (zone, start, hour, steps) => {
        process.env.TZ = zone;
        const app = await openWithDayEnd(start, hour);
        const { id } = await startGame(app);
        const paper = paperGame(localDay(app.clock.now()));
        const log = (day, count) =>
          paper.log(day, count) && addItems(app, [{ day, quantity: count }]);

        for (const step of steps) {
          const today = localDay(app.clock.now());
          if (step.pickUp) paper.pickUp(today);
          if (step.keepGoing) paper.keepGoing(today);
          if (paper.dates[step.late] <= today) await log(paper.dates[step.late], step.quantity);
          if (step.stop && paper.stop(today)) {
            await stopGame(app, id);
            expect(runStatus(app, 'minimalist30')?.resumeDay ?? null).toBeNull();
            return;
          }
          await takeStep(app, id, step, log);
          const right = paper.read(localDay(app.clock.now()));
          expect(runStatus(app, 'minimalist30')).toMatchObject(right);
        }
      },
    ),
    { numRuns: 60 },
  ));

test('an item that arrives late, on any date, never sets a picked-up game back', () =>
  fc.assert(
    fc.asyncProperty(gameSteps(fc.nat(12)), async (steps) => {
      process.env.TZ = ZONES[0];
      const app = await openWithDayEnd('2027-01-01T10:00', 0);
      const { id } = await startGame(app);
      const log = (day, count) => addItems(app, [{ day, quantity: count }]);
      const game = () => runStatus(app, 'minimalist30');
      const daysInARow = () => [...game().marks, 'end'].findIndex((mark) => mark !== 'met');

      for (const step of steps) {
        const before = daysInARow();
        const date = plusDays('2027-01-01', step.late ?? 0);
        if (step.quantity && date <= app.today()) await log(date, step.quantity);
        await takeStep(app, id, step, log);
        expect(daysInARow()).toBeGreaterThanOrEqual(before);
        expect(game().dates).toEqual([...new Set(game().dates)].sort());
      }
    }),
    { numRuns: 60 },
  ));
