import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import type { ReminderKind, Reminders } from '@/application/nudges/reminders';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { ReminderProblem } from '../../shared/reminders/ReminderProblem';
import { ReminderTimeField } from '../../shared/reminders/ReminderTimeField';

function ReminderSwitches({ reminders }: { reminders: Reminders }) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const { dailyReminder, sprintReminder } = useLiveState(({ settings }) => settings);
  const change = (kind: ReminderKind) => (on: boolean) =>
    attempt(() => (on ? reminders.turnOn([kind]) : saveSettings(app, { [kind]: false })));
  return (
    <>
      <SwitchRow
        testID="reminder-daily"
        label={t('reminders.daily')}
        detail={t('reminders.dailyDetail')}
        value={dailyReminder}
        onChange={change('dailyReminder')}
      />
      {dailyReminder && <ReminderTimeField />}
      <SwitchRow
        testID="reminder-sprint"
        label={t('reminders.sprint')}
        detail={t('reminders.sprintDetail')}
        value={sprintReminder}
        onChange={change('sprintReminder')}
      />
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
