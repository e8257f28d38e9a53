import { t } from 'i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useColumn } from '@/components/layout/useColumn';
import { MOST_ENTRY_PHOTOS } from '@/domain/journal/photos';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { IntakeDialogs } from '../../shared/photos/IntakeDialogs';
import { Preparing } from '../../shared/photos/Preparing';
import type { EntryPhotoControls } from '../hooks/useEntryPhotos';
import { Note } from './Note';
import { PhotoStrip } from './PhotoStrip';

const LARGEST = 96;

interface Props {
  photos: EntryPhotoControls;
  writable: boolean;
  compact: boolean;
}

export function EntryPhotos({
  photos: { names, intake, preparing, remove },
  writable,
  compact,
}: Props) {
  const fitting = (useColumn().innerWidth + space.sm) / MOST_ENTRY_PHOTOS - space.sm;
  const size = compact ? MIN_TOUCH_SIZE : Math.min(LARGEST, Math.floor(fitting));
  const { stage } = intake;
  const problem = stage.name === 'idle' && stage.problem && t(`photos.${stage.problem}`);
  return (
    <>
      {(names.length > 0 || preparing) && (
        <PhotoStrip
          testID="journal-photo"
          size={size}
          photos={names.map((name, index) => ({
            name,
            title: t('journal.photo'),
            label: t('journal.viewPhoto', { x: index + 1, y: names.length }),
          }))}
          actions={(name, close) =>
            writable && (
              <IconButton
                testID="journal-photo-remove"
                icon="trash-outline"
                label={t('journal.removePhoto')}
                onPress={() => {
                  close();
                  remove(name);
                }}
              />
            )
          }
        >
          {preparing && (
            <View style={{ width: size, height: size }}>
              <Preparing wordless />
            </View>
          )}
        </PhotoStrip>
      )}
      {problem && (
        <Note
          danger
          testID="journal-photo-problem"
          icon="image-outline"
          text={problem}
          spoken={problem}
        />
      )}
      <IntakeDialogs intake={intake} />
    </>
  );
}
