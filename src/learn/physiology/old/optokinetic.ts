import { clamp } from '@/optics/geometry';
import { type Drift, travelPxAt } from '@/tools/optokinetic/drum';

import type { Gaze } from './pose';
import { saccadeDurationS, saccadeProgress } from './saccade';

type Direction = 'L' | 'R' | 'U' | 'D';

const GAIN = 0.8;
const BEATS_S = { min: 2, max: 3 };
/** Beats come faster rather than grow past this. */
const USUAL_BEAT_DEG = 8;
/** With three beats a second, this keeps a beat within 10°. */
const MAX_SLOW_DEG_S = 34;

export interface Beats {
  drift: Drift;
  /** How far the eyes turn for each px that the stripes travel. */
  degPerPx: number;
  beatS: number;
  quickS: number;
}

export function planBeats(drift: Drift, speedDegS: number): Beats {
  const slowDegS = Math.min(GAIN * speedDegS, MAX_SLOW_DEG_S);
  const beatS = 1 / clamp(slowDegS / USUAL_BEAT_DEG, BEATS_S.min, BEATS_S.max);
  // A quick phase takes its time from the slow phase that it undoes.
  const amplitudeDeg = slowDegS * (beatS - saccadeDurationS(slowDegS * beatS));
  return { drift, degPerPx: slowDegS / Math.abs(drift.velocityPxS), beatS, quickS: saccadeDurationS(amplitudeDeg) };
}

/** The response to stripes that keep moving one way. */
export function steadyBeats(stripes: Direction, speedDegS: number): Beats {
  const vertical = stripes === 'U' || stripes === 'D';
  const velocityPxS = stripes === 'L' || stripes === 'U' ? -1 : 1;
  return planBeats({ vertical, velocityPxS, sinceS: 0, fromPx: 0, reverseEveryS: null, periodPx: 1 }, speedDegS);
}

function followedDeg({ drift, degPerPx }: Beats, fromS: number, forS: number): number {
  'worklet';
  return (travelPxAt(drift, fromS + forS) - travelPxAt(drift, fromS)) * degPerPx;
}

/** Each slow phase follows the stripes through the centre. `beat` is the way that the quick phase goes. */
export function beatsAt(beats: Beats, seconds: number): Gaze & { phase: 'slow' | 'quick'; beat: Direction } {
  'worklet';
  const { beatS, quickS, drift } = beats;
  const slowS = beatS - quickS;
  const startS = Math.floor(seconds / beatS) * beatS;
  const elapsedS = seconds - startS;
  const sweepDeg = followedDeg(beats, startS, slowS);
  const returnDeg = -(sweepDeg + followedDeg(beats, startS + beatS, slowS)) / 2;
  const deg =
    followedDeg(beats, startS, Math.min(elapsedS, slowS)) -
    sweepDeg / 2 +
    returnDeg * saccadeProgress(elapsedS - slowS, quickS);

  const phase = elapsedS < slowS ? 'slow' : 'quick';
  return drift.vertical
    ? { xDeg: 0, yDeg: deg, phase, beat: sweepDeg > 0 ? 'U' : 'D' }
    : { xDeg: deg, yDeg: 0, phase, beat: sweepDeg > 0 ? 'L' : 'R' };
}
