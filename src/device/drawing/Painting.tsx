import { createPicture } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';

import type { Drawing } from './painter';
import { PictureView } from './PictureView';
import { skiaPainter } from './skiaPainter';

/** Shows a drawing at the screen's full resolution. Move it with a transform; do not repaint it. */
export function Painting({ drawing }: { drawing: Drawing }): ReactNode {
  const { key, widthPx, heightPx } = drawing;
  const picture = useMemo(
    () => createPicture((canvas) => drawing.paint(skiaPainter(canvas)), { width: widthPx, height: heightPx }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the drawing
    [key, widthPx, heightPx],
  );
  return <PictureView {...{ picture, widthPx, heightPx }} version={picture} />;
}
