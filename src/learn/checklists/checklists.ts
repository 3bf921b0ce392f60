import { t } from 'i18next';

import type { Key } from '@/i18n/language';
import type english from '@/i18n/locales/en.json';

export type StepId = keyof typeof english.checklist.step;
export type ExamId = keyof typeof english.checklist.model;

interface Checklist {
  name: Key;
  allowedS: number;
  steps: StepId[];
}

const station = (name: Key, minutes: number, steps: StepId[]): Checklist => ({
  name,
  allowedS: 60 * minutes,
  steps: ['introduces', ...steps, 'thanks', 'presents'],
});

/** The examinations as exams set them. A step is something that the examiner does, and never a finding. */
export const CHECKLISTS: Record<ExamId, Checklist> = {
  movements: station('checklist.exam.movements', 5, [
    'level',
    'inspects',
    'headStill',
    'double',
    'positions',
    'lids',
    'pursuit',
    'saccades',
    'convergence',
  ]),
  pupils: station('checklist.exam.pupils', 5, ['far', 'sizes', 'direct', 'consensual', 'swings', 'near']),
  cover: station('card.cover.name', 4, [
    'level',
    'inspects',
    'detailed',
    'covers',
    'uncovers',
    'alternates',
    'distances',
  ]),
  optokinetic: station('optokinetic.name', 3, ['flicker', 'seesEyes', 'counts', 'directions', 'names']),
  amsler: station('amsler.name', 4, ['glasses', 'oneEye', 'dot', 'asks', 'draws']),
};

export const EXAM_IDS = Object.keys(CHECKLISTS) as ExamId[];

export const nameOfExam = (id: ExamId): string => t(CHECKLISTS[id].name);

/** What one student has written of another. It is never stored. */
export interface Marks {
  done: StepId[];
  student: string;
  marker: string;
  feedback: string;
}

export const NO_MARKS: Marks = { done: [], student: '', marker: '', feedback: '' };

export const isBlank = ({ done, student, marker, feedback }: Marks): boolean =>
  done.length === 0 && `${student}${marker}${feedback}`.trim() === '';
