import { distanceForSpanCm, spanDeg } from '@/optics/angles';
import { type ScreenGeometry, roomMm } from '@/optics/geometry';

import { type TargetPreset, targetRules } from './preset';

/** Less travel than this is no movement to speak of. */
const MIN_ROOM_MM = 1;

/** The amplitude that the screen allows. */
export interface Reach {
  /** The whole excursion, or a circle's diameter. 0 when there is no room. */
  amplitudeDeg: number;
  /** Set when that is less than was asked for: the distance, if any, or the rotation that would give it. */
  limited: { distanceCm: number | null; byRotating: boolean } | null;
}

export function planReach({ path, amplitudeDeg, distanceCm, sizeMm }: TargetPreset, geometry: ScreenGeometry): Reach {
  const { x, y } = roomMm(geometry, sizeMm);
  const [alongMm, rotatedMm] = { h: [x, y], v: [y, x], circle: [Math.min(x, y), 0] }[path];
  const possibleDeg = alongMm >= MIN_ROOM_MM && Math.min(x, y) >= 0 ? spanDeg(alongMm, distanceCm) : 0;
  if (possibleDeg >= amplitudeDeg) return { amplitudeDeg, limited: null };

  const nearer = Math.floor(distanceForSpanCm(alongMm, amplitudeDeg));
  return {
    amplitudeDeg: possibleDeg,
    limited: {
      distanceCm: possibleDeg > 0 && nearer >= targetRules.specs.distanceCm.min ? nearer : null,
      byRotating: spanDeg(rotatedMm, distanceCm) >= amplitudeDeg,
    },
  };
}
