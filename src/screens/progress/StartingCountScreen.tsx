import { t } from 'i18next';
import { useState } from 'react';
import {
  deleteStartingCount,
  OWN_START_ID,
  saveStartingCount,
} from '@/application/progress/commands';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { LoadingView } from '@/components/common/LoadingView';
import { TextField } from '@/components/common/TextField';
import { Typography } from '@/components/common/Typography';
import { checkForm } from '@/domain/forms';
import { startingCountForm } from '@/domain/progress/goalForm';
import type { StartingCount } from '@/domain/records';
import { problemText } from '@/i18n/phrases';
import { DayField } from '../shared/fields/DayField';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useToday } from '../shared/hooks/useLiveState';
import { UNCACHED, useRead } from '../shared/hooks/useRead';
import { useSave } from '../shared/hooks/useSave';
import { useUndoable } from '../shared/hooks/useUndoable';
import { Screen } from '../shared/Screen';
import { ImportRow } from '../shared/spreadsheet/ImportRow';
import { GoalsJoined } from './goal/GoalsJoined';

function StartingCountForm({ starts }: { starts: StartingCount[] }) {
  const app = useApp();
  const undoable = useUndoable();
  const today = useToday();
  const own = starts.find(({ id }) => id === OWN_START_ID);
  const imported = starts.reduce((sum, one) => (one === own ? sum : sum + one.count), 0);
  const { draft, change, leave } = useDraft(() => ({
    count: own ? String(own.count) : '',
    day: own?.day ?? `${today.slice(0, 4)}-01-01`,
  }));
  const [tried, setTried] = useState(false);
  const checked = checkForm(startingCountForm(today), draft);
  const problems = tried && !checked.ok ? checked.problems : {};

  const save = useSave(async () => {
    setTried(true);
    if (checked.ok) await saveStartingCount(app, checked.value).then(leave);
  });

  return (
    <Screen
      title={t('progress.start.title')}
      footer={<Button testID="start-save" label={t('goals.start.save')} onPress={save} />}
    >
      <Typography tone="muted">{t('goals.start.intro')}</Typography>
      <TextField
        testID="start-count"
        label={t('goals.start.count')}
        hint={imported ? t('goals.start.imported', { count: imported }) : undefined}
        inputMode="numeric"
        value={draft.count}
        onChangeText={(count) => change({ count })}
        error={problemText(problems.count)}
      />
      <DayField
        testID="start-day"
        label={t('goals.start.since')}
        max={today}
        value={draft.day}
        onChange={(day) => change({ day })}
        error={problemText(problems.day)}
      />
      <GoalsJoined day={draft.day} />
      <Heading title={t('goals.start.orImport')} />
      <ImportRow testID="start-import" />
      {own && (
        <Button
          variant="danger"
          label={t('goals.start.remove')}
          onPress={() => undoable(deleteStartingCount, t('goals.start.removed'), leave)}
        />
      )}
    </Screen>
  );
}

export function StartingCountScreen() {
  const { data, error, refetch } = useRead(
    ['startingCounts'],
    ({ records }) => records.live('startingCount'),
    UNCACHED,
  );
  if (data) return <StartingCountForm starts={data} />;
  return (
    <Screen title={t('progress.start.title')}>
      <LoadingView error={error} onRetry={refetch} />
    </Screen>
  );
}
