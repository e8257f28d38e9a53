import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { RoundAction } from '@/components/common/RoundAction';
import { currentStreak } from '@/domain/progress/streak';
import { formatNumber } from '@/i18n/format';
import { themed, useTextScale } from '@/theme';
import { useBoardTrailing } from '../../shared/hooks/useBoard';

/** The streak, which simply is not mentioned while there is none, and the way to the journal. */
export function HeaderLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const count = useBoardTrailing(({ tally, today }) => currentStreak(tally.streak, today));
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
      <RoundAction
        testID="open-journal"
        icon="book-outline"
        label={t('home.journal')}
        onPress={() => navigation.navigate('Journal')}
      />
    </>
  );
}

const useStyles = themed((colors) => ({ streak: { borderColor: colors.cardBorder } }));
