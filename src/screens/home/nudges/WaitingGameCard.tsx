import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { awaitsChoice } from '@/domain/challenges/status';
import { ButtonRow } from '../../shared/ButtonRow';
import { usePickUp } from '../../shared/challenges/usePickUp';
import { useApp } from '../../shared/hooks/useApp';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { gameOf, useWelcomeBack } from './useWelcomeBack';

/** Stays until the user picks the game up, keeps going or stops. The welcome speaks for it while that shows. */
export function WaitingGameCard() {
  const app = useApp();
  const pickUp = usePickUp();
  const navigation = useNavigation();
  const welcoming = useWelcomeBack();
  const day = useDeferredLiveState((state) => {
    const game = gameOf(state);
    return game && awaitsChoice(game) ? game.resumeDay : null;
  });
  if (!day || welcoming) return null;

  async function pickUpNow() {
    const game = gameOf(app.liveState.getState());
    if (game) await pickUp(game);
  }

  return (
    <Card testID="waiting-game">
      <Heading inCard title={t('nudges.waitingTitle')} />
      <Typography kind="label">{t('nudges.gameWaits', { day })}</Typography>
      <ButtonRow
        buttons={[
          {
            testID: 'waiting-pick-up',
            label: t('challenges.game.pickUp', { day }),
            onPress: pickUpNow,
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
