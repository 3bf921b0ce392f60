import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Drawing, Ink, Painter } from '@/device/drawing/painter';
import { hexByte } from '@/optics/colour';
import type { Point } from '@/optics/geometry';

/** What a part is painted with. Every length is in mm. */
export interface Brush {
  painter: Painter;
  fill(svg: string, colour: string, blur?: number): void;
  line(svg: string, colour: string, width: number, blur?: number): void;
  /** An ink whose colours lie at these distances from the origin. */
  rings(stops: [radius: number, colour: string][]): Ink;
  /** An oval of a #RRGGBBAA colour that fades out towards its edge. */
  glow(x: number, y: number, radiusX: number, radiusY: number, colour: string): void;
  /** Evenly spaced points on a path of `M` and `C` steps, each with how far along it lies, from 0 to 1. */
  along(svg: string, count: number): (Point & { part: number })[];
  /** The same series each time, so that a part always looks the same. */
  random(from: number, to: number): number;
}

/** One layer of the model. It moves and stretches about its origin. */
export interface FaceLayer {
  name: string;
  box: [left: number, top: number, right: number, bottom: number];
  /** It has no detail, so it is painted small and enlarged, which is far quicker. */
  soft?: boolean;
  paint(brush: Brush): void;
}

/** How a glow's strength falls from its centre to its edge. */
const BELL = [1, 0.93, 0.74, 0.5, 0.26, 0.08, 0];

const CURVE_STEPS = 40;

function pointsAlong(svg: string, count: number): (Point & { part: number })[] {
  const numbers = svg.match(/-?\d*\.?\d+/g)!.map(Number);
  const points = [{ x: numbers[0], y: numbers[1], length: 0 }];
  for (let at = 0; at + 7 < numbers.length; at += 6) {
    for (let step = 1; step <= CURVE_STEPS; step++) {
      const [t, u] = [step / CURVE_STEPS, 1 - step / CURVE_STEPS];
      const weights = [u ** 3, 3 * u * u * t, 3 * u * t * t, t ** 3];
      const [x, y] = [0, 1].map((axis) =>
        weights.reduce((sum, share, i) => sum + share * numbers[at + 2 * i + axis], 0),
      );
      const last = points.at(-1)!;
      points.push({ x, y, length: last.length + Math.hypot(x - last.x, y - last.y) });
    }
  }
  return Array.from({ length: count }, (_, i) => {
    const part = i / (count - 1);
    const length = part * points.at(-1)!.length;
    const next = Math.max(
      1,
      points.findIndex((point) => point.length >= length),
    );
    const [from, to] = [points[next - 1], points[next]];
    const share = (length - from.length) / (to.length - from.length);
    return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y), part };
  });
}

function rings(stops: [radius: number, colour: string][]): Ink {
  const [radius] = stops[stops.length - 1];
  return { centre: { x: 0, y: 0 }, radius, stops: stops.map(([at, colour]) => [at / radius, colour]) };
}

function brushFor(painter: Painter): Brush {
  const generator = xoroshiro128plus(7);
  generator.jump();
  return {
    painter,
    fill: (svg, colour, blur) => painter.fill(svg, colour, { blur }),
    line: (svg, colour, width, blur) => painter.stroke(svg, colour, width, { blur }),
    rings,
    glow(x, y, radiusX, radiusY, colour) {
      const alpha = parseInt(colour.slice(7), 16) / 255;
      const ink = rings(BELL.map((share, i) => [i / (BELL.length - 1), colour.slice(0, 7) + hexByte(alpha * share)]));
      painter.save();
      painter.translate(x, y);
      painter.scale(radiusX, radiusY);
      painter.fill({ cx: 0, cy: 0, r: 1 }, ink);
      painter.restore();
    },
    along: pointsAlong,
    random: (from, to) => from + (to - from) * uniformFloat64(generator),
  };
}

/** A part at one scale, and where its corner lies from its origin. Whole px keep it sharp. */
export function drawPart(
  { name, box, paint }: FaceLayer,
  pxPerMm: number,
): { drawing: Drawing; left: number; top: number } {
  const [left, top] = [box[0], box[1]].map((mm) => Math.floor(mm * pxPerMm));
  const drawing: Drawing = {
    key: `${name} ${pxPerMm}`,
    widthPx: Math.ceil(box[2] * pxPerMm) - left,
    heightPx: Math.ceil(box[3] * pxPerMm) - top,
    paint(painter) {
      painter.translate(-left, -top);
      painter.scale(pxPerMm, pxPerMm);
      paint(brushFor(painter));
    },
  };
  return { drawing, left, top };
}

/** To a micrometre: it takes longer to read seventeen digits than to paint the hair that they place. */
export const svgPoint = (x: number, y: number): string => `${x.toFixed(3)} ${y.toFixed(3)}`;

/** The outline of a hair, which tapers from its root through a bend to its tip. Both are given from the root. */
export function hair({ x, y }: Point, bend: Point, tip: Point, width: number): string {
  const length = Math.hypot(bend.x, bend.y);
  const [acrossX, acrossY] = [(-bend.y / length) * (width / 2), (bend.x / length) * (width / 2)];
  const side = (sign: number, at: Point) => svgPoint(x + at.x + sign * acrossX, y + at.y + sign * acrossY);
  const root = { x: 0, y: 0 };
  return `M${side(1, root)}Q${side(0.8, bend)} ${side(0, tip)}Q${side(-0.8, bend)} ${side(-1, root)}Z`;
}
