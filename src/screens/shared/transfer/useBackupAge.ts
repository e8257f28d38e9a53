import { t } from 'i18next';
import { daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useCalendar, useLiveState, useToday } from '../hooks/useLiveState';

/** "Last backup: 12 days ago". One dated in the future has no age, so it shows its date. */
export function useBackupAge() {
  const calendar = useCalendar();
  const today = useToday();
  const at = useLiveState(({ settings }) => settings.lastBackup?.at ?? null);
  if (at === null) return { hasBackup: false, title: t('transfer.secondCopy.never') };
  const day = calendar.dayOf(at);
  const count = daysBetween(day, today);
  const title =
    count > 0
      ? t('transfer.secondCopy.daysAgo', { count })
      : t(count < 0 ? 'transfer.secondCopy.dated' : 'transfer.secondCopy.today', {
          day: formatDay(day),
        });
  return { hasBackup: true, title };
}
