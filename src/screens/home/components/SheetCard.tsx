import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { type GoalProgress, goalStatus } from '@/domain/progress/goal';
import { currentSheet, SHEET_SIZE } from '@/domain/progress/sheets';
import { sheetName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import {
  useDeferredLiveState,
  useDeferredStoreValue,
  useToday,
} from '../../shared/hooks/useLiveState';
import { paceText } from '../../shared/progress/goalText';
import { useSheetColors } from '../hooks/useSheetColors';
import { FinishedSheet } from './FinishedSheet';
import { GrowingSheet } from './GrowingSheet';

/** Home tells the good news only. Being behind is for Progress, which can also put it right. */
function goalNews(goal: GoalProgress, today: Day) {
  const status = goalStatus(goal, today);
  const news = [
    t('common.xOfY', { x: goal.count, y: goal.record.target }),
    status.phase === 'running' && status.lead > 0 && paceText(status.lead),
    status.phase === 'reached' && t('progress.goal.reachedShort'),
    status.phase === 'ended' && t('progress.goal.endedShort'),
  ];
  return news.filter(Boolean).join(' · ');
}

function Footer() {
  const goal = useDeferredLiveState(({ tally }) => tally.goal);
  const today = useToday();
  const link = goal ? 'progress.wall.short' : 'progress.seeWall';
  return (
    <View style={styles.footer}>
      {goal && (
        <Typography testID="goal-line" kind="caption" tone="muted" style={styles.goal}>
          {goalNews(goal, today)}
        </Typography>
      )}
      <Typography kind="captionStrong" tone="primary" style={styles.link}>
        {t(link)}
      </Typography>
      <Icon name="chevron-forward" size={14} />
    </View>
  );
}

function CurrentSheet({ number, columns }: { number: number; columns: number }) {
  const colors = useSheetColors(number);
  const title = sheetName(number);
  const left = t('progress.toGo', { count: SHEET_SIZE - colors.length });
  return (
    <>
      <Heading inCard title={title} aside={left} />
      <GrowingSheet colors={colors} columns={columns} pattern={number - 1} />
      <Footer />
    </>
  );
}

/** The sheet being filled, which opens Progress. A finished one stays for as long as its cheer. */
export function SheetCard({ columns }: { columns: number }) {
  const navigation = useNavigation();
  const number = useDeferredLiveState(({ tally }) => currentSheet(tally.total).number);
  const isFull = useDeferredLiveState(
    ({ tally }) => currentSheet(tally.total).filled === SHEET_SIZE,
  );
  const cheered = useDeferredStoreValue(useApp().notices.state, ({ cheer }) => cheer?.sheet);
  const finished = cheered ?? (isFull ? number : undefined);
  const opensProgress = {
    testID: 'mosaic',
    label: t('home.openProgress'),
    // The figures are read out, and they change without this button rendering.
    'aria-label': undefined,
    onPress: () => navigation.navigate('Progress'),
    // A sheet of more columns is one that has to be low.
    style: [styles.card, columns > 20 && styles.low],
  };
  return finished ? (
    <FinishedSheet
      key={finished}
      number={finished}
      columns={columns}
      lifted={!!cheered}
      card={opensProgress}
    />
  ) : (
    <TappableCard {...opensProgress}>
      <CurrentSheet number={number} columns={columns} />
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: space.md,
  },
  low: { gap: 3, paddingVertical: 5 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  goal: { flexShrink: 1 },
  link: { marginLeft: 'auto', paddingLeft: space.xs },
});
