import { createStore, type StoreApi } from 'zustand';

import { createExaminer, type Examiner } from './examiner';
import type { Help } from './PatientView';
import type { SetUp } from './setUp';

interface State extends SetUp {
  examiner: Examiner;
  help: Help[];
  /** Whether the projector shows any words. It is kept, so that going back to it gives no answer away. */
  words: boolean;
}

/** Where a teacher has got to. The page and its presentation show the same one, so neither loses what the other did. */
export type Place = StoreApi<State>;

export const createPlace = ({ lesions, face }: SetUp): Place =>
  createStore<State>(() => ({ lesions, face, examiner: createExaminer(), help: [], words: true }));

/** The place that was last sent to the projector. */
export const presented = createStore<{ place: Place | null }>(() => ({ place: null }));
