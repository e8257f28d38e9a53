import { t } from 'i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { type Period, PERIODS } from '@/domain/progress/selection';
import { MIN_TOUCH_SIZE, radius, space, themed } from '@/theme';

export function PeriodTabs({ value, onChange }: { value: Period; onChange(period: Period): void }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('progress.period')} style={styles.tabs}>
      {PERIODS.map((period) => (
        <Tappable
          key={period}
          testID={`period-${period}`}
          role="radio"
          label={t(`progress.periods.${period}`)}
          aria-checked={period === value}
          onPress={() => onChange(period)}
          style={[styles.tab, period === value && styles.chosen]}
        >
          <Typography
            kind="label"
            tone={period === value ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {t(`progress.periods.${period}`)}
          </Typography>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.primary },
}));
