import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Action } from '@/components/common/Action';
import { Copy } from '@/components/common/Copy';
import { Tappable } from '@/components/common/Tappable';
import type { Run } from '@/domain/records';
import { space, THUMB } from '@/theme';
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
  if (!onHero) return <Action look="plain" {...button} />;
  return (
    <Tappable style={styles.onHero} {...button}>
      <Copy kind="label" tone="onHeroMuted">
        {button.label}
      </Copy>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  onHero: { minHeight: THUMB, justifyContent: 'center', paddingHorizontal: space.lg },
});
