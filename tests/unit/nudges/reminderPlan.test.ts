import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCalendar } from '@/domain/calendar';
import { emptyCounts } from '@/domain/challenges/counts';
import { RULES } from '@/domain/challenges/rules';
import { addDays, daysBetween } from '@/domain/days';
import { planReminders } from '@/domain/nudges/reminderPlan';

const QUARTER = 15 * 60_000;
const HOUR = 4 * QUARTER;

const ZONES = ['Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu'];
/** Each is shortly before a clock change in one of the zones. */
const STARTS = ['2027-03-08', '2027-03-24', '2027-09-28', '2027-10-27', '2027-12-26'];

function offsetIn(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const known = new Map();
  return (moment) => {
    const quarter = Math.floor(moment / QUARTER);
    if (!known.has(quarter)) {
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])?(\d+)?:?(\d+)?/.exec(
        format.format(moment),
      );
      known.set(quarter, (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes)) * 60_000);
    }
    return known.get(quarter);
  };
}
const OFFSETS = Object.fromEntries(ZONES.map((zone) => [zone, offsetIn(zone)]));

const worlds = fc.record({
  zone: fc.constantFrom(...ZONES),
  start: fc.constantFrom(...STARTS),
  quarters: fc.nat(7 * 96),
  dayEndHour: fc.nat(5),
  reminderMinute: fc.oneof(fc.nat(95), fc.nat(16)).map((quarter) => quarter * 15),
  dailyReminder: fc.nat(9).map(Boolean),
  sprintReminder: fc.boolean(),
  // Days are counted from today. Travelling west leaves items and reminders on tomorrow.
  piles: fc.array(fc.record({ on: fc.integer({ min: -3, max: 1 }), quantity: fc.nat(4) }), {
    maxLength: 4,
  }),
  remindedOn: fc.subarray([-1, 0, 1]),
  game: fc.option(fc.record({ age: fc.nat(33), shortBy: fc.nat(3), carriedOn: fc.boolean() }), {
    freq: 3,
  }),
  event: fc.option(fc.record({ age: fc.nat(15), tickedToday: fc.boolean() }), { freq: 2 }),
  sprintLeft: fc.option(fc.integer({ min: -300, max: 600 })),
});

/** Lays a world out as dates, totals and runs. */
function lay(world) {
  const offset = OFFSETS[world.zone];
  const now = Date.parse(world.start) + world.quarters * QUARTER + 60_000;
  const today = new Date(now + offset(now) - world.dayEndHour * HOUR).toISOString().slice(0, 10);
  const days = {};
  const log = (day, quantity) => (days[day] = (days[day] ?? 0) + quantity);
  for (const { on, quantity } of world.piles) log(addDays(today, on), quantity);

  const runs = [];
  const add = (type, age, fields) =>
    runs.push({
      id: type,
      type,
      startDay: addDays(today, -age),
      startedAt: now - age * 24 * HOUR - HOUR,
      completedDays: [],
      tickedAt: {},
      resumes: [],
      endsAt: null,
      closedAt: null,
      ...fields,
    });
  const { game, event, sprintLeft } = world;
  if (game) {
    const carriedOn = game.carriedOn && game.age < 30;
    add('minimalist30', game.age, {
      resumes: carriedOn ? [{ day: game.age + 1, date: today }] : [],
    });
    for (let day = 1; day <= Math.min(30, game.age + 1 - game.shortBy); day++) {
      log(addDays(today, day - 1 - game.age), day);
    }
  }
  if (event) {
    const completedDays = event.tickedToday && event.age < 14 ? [event.age + 1] : [];
    add('seasonal', event.age, {
      target: 14,
      endDay: addDays(today, 13 - event.age),
      completedDays,
    });
  }
  if (sprintLeft !== null) add('sprint', 0, { endsAt: now + sprintLeft * 1000 });
  return { ...world, offset, now, today, days, runs };
}

function naiveNeed({ days, runs }, day) {
  const logged = days[day] ?? 0;
  const game = runs.find(({ type }) => type === 'minimalist30');
  const event = runs.find(({ type }) => type === 'seasonal');
  let waiting = null;
  if (game) {
    const number = daysBetween(game.startDay, day) + 1;
    const met = (one) => (days[addDays(game.startDay, one - 1)] ?? 0) >= one;
    const all = Array.from({ length: 30 }, (_, at) => at + 1);
    const from = game.resumes[0]?.day ?? 1;
    const missed = all.some((one) => from <= one && one < number && !met(one));
    const next = (all.findLast(met) ?? 0) + 1;
    if (next <= 30 && missed) waiting = { kind: 'waitingGame', day: Math.min(next, number) };
    else if (next <= 30 && !met(number))
      return { kind: 'gameDay', day: number, left: number - logged };
  }
  if (event && day <= event.endDay) {
    const ticked = event.completedDays.includes(daysBetween(event.startDay, day) + 1);
    return ticked ? null : { kind: 'task' };
  }
  return logged ? null : (waiting ?? { kind: 'oneThing' });
}

