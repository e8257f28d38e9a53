import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Chip } from '@/components/common/Chip';
import type { Run } from '@/domain/records';
import { useGiveUp } from '../hooks/useRunActions';

interface Props {
  run: Run;
  live: boolean;
  onHero?: boolean;
}

/** Gives up a live run, or opens the summary of one that has ended. */
export const RunExit = memo(function RunExit({ run, live, onHero }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const giveUp = useGiveUp();
  const button = {
    testID: live ? 'challenge-give-up' : 'challenge-summary',
    label: t(live ? 'challenges.giveUp.action' : 'challenges.seeSummary'),
    onPress: () => (live ? giveUp(run) : navigation.navigate('RunSummary', { id: run.id })),
  };
  return onHero ? <Chip onHero {...button} /> : <Action look="plain" {...button} />;
});
