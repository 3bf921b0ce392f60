// What an examiner would note, read from poses alone. It knows no lesion and names no condition.
import { DEGREE } from '@/optics/angles';
import { type Eye, OTHER_EYE } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import { convergenceDeg } from './convergence';
import { saccadeDurationS } from './dynamics';
import { type Finding, forEachEye, type History, lastOf, since, stretchesOf, unchanged } from './history';
import { actsOn, type Direction } from './inputs';
import type { Lesion } from './lesions';
import { healthyLidMm } from './lids';
import { RANGE_DEG } from './orbit';
import { degreesApart, directionOf, type Gaze, OUTWARD, type Pose } from './pose';
import { pupilFindings } from './pupilFindings';
import type { TellingTest } from './tellingTests';
import { targetOf } from './tracking';
import { runTrial, secondsBetween } from './trial';

/** The findings need this much of the past, at about this many poses a second. */
export const HISTORY_S = 8;
export const HISTORY_HZ = 60;
/** A passing sign is still named for this long. */
const RECENT_S = 1.8;

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

const pathDeg = (places: Gaze[]) =>
  places.slice(1).reduce((sum, to, index) => sum + degreesApart(places[index], to), 0);

function wayOf(eye: Eye, direction: Direction): 'In' | 'Out' | 'Up' | 'Down' {
  if (direction === 'U' || direction === 'D') return direction === 'U' ? 'Up' : 'Down';
  return direction === eye ? 'Out' : 'In';
}

function targetInHead({ inputs, head }: Pose): Gaze {
  const { rightDeg, upDeg } = targetOf(inputs);
  return {
    rightDeg: clamp(rightDeg - head.turnDeg, -RANGE_DEG.out, RANGE_DEG.out),
    upDeg: clamp(upDeg - head.chinDeg, -RANGE_DEG.down, RANGE_DEG.up),
  };
}

/** In the steps in which prisms come, if the angle has kept its sign and at least this size. */
function heldDioptres(angles: number[], leastDeg: number): number {
  if (!angles.every((deg) => deg > leastDeg) && !angles.every((deg) => deg < -leastDeg)) return 0;
  const dioptres = 100 * Math.tan(clamp(mean(angles), -50, 50) * DEGREE);
  const step = Math.abs(dioptres) > 20 ? 5 : 2;
  return step * Math.round(dioptres / step);
}

function alignment(history: History): Finding[] {
  const { fixing } = lastOf(history);
  const poses = since(history, 0.5);
  const exoDeg = poses.map(({ R, L, inputs }) => R.rightDeg - L.rightDeg + 2 * convergenceDeg(inputs.distanceCm));
  const converged = unchanged(since(history, 1), ({ inputs }) => inputs.distanceCm);
  const out = converged ? heldDioptres(exoDeg, 2) : 0;
  const eye = fixing && OTHER_EYE[fixing];
  const higher = eye ?? 'R';
  const up = heldDioptres(
    poses.map((pose) => pose[higher].upDeg - pose[OTHER_EYE[higher]].upDeg),
    1.5,
  );
  return [
    ...(out ? [{ sign: out > 0 ? 'turnedOut' : 'turnedIn', eye: eye ?? 'both', size: Math.abs(out) } as const] : []),
    ...(up ? [{ sign: up > 0 ? 'turnedUp' : 'turnedDown', eye: higher, size: Math.abs(up) } as const] : []),
  ];
}

function range(history: History): Finding[] {
  const now = lastOf(history);
  const limits = forEachEye((eye) => {
    const { limited } = now[eye];
    return limited && `limited${wayOf(eye, limited)}`;
  });
  const offDeg = (pose: Pose) => {
    const { fixing, inputs } = pose;
    if (!fixing || inputs.drum || inputs.prism) return 0;
    const rightDeg = pose[fixing].rightDeg + OUTWARD[fixing] * convergenceDeg(inputs.distanceCm);
    return degreesApart({ rightDeg, upDeg: pose[fixing].upDeg }, targetInHead(pose));
  };
  const short = !now[now.fixing ?? 'R'].limited && since(history, 1).every((pose) => offDeg(pose) > 5);
  return short ? [{ sign: 'gazeShort', eye: 'both' }, ...limits] : limits;
}

/** A turned eye twists as it rises or falls, and any eye as the head tilts, so torsion is judged without either. */
function torsion(history: History): Finding[] {
  const poses = since(history, 1);
  if (poses.some((pose) => Math.abs(pose.head.tiltDeg) > 2 || Math.abs(targetInHead(pose).upDeg) > 8)) return [];
  return forEachEye((eye) => {
    const deg = mean(poses.map((pose) => pose[eye].intorsionDeg));
    return Math.abs(deg) < 2.2 ? null : deg > 0 ? 'intorted' : 'extorted';
  });
}

function nystagmus(history: History): Finding[] {
  const { inputs, fixing } = lastOf(history);
  const poses = since(history, 0.4);
  const beats = forEachEye((eye) => {
    const { beat } = poses[0][eye];
    return beat && unchanged(poses, (pose) => pose[eye].beat) ? `beats${beat}` : null;
  });
  const watching = since(history, 1.5);
  if (!inputs.drum || !fixing || !unchanged(watching, (pose) => pose.inputs.drum)) return beats;
  // Slow and quick phases each cover the same way, so a healthy eye travels about one and a half times the stripes'.
  const travelDeg = pathDeg(watching.map((pose) => pose[fixing]));
  const stripesDeg = Math.min(inputs.drumDegS, 40) * (lastOf(watching).seconds - watching[0].seconds);
  return travelDeg < 0.95 * stripesDeg ? [{ sign: 'weakDrum', eye: 'both' }] : beats;
}

