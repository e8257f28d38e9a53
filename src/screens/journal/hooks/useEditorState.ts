import type { EditorState, Writer } from '@/application/journal/writer.types';
import { useStoreValue } from '../../shared/hooks/useLiveState';

/** One part of the editor, so that a key renders only what it changes. */
export const useEditorState = <T>(writer: Writer, select: (state: EditorState) => T) =>
  useStoreValue(writer.state, select);
