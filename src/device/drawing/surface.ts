import { AlphaType, ColorType, Skia, TextDirection } from '@shopify/react-native-skia';

import type { Size } from '@/optics/geometry';

import type { Painter } from './painter';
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

/** A picture in memory, of one pixel for each px. It keeps what was painted. */
export interface Surface {
  paint(paint: (painter: Painter) => void): void;
  /** In the system's font. */
  write(caption: Caption): void;
  rgba(): Uint8Array;
  png(): Uint8Array;
  /** In a browser, for its encoders. */
  element?: HTMLCanvasElement;
  release(): void;
}

const UNBOUNDED_PX = 100_000;

/** A browser may throw ScrambledError. */
export function createSurface({ widthPx: width, heightPx: height }: Size): Surface {
  const surface = Skia.Surface.Make(width, height)!;
  const canvas = surface.getCanvas();
  const painter = skiaPainter(canvas);
  function paint(action: (painter: Painter) => void) {
    canvas.save();
    action(painter);
    canvas.restore();
  }
  return {
    paint,
    write({ text, x, y, sizePx, maxWidthPx, direction }) {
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
      paint(() => {
        canvas.translate(x, y);
        canvas.scale(fit, fit);
        line.paint(canvas, -widthPx / 2, 0);
      });
    },
    rgba: () =>
      canvas.readPixels(0, 0, {
        ...{ width, height },
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Premul,
      }) as Uint8Array,
    png() {
      const image = surface.makeImageSnapshot();
      const bytes = image.encodeToBytes();
      image.dispose();
      return bytes;
    },
    release: () => surface.dispose(),
  };
}
