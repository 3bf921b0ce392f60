import type { Crop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';

import type { Sprite } from '../drawing/painter';

export interface FrameOptions {
  /** It is cut before any scaling, so nothing from outside it blends in. */
  crop?: Crop;
  /** A wider frame is made this wide. */
  maxWidthPx?: number;
}

/** A private video's frames, upright, as sprites for a painter. Close it after use. */
export interface FrameReader {
  size: Size;
  /**
   * The frame that shows at each time. Rising times are quickest. A sprite is only lent, until the next is asked for:
   * paint it, or keep a copy from `paintSprite`.
   */
  frames(timesS: readonly number[], options?: FrameOptions): AsyncIterable<Sprite>;
  close(): void;
}

/** The video is missing or damaged, or this device has no decoder for it. */
export class UnreadableVideoError extends Error {}

export function reduced({ width, height }: Crop, maxWidthPx = Infinity): Size {
  const widthPx = Math.min(width, Math.ceil(maxWidthPx));
  return { widthPx, heightPx: Math.max(1, Math.round((height * widthPx) / width)) };
}
