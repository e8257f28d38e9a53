import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { pickUpGame } from '@/application/challenges/commands';
import { closeWelcome } from '@/application/nudges/welcome';
import { repaceGoal } from '@/application/progress';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { ButtonRow } from '../../shared/ButtonRow';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { gameOf, goalIsBehind, loggedToday } from './useWelcomeBack';

/** Greets someone who has been away. It names what was done, and never what was missed. */
export function WelcomeBackCard() {
  const app = useApp();
  const attempt = useAttempt();
  const state = useDeferredLiveState((all) => all);
  const game = gameOf(state);
  const day = game?.resumeDay;
  const behind = goalIsBehind(state);
  const offers = [day, behind].filter(Boolean).length;
  const count = state.tally.total;

  const close = () => attempt(() => closeWelcome(app));
  const take = (offer: () => Promise<unknown>) => () =>
    attempt(async () => {
      await offer();
      if (offers === 1) await closeWelcome(app);
    });

  const past = loggedToday(state) ? t('nudges.begunAgain') : t('nudges.stillGone', { count });
  const next = day
    ? t('nudges.gameWaits', { day })
    : t(behind ? 'nudges.goalCanMove' : 'nudges.oneIsPlenty');
  const notNow = { testID: 'welcome-close', label: t('nudges.notNow'), onPress: close };

  return (
    <Card testID="welcome-back" style={styles.card}>
      <View style={styles.words}>
        <Typography kind="title" role="heading" aria-level={2} style={styles.title}>
          {t('nudges.welcome')}
        </Typography>
        <Typography tone="muted">{count ? `${past} ${next}` : next}</Typography>
      </View>
      {offers > 0 && (
        <ButtonRow
          buttons={[
            !!day && {
              testID: 'welcome-pick-up',
              label: t('challenges.game.pickUp', { day }),
              onPress: take(() => pickUpGame(app, game.run.id)),
            },
            behind && {
              testID: 'welcome-repace',
              label: t('nudges.repace'),
              onPress: take(() => repaceGoal(app)),
            },
            offers === 1 && notNow,
          ]}
        />
      )}
      {offers !== 1 && <IconButton look="bare" icon="close" style={styles.close} {...notNow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: 10 },
  words: { gap: 2 },
  title: { marginRight: space.xl },
  close: { position: 'absolute', top: 2, right: 2 },
});
