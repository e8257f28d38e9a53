import { t } from 'i18next';
import { useEffect } from 'react';
import type { EditorState, Writer } from '@/application/journal/writer.types';
import type { Notices } from '@/application/notices';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { type EntryContent, isBlank } from '@/domain/journal/content';
import { useStackNavigation } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { useEditorState } from './useEditorState';

/** Saves, and shows a failure in a toast, for when the page is no longer there to show it. */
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

/** `fullest` is the most that the page held during this visit, which is what an Undo brings back. */
function closeEditor(writer: Writer, notices: Notices, fullest: EntryContent | undefined) {
  void saveOffScreen(writer, notices);
  if (!fullest || !isBlank(writer.state.getState().words)) return;
  const undo = () => {
    writer.edit(fullest);
    return saveOffScreen(writer, notices);
  };
  notices.show({ kind: 'undo', text: t('journal.emptied'), undo });
}

/** Ties a writer to its screen, from opening the entry to leaving it. */
export function useEditorSession(writer: Writer) {
  const { notices } = useApp();
  const navigation = useStackNavigation();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const inView = useInView();
  const exists = useEditorState(
    writer,
    ({ status, words }) => status !== 'offered' && !isBlank(words),
  );
  useUnloadWarning(useEditorState(writer, ({ safe }) => !safe));

  useEffect(() => {
    const detach = writer.attach();
    let fullest: EntryContent | undefined;
    function note({ words, status }: EditorState) {
      const held = status !== 'offered' && !isBlank(words);
      if (held && words.text.length >= (fullest?.text.length ?? 0)) fullest = words;
    }
    note(writer.state.getState());
    const stopNoting = writer.state.subscribe(note);
    return () => {
      stopNoting();
      detach();
      closeEditor(writer, notices, fullest);
    };
  }, [writer, notices]);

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
