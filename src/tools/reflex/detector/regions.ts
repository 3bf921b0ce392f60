import { CENTRE, IRIS_RADIUS, SIZE, type Plane } from './grid';

/** Rows above this one are left out of the statistics, because the upper lid so often covers them. */
const BELOW_LID = CENTRE - Math.floor(IRIS_RADIUS / 3);

export const WHOLE_IRIS = cellsBetween(0, 1, 0);
export const INTERIOR = cellsBetween(0, 0.8, BELOW_LID);
export const MIDDLE = cellsBetween(0, 0.15, BELOW_LID);
const INNER_IRIS = cellsBetween(0.5, 0.8, BELOW_LID);
export const OUTER_IRIS = cellsBetween(0.8, 0.9, BELOW_LID);

export function quantile(plane: Plane, region: number[], fraction: number): number {
  const values = new Float32Array(region.length);
  for (let i = 0; i < region.length; i++) values[i] = plane[region[i]];
  return values.sort()[Math.round((region.length - 1) * fraction)];
}

/** The iris's own level. Two rings are read: a wide pupil covers the inner, and many irises darken at the outer. */
export function irisLevel(plane: Plane): number {
  return Math.max(quantile(plane, INNER_IRIS, 0.5), quantile(plane, OUTER_IRIS, 0.5));
}

/** The cells between two fractions of the iris radius, from `firstRow` down. */
function cellsBetween(from: number, to: number, firstRow: number): number[] {
  const cells: number[] = [];
  for (let y = firstRow; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      const distance = Math.hypot(x - CENTRE, y - CENTRE) / IRIS_RADIUS;
      if (distance >= from && distance < to) cells.push(y * SIZE + x);
    }
  }
  return cells;
}
