import { useTranslation } from 'react-i18next';
import { readAchievements } from '@/application/progress';
import { LinkRow } from '@/components/common/LinkRow';
import { Waiting } from '@/components/common/Waiting';
import { suggestedGoal } from '@/domain/progress/goalForm';
import { formatDay } from '@/i18n/format';
import type { ScreenProps } from '../routes';
import { useBoard, useToday } from '../shared/hooks/useBoard';
import { useRead } from '../shared/hooks/useRead';
import { GoalCard } from '../shared/progress/GoalCard';
import { Screen } from '../shared/Screen';
import { Bests } from './components/Bests';
import { FinishedSheets } from './components/FinishedSheets';
import { Milestones } from './components/Milestones';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const { t } = useTranslation();
  const total = useBoard(({ tally }) => tally.total);
  const hasGoal = useBoard(({ tally }) => tally.goal !== null);
  const { target, endDay } = suggestedGoal(useToday());
  const { data, error, refetch } = useRead(['achievements', total], (tables) =>
    readAchievements(tables, total),
  );
  return (
    <Screen title={t('progress.title')}>
      {data ? (
        <>
          <Bests streak={data.streak} day={data.day} />
          <GoalCard />
          {!hasGoal && (
            <LinkRow
              testID="goal-set"
              icon="golf-outline"
              title={t('progress.goal.offer')}
              detail={t('progress.goal.offerDetail', { target, day: formatDay(endDay) })}
              onPress={() => navigation.navigate('Goal')}
            />
          )}
          <Milestones total={total} reached={data.milestones} />
          <FinishedSheets total={total} />
        </>
      ) : (
        <Waiting error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
