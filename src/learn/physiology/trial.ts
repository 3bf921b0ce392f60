import { scripted, type Step } from './inputs';
import type { Lesion } from './lesions';
import { advance, createPatient } from './patient';
import type { Pose } from './pose';

/** The poses at these seconds, in any order, of a patient who starts at ease and is then examined. */
export function runTrial(lesions: readonly Lesion[], steps: readonly Step[], sampleS: readonly number[]): Pose[] {
  const patient = createPatient(lesions);
  const inputsAt = scripted([...steps].sort((a, b) => a.atS - b.atS));
  const inOrder = [...new Set(sampleS)].sort((a, b) => a - b);
  const poses = new Map(inOrder.map((seconds) => [seconds, advance(patient, inputsAt, seconds)]));
  return sampleS.map((seconds) => poses.get(seconds)!);
}

/** The seconds from `fromS` to `toS`, this far apart. */
export function secondsBetween(fromS: number, toS: number, everyS: number): number[] {
  return Array.from({ length: Math.round((toS - fromS) / everyS) + 1 }, (_, index) => fromS + index * everyS);
}
