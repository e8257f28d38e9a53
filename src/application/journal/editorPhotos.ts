import { t } from 'i18next';
import { without } from '@/domain/journal/photos';
import type { Notices } from '../notices';
import type { EntryEditor } from './editor.types';

/** The part of the editor that changes an entry's photos. Each change is saved at once. */
export function photoEditing(
  notices: Notices,
  current: () => readonly string[],
  save: (changes: { photos: string[] }) => Promise<void>,
): Pick<EntryEditor, 'addPhotos' | 'removePhoto'> {
  function insert(names: readonly string[], place: number) {
    const photos = current();
    const added = without(names, photos);
    return save({ photos: [...photos.slice(0, place), ...added, ...photos.slice(place)] });
  }

  return {
    addPhotos: (names) => insert(names, current().length),
    removePhoto(name) {
      const place = current().indexOf(name);
      void save({ photos: without(current(), [name]) });
      notices.show({
        kind: 'undo',
        text: t('journal.photoRemoved'),
        undo: () => insert([name], place),
      });
    },
  };
}
