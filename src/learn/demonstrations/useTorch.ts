import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { Eye } from '@/optics/eye';
import type { Clock } from '@/time/clock';

import { OUTWARD } from '../physiology/pose';
import type { Light } from './light';

/** Nearer than this to the middle, the beam falls on the nose. */
const BETWEEN_EYES = 0.55;

export type TorchPlace = 'sequence' | Eye | 'off';

export interface Torch {
  /** Null while the tool's own sequence moves it. */
  held: SharedValue<Light> | null;
  /** Null between the eyes. */
  place: TorchPlace | null;
  /** Holds it, lit, at an `x` from 1 under their right eye to -1 under their left. */
  moveTo(x: number): void;
  put(place: TorchPlace): void;
}

/** The torch that a student can take over from the sequence. Dragging it renders only when the lit eye changes. */
export function useTorch(clock: Clock): Torch {
  const light = useSharedValue<Light>({ eye: null, x: null });
  const [place, setPlace] = useState<TorchPlace | null>('sequence');

  function moveTo(x: number) {
    const eye = Math.abs(x) < BETWEEN_EYES ? null : x > 0 ? 'R' : 'L';
    light.set({ eye, x });
    setPlace(eye);
  }

  return {
    held: place === 'sequence' ? null : light,
    place,
    moveTo,
    put(to) {
      if (to === 'R' || to === 'L') return moveTo(OUTWARD[to]);
      light.set({ eye: null, x: null });
      setPlace(to);
      if (to === 'sequence') clock.set(clock.rate(), 0);
    },
  };
}
