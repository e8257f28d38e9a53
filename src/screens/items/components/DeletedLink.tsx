import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
import { keptSince } from '@/domain/recentlyDeleted';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';

/** The way to Recently deleted from the header, while an item is there. */
export function DeletedLink() {
  const navigation = useNavigation();
  const { clock } = useApp();
  const { data } = useRead(['anyDeleted', useToday()], ({ items }) =>
    items.anyDeleted(keptSince(clock.now())),
  );
  if (!data) return null;
  return (
    <IconButton
      testID="open-deleted"
      icon="trash-bin-outline"
      label={t('items.deleted.title')}
      onPress={() => navigation.navigate('Deleted')}
    />
  );
}
