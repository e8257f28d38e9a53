import type { Preview } from '@/application/spreadsheet/importer';
import type { Answers } from '@/domain/spreadsheet/plan.types';
import { ColumnList } from './ColumnList';
import { LeftOutRows } from './LeftOutRows';
import { PlanQuestions } from './PlanQuestions';
import { PlanResult } from './PlanResult';

export function PlanPreview(props: Preview & { onAnswer(changes: Answers): void }) {
  const { fileName, plan, answers, onAnswer } = props;
  return (
    <>
      <PlanResult fileName={fileName} plan={plan} />
      <PlanQuestions plan={plan} answers={answers} onAnswer={onAnswer} />
      <ColumnList plan={plan} answers={answers} onAnswer={onAnswer} />
      <LeftOutRows rows={plan.leftOut} />
    </>
  );
}
