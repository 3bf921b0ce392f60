import { useMemo, useSyncExternalStore } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { display } from '@/device/screen/display';
import type { ScreenGeometry, Size } from '@/optics/geometry';
import { useScale } from '@/storage/calibration';
import { useFrameRate } from '@/time/frameRate';

/** Insets shrink when the stage hides the system's bars. Keeping the largest makes it draw what the set-up stated. */
const largestInsets = new Map<string, [number, number]>();

function steadyInsets({ widthPx, heightPx }: Size, x: number, y: number): [number, number] {
  const key = `${widthPx}×${heightPx}`;
  const [knownX, knownY] = largestInsets.get(key) ?? [0, 0];
  largestInsets.set(key, [Math.max(x, knownX), Math.max(y, knownY)]);
  return largestInsets.get(key)!;
}

/** The screen area that a stimulus has now on the stage, or, from a set-up, will have there. */
export function useScreenGeometry(from: 'setUp' | 'stage'): ScreenGeometry {
  // The frame changes together with the insets on rotation. The window's size may come a render earlier.
  const frame = useSafeAreaFrame();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { pxPerMm, calibrated } = useScale();
  const frameHz = useFrameRate();

  const window = { widthPx: frame.width, heightPx: frame.height };
  const size = () => (from === 'setUp' ? display.fullScreenSize(window) : window);
  const widthPx = useSyncExternalStore(display.onChange, () => size().widthPx);
  const heightPx = useSyncExternalStore(display.onChange, () => size().heightPx);
  const [insetXPx, insetYPx] = steadyInsets(window, Math.max(left, right), Math.max(top, bottom));
  return useMemo(
    () => ({ widthPx, heightPx, insetXPx, insetYPx, pxPerMm, calibrated, frameHz }),
    [widthPx, heightPx, insetXPx, insetYPx, pxPerMm, calibrated, frameHz],
  );
}
