import { Skia, TextDirection } from '@shopify/react-native-skia';

import type { Drawing } from './painter';
import { skiaPainter } from './skiaPainter';

/** One line of black text, centred under a point and shrunk if it is wider than `maxWidthPx`. */
export interface Caption {
  text: string;
  x: number;
  y: number;
  sizePx: number;
  maxWidthPx: number;
  direction: 'ltr' | 'rtl';
}

const UNBOUNDED_PX = 100_000;

/** A drawing as a PNG of one pixel for each px, with captions in the system's font. A browser may reject with ScrambledError. */
export async function encodePng(drawing: Omit<Drawing, 'key'>, captions: Caption[] = []): Promise<Uint8Array> {
  const surface = Skia.Surface.Make(drawing.widthPx, drawing.heightPx)!;
  const canvas = surface.getCanvas();
  canvas.save();
  drawing.paint(skiaPainter(canvas));
  canvas.restore();

  for (const { text, x, y, sizePx, maxWidthPx, direction } of captions) {
    const textDirection = direction === 'rtl' ? TextDirection.RTL : TextDirection.LTR;
    const line = Skia.ParagraphBuilder.Make({ textDirection, maxLines: 1 })
      .pushStyle({ fontSize: sizePx, color: Skia.Color('black') })
      .addText(text)
      .build();
    // Once to measure it, and once at that width, so that it starts at 0 in either direction.
    line.layout(UNBOUNDED_PX);
    const widthPx = Math.ceil(line.getMaxIntrinsicWidth()) + 1;
    line.layout(widthPx);
    const fit = Math.min(1, maxWidthPx / widthPx);
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(fit, fit);
    line.paint(canvas, -widthPx / 2, 0);
    canvas.restore();
  }

  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  return bytes;
}
