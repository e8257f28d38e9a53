import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { nextMilestone } from '@/domain/progress/milestones';
import { formatDay } from '@/i18n/format';
import type { Position } from '@/services/types/queries/totals';
import { space } from '@/theme';

function Line({ count, note, reached }: { count: number; note: string; reached?: boolean }) {
  return (
    <View accessible testID={reached ? 'milestone-row' : undefined} style={styles.line}>
      <Icon name={reached ? 'ribbon' : 'ribbon-outline'} tone={reached ? 'primary' : 'muted'} />
      <Typography kind="label" style={styles.count}>
        {t('common.items', { count })}
      </Typography>
      <Typography kind="caption" tone="muted">
        {note}
      </Typography>
    </View>
  );
}

export function Milestones({ total, reached }: { total: number; reached: Position[] }) {
  const next = nextMilestone(total);
  return (
    <>
      <Heading title={t('progress.milestones')} />
      <Card style={styles.card}>
        <Line count={next} note={t('progress.toGo', { count: next - total })} />
        <ProgressBar fraction={total / next} />
        {[...reached].reverse().map(({ nth, day }) => (
          <Line key={nth} reached count={nth} note={formatDay(day)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  count: { flexGrow: 1 },
});
