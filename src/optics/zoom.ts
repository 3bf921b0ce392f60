import type { Point, Size } from '@/optics/geometry';

/** A picture's scale, and its centre in px from the centre of its frame. */
export interface ZoomView extends Point {
  scale: number;
}

export const WHOLE: ZoomView = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

/** Moves a picture, but never so far that it leaves part of its frame empty. */
export function panned({ scale, x, y }: ZoomView, by: Point, frame: Size): ZoomView {
  'worklet';
  const roomX = ((scale - 1) * frame.widthPx) / 2;
  const roomY = ((scale - 1) * frame.heightPx) / 2;
  return { scale, x: Math.min(roomX, Math.max(-roomX, x + by.x)), y: Math.min(roomY, Math.max(-roomY, y + by.y)) };
}

/** What lies under `about` stays there. */
export function zoomed(view: ZoomView, factor: number, about: Point, frame: Size): ZoomView {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
  const growth = scale / view.scale - 1;
  return panned({ ...view, scale }, { x: (view.x - about.x) * growth, y: (view.y - about.y) * growth }, frame);
}
