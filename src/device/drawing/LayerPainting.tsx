import { type ReactNode, useMemo } from 'react';

import type { Size } from '@/optics/geometry';

import type { Box, Painter } from './painter';
import { Painting } from './Painting';

/** A picture made of items that come and go, such as strokes. They must give the same picture in any order. */
export interface Layer<T> extends Size {
  /** Names everything but the items that `paint` depends on. */
  key: string;
  /** Told apart by identity. */
  items: readonly T[];
  /** Paints some or all of the items. Given an `area`, in px, whatever lies outside it may be left out. */
  paint(painter: Painter, items: readonly T[], area?: Box): void;
  /** In px. Nothing of the item is painted outside. */
  boundsOf(item: T): Box;
}

let versions = 0;

/** Shows a layer. A phone's GPU paints all of it again when its items change. */
export function LayerPainting<T>({ layer }: { layer: Layer<T> }): ReactNode {
  const { key, items, widthPx, heightPx, paint } = layer;
  const version = useMemo(() => `${items.length} ${versions++}`, [items]);
  return (
    <Painting drawing={{ key: `${key} ${version}`, widthPx, heightPx, paint: (painter) => paint(painter, items) }} />
  );
}
