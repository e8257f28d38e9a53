import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useShallow } from 'zustand/react/shallow';
import type { LiveState } from '@/application/liveState/liveState';
import { statusOn } from '@/domain/nudges/asks';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { HomeCard, type Ranked } from './HomeCard';

function waitingGame({ tally, today }: LiveState) {
  const game = statusOn(tally.runs, 'minimalist30', today);
  return !!game?.resumeDay && { run: game.run, day: game.resumeDay };
}

/** A card's action for a game that is waiting, or false when none is. */
export function useCarryOnAction(testID: string, then?: () => unknown) {
  const carryOn = useCarryOn();
  const game = useDeferredLiveState(useShallow(waitingGame));
  return (
    game && {
      testID,
      label: t('ring.carryOn', { day: game.day }),
      onPress: () => carryOn(game.run, then),
    }
  );
}

/** Stays until the user carries on or stops. */
export function WaitingGameCard({ next }: Ranked) {
  const navigation = useNavigation();
  const carryOn = useCarryOnAction('waiting-pick-up');
  if (!carryOn) return next;
  return (
    <HomeCard
      testID="waiting-game"
      icon="calendar-outline"
      title={t('nudges.gameWaits')}
      detail={t('nudges.daysStayMet')}
      actions={[
        {
          testID: 'waiting-choices',
          label: t('nudges.openGame'),
          onPress: () => navigation.navigate('Challenge', { type: 'minimalist30' }),
        },
        carryOn,
      ]}
    />
  );
}
