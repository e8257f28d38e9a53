import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { GoalEnding } from '@/application/progress/goals';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { daysBetween } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { useSalesText } from '../../shared/items/useSalesText';

/** A label and its value for each line. A line with nothing to say has no value. */
function factsOf(
  { record, count, bestMonth, bestDay, mostFrom, rehomed }: GoalEnding,
  sales: string,
) {
  const { target, startDay, endDay } = record;
  const things = (sum: number) => t('progress.things', { count: sum });
  const figure = (name: string, sum: number) => t('goals.ending.figure', { name, count: sum });
  const spansMonths = daysBetween(startDay, endDay) > 31;
  return [
    [t('goals.ending.inAll'), count > target && things(count)],
    spansMonths
      ? [
          t('goals.ending.bestMonth'),
          bestMonth && figure(formatDay(bestMonth.key, 'month'), bestMonth.count),
        ]
      : [t('progress.bestDay'), bestDay && figure(formatDay(bestDay.key, 'short'), bestDay.count)],
    [t('goals.ending.mostFrom'), mostFrom && figure(mostFrom.key, mostFrom.count)],
    [t('goals.ending.rehomed'), rehomed > 0 && things(rehomed)],
    [t('items.salesTitle'), sales],
  ] as const;
}

export function EndingFacts({ ending }: { ending: GoalEnding }) {
  const sales = useSalesText({ from: ending.record.startDay, to: ending.record.endDay });
  const facts = factsOf(ending, sales).filter(([, value]) => value);
  if (facts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {facts.map(([label, value]) => (
        <View key={label} accessible testID="goal-fact" style={styles.line}>
          <Typography tone="muted">{label}</Typography>
          <Typography kind="label" style={styles.value}>
            {value}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  value: { flexShrink: 1, minWidth: 0 },
});
