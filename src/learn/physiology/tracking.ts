// Where the patient means to look: saccades, pursuit and the vestibulo-ocular reflex.
import { clamp } from '@/optics/geometry';

import type { Brainstem } from './brainstem';
import { mix, SACCADE_LATENCY_S, saccadeDurationS, saccadeProgress, STEP_S } from './dynamics';
import type { HeadState } from './head';
import type { Inputs } from './inputs';
import type { Harm } from './lesions';
import { degreesApart, type Gaze, type Movement } from './pose';

const PURSUIT_LATENCY_S = 0.15;
const MAX_PURSUIT_DEG_S = 60;
/** The lag that calls for a catch-up saccade, and the least time between two. */
const TOLERATED_DEG = 1.2;
const SHORTEST_GLIDE_S = 0.22;
const ON_TARGET_DEG = 0.05;
/** From this size on, a saccade lands short. */
const LARGE_DEG = 12;
const UNDERSHOOT = 0.1;
const CORRECTION_AFTER_S = 0.15;
/** A finger reports its place once a frame. This filter, in radians a second, makes a smooth path of that. */
const SMOOTHING = 40;
/** A target that glides further than this in one frame has jumped. */
const JUMP_DEG = 12;

export interface Saccade {
  kind: 'saccade' | 'correction' | 'catchUp';
  rightDeg: number;
  upDeg: number;
  /** Each of its two parts can be slowed by itself. */
  rightS: number;
  upS: number;
  elapsedS: number;
  /** Its size, as a share of what was needed. */
  gain: number;
}

export interface Tracking {
  /** In the head. */
  gaze: Gaze;
  /** Where the gaze will be when the saccade under way has landed. */
  goal: Gaze;
  /** The target as it is seen, before the head turns, and its speed in each second. */
  seen: Gaze;
  velocity: Gaze;
  movingS: number;
  stillS: number;
  saccade: Saccade | null;
  sinceSaccadeS: number;
  /** The time left until the next saccade, and what the wait is called. Null when none is needed. */
  wait: { leftS: number; name: 'latency' | 'undershoot' | 'overshoot' } | null;
  movement: Movement;
}

/** The drum's middle is straight ahead. */
export function targetOf(inputs: Inputs): Gaze {
  'worklet';
  return inputs.drum ? { rightDeg: 0, upDeg: 0 } : { rightDeg: inputs.rightDeg, upDeg: inputs.upDeg };
}

/** Where a saccade can take the gaze. It is never sent back from where something else has put it. */
function withinReach({ ways }: Brainstem, from: Gaze, rightDeg: number, upDeg: number): Gaze {
  'worklet';
  const { R, L, U, D } = ways;
  return {
    rightDeg: clamp(rightDeg, Math.min(-L.saccadeRangeDeg, from.rightDeg), Math.max(R.saccadeRangeDeg, from.rightDeg)),
    upDeg: clamp(upDeg, Math.min(-D.saccadeRangeDeg, from.upDeg), Math.max(U.saccadeRangeDeg, from.upDeg)),
  };
}

function turn({ ways }: Brainstem, gaze: Gaze, rightDeg: number, upDeg: number): void {
  'worklet';
  gaze.rightDeg = clamp(gaze.rightDeg + rightDeg, -ways.L.rangeDeg, ways.R.rangeDeg);
  gaze.upDeg = clamp(gaze.upDeg + upDeg, -ways.D.rangeDeg, ways.U.rangeDeg);
}

/** Settled on the target, as if the head had been turned while they looked at it. */
export function createTracking(brainstem: Brainstem, inputs: Inputs): Tracking {
  'worklet';
  const seen = targetOf(inputs);
  const carried = { rightDeg: 0, upDeg: 0 };
  turn(brainstem, carried, -inputs.turnDeg, -inputs.chinDeg);
  const gaze = withinReach(brainstem, carried, seen.rightDeg - inputs.turnDeg, seen.upDeg - inputs.chinDeg);
  return {
    gaze,
    goal: { ...gaze },
    seen,
    velocity: { rightDeg: 0, upDeg: 0 },
    movingS: 0,
    stillS: 1,
    saccade: null,
    sinceSaccadeS: 1,
    wait: null,
    movement: 'fixation',
  };
}

