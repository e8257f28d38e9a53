import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { daysMarked, type GameStatus } from '@/domain/challenges/game';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { gameDayPile } from '../logic/gameDayPile';

/** The way on after a miss, with `day` as today, and the repair for someone who only forgot to log. */
export function CarryOnCard({ status, day }: { status: GameStatus; day: number }) {
  const navigation = useNavigation();
  const carryOn = useCarryOn();
  const inView = useInView();
  const id = (name: string) => (inView ? name : undefined);
  const { run, days, marks, failedOn } = status;
  const count = daysMarked(marks, 'met').length;
  const missed = days.find(({ date }) => date === failedOn);
  return (
    <Card hero testID={id('game-missed')} style={styles.card}>
      <Typography kind="title" tone="onHero">
        {t('challenges.game.waiting', { day })}
      </Typography>
      <Typography tone="onHeroMuted">
        {count > 0 && `${t('challenges.game.kept', { count })} `}
        {t('challenges.game.fromHere')}
      </Typography>
      <Button
        variant="accent"
        testID={id('game-pick-up')}
        label={t('ring.carryOn', { day })}
        onPress={() => carryOn(run)}
        style={styles.carryOn}
      />
      {missed && (
        <Tappable
          testID={id('game-repair')}
          label={t('challenges.game.repair')}
          onPress={() => navigation.navigate('Pile', gameDayPile(missed))}
          style={styles.repair}
        >
          <Typography kind="label" tone="onHero" centered>
            {t('challenges.game.repair')}
          </Typography>
          {(missed.count > 0 || missed.day !== day) && (
            <Typography kind="caption" tone="onHeroMuted" centered>
              {t('challenges.game.repairHint', { day: missed.day, count: missed.count })}
            </Typography>
          )}
        </Tappable>
      )}
      <CountForYesterday />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  carryOn: { marginTop: space.sm },
  repair: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
