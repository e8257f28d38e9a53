import type { Answers, Question, Topic, Value } from './plan.types';

export const choicesOf = <const V>(...values: V[]) => values.map((value) => ({ value }));

/** Lists a question, and returns its answer or else its suggestion. */
export type Ask = <V extends Value>(question: Question<V>) => V | undefined;

export function answerTo<V>({ topic, part }: Question<V>, answers: Answers) {
  const given = answers[topic];
  if (part === undefined) return given as V | undefined;
  return Object.hasOwn(Object(given), part) ? (given as Record<string, V>)[part] : undefined;
}

export const answering = ({ topic, part }: Question, value: Value): Answers => ({
  [topic]: part === undefined ? value : { [part]: value },
});

/** Later answers over earlier ones, part by part. */
export function withAnswers(answers: Answers, later: Answers): Answers {
  const merged = Object.entries(later).map(([topic, value]: [string, unknown]) => [
    topic,
    typeof value === 'object' ? { ...(answers[topic as Topic] as object), ...value } : value,
  ]);
  return { ...answers, ...(Object.fromEntries(merged) as Answers) };
}
