import { type RefObject, useLayoutEffect } from 'react';
import type { TextInput } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';

/** For a browser without `field-sizing`. The margin holds the page's scroll while the box is measured. */
function fitHeight(area: HTMLTextAreaElement) {
  if (CSS.supports('field-sizing', 'content')) return;
  Object.assign(area.style, { marginBottom: area.style.height, height: '0' });
  Object.assign(area.style, { height: `${area.scrollHeight}px`, marginBottom: '' });
}

function follow({ state }: EntryEditor, area: HTMLTextAreaElement) {
  function show() {
    const { text } = state.getState().content;
    if (area.value !== text) area.value = text;
    fitHeight(area);
  }
  show();
  const stop = state.subscribe((now, before) => now.content !== before.content && show());
  addEventListener('resize', show);
  return () => {
    stop();
    removeEventListener('resize', show);
  };
}

/** Given a `value`, React would write the whole text back into the page after every key. */
export function useFieldText(editor: EntryEditor, field: RefObject<TextInput | null>) {
  useLayoutEffect(
    () => follow(editor, field.current as unknown as HTMLTextAreaElement),
    [editor, field],
  );
  return undefined;
}
