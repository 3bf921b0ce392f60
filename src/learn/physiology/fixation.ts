// Hering's law. Both eyes get the command that the fixing eye needs, and fusion hides what little is left over.
import { DEGREE } from '@/optics/angles';
import { type Eye, EYES, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { type Brainstem, pullsOf, type Setting } from './brainstem';
import { ease, FOREVER_S, SACCADE_LATENCY_S, saccadeDurationS, saccadeProgress } from './dynamics';
import type { Direction, Prism } from './inputs';
import type { Harm } from './lesions';
import { balance, type Orbit, RANGE_DEG } from './orbit';
import { degreesApart, directionOf, type Gaze, OUTWARD } from './pose';

/** Nobody strains by more than this many times what the eye lacks. */
const MAX_STRAIN = 6;
const REACHED_DEG = 0.5;
/** When the eyes need commands this far apart, and neither is better, neither is used. */
const HOPELESS_DEG = 60;
/** What fusion can overcome at a distance: 19Δ, 7Δ and 3Δ. */
const FUSION_DEG = { exo: 10.8, eso: 4, vertical: 1.7 };
const FUSING_S = 0.25;
const DRIFTING_S = 0.5;
/** The share of convergence that healthy eyes owe to fusion, and lose under a cover. */
const FUSED_CONVERGENCE = 0.16;

/** The command that one eye needs beyond the gaze itself, and how far it still misses with it. */
export interface Need extends Gaze {
  missDeg: number;
  limited: Direction | null;
}

/** What the eyes are to look at, and what each has to look with. */
export interface View {
  goal: Gaze;
  setting: Setting;
  prism: Prism | null;
  /** From 0 for an eye that sees nothing, to 1. */
  sight: Record<Eye, number>;
  /** The only uncovered eye tries to fix, even behind a shut lid. */
  forced: Eye | null;
  /** How long a saccade that has just set off will last, or 0. */
  launchedS: number;
}

export interface Fixation {
  dominant: Eye;
  fixing: Eye | null;
  needs: Record<Eye, Need>;
  /** What both eyes get beyond the gaze. */
  effort: Gaze;
  /** A sudden change of effort is made as a saccade. This is what was left to make at `startS`. */
  change: Gaze & { startS: number; durationS: number };
  /** What one eye gets beyond that, to fuse, or for want of fusion. */
  vergence: Record<Eye, Gaze>;
  /** How far a prism turned each eye's line of sight in the last step. */
  prismDeg: Record<Eye, Gaze>;
}

export function createFixation(dominant: Eye): Fixation {
  'worklet';
  const none = () => ({ rightDeg: 0, upDeg: 0 });
  const need = { ...none(), missDeg: 0, limited: null };
  return {
    dominant,
    fixing: dominant,
    needs: { R: need, L: need },
    effort: none(),
    change: { ...none(), startS: -1, durationS: 0.1 },
    vergence: { R: none(), L: none() },
    prismDeg: { R: none(), L: none() },
  };
}

/** An eye must turn towards a prism's apex to see the target. */
function turnedBy(prism: Prism | null, eye: Eye): Gaze {
  'worklet';
  if (prism?.eye !== eye) return { rightDeg: 0, upDeg: 0 };
  const deg = (Math.atan(prism.dioptres / 100) / DEGREE) * (prism.base === 'in' || prism.base === 'down' ? 1 : -1);
  const sideways = prism.base === 'in' || prism.base === 'out';
  return sideways ? { rightDeg: OUTWARD[eye] * deg, upDeg: 0 } : { rightDeg: 0, upDeg: deg };
}

/** How much an eye answered the last change of command, for the next guess. */
function response(movedDeg: number, changeDeg: number, before: number): number {
  'worklet';
  return Math.abs(changeDeg) > 0.2 ? clamp(movedDeg / changeDeg, 0.1, 1.3) : before;
}

/** Finds the command that brings one eye to the target, by secants. It remembers nothing, so it cannot wind up. */
function needOf(brainstem: Brainstem, orbit: Orbit, eye: Eye, { goal, setting }: View, prism: Gaze): Need {
  'worklet';
  const side = OUTWARD[eye];
  const fromRightDeg = goal.rightDeg + prism.rightDeg;
  const fromUpDeg = goal.upDeg + prism.upDeg;
  const wantedOutDeg = side * fromRightDeg - setting.convergenceDeg;
  let rightDeg = fromRightDeg;
  let upDeg = fromUpDeg;
  let at = balance(orbit, pullsOf(brainstem, eye, rightDeg, upDeg, setting));
  // An eye that is already at the end of its range has nothing more to give.
  const toOutDeg = clamp(wantedOutDeg, Math.min(-RANGE_DEG.in, at.outDeg), Math.max(RANGE_DEG.out, at.outDeg));
  let lackRightDeg = side * (toOutDeg - at.outDeg);
  let lackUpDeg = fromUpDeg - at.upDeg;

  const { R, L, U, D } = brainstem.ways;
  const strainDeg = MAX_STRAIN * Math.hypot(lackRightDeg, lackUpDeg);
  const leastRightDeg = Math.max(-L.maxCommandDeg, rightDeg - strainDeg);
  const mostRightDeg = Math.min(R.maxCommandDeg, rightDeg + strainDeg);
  const leastUpDeg = Math.max(-D.maxCommandDeg, upDeg - strainDeg);
  const mostUpDeg = Math.min(U.maxCommandDeg, upDeg + strainDeg);
  let rightResponse = 1;
  let upResponse = 1;
  for (let round = 0; round < 8; round++) {
    const byRightDeg = clamp(rightDeg + lackRightDeg / rightResponse, leastRightDeg, mostRightDeg) - rightDeg;
    const byUpDeg = clamp(upDeg + lackUpDeg / upResponse, leastUpDeg, mostUpDeg) - upDeg;
    if (Math.abs(byRightDeg) + Math.abs(byUpDeg) < 0.03) break;
    rightDeg += byRightDeg;
    upDeg += byUpDeg;
    const next = balance(orbit, pullsOf(brainstem, eye, rightDeg, upDeg, setting));
    // A change that was mostly along the other axis says little about this one.
    if (Math.abs(byRightDeg) > 0.5 * Math.abs(byUpDeg)) {
      rightResponse = response(side * (next.outDeg - at.outDeg), byRightDeg, rightResponse);
    }
    if (Math.abs(byUpDeg) > 0.5 * Math.abs(byRightDeg))
      upResponse = response(next.upDeg - at.upDeg, byUpDeg, upResponse);
    at = next;
    lackRightDeg = side * (toOutDeg - at.outDeg);
    lackUpDeg = fromUpDeg - at.upDeg;
  }
  const shortRightDeg = Math.abs(goal.rightDeg) > 10 ? Math.sign(goal.rightDeg) * lackRightDeg : 0;
  const shortUpDeg = Math.abs(goal.upDeg) > 10 ? Math.sign(goal.upDeg) * lackUpDeg : 0;
  const short = shortRightDeg > shortUpDeg ? directionOf(goal.rightDeg, 0) : directionOf(0, goal.upDeg);
  return {
    rightDeg: rightDeg - goal.rightDeg,
    upDeg: upDeg - goal.upDeg,
    missDeg: Math.hypot(lackRightDeg, lackUpDeg),
    limited: Math.max(shortRightDeg, shortUpDeg) > 4 ? short : null,
  };
}

/** The eye that sees better and strains less. Null if neither sees, or each would have to throw the other far off. */
function choose({ needs, fixing, dominant }: Fixation, { sight, forced }: View): Eye | null {
  'worklet';
  if (sight.R === 0 || sight.L === 0) return sight.R > 0 ? 'R' : sight.L > 0 ? 'L' : forced;
  const cost = (eye: Eye) =>
    Math.hypot(needs[eye].rightDeg, needs[eye].upDeg) + 8 * needs[eye].missDeg - 60 * sight[eye];
  const other = OTHER_EYE[dominant];
  const leadDeg = cost(dominant) - cost(other);
  if (degreesApart(needs.R, needs.L) > HOPELESS_DEG && Math.abs(leadDeg) < 6) return null;
  return leadDeg > (fixing === other ? 1 : 4) ? other : dominant;
}

/** Whether the eyes can be held together. Each needs sight and reach, and a childhood squint has no fusion. */
function canFuse({ needs }: Fixation, brainstem: Brainstem, harm: Harm, view: View, unfusedDeg: number): boolean {
  'worklet';
  const { R, L } = needs;
  const { sight, goal, setting } = view;
  if (Math.min(sight.R, sight.L) < 0.2 || Math.max(R.missDeg, L.missDeg) > REACHED_DEG) return false;
  if (harm.R.convergentTone + harm.R.divergentTone + harm.L.convergentTone + harm.L.divergentTone > 0) return false;
  const sideGaze = 1 - Math.hypot(goal.rightDeg, goal.upDeg) / 70;
  const exoDeg = L.rightDeg - R.rightDeg + unfusedDeg - 0.8 * brainstem.latentOutDeg;
  const esoRangeDeg = FUSION_DEG.eso + Math.min(4, setting.convergenceDeg);
  return (
    exoDeg < sideGaze * FUSION_DEG.exo + Math.min(unfusedDeg, (1 - sideGaze) * FUSION_DEG.exo) &&
    -exoDeg < sideGaze * esoRangeDeg &&
    Math.abs(R.upDeg - L.upDeg) < sideGaze * FUSION_DEG.vertical
  );
}

/** While fusion draws one eye back, the other keeps the target. */
function isRejoining({ fixing, needs, effort, vergence }: Fixation): boolean {
  'worklet';
  if (!fixing) return false;
  const { rightDeg, upDeg } = vergence[OTHER_EYE[fixing]];
  return (
    degreesApart(needs[OTHER_EYE[fixing]], { rightDeg: effort.rightDeg + rightDeg, upDeg: effort.upDeg + upDeg }) > 0.05
  );
}

/** An eye that takes up fixation keeps its place until the saccade, and so does the one that gives it up. */
function handOver(fixation: Fixation, to: Eye): void {
  'worklet';
  const { effort, vergence } = fixation;
  const { rightDeg, upDeg } = vergence[to];
  effort.rightDeg += rightDeg;
  effort.upDeg += upDeg;
  for (const eye of EYES) {
    vergence[eye].rightDeg -= rightDeg;
    vergence[eye].upDeg -= upDeg;
  }
}

export function fixate(
  fixation: Fixation,
  brainstem: Brainstem,
  harm: Harm,
  orbits: Record<Eye, Orbit>,
  view: View,
  seconds: number,
  stepS: number,
): void {
  'worklet';
  const { needs, effort, vergence } = fixation;
  const prismDeg = { R: turnedBy(view.prism, 'R'), L: turnedBy(view.prism, 'L') };
  needs.R = needOf(brainstem, orbits.R, 'R', view, prismDeg.R);
  needs.L = needOf(brainstem, orbits.L, 'L', view, prismDeg.L);
  const unfusedDeg = 2 * view.setting.convergenceDeg * (FUSED_CONVERGENCE + 0.6 * harm.R.convergence);
  const fused = canFuse(fixation, brainstem, harm, view, unfusedDeg);
  const fixing = fused && isRejoining(fixation) ? fixation.fixing : choose(fixation, view);
  const needed = fixing ? needs[fixing] : { rightDeg: 0, upDeg: 0 };

  const displaced = fixing !== null && degreesApart(prismDeg[fixing], fixation.prismDeg[fixing]) > 0;
  if (stepS !== FOREVER_S && (view.launchedS > 0 || fixing !== fixation.fixing || displaced)) {
    if (fixing) handOver(fixation, fixing);
    fixation.change = {
      rightDeg: effort.rightDeg - needed.rightDeg,
      upDeg: effort.upDeg - needed.upDeg,
      startS: view.launchedS > 0 ? seconds - stepS : seconds + SACCADE_LATENCY_S,
      durationS: view.launchedS || saccadeDurationS(degreesApart(effort, needed)),
    };
  }
  const { change } = fixation;
  const left = stepS === FOREVER_S ? 0 : 1 - saccadeProgress(seconds - change.startS, change.durationS);
  effort.rightDeg = needed.rightDeg + left * change.rightDeg;
  effort.upDeg = needed.upDeg + left * change.upDeg;
  fixation.fixing = fixing;
  fixation.prismDeg = prismDeg;

  for (const eye of EYES) {
    const loose = fixing === OTHER_EYE[eye] ? OUTWARD[eye] * unfusedDeg : 0;
    const own = vergence[eye];
    const timeS = fused ? FUSING_S : DRIFTING_S;
    own.rightDeg = ease(own.rightDeg, fused ? needs[eye].rightDeg - needed.rightDeg : loose, timeS, stepS);
    own.upDeg = ease(own.upDeg, fused ? needs[eye].upDeg - needed.upDeg : 0, timeS, stepS);
  }
}
