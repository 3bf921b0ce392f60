import { clamp } from '@/optics/geometry';
import { type Pursuit, targetPositionAt } from '@/tools/target/motion';

import { gazeTo } from './field';
import { degreesApart, type Gaze, gazeBetween } from './pose';
import { saccadeDurationS, saccadeProgress } from './saccade';

const LATENCY_S = 0.15;
/** By then a saccade has made up what the latency lost. */
const CAUGHT_UP_S = 0.37;
/** The lag that calls for a saccade. */
const TOLERATED_DEG = 1.2;
const SHORTEST_GLIDE_S = 0.28;

export interface Following {
  motion: Pursuit;
  gain: number;
  /** A glide ends in a catch-up saccade. A whole number of them fills each sweep, from the target's first turn. */
  glideS: number;
  turnS: number;
  /** When the start-up is over, and glides keep that rhythm. */
  steadyS: number;
}

/** `motion` must be planned on a field where a px is a mm. */
export function planFollowing(motion: Pursuit): Following {
  // The line through 0.98 at 10°/s and 0.75 at 60°/s.
  const gain = Math.min(0.98, 0.98 - (0.23 * (motion.speedDegS - 10)) / 50);
  const sweepS = 1 / (2 * motion.cyclesS);
  const lostDeg = (1 - gain) * motion.speedDegS * sweepS;
  const glideS = sweepS / clamp(Math.round(lostDeg / TOLERATED_DEG), 1, Math.floor(sweepS / SHORTEST_GLIDE_S));
  const turnS = sweepS / 2;
  const steadyS = turnS + Math.ceil((CAUGHT_UP_S + SHORTEST_GLIDE_S - turnS) / glideS) * glideS;
  return { motion, gain, glideS, turnS, steadyS };
}

function targetAt({ motion }: Following, seconds: number): Gaze {
  'worklet';
  return gazeTo(targetPositionAt(motion, seconds), motion.distanceCm);
}

function glideAt({ glideS, turnS, steadyS }: Following, seconds: number): [startS: number, endS: number] {
  'worklet';
  if (seconds < CAUGHT_UP_S) return [LATENCY_S, CAUGHT_UP_S];
  if (seconds < steadyS) return [CAUGHT_UP_S, steadyS];
  const startS = turnS + Math.floor((seconds - turnS) / glideS) * glideS;
  return [startS, startS + glideS];
}

export function followingAt(
  following: Following,
  seconds: number,
): Gaze & { phase: 'latency' | 'pursuit' | 'catchUp' } {
  'worklet';
  if (seconds < LATENCY_S) return { ...targetAt(following, 0), phase: 'latency' };

  const [startS, endS] = glideAt(following, seconds);
  const start = targetAt(following, startS);
  const eyes = seconds < CAUGHT_UP_S ? targetAt(following, 0) : start;
  const glidingTo = (target: Gaze) => ({
    xDeg: eyes.xDeg + following.gain * (target.xDeg - start.xDeg),
    yDeg: eyes.yDeg + following.gain * (target.yDeg - start.yDeg),
  });

  const end = targetAt(following, endS);
  const durationS = saccadeDurationS(degreesApart(glidingTo(end), end));
  const elapsedS = seconds - (endS - durationS);
  const target = targetAt(following, seconds);
  return {
    ...gazeBetween(glidingTo(target), target, saccadeProgress(elapsedS, durationS)),
    phase: elapsedS < 0 ? 'pursuit' : 'catchUp',
  };
}
