import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { useColumn } from '@/components/layout/useColumn';
import { space, useTextScale } from '@/theme';
import { useEditorState } from '../hooks/useEditorState';
import type { EntryPhotoControls } from '../hooks/useEntryPhotos';
import { SaveLine } from './SaveLine';
import { VersionsDialog } from './VersionsDialog';

/** The width, at the usual text size, that fits the save line beside a named button. */
const ROOMY_WIDTH = 320;

interface Props {
  editor: EntryEditor;
  writable: boolean;
  photos: EntryPhotoControls;
}

/** Stays above the keyboard and under any toast. */
export function EditorFooter({ editor, writable, photos }: Props) {
  const [showsVersions, setShowsVersions] = useState(false);
  const roomy = useColumn().innerWidth / useTextScale() >= ROOMY_WIDTH;
  const hasPast = useEditorState(
    editor,
    ({ status, emptied }) => emptied || (status !== 'blank' && status !== 'offered'),
  );

  async function showVersions() {
    Keyboard.dismiss();
    await editor.flush();
    setShowsVersions(true);
  }

  return (
    <View style={styles.footer}>
      <SaveLine editor={editor} addingPhotos={photos.preparing} />
      <View style={styles.tools}>
        {hasPast && (
          <Chip
            testID="journal-versions"
            label={t('journal.versions.title')}
            icon="time-outline"
            text={roomy ? t('journal.versions.short') : ''}
            onPress={showVersions}
          />
        )}
        {writable && (
          <>
            <IconButton
              testID="journal-camera"
              icon="camera-outline"
              label={t('journal.takePhoto')}
              disabled={photos.preparing}
              onPress={photos.take}
            />
            <IconButton
              testID="journal-library"
              icon="images-outline"
              label={t('journal.choosePhotos')}
              disabled={photos.preparing}
              onPress={photos.choose}
            />
          </>
        )}
      </View>
      {showsVersions && (
        <VersionsDialog
          editor={editor}
          writable={writable}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.xs,
  },
  tools: { flexDirection: 'row', gap: space.xs, marginLeft: 'auto' },
});