/** Watches a wall clock. A time that the clocks skip comes as if they had not been changed. */
function naiveTime({ offset, dayEndHour, reminderMinute }, day) {
  const date = reminderMinute < dayEndHour * 60 ? addDays(day, 1) : day;
  const wanted = Date.parse(date) + reminderMinute * 60_000;
  const moments = Array.from({ length: 112 }, (_, step) => wanted + (step - 56) * QUARTER);
  return (
    moments.find((moment) => moment + offset(moment) === wanted) ??
    moments.find((moment) => moment + offset(moment - 3 * HOUR) === wanted)
  );
}

/** Lives through a fortnight with the app closed, counting the reminders that go unanswered. */
function naiveDaily(world) {
  const sent = [];
  for (let ahead = 0; ahead <= 14 && world.dailyReminder; ahead++) {
    const day = addDays(world.today, ahead);
    const quietFor = sent.length ? daysBetween(sent.at(-1).day, day) : Infinity;
    const faded =
      sent.length === 5 ||
      (sent.length === 4 && quietFor < 7) ||
      (sent.length === 3 && quietFor < 4);
    const at = naiveTime(world, day);
    const need = naiveNeed(world, day);
    if (need && !faded && at > world.now && !world.remindedOn.includes(ahead))
      sent.push({ day, at, need });
  }
  return sent.map((one) => ({ ...one, last: one === sent.at(-1) }));
}

async function plan(world) {
  const { now, today, days, offset, dayEndHour } = world;
  const reader = {
    gameTotals: async ({ startDay: from }, to) =>
      Object.fromEntries(Object.entries(days).filter(([day]) => from <= day && day <= to)),
    sprintCount: async () => 0,
    bestSprint: async () => 0,
    ofEvent: async () => [],
  };
  const runs = await Promise.all(
    world.runs.map(async (run) => ({
      ...emptyCounts(run),
      ...(await RULES[run.type].readCounts(run, reader)),
    })),
  );
  return planReminders({
    now,
    calendar: createCalendar(offset, () => dayEndHour),
    settings: world,
    tally: { days, runs },
    reminded: world.remindedOn.map((ahead) => addDays(today, ahead)),
  });
}

test('the plan equals a naive one, for any history, clock, zone and day end', async () => {
  const kinds = new Set();
  await fc.assert(
    fc.asyncProperty(worlds.map(lay), async (world) => {
      const { daily, sprint } = await plan(world);
      expect(daily).toEqual(naiveDaily(world));
      daily.forEach(({ need }) => kinds.add(need.kind));
      const running = world.sprintReminder && world.sprintLeft > 0;
      const at = world.now + Math.max(2, world.sprintLeft) * 1000;
      expect(sprint).toEqual(running ? { runId: 'sprint', at } : null);
    }),
    { seed: 14, numRuns: 1000 },
  );
  expect([...kinds].sort()).toEqual(['gameDay', 'oneThing', 'task', 'waitingGame']);
});

const QUIET = {
  zone: 'America/New_York',
  start: '2027-03-12',
  quarters: 60,
  dayEndHour: 0,
  reminderMinute: 18 * 60,
  dailyReminder: true,
  piles: [],
  remindedOn: [],
  sprintLeft: null,
};

const timesOf = async (world) =>
  (await plan(lay({ ...QUIET, ...world }))).daily.map(({ at }) =>
    new Date(at).toISOString().slice(5, 16),
  );

test('three come a day apart at the same local time, two more far apart, and then none', async () => {
  expect(await timesOf({})).toEqual([
    '03-12T23:00',
    '03-13T23:00',
    '03-14T22:00',
    '03-18T22:00',
    '03-25T22:00',
  ]);
});

test('with a day that ends at 3 am, 1 am is its last night, and a thing logged spares it', async () => {
  const late = { dayEndHour: 3, reminderMinute: 60 };
  expect((await timesOf(late))[0]).toBe('03-13T06:00');
  expect((await timesOf({ ...late, piles: [{ on: 0, quantity: 1 }] }))[0]).toBe('03-14T06:00');
});
