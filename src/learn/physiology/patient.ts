// The whole patient: plain data, stepped by worklets, so that a phone can run it on its UI thread.
import { DEGREE } from '@/optics/angles';
import { type Eye, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { type Brainstem, createBrainstem, pullsOf, type Setting } from './brainstem';
import { createDelay, type Delay, delayed, ease, FOREVER_S, mix, STEP_S } from './dynamics';
import { createFixation, fixate, type Fixation } from './fixation';
import { createHead, type HeadState, moveHead } from './head';
import { actsOn, AT_EASE, type Inputs, type InputsAt } from './inputs';
import { type Harm, harmOf, type Lesion } from './lesions';
import { blinkAt, createLids, driveLids, type Lids, placeLids, sightPastLid } from './lids';
import { createNystagmus, drift, type Nystagmus } from './nystagmus';
import { balance, createOrbit, type Orbit, RANGE_DEG, retractionMm, tire } from './orbit';
import { abductingBeatDeg, abductingDriftDeg, createOscillations, oscillate, type Oscillations } from './oscillations';
import { AT_REST, type EyePose, type Gaze, type Movement, OUTWARD, type Pose } from './pose';
import { createPupils, movePupils, pupilMm, type Pupils } from './pupils';
import { createTracking, targetOf, track, type Tracking } from './tracking';

const HALF_BETWEEN_EYES_CM = 3.15;
const VERGENCE_LATENCY_S = 0.16;
const VERGENCE_S = 0.18;
/** A jerk of convergence and retraction. */
const JERK = { deg: 4, mm: 1.5 };
/** After a longer gap than this, the patient is settled afresh and shown only the last moments. */
const MAX_GAP_S = 2;

interface Globe {
  /** Where its muscles have brought it, before any beat of its own. */
  outDeg: number;
  upDeg: number;
  /** The fastest that it can move each way, in one step. */
  fastestDeg: Record<'in' | 'out' | 'up' | 'down', number>;
}

export interface Patient {
  harm: Harm;
  brainstem: Brainstem;
  orbits: Record<Eye, Orbit>;
  globes: Record<Eye, Globe>;
  head: HeadState;
  tracking: Tracking;
  nystagmus: Nystagmus;
  oscillations: Oscillations;
  fixation: Fixation;
  lids: Lids;
  pupils: Pupils;
  vergence: Delay;
  setting: Setting;
  sight: Record<Eye, number>;
  /** The steps since second 0, and the eyes at the last two. */
  steps: number;
  before: Record<Eye, EyePose>;
  now: Record<Eye, EyePose>;
  inputs: Inputs;
  /** The second last asked for, and whether the clock ran up to it. One that it was set to never falls in a blink. */
  shown: { seconds: number; running: boolean };
}

/** A weak muscle cannot give the burst that a saccade needs. A tethered one can. */
function createGlobe({ fresh, harm }: Orbit): Globe {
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

/** The side with less harm. Between equals it is the side not named first, so that mirrored lesions mirror all. */
function dominantOf(lesions: readonly Lesion[]): Eye {
  'worklet';
  const rightward = lesions.reduce((sum, { side, severity }) => sum + OUTWARD[side] * severity, 0);
  if (Math.abs(rightward) > 1e-9) return rightward > 0 ? 'L' : 'R';
  return lesions.length > 0 ? OTHER_EYE[lesions[0].side] : 'R';
}

/** How far each eye must turn in for a target at this distance. */
export function convergenceDeg(distanceCm: number): number {
  'worklet';
  return Math.atan(HALF_BETWEEN_EYES_CM / distanceCm) / DEGREE;
}

/** How much of an eye's sight reaches the brain. Either half of its field is enough to fix with. */
function sightPastPathway(harm: Harm, eye: Eye): number {
  'worklet';
  const own = harm[eye];
  const other = harm[OTHER_EYE[eye]];
  const uncrossed = (1 - own.opticTract) * (1 - own.occipital);
  const crossed = (1 - own.chiasm) * (1 - other.opticTract) * (1 - other.occipital);
  return (1 - own.opticNerve) * (1 - 0.5 * own.macula) * Math.max(uncrossed, crossed);
}

function sightOf({ harm, lids }: Patient, inputs: Inputs, eye: Eye): number {
  'worklet';
  if (actsOn(inputs.cover, eye)) return 0;
  return sightPastPathway(harm, eye) * sightPastLid(lids, harm[eye], actsOn(inputs.lift, eye));
}

function moveEye(patient: Patient, eye: Eye, command: Gaze, setting: Setting, stepS: number): EyePose {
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

/** The gaze, and all that carries the eyes off it. Returns the length of a saccade that has just set off, or 0. */
function moveGaze(patient: Patient, inputs: Inputs): number {
  'worklet';
  const { tracking, brainstem, harm, head, sight } = patient;
  const sees = sight.R + sight.L > 0;
  const flying = tracking.saccade;
  track(tracking, brainstem, harm, head, inputs, sees);
  drift(patient.nystagmus, brainstem, harm, tracking.gaze, inputs, sees);
  const shortDeg = tracking.seen.upDeg - head.chinDeg - tracking.gaze.upDeg;
  oscillate(patient.oscillations, harm, inputs, {
    seconds: patient.steps * STEP_S,
    gaze: tracking.gaze,
    convergenceDeg: patient.setting.convergenceDeg,
    wantsUpwardSaccade: (inputs.drum === 'D' && sees) || (shortDeg > 3 && tracking.movement !== 'latency'),
    dominant: patient.fixation.dominant,
  });
  const { saccade } = tracking;
  return saccade && saccade !== flying ? Math.max(saccade.rightS, saccade.upS) : 0;
}

function step(patient: Patient, inputs: Inputs, stepS: number): void {
  'worklet';
  const { brainstem, harm, head, tracking, nystagmus, fixation, setting, sight, pupils } = patient;
  moveHead(head, harm, inputs, stepS);
  sight.R = sightOf(patient, inputs, 'R');
  sight.L = sightOf(patient, inputs, 'L');
  const demandDeg = delayed(patient.vergence, convergenceDeg(inputs.distanceCm), stepS);
  setting.convergenceDeg = ease(setting.convergenceDeg, demandDeg, VERGENCE_S, stepS);
  setting.rollDeg = head.rollDeg + brainstem.rollDeg;
  const launchedS = stepS === FOREVER_S ? 0 : moveGaze(patient, inputs);

  const uncovered = inputs.cover === 'R' || inputs.cover === 'L' ? OTHER_EYE[inputs.cover] : null;
  const forced = uncovered && sightPastPathway(harm, uncovered) > 0 ? uncovered : null;
  const view = { goal: tracking.goal, setting, prism: inputs.prism, sight, forced, launchedS };
  fixate(fixation, brainstem, harm, patient.orbits, view, patient.steps * STEP_S, stepS);

  const { R, L, U, D } = brainstem.ways;
  const { gaze } = tracking;
  const rightDeg = gaze.rightDeg + fixation.effort.rightDeg + nystagmus.offset.rightDeg + patient.oscillations.rightDeg;
  const command = {
    rightDeg: clamp(rightDeg, -L.maxCommandDeg, R.maxCommandDeg),
    upDeg: clamp(gaze.upDeg + fixation.effort.upDeg + nystagmus.offset.upDeg, -D.maxCommandDeg, U.maxCommandDeg),
  };
  movePupils(pupils, harm, inputs, stepS);
  const leading = fixation.fixing ?? fixation.dominant;
  driveLids(patient.lids, harm, inputs, leading, command.upDeg, pupils.drops.apraclonidine, stepS);
  const rolled = { convergenceDeg: setting.convergenceDeg, rollDeg: setting.rollDeg + nystagmus.rollDeg };
  patient.before = patient.now;
  patient.now = { R: moveEye(patient, 'R', command, rolled, stepS), L: moveEye(patient, 'L', command, rolled, stepS) };
  patient.inputs = inputs;
}

/** A patient who has long been in these circumstances at second `atS`. */
export function createPatient(lesions: readonly Lesion[], inputs?: Inputs, atS = 0): Patient {
  'worklet';
  const given = inputs ?? AT_EASE;
  const harm = harmOf(lesions);
  const brainstem = createBrainstem(harm);
  const orbits = { R: createOrbit(harm.R), L: createOrbit(harm.L) };
  const patient: Patient = {
    harm,
    brainstem,
    orbits,
    globes: { R: createGlobe(orbits.R), L: createGlobe(orbits.L) },
    head: createHead(given),
    tracking: createTracking(brainstem, given),
    nystagmus: createNystagmus(),
    oscillations: createOscillations(),
    fixation: createFixation(dominantOf(lesions)),
    lids: createLids(),
    pupils: createPupils(harm),
    vergence: createDelay(VERGENCE_LATENCY_S),
    setting: { convergenceDeg: 0, rollDeg: 0 },
    sight: { R: 1, L: 1 },
    steps: Math.floor(atS / STEP_S),
    before: AT_REST,
    now: AT_REST,
    inputs: given,
    shown: { seconds: atS, running: false },
  };
  // The second fills `before`, and lets the choice of eye take account of a tired lid.
  step(patient, given, FOREVER_S);
  step(patient, given, FOREVER_S);
  return patient;
}

function between(from: EyePose, to: EyePose, part: number): EyePose {
  'worklet';
  return {
    rightDeg: mix(from.rightDeg, to.rightDeg, part),
    upDeg: mix(from.upDeg, to.upDeg, part),
    intorsionDeg: mix(from.intorsionDeg, to.intorsionDeg, part),
    lidMm: mix(from.lidMm, to.lidMm, part),
    lowerLidMm: mix(from.lowerLidMm, to.lowerLidMm, part),
    retractionMm: mix(from.retractionMm, to.retractionMm, part),
    pupilMm: mix(from.pupilMm, to.pupilMm, part),
    sectorMm: to.sectorMm,
    beat: to.beat,
    limited: to.limited,
  };
}

function movementOf({ tracking, nystagmus, oscillations }: Patient): Movement {
  'worklet';
  if (tracking.movement !== 'fixation') return tracking.movement;
  if (oscillations.squareWave) return 'squareWave';
  if (nystagmus.beat) return nystagmus.sinceQuickS === 0 ? 'quick' : 'slow';
  if (Math.abs(oscillations.infantileDeg) > 0.7) return oscillations.quick ? 'quick' : 'slow';
  return 'fixation';
}

/** The brain ignores the turned eye of a childhood squint, so that eye has no image while the other fixes. */
function imageOf({ harm, sight, fixation, head, inputs }: Patient, eye: Eye, pose: EyePose): Gaze | null {
  'worklet';
  const squints = harm.R.convergentTone + harm.R.divergentTone + harm.L.convergentTone + harm.L.divergentTone > 0;
  if (sight[eye] === 0 || (squints && fixation.fixing === OTHER_EYE[eye])) return null;
  const { rightDeg, upDeg } = targetOf(inputs);
  const prism = fixation.prismDeg[eye];
  const ownRightDeg = rightDeg - head.turnDeg - OUTWARD[eye] * convergenceDeg(inputs.distanceCm);
  return {
    rightDeg: ownRightDeg + prism.rightDeg - pose.rightDeg,
    upDeg: upDeg - head.chinDeg + prism.upDeg - pose.upDeg,
  };
}

function poseOf(patient: Patient, seconds: number): Pose {
  'worklet';
  const { before, now, head } = patient;
  const part = clamp(seconds / STEP_S - patient.steps + 1, 0, 1);
  const R = between(before.R, now.R, part);
  const L = between(before.L, now.L, part);
  return {
    seconds,
    R,
    L,
    blink: patient.shown.running ? blinkAt(seconds) : 0,
    head: { tiltDeg: head.tiltDeg, turnDeg: head.turnDeg, chinDeg: head.chinDeg },
    fixing: patient.fixation.fixing,
    images: { R: imageOf(patient, 'R', R), L: imageOf(patient, 'L', L) },
    movement: movementOf(patient),
    reflex: patient.pupils.reflex,
    inputs: patient.inputs,
  };
}

/** Steps the patient on to a later second, and gives their pose then. */
export function advance(patient: Patient, inputsAt: InputsAt, toS: number): Pose {
  'worklet';
  const { seconds } = patient.shown;
  if (toS !== seconds) patient.shown = { seconds: toS, running: toS - seconds < 0.2 };
  const last = Math.ceil(toS / STEP_S - 1e-6);
  while (patient.steps < last) {
    // The nudge keeps an input that is given for a step's very start from being rounded into the next.
    const inputs = inputsAt(patient.steps * STEP_S + 1e-9);
    patient.steps++;
    step(patient, inputs, STEP_S);
  }
  return poseOf(patient, toS);
}

/** The patient to advance to `toS`: this one, unless the clock has been set back or far ahead. */
export function readyFor(
  patient: Patient | null,
  lesions: readonly Lesion[],
  inputsAt: InputsAt,
  toS: number,
): Patient {
  'worklet';
  const gapS = patient ? toS - patient.steps * STEP_S : Infinity;
  if (patient && gapS > -0.1 && gapS < MAX_GAP_S) return patient;
  const fromS = Math.max(0, toS - (patient ? MAX_GAP_S / 2 : 0));
  return createPatient(lesions, inputsAt(fromS - STEP_S), fromS);
}

/** A still picture: where the eyes come to rest, without any nystagmus. */
export function settledPose(lesions: readonly Lesion[], changes?: Partial<Inputs>): Pose {
  'worklet';
  return poseOf(createPatient(lesions, { ...AT_EASE, ...changes }), 0);
}
