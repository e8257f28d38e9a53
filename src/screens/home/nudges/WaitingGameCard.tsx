import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { ButtonRow } from '../../shared/ButtonRow';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { useApp } from '../../shared/hooks/useApp';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { gameOf, useWelcomeBack } from './useWelcomeBack';

/** Stays until the user carries on or stops. The welcome speaks for it while that shows. */
export function WaitingGameCard() {
  const app = useApp();
  const carryOn = useCarryOn();
  const navigation = useNavigation();
  const welcoming = useWelcomeBack();
  const day = useDeferredLiveState((state) => gameOf(state)?.resumeDay);
  if (!day || welcoming) return null;

  async function carryOnNow() {
    const game = gameOf(app.liveState.getState());
    if (game) await carryOn(game.run);
  }

  return (
    <Card testID="waiting-game">
      <Heading inCard title={t('nudges.waitingTitle')} />
      <Typography kind="label">{t('nudges.gameWaits', { day })}</Typography>
      <ButtonRow
        buttons={[
          {
            testID: 'waiting-pick-up',
            label: t('challenges.game.carryOn', { day }),
            onPress: carryOnNow,
          },
          {
            testID: 'waiting-choices',
            label: t('nudges.otherChoices'),
            onPress: () => navigation.navigate('Challenge', { type: 'minimalist30' }),
          },
        ]}
      />
    </Card>
  );
}
