import { useEffect } from 'react';
import { type SharedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { InputsAt } from './inputs';
import { type Lesion, writeLesions } from './lesions';
import { advance, type Patient, readyFor, settledPose } from './patient';
import type { Pose } from './pose';

/** The patient's pose at each second of a clock, worked out on the UI thread. Other lesions, or another `script`, start afresh. */
export function usePatient(
  lesions: readonly Lesion[],
  inputsAt: InputsAt,
  seconds: SharedValue<number>,
  script = '',
): SharedValue<Pose> {
  const name = `${script} ${writeLesions(lesions)}`;
  const held = useSharedValue<{ name: string; patient: Patient } | null>(null);
  // Reanimated works out the first value during the render. A patient made there would be frozen on its way over.
  const mounted = useSharedValue(false);
  useEffect(() => mounted.set(true), [mounted]);
  return useDerivedValue(() => {
    const toS = Math.max(0, seconds.get());
    if (!mounted.get()) return settledPose(lesions, inputsAt(toS));
    const before = held.get();
    const kept = before?.name === name ? before.patient : null;
    const patient = readyFor(kept, lesions, inputsAt, toS);
    if (patient !== kept) held.set({ name, patient });
    return advance(patient, inputsAt, toS);
  });
}
