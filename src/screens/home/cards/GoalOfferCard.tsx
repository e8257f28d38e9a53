import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { saveSettings } from '@/application/app';
import type { LiveState } from '@/application/liveState/liveState';
import { isBackAfterBreak } from '@/application/nudges/welcome';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { HomeCard, type Ranked } from './HomeCard';

const OFFERED_AT = 10;

/** The first day back asks for one thing, so the offer waits. */
const isDue = (state: LiveState) =>
  state.tally.total >= OFFERED_AT &&
  !state.tally.goal &&
  !state.settings.goalOffered &&
  !isBackAfterBreak(state);

/** Stays until it is answered, and is never made again. */
export function GoalOfferCard({ next }: Ranked) {
  const app = useApp();
  const attempt = useAttempt();
  const navigation = useNavigation();
  if (!useDeferredLiveState(isDue)) return next;
  return (
    <HomeCard
      testID="goal-offer"
      icon="golf-outline"
      title={t('progress.goal.offerTitle')}
      detail={t('progress.goal.offerDetail')}
      actions={[
        {
          testID: 'goal-offer-open',
          label: t('progress.goal.offer'),
          onPress: () => navigation.navigate('Goal'),
        },
      ]}
      dismiss={{ onPress: () => attempt(() => saveSettings(app, { goalOffered: true })) }}
    />
  );
}