/** Whether an eye's fastest moment fell well under the main sequence, allowing for what the gaps between poses hide. */
function wasSlow(poses: History, eye: Eye): boolean {
  const sizeDeg = Math.max(...poses.map((pose) => degreesApart(pose[eye], poses[0][eye])));
  const gaps = poses.slice(1).map((pose, index) => ({
    seconds: pose.seconds - poses[index].seconds,
    deg: degreesApart(pose[eye], poses[index][eye]),
  }));
  const peakDegS = Math.max(...gaps.map(({ deg, seconds }) => deg / seconds));
  const longestS = Math.max(...gaps.map(({ seconds }) => seconds));
  return sizeDeg > 10 && peakDegS < (0.62 * 1.875 * sizeDeg) / (saccadeDurationS(sizeDeg) + 1.5 * longestS);
}

function saccades(history: History): Finding[] {
  const recent = since(history, RECENT_S);
  const stretches = stretchesOf(recent, ({ movement }) => movement);
  const startS =
    stretches.findLast(({ value }, index) => index > 0 && value === 'saccade')?.poses[0].seconds ?? Infinity;
  const first = recent.findLastIndex(({ seconds }) => seconds < startS);
  const flight = recent.slice(first).filter(({ seconds }) => seconds < startS + 0.45);
  const landed = lastOf(history).seconds >= startS + 0.45;

  const targets = recent.map(targetInHead);
  const gliding = targets.slice(1).filter((to, index) => degreesApart(targets[index], to) > 0).length / targets.length;
  const count = (movement: Pose['movement']) => stretches.filter(({ value }) => value === movement).length;
  const signs = [
    count('overshoot') > 0 && 'overshoot',
    count('squareWave') > 0 && 'squareWave',
    // A healthy eye also needs steps for a target that is moved fast or jerkily.
    count('catchUp') >= 5 && pathDeg(targets) < 24 * gliding * RECENT_S && 'steps',
  ] as const;
  return [
    ...forEachEye((eye) => (landed && wasSlow(flight, eye) ? 'slowSaccade' : null)),
    ...signs.flatMap((sign) => (sign ? [{ sign, eye: 'both' } as const] : [])),
  ];
}

/** The movement with which an eye takes up the target when the cover moves. */
function coverTest(history: History): Finding[] {
  const now = lastOf(history);
  const before = since(history, 2.4).findLast(({ inputs }) => inputs.cover !== now.inputs.cover);
  if (!before || now.seconds - before.seconds < 0.7) return [];
  const between = since(history, now.seconds - before.seconds + 0.5);
  if (pathDeg(between.map(targetInHead)) > 0.5 || !unchanged(between, ({ inputs }) => inputs.distanceCm)) return [];
  return forEachEye((eye) => {
    const image = now.images[eye];
    if (!image || Math.hypot(image.rightDeg, image.upDeg) > 2.5 || now[eye].beat) return null;
    const direction = directionOf(now[eye].rightDeg - before[eye].rightDeg, now[eye].upDeg - before[eye].upDeg);
    return degreesApart(now[eye], before[eye]) > 1.5 ? `moves${wayOf(eye, direction)}` : null;
  });
}

function lids(history: History): Finding[] {
  const now = lastOf(history);
  const poses = since(history, 0.4);
  const lid = (eye: Eye): Finding[] => {
    if (actsOn(now.inputs.lift, eye)) return [];
    if (now[eye].lidMm - now[eye].lowerLidMm < 0.8) return [{ sign: 'lidShut', eye }];
    const lowMm = mean(poses.map((pose) => healthyLidMm(pose[eye].upDeg) - pose[eye].lidMm));
    if (lowMm > 0.9) return [{ sign: 'ptosis', eye, size: Math.round(lowMm) }];
    return lowMm < -1 ? [{ sign: 'lidRetracted', eye }] : [];
  };
  const drawnBack = (eye: Eye) => poses.some((pose) => pose[eye].retractionMm > 0.6);
  return [...lid('R'), ...lid('L'), ...forEachEye((eye) => (drawnBack(eye) ? 'globeBack' : null))];
}

/** What holds at the last of these poses, the answer to the test in hand first. */
export function findingsIn(history: History): Finding[] {
  const { reactions, sizes } = pupilFindings(history);
  const findings = [
    ...reactions,
    ...[coverTest, saccades, range, nystagmus, alignment, lids].flatMap((read) => read(history)),
    ...sizes,
    ...torsion(history),
  ];
  const twinOf = ({ sign, eye, size }: Finding) =>
    findings.find((other) => other.sign === sign && other.size === size && other.eye !== eye);
  return findings.flatMap((finding) => {
    if (!twinOf(finding)) return [finding];
    return finding.eye === 'R' ? [{ ...finding, eye: 'both' as const }] : [];
  });
}

/** Everything that a test brings out, in the order in which it first shows, each at its largest. */
export function findingsOf(lesions: readonly Lesion[], { steps, durationS }: TellingTest): Finding[] {
  const poses = runTrial(lesions, steps, secondsBetween(0, durationS, 1 / HISTORY_HZ));
  const found = new Map<string, Finding>();
  for (let end = HISTORY_HZ; end <= poses.length; end += HISTORY_HZ / 4) {
    for (const finding of findingsIn(poses.slice(Math.max(0, end - HISTORY_S * HISTORY_HZ), end))) {
      const key = `${finding.sign} ${finding.eye}`;
      if ((finding.size ?? 0) >= (found.get(key)?.size ?? 0)) found.set(key, finding);
    }
  }
  return [...found.values()];
}
