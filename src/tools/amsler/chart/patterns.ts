import type { Point } from '@/optics/geometry';

import type { Look } from '../preset';
import { CELLS, holds, type ChartWindow } from './layout';

/** Chart 7's half-size cells cover 8° by 6°. */
const FINE: ChartWindow = { columns: 8, rows: 6 };

const steps = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, i) => from + i);
const edges = (cells: number) => steps(-cells / 2, cells / 2);
const middles = (cells: number) => steps(0.5 - cells / 2, cells / 2 - 0.5);

const line = (x0: number, y0: number, x1: number, y1: number): Point[] => [
  { x: x0, y: y0 },
  { x: x1, y: y1 },
];
const across = (ys: number[], columns: number) => ys.map((y) => line(-columns / 2, y, columns / 2, y));
const down = (xs: number[], rows: number) => xs.map((x) => line(x, -rows / 2, x, rows / 2));

/** The straight lines of a chart that fall in a part of it, in cells from the dot. */
export function linesOf({ pattern, vertical }: Look, { columns, rows }: ChartWindow): Point[][] {
  const horizontals = across(edges(rows), columns);
  const verticals = down(edges(columns), rows);
  const grid = [...horizontals, ...verticals];
  const border = [
    ...across([rows / 2, -rows / 2], rows === CELLS ? columns : 0),
    ...down([columns / 2, -columns / 2], columns === CELLS ? rows : 0),
  ].filter(([from, to]) => from.x !== to.x || from.y !== to.y);

  switch (pattern) {
    case 'grid':
    case 'red':
      return grid;
    case 'diagonals': {
      const reach = Math.min(columns, rows) / 2;
      return [...grid, line(-reach, -reach, reach, reach), line(-reach, reach, reach, -reach)];
    }
    case 'dots':
      return border;
    case 'lines':
      return [...border, ...(vertical ? verticals : horizontals)];
    case 'reading':
      return [...border, ...horizontals, ...across([-0.5, 0.5], columns)];
    case 'fine': {
      const [fineColumns, fineRows] = [Math.min(columns, FINE.columns), Math.min(rows, FINE.rows)];
      return [...grid, ...across(middles(fineRows), fineColumns), ...down(middles(fineColumns), fineRows)];
    }
  }
}

/** Chart 4 has one dot somewhere in each cell. A fixed seed makes it the same chart everywhere, also once saved. */
function scatter(): Point[] {
  let seed = 4;
  const offset = () => ((seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5) * 0.7;
  return middles(CELLS)
    .flatMap((y) => middles(CELLS).map((x) => ({ x: x + offset(), y: y + offset() })))
    .filter(({ x, y }) => Math.hypot(x, y) > 0.6);
}

const SCATTERED = scatter();

export const dotsOf = ({ pattern }: Look, part: ChartWindow): Point[] =>
  pattern === 'dots' ? SCATTERED.filter((dot) => holds(part, dot)) : [];
