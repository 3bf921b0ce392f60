/** Right and left are the model's own. */
export type Eye = 'right' | 'left';

/** As the viewer sees them, from left to right. */
export const EYES: Eye[] = ['right', 'left'];

/** Where both eyes look. The signs are those of the screen that the model faces: +x is their right, +y is down. */
export interface Gaze {
  xDeg: number;
  yDeg: number;
}

export interface Pose extends Gaze {
  /** There is one size, since healthy pupils are equal whichever eye is lit. */
  pupilMm: number;
  /** `x` is 1 under their right eye, -1 under their left, and null for a light that fills the room. Null in daylight. */
  torch: { x: number | null; on: boolean } | null;
}

/** How far the virtual field reaches from its centre. */
export const REACH_DEG = 30;

export const AT_REST: Pose = { xDeg: 0, yDeg: 0, pupilMm: 4, torch: null };

export function gazeBetween(from: Gaze, to: Gaze, part: number): Gaze {
  'worklet';
  return { xDeg: from.xDeg + (to.xDeg - from.xDeg) * part, yDeg: from.yDeg + (to.yDeg - from.yDeg) * part };
}

export function degreesApart(a: Gaze, b: Gaze): number {
  'worklet';
  return Math.hypot(a.xDeg - b.xDeg, a.yDeg - b.yDeg);
}
