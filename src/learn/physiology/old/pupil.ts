import { clamp } from '@/optics/geometry';
import type { Timed } from '@/time/sequence';

import type { Eye, Pose } from './pose';

const DARK_MM = 6;
const LIT_MM = 3.2;
const LATENCY_S = 0.21;
const CLOSING_S = 0.35;
const OPENING_S = 1.3;
const HIPPUS = { mm: 0.1, hz: 0.2 };
/** Nearer than this to its final size, a pupil has settled. */
const SETTLED_MM = 0.15;

export interface LightChange extends Timed {
  /** Null when neither is lit. */
  eye: Eye | 'both' | null;
  /** The torch stays on, and is on its way to the eye of the next change. */
  crossing?: boolean;
}

interface Stretch extends LightChange {
  /** The pupils' size when this change takes effect. */
  fromMm: number;
  /** Where the torch stands. */
  x: number | null;
}

export type LightSchedule = Stretch[];

function sizeMm({ eye, fromMm }: Stretch, elapsedS: number): number {
  'worklet';
  const toMm = eye ? LIT_MM : DARK_MM;
  return toMm + (fromMm - toMm) * Math.exp(-elapsedS / (eye ? CLOSING_S : OPENING_S));
}

export const TORCH_PLACES = { right: 1, left: -1, both: null };

/** The eye that the beam covers when the torch stands at `x`. */
export function litEye(x: number): Eye | null {
  'worklet';
  if (Math.abs(x) < 0.55) return null;
  return x > 0 ? 'right' : 'left';
}

/** The changes must be in order, and none before 0. Until the first, it is dark. */
export function planLight(changes: readonly LightChange[]): LightSchedule {
  const first = changes[0]?.eye;
  const light: LightSchedule = [{ atS: -1, eye: null, fromMm: DARK_MM, x: first ? TORCH_PLACES[first] : 0 }];
  for (const change of changes) {
    const last = light[light.length - 1];
    light.push({
      ...change,
      fromMm: sizeMm(last, change.atS - last.atS),
      x: change.eye ? TORCH_PLACES[change.eye] : last.x,
    });
  }
  return light;
}

function indexAt(light: LightSchedule, seconds: number): number {
  'worklet';
  let index = light.length - 1;
  while (index > 0 && light[index].atS > seconds) index--;
  return index;
}

export interface PupilResponse extends Pick<Pose, 'pupilMm' | 'torch'> {
  phase: 'dark' | 'latency' | 'constriction' | 'constricted' | 'redilation';
  lit: LightChange['eye'];
}

/** The light starts again every `loopS`. */
export function lightAt(light: LightSchedule, clockS: number, loopS?: number): PupilResponse {
  'worklet';
  const seconds = loopS ? clockS % loopS : clockS;
  const index = indexAt(light, seconds);
  const now = light[index];
  const felt = light[indexAt(light, seconds - LATENCY_S)];
  const mm = sizeMm(felt, Math.max(0, seconds - LATENCY_S - felt.atS));

  let phase: PupilResponse['phase'] = 'latency';
  if (felt.eye && now.eye) phase = mm - LIT_MM < SETTLED_MM ? 'constricted' : 'constriction';
  else if (!felt.eye && !now.eye) phase = DARK_MM - mm < SETTLED_MM ? 'dark' : 'redilation';

  const next = now.crossing && index + 1 < light.length ? light[index + 1] : null;
  const crossed = next ? (1 - Math.cos(Math.PI * clamp((seconds - now.atS) / (next.atS - now.atS), 0, 1))) / 2 : 0;
  const x = now.x === null ? null : now.x + ((next?.x ?? now.x) - now.x) * crossed;
  return {
    pupilMm: mm + HIPPUS.mm * Math.sin(2 * Math.PI * HIPPUS.hz * clockS),
    torch: { x, on: now.eye !== null || next !== null },
    phase,
    lit: now.eye,
  };
}
