import type { Drawing } from '@/device/drawing/drawing';
import { Skia, TileMode } from '@/device/drawing/skia';
import { mixLight } from '@/optics/colour';
import type { Size } from '@/optics/geometry';

import type { Drift } from './drum';
import type { OknPreset } from './preset';

const SINE_STOPS = 32;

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
    sameAlong: pattern === 'checker' ? undefined : vertical ? 'x' : 'y',
    widthPx: vertical ? acrossPx : alongPx,
    heightPx: vertical ? alongPx : acrossPx,
    paint(canvas, pens) {
      canvas.translate(this.widthPx / 2, this.heightPx / 2);
      if (vertical) canvas.rotate(90, 0, 0);
      const paint = pens.fill(colorA);

      if (pattern === 'sine') {
        const stops = Array.from({ length: SINE_STOPS + 1 }, (_, i) =>
          Float32Array.of(...mixLight(colorA, colorB, (1 - Math.cos((Math.PI * i) / SINE_STOPS)) / 2), 1),
        );
        const [from, to] = [stripePx / 2, stripePx * 1.5].map((x) => ({ x, y: 0 }));
        paint.setShader(pens.keep(Skia.Shader.MakeLinearGradient(from, to, stops, null, TileMode.Mirror)));
        canvas.drawPaint(paint);
        return;
      }

      canvas.drawColor(Skia.Color(colorB));
      const cellPx = pattern === 'checker' ? stripePx : 2 * acrossPx;
      const rows = pattern === 'checker' ? Math.ceil(acrossPx / periodPx + 0.5) : 0;
      const pairs = Math.ceil(alongPx / 2 / periodPx) + 1;
      for (let row = -rows; row <= rows; row++) {
        for (let pair = -pairs; pair <= pairs; pair++) {
          const x = pair * periodPx + (row & 1) * stripePx;
          canvas.drawRect({ x, y: (row - 0.5) * cellPx, width: stripePx, height: cellPx }, paint);
        }
      }
    },
  };
}
