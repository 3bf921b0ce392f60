import { EYES, OTHER_EYE } from '@/optics/eye';
import { type Finding, forEachEye, type History, lastOf, since, stretchesOf, unchanged } from './history';
import type { Pose } from './pose';

const lengthS = (poses: History) => lastOf(poses).seconds - poses[0].seconds;
const after = (poses: History, seconds: number) =>
  poses.find((pose) => pose.seconds >= poses[0].seconds + seconds) ?? lastOf(poses);
const gapMm = ({ R, L }: Pose) => R.pupilMm - L.pupilMm;

/** Nothing but the torch has changed what the pupils answer. */
const torchAlone = (poses: History) =>
  unchanged(poses, ({ inputs: { room, distanceCm, drops, cover } }) => `${room} ${distanceCm} ${drops} ${cover}`);

function toLight(history: History): Finding[] {
  const stretches = stretchesOf(history, ({ inputs }) => inputs.torch);
  const { value: lit, poses } = stretches[stretches.length - 1];
  if (!lit || stretches.length < 2 || lengthS(poses) < 1 || !torchAlone(poses)) return [];

  // The torch may have spent a moment between the eyes.
  const before = stretches.slice(0, -1).findLast((each) => each.value !== null || lengthS(each.poses) > 1);
  if (!before?.value) {
    // A pupil that has had no time to widen has little room to narrow.
    const earlier = since(history, lengthS(poses) + 2.5);
    const rested =
      torchAlone(earlier) && earlier.every((pose) => pose.seconds >= poses[0].seconds || !pose.inputs.torch);
    return forEachEye((eye) => {
      const narrowedMm = poses[0][eye].pupilMm - Math.min(...poses.map((pose) => pose[eye].pupilMm));
      return narrowedMm > 0.2 ? 'lightReaction' : rested ? 'noLightReaction' : null;
    });
  }
  // A swing compares the pupils at the same time after the light has reached each eye.
  const forS = Math.min(lengthS(poses), lengthS(before.poses));
  if (lit === 'both' || before.value !== OTHER_EYE[lit] || forS < 1.8 || !torchAlone([...before.poses, ...poses]))
    return [];
  const [then, now] = [after(before.poses, forS), after(poses, forS)];
  return EYES.some((eye) => now[eye].pupilMm - then[eye].pupilMm > 0.15) ? [{ sign: 'afferentDefect', eye: lit }] : [];
}

function toDark(history: History): Finding[] {
  const now = lastOf(history);
  const bright = history.findLast(({ inputs }) => inputs.room === 'bright');
  if (!bright || now.seconds - bright.seconds < 3 || now.inputs.torch) return [];
  const smaller = gapMm(now) > 0 ? 'L' : 'R';
  const lags = Math.abs(gapMm(now)) > Math.abs(gapMm(bright)) + 0.45;
  const widens = EYES.every((eye) => now[eye].pupilMm > bright[eye].pupilMm + 0.8);
  return lags && widens ? [{ sign: 'dilationLag', eye: smaller }] : [];
}

function toNear(history: History): Finding[] {
  const now = lastOf(history);
  const far = history.findLast(({ inputs }) => inputs.distanceCm > 150);
  if (!far || now.inputs.distanceCm > 40 || now.inputs.torch || far.inputs.room !== now.inputs.room) return [];
  return forEachEye((eye) => (far[eye].pupilMm - now[eye].pupilMm > 0.35 ? 'nearReaction' : null));
}

/** How the pupils answered the last change, and how their sizes compare. */
export function pupilFindings(history: History): { reactions: Finding[]; sizes: Finding[] } {
  const gap = gapMm(lastOf(history));
  const size = Math.max(0.5, Math.round(2 * Math.abs(gap)) / 2);
  return {
    reactions: [...toLight(history), ...toDark(history), ...toNear(history)],
    sizes: Math.abs(gap) > 0.24 ? [{ sign: 'largerPupil', eye: gap > 0 ? 'R' : 'L', size }] : [],
  };
}
