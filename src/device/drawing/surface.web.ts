import { SANS } from '../controls/look';
import { canvasPainter } from './canvasPainter.web';
import { expectTruePixels } from './readBack.web';
import type { createSurface as createOnPhone } from './surface';

export const createSurface: typeof createOnPhone = ({ widthPx: width, heightPx: height }) => {
  expectTruePixels();
  const element = Object.assign(document.createElement('canvas'), { width, height });
  const context = element.getContext('2d', { willReadFrequently: true })!;
  const painter = canvasPainter(context);
  return {
    element,
    paint(paint) {
      context.save();
      paint(painter);
      context.restore();
    },
    write({ text, x, y, sizePx, maxWidthPx, direction }) {
      Object.assign(context, { font: `${sizePx}px ${SANS}`, textAlign: 'center', textBaseline: 'top', direction });
      context.font = `${sizePx * Math.min(1, maxWidthPx / context.measureText(text).width)}px ${SANS}`;
      context.fillText(text, x, y);
    },
    rgba: () => new Uint8Array(context.getImageData(0, 0, width, height).data.buffer),
    // `toBlob` waits for the page to be idle, for as long as a second.
    png: () => Uint8Array.from(atob(element.toDataURL().split(',')[1]), (byte) => byte.charCodeAt(0)),
    // Safari counts a canvas against its limit until it is collected.
    release: () => void (element.width = 0),
  };
};
