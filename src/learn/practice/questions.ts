import { type Eye, EYES } from '@/optics/eye';
import { POSITIONS } from '@/tools/gaze/positions';

import type { Direction } from '../physiology/inputs';
import { actingMuscles, type Muscle } from '../physiology/muscles';

/** Gives numbers from 0 up to 1. */
type Random = () => number;

/** Makes the question that follows `last`, and never the same one twice running. */
export type Generator<Q> = (random: Random, last?: Q) => Q;

const pick = <T>(random: Random, options: readonly T[]): T => options[Math.floor(random() * options.length)];

/** From a pupil in bright light to one in the dark. */
const PUPILS_MM = [2, 3, 4, 5, 6, 7, 8];
/** A real pupil seldom matches a circle exactly, but one circle must be clearly the nearest. */
const OFF_CIRCLE_MM = [-0.2, -0.1, 0, 0.1, 0.2];

export interface SizeQuestion {
  pupilMm: number;
  answer: number;
}

export const sizeQuestion: Generator<SizeQuestion> = (random, last) => {
  const others = PUPILS_MM.filter((mm) => mm !== last?.answer);
  const answer = pick(random, others);
  return { pupilMm: answer + pick(random, OFF_CIRCLE_MM), answer };
};

/** The drawn person's own left and right. */
export const DIRECTIONS = ['R', 'L', 'U', 'D'] as const;

const OPPOSITE = { L: 'R', R: 'L', U: 'D', D: 'U' } as const;
const STRIPE_SPEEDS_DEG_S = [18, 22, 26, 30];

export interface BeatQuestion {
  /** The way that unseen stripes move, which the slow phase follows. */
  stripes: Direction;
  speedDegS: number;
  answer: Direction;
}

export const beatQuestion: Generator<BeatQuestion> = (random, last) => {
  // The direction may repeat, or the last answer would rule one out.
  const stripes = pick(random, DIRECTIONS);
  const speeds = STRIPE_SPEEDS_DEG_S.filter((speed) => speed !== last?.speedDegS);
  return { stripes, speedDegS: pick(random, speeds), answer: OPPOSITE[stripes] };
};

/** The six positions that each single out one muscle of each eye. */
const CARDINAL = POSITIONS.filter(({ x }) => x !== 0);

export interface MuscleQuestion {
  position: (typeof CARDINAL)[number];
  eye: Eye;
  /** The same position is asked of one eye, and then of its fellow. */
  fellow: boolean;
  answer: Muscle;
}

export const muscleQuestion: Generator<MuscleQuestion> = (random, last) => {
  const fellow = last?.fellow === false;
  const positions = CARDINAL.filter((other) => (other === last?.position) === fellow);
  const eyes = EYES.filter((other) => !fellow || other !== last.eye);
  const [position, eye] = [pick(random, positions), pick(random, eyes)];
  return { position, eye, fellow, answer: actingMuscles(position, eye)[0] };
};
