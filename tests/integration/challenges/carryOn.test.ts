import { describe, expect, test } from 'vitest';
import { carryOn, closeRun, startGame } from '@/application/challenges/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import { gameItems } from '@/application/challenges/wonItems';
import { logOne } from '@/application/logging/commands';
import { isSummaryDue } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { runSchema } from '@/domain/schemas/run';
import { daysMarked } from '@/domain/challenges/game';
import {
  closedRun,
  KITCHEN,
  offersCarryOn,
  pastCounts,
  personalBest,
  playGame,
  receive,
  runStatus,
  storedRun,
  upTo,
} from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const game = (app) => runStatus(app, 'minimalist30');
const waitingGame = (app) => currentRuns(app).find(({ resumeDay }) => resumeDay);
const daysMet = ({ marks }) => daysMarked(marks, 'met').length;
const log = (app, day, quantity) => addItems(app, [{ day, quantity }]);

/** Days 1 to 3 were met from 1 January. */
async function lapsedGame(now = '2027-01-25T10:00') {
  const app = await openTestApp({ now });
  return { app, ...(await playGame(app, '2027-01-01', [1, 2, 3])) };
}

test.each(['2027-01-05', '2027-01-25', '2029-06-01'])(
  'carrying on on %s makes that day 4, and the missed days leave the grid',
  async (today) => {
    const { app, id } = await lapsedGame(`${today}T10:00`);
    expect([waitingGame(app).resumeDay, isSummaryDue(game(app))]).toEqual([4, false]);
    logOne(app);
    await Promise.all([carryOn(app, id), carryOn(app, id)]);
    logOne(app);
    expect(game(app)).toMatchObject({ unofficial: true, live: true, day: 4, todayCount: 2 });
    expect(game(app).marks.slice(0, 5)).toEqual(['met', 'met', 'met', 'today', 'ahead']);
    expect(waitingGame(app)).toBeUndefined();
    expect(runSchema.parse(await storedRun(app, id)).resumes).toEqual([{ day: 4, date: today }]);
    expect((await startGame(app)).id).toBe(id);
  },
);

test('a game that was carried on asks again at its next miss, and finishes unofficially', async () => {
  const { app, id } = await lapsedGame();
  await carryOn(app, id);
  await log(app, '2027-01-25', 4);
  await app.wakeAt('2027-02-10T10:00');
  expect([game(app).waiting, game(app).resumeDay]).toEqual([true, 5]);
  await carryOn(app, id);
  await app.wakeAt('2027-03-07T10:00');
  const rest = upTo(30).slice(4);
  const dayOf = (day) => addDays('2027-02-10', day - 5);
  await addItems(
    app,
    rest.map((day) => ({ day: dayOf(day), quantity: 40, categoryId: KITCHEN })),
  );
  expect(game(app)).toMatchObject({
    state: 'completed',
    unofficial: true,
    count: 465,
    resumeDay: null,
  });
  expect(isSummaryDue(game(app))).toBe(true);

  await startGame(app);
  const closed = await closedRun(app, id);
  expect(await personalBest(app, 'minimalist30')).toBe(465);
  const won = await app.store.read((tables) => gameItems(closed, tables));
  expect(won.map(({ categoryId }) => categoryId)).toEqual(
    upTo(465).map((nth) => (nth > 10 ? KITCHEN : null)),
  );
});

test('days met after a miss stay met, and the game goes on after the last of them', async () => {
  const app = await openTestApp({ now: '2027-02-02T10:00' });
  const { id } = await playGame(app, '2027-01-01', upTo(12).with(1, 0));
  expect(game(app)).toMatchObject({ state: 'failed', waiting: true, resumeDay: 13 });
  expect([daysMet(game(app)), await pastCounts(app)]).toEqual([11, []]);
  await carryOn(app, id);
  expect([game(app).live, game(app).day, daysMet(game(app))]).toEqual([true, 13, 11]);
});

test('what was logged towards a day still counts when it is carried on', async () => {
  const app = await openTestApp({ now: '2027-02-06T10:00' });
  const { id } = await playGame(app, '2027-01-01', [...upTo(29), 20]);
  await carryOn(app, id);
  expect(game(app)).toMatchObject({ live: true, day: 30, todayCount: 20 });
  logOne(app, { quantity: 10 });
  expect(game(app)).toMatchObject({ state: 'completed', count: 465 });
});

