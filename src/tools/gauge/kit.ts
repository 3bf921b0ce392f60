import type { Kit } from '@/stimulus/kit';

import { gaugeLook, gaugeRules, GaugeScreen, GaugeStep } from './GaugeScreen';

export const gauge: Kit = {
  screens: { gauge: GaugeScreen },
  load: gaugeLook.load,
  setUp: { rules: gaugeRules, lastUsed: gaugeLook.use.getState },
  Step: GaugeStep,
};
