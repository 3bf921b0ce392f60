import type { ReactNode } from 'react';

import { useParams } from '@/ui/navigation';

import { BeatExercise } from './BeatExercise';
import { MuscleExercise } from './MuscleExercise';
import { RhythmExercise } from './RhythmExercise';
import { SizeExercise } from './SizeExercise';

export const EXERCISES = { size: SizeExercise, beat: BeatExercise, muscles: MuscleExercise, rhythm: RhythmExercise };
export type ExerciseId = keyof typeof EXERCISES;

export function PracticeScreen(): ReactNode {
  const Chosen = EXERCISES[useParams<'practice'>().exercise];
  return <Chosen />;
}
