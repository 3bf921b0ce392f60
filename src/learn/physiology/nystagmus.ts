// Every slow drift of both eyes, whatever drives it, and the quick phases that undo it.
import { clamp } from '@/optics/geometry';

import type { Brainstem } from './brainstem';
import { ease, saccadeDurationS, saccadeProgress, STEP_S } from './dynamics';
import type { Direction, Inputs } from './inputs';
import type { Harm } from './lesions';
import { directionOf, type Gaze } from './pose';

const DRUM_GAIN = 0.8;
/** With three beats a second, this keeps a beat within 10°. */
const MAX_SLOW_DEG_S = 34;
const BEATS_S = { min: 2, max: 3 };
/** Beats come faster rather than grow past this. */
const USUAL_BEAT_DEG = 8;
/** Fixation holds the eyes against less than this. */
const LEAST_DRIFT_DEG_S = 0.5;
/** Without quick phases, the eyes are carried this far and stay there. */
const MAX_CARRIED_DEG = 15;

const VESTIBULAR_DEG_S = 7.5;
const DOWNBEAT_DEG_S = 4;
/** The share of its turn that a gaze which is not held loses in a second. */
const LEAK_S = 0.4;
const REBOUND = 0.4;
const REBOUND_S = 6;
const END_POINT_DEG = 40;

export interface Nystagmus {
  /** How far it has carried the gaze, and rolled the eyes' tops to the right. */
  offset: Gaze;
  rollDeg: number;
  /** The drift with which the brain has learnt to oppose a leak. */
  reboundDegS: number;
  atEndPointS: number;
  quick: (Gaze & { durationS: number; elapsedS: number }) | null;
  sinceQuickS: number;
  beat: Direction | null;
}

export function createNystagmus(): Nystagmus {
  'worklet';
  const offset = { rightDeg: 0, upDeg: 0 };
  return { offset, rollDeg: 0, reboundDegS: 0, atEndPointS: 0, quick: null, sinceQuickS: 1, beat: null };
}

/** Towards the weaker ear. It grows as they look the way of the beat, and as there is less to look at. */
function vestibularDegS({ R, L }: Harm, gaze: Gaze, inputs: Inputs, sees: boolean): number {
  'worklet';
  const imbalance = R.vestibular - L.vestibular;
  const alexander = clamp(1 - (Math.sign(imbalance) * gaze.rightDeg) / 50, 0.25, 1.75);
  const unfixed = inputs.room === 'dim' ? 1.3 : 1;
  return VESTIBULAR_DEG_S * imbalance * alexander * (sees ? unfixed : 2);
}

/** Towards the centre. A leak on one side shows most when they look to that side. */
function sidewaysLeakDegS(nystagmus: Nystagmus, { R, L }: Harm, { rightDeg }: Gaze): number {
  'worklet';
  const leak =
    rightDeg > 0 ? Math.max(R.gazeHolding, 0.7 * L.gazeHolding) : Math.max(L.gazeHolding, 0.7 * R.gazeHolding);
  const leakDegS = -LEAK_S * leak * rightDeg;
  nystagmus.reboundDegS = ease(nystagmus.reboundDegS, -REBOUND * leakDegS, REBOUND_S, STEP_S);
  nystagmus.atEndPointS = Math.abs(rightDeg) > END_POINT_DEG ? nystagmus.atEndPointS + STEP_S : 0;
  const endPointDegS = nystagmus.atEndPointS > 0 ? -2 * Math.sign(rightDeg) * Math.exp(-nystagmus.atEndPointS / 2) : 0;
  return leakDegS + nystagmus.reboundDegS + endPointDegS;
}

/** The two MLFs also carry the signal that holds an upward gaze. */
function verticalDegS({ R, L }: Harm, { rightDeg, upDeg }: Gaze): number {
  'worklet';
  const leak = 0.6 * Math.max(R.gazeHolding, L.gazeHolding, Math.min(R.mlf, L.mlf));
  const downbeat = R.flocculus * Math.max(0.25, 1 - upDeg / 40 + Math.abs(rightDeg) / 40);
  return DOWNBEAT_DEG_S * downbeat - LEAK_S * leak * Math.max(0, upDeg);
}

