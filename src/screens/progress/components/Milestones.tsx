import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Milestone } from '@/application/progress/achievements';
import { Heading } from '@/components/common/Heading';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { useTwoColumns } from '@/components/layout/useColumn';
import { nextMilestone } from '@/domain/progress/milestones';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { Emblem } from '../../shared/progress/Emblem';
import { ShortList } from './ShortList';

/** With a `fraction`, it is still to come. */
function Line({ count, note, fraction }: { count: number; note: string; fraction?: number }) {
  const toCome = fraction !== undefined;
  return (
    <View accessible testID={toCome ? undefined : 'milestone-row'} style={styles.line}>
      <Emblem milestone={count} toCome={toCome} />
      <View style={styles.body}>
        <View style={styles.texts}>
          <Typography kind="label">{t('progress.things', { count })}</Typography>
          <Typography kind="caption" tone="muted">
            {note}
          </Typography>
        </View>
        {toCome && <ProgressBar fraction={fraction} />}
      </View>
    </View>
  );
}

export function Milestones({ total, reached }: { total: number; reached: Milestone[] }) {
  const next = nextMilestone(total);
  return (
    <>
      <Heading title={t('progress.milestones')} />
      <ShortList atFirst={useTwoColumns() ? 6 : 3}>
        {[
          <Line
            key={next}
            count={next}
            note={t('progress.toGo', { count: next - total })}
            fraction={total / next}
          />,
          ...[...reached]
            .reverse()
            .map(({ count, day }) => (
              <Line
                key={count}
                count={count}
                note={day ? formatDay(day) : t('progress.start.before')}
              />
            )),
        ]}
      </ShortList>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  body: { flex: 1, gap: space.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
