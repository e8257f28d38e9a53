import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { startAttack } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChoiceField } from '@/components/common/ChoiceField';
import { CountField } from '@/components/common/CountField';
import { Heading } from '@/components/common/Heading';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { categoryOf } from '@/domain/catalog';
import { ATTACK_TARGET, attackPace } from '@/domain/challenges/attack';
import { attackForm } from '@/domain/challenges/attackForm';
import type { MonthTheme } from '@/domain/challenges/themes';
import { addDays, type Day } from '@/domain/days';
import { checkForm } from '@/domain/forms';
import { problemText } from '@/i18n/phrases';
import { useNewLabel } from '../../shared/catalog/useNewLabel';
import { DayField } from '../../shared/fields/DayField';
import { useFeatures } from '../../shared/hooks/useApp';
import { useLeaveGuard } from '../../shared/hooks/useLeaveGuard';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { categoryChoices } from '../../shared/logging/choices';
import { Screen } from '../../shared/Screen';
import { useStartRun } from '../hooks/useRunActions';
import { countTiles, withColumns } from '../logic/runTiles';
import { StartButton } from './Intro';
import { RunHistory } from './RunHistory';

const USUAL_TARGET = '20';

/** How many days each choice allows, counting today. */
const SPANS = { noDeadline: null, inAWeek: 7, inAMonth: 30, onADate: null } as const;
type Span = keyof typeof SPANS;

interface Props {
  /** Given while another attack is running, to go back to it. */
  onCancel?(): void;
  onStarted(): void;
  /** A month's theme whose own category is gone. */
  theme?: MonthTheme;
}

export function AttackPlanner({ onCancel, onStarted, theme }: Props) {
  const { holdSummaries } = useFeatures();
  const catalog = useCatalog();
  const today = useToday();
  const start = useStartRun('categoryAttack');
  const scroll = useRef<ScrollView>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const newCategory = useNewLabel('category', setChosenId);
  const first = { target: String(theme?.target ?? USUAL_TARGET), date: theme?.deadline ?? '' };
  const [target, setTarget] = useState(first.target);
  const [span, setSpan] = useState<Span>(theme ? 'onADate' : 'noDeadline');
  const [date, setDate] = useState<Day>(first.date);
  const [tried, setTried] = useState(false);

  useLeaveGuard(target !== first.target || date !== first.date);
  const inUse =
    useInView() && (chosenId !== null || target !== USUAL_TARGET || span !== 'noDeadline');
  useEffect(() => (inUse ? holdSummaries() : undefined), [holdSummaries, inUse]);

  const days = SPANS[span];
  const deadline = span === 'onADate' ? date : days && addDays(today, days - 1);
  const category = categoryOf(catalog, chosenId);
  const categoryId = category?.id ?? '';
  const checked = checkForm(attackForm(today), { categoryId, target, deadline });
  const problems = tried && !checked.ok ? checked.problems : {};
  const pace =
    checked.ok && deadline ? attackPace(checked.value.target, today, deadline) : undefined;

  function submit() {
    setTried(true);
    if (checked.ok) {
      return start((app, replacing) => startAttack(app, checked.value, replacing), onStarted);
    }
    if (checked.problems.categoryId) scroll.current?.scrollTo({ y: 0 });
    else scroll.current?.scrollToEnd();
  }

  return (
    <Screen
      title={t('challenges.names.categoryAttack')}
      scrollRef={scroll}
      footer={<StartButton onPress={submit} />}
    >
      <Typography tone="muted">{t('challenges.attack.pitch')}</Typography>
      <ChoiceField
        label={t('common.category')}
        error={problems.categoryId && t('challenges.attack.chooseCategory')}
        choices={categoryChoices(catalog).filter(({ value }) => value !== null)}
        value={categoryId}
        onChange={setChosenId}
      >
        <Chip icon="add" label={t('challenges.attack.manage')} onPress={newCategory.start} />
      </ChoiceField>
      {newCategory.dialog}
      <CountField
        testID="attack-target"
        label={t('challenges.attack.target')}
        hint={t('challenges.attack.targetHint', ATTACK_TARGET)}
        error={problemText(problems.target)}
        value={target}
        onChange={setTarget}
        {...ATTACK_TARGET}
      />
      <ChoiceField
        label={t('challenges.attack.deadline')}
        choices={(Object.keys(SPANS) as Span[]).map((value) => ({
          value,
          label: t(`challenges.attack.${value}`),
        }))}
        value={span}
        onChange={setSpan}
      />
      {span === 'onADate' && (
        <DayField
          testID="attack-deadline"
          label={t('challenges.attack.lastDay')}
          error={problemText(problems.deadline)}
          min={today}
          value={date}
          onChange={setDate}
        />
      )}
      {pace && (
        <Typography kind="label">{t('challenges.attack.plan', { count: pace.perDay })}</Typography>
      )}
      {checked.ok && (
        <Card>
          <Heading
            inCard
            title={t('challenges.attack.toWin')}
            aside={t('challenges.attack.tiles', { count: checked.value.target })}
          />
          <Tiles {...withColumns(countTiles(checked.value.target, 0, 0, category?.color))} />
        </Card>
      )}
      {!problems.target && !problems.deadline && <RunHistory type="categoryAttack" />}
      {onCancel && (
        <Button variant="plain" label={t('challenges.attack.backToCurrent')} onPress={onCancel} />
      )}
    </Screen>
  );
}
