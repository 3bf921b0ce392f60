import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Drawing, Pens } from '@/device/drawing/drawing';
import { BlurStyle, type SkCanvas, Skia, type SkPaint, type SkPath, TileMode } from '@/device/drawing/skia';
import type { Point } from '@/optics/geometry';

/** What a part is painted with. Every length is in mm. */
export interface Brush {
  canvas: SkCanvas;
  path(svg: string): SkPath;
  fill(svg: string, colour: string, blur?: number): void;
  line(svg: string, colour: string, width: number, blur?: number): void;
  /** A paint whose colours lie at these distances from the origin. */
  rings(stops: [radius: number, colour: string][]): SkPaint;
  /** An oval of a #RRGGBBAA colour that fades out towards its edge. */
  glow(x: number, y: number, radiusX: number, radiusY: number, colour: string): void;
  /** Evenly spaced points on a path, each with how far along it lies, from 0 to 1. */
  along(svg: string, count: number): (Point & { part: number })[];
  /** The same series each time, so that a part always looks the same. */
  random(from: number, to: number): number;
}

/** One layer of the model. It moves and stretches about its origin. */
export interface FaceLayer {
  name: string;
  box: [left: number, top: number, right: number, bottom: number];
  /** It has no detail, so it is painted small and enlarged, which is far quicker. */
  soft?: boolean;
  paint(brush: Brush): void;
}

/** How a glow's strength falls from its centre to its edge. */
const BELL = [1, 0.93, 0.74, 0.5, 0.26, 0.08, 0];

function brushFor(canvas: SkCanvas, pens: Pens): Brush {
  const generator = xoroshiro128plus(7);
  generator.jump();
  const path = (svg: string) => pens.keep(Skia.Path.MakeFromSVGString(svg)!);
  const blurred = (paint: SkPaint, blur?: number) => {
    if (blur) paint.setMaskFilter(pens.keep(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true)));
    return paint;
  };
  const radial = (radius: number, colours: Float32Array[], places: number[] | null) => {
    const paint = pens.fill('#000000');
    paint.setShader(pens.keep(Skia.Shader.MakeRadialGradient({ x: 0, y: 0 }, radius, colours, places, TileMode.Clamp)));
    return paint;
  };
  return {
    canvas,
    path,
    fill: (svg, colour, blur) => canvas.drawPath(path(svg), blurred(pens.fill(colour), blur)),
    line: (svg, colour, width, blur) => canvas.drawPath(path(svg), blurred(pens.stroke(colour, width), blur)),
    rings(stops) {
      const [outer] = stops[stops.length - 1];
      return radial(
        outer,
        stops.map(([, colour]) => Skia.Color(colour)),
        stops.map(([radius]) => radius / outer),
      );
    },
    glow(x, y, radiusX, radiusY, colour) {
      const [red, green, blue, alpha] = Skia.Color(colour);
      const colours = BELL.map((strength) => Float32Array.of(red, green, blue, alpha * strength));
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(radiusX, radiusY);
      canvas.drawCircle(0, 0, 1, radial(1, colours, null));
      canvas.restore();
    },
    along(svg, count) {
      const contour = pens.keep(pens.keep(Skia.ContourMeasureIter(path(svg), false, 50)).next()!);
      return Array.from({ length: count }, (_, i) => {
        const part = i / (count - 1);
        const [{ x, y }] = contour.getPosTan(part * contour.length());
        return { x, y, part };
      });
    },
    random: (from, to) => from + (to - from) * uniformFloat64(generator),
  };
}

/** A part at one scale, and where its corner lies from its origin. Whole px keep it sharp. */
export function drawPart(
  { name, box, paint }: FaceLayer,
  pxPerMm: number,
): { drawing: Drawing; left: number; top: number } {
  const [left, top] = [box[0], box[1]].map((mm) => Math.floor(mm * pxPerMm));
  const drawing: Drawing = {
    key: `${name} ${pxPerMm}`,
    widthPx: Math.ceil(box[2] * pxPerMm) - left,
    heightPx: Math.ceil(box[3] * pxPerMm) - top,
    paint(canvas, pens) {
      canvas.translate(-left, -top);
      canvas.scale(pxPerMm, pxPerMm);
      paint(brushFor(canvas, pens));
    },
  };
  return { drawing, left, top };
}

/** To a micrometre: Skia takes longer to read seventeen digits than to paint the hair that they place. */
export const svgPoint = (x: number, y: number): string => `${x.toFixed(3)} ${y.toFixed(3)}`;

/** The outline of a hair, which tapers from its root through a bend to its tip. Both are given from the root. */
export function hair({ x, y }: Point, bend: Point, tip: Point, width: number): string {
  const length = Math.hypot(bend.x, bend.y);
  const [acrossX, acrossY] = [(-bend.y / length) * (width / 2), (bend.x / length) * (width / 2)];
  const side = (sign: number, at: Point) => svgPoint(x + at.x + sign * acrossX, y + at.y + sign * acrossY);
  const root = { x: 0, y: 0 };
  return `M${side(1, root)}Q${side(0.8, bend)} ${side(0, tip)}Q${side(-0.8, bend)} ${side(-1, root)}Z`;
}
