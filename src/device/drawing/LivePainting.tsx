import { createPicture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { Size } from '@/optics/geometry';

import type { Painter } from './painter';
import { PictureView } from './PictureView';
import { skiaPainter } from './skiaPainter';

export interface LivePaintingProps<T> extends Size {
  value: DerivedValue<T>;
  /** A worklet, which may capture plain data and sprites. Keep it from one render to the next. */
  paint: (painter: Painter, value: T) => void;
  /** Names all of the value that `paint` depends on. A browser paints again only when this changes. */
  keyOf?: (value: T) => string;
  /** What lies under it, covers the surface and seldom changes. Its `paint` is a worklet too. */
  background?: { paint: (painter: Painter, value: T) => void; keyOf: (value: T) => string };
}

/** A picture that is painted again, on the UI thread, in every frame in which its value changes. */
export function LivePainting<T>({ value, paint, background, widthPx, heightPx }: LivePaintingProps<T>): ReactNode {
  const paintBackground = background?.paint;
  const picture = useDerivedValue(() => {
    const now = value.get();
    return createPicture(
      (canvas) => {
        const painter = skiaPainter(canvas);
        paintBackground?.(painter, now);
        paint(painter, now);
      },
      { width: widthPx, height: heightPx },
    );
  });
  return <PictureView {...{ picture, widthPx, heightPx }} version={paint} />;
}
