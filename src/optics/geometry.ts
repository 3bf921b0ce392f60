export interface Point {
  x: number;
  y: number;
}

export interface Size {
  widthPx: number;
  heightPx: number;
}

/** The surface that a stimulus is shown on. A px is the layout unit: dp, pt or CSS px. */
export interface ScreenGeometry extends Size {
  /** Kept clear on both the left and the right, so that the centre of the safe area is the centre of the screen. */
  insetXPx: number;
  insetYPx: number;
  pxPerMm: number;
  /** False when `pxPerMm` is only nominal, and no mm or degree may be stated. */
  calibrated: boolean;
  frameHz: number;
}

/** How far, in mm, the centre of a target can travel across and down the screen while the target stays whole. */
export function roomMm(geometry: ScreenGeometry, targetMm: number): Point {
  return {
    x: (geometry.widthPx - 2 * geometry.insetXPx) / geometry.pxPerMm - targetMm,
    y: (geometry.heightPx - 2 * geometry.insetYPx) / geometry.pxPerMm - targetMm,
  };
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Rises from 0 at slope 1, turns at +1 and -1, and repeats every 4. */
export function triangleWave(x: number): number {
  'worklet';
  return Math.abs(((((x - 1) % 4) + 4) % 4) - 2) - 1;
}