/** Follows the target's place and speed, and returns how far it glided in this step. */
function watch(tracking: Tracking, inputs: Inputs): Gaze {
  'worklet';
  const { seen, velocity } = tracking;
  const target = targetOf(inputs);
  const apartDeg = degreesApart(target, seen);
  if (!inputs.smooth || apartDeg > JUMP_DEG) {
    const jumped = apartDeg > ON_TARGET_DEG;
    if (jumped && tracking.wait?.name !== 'latency') tracking.wait = { leftS: SACCADE_LATENCY_S, name: 'latency' };
    tracking.seen = target;
    velocity.rightDeg = velocity.upDeg = 0;
    return velocity;
  }
  const missedRightDeg = target.rightDeg - seen.rightDeg - velocity.rightDeg * STEP_S;
  const missedUpDeg = target.upDeg - seen.upDeg - velocity.upDeg * STEP_S;
  const glide = {
    rightDeg: (velocity.rightDeg + 2 * SMOOTHING * missedRightDeg) * STEP_S,
    upDeg: (velocity.upDeg + 2 * SMOOTHING * missedUpDeg) * STEP_S,
  };
  seen.rightDeg += glide.rightDeg;
  seen.upDeg += glide.upDeg;
  velocity.rightDeg += SMOOTHING * SMOOTHING * missedRightDeg * STEP_S;
  velocity.upDeg += SMOOTHING * SMOOTHING * missedUpDeg * STEP_S;
  return glide;
}

/** Whether the eyes pursued in this step. Once started, they foresee the target's turns. */
function pursue(tracking: Tracking, brainstem: Brainstem, glide: Gaze): boolean {
  'worklet';
  const speedDegS = Math.hypot(tracking.velocity.rightDeg, tracking.velocity.upDeg);
  tracking.stillS = speedDegS > 0.5 ? 0 : tracking.stillS + STEP_S;
  tracking.movingS = tracking.stillS > 0.1 ? 0 : tracking.movingS + STEP_S;
  if (tracking.movingS < PURSUIT_LATENCY_S) return false;

  // The line through 0.98 at 10°/s and 0.75 at 60°/s.
  const gain = Math.min(clamp(0.98 - 0.0046 * (speedDegS - 10), 0.6, 0.98), MAX_PURSUIT_DEG_S / speedDegS);
  const { R, L, U, D } = brainstem.ways;
  const rightDeg = glide.rightDeg * gain * (glide.rightDeg > 0 ? R : L).pursuit;
  turn(brainstem, tracking.gaze, rightDeg, glide.upDeg * gain * (glide.upDeg > 0 ? U : D).pursuit);
  return true;
}

function planSaccade(kind: Saccade['kind'], from: Gaze, to: Gaze, brainstem: Brainstem, harm: Harm): Saccade {
  'worklet';
  const { R, L, U, D } = brainstem.ways;
  const neededDeg = degreesApart(from, to);
  const rightward = to.rightDeg > from.rightDeg;
  const gain = neededDeg >= LARGE_DEG && kind !== 'catchUp' ? 1 - UNDERSHOOT : 1;
  // A fastigial nucleus brakes the saccades to its own side, and speeds those to the other.
  const own = harm[rightward ? 'R' : 'L'].fastigial;
  const other = harm[rightward ? 'L' : 'R'].fastigial;
  const sidewaysGain = neededDeg < 2 ? 1 : mix(gain * (1 - 0.3 * other), 1.38, Math.sqrt(own));
  const rightDeg = sidewaysGain * (to.rightDeg - from.rightDeg);
  const upDeg = gain * (to.upDeg - from.upDeg);
  const sizeDeg = Math.hypot(rightDeg, upDeg);
  const durationS = saccadeDurationS(sizeDeg);
  const lasting = (deg: number, slowness: number) => Math.max(durationS, slowness * saccadeDurationS(Math.abs(deg)));
  return {
    kind,
    rightDeg,
    upDeg,
    rightS: lasting(rightDeg, (rightward ? R : L).slowness),
    upS: lasting(upDeg, (upDeg > 0 ? U : D).slowness),
    elapsedS: 0,
    gain: sizeDeg / neededDeg,
  };
}

