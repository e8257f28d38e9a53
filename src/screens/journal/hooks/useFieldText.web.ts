import { type RefObject, useLayoutEffect } from 'react';
import type { TextInput } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';

/** For a browser without `field-sizing`. The margin holds the page's scroll while the box is measured. */
function fitHeight(area: HTMLTextAreaElement) {
  if (CSS.supports('field-sizing', 'content') || area.offsetWidth === 0) return;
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
  // Lines also break anew when the field's width changes, even while hidden, and when its font arrives.
  const refit = () => void requestAnimationFrame(() => fitHeight(area));
  const resizing = new ResizeObserver(refit);
  resizing.observe(area);
  document.fonts.addEventListener('loadingdone', refit);
  return () => {
    stop();
    resizing.disconnect();
    document.fonts.removeEventListener('loadingdone', refit);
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
