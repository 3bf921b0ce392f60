import { clamp, type Point } from '@/optics/geometry';

import type { Circle, Picture } from '../detector/detectPupil';
import { estimateMm } from '../detector/estimate';

export type Extent = Pick<Picture, 'width' | 'height'>;

export const MIN_DIAMETER_PX = 4;
const OUTLINE_POINTS = 32;

/** The share of the view that the iris circle is enlarged to, and the shares between which the view stays still. */
const SHARE = { least: 0.45, framed: 0.62, most: 0.8 };

export function maxDiameterPx({ width, height }: Extent): number {
  'worklet';
  return Math.min(width, height);
}

/** Keeps a circle's centre on the picture, and its size within reason. */
export function onPicture({ cx, cy, r }: Circle, extent: Extent): Circle {
  'worklet';
  return {
    cx: clamp(cx, 0, extent.width),
    cy: clamp(cy, 0, extent.height),
    r: clamp(r, MIN_DIAMETER_PX / 2, maxDiameterPx(extent) / 2),
  };
}

/** A view is the largest circle of the picture that is wholly in sight. This one shows the picture's shorter side. */
export const wholeView = ({ width, height }: Extent): Circle => ({
  cx: width / 2,
  cy: height / 2,
  r: Math.min(width, height) / 2,
});

/** The same view while the iris circle is large and in sight, so that a nudge moves the circle and not the picture. */
export function viewFor(iris: Circle, view: Circle): Circle {
  const share = iris.r / view.r;
  const reach = Math.max(Math.abs(iris.cx - view.cx), Math.abs(iris.cy - view.cy)) + iris.r;
  const framed = share >= SHARE.least && share <= SHARE.most && reach <= 0.92 * view.r;
  return framed ? view : { ...iris, r: iris.r / SHARE.framed };
}

/** Null unless the pupil lies inside the iris and is of a credible size. */
export function pupilMm(pupil: Circle | null, iris: Circle): number | null {
  if (!pupil || Math.hypot(pupil.cx - iris.cx, pupil.cy - iris.cy) + pupil.r > iris.r) return null;
  return estimateMm(2 * pupil.r, 2 * iris.r);
}

export function outlineOf({ cx, cy, r }: Circle): Point[] {
  const tenths = (px: number) => Math.round(10 * px) / 10;
  return Array.from({ length: OUTLINE_POINTS }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINTS;
    return { x: tenths(cx + r * Math.cos(angle)), y: tenths(cy + r * Math.sin(angle)) };
  });
}
