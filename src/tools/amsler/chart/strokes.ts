import simplify from 'simplify-js';

import { clamp, type Point } from '@/optics/geometry';
import { REFERENCE_CELL_PX, type Stroke } from '@/storage/chartFormat';

const WIDTHS_PX = { distorted: 4, missing: 25 };
/** A tenth of a millimetre, which no finger means. */
const TOLERANCE_CELLS = 0.02;
const ERASER_CELLS = 0.35;

export type { Stroke };
export type Kind = Stroke['kind'];

export const strokeOf = (kind: Kind, points: Point[]): Stroke => ({ kind, widthPx: WIDTHS_PX[kind], points });

export const widthCells = ({ widthPx }: Stroke): number => widthPx / REFERENCE_CELL_PX;

/** How far a stroke's ink may lie from its points. A tap is drawn wider than its line. */
export const reachCells = (stroke: Stroke): number => widthCells(stroke) / 2 + 0.2;

/** The stretches of a stroke whose ink may fall between two corners. */
export function runsWithin(stroke: Stroke, topLeft: Point, bottomRight: Point): Point[][] {
  const reach = reachCells(stroke);
  const spans = (from: Point, to: Point, axis: 'x' | 'y') =>
    Math.max(from[axis], to[axis]) > topLeft[axis] - reach &&
    Math.min(from[axis], to[axis]) < bottomRight[axis] + reach;
  const runs: Point[][] = [];
  stroke.points.forEach((end, index) => {
    const start = stroke.points[Math.max(0, index - 1)];
    if (!spans(start, end, 'x') || !spans(start, end, 'y')) return;
    if (runs.at(-1)?.at(-1) !== start) runs.push([start]);
    if (index > 0) runs.at(-1)!.push(end);
  });
  return runs;
}

/** The stroke to keep for a finger's path, without the points that add nothing to its shape. */
export function finishStroke(kind: Kind, path: Point[]): Stroke {
  const round = (cells: number) => Math.round(cells * 100) / 100 + 0;
  return strokeOf(
    kind,
    simplify(path, TOLERANCE_CELLS, true).map(({ x, y }) => ({ x: round(x), y: round(y) })),
  );
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(point.x - from.x - along * dx, point.y - from.y - along * dy);
}

/** Which side of a segment a point lies on, as a sign. */
const side = (point: Point, from: Point, to: Point) =>
  (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);

/** Whether an eraser that moves from one point to another meets the stroke, however far apart the two are. */
export function isRubbed(stroke: Stroke, from: Point, to: Point): boolean {
  const reach = ERASER_CELLS + widthCells(stroke) / 2;
  return stroke.points.some((end, index) => {
    const start = stroke.points[Math.max(0, index - 1)];
    const crosses =
      side(start, from, to) * side(end, from, to) < 0 && side(from, start, end) * side(to, start, end) < 0;
    return crosses || distanceToSegment(to, start, end) < reach || distanceToSegment(end, from, to) < reach;
  });
}
