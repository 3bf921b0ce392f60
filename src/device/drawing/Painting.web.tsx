import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Drawing, paintOn } from './drawing';
import { createRaster } from './raster.web';

/** What each canvas shows now. A drawing that is already shown is copied, as the parts of a second eye are. */
const shown = new Map<HTMLCanvasElement, string>();

function paint(drawing: Drawing, width: number, height: number, scale: number): OffscreenCanvas {
  const painted = new OffscreenCanvas(drawing.sameAlong === 'x' ? 1 : width, drawing.sameAlong === 'y' ? 1 : height);
  const raster = createRaster(painted.width, painted.height);
  raster.canvas.scale(scale, scale);
  paintOn(raster.canvas, drawing);
  raster.moveTo(painted.getContext('2d')!);
  return drawing.sameAlong ? copyOf(painted, width, height) : painted;
}

function copyOf(source: CanvasImageSource, width: number, height: number): OffscreenCanvas {
  const copy = new OffscreenCanvas(width, height);
  const context = copy.getContext('2d')!;
  context.imageSmoothingEnabled = false;
  context.drawImage(source, 0, 0, width, height);
  return copy;
}

/**
 * Skia paints in memory and the pixels go to a plain canvas. Its own WebGL view would show sRGB colours as Display P3,
 * needs a GPU, and leaves every canvas after a page's sixteenth blank.
 */
export function Painting({ drawing }: { drawing: Drawing }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { scale } = useWindowDimensions();
  const width = Math.max(1, Math.ceil(drawing.widthPx * scale));
  const height = Math.max(1, Math.ceil(drawing.heightPx * scale));
  const name = [drawing.key, width, height, scale].join();

  const repaint = useEffectEvent((canvas: HTMLCanvasElement) => {
    const [twin] = [...shown].find(([, other]) => other === name) ?? [];
    const pixels = twin ? copyOf(twin, width, height) : paint(drawing, width, height, scale);
    // A bitmap moves for a quarter of the main-thread time that a 2D canvas takes without a GPU.
    canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(pixels.transferToImageBitmap());
  });
  useLayoutEffect(() => {
    const canvas = element.current!;
    repaint(canvas);
    shown.set(canvas, name);
    return () => void shown.delete(canvas);
  }, [name]);

  const style = { display: 'block', width: width / scale, height: height / scale, pointerEvents: 'none' } as const;
  return <canvas ref={element} aria-hidden width={width} height={height} style={style} />;
}
