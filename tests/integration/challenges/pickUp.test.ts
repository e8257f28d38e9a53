import { describe, expect, test } from 'vitest';
import { carryOn, closeRun, startGame } from '@/application/challenges/commands';
import { currentRuns } from '@/application/challenges/currentRuns';
import { gameItems } from '@/application/challenges/wonItems';
import { logOne } from '@/application/logging/commands';
import { isSummaryDue } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { runSchema } from '@/domain/schemas/run';
import { KITCHEN, playGame, receive, runStatus, storedRun, upTo } from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const game = (app) => runStatus(app, 'minimalist30');
const gameToPickUp = (app) => currentRuns(app).find(({ resumeDay }) => resumeDay);
const log = (app, day, quantity) => addItems(app, [{ day, quantity }]);

/** Days 1 to 3 were met from 1 January. */
async function lapsedGame(now = '2027-01-25T10:00') {
  const app = await openTestApp({ now });
  return { app, ...(await playGame(app, '2027-01-01', [1, 2, 3])) };
}

test.each(['2027-01-05', '2027-01-25', '2029-06-01'])(
  'picking up on %s makes that day 4, and the missed days leave the grid',
  async (today) => {
    const { app, id } = await lapsedGame(`${today}T10:00`);
    expect([gameToPickUp(app).resumeDay, isSummaryDue(game(app))]).toEqual([4, false]);
    logOne(app);
    await Promise.all([carryOn(app, id), carryOn(app, id)]);
    logOne(app);
    expect(game(app)).toMatchObject({ state: 'failed', live: true, day: 4, todayCount: 2 });
    expect(game(app).marks.slice(0, 5)).toEqual(['met', 'met', 'met', 'today', 'ahead']);
    expect(gameToPickUp(app)).toBeUndefined();
    expect(runSchema.parse(await storedRun(app, id)).pickUps).toEqual([{ day: 4, date: today }]);
    expect((await startGame(app)).id).toBe(id);
  },
);

test('a picked-up game asks again at its next miss, and finishes unofficially', async () => {
  const { app, id } = await lapsedGame();
  await carryOn(app, id);
  await log(app, '2027-01-25', 4);
  await app.wakeAt('2027-02-10T10:00');
  expect([awaitsChoice(game(app)), game(app).resumeDay]).toEqual([true, 5]);
  await carryOn(app, id);
  await app.wakeAt('2027-03-07T10:00');
  const rest = upTo(30).slice(4);
  const dayOf = (day) => addDays('2027-02-10', day - 5);
  await addItems(
    app,
    rest.map((day) => ({ day: dayOf(day), quantity: 40, categoryId: KITCHEN })),
  );
  expect(game(app)).toMatchObject({ state: 'failed', live: false, count: 465, resumeDay: null });
  expect(isSummaryDue(game(app))).toBe(true);

  await startGame(app);
  const closed = await storedRun(app, id);
  expect((await app.store.read(({ runs }) => runs.bests())).minimalist30).toBe(465);
  const won = await app.store.read((tables) => gameItems(closed, tables));
  expect(won.map(({ categoryId }) => categoryId)).toEqual(
    upTo(465).map((nth) => (nth > 10 ? KITCHEN : null)),
  );
});

test('the offer ends with stopping or with another game, and not with a look', async () => {
  const { app, id } = await lapsedGame();
  await closeRun(app, id);
  expect(game(app).resumeDay).toBe(4);
  await closeRun(app, id);
  await carryOn(app, id);
  expect(game(app)).toMatchObject({ live: false, resumeDay: null });

  const [old, fresh] = [await lapsedGame(), await openTestApp({ now: '2027-01-25T10:00' })];
  const started = await startGame(fresh);
  await receive(old.app, fresh);
  expect([gameToPickUp(old.app), game(old.app).run.id]).toEqual([undefined, started.id]);
});

test('a game that was kept going can be picked up too, until its summary is dismissed', async () => {
  const { app, id } = await lapsedGame('2027-01-05T10:00');
  await carryOn(app, id);
  await app.wakeAt('2027-03-01T10:00');
  expect(isSummaryDue(game(app))).toBe(true);
  const copy = await openTestApp({ now: '2027-03-01T10:00' });
  await receive(copy, app);
  await closeRun(copy, id);
  expect(gameToPickUp(copy)).toBeUndefined();

  await carryOn(app, id);
  expect(game(app)).toMatchObject({ live: true, day: 4 });
  await app.wakeAt('2027-03-02T10:00');
  expect(awaitsChoice(game(app))).toBe(true);
});

describe('a repair', () => {
  test.each([carryOn, carryOn])(
    'makes the run official, and its next miss is announced (%#)',
    async (goOn) => {
      const app = await openTestApp({ now: '2027-01-04T10:00' });
      const { id } = await playGame(app, '2027-01-01', [1, 2, 0, 4]);
      await goOn(app, id);
      expect(game(app)).toMatchObject({ state: 'failed', live: true });
      await log(app, '2027-01-03', 3);
      expect(game(app)).toMatchObject({ state: 'active', day: 4 });
      await app.wakeAt('2027-01-06T10:00');
      expect(game(app)).toMatchObject({ live: false, resumeDay: 5, canKeepGoing: true });
      await closeRun(app, id);
      expect(gameToPickUp(app)).toBeUndefined();
      expect(game(app)?.live).toBeFalsy();
    },
  );

  test('takes back no day that was met since picking up', async () => {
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

  test.each([carryOn, closeRun, carryOn])(
    'a choice made on an old copy costs no day that the other has met (%#)',
    async (choose) => {
      const { phone, pad, id } = await both();
      await choose(pad, id);
      await receive(phone, pad);
      await receive(pad, phone);
      expect(await storedRun(pad, id)).toEqual(await storedRun(phone, id));
      expect(game(pad)).toMatchObject({ live: true, day: 6, count: 15 });
    },
  );
});
