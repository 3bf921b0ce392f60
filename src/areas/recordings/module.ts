import type { FeatureModule } from '@/feature/featureModule';
import { rescueRecordings } from '@/storage/recordingsRecovery';

import { LegacyScreen } from './legacy/LegacyScreen';
import { RecordingsScreen } from './list/RecordingsScreen';
import { PlayerScreen } from './player/PlayerScreen';

export const recordings: FeatureModule = {
  screens: { recordings: RecordingsScreen, recordingPlayer: PlayerScreen, legacyRecord: LegacyScreen },
  // No screen waits for it.
  load: async () => void rescueRecordings(),
};
