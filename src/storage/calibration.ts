import { useSyncExternalStore } from 'react';

import { display } from '@/device/screen/display';
import type { ScaleChange, ScreenId, Zoom } from '@/device/screen/displayTypes';

import { type Settings, settings, useSettings } from './settings';

export function saveCalibration(pxPerMm: number): Promise<boolean> {
  const calibratedAt = new Date().toISOString();
  return settings.update({ pxPerMm, calibratedAt, calibratedScreen: display.screen(), calibrationLost: null });
}

export function clearCalibration(calibrationLost: Settings['calibrationLost'] = null): Promise<boolean> {
  return settings.update({ pxPerMm: null, calibratedAt: null, calibratedScreen: null, calibrationLost });
}

/** Android's sides in dp are fractions, and their rounding can differ between orientations. */
const haveSameSides = (a: ScreenId, b: ScreenId) =>
  Math.abs(a.shortPx - b.shortPx) < 1 && Math.abs(a.longPx - b.longPx) < 1;

const isSameScreen = (a: ScreenId, b: ScreenId) =>
  (haveSameSides(a, b) || display.hidesScreen()) && Math.abs(a.ratio - b.ratio) < 0.001;

/** A calibration belongs to one screen. Clears it, now and from now on, when the app is on another. */
export function watchCalibration(): () => void {
  const check = (unseen: ScaleChange | null) => {
    const { pxPerMm, calibratedScreen } = useSettings.getState();
    if (pxPerMm === null) return;
    if (!calibratedScreen || !isSameScreen(calibratedScreen, display.screen())) void clearCalibration('screenChanged');
    else if (unseen) void clearCalibration(unseen);
  };
  check(null);
  const stopChecking = display.onChange(check);
  // A tab on another screen has calibrated. That holds there, so here it is only ignored.
  const stopFollowing = useSettings.subscribe(({ calibratedScreen }, before) => {
    if (!calibratedScreen || calibratedScreen === before.calibratedScreen) return;
    if (!isSameScreen(calibratedScreen, display.screen()))
      useSettings.setState({
        pxPerMm: null,
        calibratedAt: null,
        calibratedScreen: null,
        calibrationLost: 'screenChanged',
      });
  });
  return () => {
    stopChecking();
    stopFollowing();
  };
}

export interface Scale {
  /** The scale to draw at. */
  pxPerMm: number;
  /** It is the true one. Otherwise no mm or degree may be stated. */
  calibrated: boolean;
  projector: boolean;
  /** Why it is not the true one. */
  fault: 'notToScale' | 'notCalibrated' | Zoom | null;
}

export const useDisplayZoom = (): Zoom | null => useSyncExternalStore(display.onChange, display.zoom);

export function useScale(): Scale {
  const pxPerMm = useSettings((state) => state.pxPerMm);
  const projector = useSettings((state) => state.projector);
  const zoom = useDisplayZoom();
  const fault = projector ? 'notToScale' : pxPerMm === null ? 'notCalibrated' : zoom;
  return { pxPerMm: pxPerMm ?? display.nominalPxPerMm, calibrated: fault === null, projector, fault };
}
