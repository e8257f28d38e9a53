import { expect, test } from 'vitest';
import { logItem, logOne, setPresets, undoLog } from '@/application/logging/commands';
import { deleteRecords } from '@/application/records';
import { settle } from '../../support/fakeDevice';
import { failCommits } from '../../support/nodeSql';
import { openTestApp } from '../../support/testApp';

const total = (app) => app.liveState.getState().tally.total;
const stored = async (app) =>
  (await app.sql.query('SELECT id FROM items WHERE deleted = 0')).length;
const notices = (app) => app.notices.state.getState().notices;

test('a tap counts before it is stored, and is stored undecided and unsent', async () => {
  const app = await openTestApp();
  logOne(app);
  expect(total(app)).toBe(1);
  await app.settled();
  expect(await app.sql.query('SELECT quantity, outcome, day, unsent FROM items')).toEqual([
    { quantity: 1, outcome: 'undecided', day: '2027-01-06', unsent: 1 },
  ]);
});

test('a tap’s write is one statement, sent before the browser can paint', async () => {
  const app = await openTestApp();
  await app.settled();
  const sent = [];
  // No answer comes, as when the app is killed: only what has been sent can be stored.
  app.sql.before = (statement) => new Promise(() => sent.push(statement));
  logOne(app);
  for (let microtask = 0; microtask < 20; microtask++) await null;
  expect(sent).toEqual([expect.stringMatching(/^INSERT INTO items/)]);
});

test('two taps 80 ms apart make two', async () => {
  const app = await openTestApp();
  logOne(app);
  await app.clock.advance(80);
  logOne(app);
  expect((await app.settled()).tally.total).toBe(2);
});

test('30 rapid taps on slow storage make 30, never step back, and survive a restart', async () => {
  const app = await openTestApp();
  app.sql.before = () => new Promise((resolve) => app.clock.after(40, resolve));
  const shown = [];
  app.liveState.subscribe(({ tally }) => shown.push(tally.total));
  for (let tap = 1; tap <= 30; tap++) {
    logOne(app);
    expect(total(app)).toBe(tap);
    await app.clock.advance(50);
  }
  await app.clock.advance(5000);
  expect(shown).toEqual([...shown].sort((a, b) => a - b));
  expect(shown.at(-1)).toBe(30);
  app.sql.before = undefined;
  expect(total(await app.restart())).toBe(30);
});

test('a write that fails once is retried unseen', async () => {
  const app = await openTestApp();
  app.sql.before = failCommits;
  logOne(app);
  await settle();
  app.sql.before = undefined;
  await app.clock.advance(1000);
  expect([total(app), await stored(app), app.taps.failure.getState()]).toEqual([1, 1, null]);
});

test('taps that cannot be stored leave the count, are reported, and count once after a retry', async () => {
  const app = await openTestApp();
  app.sql.before = failCommits;
  logOne(app);
  await app.clock.advance(1000);
  logOne(app);
  await settle();
  expect(total(app)).toBe(0);
  expect(app.taps.failure.getState()).toMatchObject({ count: 2 });

  app.sql.before = undefined;
  app.taps.retry();
  await app.clock.advance(1000);
  expect([total(app), await stored(app), app.taps.failure.getState()]).toEqual([2, 2, null]);
});

test('taps that had not been stored when the app closed are stored on the next start', async () => {
  const app = await openTestApp();
  app.sql.before = () => new Promise(() => {});
  logOne(app);
  logOne(app);
  await settle();
  app.lifecycle.emit('left');
  app.sql.before = undefined;
  const restarted = await app.restart();
  expect(total(restarted)).toBe(2);
  expect((await restarted.settled()).tally.total).toBe(2);
  expect(app.stash.get('taps')).toBeNull();
});

test('a stashed tap that was stored after all is not counted twice or brought back', async () => {
  const app = await openTestApp();
  const [kept, deleted] = [logOne(app), logOne(app)];
  await deleteRecords(app, 'item', [deleted.id]);
  app.stash.set('taps', JSON.stringify([kept, deleted]));
  const restarted = await app.restart();
  expect(total(restarted)).toBe(1);
  expect((await restarted.settled()).tally.total).toBe(1);
});

test('undo takes back a tap at once, also one that could not be stored', async () => {
  const app = await openTestApp();
  logOne(app);
  await undoLog(app, logOne(app).id);
  expect([total(app), await stored(app)]).toEqual([1, 1]);

  app.sql.before = failCommits;
  await undoLog(app, logOne(app).id);
  app.sql.before = undefined;
  await app.clock.advance(1000);
  expect([total(app), await stored(app)]).toEqual([1, 1]);
});

test('each tap restarts the toast, which is for the newest item', async () => {
  const app = await openTestApp();
  logOne(app);
  await app.clock.advance(4000);
  const { id } = logOne(app);
  await app.clock.advance(4999);
  expect(notices(app)).toMatchObject([{ kind: 'logged', itemId: id }]);
  await app.clock.advance(1);
  expect(notices(app)).toEqual([]);
});

test('a toast that nothing could draw yet gets its whole time afterwards', async () => {
  const app = await openTestApp();
  const release = app.notices.hold();
  logOne(app);
  await app.clock.advance(20_000);
  release();
  await app.clock.advance(4999);
  expect(notices(app)).toMatchObject([{ kind: 'logged' }]);
  await app.clock.advance(1);
  expect(notices(app)).toEqual([]);
});

test('the tenth tap gets the larger celebration', async () => {
  const app = await openTestApp();
  for (let tap = 0; tap < 9; tap++) logOne(app);
  expect(app.notices.state.getState().cheer).toBeNull();
  logOne(app);
  expect(app.notices.state.getState().cheer).toEqual({ milestone: 10 });
  expect(app.haptics.played.slice(-2)).toEqual(['tap', 'success']);
});

test('the chips apply to later taps, outlast a restart and clear overnight', async () => {
  const first = await openTestApp({ now: '2027-01-06T23:58' });
  await setPresets(first, { categoryId: 'category-kitchen' });
  await setPresets(first, { outcome: 'donated' });
  const app = await first.restart();
  expect(logOne(app)).toMatchObject({ categoryId: 'category-kitchen', outcome: 'donated' });
  await deleteRecords(app, 'category', ['category-kitchen']);
  expect(logOne(app)).toMatchObject({ categoryId: null, outcome: 'donated' });
  app.clock.set('2027-01-07T08:00');
  expect(logOne(app)).toMatchObject({ categoryId: null, outcome: 'undecided' });
});

test.each(['[{"id":', 'null', '[null]'])(
  'a stash of %s does not keep the app from opening',
  async (damaged) => {
    const app = await openTestApp();
    await logItem(app, {});
    app.stash.set('taps', damaged);
    expect(total(await app.restart())).toBe(1);
  },
);

test('a tap is stored before the reads that were waiting, and is counted once', async () => {
  const app = await openTestApp();
  const finish = await new Promise<(value?: unknown) => void>(
    (started) => void app.store.read(() => new Promise(started)),
  );
  const waiting = app.store.read(({ records }) => records.live('item'));
  logOne(app);
  finish();
  expect(await waiting).toHaveLength(1);
  expect((await app.settled()).tally.total).toBe(1);
});
