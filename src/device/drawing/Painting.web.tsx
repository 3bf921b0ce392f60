import { type ReactNode, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { canvasPainter } from './canvasPainter.web';
import type { Drawing } from './painter';
import { useCanvas } from './useCanvas.web';

export function Painting({ drawing }: { drawing: Drawing }): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { props, scale } = useCanvas(drawing);

  const repaint = useEffectEvent(() => {
    const painted = new OffscreenCanvas(props.width, props.height);
    const painter = canvasPainter(painted.getContext('2d')!);
    painter.scale(scale, scale);
    drawing.paint(painter);
    // A bitmap moves for a quarter of the main-thread time that a 2D canvas takes without a GPU.
    element.current!.getContext('bitmaprenderer')!.transferFromImageBitmap(painted.transferToImageBitmap());
  });
  useLayoutEffect(() => repaint(), [drawing.key, props.width, props.height, scale]);

  return <canvas ref={element} {...props} />;
}
