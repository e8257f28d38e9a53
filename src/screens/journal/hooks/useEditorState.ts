import type { EditorState, EntryEditor } from '@/application/journal/editor.types';
import { useStoreValue } from '../../shared/hooks/useLiveState';

/** One part of the editor, so that a key renders only what it changes. */
export const useEditorState = <T>(editor: EntryEditor, select: (state: EditorState) => T) =>
  useStoreValue(editor.state, select);
