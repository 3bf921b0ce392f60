import type { Kit } from './kit';
import type { Stimulus } from './scene';
import { SetUpScreen } from './setUp/SetUpScreen';
import { createPresetStore, setUpOf } from './setUp/usePreset';
import type { Preset } from './specs';
import { StageScreen } from './stage/StageScreen';

/** A whole tool from its stimulus: a set-up under its id, and a stage. */
export function stimulusKit<P extends Preset>(stimulus: Stimulus<P>): Kit {
  const store = createPresetStore(stimulus.id, stimulus);
  return {
    screens: {
      [stimulus.id]: () => <SetUpScreen stimulus={stimulus} store={store} />,
      [`${stimulus.id}Stage`]: () => <StageScreen stimulus={stimulus} />,
    },
    load: store.load,
    setUp: setUpOf(stimulus, store),
    stimulus: stimulus as unknown as Stimulus,
  };
}
