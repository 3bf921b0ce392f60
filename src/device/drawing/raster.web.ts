import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';

import type { SkCanvas } from './skia';

/** A rectangle of whole device pixels. */
export interface PixelBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** See-through pixels in memory, for Skia to paint on. */
export interface Raster {
  canvas: SkCanvas;
  /** Copies a part to the same place on a plain canvas. */
  copyTo(context: CanvasImageData, box: PixelBox): void;
  /** Moves all of it to a plain canvas, which spares a copy of a whole screen, and disposes of it. */
  moveTo(context: CanvasImageData): void;
  dispose(): void;
}

/** Skia's own conversion takes many times as long. */
function unpremultiply(rgba: Uint8ClampedArray): void {
  for (let at = 0; at < rgba.length; at += 4) {
    const alpha = rgba[at + 3];
    if (alpha === 0 || alpha === 255) continue;
    rgba[at] *= 255 / alpha;
    rgba[at + 1] *= 255 / alpha;
    rgba[at + 2] *= 255 / alpha;
  }
}

/** Premultiplied, which `Skia.Surface.Make` is not: only then does Skia use its quick ways to blend. */
export function createRaster(width: number, height: number): Raster {
  const { AlphaType, ColorSpace, ColorType } = CanvasKit;
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul, colorSpace: ColorSpace.SRGB };
  const memory = CanvasKit.Malloc(Uint8Array, 4 * width * height);
  memory.toTypedArray().fill(0);
  const surface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, memory, 4 * width)!;
  function dispose() {
    surface.delete();
    CanvasKit.Free(memory);
  }
  return {
    canvas: new JsiSkCanvas(CanvasKit, surface.getCanvas()),
    copyTo(context, box) {
      const image = new ImageData(box.width, box.height);
      const painted = memory.toTypedArray();
      for (let row = 0; row < box.height; row++) {
        const from = 4 * ((box.y + row) * width + box.x);
        image.data.set(painted.subarray(from, from + 4 * box.width), 4 * row * box.width);
      }
      unpremultiply(image.data);
      context.putImageData(image, box.x, box.y);
    },
    moveTo(context) {
      const { buffer, byteOffset, length } = memory.toTypedArray();
      const rgba = new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length);
      unpremultiply(rgba);
      context.putImageData(new ImageData(rgba, width, height), 0, 0);
      dispose();
    },
    dispose,
  };
}
