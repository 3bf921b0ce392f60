import type { FeatureModule } from '@/feature/featureModule';

import { gaugeLook, gaugeRules, GaugeScreen, GaugeStep } from './GaugeScreen';

export const gauge: FeatureModule = {
  screens: { gauge: GaugeScreen },
  load: gaugeLook.load,
  setUp: { rules: gaugeRules, lastUsed: gaugeLook.use.getState },
  Step: GaugeStep,
};
