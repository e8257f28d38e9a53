import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { readMonth } from '@/application/insights/reads';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Dot } from '@/components/common/Dot';
import { Waiting } from '@/components/common/Waiting';
import { useColumn } from '@/components/layout/useColumn';
import { addDays, startOfWeek } from '@/domain/days';
import { HEAT_LEVELS, monthStart } from '@/domain/insights/periods';
import { formatDay } from '@/i18n/format';
import { space, THUMB, useColors, useTextScale } from '@/theme';
import { useBoard, useToday } from '../../shared/hooks/useBoard';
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
  const first = useBoard((board) => startOfWeek(board.today, board.weekStart));
  const names = Array.from({ length: 7 }, (_, n) => formatDay(addDays(first, n), 'weekdayOnly'));
  const fontSize = Math.min(...names.map((name) => fittedSize(name, dayWidth - 8, 13 * scale)));
  return (
    <View aria-hidden testID="weekday-names" style={styles.weekdays}>
      {names.map((name, place) => (
        <Copy
          key={place}
          kind="captionStrong"
          tone="muted"
          centered
          allowFontScaling={false}
          style={[styles.weekday, { fontSize, lineHeight: fontSize * 1.4 }]}
        >
          {name}
        </Copy>
      ))}
    </View>
  );
}

function HeatKey() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.key}>
      <Copy kind="caption" tone="muted">
        {t('insights.fewer')}
      </Copy>
      {HEAT_LEVELS.map((level) => (
        <Dot key={level} size={12} color={colors[`heat${level}`]} />
      ))}
      <Copy kind="caption" tone="muted">
        {t('insights.more')}
      </Copy>
    </View>
  );
}

export function HeatCalendar() {
  const weekStart = useBoard((board) => board.weekStart);
  const [shift, setShift] = useState(0);
  const month = monthStart(useToday(), shift);
  const width = useColumn().innerWidth - 2;
  const { data, error, refetch } = useRead(['insights', 'month', month], (tables) =>
    readMonth(tables, month),
  );
  if (!data || error) return <Waiting error={error} onRetry={refetch} />;

  // On a narrow phone the days take the card's padding, to stay a thumb wide.
  const padding = Math.max(0, Math.min(space.lg, (width - 7 * THUMB) / 2));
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
