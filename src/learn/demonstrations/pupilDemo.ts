import { t } from 'i18next';
import type { SharedValue } from 'react-native-reanimated';

import type { ReflexSequence } from '@/tools/reflex/sequence';

import { AT_REST, EYES } from '../physiology/old/pose';
import { type LightChange, lightAt, planLight } from '../physiology/old/pupil';
import { lightLoop } from '../physiology/old/sequence';
import type { Demo } from './demo';

/** A torch in the student's hand. */
export interface HeldTorch {
  /** All that the eyes have seen. */
  changes: LightChange[];
  on: boolean;
  x: SharedValue<number>;
}

export function pupilDemo(sequence: ReflexSequence, held: HeldTorch | null): Demo {
  const loop = lightLoop(sequence);
  const light = planLight(held?.changes ?? loop.changes);
  const loopS = held ? undefined : loop.loopS;
  const hand = held && { x: held.x, on: held.on };
  return {
    phases: ['dark', 'latency', 'constriction', 'constricted', 'redilation'],
    momentAt: (seconds) => {
      'worklet';
      const response = lightAt(light, seconds, loopS);
      const torch = hand ? { x: hand.x.get(), on: hand.on } : response.torch;
      return { ...AT_REST, ...response, torch, title: `model.lit.${response.lit ?? 'none'}` };
    },
    notes(title, eye) {
      const lit = EYES.find((one) => title === `model.lit.${one}`);
      return lit ? [t(lit === eye ? 'model.direct' : 'model.consensual')] : [];
    },
  };
}
