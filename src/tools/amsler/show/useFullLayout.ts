import type { Field } from '@/optics/geometry';
import { useScale } from '@/storage/calibration';

import { type Layout, layOut } from '../chart/layout';

/** The chart on the whole screen, clear of notches and with its dot at the screen's centre. */
export function useFullLayout({ widthPx, heightPx, insetXPx, insetYPx }: Field, whole: boolean): Layout {
  const safeArea = { widthPx: widthPx - 2 * insetXPx, heightPx: heightPx - 2 * insetYPx };
  return { ...layOut(safeArea, whole, useScale()), widthPx, heightPx };
}
