import type { Point } from '@/optics/geometry';

import type { Eye } from './pose';

/** The cranial nerve of each muscle. */
export const NERVES = {
  lateralRectus: 'VI',
  medialRectus: 'III',
  superiorRectus: 'III',
  inferiorRectus: 'III',
  superiorOblique: 'IV',
  inferiorOblique: 'III',
} as const;

export type Muscle = keyof typeof NERVES;

export const MUSCLES = Object.keys(NERVES) as Muscle[];

/** Rows are up, level and down. Columns are towards the nose, straight and towards the temple. */
const ACTING: Muscle[][][] = [
  [['inferiorOblique'], ['superiorRectus', 'inferiorOblique'], ['superiorRectus']],
  [['medialRectus'], [], ['lateralRectus']],
  [['superiorOblique'], ['inferiorRectus', 'superiorOblique'], ['inferiorRectus']],
];

/** The muscles that hold one eye in one of the nine positions. +x is their right, and +y is down. */
export function actingMuscles({ x, y }: Point, eye: Eye): Muscle[] {
  return ACTING[y + 1][(eye === 'right' ? x : -x) + 1];
}
