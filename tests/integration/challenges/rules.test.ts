import { describe, expect, test } from 'vitest';
import {
  carryOn,
  closeRun,
  joinEvent,
  startGame,
  startSprint,
  tickTask,
  undoSprintTap,
} from '@/application/challenges/commands';
import { logItem, logOne, undoLog } from '@/application/logging/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { attackForm } from '@/domain/challenges/attackForm';
import { secondsLeft } from '@/domain/challenges/sprint';
import { isSummaryDue } from '@/domain/challenges/status';
import { checkForm } from '@/domain/forms';
import { runSchema } from '@/domain/schemas/run';
import { deleteLabel } from '@/application/catalog/commands';
import {
  attackKitchen,
  closedRun,
  KITCHEN,
  offersCarryOn,
  personalBest,
  playGame,
  runStatus,
  startAllFour,
  upTo,
} from '../../support/challenges';
import { failCommits } from '../../support/nodeSql';
import { addItems, openTestApp } from '../../support/testApp';

test('one tap advances a sprint, the game and an attack before it is stored', async () => {
  const app = await openTestApp();
  await startAllFour(app);
  logOne(app, { categoryId: KITCHEN });
  const counts = () =>
    app.liveState.getState().tally.runs.map(({ run }) => runStatus(app, run.type).count);
  expect(counts()).toEqual([1, 1, 0, 1]);
  const { tally } = await app.settled();
  expect(counts()).toEqual([1, 1, 0, 1]);
  tally.runs.forEach(({ run }) => runSchema.parse(run));
});

test.each([startSprint, startGame, attackKitchen, joinEvent])(
  'a double tap makes one run (%#)',
  async (start) => {
    const app = await openTestApp();
    const [first, second] = await Promise.all([start(app), start(app)]);
    expect(second.id).toBe(first.id);
    expect(await app.sql.query('SELECT id FROM runs')).toHaveLength(1);
  },
);

describe('a sprint', () => {
  test('counts quantities until just before 600 s, and survives a restart', async () => {
    let app = await openTestApp();
    const { id } = await startSprint(app);
    await logItem(app, { quantity: 3 });
    app.clock.set('2027-01-06T10:09:59.999');
    logOne(app);
    app.clock.set('2027-01-06T10:10');
    logOne(app);
    await app.settled();
    app = await app.restart();
    expect(runStatus(app, 'sprint')).toMatchObject({ state: 'completed', count: 4 });
    await closeRun(app, id);
    await closeRun(app, id);
    expect(await closedRun(app, id)).toMatchObject({ state: 'completed', count: 4 });
    await startSprint(app);
    expect(runStatus(app, 'sprint').best).toBe(4);
  });

  test('takes back only its own taps, and sets no best when abandoned', async () => {
    const app = await openTestApp();
    logOne(app);
    const { id } = await startSprint(app);
    logOne(app);
    await undoSprintTap(app, id);
    await undoSprintTap(app, id);
    expect((await app.settled()).tally.total).toBe(1);
    logOne(app);
    await closeRun(app, id);
    expect(await personalBest(app, 'sprint')).toBe(0);
  });

  test('ends without a summary when nothing was done', async () => {
    const app = await openTestApp();
    await startSprint(app);
    await app.wakeAt('2027-01-06T10:10');
    const sprint = runStatus(app, 'sprint');
    expect([sprint.live, isSummaryDue(sprint)]).toEqual([false, false]);
  });

  test('never shows more than 10:00 or less than 0:00', () => {
    const times = [-9e9, 0, 1, 1000, 599_999, 600_000, 9e9];
    expect(times.map((now) => secondsLeft(600_000, now))).toEqual([600, 600, 600, 599, 1, 0, 0]);
  });
});

