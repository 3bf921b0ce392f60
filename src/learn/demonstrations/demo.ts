import type { Key } from '@/i18n/language';
import type english from '@/i18n/locales/en.json';
import type { Scene } from '@/stimulus/scene';

import type { Eye, Pose } from '../physiology/old/pose';

export type Phase = keyof typeof english.model.phase;

export interface DemoFrame extends Pose {
  phase: Phase;
  title: Key;
}

/** One examination as the model eyes answer it. */
export interface Demo {
  /** In the order in which they come. */
  phases: Phase[];
  /** A worklet. */
  momentAt(seconds: number): DemoFrame;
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
