import { PixelRatio } from 'react-native';

import type { Drawing } from '@/device/drawing';
import type { Size } from '@/optics/geometry';
import type { Preset } from '@/stimulus/specs';

import { type Part, WHOLE } from '../chart/layout';
import { markedDrawing } from '../chart/paint';
import type { AmslerPreset } from '../preset';

/** The chart beside a recording. The stage logs the part that it showed together with its preset. */
export function still(logged: Preset, size: Size): Drawing {
  const { columns, rows, ...preset } = { ...WHOLE, ...logged } as AmslerPreset & Part;
  const chart = { ...preset, id: `${columns}×${rows}`, strokes: [], shown: [{ columns, rows }] };
  return markedDrawing(chart, size, PixelRatio.get());
}
