import type { Drawing, Painter } from '@/device/drawing/painter';
import { contrast } from '@/optics/colour';
import type { TargetLook } from '@/presets/targetSpecs';

interface Palette {
  painter: Painter;
  colour: string;
  /** Black or white, whichever shows on the colour. */
  ink: string;
}

const around = (count: number, radius: number, from = 0) =>
  Array.from({ length: count }, (_, i) => {
    const angle = (2 * Math.PI * (i + from)) / count;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });

function paintFace({ painter, ink }: Palette, size: number) {
  painter.scale(size, size);
  for (const x of [-34, 34]) painter.fill({ cx: x, cy: -22, r: 12 }, ink);
  painter.stroke('M-48 22Q0 78 48 22', ink, 11);
}

/** Each fills a circle of radius 100 round the origin, and never leaves it. */
const SHAPES: Record<TargetLook['shape'], (palette: Palette) => void> = {
  dot: ({ painter, colour }) => painter.fill({ cx: 0, cy: 0, r: 100 }, colour),

  face(palette) {
    SHAPES.dot(palette);
    paintFace(palette, 1);
  },

  star(palette) {
    const valleys = around(5, 48, 0.5);
    const outline = `M${around(5, 91)
      .flatMap((tip, i) => [...tip, ...valleys[i]])
      .join(' ')}Z`;
    palette.painter.fill(outline, palette.colour);
    palette.painter.stroke(outline, palette.colour, 18);
    paintFace(palette, 0.48);
  },

  flower(palette) {
    const { painter, colour, ink } = palette;
    for (const [x, y] of around(6, 64)) painter.fill({ cx: x, cy: y, r: 36 }, colour);
    painter.fill({ cx: 0, cy: 0, r: 48 }, ink);
    paintFace({ ...palette, ink: colour }, 0.46);
  },

  ladybird(palette) {
    const { painter, colour, ink } = palette;
    SHAPES.dot(palette);
    painter.fill('M-80-44A91 91 0 0 1 80-44Q0-22-80-44Z', ink);
    painter.stroke('M0-36V92', ink, 6);
    for (const side of [-1, 1]) {
      painter.fill({ cx: side * 26, cy: -60, r: 12 }, colour);
      painter.fill({ cx: side * 26, cy: -59, r: 5 }, ink);
      painter.fill({ cx: side * 54, cy: 6, r: 17 }, ink);
      painter.fill({ cx: side * 34, cy: 56, r: 14 }, ink);
    }
  },
};

/** Paints round the origin, and leaves the painter scaled. */
export function paintShape(
  painter: Painter,
  { shape, color }: Pick<TargetLook, 'shape' | 'color'>,
  diameterPx: number,
): void {
  painter.scale(diameterPx / 200, diameterPx / 200);
  SHAPES[shape]({ painter, colour: color, ink: contrast(color, '#000000') > 3 ? '#000000' : '#FFFFFF' });
}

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
    paint(painter) {
      painter.translate(sidePx / 2, sidePx / 2);
      paintShape(painter, { shape, color }, diameterPx);
    },
  };
}