/** Starts a saccade when one is needed and due. */
function refixate(tracking: Tracking, brainstem: Brainstem, harm: Harm, head: HeadState, pursuing: boolean): void {
  'worklet';
  const { gaze, seen, wait } = tracking;
  const to = withinReach(brainstem, gaze, seen.rightDeg - head.turnDeg, seen.upDeg - head.chinDeg);
  // The longer a small lag lasts, the less it is put up with.
  const toleratedDeg = pursuing ? Math.max(0.2, TOLERATED_DEG - 0.3 * tracking.sinceSaccadeS) : ON_TARGET_DEG;
  if (degreesApart(gaze, to) <= toleratedDeg) {
    tracking.wait = null;
  } else if (pursuing ? tracking.sinceSaccadeS >= SHORTEST_GLIDE_S : wait && wait.leftS < STEP_S / 2) {
    const planned = wait?.name === 'latency' ? 'saccade' : 'correction';
    tracking.saccade = planSaccade(pursuing ? 'catchUp' : planned, gaze, to, brainstem, harm);
    tracking.wait = null;
  } else if (!wait && !pursuing) {
    tracking.wait = { leftS: SACCADE_LATENCY_S, name: 'latency' };
  }
}

function fly(tracking: Tracking, brainstem: Brainstem, saccade: Saccade): void {
  'worklet';
  const { rightDeg, upDeg, rightS, upS, elapsedS } = saccade;
  saccade.elapsedS += STEP_S;
  const right = saccadeProgress(saccade.elapsedS, rightS);
  const up = saccadeProgress(saccade.elapsedS, upS);
  const stepRightDeg = rightDeg * (right - saccadeProgress(elapsedS, rightS));
  turn(brainstem, tracking.gaze, stepRightDeg, upDeg * (up - saccadeProgress(elapsedS, upS)));
  tracking.goal = { ...tracking.gaze };
  turn(brainstem, tracking.goal, rightDeg * (1 - right), upDeg * (1 - up));
  tracking.movement = saccade.kind;
  if (right < 1 || up < 1) return;
  tracking.saccade = null;
  tracking.sinceSaccadeS = 0;
  tracking.wait ??= { leftS: CORRECTION_AFTER_S, name: saccade.gain > 1.01 ? 'overshoot' : 'undershoot' };
}

/** One step. A patient who sees nothing still looks where they are told to, but cannot pursue. */
export function track(
  tracking: Tracking,
  brainstem: Brainstem,
  harm: Harm,
  head: HeadState,
  inputs: Inputs,
  sees: boolean,
): void {
  'worklet';
  if (tracking.wait) tracking.wait.leftS -= STEP_S;
  tracking.sinceSaccadeS += STEP_S;
  turn(brainstem, tracking.gaze, head.reflex.rightDeg, head.reflex.upDeg);
  const glide = watch(tracking, inputs);
  const pursuing = sees && pursue(tracking, brainstem, glide);
  if (!tracking.saccade) refixate(tracking, brainstem, harm, head, pursuing);
  if (tracking.saccade) return fly(tracking, brainstem, tracking.saccade);
  tracking.goal = tracking.gaze;
  tracking.movement = pursuing ? 'pursuit' : (tracking.wait?.name ?? 'fixation');
}