describe('the game', () => {
  const game = (app) => runStatus(app, 'minimalist30');

  test('counts earlier items on day 1, and carries no surplus', async () => {
    const app = await openTestApp();
    await addItems(app, [{ quantity: 9 }]);
    await startGame(app);
    await app.wakeAt('2027-01-07T23:59');
    expect(game(app)).toMatchObject({ state: 'active', day: 2, todayCount: 0, count: 1 });
    await app.wakeAt('2027-01-08T00:00');
    expect(game(app).marks.slice(0, 4)).toEqual(['met', 'missed', 'today', 'ahead']);
    expect(game(app)).toMatchObject({ state: 'failed', live: false });
  });

  test('is on day 3 after the clocks change in New York', async () => {
    process.env.TZ = 'America/New_York';
    const app = await openTestApp({ now: '2027-03-13T12:00' });
    await startGame(app);
    await app.wakeAt('2027-03-15T00:30');
    expect(game(app).day).toBe(3);
  });

  test('misses no day on a flight west', async () => {
    const app = await openTestApp({ now: '2027-01-06T00:30' });
    await playGame(app, '2027-01-05', [1, 2]);
    process.env.TZ = 'America/Los_Angeles';
    expect(game(app)).toMatchObject({ state: 'active', day: 1, count: 3 });
  });

  test('follows late and deleted items after it was replaced', async () => {
    const app = await openTestApp();
    const { id } = await playGame(app, '2027-01-04', [1, 1]);
    await startGame(app, id);
    const [late] = await addItems(app, [{ day: '2027-01-05' }]);
    expect(await closedRun(app, id)).toMatchObject({ state: 'abandoned', count: 3 });
    await deleteRecords(app, 'item', [late.id]);
    expect(await closedRun(app, id)).toMatchObject({ state: 'failed', count: 2 });
  });

  test('waits for a choice after a miss, also once its days are over', async () => {
    const app = await openTestApp({ now: '2027-02-02T23:59' });
    await playGame(app, '2027-01-04', upTo(28));
    expect([game(app).waiting, isSummaryDue(game(app))]).toEqual([true, false]);
    await app.wakeAt('2027-02-03T00:00');
    expect([game(app).waiting, isSummaryDue(game(app))]).toEqual([true, false]);
  });

  test('holds its slot while unofficial, and finishes unofficially', async () => {
    const app = await openTestApp({ now: '2027-02-02T10:00' });
    const { id } = await playGame(app, '2027-01-04', [0, ...upTo(29).slice(1), 29]);
    await carryOn(app, id);
    expect((await startGame(app)).id).toBe(id);
    logOne(app);
    expect(isSummaryDue(game(app))).toBe(true);
    await closeRun(app, id);
    expect(await closedRun(app, id)).toMatchObject({
      state: 'completed',
      unofficial: true,
      count: 464,
    });
    await addItems(app, [{ day: '2027-01-04' }]);
    expect(await closedRun(app, id)).toMatchObject({ unofficial: false, count: 465 });
  });
});

