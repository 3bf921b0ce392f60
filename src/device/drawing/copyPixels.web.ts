import { AlphaType, ColorType, type SkCanvas } from '@shopify/react-native-skia';

/** A rectangle of whole device pixels. */
export interface PixelBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Copies a part of what Skia painted in memory to the same place on a plain canvas. */
export function copyPixels(from: SkCanvas, to: CanvasImageData, { x, y, width, height }: PixelBox): void {
  const rgba = from.readPixels(x, y, { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
  const pixels = new Uint8ClampedArray(rgba.buffer as ArrayBuffer, rgba.byteOffset, rgba.byteLength);
  to.putImageData(new ImageData(pixels, width, height), x, y);
}
