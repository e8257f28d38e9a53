import { t } from 'i18next';
import { readAchievements } from '@/application/progress';
import { LinkRow } from '@/components/common/LinkRow';
import { LoadingView } from '@/components/common/LoadingView';
import { suggestedGoal } from '@/domain/progress/goalForm';
import { formatDay } from '@/i18n/format';
import { useStackNavigation } from '../routes';
import { useLiveState, useToday } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { GoalCard } from '../shared/progress/GoalCard';
import { Screen } from '../shared/Screen';
import { Bests } from './components/Bests';
import { FinishedSheets } from './components/FinishedSheets';
import { Milestones } from './components/Milestones';

export function ProgressScreen() {
  const navigation = useStackNavigation();
  const total = useLiveState(({ tally }) => tally.total);
  const hasGoal = useLiveState(({ tally }) => tally.goal !== null);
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
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
