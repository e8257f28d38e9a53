import { t } from 'i18next';
import { useState } from 'react';
import { saveSettings } from '@/application/app';
import { ChoiceDialog } from '@/components/common/ChoiceDialog';
import { LinkRow } from '@/components/common/LinkRow';
import { Typography } from '@/components/common/Typography';
import { createCalendar, DAY_END_HOURS, HOUR_MS } from '@/domain/calendar';
import { formatTime } from '@/i18n/format';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useLiveState } from '../../shared/hooks/useLiveState';

const UTC = createCalendar(() => 0);

const nameOf = (hour: number) =>
  hour ? formatTime(hour * HOUR_MS, UTC) : t('home.dayEnd.midnight');

export function DayEndRow() {
  const app = useApp();
  const attempt = useAttempt({ overlap: true });
  const chosen = useLiveState(({ settings }) => settings.dayEndHour);
  const [open, setOpen] = useState(false);

  const title = t('home.dayEnd.title');
  return (
    <>
      <LinkRow
        testID="settings-day-end"
        icon="moon-outline"
        title={title}
        detail={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={title}
          choices={DAY_END_HOURS.map((hour) => ({
            value: hour,
            label: nameOf(hour),
            testID: `day-end-${hour}`,
          }))}
          value={chosen}
          onChange={(dayEndHour) => attempt(() => saveSettings(app, { dayEndHour }))}
          onClose={() => setOpen(false)}
        >
          <Typography tone="muted">{t('home.dayEnd.hint')}</Typography>
        </ChoiceDialog>
      )}
    </>
  );
}
