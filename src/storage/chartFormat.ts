import * as v from 'valibot';

import { IsoDate } from './format';

/** The standard chart is this many cells square. */
export const CELLS = 20;
/** A stroke's `widthPx` is its width where a cell has this size, so that it scales with the chart. */
export const REFERENCE_CELL_PX = 25;

const Coordinate = v.pipe(v.number(), v.minValue(-CELLS / 2), v.maxValue(CELLS / 2));
const Count = v.pipe(v.number(), v.multipleOf(2), v.minValue(2), v.maxValue(CELLS));

export const StrokeSchema = v.object({
  kind: v.picklist(['distorted', 'missing']),
  widthPx: v.pipe(v.number(), v.gtValue(0), v.maxValue(CELLS * REFERENCE_CELL_PX)),
  /** In cells from the dot, right and down as the examined person sees them. */
  points: v.pipe(v.array(v.object({ x: Coordinate, y: Coordinate })), v.nonEmpty()),
});

/** What a draft and a saved chart both say about their strokes. */
export const SHEET_ENTRIES = {
  pattern: v.picklist(['grid', 'diagonals', 'red', 'dots', 'lines', 'reading', 'fine']),
  inverted: v.boolean(),
  vertical: v.boolean(),
  shown: v.pipe(v.array(v.object({ columns: Count, rows: Count })), v.nonEmpty()),
  createdAt: IsoDate,
};

export type Stroke = v.InferOutput<typeof StrokeSchema>;
