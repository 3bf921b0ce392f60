import type { Edges } from './edges';
import { cellAt, CELLS, type Plane, RAY_Y, RAYS, RING_STEPS } from './grid';
import { WHOLE_IRIS } from './regions';
import type { Circle } from './types';

/** The top third of an outline counts for less: lids, lashes and reflections of the sky gather there. */
const UPPER_WEIGHT = 0.5;

/** The power of the cosine by which a vote falls as the edge turns away from the ray: half is lost at 24°. */
export const SELECTIVITY = 8;

/** An edge votes for this many rays either side of its own direction; beyond, the vote is negligible. */
const FAN = 3;

/** Glare may hide an edge, so it votes for every circle, as a faint edge would. Half of this comes at HIDING_GLARE. */
const HIDDEN_VOTE = 0.3;
const HIDING_GLARE = 8;

const TURN_STEPS = 8;

const rawWeights: number[] = RAY_Y.map((y) => (y < -0.5 ? UPPER_WEIGHT : 1));
const totalWeight = rawWeights.reduce((sum, weight) => sum + weight);
const RAY_WEIGHT = rawWeights.map((weight) => weight / totalWeight);

/** Indexed by the turn from ray to edge in steps, plus one whole turn so that the index is never negative. */
const AGREEMENT = Array.from(
  { length: 2 * RAYS * TURN_STEPS + 1 },
  (_, step) => Math.max(0, Math.cos((2 * Math.PI * step) / (RAYS * TURN_STEPS))) ** SELECTIVITY,
);

/** The support that a cell gives to a circle whose `ray` ends there. A perfect circle's votes add up to 1. */
export function voteAt({ strength, direction }: Edges, cell: number, ray: number): number {
  return RAY_WEIGHT[ray] * strength[cell] * AGREEMENT[Math.round((direction[cell] - ray + RAYS) * TURN_STEPS)];
}

/** The share of a circle on whole cells that edges in plain sight support. */
export function visibleSupport(channels: Edges[], { cx, cy, r }: Circle): number {
  let votes = 0;
  for (const edges of channels) {
    for (let ray = 0; ray < RAYS; ray++) votes += voteAt(edges, cellAt(cx, cy) + RING_STEPS[r][ray], ray);
  }
  return votes / channels.length;
}

/** `voteAt` averaged over the channels, at index `cell * RAYS + ray`, so that the search only has to add. */
export function tallyVotes(channels: Edges[], glare: Plane): Float32Array {
  const votes = new Float32Array(CELLS * RAYS);
  for (const cell of WHOLE_IRIS) {
    if (glare[cell] === 0) continue;
    const vote = (HIDDEN_VOTE * glare[cell]) / (glare[cell] + HIDING_GLARE);
    for (let ray = 0; ray < RAYS; ray++) votes[cell * RAYS + ray] = RAY_WEIGHT[ray] * vote;
  }
  for (const { strength, direction } of channels) {
    for (let i = 0; i < WHOLE_IRIS.length; i++) {
      const cell = WHOLE_IRIS[i];
      const share = strength[cell] / channels.length;
      const turn = Math.round((direction[cell] + RAYS) * TURN_STEPS);
      const nearest = Math.round(direction[cell]) + RAYS;
      // voteAt is written out here: without a JIT the calls would cost more than the sums.
      for (let fanned = nearest - FAN; fanned <= nearest + FAN; fanned++) {
        const ray = fanned % RAYS;
        votes[cell * RAYS + ray] += RAY_WEIGHT[ray] * share * AGREEMENT[turn - ray * TURN_STEPS];
      }
    }
  }
  return votes;
}
