import { t } from 'i18next';
import { Platform } from 'react-native';
import { saveSettings } from '@/application/app';
import type { Reminders } from '@/application/nudges/reminders';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { Run } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { ButtonRow } from '../ButtonRow';
import { useApp, useFeatures } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useLiveState } from '../hooks/useLiveState';
import { ReminderProblem } from './ReminderProblem';
import { reminderMoment, ReminderTimeField } from './ReminderTimeField';

/** On the first day of a game or an event, until it is answered. */
export function ReminderOffer({ run }: { run: Run }) {
  const app = useApp();
  const attempt = useAttempt();
  const { reminders } = useFeatures().nudges;
  const due = useLiveState(
    ({ settings, today }) =>
      run.startDay === today && !settings.dailyReminder && settings.reminderDeclinedFor !== run.id,
  );
  if (!due) return null;
  if (!reminders) {
    return (
      <Typography kind="caption" tone="muted" centered>
        {t('reminders.notInBrowser')}
      </Typography>
    );
  }

  async function accept({ turnOn }: Reminders) {
    if (!(await turnOn(['dailyReminder', 'sprintReminder']))) return;
    const time = formatTime(reminderMoment(app.liveState.getState()), app.calendar);
    app.notices.show({
      kind: 'info',
      text: t('reminders.accepted', { time, context: Platform.OS }),
    });
  }

  return (
    <Card testID="reminder-offer">
      <Typography kind="label">{t('reminders.offerTitle')}</Typography>
      <Typography kind="caption" tone="muted">
        {t('reminders.offerBody')}
      </Typography>
      <ReminderTimeField />
      <ButtonRow
        buttons={[
          {
            testID: 'reminder-accept',
            label: t('reminders.accept'),
            onPress: () => attempt(() => accept(reminders)),
          },
          {
            testID: 'reminder-decline',
            label: t('reminders.decline'),
            onPress: () => attempt(() => saveSettings(app, { reminderDeclinedFor: run.id })),
          },
        ]}
      />
      <ReminderProblem reminders={reminders} />
    </Card>
  );
}
