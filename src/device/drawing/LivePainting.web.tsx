import { type ReactNode, useLayoutEffect, useRef } from 'react';

import { canvasPainter } from './canvasPainter.web';
import { follow } from './follow.web';
import type { LivePaintingProps } from './LivePainting';
import { useCanvas } from './useCanvas.web';

/** A canvas this large that falls this far behind, as it does without a GPU, is painted coarsely until it rests. */
const HURRY = { pixels: 1e6, behindMs: 20, restMs: 120 };
/** A frame is late beyond the first. One long stall counts for no more than the second. */
const [FRAME_MS, STALL_MS] = [16.9, 23];
const COARSER = { background: 3, picture: 1.5 };

interface LayerProps<T> extends Omit<LivePaintingProps<T>, 'background'> {
  isBackground?: boolean;
}

function Layer<T>({ value, paint, keyOf, isBackground = false, ...size }: LayerProps<T>): ReactNode {
  const element = useRef<HTMLCanvasElement>(null);
  const { props, scale } = useCanvas(size);
  const { width, height } = props;

  useLayoutEffect(() => {
    const canvas = element.current!;
    const context = canvas.getContext('2d', { alpha: !isBackground })!;
    let painted: string | undefined;
    let [frameMs, behindMs] = [performance.now(), 0];
    let finishing: ReturnType<typeof setTimeout> | undefined;

    function repaint(now: T, coarser: number) {
      const pixels = { width: Math.ceil(width / coarser), height: Math.ceil(height / coarser) };
      if (canvas.width !== pixels.width || canvas.height !== pixels.height) Object.assign(canvas, pixels);
      // Without a GPU there is time to enlarge only one of the two canvases smoothly.
      if (isBackground) canvas.style.imageRendering = coarser > 1 ? 'pixelated' : '';
      else context.clearRect(0, 0, width, height);
      const painter = canvasPainter(context);
      painter.save();
      painter.scale((scale * pixels.width) / width, (scale * pixels.height) / height);
      paint(painter, now);
      painter.restore();
    }
    function finish(now: T) {
      behindMs = 0;
      repaint(now, 1);
    }
    const stop = follow(value, (now) => {
      const gapMs = performance.now() - frameMs;
      frameMs += gapMs;
      const key = keyOf?.(now);
      if (key !== undefined && key === painted) return;
      painted = key;
      if (behindMs < HURRY.behindMs) behindMs = Math.max(0, behindMs + Math.min(gapMs, STALL_MS) - FRAME_MS);
      const hurried = behindMs >= HURRY.behindMs && width * height > HURRY.pixels;
      repaint(now, hurried ? COARSER[isBackground ? 'background' : 'picture'] : 1);
      clearTimeout(finishing);
      if (hurried) finishing = setTimeout(finish, HURRY.restMs, now);
    });
    return () => {
      stop();
      clearTimeout(finishing);
    };
  }, [value, paint, keyOf, isBackground, width, height, scale]);

  return <canvas ref={element} {...props} />;
}

/** Without a GPU a canvas is slow to stretch pixels, so a background has a canvas of its own and is left alone. */
export function LivePainting<T>({ background, ...props }: LivePaintingProps<T>): ReactNode {
  if (!background) return <Layer {...props} />;
  return (
    <div style={{ position: 'relative' }}>
      <Layer {...props} {...background} isBackground />
      <div style={{ position: 'absolute', left: 0, top: 0 }}>
        <Layer {...props} />
      </div>
    </div>
  );
}
