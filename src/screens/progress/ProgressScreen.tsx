import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { readPeriod } from '@/application/progress/period';
import { LoadingView } from '@/components/common/LoadingView';
import { Columns } from '@/components/layout/Columns';
import { useTwoColumns } from '@/components/layout/useColumn';
import { type Period, type Selection, selectionOf } from '@/domain/progress/selection';
import type { Tally } from '@/domain/progress/tally';
import { useLiveState, useToday } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { SharePictureButton } from '../shared/progress/SharePictureButton';
import { StartingCountRow } from '../shared/progress/StartingCountRow';
import { Screen } from '../shared/Screen';
import { Achievements } from './components/Achievements';
import { Categories } from './components/Categories';
import { GoalRows } from './components/GoalRows';
import { PeriodCard } from './components/PeriodCard';
import { PeriodTabs } from './components/PeriodTabs';

function usualPeriod({ goal, total, startingCount }: Tally): Period {
  if (goal) return 'goal';
  return total > 0 && total === startingCount ? 'all' : 'month';
}

function usePeriod(selection: Selection) {
  const today = useToday();
  return useRead(['period', selection, today], (tables) => readPeriod(tables, selection, today));
}

function Share({ selection }: { selection: Selection }) {
  return !!usePeriod(selection).data?.things.total && <SharePictureButton of={selection} />;
}

function PeriodView({ selection, onTurn }: { selection: Selection; onTurn(to: Selection): void }) {
  const { data, error, refetch } = usePeriod(selection);
  const goal = useLiveState(({ tally }) => tally.goal);
  const hasRoom = useTwoColumns();
  if (!data) return <LoadingView error={error} onRetry={refetch} />;
  const { period } = data.things.selection;
  return (
    <Columns
      beside={
        <>
          <Categories data={data} />
          {(period === 'all' || data.things.fromStart > 0) && <StartingCountRow />}
          {(period === 'all' || hasRoom) && <Achievements />}
        </>
      }
    >
      <PeriodCard data={data} selection={selection} onTurn={onTurn} />
      {(period === 'goal' || hasRoom) && <GoalRows goal={goal} />}
    </Columns>
  );
}

export function ProgressScreen({ route: { params } }: StaticScreenProps<Selection | undefined>) {
  const usual = useLiveState(({ tally }) => usualPeriod(tally));
  // A choice holds until a link asks for something else.
  const [choice, setChoice] = useState<{ selection: Selection; over: typeof params }>();
  const linked = selectionOf({
    period: params?.period ?? usual,
    day: params?.day,
    goalId: params?.goalId,
  });
  const selection = (choice && choice.over === params ? choice.selection : linked) ?? {
    period: usual,
  };
  const choose = (next: Selection) => setChoice({ selection: next, over: params });
  return (
    <Screen wide title={t('progress.title')} actions={<Share selection={selection} />}>
      <PeriodTabs
        value={selection.period}
        onChange={(period) =>
          choose({
            period,
            day: period === 'month' && selection.period === 'year' ? selection.day : undefined,
          })
        }
      />
      <PeriodView selection={selection} onTurn={choose} />
    </Screen>
  );
}
