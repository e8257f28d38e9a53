import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { dayOf, noonOf } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useColors } from '@/theme';
import { Copy } from './Copy';
import type { DayFieldProps } from './DayField.types';
import { FieldFrame, useInputStyles } from './FieldFrame';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** The system's date picker: a dialog on Android, and a calendar under the field on iOS. */
export function DayField({ value, onChange, min, max, testID, ...frame }: DayFieldProps) {
  const { t } = useTranslation();
  const box = useInputStyles();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const shown = value ? formatDay(value, 'weekdayFull') : t('common.chooseDate');

  const opensOn = value || min || max;
  const picker = {
    value: opensOn ? noonOf(opensOn) : new Date(),
    minimumDate: min ? noonOf(min) : undefined,
    maximumDate: max ? noonOf(max) : undefined,
    // It stays open: iOS also reports a turn of the month or year wheel.
    onValueChange: (_event: unknown, date: Date) => onChange(dayOf(date)),
  };

  function press() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    // iOS reports only a change, so the day that its calendar opens on could not be chosen.
    if (!open && !value) onChange(dayOf(picker.value));
    setOpen(!open);
  }

  return (
    <FieldFrame {...frame}>
      <Tappable
        testID={testID}
        label={t('common.labelled', { label: frame.label, value: shown })}
        aria-expanded={open}
        onPress={press}
        style={[box.box, styles.row, !!frame.error && box.invalid]}
      >
        <Copy tone={value ? 'text' : 'muted'} style={styles.day}>
          {shown}
        </Copy>
        <Icon name="calendar-outline" size={20} />
      </Tappable>
      {open && (
        <DateTimePicker {...picker} mode="date" display="inline" accentColor={colors.primary} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  day: { flex: 1 },
});
