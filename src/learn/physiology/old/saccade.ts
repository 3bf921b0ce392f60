import { clamp } from '@/optics/geometry';

import { degreesApart, type Gaze, gazeBetween } from './pose';

export const SACCADE_LATENCY_S = 0.19;
/** From this size on, a saccade lands short. */
const LARGE_DEG = 12;
const UNDERSHOOT = 0.1;
const CORRECTION_AFTER_S = 0.15;

/** The main sequence. */
export function saccadeDurationS(amplitudeDeg: number): number {
  'worklet';
  return (2.2 * amplitudeDeg + 21) / 1000;
}

/** How much of its way a saccade has covered, on a minimum-jerk course. */
export function saccadeProgress(elapsedS: number, durationS: number): number {
  'worklet';
  const u = clamp(elapsedS / durationS, 0, 1);
  return u * u * u * (10 - 15 * u + 6 * u * u);
}

export interface Refixation extends Gaze {
  phase: 'latency' | 'saccade' | 'undershoot' | 'correction' | 'fixation';
}

/** The eyes, `elapsedS` after they set off for a new target. `waiting` says that the target has since jumped again. */
export function refixationAt(from: Gaze, to: Gaze, elapsedS: number, waiting: boolean): Refixation {
  'worklet';
  const amplitudeDeg = degreesApart(from, to);
  const short = amplitudeDeg >= LARGE_DEG ? UNDERSHOOT : 0;
  const mainS = saccadeDurationS(amplitudeDeg * (1 - short));
  const correctionS = saccadeDurationS(amplitudeDeg * short);
  const correctingS = elapsedS - mainS - CORRECTION_AFTER_S;
  const part = (1 - short) * saccadeProgress(elapsedS, mainS) + short * saccadeProgress(correctingS, correctionS);

  let phase: Refixation['phase'] = waiting ? 'latency' : 'fixation';
  if (amplitudeDeg > 0 && elapsedS < mainS) phase = 'saccade';
  else if (short > 0 && correctingS < correctionS) phase = correctingS < 0 ? 'undershoot' : 'correction';
  return { ...gazeBetween(from, to, part), phase };
}
