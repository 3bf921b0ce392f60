import type { Phrase } from '@/i18n/language';
import { offsetMm, spanDeg } from '@/optics/angles';
import { clamp, type ScreenGeometry, type Point, roomMm } from '@/optics/geometry';
import type { SceneInput } from '@/stimulus/scene';
import type { Timed } from '@/time/sequence';

import type { GazePreset } from './preset';

/** In order. The examined person faces the screen, so their right is the screen's right. */
export const POSITIONS = [
  { name: 'centre', x: 0, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'upRight', x: 1, y: -1 },
  { name: 'right', x: 1, y: 0 },
  { name: 'downRight', x: 1, y: 1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'downLeft', x: -1, y: 1 },
  { name: 'left', x: -1, y: 0 },
  { name: 'upLeft', x: -1, y: -1 },
] as const;

export type Position = (typeof POSITIONS)[number];

/** The position that a cue calls for, if it calls for one. */
export const positionOfCue = (key: string): Position | undefined =>
  POSITIONS.find(({ name }) => key === `gaze.look.${name}` || key === `gaze.carry.${name}`);

/** Further out than this, people turn their heads. */
const MAX_REACH_DEG = 30;
/** A display's corners are rounded, and a case may cover its rim. */
const RIM_MM = 1.5;

/** How far the outer positions lie from the centre. Negative when the target does not fit. */
export function reachMm({ sizeMm, distanceCm, moveDevice }: GazePreset, geometry: ScreenGeometry): Point {
  const room = roomMm(geometry, sizeMm + 2 * RIM_MM);
  const limitMm = moveDevice ? 0 : offsetMm(MAX_REACH_DEG, distanceCm);
  return { x: Math.min(room.x / 2, limitMm), y: Math.min(room.y / 2, limitMm) };
}

/** A smaller span keeps the eyes near straight ahead, where even a weak muscle keeps up. */
const LEAST_SPAN_DEG = { x: 40, y: 30 };

/** The angles between the outer positions, and whether each is too small to test the eyes' range. */
export function spansOf(preset: GazePreset, geometry: ScreenGeometry): { deg: number; tooSmall: boolean }[] {
  const reach = reachMm(preset, geometry);
  return (['x', 'y'] as const).map((axis) => {
    const deg = spanDeg(2 * Math.max(0, reach[axis]), preset.distanceCm);
    return { deg, tooSmall: !preset.moveDevice && deg < LEAST_SPAN_DEG[axis] };
  });
}

/** The tour of the positions since the examiner last stepped. */
export interface Tour {
  /** The step at `sinceS`. The one after the last position is the end. */
  step: number;
  sinceS: number;
  /** Null when only the examiner steps. */
  dwellS: number | null;
  reachPx: Point;
}

export function stepAt({ step, sinceS, dwellS }: Tour, seconds: number): number {
  'worklet';
  const dwells = dwellS === null ? 0 : Math.floor(Math.max(0, seconds - sinceS) / dwellS);
  return Math.min(POSITIONS.length, step + dwells);
}

export function planTour({ preset, geometry, inputs }: SceneInput<GazePreset>): Tour {
  const { x, y } = reachMm(preset, geometry);
  const reachPx = { x: Math.max(0, x) * geometry.pxPerMm, y: Math.max(0, y) * geometry.pxPerMm };
  return inputs.reduce<Tour>(
    (tour, { atS, input }) => ({
      ...tour,
      sinceS: atS,
      step: clamp(stepAt(tour, atS) + (input === 'next' ? 1 : -1), 0, POSITIONS.length),
    }),
    { step: 0, sinceS: 0, dwellS: preset.auto ? preset.dwellS : null, reachPx },
  );
}

/** At the end the target returns to the centre. */
export function gazePositionAt(tour: Tour, seconds: number): Point {
  'worklet';
  const { x, y } = POSITIONS[stepAt(tour, seconds) % POSITIONS.length];
  return { x: x * tour.reachPx.x, y: y * tour.reachPx.y };
}

/** Cues speak to the examined person, or to the examiner when the device is carried. */
export function tourCues({ step, sinceS, dwellS }: Tour, moveDevice: boolean): (Timed & Phrase)[] {
  return POSITIONS.slice(step, dwellS === null ? step + 1 : undefined).map(({ name }, i) => ({
    atS: sinceS + i * (dwellS ?? 0),
    key: `gaze.${moveDevice ? 'carry' : 'look'}.${name}`,
  }));
}

export function tourEndS({ step, sinceS, dwellS }: Tour): number | null {
  const left = POSITIONS.length - step;
  return dwellS === null && left > 0 ? null : sinceS + left * (dwellS ?? 0);
}
