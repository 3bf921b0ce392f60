// How a patient looks, and what they see, at a moment between two steps.
import { type Eye, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { convergenceDeg } from './convergence';
import { mix, STEP_S } from './dynamics';
import { blinkAt } from './lids';
import type { Patient } from './patient';
import { type EyePose, type Gaze, type Movement, OUTWARD, type Pose } from './pose';
import { targetOf } from './tracking';

function between(from: EyePose, to: EyePose, part: number): EyePose {
  'worklet';
  return {
    rightDeg: mix(from.rightDeg, to.rightDeg, part),
    upDeg: mix(from.upDeg, to.upDeg, part),
    intorsionDeg: mix(from.intorsionDeg, to.intorsionDeg, part),
    lidMm: mix(from.lidMm, to.lidMm, part),
    lowerLidMm: mix(from.lowerLidMm, to.lowerLidMm, part),
    retractionMm: mix(from.retractionMm, to.retractionMm, part),
    pupilMm: mix(from.pupilMm, to.pupilMm, part),
    sectorMm: to.sectorMm,
    beat: to.beat,
    limited: to.limited,
  };
}

function movementOf({ tracking, nystagmus, oscillations }: Patient): Movement {
  'worklet';
  if (tracking.movement !== 'fixation') return tracking.movement;
  if (oscillations.squareWave) return 'squareWave';
  if (nystagmus.beat) return nystagmus.sinceQuickS === 0 ? 'quick' : 'slow';
  if (Math.abs(oscillations.infantileDeg) > 0.7) return oscillations.quick ? 'quick' : 'slow';
  return 'fixation';
}

/** The brain ignores the turned eye of a childhood squint, so that eye has no image while the other fixes. */
function imageOf({ harm, sight, fixation, head, inputs }: Patient, eye: Eye, pose: EyePose): Gaze | null {
  'worklet';
  const squints = harm.R.convergentTone + harm.R.divergentTone + harm.L.convergentTone + harm.L.divergentTone > 0;
  if (sight[eye] === 0 || (squints && fixation.fixing === OTHER_EYE[eye])) return null;
  const { rightDeg, upDeg } = targetOf(inputs);
  const prism = fixation.prismDeg[eye];
  const ownRightDeg = rightDeg - head.turnDeg - OUTWARD[eye] * convergenceDeg(inputs.distanceCm);
  return {
    rightDeg: ownRightDeg + prism.rightDeg - pose.rightDeg,
    upDeg: upDeg - head.chinDeg + prism.upDeg - pose.upDeg,
  };
}

export function poseOf(patient: Patient, seconds: number): Pose {
  'worklet';
  const { before, now, head } = patient;
  const part = clamp(seconds / STEP_S - patient.steps + 1, 0, 1);
  const R = between(before.R, now.R, part);
  const L = between(before.L, now.L, part);
  return {
    seconds,
    R,
    L,
    blink: patient.shown.running ? blinkAt(seconds) : 0,
    head: { tiltDeg: head.tiltDeg, turnDeg: head.turnDeg, chinDeg: head.chinDeg },
    fixing: patient.fixation.fixing,
    images: { R: imageOf(patient, 'R', R), L: imageOf(patient, 'L', L) },
    movement: movementOf(patient),
    reflex: patient.pupils.reflex,
    inputs: patient.inputs,
  };
}
