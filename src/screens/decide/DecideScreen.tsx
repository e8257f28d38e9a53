import { StackActions, type StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { checkDecision, saveKept } from '@/application/decide/kept';
import { TextField } from '@/components/common/TextField';
import { Typography } from '@/components/common/Typography';
import { advise, type Leaning, type Question, QUESTIONS } from '@/domain/decide';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { useStackNavigation } from '../routes';
import { useConfirm } from '../shared/ConfirmDialog';
import { useApp } from '../shared/hooks/useApp';
import { useDelete } from '../shared/hooks/useDelete';
import { useLeaveGuard } from '../shared/hooks/useLeaveGuard';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { AdviceCard } from './components/AdviceCard';
import { QuestionCard } from './components/QuestionCard';

export function DecideScreen({ route }: StaticScreenProps<{ name?: string } | undefined>) {
  const navigation = useStackNavigation();
  const app = useApp();
  const confirm = useConfirm();
  const remove = useDelete('item');
  const [beneath] = useState(() => navigation.getState().routes.at(-2));
  const premium = useIsPremium();
  const scroll = useRef<ScrollView>(null);
  const givenName = typeof route.params?.name === 'string' ? route.params.name : '';
  const [name, setName] = useState(givenName);
  const [answered, setAnswered] = useState<Partial<Record<Question, boolean>>>({});
  const [made, setMade] = useState<{ choice: Leaning; name: string }>();

  const checked = checkDecision(name);
  const answers = QUESTIONS.flatMap((question) => answered[question] ?? []);

  // The screen is left one render after the choice, when the question about leaving is off.
  useLeaveGuard(!made && name.trim() !== givenName.trim());
  useEffect(() => {
    if (!made) return;
    // Only the screen directly beneath is returned to: a form further down is another item's.
    const [route, params] =
      made.choice === 'keep'
        ? (['Kept', undefined] as const)
        : (['ItemEdit', { name: made.name }] as const);
    navigation.dispatch(
      beneath?.name === route
        ? StackActions.popTo(route, params, { merge: true })
        : StackActions.replace(route, params),
    );
  }, [beneath, made, navigation]);

  /** A thing that was logged and is now kept has not left after all. */
  async function offerToUncount() {
    const id = beneath?.name === 'ItemEdit' && (beneath.params as { id?: string } | undefined)?.id;
    if (id && (await confirm(t('decide.uncount', { returnObjects: true })))) {
      await remove([id], t('decide.uncounted'));
    }
  }

  async function choose(choice: Leaning) {
    if (made) return;
    if (!checked.ok) return scroll.current?.scrollTo({ y: 0 });
    if (choice === 'keep') await saveKept(app, checked.value.name, answers).then(offerToUncount);
    setMade({ choice, name: checked.value.name });
  }
  const save = useSave(choose);

  if (!premium) {
    return (
      <Screen title={t('decide.title')}>
        <PremiumOffer feature="decide" />
      </Screen>
    );
  }
  return (
    <Screen title={t('decide.title')} scrollRef={scroll}>
      <Typography tone="muted">{t('decide.intro')}</Typography>
      <TextField
        testID="decide-name"
        label={t('decide.name')}
        value={name}
        onChangeText={setName}
        returnKeyType="done"
        error={checked.ok ? undefined : problemText(checked.problems.name)}
      />
      {QUESTIONS.map((question) => (
        <QuestionCard
          key={question}
          question={question}
          answer={answered[question]}
          onAnswer={(answer) => setAnswered((earlier) => ({ ...earlier, [question]: answer }))}
        />
      ))}
      {answers.length === QUESTIONS.length && (
        <AdviceCard
          advice={advise(answers)}
          onChoose={save}
          onShown={(top) => scroll.current?.scrollTo({ y: top - space.md })}
        />
      )}
    </Screen>
  );
}
