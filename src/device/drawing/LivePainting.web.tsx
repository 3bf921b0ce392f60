import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { startMapper, stopMapper } from 'react-native-reanimated';

import { canvasPainter } from './canvasPainter.web';
import type { LivePaintingProps } from './LivePainting';
import { useCanvas } from './useCanvas.web';

export function LivePainting<T>({ value, paint, ...size }: LivePaintingProps<T>): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { props, scale } = useCanvas(size);
  const { width, height } = props;

  useLayoutEffect(() => {
    const context = element.current!.getContext('2d')!;
    const painter = canvasPainter(context);
    function repaint() {
      context.clearRect(0, 0, width, height);
      painter.save();
      painter.scale(scale, scale);
      paint(painter, value.get());
      painter.restore();
    }
    repaint();
    const mapper = startMapper(repaint, [value]);
    return () => stopMapper(mapper);
  }, [value, paint, width, height, scale]);

  return <canvas ref={element} {...props} />;
}
