import type { FeatureModule } from '@/feature/featureModule';
import { setUpOf } from '@/presets/usePreset';

import { gaugeRules, GaugeScreen, GaugeStep, presetStore } from './GaugeScreen';

export const gauge: FeatureModule = {
  screens: { gauge: GaugeScreen },
  load: presetStore.load,
  setUp: setUpOf(gaugeRules, presetStore),
  Step: GaugeStep,
};
