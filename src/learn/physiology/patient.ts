// The whole patient: plain data, stepped by worklets, so that a phone can run it on its UI thread.
import { type Eye, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { type Brainstem, createBrainstem, type Setting } from './brainstem';
import { convergenceDeg } from './convergence';
import { createDelay, type Delay, delayed, ease, FOREVER_S, STEP_S } from './dynamics';
import { createFixation, fixate, type Fixation } from './fixation';
import { createGlobe, type Globe, moveEye } from './globe';
import { createHead, type HeadState, moveHead } from './head';
import { actsOn, AT_EASE, type Inputs, type InputsAt } from './inputs';
import { type Harm, harmOf, type Lesion } from './lesions';
import { createLids, driveLids, type Lids, sightPastLid } from './lids';
import { createNystagmus, drift, type Nystagmus } from './nystagmus';
import { createOrbit, type Orbit } from './orbit';
import { createOscillations, oscillate, type Oscillations } from './oscillations';
import { poseOf } from './patientPose';
import { AT_REST, type EyePose, OUTWARD, type Pose } from './pose';
import { createPupils, movePupils, type Pupils } from './pupils';
import { createTracking, track, type Tracking } from './tracking';

const VERGENCE_LATENCY_S = 0.16;
const VERGENCE_S = 0.18;
/** After a longer gap than this, the patient is settled afresh and shown only the last moments. */
const MAX_GAP_S = 2;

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

/** The side with less harm. Between equals it is the side not named first, so that mirrored lesions mirror all. */
function dominantOf(lesions: readonly Lesion[]): Eye {
  'worklet';
  const rightward = lesions.reduce((sum, { side, severity }) => sum + OUTWARD[side] * severity, 0);
  if (Math.abs(rightward) > 1e-9) return rightward > 0 ? 'L' : 'R';
  return lesions.length > 0 ? OTHER_EYE[lesions[0].side] : 'R';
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
