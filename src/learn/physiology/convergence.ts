import { DEGREE } from '@/optics/angles';

const HALF_BETWEEN_EYES_CM = 3.15;

/** How far each eye must turn in for a target at this distance. */
export function convergenceDeg(distanceCm: number): number {
  'worklet';
  return Math.atan(HALF_BETWEEN_EYES_CM / distanceCm) / DEGREE;
}
