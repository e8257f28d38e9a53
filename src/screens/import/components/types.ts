import type { Answers, Plan } from '@/domain/spreadsheet/plan.types';

/** For a part of the preview that the user can change. */
export interface AnswerProps {
  plan: Plan;
  answers: Answers;
  onAnswer(changes: Answers): void;
}
