import { cellAt, CENTRE, IRIS_RADIUS, RAY_Y, RING_STEPS, type Plane } from './grid';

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
