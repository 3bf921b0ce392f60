import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';

import { type Drawing, paintOn } from './drawing';

/** Shows a drawing at the screen's full resolution, in sRGB. Move it with a transform; do not repaint it. */
export function Painting({ drawing }: { drawing: Drawing }): ReactNode {
  const { key, widthPx: width, heightPx: height } = drawing;
  const picture = useMemo(
    () => createPicture((canvas) => paintOn(canvas, drawing), { width, height }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the drawing
    [key, width, height],
  );
  return (
    <Canvas colorSpace="srgb" style={{ width, height, pointerEvents: 'none' }}>
      <Picture picture={picture} />
    </Canvas>
  );
}
