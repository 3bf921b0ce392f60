// The head in the examiner's hands, and the reflexes with which the inner ears answer its movement.
import { DEGREE } from '@/optics/angles';
import { clamp } from '@/optics/geometry';

import { ease } from './dynamics';
import type { Inputs } from './inputs';
import type { Harm } from './lesions';
import type { Gaze, Head } from './pose';

const FOLLOWING_S = 0.1;
/** The counter-roll at a held tilt of 90°. */
const HELD_ROLL_DEG = 7;
/** The further gain while the head tilts, and how soon its effect fades. */
const MOVING_ROLL_GAIN = 0.45;
const MOVING_ROLL_S = 0.3;
const MAX_ROLL_DEG = 14;

export interface HeadState extends Head {
  /** How far the vestibulo-ocular reflex turned the gaze in the last step. */
  reflex: Gaze;
  movingRollDeg: number;
  /** The counter-roll, as the eyes' tops roll to the right. */
  rollDeg: number;
}

export function createHead({ tiltDeg, turnDeg, chinDeg }: Inputs): HeadState {
  'worklet';
  return { tiltDeg, turnDeg, chinDeg, reflex: { rightDeg: 0, upDeg: 0 }, movingRollDeg: 0, rollDeg: 0 };
}

export function moveHead(head: HeadState, harm: Harm, inputs: Inputs, stepS: number): void {
  'worklet';
  const part = 1 - Math.exp(-stepS / FOLLOWING_S);
  const turnedDeg = part * (inputs.turnDeg - head.turnDeg);
  const raisedDeg = part * (inputs.chinDeg - head.chinDeg);
  const tiltedDeg = part * (inputs.tiltDeg - head.tiltDeg);
  head.turnDeg += turnedDeg;
  head.chinDeg += raisedDeg;
  head.tiltDeg += tiltedDeg;

  const right = harm.R.vestibular;
  const left = harm.L.vestibular;
  const both = 1 - (right + left) / 2;
  // A turn excites the ear that it goes towards. The other, by falling quiet, can give only part of the reflex.
  const turnGain = 1 - 0.7 * (turnedDeg > 0 ? right : left) - 0.3 * right * left;
  head.reflex.rightDeg = -turnGain * turnedDeg;
  head.reflex.upDeg = -both * raisedDeg;
  head.movingRollDeg = ease(head.movingRollDeg + MOVING_ROLL_GAIN * tiltedDeg, 0, MOVING_ROLL_S, stepS);
  const rollDeg = HELD_ROLL_DEG * Math.sin(head.tiltDeg * DEGREE) + head.movingRollDeg;
  head.rollDeg = -both * clamp(rollDeg, -MAX_ROLL_DEG, MAX_ROLL_DEG);
}
