import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraAccess } from './cameraTypes';

export const cameraAccess: CameraAccess = {
  async ask(device) {
    const [get, request] =
      device === 'camera'
        ? [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync]
        : [Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync];
    try {
      // On Android even a request that shows nothing sends the app to the background for a moment.
      const known = await get();
      const { granted } = known.granted || !known.canAskAgain ? known : await request();
      return granted ? 'granted' : 'denied';
    } catch {
      return 'unavailable';
    }
  },
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  openSettings: () => void Linking.openSettings(),
  listCameras: async () => [],
};
