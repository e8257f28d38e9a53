import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { deleteGoal, saveGoal } from '@/application/progress/commands';
import { withUndo } from '@/application/undo';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { Menu } from '@/components/common/Menu';
import { TextField } from '@/components/common/TextField';
import { checkForm } from '@/domain/forms';
import { goalForm } from '@/domain/progress/goalForm';
import { nextYear, oneADay } from '@/domain/progress/goalPresets';
import type { Goal } from '@/domain/records';
import { problemText } from '@/i18n/phrases';
import { useStackNavigation } from '../routes';
import { DayField } from '../shared/fields/DayField';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useLiveState, useToday } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { useUndoable } from '../shared/hooks/useUndoable';
import { GoalPresets } from './goal/GoalPresets';
import { Screen } from '../shared/Screen';
import { PlanPreview } from './goal/PlanPreview';
import { RepaceChoices } from './goal/RepaceChoices';
import { NEW_GOAL, useGoals } from './goal/useGoals';

function GoalForm({ opened, isNext }: { opened?: Goal; isNext?: boolean }) {
  const app = useApp();
  const navigation = useStackNavigation();
  const undoable = useUndoable();
  const today = useToday();
  const [goal] = useState(opened);
  const isRunning = useLiveState(({ tally }) => !!goal && tally.goal?.record.id === goal.id);
  const { draft, change, leave } = useDraft(() => {
    const { target, startDay, endDay } = goal ?? ((isNext && nextYear(today)) || oneADay(today));
    return { target: String(target), startDay, endDay };
  });
  const [tried, setTried] = useState(false);
  const checked = checkForm(goalForm(today, goal?.endDay), draft);
  const problems = tried && !checked.ok ? checked.problems : {};
  // Dates still to come, typed over a goal that has begun, plan the next one and erase nothing.
  const stored = goal && goal.startDay <= today && today < draft.startDay ? undefined : goal;

  const save = useSave(async () => {
    setTried(true);
    if (!checked.ok) return;
    const { undo } = await withUndo(app, (noting) => saveGoal(noting, checked.value, stored?.id));
    if (undo) app.notices.show({ kind: 'undo', text: t('goals.set'), undo });
    leave();
  });

  const presets = (
    <>
      <Heading title={t(goal ? 'goals.orNew' : 'goals.quick')} />
      <GoalPresets onStarted={leave} />
    </>
  );
  const menu = goal && (
    <Menu
      testID="goal-menu"
      actions={[
        {
          testID: 'goal-new',
          icon: 'add',
          label: t('goals.another'),
          onPress: () => navigation.replace('Goal', { id: NEW_GOAL }),
        },
        {
          testID: 'goal-remove',
          icon: 'trash-outline',
          label: t('goals.remove'),
          danger: true,
          onPress: () =>
            undoable((noting) => deleteGoal(noting, goal.id), t('goals.removed'), leave),
        },
      ]}
    />
  );

  return (
    <Screen
      title={t(isNext ? 'goals.nextTitle' : 'goals.title')}
      actions={menu}
      footer={<Button testID="goal-save" label={t('goals.save')} onPress={save} />}
    >
      {isRunning && <RepaceChoices onChosen={leave} />}
      {!goal && presets}
      {!goal && <Heading title={t('goals.orOwn')} />}
      <TextField
        testID="goal-target"
        label={t('goals.target')}
        inputMode="numeric"
        value={draft.target}
        onChangeText={(target) => change({ target })}
        error={problemText(problems.target)}
      />
      <DayField
        label={t('goals.from')}
        value={draft.startDay}
        onChange={(startDay) => change({ startDay })}
        error={problemText(problems.startDay)}
      />
      <DayField
        label={t('goals.until')}
        min={goal && goal.endDay < today ? goal.endDay : today}
        value={draft.endDay}
        onChange={(endDay) => change({ endDay })}
        error={problemText(problems.endDay)}
      />
      {checked.ok && <PlanPreview plan={checked.value} stored={stored} />}
      {goal && presets}
    </Screen>
  );
}

function StoredGoalForm({ id }: { id: string }) {
  const { data, error, refetch } = useGoals('form');
  if (data)
    return <GoalForm opened={[...data.begun, ...data.planned].find((one) => one.id === id)} />;
  return (
    <Screen title={t('goals.title')}>
      <LoadingView error={error} onRetry={refetch} />
    </Screen>
  );
}

/** Changes the goal named, or else the running one. Without either, it sets a new one. */
export function GoalScreen({ route }: StaticScreenProps<{ id: string } | undefined>) {
  const id = route.params?.id;
  const goal = useLiveState(({ tally }) => tally.goal);
  const reached = !!goal && goal.count >= goal.record.target;
  if (id && id !== NEW_GOAL) return <StoredGoalForm key={id} id={id} />;
  return id || reached ? <GoalForm key={id} isNext /> : <GoalForm opened={goal?.record} />;
}
