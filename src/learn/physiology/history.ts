// What a finding is, and ways of looking back through the poses from which one is read.
import type english from '@/i18n/locales/en.json';
import { type Eye, EYES } from '@/optics/eye';

import type { Pose } from './pose';

export type Sign = Exclude<keyof typeof english.finding, 'of' | 'bothEyes'>;

export interface Finding {
  sign: Sign;
  eye: Eye | 'both';
  /** In prism dioptres for an angle, and in mm for a lid or a pupil. */
  size?: number;
}

/** In order of time, and never empty. */
export type History = readonly Pose[];

export const lastOf = (history: History): Pose => history[history.length - 1];

/** The poses of the last `seconds`. */
export function since(history: History, seconds: number): History {
  const fromS = lastOf(history).seconds - seconds;
  return history.slice(history.findLastIndex((pose) => pose.seconds < fromS) + 1);
}

export function unchanged(poses: History, read: (pose: Pose) => unknown): boolean {
  return poses.every((pose) => read(pose) === read(poses[0]));
}

/** Splits a history wherever a value changes. */
export function stretchesOf<T>(history: History, read: (pose: Pose) => T): { value: T; poses: Pose[] }[] {
  const stretches: { value: T; poses: Pose[] }[] = [];
  for (const pose of history) {
    const last = stretches.at(-1);
    if (last?.value === read(pose)) last.poses.push(pose);
    else stretches.push({ value: read(pose), poses: [pose] });
  }
  return stretches;
}

export function forEachEye(signOf: (eye: Eye) => Sign | null): Finding[] {
  return EYES.flatMap((eye) => {
    const sign = signOf(eye);
    return sign ? [{ sign, eye }] : [];
  });
}
