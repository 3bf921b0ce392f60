import {
  BlendMode,
  BlurStyle,
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkRect,
  type SkShader,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

import type { Finish, Ink, Outline, Oval, Painter } from './painter';

function boxOf({ cx, cy, r, ry }: Oval): SkRect {
  'worklet';
  return { x: cx - r, y: cy - (ry ?? r), width: 2 * r, height: 2 * (ry ?? r) };
}

function pathOf(outline: Outline): SkPath {
  'worklet';
  if (typeof outline === 'string' && outline !== '') return Skia.Path.MakeFromSVGString(outline)!;
  const builder = Skia.PathBuilder.Make();
  if (typeof outline === 'function') outline(builder);
  else if (typeof outline === 'object') {
    if ('r' in outline) builder.addOval(boxOf(outline));
    else builder.addRect(outline);
  }
  return builder.detach();
}

function shaderOf(ink: Exclude<Ink, string>): SkShader {
  'worklet';
  const places = ink.stops.map((stop) => stop[0]);
  const colours = ink.stops.map((stop) => Skia.Color(stop[1]));
  return 'centre' in ink
    ? Skia.Shader.MakeRadialGradient(ink.centre, ink.radius, colours, places, TileMode.Clamp)
    : Skia.Shader.MakeLinearGradient(ink.from, ink.to, colours, places, TileMode.Clamp);
}

function paintOf(ink: Ink, finish?: Finish): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  if (typeof ink === 'string') paint.setColor(Skia.Color(ink));
  else paint.setShader(shaderOf(ink));
  if (finish?.alpha !== undefined) paint.setAlphaf(paint.getAlphaf() * finish.alpha);
  if (finish?.blur) paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, finish.blur, true));
  if (finish?.under) paint.setBlendMode(BlendMode.DstOver);
  return paint;
}

/** Works on the JavaScript thread and on the UI thread. */
export function skiaPainter(canvas: SkCanvas): Painter {
  'worklet';
  // A chequerboard is thousands of fills in one colour.
  const plain: Record<string, SkPaint> = {};
  const draw = (outline: Outline, paint: SkPaint) => {
    if (typeof outline !== 'object') canvas.drawPath(pathOf(outline), paint);
    else if ('r' in outline) canvas.drawOval(boxOf(outline), paint);
    else canvas.drawRect(outline, paint);
  };
  return {
    save: () => canvas.save(),
    restore: () => canvas.restore(),
    translate: (x, y) => canvas.translate(x, y),
    scale: (x, y) => canvas.scale(x, y),
    rotate: (radians) => canvas.rotate((radians * 180) / Math.PI, 0, 0),
    transform: (a, b, c, d, e, f) => canvas.concat([a, c, e, b, d, f, 0, 0, 1]),
    clip: (outline) => canvas.clipPath(pathOf(outline), ClipOp.Intersect, true),
    fill: (outline, ink, finish) =>
      draw(outline, typeof ink === 'string' && !finish ? (plain[ink] ??= paintOf(ink)) : paintOf(ink, finish)),
    stroke: (outline, ink, width, finish) => {
      // Skia would draw a hairline.
      if (width <= 0) return;
      const paint = paintOf(ink, finish);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(width);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      if (finish?.dash) paint.setPathEffect(Skia.PathEffect.MakeDash([finish.dash, finish.dash]));
      draw(outline, paint);
    },
    sprite: (sprite, box, alpha) => {
      const image = sprite.pixels as SkImage;
      const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
      canvas.drawImageRectOptions(image, whole, box, FilterMode.Linear, MipmapMode.None, paintOf('#000000', { alpha }));
    },
  };
}
