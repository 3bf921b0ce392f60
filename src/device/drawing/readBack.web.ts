import { ScrambledError } from './scrambled';

const GREY = 128;
/** Safari's and Brave's protection moves a pixel by a step or two, which nobody can see. */
const HARMLESS_STEPS = 8;

function givesTruePixels(context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D): boolean {
  context.fillStyle = `rgb(${GREY} ${GREY} ${GREY})`;
  context.fillRect(0, 0, 4, 4);
  const { data } = context.getImageData(0, 0, 4, 4);
  return data.every((value, at) => Math.abs(value - (at % 4 === 3 ? 255 : GREY)) <= HARMLESS_STEPS);
}

/** Call it before any canvas is read or encoded. It asks each time, since the user can allow this site. */
export function expectTruePixels(): void {
  const contexts = [
    document.createElement('canvas').getContext('2d', { willReadFrequently: true })!,
    new OffscreenCanvas(4, 4).getContext('2d', { willReadFrequently: true })!,
  ];
  if (!contexts.every(givesTruePixels)) throw new ScrambledError('This browser scrambles what is read from a canvas.');
}
