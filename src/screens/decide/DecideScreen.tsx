import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { letGo } from '@/application/decide/commands';
import { checkDecision } from '@/application/decide/kept';
import { TextField } from '@/components/common/TextField';
import { Typography } from '@/components/common/Typography';
import { advise, type Leaning, type Question, QUESTIONS } from '@/domain/decide';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp } from '../shared/hooks/useApp';
import { useLeaveGuard } from '../shared/hooks/useLeaveGuard';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { useSave } from '../shared/hooks/useSave';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { AdviceCard } from './components/AdviceCard';
import { QuestionCard } from './components/QuestionCard';
import { type FormEdits, useKeep } from './hooks/useKeep';
import { type Decision, useWayOut } from './hooks/useWayOut';

type Params = {
  name?: string;
  /** The stored item that it is about. It is in the address, so that a reload keeps to it. */
  itemId?: string;
  edits?: FormEdits;
};

export function DecideScreen({ route }: StaticScreenProps<Params | undefined>) {
  const app = useApp();
  const itemId = route.params?.itemId ? String(route.params.itemId) : undefined;
  const leaveWith = useWayOut(itemId);
  // A link can give only a string here.
  const edits = typeof route.params?.edits === 'object' ? route.params.edits : undefined;
  const keep = useKeep(itemId, edits);
  const premium = useIsPremium();
  const scroll = useRef<ScrollView>(null);
  const givenName = typeof route.params?.name === 'string' ? route.params.name : '';
  const [name, setName] = useState(givenName);
  const [answered, setAnswered] = useState<Partial<Record<Question, boolean>>>({});
  const [made, setMade] = useState<Decision>();

  const checked = checkDecision(name);
  const answers = QUESTIONS.flatMap((question) => answered[question] ?? []);

  // The screen is left one render after the choice, when the question about leaving is off.
  useLeaveGuard(!made && name.trim() !== givenName.trim());
  useEffect(() => {
    if (made) leaveWith(made);
  }, [made, leaveWith]);

  async function choose(choice: Leaning) {
    if (made) return;
    if (!checked.ok) return scroll.current?.scrollTo({ y: 0 });
    if (choice === 'letGo') await letGo(app, checked.value.name, itemId);
    const leavesEdits = choice === 'keep' && (await keep(checked.value.name, answers));
    setMade({ choice, name: checked.value.name, leavesEdits });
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
