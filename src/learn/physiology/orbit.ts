// One globe and its six muscles. A pull is measured in the degrees through which it alone would turn the eye.
import { DEGREE } from '@/optics/angles';
import { clamp } from '@/optics/geometry';

import { ease, mix } from './dynamics';
import type { SideHarm } from './lesions';
import { type Muscle, MUSCLES, NERVES } from './muscles';

export const RANGE_DEG = { in: 45, out: 44, up: 28, down: 47 };
const MAX_TORSION_DEG = 25;

/** Each muscle's pull in straight gaze. */
const TONE_DEG: Record<Muscle, number> = {
  lateralRectus: 18.8,
  medialRectus: 18.8,
  superiorRectus: 9,
  inferiorRectus: 9,
  superiorOblique: 8.4,
  inferiorOblique: 8.4,
};
/** Where the eye lies when no muscle pulls. */
const SLACK_OUT_DEG = 2;
const SLACK_UP_DEG = -0.7;
/** The angles of the muscles' planes to the visual axis, in straight gaze. */
const RECTI = 23 * DEGREE;
const OBLIQUES = 51 * DEGREE;
const BETWEEN_PLANES = Math.sin(RECTI + OBLIQUES);
/** The share of their pull with which the vertical recti adduct, and the obliques abduct. */
const RECTI_INWARD = 0.2;
const OBLIQUES_OUTWARD = 0.3;
/** The orbit resists torsion more than it resists a turn. */
const TORSION_STIFFNESS = 1.3;

const NERVE_SITES = { III: 'nerve3', IV: 'nerve4', VI: 'nerve6' } as const;

export type PerMuscle = Record<Muscle, number>;

/** Each muscle's pull, with the elevation and torsion that they are meant to give. */
export type Pulls = PerMuscle & { upDeg: number; intorsionDeg: number };

export interface Orbit {
  harm: SideHarm;
  /** How much of its command each muscle answers when it is fresh, and how much now. */
  fresh: PerMuscle;
  strength: PerMuscle;
}

export interface Rotation {
  outDeg: number;
  upDeg: number;
  intorsionDeg: number;
  /** How far a tether holds the eye below where its muscles would put it. */
  heldDownDeg: number;
}

export function createOrbit(harm: SideHarm): Orbit {
  'worklet';
  const fresh = { ...TONE_DEG };
  for (const muscle of MUSCLES) fresh[muscle] = (1 - harm[muscle]) * (1 - harm[NERVE_SITES[NERVES[muscle]]]);
  return { harm, fresh, strength: { ...fresh } };
}

/** The sum of two opponents' pulls. One gains what the other gives up, until that one has nothing left. */
function together(toneDeg: number, differenceDeg: number): number {
  'worklet';
  const tones = 4 * toneDeg * toneDeg;
  const difference = differenceDeg * differenceDeg;
  return Math.sqrt(Math.sqrt(tones * tones + difference * difference));
}

/** The pulls that bring a healthy eye exactly to this rotation: the inverse of `balance`. */
export function innervate(outDeg: number, upDeg: number, intorsionDeg: number): Pulls {
  'worklet';
  const out = clamp(outDeg, -RANGE_DEG.in, RANGE_DEG.out) * DEGREE;
  const up = upDeg - SLACK_UP_DEG;
  const twist = intorsionDeg * TORSION_STIFFNESS;
  const rectiUp = (up * Math.sin(OBLIQUES + out) + twist * Math.cos(OBLIQUES + out)) / BETWEEN_PLANES;
  const obliquesUp = (up * Math.sin(RECTI - out) - twist * Math.cos(RECTI - out)) / BETWEEN_PLANES;
  const recti = together(TONE_DEG.superiorRectus, rectiUp);
  const obliques = together(TONE_DEG.superiorOblique, obliquesUp);
  const outward = outDeg - SLACK_OUT_DEG + RECTI_INWARD * recti - OBLIQUES_OUTWARD * obliques;
  const horizontals = together(TONE_DEG.lateralRectus, outward);
  return {
    upDeg,
    intorsionDeg,
    lateralRectus: (horizontals + outward) / 2,
    medialRectus: (horizontals - outward) / 2,
    superiorRectus: (recti + rectiUp) / 2,
    inferiorRectus: (recti - rectiUp) / 2,
    superiorOblique: (obliques - obliquesUp) / 2,
    inferiorOblique: (obliques + obliquesUp) / 2,
  };
}

/** A lateral rectus that has a branch of the third nerve in place of the sixth pulls with the medial rectus. */
function miswiredPull({ lateralRectus, medialRectus }: PerMuscle): number {
  'worklet';
  return Math.min(0.7 * medialRectus, lateralRectus + 0.1 * medialRectus);
}

/** How far a tether that grows taut at `slackDeg` pulls the eye back from `deg`. */
function heldBack(deg: number, slackDeg: number, stiffness: number): number {
  'worklet';
  return deg > slackDeg ? ((deg - slackDeg) * stiffness) / (1 + stiffness) : 0;
}

