import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { logItem } from '@/application/logging/commands';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { type Day, isDay } from '@/domain/days';
import { quantityField } from '@/domain/forms';
import { checkItem, draftOf } from '@/domain/itemForm';
import { DEFAULT_DETAILS } from '@/domain/items';
import { useApp } from '../shared/hooks/useApp';
import { useDraft } from '../shared/hooks/useDraft';
import { useToday } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { detailsFromChips } from '../shared/items/detailsFromChips';
import { ItemFields } from '../shared/items/ItemFields';
import { Screen } from '../shared/Screen';

const USUAL_PILE = 5;
const FIELDS = [
  'quantity',
  'name',
  'day',
  'categoryId',
  'outcome',
  'soldFor',
  'givenTo',
  'waiting',
  'tagIds',
] as const;

/** Several things as one item, on today or any day before. */
export function PileScreen({
  route: { params },
}: StaticScreenProps<{ day?: Day; quantity?: number } | undefined>) {
  const app = useApp();
  const today = useToday();
  const { draft, change, leave } = useDraft(() =>
    draftOf({
      ...DEFAULT_DETAILS,
      ...detailsFromChips(app),
      quantity: quantityField.safeParse(String(params?.quantity)).data ?? USUAL_PILE,
      ...(isDay(params?.day) && { day: params.day }),
    }),
  );
  const [tried, setTried] = useState(false);
  const scroll = useRef<ScrollView>(null);

  const checked = checkItem(draft, today);
  const problems = tried && !checked.ok ? checked.problems : {};

  const save = useSave(async () => {
    setTried(true);
    if (checked.ok) await logItem(app, checked.value).then(leave);
    else if (checked.problems.soldFor ?? checked.problems.givenTo) scroll.current?.scrollToEnd();
    else scroll.current?.scrollTo({ y: 0 });
  });

  return (
    <Screen
      title={t('home.pileTitle')}
      scrollRef={scroll}
      footer={<Button testID="pile-save" label={t('home.addPile')} onPress={save} />}
    >
      <Typography tone="muted">{t('home.pileIntro')}</Typography>
      <ItemFields form="pile" shown={FIELDS} draft={draft} problems={problems} onChange={change} />
    </Screen>
  );
}
