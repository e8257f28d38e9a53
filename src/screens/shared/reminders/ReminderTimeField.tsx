import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { type App, saveSettings } from '@/application/app';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { DAY_MS } from '@/domain/days';
import { formatTime } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space, useColors } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useLiveState } from '../hooks/useLiveState';

const reminderMoment = ({ calendar, today }: App, minute: number) =>
  calendar.momentAt(today(), minute);

export const reminderTimeText = (app: App, minute: number) =>
  formatTime(reminderMoment(app, minute), app.calendar);

/** The system's time picker: a popover on iOS and a dialog on Android. A change is saved at once. */
export function ReminderTimeField() {
  const app = useApp();
  const colors = useColors();
  const attempt = useAttempt({ overlap: true });
  const minute = useLiveState(({ settings }) => settings.reminderMinute);
  const picker = {
    mode: 'time' as const,
    value: new Date(reminderMoment(app, minute)),
    onValueChange(_event: unknown, date: Date) {
      const reminderMinute = Math.floor((app.calendar.localTime(date.getTime()) % DAY_MS) / 60_000);
      void attempt(() => saveSettings(app, { reminderMinute }));
    },
  };
  return (
    <View style={styles.row}>
      <Typography kind="label">{t('reminders.time')}</Typography>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          testID="reminder-time"
          display="compact"
          accessibilityLabel={t('reminders.time')}
          accentColor={colors.primary}
        />
      ) : (
        <Button
          look="outline"
          icon="time-outline"
          testID="reminder-time"
          label={reminderTimeText(app, minute)}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
