import { removeBloom } from './bloom';
import { CELLS, CENTRE, IRIS_RADIUS, SIZE, type Plane } from './grid';
import type { Patch } from './patch';
import { irisLevel, WHOLE_IRIS } from './regions';
import type { Circle } from './types';

/** A reflection is white: both its green and its blue are at least this share of the way from the iris's level to full. */
const REFLECTION_LEVEL = 0.55;

/** The same for the core of a lamp's glint, which blooms. */
const CORE_LEVEL = 0.75;

/** Further out a glint cannot touch the pupil, and a larger white patch is a window or the white of the eye. */
const MAX_GLINT_OFFSET = 0.72 * IRIS_RADIUS;
const MAX_GLINT_RADIUS = IRIS_RADIUS / 4;
const MAX_GLINTS = 3;

/** Where a bloom fades by more levels a cell than this, what is left after subtracting it is mostly error. */
const MAX_GLARE = 25;

/** The glare of a cell that was painted over: steeper than any edge. */
const PAINTED_GLARE = 160;

/** The deepest fill, in cells. What is left is a window's reflection or a lid, too wide to guess behind. */
const MAX_DEPTH = 6;

const NEIGHBOURS = [-1, 1, -SIZE, SIZE];

/**
 * Takes glints and their bloom out of the patch, in place. The torch's glint falls in or on the pupil, and would
 * otherwise drown its edge. Returns the glare: the slope, in levels a cell, of the light that was taken away.
 */
export function removeGlints(patch: Patch): Plane {
  const glare = new Float32Array(CELLS);
  const burnt = new Uint8Array(CELLS);
  for (const glint of findGlints(patch)) {
    removeBloom(patch, glint, glare);
    markWithHalo(burnt, glint.cells);
  }
  for (const cell of WHOLE_IRIS) if (glare[cell] > MAX_GLARE) burnt[cell] = 1;

  const unknown = burnt.slice();
  markWithHalo(unknown, WHOLE_IRIS.filter(whiterThan(REFLECTION_LEVEL, patch)));
  for (const cell of WHOLE_IRIS) if (unknown[cell]) glare[cell] += PAINTED_GLARE;
  paintOver(patch, unknown, burnt);
  return glare;
}

function whiterThan(level: number, { green, blue }: Patch): (cell: number) => boolean {
  const [greenLimit, blueLimit] = [green, blue].map((light) => {
    const iris = Math.sqrt(irisLevel(light));
    return (iris + level * (255 - iris)) ** 2;
  });
  return (cell) => green[cell] > greenLimit && blue[cell] > blueLimit;
}

/** The largest small white spots near the middle. */
function findGlints(patch: Patch): (Circle & { cells: number[] })[] {
  const white = new Set(WHOLE_IRIS.filter(whiterThan(CORE_LEVEL, patch)));
  const spots = [];
  for (const start of white) {
    white.delete(start);
    const cells = [start];
    let sumX = 0;
    let sumY = 0;
    for (let i = 0; i < cells.length; i++) {
      sumX += cells[i] % SIZE;
      sumY += Math.floor(cells[i] / SIZE);
      for (const step of NEIGHBOURS) if (white.delete(cells[i] + step)) cells.push(cells[i] + step);
    }
    spots.push({ cx: sumX / cells.length, cy: sumY / cells.length, r: Math.sqrt(cells.length / Math.PI), cells });
  }
  return spots
    .filter(({ cx, cy, r }) => r < MAX_GLINT_RADIUS && Math.hypot(cx - CENTRE, cy - CENTRE) < MAX_GLINT_OFFSET)
    .sort((a, b) => b.r - a.r)
    .slice(0, MAX_GLINTS);
}

/** The halo goes too, or the fill would spread its light. */
function markWithHalo(mask: Uint8Array, cells: number[]): void {
  for (const cell of cells) {
    mask[cell] = 1;
    for (const step of NEIGHBOURS) mask[cell + step] = 1;
  }
}

/** Fills the unknown cells from their rim inwards. */
function paintOver({ red, green, blue }: Patch, unknown: Uint8Array, burnt: Uint8Array): void {
  let remaining = WHOLE_IRIS.filter((cell) => unknown[cell]);
  for (let depth = 0; depth < MAX_DEPTH; depth++) {
    const filled: number[] = [];
    for (const cell of remaining) {
      // A reflection only adds light, so the darkest neighbour is the one least touched by it.
      let source = -1;
      for (const step of NEIGHBOURS) {
        if (!unknown[cell + step] && (source < 0 || green[cell + step] < green[source])) source = cell + step;
      }
      if (source < 0) continue;
      filled.push(cell);
      // A halo cell that is already darker is part of a thin ring of pupil around the reflection.
      if (!burnt[cell] && green[cell] <= green[source]) continue;
      red[cell] = red[source];
      green[cell] = green[source];
      blue[cell] = blue[source];
    }
    for (const cell of filled) unknown[cell] = 0;
    remaining = remaining.filter((cell) => unknown[cell]);
  }
}
