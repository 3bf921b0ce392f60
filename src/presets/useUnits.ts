import { DEGREES, DEGREES_A_SECOND, DISTANCES, MM, type Unit, unit } from '@/i18n/units';
import { centreSpeedMmS, offsetDeg, offsetMm, spanDeg, spanMm } from '@/optics/angles';
import type { ScreenGeometry } from '@/optics/geometry';
import { type Settings, useSettings } from '@/storage/settings';

/** The units that the user reads and types. Without calibration they are all px. */
export interface Units {
  /** From mm. */
  length: Unit;
  /** From cm. */
  distance: Unit;
  /** From the degrees of a centred span. */
  span(distanceCm: number): Unit;
  /** From the °/s of a drum: the angle of one second's travel. */
  drumSpeed(distanceCm: number): Unit;
  /** From the °/s of a target, in px/s as it crosses the centre. */
  targetSpeed(distanceCm: number): Unit;
  speedInPx: boolean;
}

export type Quantity = Exclude<keyof Units, 'speedInPx'>;

type Scale = Pick<ScreenGeometry, 'pxPerMm' | 'calibrated'>;
type Choices = Pick<Settings, 'distanceUnit' | 'speedUnit'>;

export function unitsFor({ pxPerMm, calibrated }: Scale, { distanceUnit, speedUnit }: Choices): Units {
  const speedInPx = !calibrated || speedUnit === 'pxS';
  const inPx = (name: Unit['name'], toMm: typeof spanMm, toDeg: typeof spanDeg, distanceCm: number): Unit => ({
    name,
    decimals: 0,
    toShown: (deg) => toMm(deg, distanceCm) * pxPerMm,
    fromShown: (px) => toDeg(px / pxPerMm, distanceCm),
  });
  return {
    speedInPx,
    length: calibrated ? MM : unit('px', 0, pxPerMm),
    distance: DISTANCES[distanceUnit],
    span: (distanceCm) => (calibrated ? DEGREES : inPx('px', spanMm, spanDeg, distanceCm)),
    drumSpeed: (distanceCm) => (speedInPx ? inPx('pxS', offsetMm, offsetDeg, distanceCm) : DEGREES_A_SECOND),
    targetSpeed: (distanceCm) =>
      speedInPx ? unit('pxS', 0, centreSpeedMmS(1, distanceCm) * pxPerMm) : DEGREES_A_SECOND,
  };
}

export function useUnits(scale: Scale): Units {
  const distanceUnit = useSettings((state) => state.distanceUnit);
  const speedUnit = useSettings((state) => state.speedUnit);
  return unitsFor(scale, { distanceUnit, speedUnit });
}
