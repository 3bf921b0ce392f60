import { type Drawing, type Painter, wholeOf } from '@/device/drawing/painter';
import type { Point, Size } from '@/optics/geometry';
import { WHOLE as UNZOOMED, type ZoomView } from '@/optics/zoom';

import type { Look } from '../preset';
import { fitted, type Layout } from './layout';
import { coloursOf, linePixels, type Marked, markedShapes, patternShapes, type Shape } from './shapes';

/** Paints shapes round the dot, with a painter that is in px. With `under` they go beneath what is there. */
export function paintShapes(painter: Painter, shapes: Shape[], place: Place, under = false): void {
  painter.save();
  painter.translate(place.dot.x, place.dot.y);
  painter.scale(place.cellPx, place.cellPx);
  for (const { path, colour, width } of shapes) painter.stroke(path, colour, width, { under });
  painter.restore();
}

export interface Place {
  dot: Point;
  cellPx: number;
  /** One device pixel, in cells. */
  pixelCells: number;
}

/** Where a layout's dot goes, moved by under a pixel so that the lines through it cover whole pixels. */
export function placeOf({ widthPx, heightPx, cellPx }: Layout, ratio: number, shift: Point = { x: 0, y: 0 }): Place {
  const pixelCells = 1 / (cellPx * ratio);
  const half = (linePixels(pixelCells) % 2) / 2;
  const snap = (px: number) => (Math.round(px * ratio - half) + half) / ratio;
  return { dot: { x: snap(widthPx / 2 + shift.x), y: snap(heightPx / 2 + shift.y) }, cellPx, pixelCells };
}

export const keyOf = ({ pattern, inverted, vertical }: Look, layout: Layout, ratio: number): string =>
  [pattern, inverted, vertical, layout.cellPx, layout.columns, layout.rows, ratio].join();

/** The chart's lines and dot, on no ground, so that marks can lie under them. */
export function patternDrawing(look: Look, layout: Layout, ratio: number): Drawing {
  const place = placeOf(layout, ratio);
  return {
    key: keyOf(look, layout, ratio),
    widthPx: layout.widthPx,
    heightPx: layout.heightPx,
    paint: (painter) => paintShapes(painter, patternShapes(look, layout, place.pixelCells), place),
  };
}

/** A chart with its marks, on its own ground. `id` stands for the marks. */
export function markedDrawing(
  chart: Marked & { id: string },
  size: Size,
  ratio: number,
  { scale, x, y }: ZoomView = UNZOOMED,
): Drawing {
  const whole = fitted(size);
  const layout = { ...whole, cellPx: whole.cellPx * scale };
  const place = placeOf(layout, ratio, { x: x * size.widthPx, y: y * size.heightPx });
  return {
    ...size,
    key: [chart.id, keyOf(chart, layout, ratio), x, y].join(),
    paint(painter) {
      painter.save();
      painter.clip(wholeOf(size));
      painter.fill(wholeOf(size), coloursOf(chart).ground);
      paintShapes(painter, markedShapes(chart, place.pixelCells), place);
      painter.restore();
    },
  };
}
