import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { canvasPainter } from './canvasPainter.web';
import type { Layer } from './LayerPainting';
import type { Box } from './painter';
import { useCanvas } from './useCanvas.web';

/** The smallest box of whole device pixels that holds these and their soft edges. In px. */
function boxAround(boxes: Box[], scale: number): Box {
  const start = (px: number[]) => (Math.floor(Math.min(...px) * scale) - 1) / scale;
  const end = (px: number[]) => (Math.ceil(Math.max(...px) * scale) + 1) / scale;
  const [x, y] = [start(boxes.map((box) => box.x)), start(boxes.map((box) => box.y))];
  const [right, bottom] = [end(boxes.map((box) => box.x + box.width)), end(boxes.map((box) => box.y + box.height))];
  return { x, y, width: right - x, height: bottom - y };
}

const meet = (a: Box, b: Box) =>
  a.x < b.x + b.width && a.x + a.width > b.x && a.y < b.y + b.height && a.y + a.height > b.y;

/** Keeps its pixels from one change to the next, so a new item costs the same however many came before. */
export function LayerPainting<T>({ layer }: { layer: Layer<T> }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { props, scale } = useCanvas(layer);
  const { width, height } = props;
  const painted = useRef(new Map<T, Box>());

  useLayoutEffect(() => {
    element.current!.getContext('2d')!.clearRect(0, 0, width, height);
    painted.current = new Map();
  }, [layer.key, width, height, scale]);

  const update = useEffectEvent(() => {
    const before = painted.current;
    const now = new Map(layer.items.map((item) => [item, before.get(item) ?? layer.boundsOf(item)]));
    painted.current = now;
    const context = element.current!.getContext('2d')!;
    const painter = canvasPainter(context);
    painter.save();
    painter.scale(scale, scale);

    const gone = [...before].flatMap(([item, bounds]) => (now.has(item) ? [] : bounds));
    if (gone.length > 0) {
      const area = boxAround(gone, scale);
      painter.save();
      painter.clip(area);
      context.clearRect(area.x, area.y, area.width, area.height);
      for (const [item, bounds] of now) if (before.has(item) && meet(bounds, area)) layer.paint(painter, [item], area);
      painter.restore();
    }
    for (const item of layer.items) if (!before.has(item)) layer.paint(painter, [item]);
    painter.restore();
  });
  useLayoutEffect(() => update(), [layer.items, layer.key, width, height, scale]);

  return <canvas ref={element} {...props} />;
}
