// The response to the two tools whose target jumps. Both must be planned on a field where a px is a mm.
import { gazePositionAt, POSITIONS, stepAt, type Tour } from '@/tools/gaze/positions';
import { jumpAt, jumpTimeS, type Saccades, targetPositionAt } from '@/tools/target/motion';

import { gazeTo } from './field';
import { type Refixation, refixationAt, SACCADE_LATENCY_S } from './saccade';

/** Keeps a look at the target clear of the instant at which it jumps. */
const MOMENT_S = 0.001;

export function saccadesAt(motion: Saccades, seconds: number): Refixation {
  'worklet';
  const jump = jumpAt(motion, Math.max(0, seconds - SACCADE_LATENCY_S));
  const jumpS = jumpTimeS(motion, jump);
  const targetAt = (atS: number) => gazeTo(targetPositionAt(motion, Math.max(0, atS)), motion.distanceCm);
  const elapsedS = seconds - SACCADE_LATENCY_S - jumpS;
  return refixationAt(targetAt(jumpS - MOMENT_S), targetAt(jumpS + MOMENT_S), elapsedS, jumpAt(motion, seconds) > jump);
}

/** An automatic tour of the nine positions, which starts again at its end. */
export interface Round {
  tour: Tour;
  dwellS: number;
  distanceCm: number;
}

export function secondsInRound({ dwellS }: Round, seconds: number): number {
  'worklet';
  return Math.max(0, seconds) % (POSITIONS.length * dwellS);
}

/** `step` is the position that the eyes have set off for. */
export function roundAt(round: Round, seconds: number): Refixation & { step: number } {
  'worklet';
  const { tour, dwellS, distanceCm } = round;
  const jump = Math.floor(Math.max(0, seconds - SACCADE_LATENCY_S) / dwellS);
  const jumpS = jump * dwellS;
  const targetAt = (atS: number) => gazeTo(gazePositionAt(tour, secondsInRound(round, atS)), distanceCm);
  const elapsedS = seconds - SACCADE_LATENCY_S - jumpS;
  return {
    ...refixationAt(targetAt(jumpS - MOMENT_S), targetAt(jumpS + MOMENT_S), elapsedS, seconds >= jumpS + dwellS),
    step: stepAt(tour, secondsInRound(round, jumpS + MOMENT_S)),
  };
}
