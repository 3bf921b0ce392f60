import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { createQueue } from '../queue';

const queue = createQueue();

/** One change at a time, or a quick second flash would take full brightness for the user's own. */
function inTurn(change: () => Promise<void>): void {
  queue(change).catch(() => {}); // The screen still flashes, at the brightness that it has.
}

/** Returns the way back. */
function brighten(): () => void {
  let before: number | undefined;
  inTurn(async () => {
    before = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      // A value set on Android would override automatic brightness for as long as the app is open.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else if (before !== undefined) await setBrightnessAsync(before);
    });
}

/** Holds the screen at full brightness while it is mounted and the app is active. */
export function FullBrightness(): null {
  useEffect(() => {
    let restore: (() => void) | null = brighten();
    function release() {
      restore?.();
      restore = null;
    }
    // iOS ignores a change from the background, so `inactive` is the last chance to give the brightness back.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') restore ??= brighten();
      else release();
    });
    return () => {
      subscription.remove();
      release();
    };
  }, []);
  return null;
}
