import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import type { Selection } from '@/domain/progress/selection';
import { packPicture, type TilePicture } from '@/domain/tiles/pictureLink';

/** Opens the preview of a picture to send: of a selection, or one that a challenge has made. */
export function SharePictureButton(props: { of: Selection } | { picture: TilePicture }) {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="share-picture"
      icon="share-outline"
      label={t('progress.picture.open')}
      onPress={() =>
        navigation.navigate(
          'Picture',
          'of' in props ? props.of : { picture: packPicture(props.picture) },
        )
      }
    />
  );
}
