import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { loggedToday } from '@/application/liveState/liveState';
import { closeWelcome, isBackAfterBreak } from '@/application/nudges/welcome';
import { needsRepacing } from '@/domain/progress/goal';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { HomeCard, type Ranked } from './HomeCard';
import { useCarryOnAction } from './WaitingGameCard';

function Welcome({ next }: Ranked) {
  const app = useApp();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const hasBegun = useDeferredLiveState((state) => loggedToday(state) > 0);
  const hasHistory = useDeferredLiveState(({ tally }) => tally.total > 0);
  const behind = useDeferredLiveState(({ tally, today }) => needsRepacing(tally.goal, today));
  const carryOn = useCarryOnAction('welcome-pick-up', () => behind || closeWelcome(app));
  if (hasBegun && !carryOn && !behind) return next;
  return (
    <HomeCard
      testID="welcome-back"
      icon="sunny-outline"
      title={t('nudges.welcome')}
      detail={t(`nudges.${hasBegun ? 'begunAgain' : hasHistory ? 'stillGone' : 'oneIsPlenty'}`)}
      actions={[
        behind && {
          testID: 'welcome-repace',
          label: t('nudges.repace'),
          onPress: () => navigation.navigate('Goal'),
        },
        carryOn,
      ]}
      dismiss={{ testID: 'welcome-close', onPress: () => attempt(() => closeWelcome(app)) }}
    />
  );
}

/**
 * Greets someone who has been away, and never names what was missed. It goes at the first tap,
 * unless it still has something to offer.
 */
export function WelcomeBackCard({ next }: Ranked) {
  const isBack = useDeferredLiveState(
    (state) => state.settings.welcomeClosedOn !== state.today && isBackAfterBreak(state),
  );
  return isBack ? <Welcome next={next} /> : next;
}
