import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteItems } from '@/application/items/commands';
import { mergeIncoming } from '@/application/sync/incoming';
import { logOne } from '@/application/logging/commands';
import { withUndo } from '@/application/undo';
import { CLUSTER_PAUSE_MS } from '@/domain/clusters';
import { newItem } from '@/domain/items';
import { calendar } from '../../support/fakeDevice';
import { openImportApp } from '../../support/importApp';
import { openTestApp } from '../../support/testApp';

const START = new Date('2027-01-01T20:00').getTime();
const KITCHEN = 'category-kitchen';

/** Each stretch is a pause, then `count` items that are `step` apart. */
function itemsOf(stretches) {
  const items = [];
  let time = START;
  for (const { pause = 0, count, step = 1000, details = {} } of stretches) {
    time += pause;
    for (let nth = 0; nth < count; nth++, time += step) {
      items.push(newItem(`i${items.length}`, time, calendar, details));
    }
  }
  return items;
}

async function openWith(items) {
  const app = await openTestApp();
  await app.write(({ records }) => records.put('item', items));
  return app;
}

const isBare = (item) => item.quantity === 1 && !item.name && !item.note && !item.afterPhoto;
const saying = ({ day, categoryId, outcome, tagIds }) => [day, categoryId, outcome, tagIds].join();

/** The ids in each row, by the rule written out over the whole list. */
function foldedByHand(newestFirst, staysApart = (_item) => false) {
  const folds = (item) => isBare(item) && !staysApart(item);
  const rows = [];
  for (const item of newestFirst) {
    const last = rows.at(-1)?.at(-1);
    const joins =
      last &&
      folds(last) &&
      folds(item) &&
      saying(last) === saying(item) &&
      last.removedAt - item.removedAt <= CLUSTER_PAUSE_MS;
    if (joins) rows.at(-1).push(item);
    else rows.push([item]);
  }
  return rows
    .flatMap((row) => (row.length === 2 ? [[row[0]], [row[1]]] : [row]))
    .map((row) => row.map(({ id }) => id));
}

async function readRows(app, criteria, pageSize, opened = []) {
  const [rows, sums] = [[], {}];
  for (let after = null, more = true; more;) {
    const page = await app.store.read(({ items }) => items.page(criteria, after, pageSize, opened));
    if (page.more) expect(page.rows).toHaveLength(pageSize);
    rows.push(...page.rows);
    Object.assign(sums, page.daySums);
    [after, more] = [page.rows.at(-1)?.key, page.more];
  }
  return { rows, sums };
}

/** What acting on a row would act on, which must be as many as it says. */
async function idsIn(app, criteria, { item, cluster, opened }) {
  if (!cluster || opened) return [item.id];
  const refs = await app.store.read(({ items }) => items.refs({ ...criteria, span: cluster }));
  expect(refs).toHaveLength(cluster.count);
  return refs.sort((a, b) => b.seq - a.seq).map(({ id }) => id);
}

const anyStretch = fc.record({
  pause: fc.constantFrom(0, 0, CLUSTER_PAUSE_MS, 9 * CLUSTER_PAUSE_MS),
  count: fc.constantFrom(1, 1, 2, 3, 9, 230),
  step: fc.constantFrom(0, 1000, 60_000),
  details: fc.constantFrom(
    ...[{}, {}, {}, { categoryId: KITCHEN }, { categoryId: KITCHEN }, { outcome: 'sold' }],
    ...[{ tagIds: ['a'] }, { deleted: true }],
  ),
});
const anySingle = fc
  .constantFrom({ name: 'Mug' }, { note: 'Hm' }, { quantity: 3 }, { afterPhoto: 'a.jpg' })
  .map((details) => ({ count: 1, details }));

test('pages fold as the whole list would, filtered or opened, and Latest agrees', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(anyStretch, anyStretch, anySingle), { maxLength: 9 }),
      fc.integer({ min: 1, max: 30 }),
      fc.nat(),
      async (stretches, pageSize, pick) => {
        const deleted = stretches.flatMap(({ count, details }) =>
          Array(count).fill(!!details.deleted),
        );
        const stored = itemsOf(stretches).map((item, nth) => ({ ...item, deleted: deleted[nth] }));
        const app = await openWith(stored);
        const live = stored.filter((item) => !item.deleted).reverse();
        const idsOf = (criteria, rows) => Promise.all(rows.map((row) => idsIn(app, criteria, row)));

        for (const criteria of [{}, { category: [KITCHEN] }]) {
          const listed = live.filter((item) => !criteria.category || item.categoryId === KITCHEN);
          const { rows, sums } = await readRows(app, criteria, pageSize);
          expect(await idsOf(criteria, rows)).toEqual(foldedByHand(listed));
          const expectedSums = {};
          for (const { day, quantity } of listed)
            expectedSums[day] = (expectedSums[day] ?? 0) + quantity;
          expect(sums).toEqual(expectedSums);

          const clusters = rows.filter(({ cluster }) => cluster);
          const chosen = clusters[pick % clusters.length];
          if (!chosen) continue;
          const inside = new Set(await idsIn(app, criteria, chosen));
          const again = (await readRows(app, criteria, pageSize, [chosen.cluster])).rows;
          expect(await idsOf(criteria, again)).toEqual(
            foldedByHand(listed, ({ id }) => inside.has(id)),
          );
          const heads = again.filter(({ cluster, opened }) => cluster && opened);
          expect(heads.map(({ item, cluster }) => [item, cluster])).toEqual([
            [chosen.item, chosen.cluster],
          ]);
        }

        const latest = await app.store.read(({ items }) => items.latest(5));
        expect(await idsOf({}, latest)).toEqual(foldedByHand(live).slice(0, 5));
      },
    ),
    { numRuns: 40 },
  );
});

