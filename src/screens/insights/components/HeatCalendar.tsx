import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { readMonth } from '@/application/insights/reads';
import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { addDays, startOfWeek } from '@/domain/days';
import { HEAT_LEVELS, monthStart } from '@/domain/insights/periods';
import { formatDay } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space, useColors, useTextScale } from '@/theme';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { fittedSize } from '../logic/fittedSize';
import { HeatContext, HeatDay } from './HeatDay';
import { PeriodPager } from './PeriodPager';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's own header names months and days in English whatever the locale. */
const NoHeader = () => null;

/** Hidden from a screen reader, which hears the weekday with each date. */
function WeekdayNames({ dayWidth }: { dayWidth: number }) {
  const scale = useTextScale();
  const first = useLiveState((liveState) => startOfWeek(liveState.today, liveState.weekStart));
  const names = Array.from({ length: 7 }, (_, n) => formatDay(addDays(first, n), 'weekdayOnly'));
  const fontSize = Math.min(...names.map((name) => fittedSize(name, dayWidth - 8, 13 * scale)));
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

function HeatKey() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.key}>
      <Typography kind="caption" tone="muted">
        {t('insights.fewer')}
      </Typography>
      {HEAT_LEVELS.map((level) => (
        <Dot key={level} size={12} color={colors[`heat${level}`]} />
      ))}
      <Typography kind="caption" tone="muted">
        {t('insights.more')}
      </Typography>
    </View>
  );
}

export function HeatCalendar() {
  const weekStart = useLiveState((liveState) => liveState.weekStart);
  const [shift, setShift] = useState(0);
  const month = monthStart(useToday(), shift);
  const width = useColumn().innerWidth - 2;
  const { data, error, refetch } = useRead(['insights', 'month', month], (tables) =>
    readMonth(tables, month),
  );
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  // On a narrow phone the days take the card's padding, to stay a thumb wide.
  const padding = Math.max(0, Math.min(space.lg, (width - 7 * MIN_TOUCH_SIZE) / 2));
  const dayWidth = (width - 2 * padding) / 7;
  const busiest = Math.max(0, ...Object.values(data.days).map(Number));
  return (
    <Card testID="heat-calendar">
      <PeriodPager
        unit="month"
        title={formatDay(data.from, 'month')}
        period={data}
        onStep={(direction) => setShift(shift + direction)}
      />
      <View style={{ marginHorizontal: padding - space.lg }}>
        <WeekdayNames dayWidth={dayWidth} />
        <HeatContext value={{ days: data.days, busiest, dayWidth }}>
          <Calendar
            key={data.from}
            current={data.from}
            firstDay={weekStart}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={HeatDay}
            theme={THEME}
            style={styles.calendar}
          />
        </HeatContext>
      </View>
      <HeatKey />
    </Card>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: space.xs },
  weekday: { flex: 1 },
  key: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
