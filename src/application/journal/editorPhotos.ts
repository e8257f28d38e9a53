import { t } from 'i18next';
import { without } from '@/domain/journal/photos';
import type { Notices } from '../notices';
import type { EntryEditor } from './editor.types';

/**
 * The part of the editor that changes an entry's photos, each change saved at once. A photo or an
 * Undo can come after the entry was opened again, so each goes to the editor that owns it by then.
 */
export function photoEditing(
  notices: Notices,
  owner: () => EntryEditor,
): Pick<EntryEditor, 'addPhotos' | 'removePhoto'> {
  const current = () => owner().state.getState().content.photos;

  function insert(names: readonly string[], place: number) {
    const photos = current();
    const added = without(names, photos);
    return owner().keep({ photos: [...photos.slice(0, place), ...added, ...photos.slice(place)] });
  }

  return {
    addPhotos: (names) => insert(names, current().length),
    removePhoto(name) {
      const place = current().indexOf(name);
      void owner().keep({ photos: without(current(), [name]) });
      notices.show({
        kind: 'undo',
        text: t('journal.photoRemoved'),
        undo: () => insert([name], place),
      });
    },
  };
}
