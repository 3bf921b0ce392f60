import type { Screens } from '@/ui/navigation';

import type { Stimulus } from './scene';
import { SetUpScreen } from './setUp/SetUpScreen';
import { createPresetStore, type PresetStore } from './setUp/usePreset';
import type { Preset } from './specs';
import { StageScreen } from './stage/StageScreen';

/** The part of a tool that loads after Home. */
export interface Kit {
  screens: Screens;
  /** Reads what its screens need from storage. Runs before any of them shows, and again after all data is deleted. */
  load?(): Promise<void>;
  stimulus?: Stimulus;
  lastUsed?: PresetStore<Preset>;
}

/** A whole tool from its stimulus: a set-up under its id, and a stage. */
export function stimulusKit<P extends Preset>(stimulus: Stimulus<P>): Kit {
  const store = createPresetStore(stimulus.id, stimulus);
  return {
    screens: {
      [stimulus.id]: () => <SetUpScreen stimulus={stimulus} store={store} />,
      [`${stimulus.id}Stage`]: () => <StageScreen stimulus={stimulus} />,
    },
    load: store.load,
    // Callers reach a preset only through these same specs, so its own type can be forgotten.
    stimulus: stimulus as unknown as Stimulus,
    lastUsed: store as unknown as PresetStore<Preset>,
  };
}
