import type { FeatureModule } from '@/feature/featureModule';

import { BackupScreen } from './screens/BackupScreen';
import { HandOnScreen } from './screens/HandOnScreen';
import { RestoreScreen } from './screens/RestoreScreen';
import { SendScreen } from './screens/SendScreen';

export const backup: FeatureModule = {
  screens: { backup: BackupScreen, send: SendScreen, restore: RestoreScreen, handOn: HandOnScreen },
};
