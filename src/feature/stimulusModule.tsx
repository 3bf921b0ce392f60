import type { Preset } from '@/presets/specs';
import { createPresetStore, setUpOf } from '@/presets/usePreset';
import { SetUpScreen } from '@/setUp/SetUpScreen';
import { StageScreen } from '@/stage/StageScreen';
import type { Stimulus } from '@/stimulus/scene';
import { setUps } from '@/storage/setUps';

import type { FeatureModule } from './featureModule';

/** A whole tool from its stimulus: a set-up under its id, and a stage. */
export function stimulusModule<P extends Preset>(stimulus: Stimulus<P>): FeatureModule {
  const store = createPresetStore(stimulus.id, stimulus);
  return {
    screens: {
      [stimulus.id]: () => <SetUpScreen stimulus={stimulus} store={store} />,
      [`${stimulus.id}Stage`]: () => <StageScreen stimulus={stimulus} />,
    },
    load: async () => void (await Promise.all([store.load(), setUps.load()])),
    setUp: setUpOf(stimulus, store),
    stimulus: stimulus as unknown as Stimulus,
  };
}
