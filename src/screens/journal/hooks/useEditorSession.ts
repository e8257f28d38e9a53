import { useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { EntryEditor } from '@/application/journal/editor.types';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { isBlank } from '@/domain/journal/content';
import { useStackNavigation } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { useEditorState } from './useEditorState';

/** Ties an editor to its screen, from opening the entry to leaving it. */
export function useEditorSession(editor: EntryEditor) {
  const { notices } = useApp();
  const navigation = useStackNavigation();
  const { name } = useRoute();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const inView = useInView();
  const exists = useEditorState(
    editor,
    ({ status, content }) => status !== 'offered' && !isBlank(content),
  );
  useUnloadWarning(useEditorState(editor, ({ status }) => status === 'failed'));

  useEffect(() => editor.attach(), [editor]);

  useEffect(() => {
    if (!inView) void editor.flush();
  }, [editor, inView]);

  // So that a reload comes back to this entry. Its words never go in the address.
  useEffect(() => {
    if (exists) navigation.replaceParams({ id: editor.id });
  }, [exists, navigation, editor]);

  return {
    remove: () =>
      attempt(async () => {
        const undo = await editor.remove();
        if (undo) notices.show({ kind: 'undo', text: t('journal.deleted'), undo });
        // Beside the list, there is no screen to leave.
        if (name === 'Journal') navigation.replaceParams({});
        else if (navigation.isFocused()) navigation.goBack();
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
