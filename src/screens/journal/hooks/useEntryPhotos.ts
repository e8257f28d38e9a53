import { t } from 'i18next';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { EntryEditor } from '@/application/journal/editor.types';
import { MOST_ENTRY_PHOTOS } from '@/domain/journal/photos';
import { useApp } from '../../shared/hooks/useApp';
import { usePhotoIntake } from '../../shared/photos/usePhotoIntake';
import { useEditorState } from './useEditorState';

export type EntryPhotoControls = ReturnType<typeof useEntryPhotos>;

/** An entry's photos, and the ways to add and remove one. */
export function useEntryPhotos(editor: EntryEditor) {
  const { notices } = useApp();
  const names = useEditorState(
    editor,
    useShallow(({ content }) => content.photos),
  );
  const intake = usePhotoIntake<null>((name) => void editor.addPhotos([name]));
  const room = MOST_ENTRY_PHOTOS - names.length;

  /** With no room left, a button says why instead of going grey. */
  const ifRoom = (open: () => void) => () => {
    Keyboard.dismiss();
    if (room > 0) open();
    else
      notices.show({ kind: 'info', text: t('journal.photosFull', { limit: MOST_ENTRY_PHOTOS }) });
  };

  return {
    names,
    intake,
    preparing: intake.stage.name === 'preparing',
    take: ifRoom(() => intake.openCamera(null, t('journal.photo'))),
    choose: ifRoom(() => {
      const { day, text } = editor.state.getState().content;
      intake.openLibrary(null, { entryId: editor.id, day, text }, room);
    }),
    remove(name: string) {
      editor.removePhoto(name);
      intake.close();
    },
  };
}
