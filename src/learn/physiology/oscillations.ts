// Movements that keep a rhythm of their own, and so need no quick phase to be called for.
import type { Eye } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { ease, saccadeProgress, STEP_S } from './dynamics';
import type { Inputs } from './inputs';
import type { Harm } from './lesions';
import { type Gaze, OUTWARD } from './pose';

const BEAT_HZ = 3;
/** The share of a beat that its quick phase takes. */
const QUICK = 0.1;
const INFANTILE_DEG = 5;
/** Infantile nystagmus is quiet this far towards the side that is named. */
export const NULL_DEG = 14;
const ABDUCTING_DEG = 4;
const SQUARE_WAVE_S = 0.2;

export interface Oscillations {
  /** The size of the beats of a fixation that was never learnt. Above 0 they go to the right. */
  infantileDeg: number;
  /** How hard they are trying to make an upward saccade that will not come, from 0 to 1. */
  straining: number;
  /** What they add to both eyes now. */
  rightDeg: number;
  /** How far a jerk has pulled both eyes in and back, from 0 to 1. */
  jerk: number;
  squareWave: boolean;
  quick: boolean;
}

export function createOscillations(): Oscillations {
  'worklet';
  return { infantileDeg: 0, straining: 0, rightDeg: 0, jerk: 0, squareWave: false, quick: false };
}

/** Drifts from 0 to 1 and jumps back. The drift gathers speed if `curve` is above 0, and loses it if below. */
function sawtooth(seconds: number, curve: number): number {
  'worklet';
  const part = (seconds * BEAT_HZ) % 1;
  if (part > 1 - QUICK) return 1 - saccadeProgress(part - 1 + QUICK, QUICK);
  return (Math.exp((curve * part) / (1 - QUICK)) - 1) / (Math.exp(curve) - 1);
}

/** They beat away from a null gaze, are damped by convergence, and go with stripes where they should go against. */
function infantileDeg({ R, L }: Harm, gaze: Gaze, convergenceDeg: number, { drum }: Inputs): number {
  'worklet';
  const severity = Math.max(R.earlyFixation, L.earlyFixation);
  const nullDeg = NULL_DEG * Math.sign(R.earlyFixation - L.earlyFixation);
  const side = drum === 'R' || drum === 'L' ? OUTWARD[drum] : clamp((gaze.rightDeg - nullDeg) / 16, -1, 1);
  return INFANTILE_DEG * severity * side * (1 - 0.8 * clamp(convergenceDeg / 7, 0, 1));
}

/** Away and back, once in each stretch of time, at a moment that differs from one stretch to the next. */
function squareWaveDeg(severity: number, seconds: number): number {
  'worklet';
  const stretchS = 60 / (12 + 36 * severity);
  const count = Math.floor(seconds / stretchS);
  const elapsedS = seconds - (count + 0.1 + 0.6 * ((count * 0.618) % 1)) * stretchS;
  const away = saccadeProgress(elapsedS, 0.03) - saccadeProgress(elapsedS - SQUARE_WAVE_S, 0.03);
  return away * (1 + 2.5 * severity) * (count % 3 === 1 ? -1 : 1);
}

export interface Circumstances {
  seconds: number;
  gaze: Gaze;
  convergenceDeg: number;
  wantsUpwardSaccade: boolean;
  dominant: Eye;
}

export function oscillate(state: Oscillations, harm: Harm, inputs: Inputs, now: Circumstances): void {
  'worklet';
  const { R, L } = harm;
  const jerkDeg = R.fixation > 0 ? OUTWARD[now.dominant] * squareWaveDeg(R.fixation, now.seconds) : 0;
  state.squareWave = jerkDeg !== 0;
  state.rightDeg = jerkDeg;
  if (R.earlyFixation + L.earlyFixation > 0) {
    state.infantileDeg = ease(
      state.infantileDeg,
      infantileDeg(harm, now.gaze, now.convergenceDeg, inputs),
      0.1,
      STEP_S,
    );
    state.rightDeg -= state.infantileDeg * sawtooth(now.seconds, 3);
    state.quick = (now.seconds * BEAT_HZ) % 1 > 1 - QUICK;
  }
  if (R.posteriorCommissure > 0) {
    state.straining = ease(state.straining, now.wantsUpwardSaccade ? R.posteriorCommissure : 0, 0.1, STEP_S);
    state.jerk = state.straining * (1 - sawtooth(now.seconds, -3));
  }
}

/** The size of an eye's beats outward, as the brain pushes harder for a fellow eye that its MLF does not bring in. */
export function abductingBeatDeg(fellowMlf: number, outDeg: number): number {
  'worklet';
  return ABDUCTING_DEG * clamp(2 * fellowMlf - 0.7, 0, 1) * clamp((outDeg - 5) / 20, 0, 1);
}

/** How far inward those beats have let the eye drift. */
export function abductingDriftDeg(beatDeg: number, seconds: number): number {
  'worklet';
  return beatDeg > 0 ? beatDeg * (sawtooth(seconds, -1.5) - 0.4) : 0;
}
