import type { Kit } from '@/stimulus/kit';

import { amslerRules, presetStore } from './preset';
import { AmslerStep } from './show/AmslerStep';
import { still } from './show/still';

export const amsler: Kit = {
  screens: {},
  load: presetStore.load,
  setUp: { rules: amslerRules, lastUsed: () => presetStore.use.getState().preset ?? {} },
  Step: AmslerStep,
  still,
};
