import type { Key } from '@/i18n/language';
import type english from '@/i18n/locales/en.json';
import type { Eye } from '@/optics/eye';
import type { Scene } from '@/stimulus/scene';

import type { InputsAt } from '../physiology/inputs';
import type { Movement, Pose, Reflex } from '../physiology/pose';

export type Phase = keyof typeof english.model.phase;

/** Each eye's word in the catalogues' keys. */
export const SIDE_WORDS = { R: 'right', L: 'left' } as const;

/** What is shown with a pose. */
export interface DemoFrame {
  phase: Movement | Reflex;
  title: Key;
  torchX?: number | null;
}

/** One examination as the model eyes answer it. */
export interface Demo {
  /** In the order in which they come. */
  phases: Phase[];
  inputsAt: InputsAt;
  /** A worklet. */
  momentOf(pose: Pose): DemoFrame;
  /** What is written under each eye while this title shows. */
  notes?(title: Key, eye: Eye): string[];
  /** The stimulus on a square of this size. */
  scene?(sidePx: number): Scene;
  /** How long each position lasts, where one can step between them. */
  stepS?: number;
}

/** The examinations, each with the tool whose settings it follows. */
export const DEMOS = {
  optokinetic: { tool: 'optokinetic', name: 'optokinetic.name' },
  pursuit: { tool: 'target', name: 'target.pursuit' },
  saccade: { tool: 'target', name: 'target.saccade' },
  gaze: { tool: 'gaze', name: 'gaze.name' },
  pupils: { tool: 'reflex', name: 'model.pupils' },
} as const;

export type DemoId = keyof typeof DEMOS;

export const DEMO_IDS = Object.keys(DEMOS) as DemoId[];
