import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '@/components/announce';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import type { Day } from '@/domain/days';
import { monthEnd, monthStart } from '@/domain/insights/periods';
import { formatDay } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space, useTextScale } from '@/theme';
import { MonthGrid } from '../../shared/calendar/MonthGrid';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { CalendarDay } from './CalendarDay';

/** A fixed width, so that the arrows stay under the thumb whatever the month's name. */
const TITLE_WIDTH = 90;

const LEAST_WIDTH = 7 * MIN_TOUCH_SIZE + 2;

const ARROWS = [
  ['earlierYear', 'play-back-outline', -12],
  ['earlierMonth', 'chevron-back', -1],
  ['laterMonth', 'chevron-forward', 1],
  ['laterYear', 'play-forward-outline', 12],
] as const satisfies [string, IconName, number][];

interface Props {
  /** It opens on this day's month, or on today's. */
  start?: Day;
  onRead(day: Day): void;
  onWrite(day: Day): void;
}

/** The days that have entries, with their moods. */
export function JournalCalendar({ start, onRead, onWrite }: Props) {
  const textScale = useTextScale();
  // On a narrow phone the card takes some of the gutter, so that each day stays a thumb wide.
  const overhang = Math.max(0, (LEAST_WIDTH - useColumn().innerWidth) / 2);
  const thisMonth = monthStart(useToday());
  const [month, setMonth] = useState(start ? monthStart(start) : thisMonth);
  const { data, error, refetch } = useRead(['journal', 'month', month], async ({ journal }) => ({
    month,
    days: await journal.writtenDays(month, monthEnd(month)),
  }));
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  function shiftBy(months: number) {
    const reached = monthStart(month, months);
    const next = reached < thisMonth ? reached : thisMonth;
    setMonth(next);
    announce(formatDay(next, 'month'));
  }

  return (
    <Card testID="journal-calendar" style={{ marginHorizontal: -overhang }}>
      <View style={styles.pager}>
        <Typography
          kind="label"
          testID="journal-month"
          style={[styles.title, { flexBasis: TITLE_WIDTH * textScale }]}
        >
          {formatDay(data.month, 'month')}
        </Typography>
        <View style={styles.steps}>
          {ARROWS.map(([name, icon, months]) => (
            <IconButton
              key={name}
              variant="bare"
              icon={icon}
              label={t(`journal.calendar.${name}`)}
              disabled={months > 0 && month >= thisMonth}
              onPress={() => shiftBy(months)}
            />
          ))}
        </View>
      </View>
      <MonthGrid
        month={data.month}
        renderDay={(day) => {
          const written = data.days.find((one) => one.day === day);
          return (
            <CalendarDay
              day={day}
              written={written}
              onPress={() => (written ? onRead : onWrite)(day)}
            />
          );
        }}
      />
      <Typography kind="caption" tone="muted">
        {t('journal.calendar.hint')}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1 },
  steps: { flexDirection: 'row', marginRight: -space.sm },
});
