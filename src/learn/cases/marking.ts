import type { Eye } from '@/optics/eye';

import { type ConditionId, CONDITIONS, tellingTest } from '../physiology/conditions';
import type { Technique, TellingTest } from '../physiology/tellingTests';
import { type Clue, PRESENTATIONS } from './differentials';
import { type Deed, notDone } from './examined';
import type { Case } from './round';

export interface Answer {
  clues: Clue[];
  /** Null is healthy. */
  id: ConditionId | null;
  side: Eye | null;
  done: Deed[];
}

export interface Marks {
  correct: boolean;
  found: Clue[];
  missed: Clue[];
  absent: Clue[];
  notDone: Technique[];
  /** The test to look at again. */
  test: TellingTest;
}

export const hasSide = (id: ConditionId | null): boolean =>
  id !== null && !CONDITIONS[id].symmetric && !PRESENTATIONS[id].sideless;

export function isCorrect({ truth }: Case, { id, side }: Answer): boolean {
  return id === (truth?.id ?? null) && (!hasSide(id) || side === truth?.side);
}

export function mark(patient: Case, answer: Answer): Marks {
  const { truth, among } = patient;
  const { shows, may = [] } = truth ? PRESENTATIONS[truth.id] : { shows: [] as Clue[] };
  // A healthy patient is shown not to have what was named, and is known to be healthy only by ruling out all.
  const test = truth ? tellingTest(truth.id, truth.side) : tellingTest(answer.id ?? among[0], answer.side ?? 'R');
  const needed = truth ? [test] : among.flatMap((id) => [tellingTest(id, 'R'), tellingTest(id, 'L')]);
  return {
    correct: isCorrect(patient, answer),
    found: answer.clues.filter((clue) => shows.includes(clue)),
    missed: shows.filter((clue) => !answer.clues.includes(clue)),
    absent: answer.clues.filter((clue) => !shows.includes(clue) && !may.includes(clue)),
    notDone: [...new Set(needed.flatMap((each) => notDone(each, answer.done)))],
    test,
  };
}
