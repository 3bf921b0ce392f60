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

/** Glare may hide an edge, so it votes for circles through it, as a faint edge would. Half of this comes at HIDING_GLARE. */
const HIDDEN_VOTE = 0.36;
const HIDING_GLARE = 8;

/** No edge hides where pupil can be seen further out. That is read this many cells on, and takes this share of the vote. */
const BEYOND = 4;
const PUPIL_BEYOND_SHARE = 0.7;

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

/**
 * `voteAt` averaged over the channels, at index `cell * RAYS + ray`, so that the search only has to add. An edge that
 * faces inwards votes against, so the iris's texture and noise, which face both ways, cancel.
 */
export function tallyVotes(channels: Edges[], glare: Plane): Float32Array {
  const votes = hiddenVotes(channels, glare);
  for (const { strength, direction } of channels) {
    for (let i = 0; i < WHOLE_IRIS.length; i++) {
      const cell = WHOLE_IRIS[i];
      const share = strength[cell] / channels.length;
      const turn = Math.round((direction[cell] + RAYS) * TURN_STEPS);
      const nearest = Math.round(direction[cell]) + RAYS;
      // voteAt is written out here: without a JIT the calls would cost more than the sums.
      for (let fanned = nearest - FAN; fanned <= nearest + FAN; fanned++) {
        const ray = fanned % RAYS;
        const opposite = (fanned + RAYS / 2) % RAYS;
        const vote = share * AGREEMENT[turn - ray * TURN_STEPS];
        votes[cell * RAYS + ray] += RAY_WEIGHT[ray] * vote;
        votes[cell * RAYS + opposite] -= RAY_WEIGHT[opposite] * vote;
      }
    }
  }
  return votes;
}

/** The votes of the edges that glare may hide, indexed as in `tallyVotes`. */
function hiddenVotes(channels: Edges[], glare: Plane): Float32Array {
  const hidden = glare.map((slope) => slope / (slope + HIDING_GLARE));
  const seenPupil = new Float32Array(CELLS);
  for (const { darkness } of channels) {
    for (let cell = 0; cell < CELLS; cell++) seenPupil[cell] += (darkness[cell] * (1 - hidden[cell])) / channels.length;
  }

  const votes = new Float32Array(CELLS * RAYS);
  const beyond = RING_STEPS[BEYOND];
  for (const cell of WHOLE_IRIS) {
    if (hidden[cell] === 0) continue;
    for (let ray = 0; ray < RAYS; ray++) {
      const chance = hidden[cell] * (1 - PUPIL_BEYOND_SHARE * seenPupil[cell + beyond[ray]]);
      votes[cell * RAYS + ray] = RAY_WEIGHT[ray] * HIDDEN_VOTE * chance;
    }
  }
  return votes;
}
