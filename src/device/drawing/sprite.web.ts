import { canvasPainter, devicePixels } from './canvasPainter.web';
import type { paintSprite as paintOnPhone } from './sprite';

export const paintSprite: typeof paintOnPhone = (drawing, pixelsPerPx = 1) => {
  const { widthPx, heightPx } = drawing;
  const canvas = new OffscreenCanvas(devicePixels(widthPx, pixelsPerPx), devicePixels(heightPx, pixelsPerPx));
  const painter = canvasPainter(canvas.getContext('2d')!);
  painter.scale(canvas.width / widthPx, canvas.height / heightPx);
  drawing.paint(painter);
  return { widthPx, heightPx, pixels: canvas.transferToImageBitmap() };
};
