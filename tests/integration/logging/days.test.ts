import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { logOne } from '@/application/logging/commands';
import { startOfWeek } from '@/domain/days';
import { currentStreak } from '@/domain/progress/streak';
import { weekTotal } from '@/domain/progress/tally';
import { addItems, openTestApp } from '../../support/testApp';

function figures(app) {
  const { tally, today, weekStart } = app.liveState.getState();
  return {
    today: tally.days[today] ?? 0,
    week: weekTotal(tally.days, startOfWeek(today, weekStart)),
    all: tally.total,
    streak: currentStreak(tally.streak, today),
  };
}

test('three logged at 23:59 leave today at 0 after midnight', async () => {
  const app = await openTestApp({ now: '2027-01-06T23:59' });
  [1, 2, 3].forEach(() => logOne(app));
  await app.clock.advance(61_000);
  expect(figures(app)).toEqual({ today: 0, week: 3, all: 3, streak: 1 });
});

test('travel west leaves an item on the day that it was logged', async () => {
  const app = await openTestApp({ now: '2027-01-06T00:30' });
  await addItems(app, [{ day: '2027-01-05' }, {}]);
  process.env.TZ = 'America/Los_Angeles';
  await app.clock.advance(1000);
  expect(app.liveState.getState().today).toBe('2027-01-05');
  expect(app.liveState.getState().tally.days).toEqual({ '2027-01-05': 1, '2027-01-06': 1 });
  expect(figures(app)).toEqual({ today: 1, week: 2, all: 2, streak: 2 });
});

test('the week starts where the locale says, unless Settings says otherwise', async () => {
  const app = await openTestApp({ weekStart: 0 });
  await addItems(app, [{ day: '2027-01-03', quantity: 2 }, { quantity: 3 }]);
  expect(figures(app).week).toBe(5);
  await saveSettings(app, { weekStart: 1 });
  expect(figures(app).week).toBe(3);
});

test('a resume weeks later shows the new day', async () => {
  const app = await openTestApp();
  await addItems(app, [{}]);
  await app.wakeAt('2027-02-20T08:00');
  expect(figures(app)).toEqual({ today: 0, week: 0, all: 1, streak: 0 });
});
