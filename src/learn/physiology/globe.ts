// One eye, moved by the pulls of its muscles.
import { type Eye, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { pullsOf, type Setting } from './brainstem';
import { FOREVER_S, mix, STEP_S } from './dynamics';
import { placeLids } from './lids';
import { balance, type Orbit, RANGE_DEG, retractionMm, tire } from './orbit';
import { abductingBeatDeg, abductingDriftDeg } from './oscillations';
import type { Patient } from './patient';
import { type EyePose, type Gaze, OUTWARD } from './pose';
import { pupilMm } from './pupils';

/** A jerk of convergence and retraction. */
const JERK = { deg: 4, mm: 1.5 };

export interface Globe {
  /** Where its muscles have brought it, before any beat of its own. */
  outDeg: number;
  upDeg: number;
  /** The fastest that it can move each way, in one step. */
  fastestDeg: Record<'in' | 'out' | 'up' | 'down', number>;
}

/** A weak muscle cannot give the burst that a saccade needs. A tethered one can. */
export function createGlobe({ fresh, harm }: Orbit): Globe {
  'worklet';
  const fastest = (strength: number) => (60 + 700 * strength ** 4) * STEP_S;
  return {
    outDeg: 0,
    upDeg: 0,
    fastestDeg: {
      in: fastest(fresh.medialRectus * (1 - harm.mlf)),
      out: fastest(fresh.lateralRectus * (1 - 0.5 * harm.miswiredLateralRectus)),
      up: fastest(mix(fresh.superiorRectus, fresh.inferiorOblique, 0.3)),
      down: fastest(mix(fresh.inferiorRectus, fresh.superiorOblique, 0.3)),
    },
  };
}

export function moveEye(patient: Patient, eye: Eye, command: Gaze, setting: Setting, stepS: number): EyePose {
  'worklet';
  const { brainstem, fixation, oscillations, pupils, harm } = patient;
  const orbit = patient.orbits[eye];
  const globe = patient.globes[eye];
  const own = fixation.vergence[eye];
  const pulls = pullsOf(brainstem, eye, command.rightDeg + own.rightDeg, command.upDeg + own.upDeg, setting);
  const rest = balance(orbit, pulls);
  if (harm[eye].neuromuscularJunction > 0 && stepS !== FOREVER_S) tire(orbit, pulls, stepS);

  const steps = stepS / STEP_S;
  const { fastestDeg } = globe;
  const toOutDeg = clamp(rest.outDeg, -RANGE_DEG.in, RANGE_DEG.out);
  const toUpDeg = clamp(rest.upDeg, -RANGE_DEG.down, RANGE_DEG.up);
  globe.outDeg += clamp(toOutDeg - globe.outDeg, -steps * fastestDeg.in, steps * fastestDeg.out);
  globe.upDeg += clamp(toUpDeg - globe.upDeg, -steps * fastestDeg.down, steps * fastestDeg.up);

  const seconds = patient.steps * STEP_S;
  const abducting = Math.min(globe.outDeg + setting.convergenceDeg, OUTWARD[eye] * patient.tracking.gaze.rightDeg);
  const beatDeg = abductingBeatDeg(harm[OTHER_EYE[eye]].mlf, abducting);
  const inwardDeg = (stepS === FOREVER_S ? 0 : abductingDriftDeg(beatDeg, seconds)) + JERK.deg * oscillations.jerk;
  const { infantileDeg } = oscillations;
  const rhythm = beatDeg > 0.5 ? eye : Math.abs(infantileDeg) > 0.7 ? (infantileDeg > 0 ? 'R' : 'L') : null;
  const pose = {
    rightDeg: OUTWARD[eye] * clamp(globe.outDeg - inwardDeg, -RANGE_DEG.in, RANGE_DEG.out),
    upDeg: globe.upDeg,
    intorsionDeg: rest.intorsionDeg,
    lidMm: 0,
    lowerLidMm: 0,
    retractionMm: Math.min(4, retractionMm(orbit, pulls) + JERK.mm * oscillations.jerk),
    pupilMm: pupilMm(pupils, harm[eye], eye, seconds),
    sectorMm: pupils[eye].sectorMm,
    beat: rhythm ?? patient.nystagmus.beat,
    limited: fixation.needs[eye].limited,
  };
  placeLids(pose, patient.lids, harm[eye], eye, rest.heldDownDeg, pupils.drops.apraclonidine);
  return pose;
}
