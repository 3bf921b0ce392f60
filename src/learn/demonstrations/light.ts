// A torch that moves by itself: the Pupil Reflex tool's sequence, or a student's rhythm.
import type { Eye } from '@/optics/eye';
import { clamp } from '@/optics/geometry';
import type { Timed } from '@/time/sequence';
import { phasesOf, type ReflexSequence } from '@/tools/reflex/sequence';

import { mix } from '../physiology/dynamics';
import { AT_EASE, type Inputs } from '../physiology/inputs';
import { OUTWARD } from '../physiology/pose';

/** Dark before the first light, to show the pupils at rest. */
const LEAD_S = 1.5;
/** Dark after the last, long enough for them to widen fully. */
const REST_S = 5;

export interface LightChange extends Timed {
  /** Null when neither is lit. */
  eye: Eye | 'both' | null;
  /** The torch stays on, and is on its way to the eye of the next change. */
  crossing?: boolean;
}

export interface Light {
  eye: LightChange['eye'];
  /** Where the torch stands: 1 under their right eye and -1 under their left. Null when there is none to see. */
  x: number | null;
}

/** The changes must be in order. Until the first, it is dark. */
export function lightAt(changes: readonly LightChange[], seconds: number): Light {
  'worklet';
  const index = changes.filter(({ atS }) => atS <= seconds).length - 1;
  const now = changes[index];
  const next = changes[index + 1];
  const { eye: last } = changes
    .slice(0, Math.max(index, 0) + 1)
    .reduce((a, b) => (b.eye ? b : a), { atS: 0, eye: null });
  const x = last === 'R' || last === 'L' ? OUTWARD[last] : null;
  if (!now?.crossing || !next || x === null) return { eye: now?.eye ?? null, x };
  const part = clamp((seconds - now.atS) / (next.atS - now.atS), 0, 1);
  return { eye: null, x: mix(x, -x, (1 - Math.cos(Math.PI * part)) / 2) };
}

/** Pupils are examined in a dim room. */
export function litBy({ eye }: Light): Inputs {
  'worklet';
  return { ...AT_EASE, room: 'dim', torch: eye };
}

/** The tool's sequence as changes of light, and the time after which it starts again. */
export function lightLoop(sequence: ReflexSequence): { changes: LightChange[]; loopS: number } {
  const changes = phasesOf(sequence).map(({ atS, on, eye }) => ({ atS: LEAD_S + atS, eye, crossing: on && !eye }));
  return { changes, loopS: changes[changes.length - 1].atS + REST_S };
}
