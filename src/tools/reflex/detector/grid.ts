/**
 * The fixed square grid on which every step works. The fitted iris always has the same size on it, so lengths in
 * cells mean the same in every picture: one cell is about 0.18 mm.
 */
export const SIZE = 87;
export const CELLS = SIZE * SIZE;
export const CENTRE = 43;
export const IRIS_RADIUS = 32;

/** One value a cell, row by row. */
export type Plane = Float32Array;

/** Circles are examined along this many evenly spaced rays, clockwise from the right. */
export const RAYS = 32;
export const RAY_X = Array.from({ length: RAYS }, (_, ray) => Math.cos((2 * Math.PI * ray) / RAYS));
export const RAY_Y = Array.from({ length: RAYS }, (_, ray) => Math.sin((2 * Math.PI * ray) / RAYS));

export function cellAt(x: number, y: number): number {
  return Math.round(y) * SIZE + Math.round(x);
}

/** For each whole radius, the step in cell index from a centre to the circle along each ray. */
export const RING_STEPS = Array.from({ length: CENTRE + 1 }, (_, r) =>
  RAY_X.map((x, ray) => cellAt(r * x, r * RAY_Y[ray])),
);

/** The value between cells, by bilinear interpolation. */
export function valueAt(plane: Plane, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const cell = row * SIZE + column;
  const upper = plane[cell] + (plane[cell + 1] - plane[cell]) * (x - column);
  const lower = plane[cell + SIZE] + (plane[cell + SIZE + 1] - plane[cell + SIZE]) * (x - column);
  return upper + (lower - upper) * (y - row);
}

/** A 3 × 3 binomial blur. Values on the grid's border are not meaningful afterwards, and no step relies on them. */
export function blur(plane: Plane): Plane {
  return blurAlong(blurAlong(plane, 1), SIZE);
}

function blurAlong(plane: Plane, step: number): Plane {
  const blurred = plane.slice();
  for (let cell = step, end = CELLS - step; cell < end; cell++) {
    blurred[cell] = (plane[cell - step] + 2 * plane[cell] + plane[cell + step]) / 4;
  }
  return blurred;
}
