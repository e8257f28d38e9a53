import { t } from 'i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import type { RunType } from '@/domain/challenges/counts';
import type { RunStatus } from '@/domain/challenges/rules';
import { formatDay, formatNumber } from '@/i18n/format';
import { space, themed, useTextScale } from '@/theme';
import { useRecentRuns } from '../hooks/useRecords';

const TALLEST = 64;

interface Props {
  type: RunType;
  /** Stands last, after the runs that came before it. */
  current?: RunStatus;
}

/** The last few results of a type as bars. Nothing shows until there is an earlier one. */
export function RunHistory({ type, current }: Props) {
  const styles = useStyles();
  const textScale = useTextScale();
  const { innerWidth } = useColumn();
  const room = textScale > 1.3 ? 3 : 6;
  const earlier = useRecentRuns(type, current?.run);
  if (earlier.length === 0) return null;

  const runs = (current ? [...earlier, current] : earlier).slice(-room);
  // Every date breaks or none does, so that the bars stand on one line.
  const narrow = innerWidth / runs.length < 72 * textScale;
  const highest = Math.max(1, ...runs.map(({ count }) => count));
  return (
    <Card testID="run-history">
      <Heading inCard title={t(`challenges.history.${type}`)} />
      <View style={styles.bars}>
        {runs.map(({ run, count: result }) => {
          const date = formatDay(run.startDay, 'short');
          const label = t('common.labelled', { label: date, value: formatNumber(result) });
          const height = Math.max(3, (TALLEST * result) / highest);
          return (
            <View
              key={run.id}
              accessible
              role="img"
              aria-label={label}
              style={[styles.column, { maxWidth: 80 * textScale }]}
            >
              <Typography kind="captionStrong">{formatNumber(result)}</Typography>
              <View style={[styles.bar, run === runs.at(-1)?.run && styles.latest, { height }]} />
              <Typography kind="caption" tone="muted" centered style={styles.date}>
                {narrow ? date.replace(' ', '\n') : date}
              </Typography>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: space.sm },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBorder,
  },
  latest: { borderColor: colors.primary, backgroundColor: colors.primary },
  date: { maxWidth: '100%' },
}));
