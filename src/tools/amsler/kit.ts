import type { Kit, Shelf } from '@/stimulus/kit';
import { setUpOf } from '@/stimulus/setUp/usePreset';

import { AmslerScreen } from './AmslerScreen';
import { loadDrafts } from './draw/drafts';
import { amslerRules, presetStore } from './preset';
import { SavedScreen } from './saved/SavedScreen';
import { shelf } from './saved/shelf';
import { AmslerStage } from './show/AmslerStage';
import { AmslerStep } from './show/AmslerStep';
import { still } from './show/still';

export const amsler: Kit = {
  screens: { amsler: AmslerScreen, amslerStage: AmslerStage, amslerChart: SavedScreen, amslerCompare: SavedScreen },
  load: async () => void (await Promise.all([presetStore.load(), loadDrafts()])),
  setUp: setUpOf(amslerRules, presetStore),
  Step: AmslerStep,
  still,
  // Recordings only hands back items from the shelf's own collection, so their type can be forgotten.
  shelf: shelf as unknown as Shelf,
};
