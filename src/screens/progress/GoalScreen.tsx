import { t } from 'i18next';
import { useState } from 'react';
import { deleteGoal, saveGoal } from '@/application/progress/commands';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { TextField } from '@/components/common/TextField';
import { checkForm } from '@/domain/forms';
import { goalForm } from '@/domain/progress/goalForm';
import { oneADay } from '@/domain/progress/goalPresets';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../shared/fields/DayField';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useLiveState, useToday } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { useUndoable } from '../shared/hooks/useUndoable';
import { GoalPresets } from '../shared/progress/GoalPresets';
import { Screen } from '../shared/Screen';

export function GoalScreen() {
  const app = useApp();
  const undoable = useUndoable();
  const today = useToday();
  const goal = useLiveState(({ tally }) => tally.goal?.record);
  const { draft, change, leave } = useDraft(() => {
    const { target, startDay, endDay } = goal ?? oneADay(today);
    return { target: String(target), startDay, endDay };
  });
  const [isNew] = useState(!goal);
  const [tried, setTried] = useState(false);
  const checked = checkForm(goalForm(today, goal?.endDay), draft);
  const problems = tried && !checked.ok ? checked.problems : {};

  const save = useSave(async () => {
    setTried(true);
    if (checked.ok) await saveGoal(app, checked.value).then(leave);
  });

  const presets = (
    <>
      <Heading title={t(isNew ? 'progress.goal.quick' : 'progress.goal.replace')} />
      <GoalPresets onStarted={leave} />
    </>
  );

  return (
    <Screen
      title={t('progress.goal.heading')}
      footer={<Button testID="goal-save" label={t('progress.goal.save')} onPress={save} />}
    >
      {isNew && presets}
      {isNew && <Heading title={t('progress.goal.orOwn')} />}
      <TextField
        testID="goal-target"
        label={t('progress.goal.target')}
        inputMode="numeric"
        value={draft.target}
        onChangeText={(target) => change({ target })}
        error={problemText(problems.target)}
      />
      <DayField
        label={t('progress.goal.from')}
        max={today}
        value={draft.startDay}
        onChange={(startDay) => change({ startDay })}
        error={problemText(problems.startDay)}
      />
      <DayField
        label={t('progress.goal.until')}
        min={goal && goal.endDay < today ? goal.endDay : today}
        value={draft.endDay}
        onChange={(endDay) => change({ endDay })}
        error={problemText(problems.endDay)}
      />
      {!isNew && presets}
      {!isNew && (
        <Button
          variant="danger"
          label={t('progress.goal.remove')}
          onPress={() => undoable(deleteGoal, t('progress.goal.removed'), leave)}
        />
      )}
    </Screen>
  );
}
