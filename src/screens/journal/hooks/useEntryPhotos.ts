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
  const content = () => editor.state.getState().content;

  function save(photos: string[]) {
    editor.edit({ photos });
    return editor.flush();
  }

  const intake = usePhotoIntake<null>((name) => void save([...content().photos, name]));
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
      const { day, text } = content();
      intake.openLibrary(null, { entryId: editor.id, day, text }, room);
    }),
    remove(name: string) {
      const place = content().photos.indexOf(name);
      void save(content().photos.filter((other) => other !== name));

      intake.close();
      async function undo() {
        const { photos } = content();
        if (!photos.includes(name))
          await save([...photos.slice(0, place), name, ...photos.slice(place)]);
      }
      notices.show({ kind: 'undo', text: t('journal.photoRemoved'), undo });
    },
  };
}
