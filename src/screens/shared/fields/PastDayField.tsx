import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '@/components/common/Chip';
import { addDays } from '@/domain/days';
import { dayName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useToday } from '../hooks/useLiveState';
import { DayField } from './DayField';
import type { DayFieldProps } from './DayField.types';

/** Any day up to today, with today and yesterday one tap away. */
export function PastDayField(props: Omit<DayFieldProps, 'min' | 'max'>) {
  const today = useToday();
  return (
    <View style={styles.field}>
      <DayField {...props} max={today} />
      <Chips role="radiogroup" aria-label={t('items.filters.quick')}>
        {[today, addDays(today, -1)].map((day) => (
          <Chip
            key={day}
            role="radio"
            label={dayName(day, today)}
            selected={day === props.value}
            onPress={() => props.onChange(day)}
          />
        ))}
      </Chips>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
