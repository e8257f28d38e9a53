import { t } from 'i18next';
import { useState } from 'react';
import { readAchievements } from '@/application/progress/wall';
import { Choices } from '@/components/common/ChoiceField';
import { LoadingView } from '@/components/common/LoadingView';
import { useLiveState } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { SharePictureButton } from '../shared/progress/SharePictureButton';
import { StartingCountRow } from '../shared/progress/StartingCountRow';
import { Screen } from '../shared/Screen';
import { Bests } from './components/Bests';
import { GoalRows } from './components/GoalRows';
import { Milestones } from './components/Milestones';
import { AllSheetsWall, GoalWall } from './components/ProgressWall';
import { useCounts } from './hooks/useCounts';

const WALLS = ['goal', 'all'] as const;

export function ProgressScreen() {
  const counts = useCounts();
  const goal = useLiveState(({ tally }) => tally.goal);
  const [shown, setShown] = useState<(typeof WALLS)[number]>('goal');
  const hasOthers = goal !== null && goal.count < counts.total;
  const { data, error, refetch } = useRead(['achievements', counts], (tables) =>
    readAchievements(tables, counts),
  );
  return (
    <Screen title={t('progress.title')} actions={counts.total > 0 && <SharePictureButton />}>
      {goal && (shown === 'goal' || !hasOthers) ? <GoalWall goal={goal} /> : <AllSheetsWall />}
      {hasOthers && (
        <Choices
          label={t('progress.wall.show')}
          choices={WALLS.map((value) => ({ value, label: t(`progress.wall.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      )}
      {data ? (
        <>
          <GoalRows goal={goal} />
          <Bests streak={data.streak} day={data.day} />
          <Milestones total={counts.total} reached={data.milestones} />
          <StartingCountRow />
        </>
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
