import { centreSpeedDegS, offsetDeg, offsetMm, spanDeg } from '@/optics/angles';
import { type ScreenGeometry, type Point, triangleWave } from '@/optics/geometry';
import type { SceneInput } from '@/stimulus/scene';

import { type OknPreset, oknRules } from './preset';

/** Keeps the flicker under the most provocative band, 15 to 25 Hz. */
const MAX_PAIRS_S = 10;
/** From half a pair per frame, stripes seem to run backwards. */
const MAX_PAIRS_PER_FRAME = 0.25;
/** WCAG's flash threshold. */
export const CAUTION_PAIRS_S = 3;

/** What the drum really delivers. */
export interface Drum {
  stripePx: number;
  stripeDeg: number;
  speedPxS: number;
  speedDegS: number;
  centreSpeedDegS: number;
  pairsS: number;
  /** Set when the speed is held below the one asked for: each setting, if any, that would allow it. */
  held: { stripeWidthMm: number | null; distanceCm: number | null } | null;
}

export function planDrum(
  { speedDegS, stripeWidthMm, distanceCm }: OknPreset,
  { pxPerMm, frameHz }: ScreenGeometry,
): Drum {
  const askedMmS = offsetMm(speedDegS, distanceCm);
  const maxMmS = 2 * stripeWidthMm * Math.min(MAX_PAIRS_S, frameHz * MAX_PAIRS_PER_FRAME);
  const mmS = Math.min(askedMmS, maxMmS);
  const wider = Math.ceil((stripeWidthMm * askedMmS) / maxMmS);
  const nearer = Math.floor((distanceCm * maxMmS) / askedMmS);
  const { specs } = oknRules;
  return {
    stripePx: stripeWidthMm * pxPerMm,
    stripeDeg: spanDeg(stripeWidthMm, distanceCm),
    speedPxS: mmS * pxPerMm,
    speedDegS: offsetDeg(mmS, distanceCm),
    centreSpeedDegS: centreSpeedDegS(mmS, distanceCm),
    pairsS: mmS / (2 * stripeWidthMm),
    held:
      askedMmS > maxMmS
        ? {
            stripeWidthMm: wider <= specs.stripeWidthMm.max ? wider : null,
            distanceCm: nearer >= specs.distanceCm.min ? nearer : null,
          }
        : null,
  };
}

/** The drum's motion since it was last turned by hand. */
export interface Drift {
  vertical: boolean;
  /** Positive to the right or downwards. */
  velocityPxS: number;
  sinceS: number;
  fromPx: number;
  reverseEveryS: number | null;
  periodPx: number;
}

/** How far the pattern has travelled along its axis. */
export function travelPxAt({ velocityPxS, sinceS, fromPx, reverseEveryS }: Drift, seconds: number): number {
  'worklet';
  const elapsedS = seconds - sinceS;
  if (reverseEveryS === null) return fromPx + velocityPxS * elapsedS;
  return fromPx + (velocityPxS * reverseEveryS * (triangleWave((2 * elapsedS) / reverseEveryS - 1) + 1)) / 2;
}

/** The way that the stripes move at a moment since the last turn. */
export function directionAt(
  { vertical, velocityPxS, sinceS, reverseEveryS }: Drift,
  seconds: number,
): OknPreset['direction'] {
  'worklet';
  const reversed = reverseEveryS !== null && Math.floor(Math.max(0, seconds - sinceS) / reverseEveryS) % 2 === 1;
  const forwards = velocityPxS > 0 !== reversed;
  return vertical ? (forwards ? 'D' : 'U') : forwards ? 'R' : 'L';
}

/** Each turn carries on from where the pattern stands, and starts the wait for an automatic reversal afresh. */
export function planDrift({ preset, geometry, inputs }: SceneInput<OknPreset>): Drift {
  const { speedPxS, stripePx } = planDrum(preset, geometry);
  const towards = (direction: string, sinceS: number, fromPx: number): Drift => ({
    vertical: direction === 'U' || direction === 'D',
    velocityPxS: direction === 'L' || direction === 'U' ? -speedPxS : speedPxS,
    sinceS,
    fromPx,
    reverseEveryS: preset.reverse ? preset.reverseEveryS : null,
    periodPx: 2 * stripePx,
  });
  return inputs.reduce(
    (drift, { atS, input }) => towards(input, atS, travelPxAt(drift, atS)),
    towards(preset.direction, 0, 0),
  );
}

/** The pattern repeats, so its picture only ever moves within half a period of the centre. */
export function drumPositionAt(drift: Drift, seconds: number): Point {
  'worklet';
  const travelPx = travelPxAt(drift, seconds);
  const offsetPx = travelPx - Math.round(travelPx / drift.periodPx) * drift.periodPx;
  return drift.vertical ? { x: 0, y: offsetPx } : { x: offsetPx, y: 0 };
}
