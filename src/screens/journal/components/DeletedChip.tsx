import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Chip } from '@/components/common/Chip';
import { keptSince } from '@/domain/recentlyDeleted';
import { useApp } from '../../shared/hooks/useApp';
import { useRead } from '../../shared/hooks/useRead';

/** The way to Recently deleted, while an entry is there. */
export function DeletedChip() {
  const navigation = useNavigation();
  const { clock } = useApp();
  const { data } = useRead(['journal', 'lastDeleted'], ({ journal }) =>
    journal.deleted(keptSince(clock.now()), 1),
  );
  if (!data?.length) return null;
  return (
    <Chip
      testID="journal-deleted"
      label={t('journal.deletedLink')}
      onPress={() => navigation.navigate('Deleted')}
    />
  );
}
