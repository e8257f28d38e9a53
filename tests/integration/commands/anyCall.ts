import fc from 'fast-check';
import { createLabel } from '@/application/catalog/commands';
import { joinEvent, startSprint } from '@/application/challenges/commands';
import { saveKept } from '@/application/decide/commands';
import { logItem } from '@/application/logging/commands';
import { saveGoal, saveStartingCount } from '@/application/progress/commands';
import { editRecords } from '@/application/records';
import { addDays } from '@/domain/days';
import { RECORD_KINDS } from '@/domain/records';
import { removal } from '@/domain/reversal';
import { selectRecords } from '@/services/sqlite/queries/records';
import { at, attackKitchen, KITCHEN, playGame } from '../../support/challenges';
import { addEntries } from '../../support/journalEntries';
import { nodeSql } from '../../support/nodeSql';
import { addItems, openTestApp } from '../../support/testApp';

const parametersOf = (command) =>
  /\(([^)]*)\)/
    .exec(String(command))[1]
    .split(',')
    .map((parameter) => parameter.split('=')[0].trim());

/** By name, each function of a `commands.ts` that takes the app. */
export const COMMANDS = Object.fromEntries(
  Object.values(import.meta.glob('../../../src/application/*/commands.ts', { eager: true }))
    .flatMap((module) => Object.entries(module))
    .filter(([, value]) => typeof value === 'function' && parametersOf(value)[0] === 'app'),
);

export async function allRecords(app) {
  await app.settled();
  const records = {};
  for (const kind of RECORD_KINDS) records[kind] = await selectRecords(app.sql, kind, '');
  return records;
}

/** A history that gives every command something to do. `open` gives a new app on a copy of it. */
export async function makeHistory() {
  const app = await openTestApp({ name: 'history' });
  await at(app, '2027-01-01T10:00', () =>
    saveGoal(app, { target: 300, startDay: '2027-01-01', endDay: '2027-01-31' }),
  );
  await saveStartingCount(app, { count: 7, day: '2027-01-01' });
  await playGame(app, '2027-01-02', [1, 2]);
  await attackKitchen(app, 40);
  await joinEvent(app);
  await createLabel(app, 'tag', { name: 'Gift', color: '#827870' });
  await addItems(app, [
    { id: 'vase', name: 'Vase', beforePhoto: 'vase.jpg', waiting: true },
    { id: 'tent' },
  ]);
  await saveKept(app, 'Vase', [true, true, false, true], { id: 'vase', uncount: false });
  await saveKept(app, 'Tent', [true, true, false, true], { id: 'tent', uncount: true });
  await addEntries(app, [
    { id: 'gone', text: 'Gone', mood: 2, photos: ['gone.jpg'] },
    { mood: 4, otherVersionOf: 'gone' },
  ]);
  await editRecords(app, 'journal', ['gone'], (entry) => removal('journal', entry));
  await startSprint(app);
  await logItem(app, {});
  const itemIds = (await allRecords(app)).item.flatMap(({ id, deleted }) => (deleted ? [] : id));
  await editRecords(app, 'item', itemIds.slice(1), () => ({ waiting: true }));
  const records = await allRecords(app);
  const copy = app.sql.database.serialize();
  return { records, open: () => openTestApp({ sql: nodeSql(copy), name: 'copy' }) };
}

const plain = (arbitrary) => arbitrary.map((value) => () => value);
const fields = (model, requiredKeys = undefined) =>
  plain(fc.record(model, { requiredKeys, noNullPrototype: true }));
const place = fc.noBias(fc.nat(59));
const nth = (list, index) => list[index % list.length];
const one = (kind, as = ({ id }) => id) =>
  place.map((index) => (records) => as(nth(records[kind], index)));
const some = (kind, as = (ids) => ids) =>
  fc
    .array(one(kind), { minLength: 1, maxLength: 3 })
    .map((picks) => (records) => as([...new Set(picks.map((pick) => pick(records)))]));
const optional = (argument) => fc.option(argument, { nil: () => undefined });

const day = fc.nat(8).map((back) => addDays('2027-01-06', -back));
const count = fc.integer({ min: 1, max: 60 });
const text = fc.constantFrom('Lamp', 'lamp', 'Attic', 'Old paint');
const sortable = {
  day,
  categoryId: fc.constantFrom(null, KITCHEN, 'category-books'),
  outcome: fc.constantFrom('sold', 'donated'),
};

/** By a parameter's name. Each gives a function of the stored records and the earlier arguments. */
const ARGUMENTS = {
  answers: plain(fc.array(fc.boolean(), { minLength: 4, maxLength: 4 })),
  changes: fields({ outcome: sortable.outcome }),
  criteria: some('item', (ids) => ({ ids })),
  details: fields({ ...sortable, name: text, quantity: count }, []),
  categoryId: plain(fc.constantFrom(KITCHEN, 'category-books')),
  done: plain(fc.boolean()),
  draft: fields({ name: text, color: fc.constant('#C8506E') }),
  earlier: fc.constant(({ run }) => run.find(({ type }) => type === 'categoryAttack')),
  entryId: one('journal'),
  entryIds: some('journal'),
  goalId: one('goal'),
  goalPlan: fields({
    target: fc.integer({ min: 100, max: 900 }),
    startDay: day,
    endDay: fc.constant('2027-02-28'),
  }),
  itemId: one('item'),
  itemIds: some('item'),
  keepId: one('keep'),
  keeping: plain(fc.constantFrom('date', 'rate')),
  kind: plain(fc.constantFrom('category', 'tag')),
  label: place.map((index) => (records, { kind }) => {
    const { id } = nth(records[kind], index);
    return { id, ids: [id] };
  }),
  logged: optional(fc.boolean().chain((uncount) => one('item', ({ id }) => ({ id, uncount })))),
  name: plain(text),
  plan: fields({ categoryId: fc.constant(KITCHEN), target: count, deadline: fc.constant(null) }),
  replacing: optional(one('run')),
  runId: place.map((index) => ({ run }, _, command) => {
    const fitting = run.filter(({ type }) => command !== 'tickTask' || type === 'seasonal');
    return nth(fitting, index).id;
  }),
  sorting: fields({ ...sortable, addTags: fc.constant(['boxed']) }, []),
  start: fields({ count, day }),
  taskDay: plain(fc.integer({ min: 1, max: 6 })),
  text: plain(text),
};

function anyCallOf(name) {
  const parameters = parametersOf(COMMANDS[name]).slice(1);
  const unknown = parameters.find((parameter) => !(parameter in ARGUMENTS));
  if (unknown) throw new Error(`${name} takes "${unknown}". Add it to ARGUMENTS in anyCall.ts.`);
  return fc
    .tuple(...parameters.map((parameter) => ARGUMENTS[parameter]))
    .map((picks) => (records) => {
      const given = {};
      parameters.forEach(
        (parameter, index) => (given[parameter] = picks[index](records, given, name)),
      );
      return {
        name,
        label: `${name} ${JSON.stringify(given)}`,
        run: async (app) => COMMANDS[name](app, ...Object.values(given)),
      };
    });
}

export const anyOrderOf = (list) => fc.shuffledSubarray(list, { minLength: list.length });

/** A call of each of these commands, in any order. Each is a function of the stored records. */
export const anyCalls = (names) => fc.tuple(...names.map(anyCallOf)).chain(anyOrderOf);
