import type { FeatureModule, StoredItems } from '@/feature/featureModule';
import { setUpOf } from '@/presets/usePreset';

import { AmslerScreen } from './AmslerScreen';
import { loadDrafts } from './draw/drafts';
import { amslerRules, presetStore } from './preset';
import { SavedScreen } from './saved/SavedScreen';
import { storedItems } from './saved/storedCharts';
import { AmslerStage } from './show/AmslerStage';
import { AmslerStep } from './show/AmslerStep';
import { still } from './show/still';

export const amsler: FeatureModule = {
  screens: { amsler: AmslerScreen, amslerStage: AmslerStage, amslerChart: SavedScreen, amslerCompare: SavedScreen },
  load: async () => void (await Promise.all([presetStore.load(), loadDrafts()])),
  setUp: setUpOf(amslerRules, presetStore),
  Step: AmslerStep,
  still,
  // Recordings only hands back items from this tool's own collection, so their type can be forgotten.
  storedItems: storedItems as unknown as StoredItems,
};
