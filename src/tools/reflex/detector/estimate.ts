/** A typical adult's visible iris diameter: the only ruler in the picture. */
export const ASSUMED_IRIS_MM = 11.7;

const MIN_RATIO = 0.1;
const MAX_RATIO = 0.8;

/** The pupil's diameter in millimetres from the two diameters in pixels, or null when their ratio is not credible. */
export function estimateMm(pupilPx: number, irisPx: number): number | null {
  const ratio = pupilPx / irisPx;
  return irisPx > 0 && ratio > MIN_RATIO && ratio < MAX_RATIO ? ratio * ASSUMED_IRIS_MM : null;
}
