import { cellAt, IRIS_RADIUS, RAYS, RING_STEPS } from './grid';
import type { Circle } from './types';

/** The best circle on whole cells. */
export type Candidate = Circle & {
  /** The share of the circle that edges support (0 to 1), less the cost of an unusual place or size. */
  score: number;
  /** How far ahead it is of the best circle of a clearly different size. */
  lead: number;
};

/** The pupils that the app accepts. A larger circle could only be the iris's rim, and must not count as a rival. */
const MIN_RADIUS = 3;
const MAX_RADIUS = 26;

/** Circles stay this far inside the iris, whose own rim is also a round edge with a dark inside. */
const MAX_EXTENT = IRIS_RADIUS - 4;

/** A pupil lies near the iris's centre. */
const MAX_OFFSET = IRIS_RADIUS / 4;

/** The support that a circle must make up for at MAX_OFFSET; the cost grows with the square of the offset. */
const OFFSET_COST = 0.2;

/** The cost of a size grows with the square of its log ratio to a 4 mm pupil. It only decides between faint edges. */
const USUAL_RADIUS = 0.35 * IRIS_RADIUS;
const SIZE_COST = 0.1;

/** Radii this many cells apart differ by over 1 mm in diameter. */
const RIVAL_GAP = 4;

/** For each radius, the steps in the vote table from a centre to each ray's vote. */
const VOTE_STEPS = RING_STEPS.map((steps) => steps.map((step, ray) => step * RAYS + ray));

/** Tries every circle near the iris's centre, so a lash or a glint cannot lead the search astray. */
export function searchCircles(votes: Float32Array, irisCentre: { x: number; y: number }): Candidate {
  const bestByRadius = Array.from({ length: MAX_RADIUS + 1 }, (_, r) => ({ cx: 0, cy: 0, r, score: -Infinity }));
  const sizeCosts = bestByRadius.map(({ r }) => SIZE_COST * Math.log(r / USUAL_RADIUS) ** 2);

  for (let dy = -MAX_OFFSET; dy <= MAX_OFFSET; dy++) {
    for (let dx = -MAX_OFFSET; dx <= MAX_OFFSET; dx++) {
      const offset = Math.hypot(dx, dy);
      if (offset > MAX_OFFSET) continue;
      const offsetCost = OFFSET_COST * (offset / MAX_OFFSET) ** 2;
      const cx = irisCentre.x + dx;
      const cy = irisCentre.y + dy;
      const origin = cellAt(cx, cy) * RAYS;
      for (let r = MIN_RADIUS; r <= MAX_RADIUS && r + offset <= MAX_EXTENT; r++) {
        const steps = VOTE_STEPS[r];
        let score = -offsetCost - sizeCosts[r];
        for (let ray = 0, rays = RAYS; ray < rays; ray++) score += votes[origin + steps[ray]];
        if (score > bestByRadius[r].score) bestByRadius[r] = { cx, cy, r, score };
      }
    }
  }

  const best = bestByRadius.reduce((a, b) => (b.score > a.score ? b : a));
  const rivals = bestByRadius.filter(({ r }) => Math.abs(r - best.r) >= RIVAL_GAP);
  return { ...best, lead: best.score - Math.max(...rivals.map(({ score }) => score)) };
}
