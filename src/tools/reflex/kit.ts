import type { Kit } from '@/stimulus/kit';
import type { PresetRules } from '@/stimulus/presets';
import type { Preset } from '@/stimulus/specs';

import { EstimateScreen } from './estimate/EstimateScreen';
import { sourceStore } from './light/source';
import { reflexRules } from './preset';
import { presetStore, ReflexScreen } from './ReflexScreen';
import { ReflexStep } from './ReflexStep';

export const reflex: Kit = {
  screens: { reflex: ReflexScreen, reflexEstimate: EstimateScreen },
  load: async () => void (await Promise.all([presetStore.load(), sourceStore.load()])),
  // Callers reach a preset only through these same specs, so its own type can be forgotten.
  setUp: {
    rules: reflexRules as unknown as PresetRules<Preset>,
    lastUsed: () => presetStore.use.getState().preset ?? {},
  },
  Step: ReflexStep,
};
