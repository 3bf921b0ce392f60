import { type Point, clamp } from './geometry';

/** A picture's scale, and its centre from the centre of its frame, in frames: a view outlasts a change of size. */
export interface ZoomView extends Point {
  scale: number;
}

export const WHOLE: ZoomView = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 8;

/** Moves a picture, but never so far that it leaves part of its frame empty. */
export function panned({ scale, x, y }: ZoomView, by: Point): ZoomView {
  'worklet';
  const room = (scale - 1) / 2;
  return { scale, x: clamp(x + by.x, -room, room), y: clamp(y + by.y, -room, room) };
}

/** What lies under `about` stays there. */
export function zoomed(view: ZoomView, factor: number, about: Point): ZoomView {
  'worklet';
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const growth = scale / view.scale - 1;
  return panned({ ...view, scale }, { x: (view.x - about.x) * growth, y: (view.y - about.y) * growth });
}
