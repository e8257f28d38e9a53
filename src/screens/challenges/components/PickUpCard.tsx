import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { continueUnofficially } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { daysToReplay, GAME_DAYS, type GameStatus } from '@/domain/challenges/game';
import { addDays } from '@/domain/days';
import { space } from '@/theme';
import { usePickUp } from '../../shared/challenges/usePickUp';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { gameDayPile } from '../logic/gameDayPile';
import { waitingText } from '../logic/runWords';

/**
 * The ways on after a miss. `day` is the first that was not met. Picking up leads, unless it would
 * undo later days that keeping going would keep.
 */
export function PickUpCard({ status, day }: { status: GameStatus; day: number }) {
  const app = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const guard = useDoubleTapGuard();
  const pickUp = usePickUp();
  const inView = useInView();
  const id = (name: string) => (inView ? name : undefined);
  const { run, dates, dayCounts, canKeepGoing } = status;
  const count = dayCounts.reduce((sum, one) => sum + one, 0);
  const pickUpLeads = !canKeepGoing || daysToReplay(status) === 0;
  const neverPickedUp = dates[GAME_DAYS - 1] === addDays(run.startDay, GAME_DAYS - 1);

  function keepGoing() {
    // The +1 is about to take this button's place.
    guard();
    return attempt(() => continueUnofficially(app, run.id));
  }

  const pickUpButton = (
    <Button
      look={pickUpLeads ? 'accent' : 'heroOutline'}
      testID={id('game-pick-up')}
      label={t('challenges.game.pickUp', { day })}
      onPress={() => pickUp(status)}
    />
  );
  return (
    <Card hero testID={id('game-missed')} style={styles.card}>
      <Typography kind="title" tone="onHero">
        {waitingText(status)}
      </Typography>
      <Typography tone="onHeroMuted">
        {count > 0 && `${t('challenges.game.stillGone', { count })} `}
        {t(`challenges.game.${pickUpLeads ? 'pickUpBody' : 'carryOnBody'}`, { day })}
      </Typography>
      {pickUpLeads && pickUpButton}
      {canKeepGoing && (
        <Button
          look={pickUpLeads ? 'heroOutline' : 'accent'}
          testID={id('game-continue')}
          label={t('challenges.game.carryOn', { day: status.day })}
          onPress={keepGoing}
        />
      )}
      <Typography kind="caption" tone="onHeroMuted" style={styles.repair}>
        {t('challenges.game.repairBody', { day, count: dayCounts[day - 1] ?? 0 })}
        {neverPickedUp && ` ${t('challenges.game.repairOfficial')}`}
      </Typography>
      <Button
        look="heroOutline"
        testID={id('game-repair')}
        label={t('challenges.game.repair', { day })}
        onPress={() => navigation.navigate('Pile', gameDayPile(status, day))}
      />
      {!pickUpLeads && pickUpButton}
      {!status.live && <CountForYesterday />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md }, repair: { marginTop: space.xs } });
