import type { Channel } from './channels';
import { CELLS, RAYS, RING_STEPS, SIZE, type Plane } from './grid';
import { INTERIOR, irisLevel, quantile, WHOLE_IRIS } from './regions';

/** How much each cell of a channel looks like part of a pupil's edge, and which way that edge faces. */
export type Edges = {
  light: Plane;
  /** From 0 to 1. */
  strength: Plane;
  /** From dark to bright, in rays from 0 up to RAYS. */
  direction: Plane;
  /** From 0 at the iris's level to 1 at the pupil's. */
  darkness: Plane;
};

/** A slope, in levels a cell, that rounding to 8 bits can make on its own. */
const NOISE_SLOPE = 0.3;

/** The share of a subtracted bloom's slope that may be left behind as a false edge. */
const GLARE_ERROR = 0.6;

/** The least difference assumed between pupil and iris, in levels. */
const MIN_CONTRAST = 4;

/** The share of an edge's strength that depends on its dark side being as dark as the pupil. */
const DARKNESS_SHARE = 0.4;

/** How far behind an edge, in cells, its dark side is read. */
const DARK_SIDE = 3;

export function findEdges({ tone, light }: Channel, inPicture: Uint8Array, glare: Plane): Edges {
  const slope = new Float32Array(CELLS);
  const direction = new Float32Array(CELLS);
  const raysPerRadian = RAYS / (2 * Math.PI);
  for (let i = 0; i < WHOLE_IRIS.length; i++) {
    const cell = WHOLE_IRIS[i];
    const dx = tone[cell + 1] - tone[cell - 1];
    const dy = tone[cell + SIZE] - tone[cell - SIZE];
    slope[cell] = Math.sqrt(dx * dx + dy * dy) / 2;
    direction[cell] = Math.atan2(-dy, -dx) * raysPerRadian + RAYS / 2;
  }

  // Strength levels off above the iris's own texture, so a glint's edge counts for little more than a faint pupil's.
  const texture = quantile(slope, INTERIOR, 0.5) + NOISE_SLOPE;
  const iris = irisLevel(tone);
  const contrast = Math.max(iris - quantile(tone, INTERIOR, 0.01), MIN_CONTRAST);
  const darkness = tone.map((level) => (level > iris ? 0 : level < iris - contrast ? 1 : (iris - level) / contrast));

  const strength = new Float32Array(CELLS);
  const behind = RING_STEPS[DARK_SIDE];
  for (let i = 0; i < WHOLE_IRIS.length; i++) {
    const cell = WHOLE_IRIS[i];
    if (!inPicture[cell]) continue;
    const darkSide = darkness[cell - behind[Math.round(direction[cell]) % RAYS]];
    const doubt = texture + GLARE_ERROR * glare[cell];
    strength[cell] = (slope[cell] / (slope[cell] + doubt)) * (1 - DARKNESS_SHARE * (1 - darkSide));
  }
  return { light, strength, direction, darkness };
}
