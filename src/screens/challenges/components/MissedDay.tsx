import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { continueUnofficially } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { daysMarked, type GameStatus } from '@/domain/challenges/game';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { slippedText } from '../logic/runWords';

/** The ways on after a miss. */
export function MissedDay({ status }: { status: GameStatus }) {
  const app = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const inView = useInView();
  const { run, marks, over } = status;
  const [day = 1] = daysMarked(marks, 'missed');
  return (
    <Card testID={inView ? 'game-missed' : undefined}>
      <Typography kind="title">{slippedText(status)}</Typography>
      <Typography tone="muted">{t('challenges.game.slippedBody')}</Typography>
      {!over && !run.unofficial && (
        <Button
          testID={inView ? 'game-continue' : undefined}
          label={t('challenges.game.carryOn')}
          onPress={() => attempt(() => continueUnofficially(app, run.id))}
        />
      )}
      <Button
        look="outline"
        testID={inView ? 'game-repair' : undefined}
        label={t('challenges.game.repair', { day })}
        onPress={() => navigation.navigate('Pile', { day: status.dates[day - 1] })}
      />
    </Card>
  );
}
