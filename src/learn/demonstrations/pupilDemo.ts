import { t } from 'i18next';
import type { SharedValue } from 'react-native-reanimated';
import { EYES } from '@/optics/eye';

import type { ReflexSequence } from '@/tools/reflex/sequence';

import { type Demo, SIDE_WORDS } from './demo';
import { type Light, lightAt, lightLoop, litBy } from './light';

/** `held` is a torch in the student's hand, which takes the sequence's place. */
export function pupilDemo(sequence: ReflexSequence, held: SharedValue<Light> | null): Demo {
  const { changes, loopS } = lightLoop(sequence);
  const lightNow = (seconds: number) => {
    'worklet';
    return held ? held.get() : lightAt(changes, seconds % loopS);
  };
  return {
    phases: ['dark', 'latency', 'constriction', 'constricted', 'redilation'],
    inputsAt: (seconds) => {
      'worklet';
      return litBy(lightNow(seconds));
    },
    momentOf: ({ inputs: { torch }, reflex, seconds }) => {
      'worklet';
      const lit = torch === 'R' || torch === 'L' ? SIDE_WORDS[torch] : (torch ?? 'none');
      return { phase: reflex, title: `model.lit.${lit}`, torchX: lightNow(seconds).x };
    },
    notes(title, eye) {
      const lit = EYES.find((one) => title === `model.lit.${SIDE_WORDS[one]}`);
      return lit ? [t(lit === eye ? 'model.direct' : 'model.consensual')] : [];
    },
  };
}
