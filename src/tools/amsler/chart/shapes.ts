import type { Point } from '@/optics/geometry';

import type { Look } from '../preset';
import { covers, type ChartWindow, WHOLE } from './layout';
import { dotsOf, linesOf } from './patterns';
import { type Stroke, widthCells } from './strokes';

/** A path stroked with round ends, in cells from the dot. Screen, picture file and print all draw from these. */
export interface Shape {
  path: string;
  colour: string;
  width: number;
}

/** A chart with what was drawn on it. */
export interface Marked extends Look {
  strokes: Stroke[];
  shown: ChartWindow[];
}

const LINE_CELLS = 0.04;
const SCATTERED_CELLS = 0.14;
const DOT_CELLS = 0.44;
/** A tap of the thin line would be lost among the chart's own dots and crossings. */
const TAP_CELLS = 0.36;

const ON_BLACK = { ground: '#000000', ink: '#FFFFFF', faint: '#3A3A3A', distorted: '#FFC233', missing: '#707070' };
const ON_WHITE = { ground: '#FFFFFF', ink: '#000000', faint: '#D9D9D9', distorted: '#0B57D0', missing: '#A8A8A8' };

/** Chart 6 is the only one whose standard form is black on white. */
export const isOnBlack = ({ pattern, inverted }: Look): boolean => (pattern === 'reading') === inverted;

export function coloursOf(look: Look): typeof ON_BLACK {
  const colours = isOnBlack(look) ? ON_BLACK : ON_WHITE;
  return look.pattern === 'red' ? { ...colours, ink: '#FF0000' } : colours;
}

/** A lone point gets a sliver of length, since not every renderer caps an empty line. */
function pathThrough(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(4)} ${y.toFixed(4)}`).join('L')}h.001`;
}

/** The lines' width, as a whole number of the device's pixels. */
export const linePixels = (pixelCells: number): number => Math.max(1, Math.round(LINE_CELLS / pixelCells));

/**
 * A part of a blank chart. Given the size of a device pixel, lines fall on whole pixels: otherwise some would be
 * sharp and others blurred, on a chart that asks whether any area looks blurred.
 */
export function patternShapes(
  look: Look,
  part: ChartWindow,
  pixelCells?: number,
  colour = coloursOf(look).ink,
): Shape[] {
  const snap = (cells: number) => (pixelCells ? Math.round(cells / pixelCells) * pixelCells : cells);
  const lines = linesOf(look, part).map((line) => line.map(({ x, y }) => ({ x: snap(x), y: snap(y) })));
  const dots = dotsOf(look, part).map((dot) => [dot]);
  return [
    { paths: lines, width: pixelCells ? linePixels(pixelCells) * pixelCells : LINE_CELLS },
    { paths: dots, width: SCATTERED_CELLS },
    { paths: [[{ x: 0, y: 0 }]], width: DOT_CELLS },
  ].flatMap(({ paths, width }) => (paths.length > 0 ? { path: paths.map(pathThrough).join(''), colour, width } : []));
}

/** A stroke, or only these stretches of it. */
export function strokeShape(look: Look, stroke: Stroke, runs = [stroke.points]): Shape {
  const [first] = stroke.points;
  const isTap = stroke.points.every(({ x, y }) => Math.hypot(x - first.x, y - first.y) < TAP_CELLS / 4);
  const width = Math.max(widthCells(stroke), isTap ? TAP_CELLS : 0);
  return { path: runs.map(pathThrough).join(''), colour: coloursOf(look)[stroke.kind], width };
}

/** From the bottom up: shading, lines, then the chart itself, which is faint where it was not shown. */
export function markedShapes(chart: Marked, pixelCells?: number): Shape[] {
  const { strokes, shown } = chart;
  const strokesOf = (kind: Stroke['kind']) =>
    strokes.filter((stroke) => stroke.kind === kind).map((stroke) => strokeShape(chart, stroke));
  const isWhole = shown.some((part) => covers(part, WHOLE));
  return [
    ...(isWhole ? [] : patternShapes(chart, WHOLE, pixelCells, coloursOf(chart).faint)),
    ...strokesOf('missing'),
    ...strokesOf('distorted'),
    ...shown.flatMap((part) => patternShapes(chart, part, pixelCells)),
  ];
}
