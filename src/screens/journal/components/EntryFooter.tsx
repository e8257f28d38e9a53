import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { space } from '@/theme';
import { useEditorState } from '../hooks/useEditorState';
import type { EntryPhotoControls } from '../hooks/useEntryPhotos';
import { Note } from './Note';
import { SaveLine } from './SaveLine';

interface Props {
  editor: EntryEditor;
  photos: EntryPhotoControls;
}

/** Stays above the keyboard and under any toast. */
export function EntryFooter({ editor, photos }: Props) {
  const offered = useEditorState(editor, ({ status }) => status === 'offered');
  const { stage } = photos.intake;
  const problem = stage.name === 'idle' && stage.problem && t(`photos.${stage.problem}`);
  return (
    <>
      {problem && (
        <Note
          danger
          testID="journal-photo-problem"
          icon="image-outline"
          text={problem}
          spoken={problem}
        />
      )}
      {offered && (
        <Button testID="journal-keep" label={t('journal.keep')} onPress={() => editor.keep()} />
      )}
      <View style={styles.line}>
        <SaveLine editor={editor} addingPhotos={photos.preparing} />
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.xs },
});
