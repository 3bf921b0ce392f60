import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Clock } from '@/time/clock';
import type { ReflexSequence } from '@/tools/reflex/sequence';

import { EYES } from '../physiology/old/pose';
import { litEye, type LightChange, TORCH_PLACES } from '../physiology/old/pupil';
import { lightLoop } from '../physiology/old/sequence';
import type { HeldTorch } from './pupilDemo';

export type TorchPlace = 'sequence' | (typeof EYES)[number] | 'off';

export interface Torch {
  /** Null while the tool's own sequence moves it. */
  held: HeldTorch | null;
  /** Null between the eyes. */
  place: TorchPlace | null;
  /** Holds it, lit, at an `x` from 1 under their right eye to -1 under their left. */
  moveTo(x: number): void;
  put(place: TorchPlace): void;
}

/** What the eyes have seen of a sequence's current round. */
function seenOf(sequence: ReflexSequence, seconds: number): LightChange[] {
  const { changes, loopS } = lightLoop(sequence);
  const startS = seconds - (seconds % loopS);
  return changes.map(({ atS, eye }) => ({ atS: startS + atS, eye })).filter(({ atS }) => atS <= seconds);
}

/** The torch that a student can take over from the sequence. Dragging it renders only when the lit eye changes. */
export function useTorch(clock: Clock, sequence: ReflexSequence): Torch {
  const x = useSharedValue(0);
  const [seen, setSeen] = useState<Omit<HeldTorch, 'x'> | null>(null);

  function shine(on: boolean, eye: LightChange['eye']) {
    if (seen?.on === on && seen.changes.at(-1)?.eye === eye) return;
    const atS = clock.now();
    setSeen((before) => ({ on, changes: [...(before?.changes ?? seenOf(sequence, atS)), { atS, eye }] }));
  }

  function moveTo(to: number) {
    x.set(to);
    shine(true, litEye(to));
  }

  const lit = EYES.find((eye) => eye === seen?.changes.at(-1)?.eye) ?? null;
  return {
    held: useMemo(() => seen && { ...seen, x }, [seen, x]),
    place: seen ? (seen.on ? lit : 'off') : 'sequence',
    moveTo,
    put(place) {
      if (place === 'off') shine(false, null);
      else if (place !== 'sequence') moveTo(TORCH_PLACES[place]);
      else {
        setSeen(null);
        clock.set(clock.rate(), 0);
      }
    },
  };
}
