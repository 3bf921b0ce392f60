import type { FeatureModule } from '@/feature/featureModule';
import { stimulusModule } from '@/feature/stimulusModule';

import { CameraScreen } from './camera/CameraScreen';
import { SheetButton } from './SheetButton';
import { gazeStimulus } from './stimulus';

const onScreen = stimulusModule({ ...gazeStimulus, AfterRecording: ({ id }) => <SheetButton id={id} replaces /> });

export const gaze: FeatureModule = {
  ...onScreen,
  screens: { ...onScreen.screens, gazeCamera: () => <CameraScreen settings={onScreen.setUp!.lastUsed()} /> },
};