test('a cluster of 5,000 is counted by SQLite, with only a few of its taps read', async () => {
  const app = await openWith(itemsOf([{ count: 5000, step: 500 }]));
  const { query } = app.sql;
  let rowsRead = 0;
  app.sql.query = async (statement, params) => {
    const rows = await query(statement, params);
    rowsRead += rows.length;
    return rows;
  };
  const { rows } = await app.store.read(({ items }) => items.page({}, null, 30, []));
  const latest = await app.store.read(({ items }) => items.latest(5));
  expect([...rows, ...latest].map(({ cluster }) => cluster.count)).toEqual([5000, 5000]);
  expect(rowsRead).toBeLessThan(50);
});

test.each([5, 25, 300])('a page of clusters of %i takes at most four statements', async (count) => {
  const app = await openWith(itemsOf(Array(40).fill({ pause: 2 * CLUSTER_PAUSE_MS, count })));
  let statements = 0;
  app.sql.before = () => statements++;
  const { rows } = await app.store.read(({ items }) => items.page({}, null, 30, []));
  expect(rows.map(({ cluster }) => cluster.count)).toEqual(Array(30).fill(count));
  expect(statements).toBeLessThanOrEqual(4);
});

test('deleting a cluster takes only its own taps, and Undo brings back the same ones', async () => {
  const app = await openWith(
    itemsOf([
      { count: 4, step: 0 },
      { count: 1, step: 0, details: { name: 'Mug' } },
      { count: 6, step: 0 },
    ]),
  );
  const before = (await readRows(app, {}, 30)).rows.map(({ item }) => item.id);
  const [{ cluster }] = (await readRows(app, {}, 30)).rows;
  const { result: count, undo } = await withUndo(app, (noting) =>
    deleteItems(noting, { span: cluster }),
  );
  expect([count, app.liveState.getState().tally.total]).toEqual([6, 5]);
  await undo();
  expect((await readRows(app, {}, 30)).rows.map(({ item }) => item.id)).toEqual(before);
});

test('Latest follows the order of logging after a clock that was ahead', async () => {
  const app = await openTestApp({ now: '2028-01-06T10:00' });
  for (const name of 'abcde') logOne(app, { name });
  await app.wakeAt('2027-01-06T10:00');
  logOne(app, { name: 'new' });
  await app.settled();
  const latest = await app.store.read(({ items }) => items.latest(5));
  expect(latest.map(({ item }) => item.name)).toEqual(['new', 'e', 'd', 'c', 'b']);
});

test('imported, restored and synced items take their own places in Latest', async () => {
  const app = await openImportApp({ now: '2028-01-06T10:00' });
  const arrive = (name, time, source) =>
    app.write((tables) =>
      mergeIncoming(tables, 'item', [newItem(name, Date.parse(time), calendar, { name })], source),
    );
  const names = async () =>
    (await app.store.read(({ items }) => items.latest(9))).map(({ item }) => item.name);
  logOne(app, { name: 'ahead' });
  await app.wakeAt('2027-01-06T10:00');
  logOne(app, { name: 'tapped' });
  await app.import('date,name\n2026-03-01,imported');
  await arrive('restored', '2026-06-01T10:00', 'backup');
  await arrive('synced', '2027-01-06T10:01', 'sync');
  expect(await names()).toEqual(['synced', 'tapped', 'ahead', 'restored', 'imported']);
});

test('a cluster of Latest holds its own taps, whatever was stored between them', async () => {
  const taps = itemsOf([{ count: 4 }]);
  const old = newItem('old', START - 9 * CLUSTER_PAUSE_MS, calendar, { name: 'Old' });
  const app = await openTestApp();
  await app.write((tables) => mergeIncoming(tables, 'item', [taps[3], old, ...taps], 'sync'));
  const [{ cluster }] = await app.store.read(({ items }) => items.latest(5));
  const stored = [cluster.oldest.seq, cluster.newest.seq];
  const refs = await app.store.read(({ items }) => items.refs({ stored }));
  expect([cluster.count, refs.map(({ id }) => id).sort()]).toEqual([4, taps.map(({ id }) => id)]);
});
