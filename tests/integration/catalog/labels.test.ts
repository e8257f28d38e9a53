import { describe, expect, test } from 'vitest';
import { createLabel, deleteLabel, editLabel } from '@/application/catalog/commands';
import { categoryOf, LABEL_COLORS, tagsOf } from '@/domain/catalog';
import { freshColor, labelsOf } from '@/domain/labelForm';
import { failCommits } from '../../support/nodeSql';
import { addItems, openTestApp, setPremium } from '../../support/testApp';

const color = LABEL_COLORS.rose;
const catalog = (app) => app.liveState.getState().catalog;
const names = (app, kind) => labelsOf(catalog(app), kind).map(({ name }) => name);
const named = (app, kind, name) => labelsOf(catalog(app), kind).find((one) => one.name === name);
const create = (app, kind, name) => createLabel(app, kind, { name, color });
const outcome = (result) => result.problem?.code ?? result.status;

test('a new category is trimmed and follows the first six', async () => {
  const app = await openTestApp();
  await create(app, 'category', '  Attic ');
  expect(names(app, 'category').join()).toBe('Clothes,Kitchen,Books,Kids,Paperwork,Storage,Attic');
  expect(freshColor(catalog(app).categories)).toBe(LABEL_COLORS.iris);
});

describe.each([
  ['category', 40],
  ['tag', 30],
])('a %s', (kind, limit) => {
  test.each([
    [' KÜCHE ', 'duplicateName'],
    ['Ku\u0308che', 'duplicateName'],
    ['Kuche', 'saved'],
    [' uncategorised', 'reservedName'],
    ['  ', 'required'],
    ['\u200b', 'required'],
    ['x'.repeat(limit), 'saved'],
    ['x'.repeat(limit + 1), 'tooLong'],
    ['a;b', kind === 'tag' ? 'semicolon' : 'saved'],
  ])('named "%s" beside "Küche" is %s', async (name, expected) => {
    const app = await openTestApp();
    await create(app, kind, 'Küche');
    const before = names(app, kind).length;
    expect(outcome(await create(app, kind, name))).toBe(expected);
    expect(names(app, kind)).toHaveLength(before + (expected === 'saved' ? 1 : 0));
  });

  test('may change its own case, but not take another’s name', async () => {
    const app = await openTestApp();
    await create(app, kind, 'Loft');
    await create(app, kind, 'Shed');
    const rename = (name) => editLabel(app, kind, named(app, kind, 'Loft'), { name, color });
    expect(outcome(await rename('shed'))).toBe('duplicateName');
    expect(outcome(await rename('LOFT'))).toBe('saved');
    expect(names(app, kind).slice(-2)).toEqual(['LOFT', 'Shed']);
  });

  test('that is deleted frees its name, and its items are not rewritten or adopted', async () => {
    const app = await openTestApp();
    const { id } = await create(app, kind, 'Toys');
    await addItems(app, [{ categoryId: id, tagIds: [id] }]);
    const rows = await app.sql.query('SELECT * FROM items');
    await deleteLabel(app, kind, named(app, kind, 'Toys'));
    expect(outcome(await create(app, kind, 'Toys'))).toBe('saved');
    expect(await app.sql.query('SELECT * FROM items')).toEqual(rows);
    expect(categoryOf(catalog(app), id)).toBeUndefined();
    expect(tagsOf(catalog(app), [id])).toEqual([]);
  });

  test('made on two devices is renamed and deleted as one', async () => {
    const app = await openTestApp();
    const twin = (id) => ({ id, name: 'Loft', color, sortOrder: 9, updatedAt: 1, deleted: false });
    await app.write(({ records }) => records.put(kind, [twin('a'), twin('b')]));
    await editLabel(app, kind, named(app, kind, 'Loft'), { name: 'Attic', color });
    expect(named(app, kind, 'Attic').ids).toEqual(['a', 'b']);
    await deleteLabel(app, kind, named(app, kind, 'Attic'));
    expect(names(app, kind)).not.toContain('Attic');
  });

  test('saved twice at once is made once', async () => {
    const app = await openTestApp();
    const results = await Promise.all([create(app, kind, 'Loft'), create(app, kind, 'Loft')]);
    expect(results.map(outcome)).toEqual(['saved', 'duplicateName']);
  });
});

test('a free user has five tags; those made with premium outlast it and can be edited', async () => {
  const app = await openTestApp();
  const results = await Promise.all([...'abcdef'].map((name) => create(app, 'tag', name)));
  expect(results.map(outcome)).toEqual([...Array(5).fill('saved'), 'tagLimit']);

  await setPremium(app);
  await create(app, 'tag', 'f');
  await setPremium(app, false);
  expect(outcome(await create(app, 'tag', 'g'))).toBe('tagLimit');
  await editLabel(app, 'tag', named(app, 'tag', 'f'), { name: 'z', color });
  expect(names(app, 'tag').join('')).toBe('abcdez');

  await deleteLabel(app, 'tag', named(app, 'tag', 'a'));
  expect(outcome(await create(app, 'tag', 'g'))).toBe('tagLimit');
  await deleteLabel(app, 'tag', named(app, 'tag', 'b'));
  expect(outcome(await create(app, 'tag', 'g'))).toBe('saved');
});

test('a delete that cannot be stored changes nothing', async () => {
  const app = await openTestApp();
  app.sql.before = failCommits;
  await expect(deleteLabel(app, 'category', named(app, 'category', 'Kids'))).rejects.toThrow(
    'full',
  );
  expect((await app.settled()).catalog.categories).toHaveLength(6);
});
