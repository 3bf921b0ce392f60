import { blur, CELLS, type Plane } from './grid';
import type { Patch } from './patch';
import { MIDDLE, OUTER_IRIS, quantile } from './regions';

/** A mix of the colours in which the pupil is expected to be darker than the iris. */
export type Channel = {
  /** In stored levels (0 to 255 a colour) and smoothed: for finding edges, dark ones as much as bright ones. */
  tone: Plane;
  /** In linear light, where a lens blurs: for placing an edge. */
  light: Plane;
};

/** Reflections on the cornea are white or sky blue, so taking blue from red removes most of them. */
const BLUE_SHARE = 0.85;

/** Red-eye is considered when the middle has this much more red than green: more than skin has. */
const RED_EYE_RATIO = 1.5;

/** Brown irises pass that test too, so the middle must also be this many levels redder than the iris. */
const RED_EYE_LEVELS = 20;

export type Channels = {
  /** Red shows brown irises best, green blue ones, and red less blue sees through reflections. */
  darkPupil: Channel[];
  /** Green less red, in which a glowing pupil is dark; null when nothing suggests red-eye. */
  redEye: Channel | null;
  red: Channel;
  green: Channel;
};

export function splitChannels(patch: Patch): Channels {
  const red = channelOf(patch.red);
  const green = channelOf(patch.green);
  const blue = channelOf(patch.blue);
  return {
    darkPupil: [red, green, subtract(red, blue, BLUE_SHARE)],
    redEye: glowsRed(red.tone, green.tone) ? subtract(green, red, 1) : null,
    red,
    green,
  };
}

function glowsRed(red: Plane, green: Plane): boolean {
  const middleRed = quantile(red, MIDDLE, 0.5);
  const middleGreen = quantile(green, MIDDLE, 0.5);
  const irisRedness = quantile(red, OUTER_IRIS, 0.5) - quantile(green, OUTER_IRIS, 0.5);
  return middleRed > RED_EYE_RATIO * middleGreen && middleRed - middleGreen > irisRedness + RED_EYE_LEVELS;
}

function channelOf(light: Plane): Channel {
  const tone = new Float32Array(CELLS);
  for (let cell = 0; cell < tone.length; cell++) tone[cell] = Math.sqrt(light[cell]);
  return { tone: blur(tone), light };
}

function subtract(from: Channel, other: Channel, share: number): Channel {
  const tone = new Float32Array(CELLS);
  const light = new Float32Array(CELLS);
  for (let cell = 0; cell < tone.length; cell++) {
    tone[cell] = from.tone[cell] - share * other.tone[cell];
    light[cell] = from.light[cell] - share * share * other.light[cell];
  }
  return { tone, light };
}
