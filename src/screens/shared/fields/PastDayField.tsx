import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Choices } from '@/components/common/ChoiceField';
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
      <Choices
        label={t('items.filters.quick')}
        choices={[today, addDays(today, -1)].map((value) => ({
          value,
          label: dayName(value, today),
        }))}
        value={props.value}
        onChange={props.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
