import { RAY_X, RAY_Y, RAYS, SIZE, valueAt, type Plane } from './grid';
import type { Patch } from './patch';
import type { Circle } from './types';

/** How far from a glint's centre, in cells, its bloom is followed: about 2.5 mm. */
const BLOOM_REACH = 14;

/**
 * Subtracts the glow round a glint, in place, and adds the glow's slope to `glare`. A bloom fades alike in every
 * direction and a pupil's edge does not, so the median over the rays tells them apart.
 */
export function removeBloom({ red, green, blue }: Patch, glint: Circle, glare: Plane): void {
  const colours = [red, green, blue].map((light) => {
    const falls = fallsAround(light, glint);
    const levels = new Float32Array(BLOOM_REACH + 1);
    for (let ring = BLOOM_REACH - 1; ring >= 0; ring--) levels[ring] = levels[ring + 1] + falls[ring];
    return { light, falls, levels };
  });

  const { cx, cy } = glint;
  for (let y = Math.ceil(cy - BLOOM_REACH); y <= cy + BLOOM_REACH; y++) {
    for (let x = Math.ceil(cx - BLOOM_REACH); x <= cx + BLOOM_REACH; x++) {
      const distance = Math.hypot(x - cx, y - cy);
      if (distance >= BLOOM_REACH) continue;
      const ring = distance | 0;
      const cell = y * SIZE + x;
      for (const { light, falls, levels } of colours) {
        const glow = levels[ring] - falls[ring] * (distance - ring);
        light[cell] = Math.max(0, Math.sqrt(light[cell]) - glow) ** 2;
        glare[cell] += falls[ring] / colours.length;
      }
    }
  }
}

/** By how many levels the bloom fades from each ring to the next. */
function fallsAround(light: Plane, { cx, cy, r }: Circle): Float32Array {
  const levelsOn = (ring: number) =>
    Float32Array.from(RAY_X, (x, ray) => Math.sqrt(valueAt(light, cx + ring * x, cy + ring * RAY_Y[ray])));
  const falls = new Float32Array(BLOOM_REACH + 1);
  let outer = levelsOn(BLOOM_REACH);
  for (let ring = BLOOM_REACH - 1; ring >= 0; ring--) {
    // It only steepens towards the glint, which carries it across the edge of a pupil that has the same centre.
    falls[ring] = falls[ring + 1];
    if (ring < Math.max(1, Math.floor(r))) continue;
    const inner = levelsOn(ring);
    const median = inner.map((level, ray) => level - outer[ray]).sort()[RAYS / 2];
    falls[ring] = Math.max(falls[ring], median);
    outer = inner;
  }
  return falls;
}
