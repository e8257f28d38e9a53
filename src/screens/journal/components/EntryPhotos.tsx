import { t } from 'i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { IntakeDialogs } from '../../shared/photos/IntakeDialogs';
import { Preparing } from '../../shared/photos/Preparing';
import type { EntryPhotoControls } from '../hooks/useEntryPhotos';
import { PhotoGrid } from './PhotoGrid';

/** An entry's own photos. Removing one needs no premium. */
export function EntryPhotos({ photos }: { photos: EntryPhotoControls }) {
  const { names, intake, preparing, remove } = photos;
  return (
    <>
      {names.length > 0 && (
        <PhotoGrid
          testID="journal-photo"
          photos={names.map((name, index) => ({
            name,
            title: t('journal.photo'),
            label: t('journal.viewPhoto', { x: index + 1, y: names.length }),
          }))}
          actions={(name, close) => (
            <IconButton
              testID="journal-photo-remove"
              icon="trash-outline"
              label={t('journal.removePhoto')}
              onPress={() => {
                close();
                remove(name);
              }}
            />
          )}
        />
      )}
      {preparing && (
        <View>
          <Preparing />
        </View>
      )}
      <IntakeDialogs intake={intake} />
    </>
  );
}
