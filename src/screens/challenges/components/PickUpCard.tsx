import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { continueUnofficially } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import type { GameStatus } from '@/domain/challenges/game';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { usePickUp } from '../hooks/useRunActions';
import { gameDayPile } from '../logic/gameDayPile';
import { waitingText } from '../logic/runWords';

/** The ways on after a miss, with picking up first. `day` is the first that was not met. */
export function PickUpCard({ status, day }: { status: GameStatus; day: number }) {
  const app = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const pickUp = usePickUp();
  const inView = useInView();
  const id = (name: string) => (inView ? name : undefined);
  const { run, count, dayCounts, canKeepGoing } = status;

  function keepGoing() {
    // The +1 is about to take this button's place.
    guard();
    return attempt(() => continueUnofficially(app, run.id));
  }

  return (
    <Card hero testID={id('game-missed')} style={styles.card}>
      <Typography kind="title" tone="onHero">
        {waitingText(status)}
      </Typography>
      <Typography tone="onHeroMuted">
        {count > 0 && `${t('challenges.game.stillGone', { count })} `}
        {t('challenges.game.pickUpBody', { day })}
      </Typography>
      <Button
        look="accent"
        testID={id('game-pick-up')}
        label={t('challenges.game.pickUp', { day })}
        onPress={() => pickUp(status)}
      />
      {canKeepGoing && (
        <Button
          look="heroOutline"
          testID={id('game-continue')}
          label={t('challenges.game.carryOn', { day: status.day })}
          onPress={keepGoing}
        />
      )}
      <Typography kind="caption" tone="onHeroMuted" style={styles.repair}>
        {t('challenges.game.repairBody', { day, count: dayCounts[day - 1] ?? 0 })}
      </Typography>
      <Button
        look="heroOutline"
        testID={id('game-repair')}
        label={t('challenges.game.repair', { day })}
        onPress={() => navigation.navigate('Pile', gameDayPile(status, day))}
      />
      {!status.live && <CountForYesterday />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md }, repair: { marginTop: space.xs } });
