import type { Edges } from './edges';
import { cellAt, RAY_X, RAY_Y, RAYS, valueAt, type Plane } from './grid';
import type { Circle } from './types';
import { voteAt } from './votes';

/** Where a ray crosses the edge, as a distance outside the circle, and how far that is to be trusted. */
type Crossing = { ray: number; gap: number; weight: number };

/** How far either side of the circle, in cells, the edge is looked for. Any wider takes in the iris's own shading. */
const WINDOW = 2;
const STEP = 0.5;
const PASSES = 3;
const FIT_ROUNDS = 10;

/** Moves a circle found on whole cells onto the edge itself, to a fraction of a cell. */
export function refineCircle(start: Circle, channels: Edges[]): Circle {
  let circle = start;
  for (let pass = 0; pass < PASSES; pass++) circle = fitCircle(circle, findCrossings(circle, channels));
  return circle;
}

function findCrossings(circle: Circle, channels: Edges[]): Crossing[] {
  const crossings: Crossing[] = [];
  for (const edges of channels) {
    for (let ray = 0; ray < RAYS; ray++) {
      const distance = middleOfRise(edges.light, circle, ray);
      if (distance === null) continue;
      const cell = cellAt(circle.cx + distance * RAY_X[ray], circle.cy + distance * RAY_Y[ray]);
      crossings.push({ ray, gap: distance - circle.r, weight: voteAt(edges, cell, ray) });
    }
  }
  return crossings;
}

/** The centre of mass of the brightening along a ray. In linear light, blur does not move it. */
function middleOfRise(light: Plane, { cx, cy, r }: Circle, ray: number): number | null {
  const x = RAY_X[ray];
  const y = RAY_Y[ray];
  const from = Math.max(0, r - WINDOW);
  let previous = valueAt(light, cx + from * x, cy + from * y);
  let total = 0;
  let moment = 0;
  for (let step = 1; step <= (2 * WINDOW) / STEP; step++) {
    const distance = from + step * STEP;
    const value = valueAt(light, cx + distance * x, cy + distance * y);
    if (value > previous) {
      total += value - previous;
      moment += (value - previous) * (distance - STEP / 2);
    }
    previous = value;
  }
  return total > 0 ? moment / total : null;
}

/** Reweighted least squares with a Cauchy loss: crossings a cell or more astray (a glint, a lid) lose their say. */
function fitCircle(circle: Circle, crossings: Crossing[]): Circle {
  let dx = 0;
  let dy = 0;
  let dr = 0;
  for (let round = 0; round < FIT_ROUNDS; round++) {
    let total = 0;
    let pullX = 0;
    let pullY = 0;
    let pullR = 0;
    for (const { ray, gap, weight } of crossings) {
      const error = gap - dr - dx * RAY_X[ray] - dy * RAY_Y[ray];
      const trust = weight / (1 + error * error);
      total += trust;
      pullX += trust * error * RAY_X[ray];
      pullY += trust * error * RAY_Y[ray];
      pullR += trust * error;
    }
    if (total === 0) break;
    dx += pullX / total;
    dy += pullY / total;
    dr += pullR / total;
  }
  return { cx: circle.cx + dx, cy: circle.cy + dy, r: circle.r + dr };
}