function followDrum(drift: Gaze, { ways }: Brainstem, { R, L }: Harm, stripes: Direction, speedDegS: number): void {
  'worklet';
  const degS = Math.min(DRUM_GAIN * speedDegS, MAX_SLOW_DEG_S) * ways[stripes].pursuit;
  if (stripes === 'U' || stripes === 'D') drift.upDeg += stripes === 'U' ? degS : -degS;
  else drift.rightDeg += (stripes === 'R' ? degS : -degS) * (1 - Math.max(R.earlyFixation, L.earlyFixation));
}

/** Half of the sweep of a slow phase at this speed. A quick phase takes its time from the beat. */
function halfSweepDeg(speedDegS: number): number {
  'worklet';
  const beatS = 1 / clamp(speedDegS / USUAL_BEAT_DEG, BEATS_S.min, BEATS_S.max);
  return (speedDegS * (beatS - saccadeDurationS(speedDegS * beatS) - STEP_S)) / 2;
}

/** Sends the eyes as far to one side of the target as they have drifted to the other. */
function startQuickPhase(nystagmus: Nystagmus, { ways }: Brainstem, toRightDeg: number, toUpDeg: number): void {
  'worklet';
  const { offset } = nystagmus;
  const sideways = toRightDeg > offset.rightDeg ? ways.R : ways.L;
  const vertical = toUpDeg > offset.upDeg ? ways.U : ways.D;
  const rightDeg = (toRightDeg - offset.rightDeg) * sideways.quickPhase;
  const upDeg = (toUpDeg - offset.upDeg) * vertical.quickPhase;
  const sizeDeg = Math.hypot(rightDeg, upDeg);
  const { slowness } = Math.abs(rightDeg) > Math.abs(upDeg) ? sideways : vertical;
  if (sizeDeg > 0.1)
    nystagmus.quick = { rightDeg, upDeg, durationS: slowness * saccadeDurationS(sizeDeg), elapsedS: 0 };
  else nystagmus.beat = null;
}

export function drift(
  nystagmus: Nystagmus,
  brainstem: Brainstem,
  harm: Harm,
  gaze: Gaze,
  inputs: Inputs,
  sees: boolean,
): void {
  'worklet';
  const { offset, quick } = nystagmus;
  const earDegS = vestibularDegS(harm, gaze, inputs, sees);
  const degS = { rightDeg: earDegS + sidewaysLeakDegS(nystagmus, harm, gaze), upDeg: verticalDegS(harm, gaze) };
  if (inputs.drum && sees) followDrum(degS, brainstem, harm, inputs.drum, inputs.drumDegS);
  const speedDegS = Math.hypot(degS.rightDeg, degS.upDeg);

  if (quick) {
    const before = saccadeProgress(quick.elapsedS, quick.durationS);
    quick.elapsedS += STEP_S;
    const part = saccadeProgress(quick.elapsedS, quick.durationS) - before;
    offset.rightDeg += part * quick.rightDeg;
    offset.upDeg += part * quick.upDeg;
    nystagmus.sinceQuickS = 0;
    if (quick.elapsedS >= quick.durationS) nystagmus.quick = null;
  } else if (speedDegS < LEAST_DRIFT_DEG_S) {
    offset.rightDeg = ease(offset.rightDeg, 0, 0.1, STEP_S);
    offset.upDeg = ease(offset.upDeg, 0, 0.1, STEP_S);
    nystagmus.beat = null;
  } else {
    offset.rightDeg = clamp(offset.rightDeg + degS.rightDeg * STEP_S, -MAX_CARRIED_DEG, MAX_CARRIED_DEG);
    offset.upDeg = clamp(offset.upDeg + degS.upDeg * STEP_S, -MAX_CARRIED_DEG, MAX_CARRIED_DEG);
    nystagmus.sinceQuickS += STEP_S;
    nystagmus.beat = directionOf(-degS.rightDeg, -degS.upDeg);
    const halfS = halfSweepDeg(speedDegS) / speedDegS;
    const driftedS = (offset.rightDeg * degS.rightDeg + offset.upDeg * degS.upDeg) / (speedDegS * speedDegS);
    if (driftedS >= halfS && nystagmus.sinceQuickS > 0.2) {
      startQuickPhase(nystagmus, brainstem, -halfS * degS.rightDeg, -halfS * degS.upDeg);
    }
  }
  // A whole labyrinth has canals that roll the eyes too. The roll keeps time with the sideways beat.
  const rolling = earDegS === 0 ? 0 : (0.6 * earDegS * degS.rightDeg) / (degS.rightDeg * degS.rightDeg + 1);
  nystagmus.rollDeg = clamp(rolling * offset.rightDeg, -4, 4);
}
