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
}

/** A picture that is painted again, on the UI thread, in every frame in which its value changes. */
export function LivePainting<T>({ value, paint, widthPx, heightPx }: LivePaintingProps<T>): ReactNode {
  const picture = useDerivedValue(() => {
    const now = value.get();
    return createPicture((canvas) => paint(skiaPainter(canvas), now), { width: widthPx, height: heightPx });
  });
  return <PictureView {...{ picture, widthPx, heightPx }} version={paint} />;
}