test('a stopped game follows items dated up to the stop, and none after it', async () => {
  const app = await openTestApp({ now: '2027-01-07T10:00' });
  const { id } = await playGame(app, '2027-01-01', upTo(5));
  await closeRun(app, id);
  await app.wakeAt('2027-01-08T10:00');
  await log(app, '2027-01-08', 8);
  const stopped = await closedRun(app, id);
  expect([daysMet(stopped), stopped.marks.slice(6)]).toEqual([5, Array(24).fill('ahead')]);
  await log(app, '2027-01-06', 6);
  expect([daysMet(await closedRun(app, id)), game(app)]).toEqual([6, undefined]);
});

test('a replaced game keeps its days, and can be carried on once its slot is free', async () => {
  const app = await openTestApp({ now: '2027-01-13T10:00' });
  const { id } = await playGame(app, '2027-01-01', upTo(12).with(2, 0));
  const next = await startGame(app, id);
  await app.wakeAt('2027-01-13T11:00');
  await log(app, '2027-01-13', 13);
  await carryOn(app, id);
  expect([daysMet(await closedRun(app, id)), game(app).run.id]).toEqual([11, next.id]);
  await closeRun(app, next.id);
  expect(await offersCarryOn(app, id)).toBe(true);
  await carryOn(app, id);
  expect(currentRuns(app)).toMatchObject([{ run: { id }, live: true, day: 13 }]);
});

test('a waiting game gives way to one that another device has started since', async () => {
  const { app, id } = await lapsedGame('2027-01-26T10:00');
  const pad = await openTestApp({ now: '2027-01-25T10:00' });
  const started = await playGame(pad, '2027-01-25', [1]);
  await receive(app, pad);
  expect(waitingGame(app)).toBeUndefined();
  await carryOn(app, id);
  expect(currentRuns(app).filter(({ live }) => live)).toMatchObject([{ run: { id: started.id } }]);
});

describe('a repair', () => {
  test.each([0, 4])(
    'makes the run official, and its next miss halts it (%i logged today)',
    async (today) => {
      const app = await openTestApp({ now: '2027-01-04T10:00' });
      const { id } = await playGame(app, '2027-01-01', [1, 2, 0, today]);
      await carryOn(app, id);
      expect(game(app)).toMatchObject({ unofficial: true, live: true });
      await log(app, '2027-01-03', 3);
      expect(game(app)).toMatchObject({ unofficial: false, state: 'active', day: 4 });
      await app.wakeAt('2027-01-06T10:00');
      expect(game(app)).toMatchObject({ waiting: true, resumeDay: today ? 5 : 4 });
    },
  );

  test('takes back no day that was met since carrying on', async () => {
    const { app, id } = await lapsedGame('2027-01-05T10:00');
    await carryOn(app, id);
    await app.wakeAt('2027-01-07T10:00');
    await addItems(
      app,
      [4, 5, 6].map((day) => ({ day: `2027-01-0${day + 1}`, quantity: day })),
    );
    await log(app, '2027-01-04', 4);
    expect(game(app)).toMatchObject({ live: true, day: 6, count: 21 });
  });
});

describe('on two devices', () => {
  async function both() {
    const { app: phone, id } = await lapsedGame();
    const pad = await openTestApp({ now: '2027-01-27T10:00' });
    await receive(pad, phone);
    await carryOn(phone, id);
    await phone.wakeAt('2027-01-27T10:00');
    await log(phone, '2027-01-25', 4);
    await log(phone, '2027-01-26', 5);
    return { phone, pad, id };
  }

  async function exchange(phone, pad, id) {
    await receive(phone, pad);
    await receive(pad, phone);
    expect(await storedRun(pad, id)).toEqual(await storedRun(phone, id));
  }

  test('carrying on from an old copy costs no day that the other has met', async () => {
    const { phone, pad, id } = await both();
    await carryOn(pad, id);
    await exchange(phone, pad, id);
    expect(game(pad)).toMatchObject({ live: true, day: 6, count: 15 });
  });

  test('a later stop wins, and keeps the days that the other has met', async () => {
    const { phone, pad, id } = await both();
    await closeRun(pad, id);
    await exchange(phone, pad, id);
    expect([game(phone), await pastCounts(phone)]).toEqual([undefined, [15]]);
  });

  test('carrying on wins over an earlier stop that it had not heard of', async () => {
    const { app: phone, id } = await lapsedGame();
    const pad = await openTestApp({ now: '2027-01-20T10:00' });
    await receive(pad, phone);
    await closeRun(pad, id);
    await carryOn(phone, id);
    await exchange(phone, pad, id);
    expect(game(phone)).toMatchObject({ live: true, day: 4 });
  });
});
