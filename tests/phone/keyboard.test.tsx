import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { renderPhone } from '../support/renderPhone';

test('an item’s Note is scrolled above the keyboard, for as long as it fits there', async () => {
  await renderPhone({ path: 'items/edit' });
  fireEvent.press(await screen.findByTestId('item-more-fields'));
  let form = screen.getByTestId('item-note');
  while (form.type !== ScrollView) form = form.parent;

  // Jest lays nothing out, so this stands in for the native views' sizes and scrolling.
  const note = { top: 600, height: 112 };
  let offset = 0;
  form.props.innerViewRef.current = {};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, done) => done(0, note.top, 358, note.height),
  });
  form.instance.scrollTo.mockImplementation(({ y }) => {
    offset = y;
    form.props.onScroll({ nativeEvent: { contentOffset: { y } } });
  });
  const resize = (height) =>
    act(() => form.props.onLayout({ nativeEvent: { layout: { height } } }));
  const inView = (height) => note.top >= offset && note.top + note.height <= offset + height;

  resize(760);
  expect(offset).toBe(0);
  resize(300);
  expect(inView(300)).toBe(true);
  note.height = 168;
  expect(inView(300)).toBe(false);
  act(() => form.props.onContentSizeChange());
  expect(inView(300)).toBe(true);

  const before = offset;
  note.height = 2000;
  resize(300);
  expect(offset).toBe(before);
});
