import type { Drawing, Pens } from '@/device/drawing/drawing';
import { type SkCanvas, Skia } from '@/device/drawing/skia';
import { contrast } from '@/optics/colour';
import type { TargetLook } from '@/presets/targetSpecs';

interface Palette {
  canvas: SkCanvas;
  pens: Pens;
  colour: string;
  /** Black or white, whichever shows on the colour. */
  ink: string;
  path(svg: string): ReturnType<typeof Skia.Path.MakeFromSVGString> & object;
}

const around = (count: number, radius: number, from = 0) =>
  Array.from({ length: count }, (_, i) => {
    const angle = (2 * Math.PI * (i + from)) / count;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });

function paintFace({ canvas, pens, ink, path }: Palette, size: number) {
  canvas.scale(size, size);
  for (const x of [-34, 34]) canvas.drawCircle(x, -22, 12, pens.fill(ink));
  canvas.drawPath(path('M-48 22Q0 78 48 22'), pens.stroke(ink, 11));
}

/** Each fills a circle of radius 100 round the origin, and never leaves it. */
const SHAPES: Record<TargetLook['shape'], (palette: Palette) => void> = {
  dot: ({ canvas, pens, colour }) => canvas.drawCircle(0, 0, 100, pens.fill(colour)),

  face(palette) {
    SHAPES.dot(palette);
    paintFace(palette, 1);
  },

  star(palette) {
    const valleys = around(5, 48, 0.5);
    const outline = palette.path(
      `M${around(5, 91)
        .flatMap((tip, i) => [...tip, ...valleys[i]])
        .join(' ')}Z`,
    );
    palette.canvas.drawPath(outline, palette.pens.fill(palette.colour));
    palette.canvas.drawPath(outline, palette.pens.stroke(palette.colour, 18));
    paintFace(palette, 0.48);
  },

  flower(palette) {
    const { canvas, pens, colour, ink } = palette;
    for (const [x, y] of around(6, 64)) canvas.drawCircle(x, y, 36, pens.fill(colour));
    canvas.drawCircle(0, 0, 48, pens.fill(ink));
    paintFace({ ...palette, ink: colour }, 0.46);
  },

  ladybird(palette) {
    const { canvas, pens, colour, ink, path } = palette;
    SHAPES.dot(palette);
    canvas.drawPath(path('M-80-44A91 91 0 0 1 80-44Q0-22-80-44Z'), pens.fill(ink));
    canvas.drawLine(0, -36, 0, 92, pens.stroke(ink, 6));
    for (const side of [-1, 1]) {
      canvas.drawCircle(side * 26, -60, 12, pens.fill(colour));
      canvas.drawCircle(side * 26, -59, 5, pens.fill(ink));
      canvas.drawCircle(side * 54, 6, 17, pens.fill(ink));
      canvas.drawCircle(side * 34, 56, 14, pens.fill(ink));
    }
  },
};

/** A clear border, so that the target's edge is not cut when it stands between pixels. */
const BORDER_PX = 2;

/** A target whose diameter is its stated size. */
export function targetDrawing({ shape, sizeMm, color }: TargetLook, pxPerMm: number): Drawing {
  const diameterPx = sizeMm * pxPerMm;
  const sidePx = 2 * (Math.ceil(diameterPx / 2) + BORDER_PX);
  return {
    key: `${shape} ${diameterPx} ${color}`,
    widthPx: sidePx,
    heightPx: sidePx,
    paint(canvas, pens) {
      canvas.translate(sidePx / 2, sidePx / 2);
      canvas.scale(diameterPx / 200, diameterPx / 200);
      const ink = contrast(color, '#000000') > 3 ? '#000000' : '#FFFFFF';
      SHAPES[shape]({ canvas, pens, colour: color, ink, path: (svg) => pens.keep(Skia.Path.MakeFromSVGString(svg)!) });
    },
  };
}
