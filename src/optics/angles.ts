/** Lengths and angles on a flat screen that faces the eye. Angles are measured from the screen's centre. */

export const DEGREE = Math.PI / 180;

/** How far from the centre a point lies when it is seen at `deg`. */
export function offsetMm(deg: number, distanceCm: number): number {
  'worklet';
  return distanceCm * 10 * Math.tan(deg * DEGREE);
}

export function offsetDeg(mm: number, distanceCm: number): number {
  'worklet';
  return Math.atan(mm / (distanceCm * 10)) / DEGREE;
}

/** The angle that a centred length spans. */
export function spanDeg(mm: number, distanceCm: number): number {
  return 2 * offsetDeg(mm / 2, distanceCm);
}

export function spanMm(deg: number, distanceCm: number): number {
  return 2 * offsetMm(deg / 2, distanceCm);
}

/** The distance from which a centred length spans `deg`. */
export function distanceForSpanCm(mm: number, deg: number): number {
  return mm / spanMm(deg, 1);
}

/** The angular speed of something as it crosses the centre. */
export function centreSpeedDegS(mmS: number, distanceCm: number): number {
  return mmS / (distanceCm * 10) / DEGREE;
}

export function centreSpeedMmS(degS: number, distanceCm: number): number {
  return degS * DEGREE * distanceCm * 10;
}
