import { picker } from '@/device/files/picker';
import type { FeatureModule } from '@/feature/featureModule';

import { ExportScreen } from './clip/ExportScreen';
import { LegacyScreen } from './legacy/LegacyScreen';
import { RecordingsScreen } from './list/RecordingsScreen';
import { EditScreen } from './player/EditScreen';
import { PlayerScreen } from './player/PlayerScreen';
import { PresentScreen } from './player/PresentScreen';
import { SheetScreen } from './sheet/SheetScreen';

export const recordings: FeatureModule = {
  screens: {
    recordings: RecordingsScreen,
    recordingPlayer: PlayerScreen,
    recordingEdit: EditScreen,
    recordingExport: ExportScreen,
    recordingStage: PresentScreen,
    gazeSheet: SheetScreen,
    legacyRecord: LegacyScreen,
  },
  load: async () => picker.discardCopies(),
};
