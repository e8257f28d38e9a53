import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { saveSettings } from '@/application/app';
import type { LiveState } from '@/application/liveState/liveState';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { GoalPresets } from '../../shared/progress/GoalPresets';
import { StartingCountRow } from '../../shared/progress/StartingCountRow';

const GOAL_OFFERED_AT = 10;

const isGoalDue = ({ tally, settings }: LiveState) =>
  tally.total >= GOAL_OFFERED_AT && !tally.goal && !settings.goalOffered;

/** For someone new, who may have been counting somewhere else. */
export function StartOffer() {
  return useDeferredLiveState(({ tally }) => tally.total === 0) && <StartingCountRow />;
}

/** Stays until it is answered, and is never made again. */
export function GoalOffer() {
  const app = useApp();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const navigation = useNavigation();
  if (!useDeferredLiveState(isGoalDue)) return null;

  function decline() {
    guard();
    void attempt(() => saveSettings(app, { goalOffered: true }));
  }

  return (
    <Card testID="goal-offer" style={styles.card}>
      <Typography kind="label">{t('progress.goal.offerTitle')}</Typography>
      <GoalPresets />
      <View style={styles.actions}>
        <Button variant="plain" label={t('progress.goal.notNow')} onPress={decline} />
        <Button
          variant="plain"
          label={t('progress.goal.own')}
          onPress={() => navigation.navigate('Goal')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
