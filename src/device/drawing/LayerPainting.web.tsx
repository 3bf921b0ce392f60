import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { paintOn } from './drawing';
import type { Layer } from './LayerPainting';
import { createRaster, type PixelBox, type Raster } from './raster.web';
import { ClipOp, Skia, type SkRect } from './skia';

/** The device pixels that hold all of these rectangles, or null if they hold none of the whole. */
function boxAround(rects: SkRect[], scale: number, whole: { width: number; height: number }): PixelBox | null {
  let [left, top, right, bottom] = [Infinity, Infinity, 0, 0];
  for (const { x, y, width, height } of rects) {
    [left, top] = [Math.min(left, x), Math.min(top, y)];
    [right, bottom] = [Math.max(right, x + width), Math.max(bottom, y + height)];
  }
  const [x, y] = [left, top].map((px) => Math.max(0, Math.floor(px * scale) - 1));
  const width = Math.min(whole.width, Math.ceil(right * scale) + 1) - x;
  const height = Math.min(whole.height, Math.ceil(bottom * scale) + 1) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

const meets = ({ x, y, width, height }: SkRect, scale: number, box: PixelBox) =>
  x * scale < box.x + box.width &&
  (x + width) * scale > box.x &&
  y * scale < box.y + box.height &&
  (y + height) * scale > box.y;

/**
 * Keeps its pixels from one change to the next. A new item is painted alone and only the pixels round it are copied,
 * so it costs the same however many came before.
 */
export function LayerPainting<T>({ layer }: { layer: Layer<T> }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const kept = useRef<{ raster: Raster; painted: Map<T, SkRect> }>(null);
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.ceil(layer.widthPx * scale));
  const height = Math.max(1, Math.ceil(layer.heightPx * scale));

  useLayoutEffect(() => {
    const raster = createRaster(width, height);
    element.current?.getContext('2d')?.clearRect(0, 0, width, height);
    kept.current = { raster, painted: new Map() };
    return () => raster.dispose();
  }, [layer.key, width, height, scale]);

  const catchUp = useEffectEvent(() => {
    const { raster, painted } = kept.current!;
    const wanted = new Map(layer.items.map((item) => [item, painted.get(item) ?? layer.boundsOf(item)]));
    const added = layer.items.filter((item) => !painted.has(item));
    const removed = [...painted.keys()].filter((item) => !wanted.has(item));
    kept.current!.painted = wanted;
    const boundsOf = (item: T) => wanted.get(item) ?? painted.get(item)!;
    const box = boxAround([...added, ...removed].map(boundsOf), scale, { width, height });
    if (!box) return;
    // What lay under a removed item has to be painted again.
    const items = removed.length > 0 ? layer.items.filter((item) => meets(boundsOf(item), scale, box)) : added;

    const { canvas } = raster;
    canvas.save();
    canvas.clipRect(Skia.XYWHRect(box.x, box.y, box.width, box.height), ClipOp.Intersect, false);
    if (removed.length > 0) canvas.clear(Skia.Color('transparent'));
    canvas.scale(scale, scale);
    paintOn(canvas, { paint: (_, pens) => layer.paint(canvas, pens, items) });
    canvas.restore();

    const context = element.current!.getContext('2d')!;
    if (wanted.size === 0) context.clearRect(box.x, box.y, box.width, box.height);
    else raster.copyTo(context, box);
  });
  useLayoutEffect(() => catchUp(), [layer.items, layer.key, width, height, scale]);

  const style = { display: 'block', width: width / scale, height: height / scale, pointerEvents: 'none' } as const;
  return <canvas ref={element} aria-hidden width={width} height={height} style={style} />;
}
