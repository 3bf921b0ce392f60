import type { Eye } from '@/optics/eye';

import { AT_EASE, type Direction, type Inputs } from './inputs';

/** The sign of each eye's own side in `rightDeg`, and so of its abduction. */
export const OUTWARD = { R: 1, L: -1 } as const;

/** A direction in the head. Right is the patient's own. */
export interface Gaze {
  rightDeg: number;
  upDeg: number;
}

export interface EyePose extends Gaze {
  /** The top of the eye rolls towards the nose. */
  intorsionDeg: number;
  /** Each lid's margin, above the place of the pupil's centre in straight gaze. They meet when the eye is shut. */
  lidMm: number;
  lowerLidMm: number;
  /** How far the globe has sunk into the orbit. */
  retractionMm: number;
  /** The mean diameter. */
  pupilMm: number;
  /** How far the palsied sector of the iris, up and towards the temple, stands back from a round pupil's edge. */
  sectorMm: number;
  /** The way that its nystagmus beats. */
  beat: Direction | null;
  /** The way that they are looking, if no effort can take this eye so far. */
  limited: Direction | null;
}

export interface Head {
  tiltDeg: number;
  turnDeg: number;
  chinDeg: number;
}

/** What the gaze is doing. `slow` and `quick` are the phases of any nystagmus. */
export type Movement =
  | 'fixation'
  | 'latency'
  | 'saccade'
  | 'undershoot'
  | 'overshoot'
  | 'correction'
  | 'squareWave'
  | 'pursuit'
  | 'catchUp'
  | 'slow'
  | 'quick';

/** Where the light reflex has got to. */
export type Reflex = 'dark' | 'latency' | 'constriction' | 'constricted' | 'redilation';

/** The patient at one moment. */
export interface Pose extends Record<Eye, EyePose> {
  seconds: number;
  /** From 0 to 1, when both eyes are shut. The lids' heights leave it out, so that they can be measured. */
  blink: number;
  head: Head;
  /** The eye that holds the target, and null when neither can. */
  fixing: Eye | null;
  /** Where each eye sees the target, from the centre of its own sight. Null for an eye that does not see it. */
  images: Record<Eye, Gaze | null>;
  movement: Movement;
  reflex: Reflex;
  /** What the examiner was doing. */
  inputs: Inputs;
}

export const LID_MM = 4.3;
export const LOWER_LID_MM = -5.3;

const STRAIGHT: EyePose = {
  rightDeg: 0,
  upDeg: 0,
  intorsionDeg: 0,
  lidMm: LID_MM,
  lowerLidMm: LOWER_LID_MM,
  retractionMm: 0,
  pupilMm: 3,
  sectorMm: 0,
  beat: null,
  limited: null,
};

/** A healthy patient who looks straight ahead. */
export const AT_REST: Pose = {
  seconds: 0,
  R: STRAIGHT,
  L: STRAIGHT,
  blink: 0,
  head: { tiltDeg: 0, turnDeg: 0, chinDeg: 0 },
  fixing: 'R',
  images: { R: { rightDeg: 0, upDeg: 0 }, L: { rightDeg: 0, upDeg: 0 } },
  movement: 'fixation',
  reflex: 'dark',
  inputs: AT_EASE,
};

export function degreesApart(a: Gaze, b: Gaze): number {
  'worklet';
  return Math.hypot(a.rightDeg - b.rightDeg, a.upDeg - b.upDeg);
}

/** The nearest of the four directions. */
export function directionOf(right: number, up: number): Direction {
  'worklet';
  if (Math.abs(right) >= Math.abs(up)) return right > 0 ? 'R' : 'L';
  return up > 0 ? 'U' : 'D';
}
