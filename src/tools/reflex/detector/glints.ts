import { CELLS, SIZE } from './grid';
import type { Patch } from './patch';
import { irisLevel, WHOLE_IRIS } from './regions';

/** A glint is white: both its green and its blue are at least this share of the way from the iris's level to full. */
const GLINT_LEVEL = 0.4;

/** The deepest fill, in cells. What is left is a window's reflection or a lid, too wide to guess behind. */
const MAX_DEPTH = 5;

const NEIGHBOURS = [-1, 1, -SIZE, SIZE];

/**
 * Paints over glints from their rim inwards, in place. The torch's glint falls in or on the pupil, and would
 * otherwise drown the edge of a small one.
 */
export function fillGlints({ red, green, blue }: Patch): void {
  const [greenLimit, blueLimit] = [green, blue].map((light) => {
    const iris = Math.sqrt(irisLevel(light));
    return (iris + GLINT_LEVEL * (255 - iris)) ** 2;
  });
  const unknown = new Uint8Array(CELLS);
  for (const cell of WHOLE_IRIS) {
    if (green[cell] <= greenLimit || blue[cell] <= blueLimit) continue;
    unknown[cell] = 1;
    // The halo goes too, or the fill would spread its light.
    for (const step of NEIGHBOURS) unknown[cell + step] = 1;
  }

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
      // A halo cell that is already darker is part of a thin ring of pupil around the glint.
      if (green[cell] <= green[source]) continue;
      red[cell] = red[source];
      green[cell] = green[source];
      blue[cell] = blue[source];
    }
    for (const cell of filled) unknown[cell] = 0;
    remaining = remaining.filter((cell) => unknown[cell]);
  }
}
