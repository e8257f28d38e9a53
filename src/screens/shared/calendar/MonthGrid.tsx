import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Typography } from '@/components/common/Typography';
import { fittedSize } from '@/components/fittedSize';
import { useColumn } from '@/components/layout/useColumn';
import { addDays, type Day, startOfWeek } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space, useTextScale } from '@/theme';
import { useLiveState } from '../hooks/useLiveState';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's own header names months and days in English whatever the locale. */
const NoHeader = () => null;

/** The library creates the days and does not render them again, so what they show comes this way. */
const DayContext = createContext<(day: Day) => ReactNode>(() => null);
const DayCell = ({ date }: { date?: { dateString: Day } }) =>
  date ? use(DayContext)(date.dateString) : null;

/** Hidden from a screen reader, which hears the weekday with each date. */
function WeekdayNames({ dayWidth }: { dayWidth: number }) {
  const scale = useTextScale();
  const first = useLiveState((liveState) => startOfWeek(liveState.today, liveState.weekStart));
  const names = Array.from({ length: 7 }, (_, n) => formatDay(addDays(first, n), 'weekdayOnly'));
  const sizes = names.map((name) => fittedSize(name, dayWidth - 8, 13 * scale));
  const fontSize = Math.min(...sizes);
  return (
    <View aria-hidden testID="weekday-names" style={styles.weekdays}>
      {names.map((name, place) => (
        <Typography
          key={place}
          kind="captionStrong"
          tone="muted"
          centered
          allowFontScaling={false}
          style={[styles.weekday, { fontSize, lineHeight: fontSize * 1.4 }]}
        >
          {name}
        </Typography>
      ))}
    </View>
  );
}

interface Props {
  /** The month's first day. */
  month: Day;
  renderDay(day: Day, width: number): ReactNode;
}

/** A Gregorian month in the user's weeks, for a `Card` as wide as the column. */
export function MonthGrid({ month, renderDay }: Props) {
  const weekStart = useLiveState((liveState) => liveState.weekStart);
  const width = useColumn().innerWidth - 2;
  // On a narrow phone the days take the card's padding, to stay a thumb wide.
  const padding = Math.max(0, Math.min(space.lg, (width - 7 * MIN_TOUCH_SIZE) / 2));
  const dayWidth = (width - 2 * padding) / 7;
  return (
    <View style={{ marginHorizontal: padding - space.lg }}>
      <WeekdayNames dayWidth={dayWidth} />
      <DayContext value={(day) => renderDay(day, dayWidth)}>
        <Calendar
          key={month}
          current={month}
          firstDay={weekStart}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={THEME}
          style={styles.calendar}
        />
      </DayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1 },
});
