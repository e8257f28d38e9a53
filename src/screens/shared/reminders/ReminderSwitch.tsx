import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import type { ReminderKind, Reminders } from '@/application/nudges/reminders';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useLiveState } from '../hooks/useLiveState';

const NAMES = { dailyReminder: 'daily', sprintReminder: 'sprint' } as const;

/** Switching it on asks for permission, and it stays off if that is refused. */
export function ReminderSwitch({ kind, reminders }: { kind: ReminderKind; reminders: Reminders }) {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const name = NAMES[kind];
  return (
    <SwitchRow
      testID={`reminder-${name}`}
      label={t(`reminders.${name}`)}
      detail={t(`reminders.${name}Detail`)}
      value={useLiveState(({ settings }) => settings[kind])}
      onChange={(on) =>
        attempt(() => (on ? reminders.turnOn([kind]) : saveSettings(app, { [kind]: false })))
      }
    />
  );
}
