import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Typography } from '@/components/common/Typography';
import { createCalendar, DAY_END_HOURS, HOUR_MS } from '@/domain/calendar';
import { startOfWeek, type Weekday } from '@/domain/days';
import { DETAIL_LEVELS } from '@/domain/settings';
import { formatDay, formatTime } from '@/i18n/format';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { useSetting } from '../useSetting';
import { ChoiceRow } from './ChoiceRow';

/** Null follows the device. */
const WEEK_STARTS = [null, 1, 2, 3, 4, 5, 6, 0] as const;
const UTC = createCalendar(() => 0);

const hourName = (hour: number) =>
  hour ? formatTime(hour * HOUR_MS, UTC) : t('home.dayEnd.midnight');

export function LoggingChoices() {
  const { region } = useApp();
  const today = useToday();
  const level = useSetting('detailLevel');

  function weekdayName(choice: Weekday | null) {
    const day = formatDay(startOfWeek(today, choice ?? region.weekStart()), 'weekday');
    return choice === null ? t('settings.deviceWeek', { day }) : day;
  }

  return (
    <>
      <Card>
        <ChoiceField
          label={t('settings.detailLevel')}
          hint={t(`settings.levelHints.${level.value}`)}
          choices={DETAIL_LEVELS.map((value) => ({ value, label: t(`settings.levels.${value}`) }))}
          {...level}
        />
      </Card>
      <ChoiceRow
        testID="settings-week-start"
        icon="calendar-outline"
        title={t('settings.weekStart')}
        choices={WEEK_STARTS.map((value) => ({ value, label: weekdayName(value) }))}
        {...useSetting('weekStart')}
      />
      <ChoiceRow
        testID="settings-day-end"
        icon="moon-outline"
        title={t('home.dayEnd.title')}
        choices={DAY_END_HOURS.map((hour) => ({
          value: hour,
          label: hourName(hour),
          testID: `day-end-${hour}`,
        }))}
        {...useSetting('dayEndHour')}
      >
        <Typography tone="muted">{t('home.dayEnd.hint')}</Typography>
      </ChoiceRow>
    </>
  );
}
