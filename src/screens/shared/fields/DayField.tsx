import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FieldFrame, useInputStyles } from '@/components/common/FieldFrame';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { formatDay, gregorianLocale } from '@/i18n/format';
import { useColors } from '@/theme';
import { useCalendar, useToday } from '../hooks/useLiveState';
import type { DayFieldProps } from './DayField.types';
import { useClockDate } from './useClockDate';

/**
 * The system's date picker: a dialog on Android, and a popover on iOS. The inline iOS calendar
 * needs about 330 points, which a dialog or a small phone does not have.
 */
export function DayField(props: DayFieldProps) {
  const { value, onChange, min, max, testID, ...frame } = useClockDate(props);
  const calendar = useCalendar();
  const today = useToday();
  const box = useInputStyles();
  const colors = useColors();
  const style = [box.box, styles.row, !!frame.error && box.invalid];

  const noonOf = (day: Day) => new Date(calendar.noonOf(day));
  const opensOn = value || min || max || today;
  const picker = {
    mode: 'date' as const,
    value: noonOf(opensOn),
    minimumDate: min ? noonOf(min) : undefined,
    maximumDate: max ? noonOf(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(calendar.dayOf(date.getTime())),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <FieldFrame {...frame}>
        <View testID={testID} style={style}>
          <Typography style={styles.day}>{formatDay(value, 'weekday')}</Typography>
          <DateTimePicker
            {...picker}
            display="compact"
            locale={gregorianLocale()}
            accessibilityLabel={frame.label}
            accentColor={colors.primary}
          />
        </View>
      </FieldFrame>
    );
  }

  function press() {
    Keyboard.dismiss();
    // The iOS picker cannot be empty, so it appears once the field has a day.
    if (Platform.OS === 'ios') onChange(opensOn);
    else DateTimePickerAndroid.open(picker);
  }

  const shown = value ? formatDay(value, 'weekdayFull') : t('common.chooseDate');
  return (
    <FieldFrame {...frame}>
      <Tappable
        testID={testID}
        label={t('common.labelled', { label: frame.label, value: shown })}
        onPress={press}
        style={style}
      >
        <Typography tone={value ? 'text' : 'muted'} style={styles.day}>
          {shown}
        </Typography>
        <Icon name="calendar-outline" size={20} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  day: { flexGrow: 1, flexShrink: 1 },
});
