import { commitsOf } from '../support/countRenders';
import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { RENDERS } from '../budgets';
import { commitsOfTap, commitsOfVisit, renderLivedIn } from '../support/livedInPhone';
import { addLabels } from '../support/manyLabels';
import { pass, renderPhone } from '../support/renderPhone';
import { addItems } from '../support/testApp';

const seed = (app) => addItems(app, [{ id: 'atlas', name: 'Atlas', day: '2027-01-05' }]);
const anywhere = { includeHiddenElements: true };
const tap = () => fireEvent.press(screen.getByTestId('log-one'));
const IN_OTHER_TABS = ['ItemsScreen', 'ListRow', 'ChallengesScreen', 'TotalCard', 'BackupAge'];

test('a tap, Item Edit, Progress and a sheet keep to their budgets', async () => {
  const { itemId } = await renderLivedIn();
  // Enough to meet a target and to finish a row of tiles.
  const taps = [];
  while (taps.length < 12) taps.push((await commitsOfTap()).flat());
  const [firstTap, second, foldingTap, ...later] = taps;
  await pass(7000);
  const work = {
    firstTap,
    foldingTap,
    tap: later.reduce((most, one) => (one.length > most.length ? one : most), second),
    progress: await commitsOfVisit('/progress'),
    allTime: await commitsOfVisit('/progress?period=all'),
    sheet: await commitsOfVisit('/progress/sheet?number=1'),
    itemEdit: await commitsOfVisit(`/items/edit?id=${itemId}`),
  };
  const lastPart = {
    firstTap: 'LoggedToast',
    foldingTap: 'ClusterRow',
    tap: 'RowCard',
    allTime: 'Milestones',
    progress: 'CategoryRow',
    sheet: 'LineRow',
    itemEdit: 'TextField',
  };
  const over = [];
  for (const [name, budget] of Object.entries(RENDERS)) {
    const rendered = work[name].flat();
    expect(rendered).toContain(lastPart[name]);
    if (rendered.length > budget) over.push({ name, budget, renders: rendered.length });
  }
  expect(over).toEqual([]);
});

test('a tap first renders its three counts, and nothing in the tabs that were built ahead', async () => {
  await renderPhone({ seed });
  await pass(1500);
  expect(screen.getByTestId('insights-total', anywhere)).toBeTruthy();

  const [first, ...later] = await commitsOf(async () => {
    tap();
    await pass(2000);
  });
  expect(first).toEqual(['Count', 'Count', 'Count']);
  expect(later.flat()).toEqual(expect.arrayContaining(['NewestTile', 'CircularProgress']));
  expect(later.flat().filter((name) => IN_OTHER_TABS.includes(name))).toEqual([]);
});

test('Items catches up once the taps have paused, and then opens without a read', async () => {
  const { sql } = await renderPhone({ seed });
  await pass(1500);
  tap();
  await pass(2000);
  expect(screen.getAllByTestId('item-row', anywhere)).toHaveLength(1);
  await pass(1500);
  expect(screen.getAllByTestId('item-row', anywhere)).toHaveLength(2);

  const statements = [];
  sql.before = (statement) => void statements.push(statement);
  fireEvent.press(screen.getByTestId('tab-items'));
  expect(screen.getAllByTestId('item-row')).toHaveLength(2);
  await pass(500);
  expect(statements).toEqual([]);
});

test('a form opens on its row’s copy while the database is busy', async () => {
  const { sql } = await renderPhone({ seed });
  const row = await screen.findByTestId('latest-row');
  sql.before = () => new Promise(() => {});
  fireEvent.press(row);
  expect(screen.getByTestId('item-name')).toHaveDisplayValue('Atlas');
});

test('a key in the name renders no chip, among 200 categories and 300 tags', async () => {
  await renderPhone({
    path: 'items/edit?id=atlas',
    seed: (app) => seed(app).then(() => addLabels(app, 200, 300)),
  });
  fireEvent.press(await screen.findByTestId('item-more-fields'));
  const name = screen.getByTestId('item-name');
  const rendered = (await commitsOf(() => fireEvent.changeText(name, 'Atlas of'))).flat();
  expect(rendered).toContain('TextField');
  expect(rendered).not.toContain('Chip');
});

test('times on screen follow a move to a zone with the same date', async () => {
  let hours = 0;
  const region = {
    utcOffset: () => hours * 3_600_000,
    weekStart: () => 1,
    country: () => 'GB',
    languages: () => ['en-GB'],
  };
  await renderPhone({ now: '2027-01-06T10:00Z', region });
  tap();
  expect(await screen.findByTestId('latest-row')).toHaveTextContent(/10:00/);
  hours = 1;
  await pass(1100);
  expect(screen.getByTestId('latest-row')).toHaveTextContent(/11:00/);
});
