import type { RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { useEditorState } from './useEditorState';

/** Keeps the editor's text in a field. The result is the field's `value`. */
export function useFieldText(
  editor: EntryEditor,
  _field: RefObject<TextInput | null>,
): string | undefined {
  return useEditorState(editor, ({ content }) => content.text);
}
