import { t } from 'i18next';
import { keepBothVersions } from '@/application/journal/commands';
import type { EntryEditor } from '@/application/journal/editor.types';
import { LIMITS } from '@/domain/limits';
import { causeText } from '@/i18n/phrases';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useEditorState } from '../hooks/useEditorState';
import { Note } from './Note';

interface Props {
  editor: EntryEditor;
  writable: boolean;
}

const limit = LIMITS.journalText;

/** Not saved, or too long. These stay in view, however far down the page the writer is. */
export function SaveWarnings({ editor, writable, onSplit }: Props & { onSplit(): void }) {
  const cause = useEditorState(
    editor,
    ({ status, error }) => status === 'failed' && causeText(error),
  );
  const excess = useEditorState(editor, ({ length }) => Math.max(0, length - limit));
  const isSaved = useEditorState(
    editor,
    ({ status }) => status !== 'offered' && status !== 'failed',
  );

  return (
    <>
      {cause !== false && (
        <Note
          danger
          testID="journal-failed"
          icon="alert-circle-outline"
          text={`${t('notices.notSaved', { cause })} ${t('journal.notKept')}`}
          spoken={t('notices.notSaved', { cause })}
          action={{ label: t('common.retry'), onPress: () => void editor.flush() }}
        />
      )}
      {excess > 0 && (
        <Note
          testID="journal-too-long"
          icon="documents-outline"
          text={`${t('journal.tooLong', { count: excess, limit })} ${isSaved ? t('journal.keptWhole') : ''}`.trim()}
          spoken={t('journal.tooLongTag')}
          action={writable ? { label: t('journal.continue'), onPress: onSplit } : undefined}
        />
      )}
    </>
  );
}

/** What has happened to the entry from outside this page. */
export function SyncNotes({ editor, writable }: Props) {
  const app = useApp();
  const attempt = useAttempt();
  const interruption = useEditorState(editor, (state) => state.interruption);
  const isOtherVersion = useEditorState(editor, (state) => state.otherVersionOf !== null);
  const keepBoth = () => attempt(() => keepBothVersions(app, editor.id));
  return (
    <>
      {interruption && (
        <Note
          testID="journal-elsewhere"
          icon="sync-outline"
          text={t(`journal.${interruption}`)}
          spoken={t(`journal.${interruption}`)}
        />
      )}
      {isOtherVersion && (
        <Note
          testID="journal-other-version"
          icon="copy-outline"
          text={t('journal.otherVersionBody')}
          action={writable ? { label: t('journal.keepBoth'), onPress: keepBoth } : undefined}
        />
      )}
    </>
  );
}
