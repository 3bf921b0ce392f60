import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app from screenshots, mirroring and the app switcher, or shows it again. */
export async function setScreenPrivate(hidden: boolean): Promise<void> {
  const calls = [hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync()];
  // Android's one flag also covers its switcher, and it rejects these.
  if (Platform.OS === 'ios') {
    calls.push(
      hidden
        ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
        : ScreenCapture.disableAppSwitcherProtectionAsync(),
    );
  }
  await Promise.all(calls);
}
