import { t } from 'i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useColumn } from '@/components/layout/useColumn';
import { space, useTextScale } from '@/theme';
import { Screen } from '../../shared/Screen';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useEditorSession } from '../hooks/useEditorSession';
import { useEditorState } from '../hooks/useEditorState';
import { useEntryPhotos } from '../hooks/useEntryPhotos';
import { DayCard } from './DayCard';
import { EditorFooter } from './EditorFooter';
import { EntryDetails } from './EntryDetails';
import { EntryInput, ReadOnlyEntry } from './EntryInput';
import { EntryNotes } from './EntryNotes';
import { EntryPhotos } from './EntryPhotos';

/** At the usual text size: two lines and the prompt's buttons. */
const MIN_INPUT_HEIGHT = 124;

export function Editor({ editor, writable }: { editor: EntryEditor; writable: boolean }) {
  const column = useColumn();
  const { typing, compact } = useCompactLayout();
  const { exists, leave, remove, split } = useEditorSession(editor);
  const photos = useEntryPhotos(editor);
  const day = useEditorState(editor, ({ content }) => content.day);
  const offered = useEditorState(editor, ({ status }) => status === 'offered');
  const textScale = Math.min(2, useTextScale());
  const minHeight = MIN_INPUT_HEIGHT * (typing ? 1 : textScale);

  function finish() {
    if (typing) return Keyboard.dismiss();
    if (offered) void editor.keep();
    leave();
  }

  return (
    <Screen
      unscrolled
      title={t('journal.entry')}
      footer={<EditorFooter editor={editor} writable={writable} photos={photos} />}
      actions={
        writable && (
          <>
            {exists && (
              <IconButton
                testID="journal-delete"
                icon="trash-outline"
                label={t('journal.delete')}
                onPress={remove}
              />
            )}
            <IconButton
              testID="journal-done"
              variant="primary"
              icon="checkmark"
              label={t('common.done')}
              onPress={finish}
            />
          </>
        )
      }
    >
      <View style={[column.style, styles.column]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.details}
          contentContainerStyle={styles.stack}
        >
          <EntryNotes editor={editor} writable={writable} onSplit={split} />
          <EntryDetails editor={editor} writable={writable} compact={compact} />
          <EntryPhotos photos={photos} writable={writable} compact={compact} />
        </ScrollView>
        <View style={[styles.input, { minHeight }]}>
          {writable ? <EntryInput editor={editor} /> : <ReadOnlyEntry editor={editor} />}
        </View>
        {!compact && <DayCard day={day} />}
        {offered && writable && (
          <Button testID="journal-keep" label={t('journal.keep')} onPress={editor.keep} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm },
  details: { flexGrow: 0, flexShrink: 1 },
  stack: { gap: space.sm, paddingTop: 2 },
  input: { flex: 1 },
});
