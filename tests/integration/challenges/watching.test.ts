import { expect, test } from 'vitest';
import { closeRun, startSprint } from '@/application/challenges/commands';
import { watchEndings } from '@/application/challenges/endings';
import { followSprint } from '@/application/challenges/followSprint';
import { logOne, undoLog } from '@/application/logging/commands';
import { attackKitchen, KITCHEN, runStatus, startAllFour } from '../../support/challenges';
import { openImportApp, withImporter } from '../../support/importApp';
import { openTestApp } from '../../support/testApp';

async function followedSprint() {
  const app = await openTestApp({ now: '2027-01-06T10:00:00.400' });
  const events = [];
  const note = (event) => events.push(event);
  followSprint(app, { hold: () => note('hold'), release: () => note('release') }, note);
  return { app, events, run: await startSprint(app) };
}

test('a sprint keeps the screen awake, and buzzes at one minute and at the end', async () => {
  const { app, events } = await followedSprint();
  await app.clock.advance(539_000);
  expect(events).toEqual(['hold']);
  await app.clock.advance(60_999);
  expect(events).toEqual(['hold', 'lastMinute']);
  await app.clock.advance(1);
  expect(events).toEqual(['hold', 'lastMinute', 'release', 'timeUp']);
  expect(app.haptics.played).toEqual(['warning', 'success']);
});

test('a resume renews the lock without a late warning, and giving up is silent', async () => {
  const { app, events, run } = await followedSprint();
  await app.clock.advance(1000);
  await app.wakeAt('2027-01-06T10:09:40');
  await closeRun(app, run.id);
  await app.clock.advance(60_000);
  expect(events).toEqual(['hold', 'release', 'hold', 'release']);
});

test('an ending is offered once the taps pause, and again only if it is reopened', async () => {
  const app = await openTestApp();
  const shown = [];
  watchEndings(app, ({ status: { count } }, tapping) => !tapping && shown.push(count) > 0);
  await attackKitchen(app);
  const taps = [];
  for (let tap = 0; tap < 6; tap++) {
    taps.push(logOne(app, { categoryId: KITCHEN }));
    await app.clock.advance(800);
  }
  await app.clock.advance(5000);
  expect(shown).toEqual([6]);

  for (const { id } of taps.slice(4)) await undoLog(app, id);
  await app.clock.advance(1000);
  logOne(app, { categoryId: KITCHEN });
  await app.clock.advance(5000);
  expect(shown).toEqual([6, 5]);
});

test('a run that an import completes opens no summary, until it is completed by hand', async () => {
  const shown = [];
  const watch = (one) => watchEndings(one, ({ status: { count } }) => shown.push(count) > 0);
  let app = await openImportApp();
  const { stop, skipWins } = watch(app);
  await attackKitchen(app);
  await app.wakeAt('2027-01-07T10:00');
  await app.import('date,quantity,category\n2027-01-07,5,Kitchen');
  skipWins();
  await app.clock.advance(5000);
  stop();
  app = withImporter(await app.restart());
  watch(app);
  await app.clock.advance(5000);
  expect([runStatus(app, 'categoryAttack').state, shown]).toEqual(['completed', []]);

  await app.takeBack();
  await app.clock.advance(1000);
  logOne(app, { categoryId: KITCHEN, quantity: 5 });
  await app.clock.advance(5000);
  expect(shown).toEqual([5]);
});

test('history pages by key, through runs that share a start', async () => {
  const app = await openTestApp();
  const ids = [];
  for (let count = 0; count < 5; count++) {
    if (count === 3) app.clock.set('2027-01-07T10:00');
    ids.unshift((await startSprint(app)).id);
    await closeRun(app, ids[0]);
  }
  const page = (after) => app.store.read(({ runs }) => runs.closed(after, 3));
  const first = await page(null);
  expect([...first, ...(await page(first[2]))].map(({ id }) => id)).toEqual(ids);
});

test('no query of the challenges reads through all items or all runs', async () => {
  const app = await openTestApp();
  const statements = new Set<string>();
  app.sql.before = (statement) => statements.add(statement);
  await startAllFour(app);
  await app.wakeAt('2027-01-06T10:30');
  const { run } = app.liveState.getState().tally.runs.at(-1);
  await closeRun(app, run.id);
  await app.store.read(({ runs }) =>
    Promise.all([
      runs.closed(null, 9),
      runs.bestSprint(1),
      runs.sprintShares(run),
      runs.ofEvent('x'),
    ]),
  );
  const steps = [...statements]
    .filter(
      (statement) =>
        /^(SELECT|WITH)/.test(statement) && /FROM runs|sum\(quantity\)/.test(statement),
    )
    .flatMap((statement) =>
      app.sql.database
        .prepare(`EXPLAIN QUERY PLAN ${statement}`)
        .all(statement.match(/\?/g)?.map(() => 1) ?? []),
    )
    .map(({ detail }) => detail);
  expect(steps.filter((step) => /^SCAN (items|runs)|TEMP B-TREE/.test(step))).toEqual([]);
  expect(steps.join('\n')).toContain('(categoryId=? AND day>? AND day<?)');
  expect(steps.join('\n')).toContain('run_totals USING PRIMARY KEY');
});
