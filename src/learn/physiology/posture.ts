import { AT_EASE } from './inputs';
import type { Lesion } from './lesions';
import { NULL_DEG } from './oscillations';
import { createPatient } from './patient';
import { degreesApart, type Head } from './pose';

const TURNS_DEG = [0, -10, 10, -20, 20];
const TILTS_DEG = [0, -18, 18];
const CHINS_DEG = [0, -12, 12];
/** What a degree of an awkward head costs, in degrees of double vision. */
const DISCOMFORT = { turn: 0.12, chin: 0.25, tilt: 0.02 };
const OTOLITH_TILT_DEG = 14;

function troubleDeg(lesions: readonly Lesion[], head: Head): number {
  const { now, fixation, sight } = createPatient(lesions, { ...AT_EASE, ...head });
  const apartDeg = sight.R > 0 && sight.L > 0 ? degreesApart(now.R, now.L) : 0;
  const missDeg = fixation.fixing ? fixation.needs[fixation.fixing].missDeg : 0;
  return (
    apartDeg +
    missDeg +
    DISCOMFORT.turn * Math.abs(head.turnDeg) +
    DISCOMFORT.chin * Math.abs(head.chinDeg) +
    DISCOMFORT.tilt * Math.abs(head.tiltDeg)
  );
}

/** How the patient holds their head when it is let go: where they see least double, unless the lesion itself moves it. */
export function adoptedHead(lesions: readonly Lesion[]): Head {
  const { brainstem, harm } = createPatient(lesions);
  const heads = TURNS_DEG.flatMap((turnDeg) =>
    TILTS_DEG.flatMap((tiltDeg) => CHINS_DEG.map((chinDeg) => ({ tiltDeg, turnDeg, chinDeg }))),
  );
  const troubles = heads.map((head) => troubleDeg(lesions, head));
  const best = heads[troubles.indexOf(Math.min(...troubles))];
  const nullSide = Math.sign(harm.R.earlyFixation - harm.L.earlyFixation);
  return {
    ...best,
    tiltDeg: brainstem.lean ? OTOLITH_TILT_DEG * brainstem.lean : best.tiltDeg,
    turnDeg: nullSide ? -NULL_DEG * nullSide : best.turnDeg,
  };
}
