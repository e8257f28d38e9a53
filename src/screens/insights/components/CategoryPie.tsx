import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import { Card } from '@/components/common/Card';
import { Dot } from '@/components/common/Dot';
import { LoadingView } from '@/components/common/LoadingView';
import { Typography } from '@/components/common/Typography';
import { categoryShares, percentOf } from '@/domain/insights/shares';
import { formatNumber } from '@/i18n/format';
import { space, useColors, useTextScale } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { Decoration } from './Decoration';

const RADIUS = 84;

interface Slice {
  name: string;
  color: string;
  value: number;
}

function LegendLine({ name, color, value, whole }: Slice & { whole: number }) {
  const scale = useTextScale();
  const percent = percentOf(value, whole);
  const share = percent ? t('insights.percent', { value: percent }) : t('insights.underOnePercent');
  return (
    <View
      accessible
      role="listitem"
      testID="category-share"
      aria-label={t('insights.share', { name, items: t('common.items', { count: value }), share })}
      style={styles.line}
    >
      <View style={styles.label}>
        <Dot color={color} size={12} />
        <Typography style={styles.name}>{name}</Typography>
      </View>
      <View style={styles.figures}>
        <Typography kind="label">{formatNumber(value)}</Typography>
        <Typography kind="caption" tone="muted" style={[styles.share, { minWidth: 36 * scale }]}>
          {share}
        </Typography>
      </View>
    </View>
  );
}

export function CategoryPie() {
  const colors = useColors();
  const catalog = useCatalog();
  const { data, error, refetch } = useRead(['insights', 'categories'], ({ totals }) =>
    totals.byCategory(),
  );
  if (!data || error) return <LoadingView error={error} onRetry={refetch} />;

  const slices = categoryShares(catalog, data).map(({ category, total }) => ({
    name: category?.name ?? t('common.uncategorised'),
    color: category?.color ?? colors.uncategorised,
    value: total,
  }));
  const whole = slices.reduce((sum, { value }) => sum + value, 0);
  if (whole === 0) {
    return (
      <Card>
        <Typography tone="muted">{t('insights.noCategories')}</Typography>
      </Card>
    );
  }
  return (
    <Card testID="category-pie" style={styles.card}>
      <Decoration style={styles.pie}>
        <PieChart
          data={slices.map(({ color, value }) => ({ color, value }))}
          donut
          radius={RADIUS}
          innerRadius={RADIUS * 0.56}
          innerCircleColor={colors.card}
          backgroundColor={colors.card}
          strokeColor={colors.card}
          strokeWidth={2}
        />
      </Decoration>
      <View role="list" style={styles.legend}>
        {slices.map((slice, place) => (
          <LegendLine key={place} {...slice} whole={whole} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  pie: { flexGrow: 1, alignItems: 'center' },
  legend: { flexGrow: 3, flexShrink: 1, flexBasis: 280, gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, minWidth: 0 },
  figures: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  share: { textAlign: 'right' },
});
