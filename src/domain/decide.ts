/** In the order that a saved decision holds their answers. */
export const QUESTIONS = ['used', 'buyAgain', 'duplicate', 'fits'] as const;
export type Question = (typeof QUESTIONS)[number];

/** The answer to each question that is a signal to let go. */
const SIGNAL: Record<Question, boolean> = {
  used: false,
  buyAgain: false,
  duplicate: true,
  fits: false,
};

const SIGNALS_TO_LET_GO = 2;

export type Leaning = 'letGo' | 'keep';

export interface Advice {
  suggestion: Leaning;
  signals: number;
  /** What each answer says, with those that support the suggestion first. */
  reasons: { question: Question; leaning: Leaning }[];
}

export function advise(answers: readonly boolean[]): Advice {
  const reasons: Advice['reasons'] = QUESTIONS.map((question, index) => ({
    question,
    leaning: answers[index] === SIGNAL[question] ? 'letGo' : 'keep',
  }));
  const signals = reasons.filter(({ leaning }) => leaning === 'letGo').length;
  const suggestion = signals >= SIGNALS_TO_LET_GO ? 'letGo' : 'keep';
  return {
    suggestion,
    signals,
    reasons: [
      ...reasons.filter(({ leaning }) => leaning === suggestion),
      ...reasons.filter(({ leaning }) => leaning !== suggestion),
    ],
  };
}

/** A logged item has one decision at most, on every device. Ids are up to 100 characters long. */
export const keepIdOf = (itemId: string) => `keep-${itemId.slice(-95)}`;

export const belongsToItem = (keepId: string) => keepId.startsWith(keepIdOf(''));
