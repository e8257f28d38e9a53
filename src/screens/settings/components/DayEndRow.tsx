import { t } from 'i18next';
import { useState } from 'react';
import { saveSettings } from '@/application/app';
import { Chip, Chips } from '@/components/common/Chip';
import { LinkRow } from '@/components/common/LinkRow';
import { ModalDialog } from '@/components/common/ModalDialog';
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

  function choose(dayEndHour: number) {
    setOpen(false);
    void attempt(() => saveSettings(app, { dayEndHour }));
  }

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
        <ModalDialog title={title} onClose={() => setOpen(false)}>
          <Typography tone="muted">{t('home.dayEnd.hint')}</Typography>
          <Chips role="radiogroup" aria-label={title}>
            {DAY_END_HOURS.map((hour) => (
              <Chip
                key={hour}
                testID={`day-end-${hour}`}
                role="radio"
                label={nameOf(hour)}
                selected={hour === chosen}
                onPress={() => choose(hour)}
              />
            ))}
          </Chips>
        </ModalDialog>
      )}
    </>
  );
}
