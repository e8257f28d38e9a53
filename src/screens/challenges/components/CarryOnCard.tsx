import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import type { GameStatus } from '@/domain/challenges/game';
import { space } from '@/theme';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { gameDayPile } from '../logic/gameDayPile';
import { waitingText } from '../logic/runText';

/** The way on after a miss, with `day` as today, and the repair for someone who only forgot to log. */
export function CarryOnCard({ status, day }: { status: GameStatus; day: number }) {
  const navigation = useNavigation();
  const carryOn = useCarryOn();
  const inView = useInView();
  const id = (name: string) => (inView ? name : undefined);
  const { run, days, count, failedOn } = status;
  const missed = days.find(({ date }) => date === failedOn);
  return (
    <Card hero testID={id('game-missed')} style={styles.card}>
      <Typography kind="title" tone="onHero">
        {waitingText(status)}
      </Typography>
      <Typography tone="onHeroMuted">
        {count > 0 && `${t('challenges.game.stillGone', { count })} `}
        {t('challenges.game.carryOnBody', { day })}
      </Typography>
      <Button
        variant="accent"
        testID={id('game-pick-up')}
        label={t('challenges.game.carryOn', { day })}
        onPress={() => carryOn(run)}
      />
      {missed && (
        <>
          <Button
            variant="heroOutline"
            testID={id('game-repair')}
            label={t('challenges.game.repair')}
            onPress={() => navigation.navigate('Pile', gameDayPile(missed))}
          />
          <Typography kind="caption" tone="onHeroMuted" centered>
            {t('challenges.game.repairHint', { day: missed.day, count: missed.count })}
          </Typography>
        </>
      )}
      <CountForYesterday />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md } });
