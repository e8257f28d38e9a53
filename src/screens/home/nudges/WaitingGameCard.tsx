import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { pickUpGame } from '@/application/challenges/commands';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { awaitsChoice } from '@/domain/challenges/status';
import { ButtonRow } from '../../shared/ButtonRow';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { gameOf, useWelcomeBack } from './useWelcomeBack';

/** Stays until the user picks the game up, keeps going or stops. The welcome speaks for it while that shows. */
export function WaitingGameCard() {
  const app = useApp();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const welcoming = useWelcomeBack();
  const day = useDeferredLiveState((state) => {
    const game = gameOf(state);
    return game && awaitsChoice(game) ? game.resumeDay : null;
  });
  if (!day || welcoming) return null;

  async function pickUp() {
    const game = gameOf(app.liveState.getState());
    if (game) await pickUpGame(app, game.run.id);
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
            onPress: () => attempt(pickUp),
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
