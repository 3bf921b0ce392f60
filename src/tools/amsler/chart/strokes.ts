import simplify from 'simplify-js';
import * as v from 'valibot';

import { clamp, type Point } from '@/optics/geometry';

import { CELLS } from './layout';

/** A stroke's `widthPx` is its width where a cell has this size, so that it scales with the chart. */
const REFERENCE_CELL_PX = 25;
const WIDTHS_PX = { distorted: 4, missing: 25 };
/** A tenth of a millimetre, which no finger means. */
const TOLERANCE_CELLS = 0.02;
const ERASER_CELLS = 0.35;

const Coordinate = v.pipe(v.number(), v.minValue(-CELLS / 2), v.maxValue(CELLS / 2));

export const StrokeSchema = v.object({
  kind: v.picklist(['distorted', 'missing']),
  widthPx: v.pipe(v.number(), v.gtValue(0), v.maxValue(CELLS * REFERENCE_CELL_PX)),
  /** In cells from the dot, right and down as the examined person sees them. */
  points: v.pipe(v.array(v.object({ x: Coordinate, y: Coordinate })), v.nonEmpty()),
});

export type Stroke = v.InferOutput<typeof StrokeSchema>;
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
