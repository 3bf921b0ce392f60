import { Skia } from '@shopify/react-native-skia';
import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { copyPixels } from './copyPixels.web';
import { type Drawing, paintOn } from './drawing';

/**
 * Skia paints in memory and the pixels go to a plain canvas. Its own WebGL view would show sRGB colours as Display P3,
 * needs a GPU, and leaves every canvas after a page's sixteenth blank.
 */
export function Painting({ drawing }: { drawing: Drawing }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.ceil(drawing.widthPx * scale));
  const height = Math.max(1, Math.ceil(drawing.heightPx * scale));

  const repaint = useEffectEvent(() => {
    const surface = Skia.Surface.Make(width, height)!;
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(scale, scale);
    paintOn(canvas, drawing);
    const offscreen = new OffscreenCanvas(width, height);
    copyPixels(canvas, offscreen.getContext('2d')!, { x: 0, y: 0, width, height });
    surface.dispose();
    // A bitmap moves for a quarter of the main-thread time that a 2D canvas takes without a GPU.
    element.current?.getContext('bitmaprenderer')?.transferFromImageBitmap(offscreen.transferToImageBitmap());
  });
  useLayoutEffect(() => repaint(), [drawing.key, width, height, scale]);

  const style = { display: 'block', width: width / scale, height: height / scale, pointerEvents: 'none' } as const;
  return <canvas ref={element} aria-hidden width={width} height={height} style={style} />;
}
