import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { logOne } from '@/application/logging/commands';
import { deleteRecords, editRecords } from '@/application/records';
import { addItems } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';

const label = (id, name) => ({ id, name, color: '#C0583A', updatedAt: 1, deleted: false });
const addTags = (app, names) =>
  app.write(({ records }) =>
    records.put(
      'tag',
      names.map((name, index) => label(`tag-${index}`, name)),
    ),
  );

async function exported(app) {
  await app.transfer.exportCsv();
  const file = app.files.handedOver.at(-1);
  return {
    ...file,
    rows: parse(file.bytes, { bom: true, columns: true, record_delimiter: '\r\n' }),
  };
}

test('the file has a byte-order mark, the header, CRLF and tags joined by semicolons', async () => {
  const app = await openTransferApp({ name: 'a' });
  await addTags(app, ['b', 'a']);
  await addItems(app, [
    { name: 'Café', quantity: 3, categoryId: 'category-kitchen', outcome: 'donated' },
    { tagIds: ['tag-0', 'tag-1'] },
  ]);
  const { name, bytes } = await exported(app);
  expect(name).toBe('declutter-2027-01-06.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.subarray(3).toString()).toBe(
    'id,date,name,quantity,category,outcome,tags,note\r\n' +
      'a-2,2027-01-06,Café,3,Kitchen,donated,,\r\n' +
      'a-3,2027-01-06,,1,Uncategorised,undecided,a;b,\r\n',
  );
});

test('rows are oldest first, without deleted items, on their stored local day', async () => {
  const app = await openTransferApp({ now: '2027-01-06T00:30' });
  const [, , gone] = await addItems(app, [
    { name: 'today' },
    { name: 'earlier', day: '2026-12-31' },
    { name: 'gone' },
  ]);
  await deleteRecords(app, 'item', [gone.id]);
  process.env.TZ = 'America/Los_Angeles';
  const { name, rows } = await exported(app);
  expect(name).toBe('declutter-2027-01-05.csv');
  expect(rows.map((row) => [row.name, row.date])).toEqual([
    ['earlier', '2026-12-31'],
    ['today', '2027-01-06'],
  ]);
});

test('a deleted category reads as Uncategorised, and deleted or twin tags are not listed', async () => {
  const app = await openTransferApp();
  await addTags(app, ['gift', 'GIFT', 'old']);
  await addItems(app, [{ categoryId: 'category-kids', tagIds: ['tag-0', 'tag-1', 'tag-2'] }]);
  await deleteRecords(app, 'category', ['category-kids']);
  await deleteRecords(app, 'tag', ['tag-2']);
  expect((await exported(app)).rows).toMatchObject([{ category: 'Uncategorised', tags: 'gift' }]);
});

test('a note with a comma, a quote and a newline is one record of eight fields', async () => {
  const app = await openTransferApp();
  const note = 'Blue, "best"\nchipped';
  await addItems(app, [{ note }]);
  const records = parse((await exported(app)).bytes, { bom: true });
  expect(records.map((record) => record.length)).toEqual([8, 8]);
  expect(records[1][7]).toBe(note);
});

test.each(['=1+1', '+44', '-3', '@sum', '\tx', '\rx', '=A1\nsecond line', '-a\r\n-b', '=\u2028'])(
  'text such as %j stays text in every column',
  async (text) => {
    const app = await openTransferApp();
    await addTags(app, [text]);
    await editRecords(app, 'category', ['category-kids'], () => ({ name: text }));
    await addItems(app, [
      { name: text, note: text, categoryId: 'category-kids', tagIds: ['tag-0'] },
    ]);
    const safe = `'${text}`;
    expect((await exported(app)).rows).toMatchObject([
      { name: safe, note: safe, category: safe, tags: safe },
    ]);
  },
);

test('any text reads back as it was written', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...',"\r\n =;\''),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const app = await openTransferApp();
  const notes = fc.sample(fc.string({ unit, minLength: 1 }), 1500);
  await addItems(
    app,
    notes.map((note) => ({ note })),
  );
  expect((await exported(app)).rows.map(({ note }) => note)).toEqual(
    notes.map((note) => (/^'*[-=+@\t\r]/.test(note) ? `'${note}` : note)),
  );
});

test('a tap that is not stored yet is in the file', async () => {
  const app = await openTransferApp();
  const { id } = logOne(app);
  expect((await exported(app)).rows).toMatchObject([{ id }]);
});

test('dates changed during an export neither lose nor double an item', async () => {
  const app = await openTransferApp();
  const items = await addItems(app, Array(2500).fill({ day: '2026-06-01' }));
  let appends = 0;
  app.files.beforeAppend = async () => {
    if (++appends !== 2) return;
    await editRecords(app, 'item', [items[0].id], () => ({ day: '2027-01-01' }));
    await editRecords(app, 'item', [items[2400].id], () => ({ day: '2020-01-01' }));
    logOne(app);
  };
  expect((await exported(app)).rows.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
});

test('a double tap makes one file, and a failed export makes none', async () => {
  const app = await openTransferApp();
  await addItems(app, [{}]);
  await Promise.all([app.transfer.exportCsv(), app.transfer.exportCsv()]);
  expect(app.files.handedOver).toHaveLength(1);

  const error = new Error('No space left on device');
  app.files.beforeAppend = () => Promise.reject(error);
  await app.transfer.exportCsv();
  expect(app.transfer.csv.status.getState()).toEqual({ phase: 'failed', kind: 'exporting', error });
  expect(app.files.handedOver).toHaveLength(1);
  expect(app.files.discarded).toEqual(['declutter-2027-01-06.csv']);
});
