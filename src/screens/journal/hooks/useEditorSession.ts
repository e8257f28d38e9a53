import { t } from 'i18next';
import { useEffect } from 'react';
import type { App } from '@/application/app';
import { undoEmptying } from '@/application/journal/deleted';
import type { EntryEditor } from '@/application/journal/editor.types';
import type { Notices } from '@/application/notices';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { isBlank } from '@/domain/journal/content';
import { useStackNavigation } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { useEditorState } from './useEditorState';

/** Saves, and shows a failure in a toast, for when the editor is no longer there to show it. */
async function saveOffScreen(editor: EntryEditor, notices: Notices) {
  await editor.flush();
  const { status, error } = editor.state.getState();
  if (status !== 'failed') return;
  const retry = () => {
    notices.dismiss((one) => one.kind === 'failed');
    void saveOffScreen(editor, notices);
  };
  notices.show({ kind: 'failed', error, retry });
}

async function closeEditor(app: App, editor: EntryEditor) {
  await saveOffScreen(editor, app.notices);
  const { emptied, content } = editor.state.getState();
  if (!emptied || editor.isAttached()) return;
  const text = t(isBlank(content) ? 'journal.emptied' : 'journal.cleared');
  app.notices.show({ kind: 'undo', text, undo: () => undoEmptying(app, editor.id, content) });
}

/** Ties a writer to its screen, from opening the entry to leaving it. */
export function useEditorSession(editor: EntryEditor) {
  const app = useApp();
  const { notices } = app;
  const navigation = useStackNavigation();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const inView = useInView();
  const exists = useEditorState(
    editor,
    ({ status, content }) => status !== 'offered' && !isBlank(content),
  );
  useUnloadWarning(useEditorState(editor, ({ status }) => status === 'failed'));

  useEffect(() => {
    const detach = editor.attach();
    return () => {
      detach();
      void closeEditor(app, editor);
    };
  }, [app, editor]);

  useEffect(() => {
    if (!inView) void editor.flush();
  }, [editor, inView]);

  // So that a reload comes back to this entry. Its words never go in the address.
  useEffect(() => {
    if (exists) navigation.replaceParams({ id: editor.id });
  }, [exists, navigation, editor]);

  const leave = () => navigation.isFocused() && navigation.goBack();
  return {
    exists,
    leave,
    remove: () =>
      attempt(async () => {
        const undo = await editor.remove();
        if (undo) notices.show({ kind: 'undo', text: t('journal.deleted'), undo });
        leave();
      }),
    split: () =>
      attempt(async () => {
        guard();
        const id = await editor.split();
        if (!id) return;
        notices.show({ kind: 'info', text: t('journal.continued') });
        navigation.replaceParams({ id });
      }),
  };
}
