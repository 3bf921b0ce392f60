import { picker } from '@/device/files/picker';
import type { FeatureModule } from '@/feature/featureModule';

import { LegacyScreen } from './legacy/LegacyScreen';
import { RecordingsScreen } from './list/RecordingsScreen';
import { PlayerScreen } from './player/PlayerScreen';

export const recordings: FeatureModule = {
  screens: { recordings: RecordingsScreen, recordingPlayer: PlayerScreen, legacyRecord: LegacyScreen },
  load: async () => picker.discardCopies(),
};
