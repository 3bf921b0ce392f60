// The parts from which everything that takes time is made.
import { clamp } from '@/optics/geometry';

/** The model moves in steps of this length, whatever the frame rate. */
export const STEP_S = 0.005;

/** A step this long takes everything straight to where it would come to rest. */
export const FOREVER_S = 1e6;

export function mix(from: number, to: number, part: number): number {
  'worklet';
  return from + (to - from) * part;
}

/** An exponential approach. */
export function ease(value: number, goal: number, timeConstantS: number, stepS: number): number {
  'worklet';
  return goal + (value - goal) * Math.exp(-stepS / timeConstantS);
}

export interface Delay {
  values: number[];
  index: number;
}

export function createDelay(seconds: number): Delay {
  'worklet';
  return { values: new Array<number>(Math.round(seconds / STEP_S)).fill(0), index: 0 };
}

/** Puts this step's value in, and takes out the one that has waited long enough. */
export function delayed(delay: Delay, value: number, stepS: number): number {
  'worklet';
  if (stepS === FOREVER_S) delay.values.fill(value);
  const oldest = delay.values[delay.index];
  delay.values[delay.index] = value;
  delay.index = (delay.index + 1) % delay.values.length;
  return oldest;
}

export const SACCADE_LATENCY_S = 0.19;

/** The main sequence. */
export function saccadeDurationS(amplitudeDeg: number): number {
  'worklet';
  return (2.2 * amplitudeDeg + 21) / 1000;
}

/** How much of its way a saccade has covered, on a minimum-jerk course. */
export function saccadeProgress(elapsedS: number, durationS: number): number {
  'worklet';
  const u = clamp(elapsedS / durationS, 0, 1);
  return u * u * u * (10 - 15 * u + 6 * u * u);
}
