import { cellAt, CENTRE, IRIS_RADIUS, RAY_X, RAY_Y, RING_STEPS, SIZE, type Plane } from './grid';
import { SELECTIVITY } from './votes';

/** How far, in cells, a finger may have missed the iris's centre. */
const REACH = 2;

/** Keeps noise in near-black areas from counting as contrast. */
const BLACK_LEVELS = 20;

/** The sides and lower corners, where the iris meets the white of the eye and not a lid. */
const OPEN_RAYS = RAY_Y.flatMap((y, ray) => (y > -0.4 && y < 0.9 ? [ray] : []));

/** The centre of the iris as the picture shows it: that of the nearby circle with the most contrast across it. */
export function findIrisCentre(tone: Plane): { x: number; y: number } {
  let best = { x: CENTRE, y: CENTRE };
  let bestContrast = 0;
  for (let y = CENTRE - REACH; y <= CENTRE + REACH; y++) {
    for (let x = CENTRE - REACH; x <= CENTRE + REACH; x++) {
      const centre = cellAt(x, y);
      for (let r = IRIS_RADIUS - 2; r <= IRIS_RADIUS; r++) {
        let contrast = 0;
        for (const ray of OPEN_RAYS) {
          const outside = tone[centre + RING_STEPS[r + 1][ray]];
          const inside = tone[centre + RING_STEPS[r - 1][ray]];
          contrast += (outside - inside) / (outside + inside + 2 * BLACK_LEVELS);
        }
        if (contrast > bestContrast) {
          bestContrast = contrast;
          best = { x, y };
        }
      }
    }
  }
  return best;
}

/** How far, in cells, a careless fit may lie from the rim: in its centre, and in its radius. */
const SLACK = 4;

/** Where even a narrowed eye shows its white: from just above the horizontal to 45° below. */
const SIDES = [-1, 1].map((side) =>
  RAY_Y.flatMap((y, ray) => (y > -0.2 && y < 0.75 && side * RAY_X[ray] > 0 ? [ray] : [])),
);

/** The contrast across the rim that earns half a vote. */
const HALF_CONTRAST = 0.1;

/** The weaker side counts for more, since one curved edge is common: a lid, a nostril, the corner of an eye. */
const WEAKER_SIDE_WEIGHT = 0.6;

/** From 0 to 1, how well the picture shows an iris near the fitted circle: a round rim, lighter outside, left and right. */
export function rimSupport(tone: Plane, inPicture: Uint8Array): number {
  function sideSupport(centre: number, r: number, rays: number[]): number {
    let votes = 0;
    for (const ray of rays) {
      // Two cells are read on each side, so that a lash, which is dark for only one, makes no step.
      const inside = Math.max(tone[centre + RING_STEPS[r - 2][ray]], tone[centre + RING_STEPS[r - 4][ray]]);
      const step = Math.min(tone[centre + RING_STEPS[r + 2][ray]], tone[centre + RING_STEPS[r + 4][ray]]) - inside;
      const cell = centre + RING_STEPS[r][ray];
      if (step <= 0 || !inPicture[cell]) continue;
      const dx = tone[cell + 2] - tone[cell - 2];
      const dy = tone[cell + 2 * SIZE] - tone[cell - 2 * SIZE];
      const facing = (dx * RAY_X[ray] + dy * RAY_Y[ray]) / Math.sqrt(dx * dx + dy * dy);
      if (facing > 0) votes += (facing ** SELECTIVITY * step) / (step + HALF_CONTRAST * (inside + BLACK_LEVELS));
    }
    return votes / rays.length;
  }

  let best = 0;
  for (let y = CENTRE - SLACK; y <= CENTRE + SLACK; y++) {
    for (let x = CENTRE - SLACK; x <= CENTRE + SLACK; x++) {
      const centre = cellAt(x, y);
      for (let r = IRIS_RADIUS - SLACK; r < IRIS_RADIUS + SLACK; r++) {
        const left = sideSupport(centre, r, SIDES[0]);
        const right = sideSupport(centre, r, SIDES[1]);
        const weaker = Math.min(left, right);
        best = Math.max(best, WEAKER_SIDE_WEIGHT * weaker + (1 - WEAKER_SIDE_WEIGHT) * (left + right - weaker));
      }
    }
  }
  return best;
}
