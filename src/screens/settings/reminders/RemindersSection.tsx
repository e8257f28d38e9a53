import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import type { Reminders } from '@/application/nudges/reminders';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { ReminderProblem } from '../../shared/reminders/ReminderProblem';
import { ReminderSwitch } from '../../shared/reminders/ReminderSwitch';
import { ReminderTimeField } from '../../shared/reminders/ReminderTimeField';

function ReminderSwitches({ reminders }: { reminders: Reminders }) {
  const daily = useLiveState(({ settings }) => settings.dailyReminder);
  return (
    <>
      <ReminderSwitch kind="dailyReminder" reminders={reminders} />
      {daily && <ReminderTimeField />}
      <ReminderSwitch kind="sprintReminder" reminders={reminders} />
      <ReminderProblem reminders={reminders} />
    </>
  );
}

export function RemindersSection() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const { reminders } = useFeatures().nudges;
  return (
    <>
      <Heading title={t('reminders.heading')} />
      <Card style={{ gap: space.lg }}>
        <SwitchRow
          testID="settings-small-step"
          label={t('nudges.stepSwitch')}
          detail={t('nudges.stepSwitchDetail')}
          value={useLiveState(({ settings }) => settings.smallSteps)}
          onChange={(smallSteps) => attempt(() => saveSettings(app, { smallSteps }))}
        />
        {reminders ? (
          <ReminderSwitches reminders={reminders} />
        ) : (
          <Typography kind="caption" tone="muted">
            {t('reminders.notInBrowser')}
          </Typography>
        )}
      </Card>
    </>
  );
}