describe('an attack', () => {
  const attack = (app) => runStatus(app, 'categoryAttack');

  test('counts what is moved into its category, if dated since the start', async () => {
    const app = await openTestApp();
    const before = await addItems(app, [{ quantity: 7 }, { categoryId: KITCHEN }]);
    app.clock.set('2027-01-06T11:00');
    await attackKitchen(app, 20, '2027-01-09');
    const since = await addItems(app, [{ quantity: 3 }]);
    const ids = [before[0].id, since[0].id];
    await editRecords(app, 'item', ids, () => ({ categoryId: KITCHEN }));
    expect(attack(app)).toMatchObject({
      count: 3,
      itemsLeft: 17,
      pace: { daysLeft: 4, perDay: 5 },
    });
  });

  test('has the whole of its last day, and no more', async () => {
    const app = await openTestApp();
    await attackKitchen(app, 5, '2027-01-06');
    await app.wakeAt('2027-01-06T23:59:59');
    await logItem(app, { categoryId: KITCHEN, quantity: 4 });
    await app.wakeAt('2027-01-07T08:00');
    await logItem(app, { categoryId: KITCHEN });
    expect(attack(app)).toMatchObject({ state: 'failed', count: 4 });
    await logItem(app, { categoryId: KITCHEN, day: '2027-01-06' });
    expect(attack(app).state).toBe('completed');
  });

  test('reopens when its winning pile is undone', async () => {
    const app = await openTestApp();
    await attackKitchen(app);
    await undoLog(app, (await logItem(app, { categoryId: KITCHEN, quantity: 5 })).id);
    expect(attack(app).state).toBe('active');
  });

  test('loses its win and its best to a correction, and can then be carried on', async () => {
    const app = await openTestApp();
    const { id } = await attackKitchen(app, 20);
    logOne(app, { categoryId: KITCHEN });
    logOne(app, { categoryId: KITCHEN });
    const pile = await logItem(app, { categoryId: KITCHEN, quantity: 55 });
    await closeRun(app, id);
    expect(await personalBest(app, 'categoryAttack')).toBe(57);
    expect(await offersCarryOn(app, id)).toBe(false);

    await app.wakeAt('2027-01-06T11:00');
    await logItem(app, { categoryId: KITCHEN });
    await editRecords(app, 'item', [pile.id], () => ({ quantity: 5 }));
    expect(await closedRun(app, id)).toMatchObject({ state: 'abandoned', count: 7, target: 20 });
    expect(await personalBest(app, 'categoryAttack')).toBe(0);
    await carryOn(app, id);
    expect(attack(app)).toMatchObject({ run: { id }, live: true, count: 8 });
  });

  test.each([
    [2, '2027-01-06T12:00', 'abandoned'],
    [5, '2027-01-06T12:00', 'completed'],
    [2, '2027-01-08T12:00', 'failed'],
  ])(
    'with %i items at %s is closed as %s when its category goes',
    async (quantity, time, state) => {
      const app = await openTestApp();
      const { id } = await attackKitchen(app, 5, '2027-01-07');
      await logItem(app, { categoryId: KITCHEN, quantity });
      await editRecords(app, 'category', [KITCHEN], () => ({ name: 'Galley' }));
      app.clock.set(time);
      const now = app.clock.now();
      await deleteLabel(app, 'category', { id: KITCHEN, ids: [KITCHEN] });
      expect(await closedRun(app, id)).toMatchObject({
        state,
        count: quantity,
        run: { categoryName: 'Galley', closedAt: now },
      });
      expect(await offersCarryOn(app, id)).toBe(false);
    },
  );

  test.each(['4', '201', '', '7.5', 'ten'])('refuses a target of "%s"', (target) => {
    const plan = { categoryId: '', target, deadline: '2027-01-05' };
    expect(checkForm(attackForm('2027-01-06'), plan)).toMatchObject({
      problems: {
        categoryId: { code: 'required' },
        target: { code: 'wholeNumber', min: 5, max: 200 },
        deadline: { code: 'pastDay' },
      },
    });
  });
});

describe('an event', () => {
  const season = (app) => runStatus(app, 'seasonal');

  test('joined on day 6 opens days 4 to 6, and a tick adds no item', async () => {
    const app = await openTestApp();
    const { id } = await joinEvent(app);
    for (const day of [3, 4, 5, 6, 7]) await tickTask(app, id, day);
    await tickTask(app, id, 5, false);
    await app.wakeAt('2027-01-07T00:00');
    await tickTask(app, id, 4, false);
    expect(season(app)).toMatchObject({ run: { completedDays: [4, 6] }, taskCount: 27 });
    expect(app.liveState.getState().tally.total).toBe(0);
  });

  test('cannot be joined outside its window, and stays for two days after it', async () => {
    const app = await openTestApp({ now: '2027-01-31T23:00' });
    const { id } = await joinEvent(app);
    await tickTask(app, id, 30);
    await app.wakeAt('2027-02-02T23:59');
    expect(season(app)).toMatchObject({ state: 'active', openDays: [31] });
    expect(await joinEvent(app)).toBeNull();
    await app.wakeAt('2027-02-03T00:00');
    expect(season(app)).toMatchObject({ live: false, count: 1, taskCount: 2 });
  });
});

test('a sprint’s result includes taps that storage had refused', async () => {
  const app = await openTestApp();
  const { id } = await startSprint(app);
  app.sql.before = failCommits;
  logOne(app);
  await app.clock.advance(1000);
  app.sql.before = undefined;
  app.clock.set('2027-01-06T10:11');
  await closeRun(app, id);
  expect(await closedRun(app, id)).toMatchObject({ state: 'completed', count: 1 });
});
