import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Layer, LayerPainting } from '@/device/drawing/LayerPainting';

import type { Layout } from '../chart/layout';
import { keyOf, paintShapes, placeOf } from '../chart/paint';
import { strokeShape } from '../chart/shapes';
import { reachCells, runsWithin, type Stroke, widthCells } from '../chart/strokes';
import type { Look } from '../preset';

interface Props {
  look: Look;
  layout: Layout;
  strokes: readonly Stroke[];
  /** The strokes are the steps of one that is still being drawn. */
  live?: boolean;
}

const joined = (steps: readonly Stroke[]): Stroke[] =>
  steps.slice(0, 1).map((first) => ({ ...first, points: [first.points[0], ...steps.map(({ points }) => points[1])] }));

/** Strokes on a see-through sheet over the chart's ground. */
export function Marks({ look, layout, strokes, live }: Props): ReactNode {
  const { scale } = useWindowDimensions();
  const place = placeOf(layout, scale);
  const inCells = (x: number, y: number) => ({
    x: (x - place.dot.x) / place.cellPx,
    y: (y - place.dot.y) / place.cellPx,
  });
  const layer: Layer<Stroke> = {
    key: keyOf(look, layout, scale),
    widthPx: layout.widthPx,
    heightPx: layout.heightPx,
    items: strokes,
    paint(painter, items, area) {
      const corners = area && [inCells(area.x, area.y), inCells(area.x + area.width, area.y + area.height)];
      for (const stroke of live ? joined(items) : items) {
        const shape = strokeShape(look, stroke, corners && runsWithin(stroke, corners[0], corners[1]));
        if (!shape.path) continue;
        // A short step is no tap. Shading always goes under the lines, so the order of strokes does not matter.
        const width = live ? widthCells(stroke) : shape.width;
        paintShapes(painter, [{ ...shape, width }], place, stroke.kind === 'missing');
      }
    },
    boundsOf(stroke) {
      const reach = reachCells(stroke);
      const span = (axis: 'x' | 'y') => {
        const values = stroke.points.map((point) => point[axis]);
        const [min, max] = [Math.min(...values) - reach, Math.max(...values) + reach];
        return [place.dot[axis] + min * place.cellPx, (max - min) * place.cellPx];
      };
      const [[x, width], [y, height]] = [span('x'), span('y')];
      return { x, y, width, height };
    },
  };
  return (
    <View style={StyleSheet.absoluteFill}>
      <LayerPainting layer={layer} />
    </View>
  );
}
