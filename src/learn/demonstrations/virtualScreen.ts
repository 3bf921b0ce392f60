import { offsetDeg, offsetMm } from '@/optics/angles';
import type { ScreenGeometry, Point } from '@/optics/geometry';

import { AT_EASE, type Inputs } from '../physiology/inputs';

/** How far the screen reaches from its centre. */
export const REACH_DEG = 30;

/** A true target would be a speck on so wide a field. This is its share of the field's side. */
const TARGET_SHARE = 0.085;
const REACH_SHARE = 0.86;

const sideMm = (distanceCm: number) => (2 * offsetMm(REACH_DEG, distanceCm)) / REACH_SHARE;

export const virtualTargetMm = (distanceCm: number): number => TARGET_SHARE * sideMm(distanceCm);

/** The square screen that the model faces, on which a target reaches ±30°. Unless `sidePx` is given, a px is a mm. */
export function virtualScreen(distanceCm: number, sidePx = sideMm(distanceCm)): ScreenGeometry {
  const pxPerMm = sidePx / sideMm(distanceCm);
  return { widthPx: sidePx, heightPx: sidePx, insetXPx: 0, insetYPx: 0, pxPerMm, calibrated: true, frameHz: 60 };
}

/** A target at a point of that screen, given in mm from its centre, to their right and down. */
export function targetAt({ x, y }: Point, distanceCm: number, smooth: boolean): Inputs {
  'worklet';
  return { ...AT_EASE, rightDeg: offsetDeg(x, distanceCm), upDeg: offsetDeg(-y, distanceCm), distanceCm, smooth };
}
