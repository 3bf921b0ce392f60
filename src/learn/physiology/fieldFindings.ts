import type { Eye } from '@/optics/eye';

import { fieldLoss, seenAt } from './fields';
import type { Sign } from './history';
import { harmOf, type Lesion } from './lesions';
import { degreesApart, OUTWARD } from './pose';

const CORNER_DEG = 9.5;
/** Lines that have faded by this much are missed. */
const NOTICED = 0.3;

/** What a patient says of the Amsler chart with one eye. It names no condition. */
export function fieldSigns(lesions: readonly Lesion[], eye: Eye): Sign[] {
  const harm = harmOf(lesions);
  const lost = (rightDeg: number, upDeg: number) => fieldLoss(harm, eye, { rightDeg, upDeg }) > NOTICED;
  const corner = (right: number, up: number) => lost(right * CORNER_DEG, up * CORNER_DEG);
  const [right, left] = [1, -1].map((side) => corner(side, 1) && corner(side, -1));
  if (right && left) return ['nothingSeen'];

  const centre = lost(0.5, 0.5) && lost(-0.5, 0.5);
  const nearCentre = { rightDeg: 2 * OUTWARD[eye], upDeg: 1 };
  const signs = [
    right && 'rightHalfMissing',
    left && 'leftHalfMissing',
    corner(1, -1) && corner(-1, -1) && 'lowerHalfMissing',
    centre && 'centreMissing',
    !centre && lost(2.5 * OUTWARD[eye], 7) && lost(-2.5 * OUTWARD[eye], 5.5) && 'arcMissing',
    degreesApart(seenAt(harm, eye, nearCentre), nearCentre) > 0.1 && 'wavyLines',
  ] as const;
  const found = signs.filter((sign) => sign !== false);
  return found.length > 0 ? found : ['wholeChart'];
}
