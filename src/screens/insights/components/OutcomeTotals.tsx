import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { OUTCOMES } from '@/domain/outcomes';
import { formatNumber } from '@/i18n/format';
import { space, useColors } from '@/theme';
import { useRead } from '../../shared/hooks/useRead';
import { useSalesText } from '../../shared/items/useSalesText';

export function OutcomeTotals() {
  const colors = useColors();
  const sales = useSalesText();
  const { data, error, refetch } = useRead(['insights', 'outcomes'], ({ totals }) =>
    totals.byOutcome(),
  );
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  const all = Object.values(data).reduce((sum, total) => sum + total, 0);
  return (
    <Card style={styles.card}>
      {OUTCOMES.map((outcome) => (
        <View key={outcome} accessible style={styles.outcome}>
          <View style={styles.line}>
            <Typography>{t(`outcomes.${outcome}`)}</Typography>
            <Typography kind="label" style={styles.total} testID={`outcome-total-${outcome}`}>
              {formatNumber(data[outcome] ?? 0)}
            </Typography>
          </View>
          <ProgressBar fraction={(data[outcome] ?? 0) / all} color={colors[outcome]} />
        </View>
      ))}
      {!!sales && (
        <View accessible style={styles.line}>
          <Typography>{t('items.salesTitle')}</Typography>
          <Typography kind="label" style={styles.total} testID="insights-sales">
            {sales}
          </Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  outcome: { gap: space.xs },
  total: { marginLeft: 'auto' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
});
