import type { FeatureModule } from '@/feature/featureModule';
import { setUpOf } from '@/presets/usePreset';

import { EstimateScreen } from './estimate/EstimateScreen';
import { sourceStore } from './light/source';
import { reflexRules } from './preset';
import { presetStore, ReflexScreen } from './ReflexScreen';
import { ReflexStep } from './ReflexStep';

export const reflex: FeatureModule = {
  screens: { reflex: ReflexScreen, reflexEstimate: EstimateScreen },
  load: async () => void (await Promise.all([presetStore.load(), sourceStore.load()])),
  setUp: setUpOf(reflexRules, presetStore),
  Step: ReflexStep,
};
