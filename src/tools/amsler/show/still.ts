import { PixelRatio } from 'react-native';

import { type Drawing, wholeOf } from '@/device/drawing/painter';
import type { Size } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import type { SceneInput } from '@/stimulus/scene';

import { onStage } from '../chart/layout';
import { patternDrawing } from '../chart/paint';
import { coloursOf } from '../chart/shapes';
import type { AmslerPreset } from '../preset';

/** Beside a recording: the screen in miniature, with as much of the chart as it held. */
export function still({ preset, geometry }: SceneInput<Preset>, size: Size): Drawing {
  const look = preset as AmslerPreset;
  const shown = onStage(geometry);
  const cellPx = (shown.cellPx * size.widthPx) / geometry.widthPx;
  const lines = patternDrawing(look, { ...shown, ...size, cellPx }, PixelRatio.get());
  return {
    ...lines,
    paint(painter) {
      painter.fill(wholeOf(size), coloursOf(look).ground);
      lines.paint(painter);
    },
  };
}
