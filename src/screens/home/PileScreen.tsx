import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { logItem } from '@/application/logging/commands';
import { Button } from '@/components/common/Button';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { TextField } from '@/components/common/TextField';
import { Typography } from '@/components/common/Typography';
import { type Day, isDay } from '@/domain/days';
import { quantityField } from '@/domain/forms';
import { checkItem } from '@/domain/itemForm';
import { LIMITS } from '@/domain/limits';
import { problemText } from '@/i18n/phrases';
import { CategoryField, TagsField } from '../shared/catalog/LabelFields';
import { PastDayField } from '../shared/fields/PastDayField';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useToday } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { detailsFromChips } from '../shared/items/detailsFromChips';
import { outcomeChoices } from '../shared/logging/choices';
import { Screen } from '../shared/Screen';

const USUAL_PILE = 5;

/** Several things as one item, on today or any day before. */
export function PileScreen({
  route: { params },
}: StaticScreenProps<{ day?: Day; quantity?: number } | undefined>) {
  const app = useApp();
  const today = useToday();
  const { draft, change, leave } = useDraft(() => ({
    ...detailsFromChips(app),
    name: '',
    quantity: String(quantityField.safeParse(String(params?.quantity)).data ?? USUAL_PILE),
    day: isDay(params?.day) ? params.day : today,
  }));
  const [tried, setTried] = useState(false);
  const scroll = useRef<ScrollView>(null);

  const checked = checkItem(draft, today);
  const problems = tried && !checked.ok ? checked.problems : {};

  const save = useSave(async () => {
    setTried(true);
    if (checked.ok) await logItem(app, checked.value).then(leave);
    else scroll.current?.scrollTo({ y: 0 });
  });

  return (
    <Screen
      title={t('home.pileTitle')}
      scrollRef={scroll}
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
      <TextField
        testID="pile-name"
        label={t('items.edit.name')}
        placeholder={t('items.pile.nameExample')}
        enterKeyHint="done"
        value={draft.name}
        onChangeText={(name) => change({ name })}
        error={problemText(problems.name)}
      />
      <PastDayField
        testID="pile-date"
        label={t('home.when')}
        value={draft.day}
        onChange={(day) => change({ day })}
        error={problemText(problems.day)}
      />
      <CategoryField value={draft.categoryId} onChange={(categoryId) => change({ categoryId })} />
      <ChoiceField
        label={t('common.outcome')}
        choices={outcomeChoices()}
        value={draft.outcome}
        onChange={(outcome) => change({ outcome })}
      />
      <TagsField value={draft.tagIds} onChange={(tagIds) => change({ tagIds })} />
    </Screen>
  );
}
