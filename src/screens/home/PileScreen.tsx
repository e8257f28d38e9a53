import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import * as z from 'zod';
import { logItem, presetsOn } from '@/application/logging';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { Typography } from '@/components/common/Typography';
import { addDays, type Day, isDay } from '@/domain/days';
import { checkForm, dayUpTo, quantityField } from '@/domain/forms';
import { LIMITS } from '@/domain/limits';
import { dayName, problemText } from '@/i18n/phrases';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useCatalog, useToday } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { categoryChoices, outcomeChoices } from '../shared/logging/choices';
import { Screen } from '../shared/Screen';

/** Several things as one item, for today, yesterday, or the day that it was opened for. */
export function PileScreen({ route }: StaticScreenProps<{ day?: Day } | undefined>) {
  const app = useApp();
  const today = useToday();
  const catalog = useCatalog();
  const { draft, change, leave } = useDraft(() => {
    const { categoryId, outcome } = presetsOn(app.liveState.getState(), today);
    const day = isDay(route.params?.day) ? route.params.day : today;
    return { quantity: '5', day, categoryId, outcome: outcome ?? 'undecided' };
  });
  const [openedOn] = useState(draft.day);
  const [tried, setTried] = useState(false);

  const checked = checkForm(z.object({ quantity: quantityField, day: dayUpTo(today) }), draft);
  const problems = tried && !checked.ok ? checked.problems : {};
  const days = [...new Set([today, addDays(today, -1), openedOn, draft.day])];

  const save = useSave(async () => {
    setTried(true);
    if (checked.ok) await logItem(app, { ...draft, ...checked.value }).then(leave);
  });

  return (
    <Screen
      title={t('home.pileTitle')}
      footer={<Button testID="pile-save" label={t('home.addPile')} onPress={save} />}
    >
      <Typography tone="muted">{t('home.pileIntro')}</Typography>
      <CountField
        testID="pile-quantity"
        label={t('home.howMany')}
        min={1}
        max={LIMITS.quantity}
        value={draft.quantity}
        onChange={(quantity) => change({ quantity })}
        error={problemText(problems.quantity)}
      />
      <ChoiceField
        label={t('home.when')}
        choices={days.map((day) => ({ value: day, label: dayName(day, today) }))}
        value={draft.day}
        onChange={(day) => change({ day })}
        error={problemText(problems.day)}
      />
      <ChoiceField
        label={t('common.category')}
        choices={categoryChoices(catalog)}
        value={draft.categoryId}
        onChange={(categoryId) => change({ categoryId })}
      />
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={draft.outcome}
        onChange={(outcome) => change({ outcome })}
      />
    </Screen>
  );
}
