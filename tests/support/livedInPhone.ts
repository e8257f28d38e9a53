import { commitsOf } from './countRenders';
import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { LIVED_IN_NOW, livedIn } from './livedIn';
import { pass, renderPhone } from './renderPhone';

/** Opens Home on a lived-in database and lets it come to rest. Resolves to the seeded ids. */
export async function renderLivedIn() {
  // Jest's own window is as wide as a tablet.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  let ids;
  const seed = async (app) => (ids = await livedIn(app, { sprinting: false }));
  await renderPhone({ now: LIVED_IN_NOW, seed });
  await pass(2000);
  return ids;
}

const commitsAfter = (cause) =>
  commitsOf(async () => {
    await cause();
    await pass(800);
  });

export const commitsOfTap = () =>
  commitsAfter(() => fireEvent.press(screen.getByTestId('log-one')));

/** The commits of opening a path by a link. It then goes back to Home. */
export async function commitsOfVisit(path) {
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
  const url = `declutter://${path.slice(1)}`;
  const commits = await commitsAfter(() => act(async () => onLink({ url })));
  await act(async () => {
    const [back] = screen.queryAllByTestId('back');
    fireEvent.press(back ?? screen.getByTestId('tab-home'));
  });
  await pass(500);
  return commits;
}
