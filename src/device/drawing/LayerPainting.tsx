import { type ReactNode, useMemo } from 'react';

import type { Size } from '@/optics/geometry';

import type { Pens } from './drawing';
import { Painting } from './Painting';
import type { SkCanvas, SkRect } from './skia';

/** A picture made of items that come and go, such as strokes. They must give the same picture in any order. */
export interface Layer<T> extends Size {
  /** Names everything but the items that `paint` depends on. */
  key: string;
  /** Told apart by identity. */
  items: readonly T[];
  /** Paints some or all of the items. Given an `area`, in px, whatever lies outside it may be left out. */
  paint(canvas: SkCanvas, pens: Pens, items: readonly T[], area?: SkRect): void;
  /** In px. Nothing of the item is painted outside. */
  boundsOf(item: T): SkRect;
}

let versions = 0;

/** Shows a layer. A phone's GPU paints all of it again when its items change. */
export function LayerPainting<T>({ layer }: { layer: Layer<T> }): ReactNode {
  const { key, items, widthPx, heightPx, paint } = layer;
  const version = useMemo(() => `${items.length} ${versions++}`, [items]);
  // Items blend with each other, and never with what lies under the layer.
  const paintApart = (canvas: SkCanvas, pens: Pens) => {
    canvas.saveLayer();
    paint(canvas, pens, items);
    canvas.restore();
  };
  return <Painting drawing={{ key: `${key} ${version}`, widthPx, heightPx, paint: paintApart }} />;
}
