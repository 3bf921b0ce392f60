import i18next from 'i18next';
import * as v from 'valibot';
import { create } from 'zustand';

import { newId } from '@/device/ids';
import { NameSchema } from '@/i18n/plainText';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Item } from '@/storage/collection';
import { IsoDate } from '@/storage/format';
import { lessons, type StoredLesson } from '@/storage/lessons';
import { reportProblem } from '@/storage/problems';
import type { Language } from '@/storage/settings';

import { inOwnWords, LanguageSchema, type Lesson, MAX_STEPS, type Step, StepSchema } from './lesson';
import { outlineOf } from './lessonLink';
import { textOf } from './words';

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

/** Throws for a step that its tool would refuse. */
const checked = (lesson: unknown) => v.parse(KeptLessonSchema, lesson) as KeptLesson & StoredLesson;

const usable = new WeakMap<StoredLesson, KeptLesson[]>();

/** A lesson from a backup or another version may hold settings that no tool here allows. It is kept, and not shown. */
function ifUsable(lesson: StoredLesson): KeptLesson[] {
  if (!usable.has(lesson)) {
    const { success, output } = v.safeParse(KeptLessonSchema, lesson);
    if (!success) reportProblem({ kind: 'unreadable', name: `lesson/${lesson.id}` });
    usable.set(lesson, success ? [output] : []);
  }
  return usable.get(lesson)!;
}

const usableNow = () => ({ items: lessons.use.getState().items?.flatMap(ifUsable) ?? null });

export const keptLessons = { use: create(usableNow), load: lessons.load, remove: lessons.remove };
lessons.use.subscribe(() => keptLessons.use.setState(usableNow()));

export const useKeptLesson = (id: string | undefined): KeptLesson | undefined =>
  keptLessons.use(({ items }) => items?.find((lesson) => lesson.id === id));

/** Built-in words become the teacher's own, in the current language. */
const asOwn = ({ name, steps, language }: Lesson) =>
  checked({
    id: newId(),
    createdAt: new Date().toISOString(),
    name: textOf(name),
    language: language ?? (i18next.language as Language),
    steps: steps.map((step) => ({ ...inOwnWords(step), id: newId() })),
  });

/** Stores a lesson with no steps, and resolves to its id. */
export async function startLesson(name: string): Promise<string> {
  const lesson = asOwn({ name, steps: [] });
  await lessons.add(lesson);
  return lesson.id;
}

/** Resolves to the id of a stored copy. One is made only if none is there unchanged, in this tab or another. */
export function keepCopy(lesson: Lesson, geometry: ScreenGeometry): Promise<string> {
  const contentOf = (kept: KeptLesson) => JSON.stringify(outlineOf(kept, geometry));
  return lessons.whileWriting('copy', async () => {
    const copy = asOwn(lesson);
    const namesakes = (await lessons.readAll()).flatMap(ifUsable).filter(({ name }) => name === copy.name);
    const same = namesakes.find((kept) => contentOf(kept) === contentOf(copy));
    if (!same) await lessons.add(copy);
    return (same ?? copy).id;
  });
}

/** `change` is given the lesson as it is stored at that moment, and may be called twice. A deleted lesson stays deleted. */
export async function changeLesson(id: string, change: (lesson: KeptLesson) => Partial<KeptLesson>): Promise<void> {
  await lessons.update(id, (stored) => checked({ ...stored, ...change(checked(stored)) }));
}

/** A step that another tab has removed meanwhile is added again, so that the work on it is not lost. */
export const withStepSaved = (steps: KeptStep[], saved: KeptStep): KeptStep[] =>
  steps.some(({ id }) => id === saved.id) ? steps.map((old) => (old.id === saved.id ? saved : old)) : [...steps, saved];

export function withStepMoved(steps: KeptStep[], stepId: string, by: 1 | -1): KeptStep[] {
  const from = steps.findIndex(({ id }) => id === stepId);
  // Another tab may have deleted it.
  const neighbour = from >= 0 && steps[from + by];
  return neighbour ? steps.map((step, i) => (i === from ? neighbour : i === from + by ? steps[from] : step)) : steps;
}
