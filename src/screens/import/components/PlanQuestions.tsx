import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { type Choice, ChoiceField } from '@/components/common/ChoiceField';
import { Heading } from '@/components/common/Heading';
import { OUTCOMES } from '@/domain/outcomes';
import type { Answers } from '@/domain/spreadsheet/plan.types';
import { decimalText, monthChoices, orderText, shortCell } from '@/i18n/spreadsheetPhrases';
import { space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { FirstFew } from './FirstFew';
import type { AnswerProps } from './types';
import { UndatedQuestion } from './UndatedQuestion';

const YEARS_OFFERED = 6;

const either = (no: string, yes: string) => [
  { value: false, label: no },
  { value: true, label: yes },
];

/** Whatever the file leaves open. */
export function PlanQuestions({ plan, answers, onAnswer }: AnswerProps) {
  const thisYear = Number(useToday().slice(0, 4));
  const { worksheet, months, order, year, decimal, outcomes } = plan.questions;
  const [skip, add] = [t('spreadsheet.ask.skip'), t('spreadsheet.ask.addAnyway')];

  const ask = <K extends keyof Answers>(
    key: K,
    label: string,
    choices: Choice<Answers[K]>[],
    fallback?: Answers[K],
  ) => (
    <ChoiceField
      key={key}
      label={label}
      choices={choices}
      value={answers[key] ?? fallback}
      onChange={(value) => onAnswer({ [key]: value })}
    />
  );

  const questions = [
    worksheet &&
      ask('worksheet', t('spreadsheet.ask.sheet'), [
        ...worksheet.choices.map(({ index, name }) => ({ value: index, label: name })),
        ...(worksheet.all
          ? [{ value: 'all' as const, label: t('spreadsheet.ask.allSheets') }]
          : []),
      ]),
    months && ask('months', t('spreadsheet.ask.months', months), monthChoices(months)),
    order &&
      ask(
        'order',
        t('spreadsheet.ask.order', { example: order.example }),
        order.choices.map((choice) => ({ value: choice.order, label: orderText(choice) })),
      ),
    year &&
      ask(
        'year',
        t('spreadsheet.ask.year', year),
        Array.from({ length: YEARS_OFFERED }, (_, ago) => ({
          value: thisYear - ago,
          label: `${thisYear - ago}`,
        })),
      ),
    decimal &&
      ask(
        'decimal',
        t('spreadsheet.ask.decimal', decimal),
        (['.', ','] as const).map((value) => ({
          value,
          label: decimalText(decimal.example, value),
        })),
      ),
    plan.undated.things > 0 && <UndatedQuestion key="undated" {...{ plan, answers, onAnswer }} />,
    plan.bareDates > 0 &&
      ask(
        'countBareDates',
        t('spreadsheet.ask.bareDates', { count: plan.bareDates }),
        either(skip, t('spreadsheet.ask.countAsOne')),
        false,
      ),
    plan.equalRows > 0 &&
      ask(
        'addEqual',
        t('spreadsheet.ask.equal', { count: plan.equalRows }),
        either(skip, add),
        false,
      ),
    plan.editedRows > 0 &&
      ask(
        'skipEdited',
        t('spreadsheet.ask.edited', { count: plan.editedRows }),
        either(add, skip),
        false,
      ),
    outcomes.length > 0 && (
      <FirstFew
        key="outcomes"
        list={outcomes}
        first={8}
        render={({ key, text, outcome }) => (
          <ChoiceField
            key={key}
            label={t('spreadsheet.ask.outcome', { text: shortCell(text) })}
            choices={OUTCOMES.map((value) => ({ value, label: t(`outcomes.${value}`) }))}
            value={outcome}
            onChange={(value) => onAnswer({ outcomes: { ...answers.outcomes, [key]: value } })}
          />
        )}
      />
    ),
  ];
  if (!questions.some(Boolean)) return null;
  return (
    <>
      <Heading title={t('spreadsheet.ask.heading')} />
      <Card testID="import-questions" style={styles.questions}>
        {questions}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.lg } });
