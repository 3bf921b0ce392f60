import { distanceForSpanCm, spanDeg } from '@/optics/angles';
import { type ScreenGeometry, roomMm } from '@/optics/geometry';

import { type TargetPreset, targetRules } from './preset';

/** Less travel than this is no movement to speak of. */
const MIN_ROOM_MM = 1;

/** The amplitude that the screen allows. */
export interface Reach {
  /** The whole excursion, or a circle's diameter. 0 when there is no room. */
  amplitudeDeg: number;
  /** Set when that is less than was asked for: what would give it, a nearer distance, a rotation, or both. */
  limited: { distanceCm: number | null; byRotating: boolean; rotatedDistanceCm: number | null } | null;
}

export function planReach({ path, amplitudeDeg, distanceCm, sizeMm }: TargetPreset, geometry: ScreenGeometry): Reach {
  const { x, y } = roomMm(geometry, sizeMm);
  const [alongMm, rotatedMm] = { h: [x, y], v: [y, x], circle: [Math.min(x, y), 0] }[path];
  const possibleDeg = alongMm >= MIN_ROOM_MM && Math.min(x, y) >= 0 ? spanDeg(alongMm, distanceCm) : 0;
  if (possibleDeg >= amplitudeDeg) return { amplitudeDeg, limited: null };

  function distanceFor(travelMm: number) {
    const distance = Math.floor(distanceForSpanCm(travelMm, amplitudeDeg));
    return possibleDeg > 0 && distance >= targetRules.specs.distanceCm.min ? distance : null;
  }
  return {
    amplitudeDeg: possibleDeg,
    limited: {
      distanceCm: distanceFor(alongMm),
      byRotating: spanDeg(rotatedMm, distanceCm) >= amplitudeDeg,
      rotatedDistanceCm: distanceFor(rotatedMm),
    },
  };
}
