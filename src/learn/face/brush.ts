// What the parts of the face are painted with. Every length is in mm.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Box, Painter, Pen } from '@/device/drawing/painter';

import type { Looks } from './faces';

export type Random = (from: number, to: number) => number;

/** A piece of the face that never changes, so it is painted once and shown as pixels. */
export interface FacePart {
  box: Box;
  /** It has no fine detail, so it is painted small and enlarged. */
  soft?: boolean;
  paint(painter: Painter, looks: Looks, random: Random): void;
}

/** The same series each time, so that a face always looks the same. */
export function createRandom(): Random {
  const generator = xoroshiro128plus(7);
  generator.jump();
  return (from, to) => from + (to - from) * uniformFloat64(generator);
}

/** A `#RRGGBB` colour with an alpha from 0 to 1. */
export function faded(colour: string, alpha: number): string {
  'worklet';
  return colour + (256 + Math.round(255 * Math.min(1, alpha))).toString(16).slice(1);
}

/** How a glow's strength falls from its centre to its edge. */
const BELL = [1, 0.95, 0.81, 0.62, 0.41, 0.23, 0.1, 0.03, 0];

type Spot = [x: number, y: number, radiusX: number, radiusY: number, turnRad?: number];

/** An oval of colour that fades out towards its edge, as from an airbrush. */
export function glow(
  painter: Painter,
  [x, y, radiusX, radiusY, turnRad = 0]: Spot,
  colour: string,
  alpha: number,
): void {
  const stops = BELL.map((strength, i) => [i / (BELL.length - 1), faded(colour, alpha * strength)] as const);
  painter.save();
  painter.translate(x, y);
  painter.rotate(turnRad);
  painter.scale(radiusX, radiusY);
  painter.fill({ cx: 0, cy: 0, r: 1 }, { centre: { x: 0, y: 0 }, radius: 1, stops });
  painter.restore();
}

/** One coordinate of the cubic curve whose four points start at `first` in a list. */
export function onCubic(points: readonly number[], first: number, t: number): number {
  'worklet';
  const u = 1 - t;
  return (
    u * u * (u * points[first] + 3 * t * points[first + 1]) +
    t * t * (3 * u * points[first + 2] + t * points[first + 3])
  );
}

/** A hair, which tapers from its root through a bend to its tip. Both are given from the root. */
export function traceHair(
  pen: Pen,
  x: number,
  y: number,
  [bendX, bendY, tipX, tipY]: readonly number[],
  width: number,
): void {
  'worklet';
  const across = width / 2 / Math.hypot(bendX, bendY);
  const dx = -bendY * across;
  const dy = bendX * across;
  pen.moveTo(x + dx, y + dy);
  pen.quadTo(x + bendX + dx, y + bendY + dy, x + tipX, y + tipY);
  pen.quadTo(x + bendX - dx, y + bendY - dy, x - dx, y - dy);
}
