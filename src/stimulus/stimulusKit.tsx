import type { Kit } from './kit';
import type { Stimulus } from './scene';
import { SetUpScreen } from './setUp/SetUpScreen';
import { createPresetStore } from './setUp/usePreset';
import type { Preset } from './specs';
import { StageScreen } from './stage/StageScreen';

/** A whole tool from its stimulus: a set-up under its id, and a stage. */
export function stimulusKit<P extends Preset>(stimulus: Stimulus<P>): Kit {
  const store = createPresetStore(stimulus.id, stimulus);
  // Callers reach a preset only through these same specs, so its own type can be forgotten.
  const general = stimulus as unknown as Stimulus;
  return {
    screens: {
      [stimulus.id]: () => <SetUpScreen stimulus={stimulus} store={store} />,
      [`${stimulus.id}Stage`]: () => <StageScreen stimulus={stimulus} />,
    },
    load: store.load,
    setUp: { rules: general, lastUsed: () => store.use.getState().preset ?? {} },
    stimulus: general,
  };
}
