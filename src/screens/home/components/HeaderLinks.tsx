import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { currentStreak } from '@/domain/progress/streak';
import { formatNumber } from '@/i18n/format';
import { themed, useTextScale } from '@/theme';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';

/** The streak, which simply is not mentioned while there is none, and the way to the journal. */
export function HeaderLinks() {
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useDeferredLiveState(({ tally, today }) => currentStreak(tally.streak, today));
  const short = useTextScale() > 1.15;
  return (
    <>
      {count > 0 && (
        <Chip
          testID="streak"
          icon="flame"
          label={t('home.streakLabel', { count })}
          text={short ? formatNumber(count) : t('common.days', { count })}
          onPress={() => navigation.navigate('Progress')}
          style={styles.streak}
        />
      )}
      <IconButton
        testID="open-journal"
        icon="book-outline"
        label={t('home.journal')}
        onPress={() => navigation.navigate('Journal')}
      />
    </>
  );
}

const useStyles = themed((colors) => ({ streak: { borderColor: colors.cardBorder } }));
