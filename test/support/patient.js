// Examines the model patient as a recording would, and measures from the samples alone.
import { CONDITIONS, lesionsOf } from '@/learn/physiology/conditions';
import { readLesions } from '@/learn/physiology/lesions';
import { mirrored } from '@/learn/physiology/tellingTests';
import { runTrial, secondsBetween } from '@/learn/physiology/trial';
import { OTHER_EYE } from '@/optics/eye';

export const SAMPLE_S = 0.005;

export const mirroredLesions = (lesions) => lesions.map((lesion) => ({ ...lesion, side: OTHER_EYE[lesion.side] }));

export function mirroredPose(pose) {
  const flip = (eye) => ({ ...eye, rightDeg: -eye.rightDeg });
  const images = { R: pose.images.L && flip(pose.images.L), L: pose.images.R && flip(pose.images.R) };
  return { ...pose, R: flip(pose.L), L: flip(pose.R), images };
}

/**
 * Tests are written for a lesion on the right. For the left, this mirrors the examination and then the poses.
 * A patient is a condition's id, with its grade after a space if it is not complete, or a link's lesions.
 */
export function examiner(side) {
  const lesionsFor = (patient) => {
    const [id, grade = 'complete'] = patient.split(' ');
    if (CONDITIONS[id] && !CONDITIONS[id].symmetric) return lesionsOf(id, side, grade);
    const lesions = CONDITIONS[id] ? lesionsOf(id, 'R', grade) : readLesions(patient);
    return side === 'R' ? lesions : mirroredLesions(lesions);
  };
  const sample = (patient, steps, sampleS) =>
    side === 'R'
      ? runTrial(lesionsFor(patient), steps, sampleS)
      : runTrial(lesionsFor(patient), steps.map(mirrored), sampleS).map(mirroredPose);
  const record = (patient, steps, fromS, toS) => sample(patient, steps, secondsBetween(fromS, toS, SAMPLE_S));
  return {
    lesionsFor,
    sample,
    record,
    /** The pose when one step has been held for a while. */
    held: (patient, step = {}, forS = 2.5) => sample(patient, [{ ...step, atS: 0 }], [forS])[0],
    /** Two seconds of one step, once it has settled. */
    watched: (patient, step = {}) => record(patient, [{ ...step, atS: 0 }], 1.5, 3.5),
    /** The second after the target jumps. */
    jump: (patient, from, to) =>
      record(
        patient,
        [
          { ...from, atS: 0 },
          { ...to, atS: 2 },
        ],
        2,
        3.2,
      ),
  };
}

export const dioptres = (deg) => 100 * Math.tan((deg * Math.PI) / 180);

/** How far the eyes are turned in, beyond what the target's distance calls for. Below 0 they are turned out. */
export const esoDeg = ({ R, L, inputs }) =>
  L.rightDeg - R.rightDeg - (360 / Math.PI) * Math.atan(3.15 / inputs.distanceCm);

/** How much higher the right eye is. */
export const hyperDeg = ({ R, L }) => R.upDeg - L.upDeg;

export const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

export const valuesOf = (poses, eye, field = 'rightDeg') => poses.map((pose) => pose[eye][field]);

export const spreadOf = (values) => Math.max(...values) - Math.min(...values);

export const velocities = (poses, eye, field) =>
  valuesOf(poses, eye, field).flatMap((value, i, all) => (i === 0 ? [] : [(value - all[i - 1]) / SAMPLE_S]));

export const peakSpeed = (poses, eye, field) => Math.max(...velocities(poses, eye, field).map(Math.abs));

/** The speed of a nystagmus' slow phase, which takes up most of the time. */
export const driftOf = (poses, eye, field) => median(velocities(poses, eye, field));

/** The stretches of time in which a velocity passes a test. */
export function movements(poses, eye, field, passes) {
  const found = [];
  velocities(poses, eye, field).forEach((degS, i) => {
    if (!passes(degS)) return;
    if (found.at(-1)?.endS !== poses[i].seconds) found.push({ startS: poses[i].seconds, deg: 0, peak: 0, poses: [] });
    const last = found.at(-1);
    last.endS = poses[i + 1].seconds;
    last.deg += degS * SAMPLE_S;
    last.peak = Math.max(last.peak, Math.abs(degS));
    last.poses.push(poses[i + 1]);
  });
  return found;
}

expect.extend({
  toBeWithin: (value, min, max) => ({
    pass: value >= min && value <= max,
    message: () => `expected ${value} to lie from ${min} to ${max}`,
  }),
  toBeAbout: (value, wanted, slack = 1) => ({
    pass: Math.abs(value - wanted) <= slack,
    message: () => `expected ${value} to be ${wanted} ± ${slack}`,
  }),
});
