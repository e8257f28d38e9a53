import { t } from 'i18next';
import { useState } from 'react';
import { saveSettings } from '@/application/app';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import { LinkRow } from '@/components/common/LinkRow';
import { startOfWeek, type Weekday } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';

/** Null follows the device. */
const CHOICES = [null, 1, 2, 3, 4, 5, 6, 0] as const;

export function WeekStartRow() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const today = useToday();
  const chosen = useLiveState((liveState) => liveState.settings.weekStart);
  const [open, setOpen] = useState(false);

  function nameOf(choice: Weekday | null) {
    const day = formatDay(startOfWeek(today, choice ?? app.region.weekStart()), 'weekday');
    return choice === null ? t('settings.deviceWeek', { day }) : day;
  }

  const title = t('settings.weekStart');
  return (
    <>
      <LinkRow
        testID="settings-week-start"
        icon="calendar-outline"
        title={title}
        detail={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={title}
          choices={CHOICES.map((value) => ({ value, label: nameOf(value) }))}
          value={chosen}
          onChange={(weekStart) => attempt(() => saveSettings(app, { weekStart }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
