import { SANS } from '../controls/look';
import { canvasPainter } from './canvasPainter.web';
import { expectTruePixels } from './readBack.web';
import type { createSurface as createOnPhone } from './surface';

const SIGNATURE_BYTES = 8;
const PICTURE_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'sRGB', 'IDAT', 'IEND'];

/** A PNG's bytes with nothing but its picture. Firefox adds a chunk of its own, `deBG`. */
function pictureOnly(png: string): Uint8Array {
  let kept = png.slice(0, SIGNATURE_BYTES);
  for (let at = SIGNATURE_BYTES; at < png.length;) {
    // Its length, its kind, its data and a checksum.
    const end = at + 12 + [...png.slice(at, at + 4)].reduce((sum, byte) => 256 * sum + byte.charCodeAt(0), 0);
    if (PICTURE_CHUNKS.includes(png.slice(at + 4, at + 8))) kept += png.slice(at, end);
    at = end;
  }
  return Uint8Array.from(kept, (byte) => byte.charCodeAt(0));
}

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
    png: () => pictureOnly(atob(element.toDataURL().split(',')[1])),
    // Safari counts a canvas against its limit until it is collected.
    release: () => void (element.width = 0),
  };
};
