// What each eye sees of the central field. Places are in degrees from the fixed point, to the patient's right and up.
import type { Eye } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import type { Harm } from './lesions';
import { type Gaze, OUTWARD } from './pose';

/** 1 inside an edge and 0 outside it, with a margin this wide. */
const inside = (byDeg: number, marginDeg: number) => clamp(0.5 + byDeg / marginDeg, 0, 1);

/** Even a mild lesion takes enough to be noticed. */
const depth = (severity: number) => (severity > 0 ? 0.55 + 0.45 * severity : 0);

/** How much of the sight at one place is gone, from 0 to 1. */
export function fieldLoss(harm: Harm, eye: Eye, { rightDeg, upDeg }: Gaze): number {
  const { macula, opticNerve, upperDisc, lowerDisc, chiasm } = harm[eye];
  const temporalDeg = OUTWARD[eye] * rightDeg;
  const centralDeg = Math.hypot(rightDeg, upDeg);
  // Each half of the field goes to the other side of the brain.
  const brain = harm[rightDeg > 0 ? 'L' : 'R'];
  // The disc's lower fibres arch round the macula, and serve an arc that runs from the blind spot over the centre.
  const offArcDeg = Math.abs(Math.hypot(temporalDeg - 2.5, upDeg + 2.5) - 9.5);
  const losses = [
    depth(macula) * inside(2 + 2.5 * macula - centralDeg, 1.5),
    opticNerve === 1 ? 1 : depth(opticNerve) * inside(14 * opticNerve - centralDeg, 6),
    upDeg < 0 ? depth(upperDisc) : depth(lowerDisc) * inside(1 + 1.2 * lowerDisc - offArcDeg, 1),
    temporalDeg > 0 ? depth(chiasm) : 0,
    depth(brain.opticTract),
    depth(brain.occipital),
  ];
  return 1 - losses.reduce((left, loss) => left * (1 - loss), 1);
}

const SWELLING = { temporalDeg: 2, upDeg: 1.5, radiusDeg: 5.5 };

/** Where a place seems to be. A swollen macula shifts the cones under it, and so bends straight lines. */
export function seenAt(harm: Harm, eye: Eye, place: Gaze): Gaze {
  const temporalDeg = OUTWARD[eye] * place.rightDeg - SWELLING.temporalDeg;
  const upDeg = place.upDeg - SWELLING.upDeg;
  const near = Math.max(0, 1 - (Math.hypot(temporalDeg, upDeg) / SWELLING.radiusDeg) ** 2);
  const byDeg = 0.55 * depth(harm[eye].macularSwelling) * near;
  return {
    rightDeg: place.rightDeg + OUTWARD[eye] * byDeg * Math.sin(1.7 * upDeg),
    upDeg: place.upDeg + byDeg * Math.sin(1.5 * temporalDeg + 1),
  };
}
