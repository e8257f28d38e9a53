import { t } from 'i18next';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { IconButton } from '@/components/common/IconButton';
import { Menu } from '@/components/common/Menu';
import { useEditorSession } from '../hooks/useEditorSession';
import { useEditorState } from '../hooks/useEditorState';
import { useEntryPhotos } from '../hooks/useEntryPhotos';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { DayThings } from './DayThings';
import { EntryFooter } from './EntryFooter';
import { EntryInput } from './EntryInput';
import { SaveWarnings, SyncNotes } from './EntryNotes';
import { EntryPager } from './EntryPager';
import { EntryPhotos } from './EntryPhotos';
import { EntryTitle } from './EntryTitle';
import { PageFrame } from './PageFrame';
import { ReadOnlyNote } from './ReadOnlyNote';
import { VersionsDialog } from './VersionsDialog';

interface Props {
  editor: EntryEditor;
  writable: boolean;
}

function EntryActions({ editor, writable, onDelete }: Props & { onDelete(): void }) {
  const [showsVersions, setShowsVersions] = useState(false);
  const day = useEditorState(editor, ({ content }) => content.day);
  const hasPast = useEditorState(
    editor,
    ({ status, emptied }) => emptied || (status !== 'blank' && status !== 'offered'),
  );
  if (useKeyboardShown()) {
    return (
      <IconButton
        testID="journal-done"
        variant="primary"
        icon="checkmark"
        label={t('common.done')}
        onPress={Keyboard.dismiss}
      />
    );
  }
  return (
    <>
      <EntryPager id={editor.id} day={day} />
      {hasPast && (
        <Menu
          testID="journal-menu"
          actions={[
            {
              testID: 'journal-versions',
              icon: 'time-outline',
              label: t('journal.versions.title'),
              onPress: () => void editor.flush().then(() => setShowsVersions(true)),
            },
            {
              testID: 'journal-delete',
              icon: 'trash-outline',
              label: t('journal.delete'),
              danger: true,
              onPress: onDelete,
            },
          ]}
        />
      )}
      {showsVersions && (
        <VersionsDialog
          editor={editor}
          writable={writable}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </>
  );
}

/** An entry as a page: its date, words and photos, and what left the house that day. */
export function EntryPage({ editor, writable }: Props) {
  const { remove, split } = useEditorSession(editor);
  const photos = useEntryPhotos(editor);
  const day = useEditorState(editor, ({ content }) => content.day);
  const scroll = useRef<ScrollView>(null);
  return (
    <PageFrame
      scrollRef={scroll}
      actions={<EntryActions editor={editor} writable={writable} onDelete={remove} />}
      footer={
        <>
          <SaveWarnings editor={editor} writable={writable} onSplit={split} />
          {writable && <EntryFooter editor={editor} photos={photos} />}
        </>
      }
    >
      <EntryTitle editor={editor} writable={writable} />
      <SyncNotes editor={editor} writable={writable} />
      <EntryInput editor={editor} writable={writable} scrollRef={scroll}>
        <EntryPhotos photos={photos} />
        <DayThings day={day} />
        {!writable && <ReadOnlyNote />}
      </EntryInput>
    </PageFrame>
  );
}
