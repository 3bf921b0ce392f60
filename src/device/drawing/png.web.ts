import { SANS } from '../controls/look';
import { canvasPainter } from './canvasPainter.web';
import type { encodePng as encodeOnPhone } from './png';
import { expectTruePixels } from './readBack.web';

export const encodePng: typeof encodeOnPhone = async (drawing, captions = []) => {
  expectTruePixels();
  const { widthPx: width, heightPx: height } = drawing;
  const element = Object.assign(document.createElement('canvas'), { width, height });
  const context = element.getContext('2d', { willReadFrequently: true })!;
  context.save();
  drawing.paint(canvasPainter(context));
  context.restore();

  for (const { text, x, y, sizePx, maxWidthPx, direction } of captions) {
    Object.assign(context, { font: `${sizePx}px ${SANS}`, textAlign: 'center', textBaseline: 'top', direction });
    context.font = `${sizePx * Math.min(1, maxWidthPx / context.measureText(text).width)}px ${SANS}`;
    context.fillText(text, x, y);
  }

  // `toBlob` waits for the page to be idle, for as long as a second.
  return Uint8Array.from(atob(element.toDataURL().split(',')[1]), (byte) => byte.charCodeAt(0));
};
