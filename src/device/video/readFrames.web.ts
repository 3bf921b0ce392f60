import { inPixels, UNCROPPED } from '@/optics/crop';
import type { Point } from '@/optics/geometry';

import { withDeadline } from '../deadline';
import type { Sprite } from '../drawing/painter';
import { type FrameOptions, type FrameReader, reduced, UnreadableVideoError } from './framesTypes';
import { openVideo } from './openVideo';
import { LOAD_TIMEOUT_MS } from './thumbnailTypes';

const NEW_FRAME_MS = 150;

/** Draws a whole frame, upright and pixel for pixel, with its top left corner at a point. */
export type DrawFrame = (context: OffscreenCanvasRenderingContext2D, corner: Point) => void;

/** Many times slower than a decoder, but it works wherever the player does. */
async function* seekEach(uri: string, timesS: readonly number[]): AsyncGenerator<DrawFrame> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'auto' });
  const reaches = (event: 'onloadedmetadata' | 'onseeked') =>
    withDeadline(
      LOAD_TIMEOUT_MS,
      new Promise((resolve, reject) => {
        video[event] = resolve;
        video.onerror = () => reject(new UnreadableVideoError());
      }),
    );
  try {
    video.src = uri;
    await reaches('onloadedmetadata');
    if (video.videoWidth === 0) throw new UnreadableVideoError();
    for (const timeS of timesS) {
      // A seek can end before its frame can be drawn. One within the same frame may never be told as new.
      const shown = new Promise((resolve) => video.requestVideoFrameCallback?.(resolve));
      video.currentTime = timeS;
      await reaches('onseeked');
      await withDeadline(NEW_FRAME_MS, shown).catch(() => {});
      yield (context, { x, y }) => context.drawImage(video, x, y);
    }
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export async function openFrames(name: string): Promise<FrameReader> {
  const { decodeEach } = await import('./codecs.web');
  const video = await openVideo(name);
  const container = video?.container;
  if (!video || !container) {
    video?.release();
    throw new UnreadableVideoError();
  }
  const decodes = await container.canDecode();

  async function* frames(timesS: readonly number[], options: FrameOptions = {}): AsyncGenerator<Sprite> {
    const cut = inPixels(options.crop ?? UNCROPPED, container!.size);
    const size = reduced(cut, options.maxWidthPx);
    const whole = new OffscreenCanvas(cut.width, cut.height).getContext('2d', { alpha: false })!;
    const small = size.widthPx < cut.width && new OffscreenCanvas(size.widthPx, size.heightPx).getContext('2d')!;
    if (small) small.imageSmoothingQuality = 'medium';
    for await (const draw of decodes ? decodeEach(container!, timesS) : seekEach(video!.uri, timesS)) {
      draw(whole, { x: -cut.x, y: -cut.y });
      if (small) small.drawImage(whole.canvas, 0, 0, size.widthPx, size.heightPx);
      yield { ...size, pixels: (small || whole).canvas };
    }
  }
  return { size: container.size, frames, close: video.release };
}
