import { clamp, type ScreenGeometry, type Point, type Size } from '@/optics/geometry';
import { CELLS } from '@/storage/chartFormat';

export { CELLS };
export const CELL_MM = 5;

/** A part of the chart, centred on the dot. Both counts are even. */
export interface ChartWindow {
  columns: number;
  rows: number;
}

export const WHOLE: ChartWindow = { columns: CELLS, rows: CELLS };

/** The chart in an area, with its dot at the centre. */
export interface Layout extends Size, ChartWindow {
  cellPx: number;
}

/** Kept clear on each side, for the outermost line. */
const EDGE_PX = 2;

/** As many whole cells of this size as the area holds. */
export function cropped(area: Size, cellPx: number): Layout {
  const cellsIn = (px: number) => clamp(2 * Math.floor((px / 2 - EDGE_PX) / cellPx + 1e-9), 2, CELLS);
  return { ...area, cellPx, columns: cellsIn(area.widthPx), rows: cellsIn(area.heightPx) };
}

/** All of the chart, as large as the area and `maxCellPx` allow. */
export function fitted(area: Size, maxCellPx = Infinity): Layout {
  const sidePx = Math.min(area.widthPx, area.heightPx);
  return { ...area, ...WHOLE, cellPx: Math.min(maxCellPx, (sidePx - Math.max(2 * EDGE_PX, sidePx * 0.03)) / CELLS) };
}

/** The same area with all of these parts in it, in smaller cells if that is what it takes. */
export function holding({ widthPx, heightPx, cellPx }: Layout, parts: ChartWindow[]): Layout {
  const [columns, rows] = (['columns', 'rows'] as const).map((way) => Math.max(...parts.map((part) => part[way])));
  const fitting = Math.min((widthPx - 2 * EDGE_PX) / columns, (heightPx - 2 * EDGE_PX) / rows);
  return { widthPx, heightPx, columns, rows, cellPx: Math.min(cellPx, fitting) };
}

interface Scale {
  pxPerMm: number;
  projector: boolean;
}

/** A projected picture has no true size to keep, so there the chart fills the area. */
export function layOut(area: Size, whole: boolean, scale: Scale): Layout {
  if (scale.projector) return fitted(area);
  return (whole ? fitted : cropped)(area, CELL_MM * scale.pxPerMm);
}

const safeArea = ({ widthPx, heightPx, insetXPx, insetYPx }: ScreenGeometry): Size => ({
  widthPx: widthPx - 2 * insetXPx,
  heightPx: heightPx - 2 * insetYPx,
});

/** The screen at the chart's own scale, at which a cell is 5 mm even when the chart is shrunk or projected. */
export function chartGeometry(geometry: ScreenGeometry, whole: boolean, scale: Scale): ScreenGeometry {
  return { ...geometry, pxPerMm: layOut(safeArea(geometry), whole, scale).cellPx / CELL_MM };
}

/** On a whole screen, given at the chart's scale: clear of its insets, with the dot at the centre. */
export function onStage(geometry: ScreenGeometry): Layout {
  const { widthPx, heightPx, pxPerMm } = geometry;
  return { ...cropped(safeArea(geometry), CELL_MM * pxPerMm), widthPx, heightPx };
}

/** From px in the area to cells from the dot. */
export function toCells({ widthPx, heightPx, cellPx }: Layout, { x, y }: Point): Point {
  return { x: (x - widthPx / 2) / cellPx, y: (y - heightPx / 2) / cellPx };
}

export const holds = ({ columns, rows }: ChartWindow, { x, y }: Point): boolean =>
  Math.abs(x) <= columns / 2 && Math.abs(y) <= rows / 2;

export const covers = (outer: ChartWindow, inner: ChartWindow): boolean =>
  outer.columns >= inner.columns && outer.rows >= inner.rows;

/** Adds a part to those shown so far. After a rotation they form a cross, whose corners were never seen. */
export function withWindow(shown: ChartWindow[], { columns, rows }: ChartWindow): ChartWindow[] {
  const part = { columns, rows };
  return shown.some((other) => covers(other, part)) ? shown : [...shown.filter((other) => !covers(part, other)), part];
}
