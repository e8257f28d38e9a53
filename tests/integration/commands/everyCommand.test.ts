import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { closeRun } from '@/application/challenges/commands';
import { readClosedRun } from '@/application/liveState/readRuns';
import { undoLog } from '@/application/logging/commands';
import { readAchievements } from '@/application/progress/achievements';
import { withUndo } from '@/application/undo';
import { statusOf } from '@/domain/challenges/status';
import { LAST_DAY } from '@/domain/days';
import { goalStatus } from '@/domain/progress/goal';
import { allRecords, anyCalls, anyOrderOf, COMMANDS, makeHistory } from './anyCall';

const NAMES = Object.keys(COMMANDS);
const STAMPS = ['updatedAt', 'changedAt', 'photoStamps', 'textSeen'];

/** Every record by its kind and id, without its stamps. */
const contents = (records) =>
  Object.fromEntries(
    Object.entries(records).flatMap(([kind, list]) =>
      list.map((record) => [
        `${kind} ${record.id}`,
        Object.fromEntries(Object.entries(record).filter(([field]) => !STAMPS.includes(field))),
      ]),
    ),
  );

test('an action and its Undo leave all records as they were, and a second Undo changes nothing', async () => {
  const history = await makeHistory();
  const undone = new Set();
  // Many calls find nothing to do, so each command has several tries.
  const tries = Array(6).fill(NAMES).flat();
  await fc.assert(
    fc.asyncProperty(anyCalls(tries), fc.infiniteStream(fc.boolean()), async (calls, coin) => {
      const app = await history.open();
      const done = new Set();
      // Some commands need a run that is open, and others one that is closed.
      if (coin.next().value) for (const { id } of history.records['run']) await closeRun(app, id);
      let records = await allRecords(app);
      for (const call of calls) {
        const { name, label, run } = call(records);
        if (done.has(name)) continue;
        const action = await withUndo(app, run);
        // A tap goes through the tap queue, and its toast has an Undo of its own.
        const undo = name === 'logOne' ? () => undoLog(app, action.result.id) : action.undo;
        await undo?.();
        const once = await allRecords(app);
        const tombstones = Object.fromEntries(
          Object.entries(contents(once)).filter(([, { deleted }]) => deleted),
        );
        expect(contents(once), label).toEqual({ ...tombstones, ...contents(records) });
        if (!undo) continue;
        done.add(name);
        undone.add(name);

        // Also once the action has been done again, which gives the next a different history.
        if (coin.next().value) await run(app);
        records = await allRecords(app);
        await undo();
        expect(await allRecords(app), label).toEqual(records);
      }
    }),
    { numRuns: 15, endOnFailure: true },
  );
  // The chips are a setting, not a record.
  expect(
    NAMES.filter((name) => !undone.has(name)),
    'never wrote a record',
  ).toEqual(['setPresets']);
});

/** These state no fact: they act on whatever has been logged so far, or on what is logged next. */
const ABOUT_THE_MOMENT = [
  'carryOn', // With the day after the last one met.
  'countForYesterday',
  'repaceGoal {"keeping":"rate"}', // Sets the end from what is left. Keeping the date is a fact.
  'startSprint',
  'undoSprintTap',
];

const changedKeys = (before, after) =>
  Object.keys(after).filter((key) => !isDeepStrictEqual(before[key], after[key]));

/** Makes the calls on a copy of the history, and notes the records that each one changed. */
async function enter(history, calls, { undoing = false } = {}) {
  const app = await history.open();
  const changed = {};
  for (const { name, run } of calls) {
    const before = contents(await allRecords(app));
    let made = 0;
    const { undo } = await withUndo({ ...app, newId: () => `${name}-${++made}` }, run);
    changed[name] = changedKeys(before, contents(await allRecords(app)));
    if (undoing) await undo?.();
  }
  return { app, changed };
}

/** The calls that change something, and no record twice: there, the later one rightly wins. */
async function separateFacts(history, calls) {
  const { changed } = await enter(history, calls, { undoing: true });
  const taken = [];
  return calls.filter(({ name }) => {
    const isSeparate =
      changed[name].length > 0 && !changed[name].some((key) => taken.includes(key));
    if (isSeparate) taken.push(...changed[name]);
    return isSeparate;
  });
}

async function figuresOf(app) {
  const runIds = (await allRecords(app)).run.map(({ id }) => id);
  const { tally, today } = app.liveState.getState();
  const { latest: _, runs, ...counts } = tally;
  return app.store.read(async (tables) => {
    const closed = await Promise.all(runIds.map((id) => readClosedRun(tables, id)));
    const statuses = [...runs, ...closed.filter(Boolean)].map((one) => [
      one.run.id,
      { ...statusOf(one, { now: app.clock.now(), today }), run: undefined },
    ]);
    return {
      ...counts,
      pace: tally.goal && goalStatus(tally.goal, today),
      achievements: await readAchievements(tables, tally),
      months: await tables.totals.byMonthAndCategory('', LAST_DAY),
      runs: Object.fromEntries(statuses),
    };
  });
}

test('the same facts entered in any order give the same figures', async () => {
  const history = await makeHistory();
  // Stopping the sprint, like starting one, decides which taps are its own.
  const sprint = history.records['run'].find(({ type }) => type === 'sprint');
  const isFact = ({ label }) =>
    !ABOUT_THE_MOMENT.some((call) => label.startsWith(call)) && !label.includes(`"${sprint.id}"`);
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(anyCalls(NAMES), anyOrderOf(NAMES), async (calls, order) => {
      const facts = await separateFacts(
        history,
        calls.map((call) => call(history.records)).filter(isFact),
      );
      const reordered = facts.toSorted((a, b) => order.indexOf(a.name) - order.indexOf(b.name));
      const [first, second] = [await enter(history, facts), await enter(history, reordered)];
      // One fact can have another refused, as when two labels ask for one name.
      fc.pre(isDeepStrictEqual(first.changed, second.changed));
      const story = facts.map(({ label }) => label).join('\n');
      expect(await figuresOf(second.app), story).toEqual(await figuresOf(first.app));
      compared += facts.length;
    }),
    { numRuns: 15, maxSkipsPerRun: 1, endOnFailure: true },
  );
  expect(compared).toBeGreaterThan(100);
});
