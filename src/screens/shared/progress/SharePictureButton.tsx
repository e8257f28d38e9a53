import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import { packPicture, type TilePicture } from '@/domain/tiles/pictureLink';

/** Opens the preview of a picture to send. Without one of its own or a past goal, it is of all progress so far. */
export function SharePictureButton({
  picture,
  goalId,
}: {
  picture?: TilePicture;
  goalId?: string;
}) {
  const params = picture ? { picture: packPicture(picture) } : goalId ? { goalId } : undefined;
  const navigation = useNavigation();
  return (
    <IconButton
      testID="share-picture"
      icon="share-outline"
      label={t('progress.picture.open')}
      onPress={() => navigation.navigate('Picture', params)}
    />
  );
}
