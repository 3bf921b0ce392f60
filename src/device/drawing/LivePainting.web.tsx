import { type ReactNode, useLayoutEffect, useRef } from 'react';

import { canvasPainter } from './canvasPainter.web';
import { follow } from './follow.web';
import type { LivePaintingProps } from './LivePainting';
import { useCanvas } from './useCanvas.web';

interface LayerProps<T> extends Omit<LivePaintingProps<T>, 'background'> {
  keyOf?: (value: T) => string;
}

function Layer<T>({ value, paint, keyOf, ...size }: LayerProps<T>): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { props, scale } = useCanvas(size);
  const { width, height } = props;

  useLayoutEffect(() => {
    const context = element.current!.getContext('2d')!;
    const painter = canvasPainter(context);
    let painted: string | undefined;
    return follow(value, (now) => {
      const key = keyOf?.(now);
      if (key !== undefined && key === painted) return;
      painted = key;
      context.clearRect(0, 0, width, height);
      painter.save();
      painter.scale(scale, scale);
      paint(painter, now);
      painter.restore();
    });
  }, [value, paint, keyOf, width, height, scale]);

  return <canvas ref={element} {...props} />;
}

/** Without a GPU a canvas is slow to stretch pixels, so a background has a canvas of its own and is left alone. */
export function LivePainting<T>({ background, ...props }: LivePaintingProps<T>): ReactNode {
  if (!background) return <Layer {...props} />;
  return (
    <div style={{ position: 'relative' }}>
      <Layer {...props} {...background} />
      <div style={{ position: 'absolute', left: 0, top: 0 }}>
        <Layer {...props} />
      </div>
    </div>
  );
}
