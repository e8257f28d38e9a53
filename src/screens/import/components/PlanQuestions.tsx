import { t } from 'i18next';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { checkForm, dayUpTo } from '@/domain/forms';
import type { Question } from '@/domain/spreadsheet/plan.types';
import { answering, answerTo } from '@/domain/spreadsheet/questions';
import { problemText } from '@/i18n/phrases';
import { choiceText, questionText } from '@/i18n/spreadsheetPhrases';
import { space } from '@/theme';
import { DayField } from '../../shared/fields/DayField';
import { useToday } from '../../shared/hooks/useLiveState';
import { FirstFew } from './FirstFew';
import type { AnswerProps } from './types';

/** A file can have hundreds of these, and each has a suggestion. */
const isAboutCell = ({ topic }: Question) => topic === 'outcomes' || topic === 'only';

/** Whatever the file leaves open. */
export function PlanQuestions({ plan: { questions, list }, answers, onAnswer }: AnswerProps) {
  const today = useToday();
  const day = answers.undatedDay ?? list?.day ?? '';
  const checked = checkForm(z.object({ day: dayUpTo(today) }), { day });

  function render(question: Question) {
    const value = answerTo(question, answers) ?? question.answer ?? question.suggestion;
    const counted = value === 'startingCount';
    return (
      <Fragment key={`${question.topic} ${question.part}`}>
        <ChoiceField
          label={questionText(question)}
          hint={counted ? t('spreadsheet.startingCountHint') : undefined}
          choices={question.choices.map((one) => ({ value: one.value, label: choiceText(one) }))}
          value={value}
          onChange={(chosen) => onAnswer(answering(question, chosen))}
        />
        {(counted || value === 'day') && (
          <DayField
            testID="import-day"
            label={t(counted ? 'spreadsheet.began' : 'common.date')}
            value={day}
            max={today}
            error={checked.ok ? undefined : problemText(checked.problems.day)}
            onChange={(undatedDay) => onAnswer({ undatedDay })}
          />
        )}
      </Fragment>
    );
  }

  if (questions.length === 0) return null;
  return (
    <Card testID="import-questions" style={styles.questions}>
      {questions.filter((one) => !isAboutCell(one)).map(render)}
      <FirstFew list={questions.filter(isAboutCell)} first={8} render={render} />
    </Card>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.lg } });
