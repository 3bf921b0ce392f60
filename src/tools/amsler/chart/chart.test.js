import fc from 'fast-check';

import { between, SEEDED } from '@test/arbitraries';
import { FIELDS } from '@test/screens';

import { cropped, holds, layOut, WHOLE, withWindow } from './layout';
import { dotsOf, linesOf } from './patterns';
import { coloursOf, strokeShape } from './shapes';
import { finishStroke, isRubbed, runsWithin, strokeOf } from './strokes';

const look = (pattern, more) => ({ pattern, inverted: false, vertical: false, ...more });
const point = (x, y) => ({ x, y });
const anyPoint = fc.record({ x: between(-10, 10), y: between(-10, 10) });

describe('size', () => {
  test.each(FIELDS)('$widthPx × $heightPx has as many whole 5 mm cells as fit round the dot', (geometry) => {
    const { cellPx, columns, rows } = layOut(geometry, false, geometry);
    expect(cellPx / geometry.pxPerMm).toBeCloseTo(5);
    for (const [cells, px] of [
      [columns, geometry.widthPx],
      [rows, geometry.heightPx],
    ]) {
      expect(cells % 2).toBe(0);
      expect(cells * cellPx).toBeLessThan(px);
      expect(cells === 20 || (cells + 2) * cellPx > px - 4).toBe(true);
    }
  });

  test('the whole chart shrinks to fit, and grows only for a projector', () => {
    const [phone, wall] = [
      { widthPx: 360, heightPx: 780 },
      { widthPx: 1920, heightPx: 1080 },
    ];
    expect(layOut(phone, true, { pxPerMm: 5.46 })).toMatchObject({ ...WHOLE, cellPx: expect.closeTo(17.5, 1) });
    expect(layOut(wall, true, { pxPerMm: 4 }).cellPx).toBe(20);
    expect(layOut(wall, false, { pxPerMm: 4, projector: true }).cellPx).toBeGreaterThan(50);
  });

  test('parts shown before and after a rotation are both kept, until one covers them', () => {
    const [upright, across] = [
      { columns: 12, rows: 16 },
      { columns: 14, rows: 12 },
    ];
    const both = withWindow(withWindow([upright], across), upright);
    expect(both).toEqual([upright, across]);
    expect(withWindow(both, WHOLE)).toEqual([WHOLE]);
  });
});

describe('the seven charts', () => {
  const placesOf = (lines, axis) =>
    [...new Set(lines.filter(([from, to]) => from[axis] === to[axis]).map(([from]) => from[axis]))].sort(
      (a, b) => a - b,
    );
  const EVERY_CELL = Array.from({ length: 21 }, (_, i) => i - 10);

  test.each(['grid', 'red', 'diagonals'])('%s has 20 × 20 cells', (pattern) => {
    for (const axis of ['x', 'y']) expect(placesOf(linesOf(look(pattern), WHOLE), axis)).toEqual(EVERY_CELL);
  });

  test('chart 2 runs from corner to corner', () => {
    expect(linesOf(look('diagonals'), WHOLE).slice(-2)).toEqual([
      [point(-10, -10), point(10, 10)],
      [point(-10, 10), point(10, -10)],
    ]);
  });

  test('chart 4 has dots all over, and only a border for lines', () => {
    expect(linesOf(look('dots'), WHOLE)).toHaveLength(4);
    expect(dotsOf(look('dots'), WHOLE).length).toBeGreaterThan(390);
  });

  test('chart 5 has its lines across or upright', () => {
    expect(placesOf(linesOf(look('lines'), WHOLE), 'x')).toEqual([-10, 10]);
    expect(placesOf(linesOf(look('lines', { vertical: true }), WHOLE), 'x')).toEqual(EVERY_CELL);
  });

  test('chart 6 is black on white, with lines half a cell above and below the dot', () => {
    expect(coloursOf(look('reading'))).toMatchObject({ ground: '#FFFFFF', ink: '#000000' });
    expect(coloursOf(look('reading', { inverted: true }))).toMatchObject({ ground: '#000000', ink: '#FFFFFF' });
    expect(placesOf(linesOf(look('reading'), WHOLE), 'y').filter((y) => y % 1)).toEqual([-0.5, 0.5]);
  });

  test('chart 7 halves the cells over 8 across and 6 down', () => {
    const added = linesOf(look('fine'), WHOLE).slice(42);
    expect(placesOf(added, 'x')).toEqual([-3.5, -2.5, -1.5, -0.5, 0.5, 1.5, 2.5, 3.5]);
    expect(placesOf(added, 'y')).toEqual([-2.5, -1.5, -0.5, 0.5, 1.5, 2.5]);
    expect(added.flat().every((end) => holds({ columns: 8, rows: 6 }, end))).toBe(true);
  });

  test('a cropped chart draws nothing outside its part', () => {
    const anyPattern = fc.constantFrom('grid', 'diagonals', 'red', 'dots', 'lines', 'reading', 'fine');
    fc.assert(
      fc.property(anyPattern, between(40, 700), between(40, 700), (pattern, widthPx, heightPx) => {
        const part = cropped({ widthPx, heightPx }, 30);
        return [...linesOf(look(pattern), part).flat(), ...dotsOf(look(pattern), part)].every((at) => holds(part, at));
      }),
      SEEDED,
    );
  });
});

describe('strokes', () => {
  test('a kept stroke passes every point that the finger did, and keeps its ends', () => {
    fc.assert(
      fc.property(fc.array(anyPoint, { minLength: 1, maxLength: 30 }), (path) => {
        const stroke = finishStroke('distorted', path);
        expect(path.every((at) => isRubbed(stroke, at, at))).toBe(true);
        expect(Math.abs(stroke.points[0].x - path[0].x)).toBeLessThan(0.0051);
        expect(Math.abs(stroke.points.at(-1).y - path.at(-1).y)).toBeLessThan(0.0051);
      }),
      SEEDED,
    );
  });

  test('within an area, the stretches that are repainted cover what the whole stroke does', () => {
    const path = fc.array(anyPoint, { minLength: 1, maxLength: 12 });
    fc.assert(
      fc.property(path, anyPoint, (points, at) => {
        const [from, to] = [-0.4, 0.4].map((by) => point(at.x + by, at.y + by));
        const covers = (run) => isRubbed(strokeOf('missing', run), at, at);
        expect(runsWithin(strokeOf('missing', points), from, to).some(covers)).toBe(covers(points));
      }),
      SEEDED,
    );
    const there = [point(0, 0), point(5, 0), point(9, 0), point(5, 1), point(0, 1)];
    expect(runsWithin(strokeOf('distorted', there), point(-1, -1), point(1, 2))).toEqual([
      there.slice(0, 2),
      there.slice(3),
    ]);
  });

  test('the two kinds differ in width, not only in colour', () => {
    const widthOf = (kind) => strokeShape(look('grid'), strokeOf(kind, [point(0, 0), point(3, 0)])).width;
    expect(widthOf('missing')).toBeGreaterThan(5 * widthOf('distorted'));
  });

  test('a quick eraser takes a line that it jumps over, and leaves one that it passes by', () => {
    const stroke = strokeOf('distorted', [point(-5, 0), point(5, 0)]);
    expect(isRubbed(stroke, point(0, -4), point(0, 4))).toBe(true);
    expect(isRubbed(stroke, point(6, -4), point(6, 4))).toBe(false);
  });
});
