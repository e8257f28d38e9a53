import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { t } from 'i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { saveSettings } from '@/application/app';
import type { LiveState } from '@/application/liveState/liveState';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { DAY_MS } from '@/domain/days';
import { formatTime } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space, useColors } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useCalendar, useLiveState } from '../hooks/useLiveState';

export const reminderMoment = ({ calendar, today, settings }: LiveState) =>
  calendar.momentAt(today, settings.reminderMinute);

/** The system's time picker: a popover on iOS and a dialog on Android. A change is saved at once. */
export function ReminderTimeField() {
  const app = useApp();
  const colors = useColors();
  const attempt = useAttempt({ overlap: true });
  const calendar = useCalendar();
  const moment = useLiveState(reminderMoment);
  const picker = {
    mode: 'time' as const,
    value: new Date(moment),
    onValueChange(_event: unknown, date: Date) {
      const reminderMinute = Math.floor((calendar.localTime(date.getTime()) % DAY_MS) / 60_000);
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
        <>
          <Button
            variant="outline"
            icon="time-outline"
            testID="reminder-time"
            label={formatTime(moment, calendar)}
            onPress={() => DateTimePickerAndroid.open(picker)}
          />
          <Typography kind="caption" tone="muted" style={styles.note}>
            {t('reminders.mayBeLate')}
          </Typography>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
