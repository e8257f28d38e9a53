import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { ButtonRow } from '../../shared/ButtonRow';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { gameOf, useWelcomeBack } from './useWelcomeBack';

/** Stays until the user carries on or stops. The welcome speaks for it while that shows. */
export function WaitingGameCard() {
  const carryOn = useCarryOn();
  const navigation = useNavigation();
  const welcoming = useWelcomeBack();
  const day = useDeferredLiveState((state) => gameOf(state)?.resumeDay);
  const run = useDeferredLiveState((state) => day && gameOf(state)?.run);
  if (!day || !run || welcoming) return null;

  return (
    <Card testID="waiting-game">
      <Heading inCard title={t('nudges.waitingTitle')} />
      <Typography kind="label">{t('nudges.gameWaits', { day })}</Typography>
      <ButtonRow
        buttons={[
          {
            testID: 'waiting-pick-up',
            label: t('challenges.game.carryOn', { day }),
            onPress: () => carryOn(run),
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
