import { t } from 'i18next';
import { useEffect } from 'react';
import type { App } from '@/application/app';
import { undoEmptying } from '@/application/journal/deleted';
import type { Writer } from '@/application/journal/writer.types';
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
async function saveOffScreen(writer: Writer, notices: Notices) {
  await writer.flush();
  const { status, error } = writer.state.getState();
  if (status !== 'failed') return;
  const retry = () => {
    notices.dismiss((one) => one.kind === 'failed');
    void saveOffScreen(writer, notices);
  };
  notices.show({ kind: 'failed', error, retry });
}

async function closeEditor(app: App, writer: Writer) {
  await saveOffScreen(writer, app.notices);
  const { emptied, words } = writer.state.getState();
  if (!emptied || writer.isAttached()) return;
  const text = t(isBlank(words) ? 'journal.emptied' : 'journal.cleared');
  app.notices.show({ kind: 'undo', text, undo: () => undoEmptying(app, writer.id, words) });
}

/** Ties a writer to its screen, from opening the entry to leaving it. */
export function useEditorSession(writer: Writer) {
  const app = useApp();
  const { notices } = app;
  const navigation = useStackNavigation();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const inView = useInView();
  const exists = useEditorState(
    writer,
    ({ status, words }) => status !== 'offered' && !isBlank(words),
  );
  useUnloadWarning(useEditorState(writer, ({ status }) => status === 'failed'));

  useEffect(() => {
    const detach = writer.attach();
    return () => {
      detach();
      void closeEditor(app, writer);
    };
  }, [app, writer]);

  useEffect(() => {
    if (!inView) void writer.flush();
  }, [writer, inView]);

  // So that a reload comes back to this entry. Its words never go in the address.
  useEffect(() => {
    if (exists) navigation.replaceParams({ id: writer.id });
  }, [exists, navigation, writer]);

  const leave = () => navigation.isFocused() && navigation.goBack();
  return {
    exists,
    leave,
    remove: () =>
      attempt(async () => {
        notices.show({ kind: 'undo', text: t('journal.deleted'), undo: await writer.remove() });
        leave();
      }),
    split: () =>
      attempt(async () => {
        guard();
        const id = await writer.split();
        if (!id) return;
        notices.show({ kind: 'info', text: t('journal.continued') });
        navigation.replaceParams({ id });
      }),
  };
}
