import i18next from 'i18next';
import * as v from 'valibot';

import { newId } from '@/device/ids';
import { createQueue } from '@/device/queue';
import { createCollection, type Item } from '@/storage/collection';
import { IsoDate } from '@/storage/rows';
import type { Language } from '@/storage/settings';

import { LanguageSchema, type Lesson, MAX_STEPS, NameSchema, type Step, StepSchema, textOf } from './lesson';

export type KeptStep = Step<string> & { id: string };

export interface KeptLesson extends Item, Lesson<string> {
  language: Language;
  steps: KeptStep[];
}

const KeptLessonSchema = v.object({
  id: v.string(),
  createdAt: IsoDate,
  name: NameSchema,
  language: LanguageSchema,
  steps: v.pipe(v.array(v.intersect([v.object({ id: v.string() }), StepSchema])), v.maxLength(MAX_STEPS)),
});

export const keptLessons = createCollection<KeptLesson>('lesson', KeptLessonSchema);

export const useKeptLesson = (id: string | undefined): KeptLesson | undefined =>
  keptLessons.use(({ items }) => items?.find((lesson) => lesson.id === id));

/** Stores a new lesson, and resolves to its id. Built-in words become the teacher's own, in the current language. */
export async function keepLesson({ name, steps, language }: Lesson): Promise<string> {
  const id = newId();
  await keptLessons.put({
    id,
    createdAt: new Date().toISOString(),
    name: textOf(name),
    language: language ?? (i18next.language as Language),
    steps: steps.map((step) => ({ ...step, id: newId(), instruction: textOf(step.instruction) })),
  });
  return id;
}

const inTurn = createQueue();

/** Changes wait their turn, so that each of several quick taps works on the result of the one before. */
export function changeLesson(id: string, change: (lesson: KeptLesson) => Partial<KeptLesson>): Promise<void> {
  return inTurn(() => {
    const lesson = keptLessons.use.getState().items!.find((item) => item.id === id)!;
    return keptLessons.put({ ...lesson, ...change(lesson) });
  });
}

export function withStepMoved(steps: KeptStep[], stepId: string, by: 1 | -1): KeptStep[] {
  const from = steps.findIndex(({ id }) => id === stepId);
  const neighbour = steps[from + by];
  return neighbour ? steps.map((step, i) => (i === from ? neighbour : i === from + by ? steps[from] : step)) : steps;
}
