import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { continueUnofficially } from '@/application/challenges/commands';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { useInView } from '@/components/layout/inView';
import { dateOfGameDay, daysMarked, type GameStanding } from '@/domain/challenges/game';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { slippedText } from '../logic/runWords';

/** The ways on after a miss. */
export function MissedDay({ standing }: { standing: GameStanding }) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const inView = useInView();
  const { run, marks, over } = standing;
  const [day = 1] = daysMarked(marks, 'missed');
  return (
    <Card testID={inView ? 'game-missed' : undefined}>
      <Copy kind="title">{slippedText(standing)}</Copy>
      <Copy tone="muted">{t('challenges.game.slippedBody')}</Copy>
      {!over && !run.unofficial && (
        <Action
          testID={inView ? 'game-continue' : undefined}
          label={t('challenges.game.carryOn')}
          onPress={() => attempt(() => continueUnofficially(app, run.id))}
        />
      )}
      <Action
        look="outline"
        testID={inView ? 'game-repair' : undefined}
        label={t('challenges.game.repair', { day })}
        onPress={() => navigation.navigate('Pile', { day: dateOfGameDay(run, day) })}
      />
    </Card>
  );
}
