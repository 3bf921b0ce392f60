import { paintOn } from './drawing';
import type { Layer } from './LayerPainting';
import { createRaster, type PixelBox } from './raster.web';
import { ClipOp, Skia, type SkRect } from './skia';

/** How long painting may hold up the next frame. */
const SLICE_MS = 12;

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

const meet = (a: SkRect, b: SkRect) =>
  a.x < b.x + b.width && a.x + a.width > b.x && a.y < b.y + b.height && a.y + a.height > b.y;

export interface LayerRaster<T> {
  /** Brings the canvas into line with the layer: at once if that is quick, or else over the next few frames. */
  show(layer: Layer<T>): void;
  dispose(): void;
}

/**
 * Keeps a layer's pixels from one change to the next. A new item is painted alone and only the pixels round it are
 * copied, so it costs the same however many came before.
 */
export function createLayerRaster<T>(element: HTMLCanvasElement, scale: number): LayerRaster<T> {
  const context = element.getContext('2d')!;
  context.clearRect(0, 0, element.width, element.height);
  const raster = createRaster(element.width, element.height);
  const { canvas } = raster;
  let painted = new Map<T, SkRect>();

  /** Yields after each item. The screen changes only at the end. */
  function* repaint(layer: Layer<T>) {
    const before = painted;
    painted = new Map(layer.items.map((item) => [item, before.get(item) ?? layer.boundsOf(item)]));
    const boundsOf = (item: T) => painted.get(item) ?? before.get(item)!;
    const added = layer.items.filter((item) => !before.has(item));
    const removed = [...before.keys()].filter((item) => !painted.has(item));
    const box = boxAround([...added, ...removed].map(boundsOf), scale, element);
    if (!box) return;
    const area = Skia.XYWHRect(box.x / scale, box.y / scale, box.width / scale, box.height / scale);

    canvas.save();
    canvas.clipRect(Skia.XYWHRect(box.x, box.y, box.width, box.height), ClipOp.Intersect, false);
    canvas.scale(scale, scale);
    // What lay under a removed item has to be painted again.
    if (removed.length > 0) canvas.clear(Skia.Color('transparent'));
    for (const item of removed.length > 0 ? layer.items.filter((each) => meet(boundsOf(each), area)) : added) {
      paintOn(canvas, { paint: (_, pens) => layer.paint(canvas, pens, [item], area) });
      yield;
    }
    canvas.restore();

    if (painted.size === 0) context.clearRect(box.x, box.y, box.width, box.height);
    else raster.copyTo(context, box);
  }

  let wanted: Layer<T> | null = null;
  let painting: Generator | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Changes that come during one repaint share the next. */
  function work() {
    const untilMs = performance.now() + SLICE_MS;
    while (painting || wanted) {
      if (!painting) [painting, wanted] = [repaint(wanted!), null];
      if (painting.next().done) painting = null;
      else if (performance.now() > untilMs) return void (timer = setTimeout(work));
    }
  }

  return {
    show(layer) {
      wanted = layer;
      if (!painting) work();
    },
    dispose() {
      clearTimeout(timer);
      raster.dispose();
    },
  };
}
