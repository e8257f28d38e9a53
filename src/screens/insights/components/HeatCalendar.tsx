import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readMonth } from '@/application/insights/reads';
import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { HEAT_LEVELS, monthStart } from '@/domain/insights/periods';
import { formatDay } from '@/i18n/format';
import { space, useColors } from '@/theme';
import { MonthGrid } from '../../shared/calendar/MonthGrid';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { HeatDay } from './HeatDay';
import { PeriodPager } from './PeriodPager';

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
  const [shift, setShift] = useState(0);
  const month = monthStart(useToday(), shift);
  const { data, error, refetch } = useRead(['insights', 'month', month], (tables) =>
    readMonth(tables, month),
  );
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  const busiest = Math.max(0, ...Object.values(data.days).map(Number));
  return (
    <Card testID="heat-calendar">
      <PeriodPager
        unit="month"
        title={formatDay(data.from, 'month')}
        period={data}
        onMove={(direction) => setShift(shift + direction)}
      />
      <MonthGrid
        month={data.from}
        renderDay={(day, width) => (
          <HeatDay day={day} total={data.days[day] ?? 0} busiest={busiest} width={width} />
        )}
      />
      <HeatKey />
    </Card>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
