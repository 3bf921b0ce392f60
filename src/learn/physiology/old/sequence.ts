import { phasesOf, type ReflexSequence } from '@/tools/reflex/sequence';

import type { LightChange } from './pupil';

/** Dark before the first light, to show the pupils at rest. */
const LEAD_S = 1.5;
/** Dark after the last, long enough for them to widen fully. */
const REST_S = 5;

const LIT = { R: 'right', L: 'left', both: 'both' } as const;

/** The Pupil Reflex tool's sequence as changes of light, and the time after which it starts again. */
export function lightLoop(sequence: ReflexSequence): { changes: LightChange[]; loopS: number } {
  const changes = phasesOf(sequence).map(({ atS, on, eye }) => ({
    atS: LEAD_S + atS,
    eye: eye && LIT[eye],
    crossing: on && eye === null,
  }));
  return { changes, loopS: changes[changes.length - 1].atS + REST_S };
}
