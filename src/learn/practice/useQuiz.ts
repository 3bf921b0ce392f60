import { useState } from 'react';

import type { Generator } from './questions';

export interface Quiz<Q extends { answer: unknown }> {
  question: Q;
  /** Null until the student has answered. */
  given: Q['answer'] | null;
  /** The score of this round. It lives in memory only. */
  score: { right: number; answered: number };
  answer(given: Q['answer']): void;
  next(): void;
}

/** An endless run of questions, each of which takes one answer. */
export function useQuiz<Q extends { answer: unknown }>(generate: Generator<Q>): Quiz<Q> {
  const [question, setQuestion] = useState(() => generate(Math.random));
  const [given, setGiven] = useState<Q['answer'] | null>(null);
  const [score, setScore] = useState({ right: 0, answered: 0 });
  return {
    question,
    given,
    score,
    answer(value) {
      if (given !== null) return;
      setGiven(value);
      setScore({ right: score.right + Number(value === question.answer), answered: score.answered + 1 });
    },
    next() {
      setQuestion(generate(Math.random, question));
      setGiven(null);
    },
  };
}
