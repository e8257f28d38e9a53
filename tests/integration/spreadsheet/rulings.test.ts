import { expect, test } from 'vitest';
import { createLabel } from '@/application/catalog/commands';
import { openImportApp, questionOf, reasonsOf, thingsOf } from '../../support/importApp';
import { setPremium } from '../../support/testApp';

const TALLY = 'Date,Items\n13/02/2026,4\n01/03/2026,0\n02/03/2026,1200\nTotal,1204';

test.each(['Europe/London', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a tally gives 1,204 things on two days, in %s',
  async (zone) => {
    process.env.TZ = zone;
    const app = await openImportApp();
    const plan = await app.import(TALLY);
    expect(plan).toMatchObject({ things: 1204, span: ['2026-02-13', '2026-03-02'] });
    expect(reasonsOf(plan)).toEqual({ 3: 'zero', 5: 'total' });
    expect((await app.shown()).map(({ day, quantity }) => `${day} ${quantity}`)).toEqual([
      '2026-02-13 4',
      '2026-03-02 999',
      '2026-03-02 201',
    ]);
    const stored = await app.sql.query('SELECT day, removedAt FROM items');
    expect(stored.map(({ removedAt }) => app.calendar.dayOf(removedAt))).toEqual(
      stored.map(({ day }) => day),
    );
    expect(app.notices.state.getState()).toMatchObject({ cheer: null, notices: [] });
    expect(app.haptics.played).toEqual([]);
  },
);

test('a titled list in Windows-1252 goes into Kitchen, and Donated is suggested', async () => {
  const app = await openImportApp();
  const file = Buffer.from(
    'My clear-out\n\nItem;Qty;Room;Where to\nCafé jug;2;kitchen;Charity shop\n',
    'latin1',
  );
  expect(await app.preview(file)).toMatchObject({
    waiting: true,
    questions: [{ topic: 'codePage' }, { topic: 'outcomes' }, { count: 2, suggestion: undefined }],
  });
  expect((await app.preview(file, { undated: 'day' })).waiting).toBe(true);
  const plan = await app.import(file, { undated: 'day', undatedDay: '2027-01-05' });
  expect(questionOf(plan, 'outcomes')).toMatchObject({
    example: 'Charity shop',
    suggestion: 'donated',
  });
  expect(plan.newLabels.category).toEqual([]);
  expect(await app.shown()).toMatchObject([
    { name: 'Café jug', quantity: 2, category: 'Kitchen', outcome: 'donated', day: '2027-01-05' },
  ]);
  const other = await app.preview('Date,Item,Where to\n2026-01-01,Lamp,Charity shop', {
    outcomes: { charityshop: 'sold' },
  });
  expect(thingsOf(other)[0].outcome).toBe('sold');
});

test('03/04/2026 is asked about, and nothing can be confirmed until it is answered', async () => {
  const app = await openImportApp();
  const { questions } = await app.import('date,name\n03/04/2026,Lamp');
  expect(questions[0].choices.map(({ day }) => day)).toEqual(['2026-04-03', '2026-03-04']);
  expect(app.total()).toBe(0);
  await app.importer.answer({ order: 'monthFirst' });
  await app.importer.confirm();
  expect(await app.shown()).toMatchObject([{ name: 'Lamp', day: '2026-03-04' }]);
});

test('the app’s own row loses its apostrophe and has two tags', async () => {
  const app = await openImportApp();
  await app.import(
    "id,date,name,quantity,category,outcome,tags,note\r\nx,2026-05-01,'-5 kg,1,Uncategorised,undecided,a;b,\r\n",
  );
  expect(await app.shown()).toMatchObject([{ name: '-5 kg', tags: ['a', 'b'], category: null }]);
});

test('a preview writes nothing, and names new categories and each row left out', async () => {
  const app = await openImportApp();
  const changes = () => app.sql.query('SELECT total_changes() AS count');
  const before = await changes();
  const plan = await app.preview(
    [
      'Date,Name,Qty,Category,Note',
      '2026-01-05,Lamp,,Hall,',
      '2026-02-30,Rug,1,Attic,',
      '2027-01-07,Vase,1,,',
      '2026-01-05,Cups,1.5,,',
      '2026-01-05,Cups,-2,,',
      '2026-01-05,Book,9780141036144,,',
      '2026-01-05,Nails,1,200,Hall,rusty',
      ',,,Hall,',
      `2026-01-05,Box,1,,${'x'.repeat(2001)}`,
      'Date,Name,Qty,Category,Note',
      '2026-01-06,Total Gym,1,HALL,',
      ',January total,2,,',
    ].join('\n'),
  );
  expect(await changes()).toEqual(before);
  expect(plan).toMatchObject({ things: 2, newLabels: { category: ['Hall'] } });
  expect(reasonsOf(plan)).toEqual({
    ...{ 3: 'badDate', 4: 'futureDate', 5: 'badQuantity', 6: 'badQuantity', 7: 'hugeQuantity' },
    ...{ 8: 'extraCells', 9: 'nothing', 10: 'longNote', 11: 'headings', 13: 'total' },
  });
});

test('a sum with no label is left out too', async () => {
  const plan = await (
    await openImportApp()
  ).preview('Item,Qty\nCups,2\nPlates,3\n,5', { undated: 'startingCount' });
  expect([plan.things, reasonsOf(plan)]).toEqual([5, { 4: 'total' }]);
});

test('rows with no date become the starting count, or take a date', async () => {
  const file = 'Date,Item,Qty,Room\n2026-03-01,Lamp,1,\n,Cups,6,Loft\n2026-03-04,Rug,1,\n,Hat,1,';
  const app = await openImportApp();
  await app.import(file, { undated: 'startingCount' });
  expect(app.liveState.getState().tally).toMatchObject({ total: 9, startingCount: 7 });
  expect(app.liveState.getState().catalog.categories).toHaveLength(6);
  expect(await app.sql.query('SELECT count, day FROM starting_counts')).toEqual([
    { count: 7, day: '2026-03-01' },
  ]);

  const other = await openImportApp();
  const days = async (answers) =>
    thingsOf(await other.preview(file, answers)).map(({ day }) => day.slice(5));
  expect(await days({})).toEqual(['03-01', '03-01', '03-04', '03-04']);
  expect(await days({ undated: 'day', undatedDay: '2026-01-02' })).toEqual([
    '03-01',
    '01-02',
    '03-04',
    '01-02',
  ]);
  expect(await days({ undated: 'day', undatedDay: '2027-01-07' })).toEqual([]);
});

test('counts with neither names nor dates are a starting count', async () => {
  const app = await openImportApp();
  await app.import('Room,Count\nLoft,1200\nShed,30');
  expect(app.liveState.getState().tally).toMatchObject({ total: 1230, startingCount: 1230 });
});

test('a free user’s tags past the fifth are named, and kept in the note', async () => {
  const file = 'Date,Item,Tags,Note\n2026-03-01,Lamp,old;b;c;d,\n2026-03-01,Rug,"e, f, g, B",Red';
  const app = await openImportApp();
  await createLabel(app, 'tag', { name: 'Old', color: '#827870' });
  expect((await app.import(file)).inNotes.tag).toEqual(['f', 'g']);
  expect(await app.shown()).toMatchObject([
    { tags: ['b', 'c', 'd', 'Old'], note: null },
    { tags: ['b', 'e'], note: 'Red\nTags: f, g' },
  ]);

  const premium = await openImportApp();
  await setPremium(premium);
  expect((await premium.import(file)).inNotes.tag).toEqual([]);
  expect(premium.liveState.getState().catalog.tags).toHaveLength(7);
});

test('names over their limits are kept whole in the note', async () => {
  const [name, category] = ['🧸'.repeat(101), 'c'.repeat(41)];
  const app = await openImportApp();
  await app.import(`Date,Item,Category\n2026-03-01,${name},${category}`);
  expect(await app.shown()).toMatchObject([
    { name: `${'🧸'.repeat(99)}…`, category: null, note: `${name}\nCategory: ${category}` },
  ]);
});

test('each column can be corrected', async () => {
  const app = await openImportApp();
  const file = 'Date,Item,Kpl,Price,Note\n2026-03-01,Lamp,3,12,Brass';
  expect(await app.preview(file)).toMatchObject({ things: 1, doubtfulColumns: [{ key: 'Kpl' }] });
  await app.import(file, { roles: { Kpl: 'quantity', Price: 'note' } });
  expect(await app.shown()).toMatchObject([{ quantity: 3, note: 'Price: 12\nNote: Brass' }]);
});

test('days left blank in a tally are nothing, unless the user counts them', async () => {
  const app = await openImportApp();
  const file = 'Day,Count\n2026-03-01,5\n2026-03-02,';
  expect(await app.preview(file)).toMatchObject({
    things: 5,
    questions: [{ part: 'bareDate', count: 1 }],
  });
  expect(await app.preview(file, { remarks: { bareDate: 'include' } })).toMatchObject({
    things: 6,
  });
});
