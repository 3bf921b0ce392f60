import { type Eye, EYES } from '@/optics/eye';

import type { Inputs } from '../physiology/inputs';
import type { Lesion } from '../physiology/lesions';
import { settledPose } from '../physiology/patient';

/** A lid that is lower than this hides part of a small pupil. */
const CLEAR_MM = 1;

/** The eyes that cannot be examined until their lid is lifted. */
export function droopingLids(lesions: readonly Lesion[]): Eye[] {
  const pose = settledPose(lesions);
  return EYES.filter((eye) => pose[eye].lidMm < CLEAR_MM);
}

export function liftOf(lifted: (eye: Eye) => boolean): Inputs['lift'] {
  if (lifted('R')) return lifted('L') ? 'both' : 'R';
  return lifted('L') ? 'L' : null;
}
