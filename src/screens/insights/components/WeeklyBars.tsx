import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { readWeeks } from '@/application/insights/reads';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { addDays, startOfWeek } from '@/domain/days';
import type { Week } from '@/domain/insights/periods';
import { formatDay, formatNumber } from '@/i18n/format';
import { space, themed, useColors, useTextScale } from '@/theme';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { Decoration } from './Decoration';
import { PeriodPager } from './PeriodPager';

/** Room for "12,345" over "28 Dec" at the usual text size. */
const WEEK_WIDTH = 50;
const BAR_HEIGHT = 120;
/** What the library leaves under its bars. It is taken back, so that they stand on the line. */
const FOOT_ROOM = 5;

/** Decoration: the figures stand under the bars in words. */
function Bars({ weeks, width }: { weeks: Week[]; width: number }) {
  const colors = useColors();
  const styles = useStyles();
  const slot = width / weeks.length;
  const gap = slot * 0.36;
  const tallest = Math.max(1, ...weeks.map(({ total }) => total));
  return (
    <Decoration style={[styles.bars, { paddingLeft: gap / 2 }]}>
      <BarChart
        // A quiet week beside a huge one still shows as a sliver.
        data={weeks.map(({ total }) => ({ value: total && Math.max(total / tallest, 0.02) }))}
        maxValue={1}
        noOfSections={1}
        height={BAR_HEIGHT}
        width={width}
        barWidth={slot - gap}
        spacing={gap}
        initialSpacing={0}
        endSpacing={0}
        frontColor={colors.primary}
        barBorderTopLeftRadius={6}
        barBorderTopRightRadius={6}
        xAxisThickness={0}
        xAxisLabelsHeight={-FOOT_ROOM}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </Decoration>
  );
}

export function WeeklyBars() {
  const styles = useStyles();
  const width = useColumn().innerWidth - 2 * (space.lg + 1);
  const count = Math.max(2, Math.floor(width / (WEEK_WIDTH * useTextScale())));
  const thisWeek = useLiveState((liveState) => startOfWeek(liveState.today, liveState.weekStart));
  const [shift, setShift] = useState(0);
  const lastStart = addDays(thisWeek, 7 * shift);
  const { data, error, refetch } = useRead(['insights', 'weeks', lastStart, count], (tables) =>
    readWeeks(tables, lastStart, count),
  );
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  return (
    <Card testID="weekly-bars">
      <PeriodPager
        unit="weeks"
        title={t('insights.range', {
          from: formatDay(
            data.from,
            data.from.slice(0, 4) === data.to.slice(0, 4) ? 'short' : 'full',
          ),
          to: formatDay(data.to),
        })}
        period={data}
        // The page width can change, so a step forward stops at this week before passing it.
        onMove={(direction) => {
          const next = shift + direction * count;
          setShift(shift * next < 0 ? 0 : next);
        }}
      />
      <Bars weeks={data.weeks} width={width} />
      <View style={styles.figures}>
        {data.weeks.map(({ start, total }) => (
          <View
            key={start}
            accessible
            role="img"
            aria-label={t('common.labelled', {
              label: t('insights.weekOf', { day: formatDay(start, 'dayMonth') }),
              value: t('common.items', { count: total }),
            })}
            style={styles.week}
          >
            <Typography kind="captionStrong" centered testID={`week-total-${start}`}>
              {formatNumber(total)}
            </Typography>
            <Typography kind="caption" tone="muted" centered>
              {formatDay(start, 'short')}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  bars: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  figures: { flexDirection: 'row' },
  week: { flex: 1 },
}));
