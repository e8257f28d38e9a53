import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useLayoutEffect } from 'react';
import { deleteGoal } from '@/application/progress/commands';
import { readGoalEnding, type GoalEnding } from '@/application/progress/goals';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { Menu } from '@/components/common/Menu';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { useInView } from '@/components/layout/inView';
import { nextYear } from '@/domain/progress/goalPresets';
import { useStackNavigation } from '../routes';
import { ButtonRow } from '../shared/ButtonRow';
import { JournalRow } from '../shared/challenges/JournalRow';
import { useApp } from '../shared/hooks/useApp';
import { useToday } from '../shared/hooks/useLiveState';
import { UNCACHED, useRead } from '../shared/hooks/useRead';
import { useUndoable } from '../shared/hooks/useUndoable';
import { goalName } from '../shared/progress/goalText';
import { SharePictureButton } from '../shared/progress/SharePictureButton';
import { Screen } from '../shared/Screen';
import { EndingFacts } from './goal/EndingFacts';
import { EndingHero, resultText } from './goal/EndingHero';
import { NEW_GOAL, useGoals, useRunningGoal } from './goal/useGoals';

function Ending({ ending }: { ending: GoalEnding }) {
  const navigation = useStackNavigation();
  const undoable = useUndoable();
  const year = nextYear(useToday())?.target;
  const running = useRunningGoal();
  const planned = useGoals('ending').data?.planned;
  const hasNext = !!running || !!planned?.length;
  const { id } = ending.record;
  const name = goalName(ending.record);
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen
      title={name}
      actions={
        <>
          {ending.count > 0 && <SharePictureButton of={{ period: 'goal', goalId: id }} />}
          <Menu
            testID="goal-menu"
            actions={[
              {
                testID: 'goal-change',
                icon: 'create-outline',
                label: t('goals.change'),
                onPress: () => navigation.push('Goal', { id }),
              },
              {
                testID: 'goal-remove',
                icon: 'trash-outline',
                label: t('challenges.remove.action'),
                danger: true,
                onPress: () => undoable((app) => deleteGoal(app, id), t('goals.removed'), leave),
              },
            ]}
          />
        </>
      }
      footer={
        <ButtonRow
          buttons={[
            {
              testID: 'goal-done',
              variant: hasNext ? 'primary' : 'outline',
              label: t('common.done'),
              onPress: leave,
            },
            !hasNext && {
              testID: 'goal-next',
              variant: 'primary',
              label: year ? t('goals.planYear', { year: String(year) }) : t('goals.next'),
              onPress: () => navigation.replace('Goal', { id: NEW_GOAL }),
            },
          ]}
        />
      }
    >
      <EndingHero ending={ending} />
      <EndingFacts ending={ending} />
      <JournalRow
        entryId={`about-${id}`}
        title={t('challenges.summary.write')}
        entry={t('common.labelled', { label: name, value: resultText(ending) })}
      />
    </Screen>
  );
}

/** A goal that is reached, has run out or was replaced. Its figures go on following the items. */
export function GoalEndingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const navigation = useStackNavigation();
  const id = String(route.params?.id);
  const today = useToday();
  const { data, error, refetch } = useRead(
    ['goalEnding', id, today],
    (tables) => readGoalEnding(tables, id, today),
    UNCACHED,
  );

  const guard = useDoubleTapGuard();
  const { notices } = useApp();
  // Taps meant for the +1 may still be coming.
  useLayoutEffect(() => {
    if (notices.state.getState().notices.some(({ kind }) => kind === 'logged')) guard('tapping');
  }, [notices, guard]);

  // An Undo or a later end can set the goal running again.
  const reopened = useRunningGoal()?.id === id;
  const inView = useInView();
  useEffect(() => {
    if (reopened && inView) navigation.goBack();
  }, [reopened, inView, navigation]);

  if (data) return <Ending ending={data} />;
  return (
    <Screen title={t('goals.title')}>
      {data === null && !reopened ? (
        <EmptyMessage
          icon="golf-outline"
          title={t('goals.ending.missing')}
          body={t('challenges.summary.missingBody')}
        >
          <Button label={t('challenges.past.title')} onPress={() => navigation.replace('Past')} />
        </EmptyMessage>
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
