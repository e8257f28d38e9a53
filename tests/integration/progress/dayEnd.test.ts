import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { createLabel } from '@/application/catalog/commands';
import { countForYesterday } from '@/application/items/commands';
import { logOne, presetsOn, setPresets } from '@/application/logging/commands';
import { withUndo } from '@/application/undo';
import { createCalendar, offsetFromDate } from '@/domain/calendar';
import { lateNightAt } from '@/domain/progress/lateNight';
import { currentStreak } from '@/domain/progress/streak';
import { playGame, runStatus } from '../../support/challenges';
import { addItems, openTestApp } from '../../support/testApp';

const KIDS = { categoryId: 'category-kids', outcome: 'donated' };

const lateNight = (app) => lateNightAt(app.liveState.getState(), app.clock.now());
const isOffered = (app) => lateNight(app) === 'offered';

async function twoTapsAfterMidnight(dayEndHour) {
  const app = await openTestApp({ now: '2027-01-06T00:40' });
  await saveSettings(app, { dayEndHour });
  await playGame(app, '2027-01-04', [1]);
  logOne(app);
  logOne(app);
  await app.settled();
  return app;
}

function expectDayTwoMet(app) {
  const { tally, today } = app.liveState.getState();
  expect(tally.days).toEqual({ '2027-01-04': 1, '2027-01-05': 2 });
  expect(runStatus(app, 'minimalist30')).toMatchObject({ state: 'active', marks: { 1: 'met' } });
  expect([currentStreak(tally.streak, today), isOffered(app)]).toEqual([2, false]);
}

test('with a day that ends at 3, taps at 00:40 are on the day before, also after a restart', async () => {
  const app = await (await twoTapsAfterMidnight(3)).restart();
  expect(app.liveState.getState().today).toBe('2027-01-05');
  expectDayTwoMet(app);
  await saveSettings(app, { dayEndHour: 0 });
  expect(app.liveState.getState().today).toBe('2027-01-06');
  expectDayTwoMet(app);
});

test('with a day that ends at midnight, one tap counts them for yesterday, and Undo moves them back', async () => {
  const app = await twoTapsAfterMidnight(0);
  expect([runStatus(app, 'minimalist30').state, isOffered(app)]).toEqual(['failed', true]);
  const { undo } = await withUndo(app, countForYesterday);
  expectDayTwoMet(app);
  await undo();
  expect(app.liveState.getState().tally.days).toEqual({ '2027-01-04': 1, '2027-01-06': 2 });
  expect(logOne(app).day).toBe('2027-01-06');
});

async function threeCountedForYesterday() {
  const app = await openTestApp({ now: '2027-01-06T00:20' });
  await addItems(app, [{ day: '2027-01-04' }]);
  for (let tap = 0; tap < 3; tap++) logOne(app);
  await countForYesterday(app);
  return app;
}

test('3 taps at 00:20, “Count for yesterday” and 4 more at 00:22 are all on yesterday, through a restart', async () => {
  const app = await (await threeCountedForYesterday()).restart();
  await app.wakeAt('2027-01-06T00:22');
  for (let tap = 0; tap < 4; tap++) logOne(app);
  await app.settled();
  expect(app.liveState.getState().tally.days).toEqual({ '2027-01-04': 1, '2027-01-05': 7 });
  expect(lateNight(app)).toBe('counting');
});

test('each tap keeps the bout on yesterday; after a pause it is offered again, but not the next night', async () => {
  const app = await threeCountedForYesterday();
  for (const time of ['00:29', '00:38', '00:47']) {
    await app.wakeAt(`2027-01-06T${time}`);
    expect(logOne(app).day).toBe('2027-01-05');
  }
  await app.wakeAt('2027-01-06T00:58');
  expect([lateNight(app), logOne(app).day, lateNight(app)]).toEqual([
    null,
    '2027-01-06',
    'offered',
  ]);
  await app.wakeAt('2027-01-07T00:20');
  expect([logOne(app).day, lateNight(app)]).toEqual(['2027-01-07', null]);
});

test('taps made just before the day’s end is moved can still be counted for the day before', async () => {
  const app = await twoTapsAfterMidnight(0);
  await saveSettings(app, { dayEndHour: 3 });
  expect(isOffered(app)).toBe(true);
  await countForYesterday(app);
  expectDayTwoMet(app);
});

test('yesterday is offered only in the night, and only when it would help', async () => {
  const app = await openTestApp({ now: '2027-01-06T00:40' });
  await playGame(app, '2027-01-03', [1, 2, 1]);
  logOne(app);
  expect(isOffered(app)).toBe(false);
  logOne(app);
  expect(isOffered(app)).toBe(true);
  await app.wakeAt('2027-01-06T07:00');
  expect(isOffered(app)).toBe(false);

  const streaking = await openTestApp({ now: '2027-01-06T00:40' });
  await addItems(streaking, [{ day: '2027-01-04' }, {}]);
  expect(isOffered(streaking)).toBe(true);
});

test('chips set at 23:56 last as long as the bout, and a later tap does not bring them back', async () => {
  const app = await openTestApp({ now: '2027-01-06T23:56' });
  await setPresets(app, KIDS);
  for (const time of ['00:01', '01:50', '03:40']) {
    await app.wakeAt(`2027-01-07T${time}`);
    expect(logOne(app)).toMatchObject(KIDS);
    await app.settled();
  }
  await app.wakeAt('2027-01-07T05:40');
  expect(presetsOn(app.liveState.getState(), app.today()).categoryId).toBeNull();
  logOne(app);
  await app.settled();
  expect(logOne(app)).toMatchObject({ categoryId: null, outcome: 'undecided' });
});

test('two quick changes to the chips both hold', async () => {
  const app = await openTestApp();
  await Promise.all([
    setPresets(app, { categoryId: KIDS.categoryId }),
    setPresets(app, { outcome: 'donated' }),
  ]);
  expect(logOne(app)).toMatchObject(KIDS);
});

test('chips last all day, and can carry a tag', async () => {
  const app = await openTestApp();
  const { id } = await createLabel(app, 'tag', { name: 'Garage', color: '#74802C' });
  await setPresets(app, { tagId: id });
  await app.wakeAt('2027-01-06T22:00');
  expect(logOne(app).tagIds).toEqual([id]);
});

test('a late day end follows the clocks, and an item moved to a day stays in it', () => {
  process.env.TZ = 'America/New_York';
  const calendar = createCalendar(offsetFromDate, () => 3);
  const at = (time) => new Date(time).getTime();
  expect(calendar.dayOf(at('2027-03-14T01:59'))).toBe('2027-03-13');
  expect(calendar.dayOf(at('2027-03-14T01:59') + 60_000)).toBe('2027-03-14');
  expect(calendar.momentAt('2027-03-10', 60)).toBe(at('2027-03-11T01:00'));
  expect(calendar.moveToDay(at('2027-03-20T00:40'), '2027-03-10', Infinity)).toBe(
    at('2027-03-11T00:40'),
  );
});
