import type { Size } from '@/optics/geometry';

import { PaintStyle, type SkCanvas, Skia, type SkPaint, StrokeCap, StrokeJoin } from './skia';

/** A picture that is painted once, and again only when its size or `key` changes. */
export interface Drawing extends Size {
  /** Names everything that `paint` depends on. */
  key: string;
  /** It does not change in this direction, as stripes do not, so one line of its pixels tells all. */
  sameAlong?: 'x' | 'y';
  /** Paints in px from the top left. Objects passed through `keep` are freed afterwards. */
  paint(canvas: SkCanvas, pens: Pens): void;
}

export interface Pens {
  fill(colour: string): SkPaint;
  stroke(colour: string, widthPx: number): SkPaint;
  keep<T extends Disposable>(made: T): T;
}

interface Disposable {
  dispose(): void;
}

/** Paints a drawing and frees what it made: a browser's garbage collector does not reach Skia's memory. */
export function paintOn(canvas: SkCanvas, drawing: Pick<Drawing, 'paint'>): void {
  const made: Disposable[] = [];
  const pens: Pens = {
    keep(object) {
      made.push(object);
      return object;
    },
    fill(colour) {
      const paint = pens.keep(Skia.Paint());
      paint.setAntiAlias(true);
      paint.setColor(Skia.Color(colour));
      return paint;
    },
    stroke(colour, widthPx) {
      const paint = pens.fill(colour);
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(widthPx);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      return paint;
    },
  };
  drawing.paint(canvas, pens);
  made.forEach((object) => object.dispose());
}
