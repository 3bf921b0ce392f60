import { type Drawing, type Ink, type Painter, wholeOf } from '@/device/drawing/painter';
import { mixLight } from '@/optics/colour';
import type { Size } from '@/optics/geometry';
import { paintShape } from '@/stimulus/targetDrawing';

import type { Drift } from './drum';
import type { OknPreset } from './preset';

const SINE_STOPS = 64;

/** One period, from the middle of a stripe of colour B to the next. */
function sineInk(colorA: string, colorB: string, periodPx: number): Ink {
  const stops = Array.from({ length: SINE_STOPS + 1 }, (_, i) => {
    const at = i / SINE_STOPS;
    return [at, mixLight(colorA, colorB, (1 + Math.cos(2 * Math.PI * at)) / 2)] as const;
  });
  return { from: { x: 0, y: 0 }, to: { x: periodPx, y: 0 }, stops };
}

/** None is a saturated red. */
const PICTURES = [
  ['face', '#FFD23F'],
  ['flower', '#FF9EC7'],
  ['star', '#6FD3FF'],
  ['ladybird', '#FF9A52'],
] as const;

/** Upright pictures down the stripe that starts at `x`. Every stripe has the same, since the pattern must repeat. */
function paintPictures(painter: Painter, x: number, stripePx: number, acrossPx: number, vertical: boolean): void {
  const apartPx = 1.2 * stripePx;
  const rows = Math.ceil(acrossPx / 2 / apartPx);
  for (let row = -rows; row < rows; row++) {
    const [shape, color] = PICTURES.at(row % PICTURES.length)!;
    painter.save();
    painter.translate(x + stripePx / 2, (row + 0.5) * apartPx);
    if (vertical) painter.rotate(-Math.PI / 2);
    paintShape(painter, { shape, color }, 0.8 * stripePx);
    painter.restore();
  }
}

/** The pattern, one period longer than the view. Stripes lie across the motion, and one of colour A starts at the centre. */
export function drumDrawing(
  { pattern, colorA, colorB }: OknPreset,
  { vertical, periodPx }: Drift,
  view: Size,
): Drawing {
  const stripePx = periodPx / 2;
  const alongPx = Math.ceil((vertical ? view.heightPx : view.widthPx) + periodPx) + 2;
  const acrossPx = Math.ceil(vertical ? view.widthPx : view.heightPx);
  return {
    key: `${pattern} ${colorA} ${colorB} ${periodPx} ${vertical}`,
    widthPx: vertical ? acrossPx : alongPx,
    heightPx: vertical ? alongPx : acrossPx,
    paint(painter) {
      painter.fill(wholeOf(this), colorB);
      painter.translate(this.widthPx / 2, this.heightPx / 2);
      if (vertical) painter.rotate(Math.PI / 2);
      const pairs = Math.ceil(alongPx / 2 / periodPx) + 1;

      if (pattern === 'sine') {
        const ink = sineInk(colorA, colorB, periodPx);
        for (let pair = -pairs; pair <= pairs; pair++) {
          painter.save();
          painter.translate(pair * periodPx - stripePx / 2, 0);
          painter.fill({ x: 0, y: -acrossPx, width: periodPx, height: 2 * acrossPx }, ink);
          painter.restore();
        }
        return;
      }

      const cellPx = pattern === 'checker' ? stripePx : 2 * acrossPx;
      const rows = pattern === 'checker' ? Math.ceil(acrossPx / periodPx + 0.5) : 0;
      for (let row = -rows; row <= rows; row++) {
        for (let pair = -pairs; pair <= pairs; pair++) {
          const x = pair * periodPx + (row & 1) * stripePx;
          painter.fill({ x, y: (row - 0.5) * cellPx, width: stripePx, height: cellPx }, colorA);
          if (pattern === 'pictures') paintPictures(painter, x, stripePx, acrossPx, vertical);
        }
      }
    },
  };
}