/** Each tether pulls along its own muscle. */
function tether(harm: SideHarm, eye: Rotation): void {
  'worklet';
  const { tightInferiorRectus: tight, trappedInferiorRectus: trapped, tightSuperiorOblique: tendon } = harm;
  // The inferior rectus must lengthen most when the eye rises in abduction.
  let rectus = heldBack(eye.upDeg, -2 - tight * (12 + 0.12 * clamp(eye.outDeg, -30, 30)), 2 * tight);
  rectus += heldBack(eye.upDeg - rectus, mix(20, 3, trapped), 6 * trapped);
  // The superior oblique's tendon must lengthen most when the eye rises in adduction.
  const tendonSlackDeg = mix(24, Math.max(-5, 13 + 0.65 * eye.outDeg), tendon);
  const oblique = heldBack(eye.upDeg - rectus, tendonSlackDeg, 8 * tendon);
  eye.heldDownDeg = rectus + oblique;
  eye.upDeg += heldBack(-eye.upDeg, 20, trapped) - eye.heldDownDeg;
  eye.outDeg += OBLIQUES_OUTWARD * oblique - 0.5 * RECTI_INWARD * rectus;
  eye.intorsionDeg += 0.25 * oblique - 0.2 * rectus;
}

/** Where the eye comes to rest under these commands. */
export function balance({ harm, strength }: Orbit, pulls: Pulls): Rotation {
  'worklet';
  const superiorRectus = pulls.superiorRectus * strength.superiorRectus;
  const inferiorRectus = pulls.inferiorRectus * strength.inferiorRectus;
  const superiorOblique = pulls.superiorOblique * strength.superiorOblique;
  const inferiorOblique = pulls.inferiorOblique * strength.inferiorOblique;
  const miswired = harm.miswiredLateralRectus;
  const lateralRectus = miswired > 0 ? mix(pulls.lateralRectus, miswiredPull(pulls), miswired) : pulls.lateralRectus;

  const outDeg =
    SLACK_OUT_DEG +
    lateralRectus * strength.lateralRectus -
    pulls.medialRectus * strength.medialRectus -
    RECTI_INWARD * (superiorRectus + inferiorRectus) +
    OBLIQUES_OUTWARD * (superiorOblique + inferiorOblique);
  const out = clamp(outDeg, -RANGE_DEG.in, RANGE_DEG.out) * DEGREE;
  // While all four vertical muscles are sound, their pulleys keep an eye level and untwisted however far a horizontal
  // palsy has turned it. So that much of what they would do at this abduction is replaced by what was meant.
  const sound = Math.min(
    strength.superiorRectus,
    strength.inferiorRectus,
    strength.superiorOblique,
    strength.inferiorOblique,
  );
  const rectiUp = superiorRectus - inferiorRectus - sound * (pulls.superiorRectus - pulls.inferiorRectus);
  const obliquesUp = inferiorOblique - superiorOblique - sound * (pulls.inferiorOblique - pulls.superiorOblique);
  const twistDeg = (rectiUp * Math.sin(RECTI - out) - obliquesUp * Math.sin(OBLIQUES + out)) / TORSION_STIFFNESS;
  const eye = {
    outDeg,
    upDeg:
      mix(SLACK_UP_DEG, pulls.upDeg, sound) + rectiUp * Math.cos(RECTI - out) + obliquesUp * Math.cos(OBLIQUES + out),
    intorsionDeg: sound * pulls.intorsionDeg + twistDeg,
    heldDownDeg: 0,
  };
  if (harm.tightInferiorRectus + harm.trappedInferiorRectus + harm.tightSuperiorOblique > 0) tether(harm, eye);
  eye.intorsionDeg = clamp(eye.intorsionDeg, -MAX_TORSION_DEG, MAX_TORSION_DEG);
  return eye;
}

/** Two horizontal muscles that pull at once draw the globe in, and a broken floor lets it sink. */
export function retractionMm({ harm, strength }: Orbit, pulls: PerMuscle): number {
  'worklet';
  const adducting = clamp((pulls.medialRectus * strength.medialRectus - 22) / 16, 0, 1);
  return 2.5 * harm.miswiredLateralRectus * adducting + 1.5 * harm.trappedInferiorRectus;
}

export const TIRING_S = 25;
export const RECOVERY_S = 8;

/** Across a failing junction, a muscle that works harder than its tone grows weak, and rest restores it. */
export function tire({ harm, fresh, strength }: Orbit, pulls: PerMuscle, stepS: number): void {
  'worklet';
  for (const muscle of MUSCLES) {
    const load = clamp((pulls[muscle] - TONE_DEG[muscle] - 3) / 16, 0, 1);
    const spent = fresh[muscle] * (1 - 0.45 * harm.neuromuscularJunction * load);
    strength[muscle] = ease(strength[muscle], spent, spent < strength[muscle] ? TIRING_S : RECOVERY_S, stepS);
  }
}
