import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { formatDay } from '@/i18n/format';
import { STACK_PATHS } from '@/navigation/paths';
import { everyPath, LIVED_IN_NOW, livedIn } from '../support/livedIn';
import { renderPhone } from '../support/renderPhone';

test('every screen opens by its link under the app’s scheme', async () => {
  let paths;
  const seed = async (app) => (paths = everyPath(await livedIn(app, { earlierItems: 250 })));
  await renderPhone({ now: LIVED_IN_NOW, seed });
  const routes = paths.map((path) => path.slice(1).split('?')[0]);
  const listed = Object.values(STACK_PATHS).map((to) => (to.path ?? to).replace(':type', 'game'));
  expect(routes).toEqual(expect.arrayContaining(listed));

  const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
  const titles = [];
  for (const path of paths) {
    await act(async () => onLink({ url: `declutter://${path.slice(1)}` }));
    await act(() => jest.advanceTimersByTimeAsync(500));
    titles.push(screen.getAllByRole('heading')[0].props.children);
  }
  expect(titles).toEqual([
    'Home',
    'Progress',
    'Your goal',
    `5 by ${formatDay('2027-01-31')}`,
    'Already started?',
    'Your picture',
    'Your 1st hundred',
    'Kitchen',
    'Add a pile',
    'Items',
    'Edit item',
    formatDay('2027-01-12'),
    'Challenges',
    'Past challenges and goals',
    '10-Minute Sprint',
    '30-Day Game',
    'Kitchen attack',
    'Fresh Start',
    '10-Minute Sprint',
    'Journal',
    // Jest's window is as wide as a tablet, so the list stands before the entry.
    'Journal',
    'Export the journal',
    'Insights',
    'Settings',
    'Categories & Tags',
    'Recently deleted',
    'Import',
    'About',
    'Decision Helper',
    'Things you kept',
    'Upgrade',
  ]);
});
