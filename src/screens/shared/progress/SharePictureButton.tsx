import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import { packPicture, type TilePicture } from '@/domain/tiles/pictureLink';

/** Opens the preview of a picture to send. Without one of its own, it is of all progress so far. */
export function SharePictureButton({ picture }: { picture?: TilePicture }) {
  const navigation = useNavigation();
  return (
    <IconButton
      testID="share-picture"
      icon="share-outline"
      label={t('progress.picture.open')}
      onPress={() => navigation.navigate('Picture', picture && { picture: packPicture(picture) })}
    />
  );
}
