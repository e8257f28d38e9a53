import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { useLiveState } from '../hooks/useLiveState';

export function StartingCountRow() {
  const navigation = useNavigation();
  const count = useLiveState(({ tally }) => tally.startingCount);
  return (
    <LinkRow
      testID="starting-count"
      icon="footsteps-outline"
      title={t('progress.start.title')}
      detail={count ? t('progress.start.counted', { count }) : t('progress.start.offerDetail')}
      onPress={() => navigation.navigate('StartingCount')}
    />
  );
}
