import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Run } from '@/domain/records';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { useGiveUp } from '../hooks/useRunActions';

interface Props {
  run: Run;
  live: boolean;
  onHero?: boolean;
}

/** Gives up a live run, or opens the summary of one that has ended. */
export function RunExit({ run, live, onHero }: Props) {
  const navigation = useNavigation();
  const giveUp = useGiveUp();
  const button = {
    testID: live ? 'challenge-give-up' : 'challenge-summary',
    label: t(live ? 'challenges.giveUp.action' : 'challenges.seeSummary'),
    onPress: () => (live ? giveUp(run) : navigation.navigate('RunSummary', { id: run.id })),
  };
  if (!onHero) return <Button variant="plain" {...button} />;
  return (
    <Tappable style={styles.onHero} {...button}>
      <Typography kind="label" tone="onHeroMuted">
        {button.label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  onHero: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.lg },
});
