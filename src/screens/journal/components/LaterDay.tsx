import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import type { Day } from '@/domain/days';
import { dayName } from '@/i18n/phrases';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';

/** After a jump, adds the next day that has entries to the top of the list. */
export function LaterDay({ after, onPress }: { after: Day; onPress(day: Day): void }) {
  const today = useToday();
  const { data } = useRead(['journal', 'around', after], ({ journal }) =>
    journal.daysAround(after),
  );
  const day = data?.after;
  if (!day) return null;
  return (
    <Button
      variant="outline"
      testID="journal-later"
      icon="arrow-up"
      label={t('journal.calendar.later', { day: dayName(day, today) })}
      onPress={() => onPress(day)}
    />
  );
}
