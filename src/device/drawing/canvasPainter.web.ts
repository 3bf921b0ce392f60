import { clamp } from '@/optics/geometry';

import type { Finish, Ink, Outline, Painter } from './painter';

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

/** In device pixels. A shape that is moved this far aside is off any canvas. */
const ASIDE = 2 ** 14;

/** Whole device pixels that hold this length. */
export const devicePixels = (px: number, scale: number): number => Math.max(1, Math.ceil(px * scale));

function pathOf(outline: Outline): Path2D {
  if (typeof outline === 'string') return new Path2D(outline);
  const path = new Path2D();
  if (typeof outline === 'function') {
    outline({
      moveTo: (x, y) => path.moveTo(x, y),
      lineTo: (x, y) => path.lineTo(x, y),
      quadTo: (x1, y1, x, y) => path.quadraticCurveTo(x1, y1, x, y),
      cubicTo: (x1, y1, x2, y2, x, y) => path.bezierCurveTo(x1, y1, x2, y2, x, y),
      close: () => path.closePath(),
    });
  } else if ('r' in outline) {
    const { cx, cy, r, ry = r } = outline;
    path.ellipse(cx, cy, Math.abs(r), Math.abs(ry), 0, 0, 2 * Math.PI);
  } else path.rect(outline.x, outline.y, outline.width, outline.height);
  return path;
}

function styleOf(context: Context, ink: Ink): string | CanvasGradient {
  if (typeof ink === 'string') return ink;
  const gradient =
    'centre' in ink
      ? context.createRadialGradient(ink.centre.x, ink.centre.y, 0, ink.centre.x, ink.centre.y, ink.radius)
      : context.createLinearGradient(ink.from.x, ink.from.y, ink.to.x, ink.to.y);
  for (const [at, colour] of ink.stops) gradient.addColorStop(clamp(at, 0, 1), colour);
  return gradient;
}

/** Safari's canvas has no filters, so the next shape is drawn out of sight and only its shadow falls in place. */
function castShadow(context: Context, colour: string, blur: number): void {
  const { a, b, c, d, e, f } = context.getTransform();
  context.setTransform(a, b, c, d, e - ASIDE, f);
  context.shadowOffsetX = ASIDE;
  context.shadowBlur = 2 * blur * Math.sqrt(Math.abs(a * d - b * c));
  context.shadowColor = colour;
}

export function canvasPainter(context: Context): Painter {
  function draw(ink: Ink, finish: Finish | undefined, shape: (style: string | CanvasGradient) => void) {
    if (!finish) return shape(styleOf(context, ink));
    context.save();
    context.globalAlpha = clamp(finish.alpha ?? 1, 0, 1);
    if (finish.under) context.globalCompositeOperation = 'destination-over';
    if (finish.blur && typeof ink === 'string') {
      castShadow(context, ink, finish.blur);
      shape('#000000');
    } else shape(styleOf(context, ink));
    context.restore();
  }

  context.lineCap = context.lineJoin = 'round';
  return {
    save: () => context.save(),
    restore: () => context.restore(),
    translate: (x, y) => context.translate(x, y),
    scale: (x, y) => context.scale(x, y),
    rotate: (radians) => context.rotate(radians),
    transform: (a, b, c, d, e, f) => context.transform(a, b, c, d, e, f),
    clip: (outline) => context.clip(pathOf(outline)),
    fill: (outline, ink, finish) =>
      draw(ink, finish, (style) => {
        context.fillStyle = style;
        if (typeof outline !== 'object' || 'r' in outline) context.fill(pathOf(outline));
        else context.fillRect(outline.x, outline.y, outline.width, outline.height);
      }),
    stroke(outline, ink, width, finish) {
      // A canvas would keep the width before.
      if (width <= 0) return;
      draw(ink, finish, (style) => {
        context.strokeStyle = style;
        context.lineWidth = width;
        if (finish?.dash) context.setLineDash([finish.dash]);
        context.stroke(pathOf(outline));
      });
    },
    sprite: ({ pixels }, { x, y, width, height }, alpha) =>
      draw('#000000', { alpha }, () => context.drawImage(pixels as CanvasImageSource, x, y, width, height)),
  };
}
