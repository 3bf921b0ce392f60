// A looping GIF, written a frame at a time. Phones run this without a JIT, so the work for each pixel is kept small.
import { GIFEncoder, type Palette, quantize } from 'gifenc';

import { allFrames, type Clip } from './clipTypes';

const SAMPLED_FRAMES = 8;
/** The time to choose a palette grows with the square of the colours in it. */
const SAMPLED_PIXELS = 2500;
/** Black, white and the six pure colours. */
const CORNERS = [0, 1, 2, 3, 4, 5, 6, 7].map((bits) => [1, 2, 4].map((bit) => (bits & bit ? 255 : 0)));

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) => new Uint32Array(buffer, byteOffset, length / 4);

/** One palette for the whole clip, so that colours do not flicker. It is taken from all along, as a light may come on. */
async function paletteOf(clip: Clip): Promise<Palette> {
  const spread = Array.from({ length: SAMPLED_FRAMES }, (_, at) =>
    Math.floor(((at + 0.5) * clip.count) / SAMPLED_FRAMES),
  );
  const sample: number[] = [];
  for await (const frame of clip.frames([...new Set(spread)])) {
    const pixels = wordsOf(frame.rgba());
    // Steps of the golden ratio fall evenly on any picture, stripes included.
    for (let count = 0; count < SAMPLED_PIXELS; count++) {
      sample.push(pixels[Math.floor(((sample.length * 0.6180339887) % 1) * pixels.length)]);
    }
    clip.onWritten(0);
  }
  // Words and a small target may have been missed.
  return [...quantize(new Uint8Array(Uint32Array.from(sample).buffer), 256 - CORNERS.length), ...CORNERS];
}

/** gifenc's own `applyPalette` searches the palette afresh in every frame. This remembers, to five bits a channel. */
function createIndexer(palette: Palette): (rgba: Uint8Array, indices: Uint8Array) => void {
  const known = new Int16Array(1 << 15).fill(-1);
  const flat = Uint8Array.from(palette.flat());
  function nearest(pixel: number) {
    const [red, green, blue] = [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255];
    let best = 0;
    let least = Infinity;
    for (let at = 0; at < flat.length; at += 3) {
      const r = flat[at] - red;
      const g = flat[at + 1] - green;
      const b = flat[at + 2] - blue;
      const distance = r * r + g * g + b * b;
      if (distance >= least) continue;
      least = distance;
      best = at / 3;
    }
    return best;
  }
  return (rgba, indices) => {
    const pixels = wordsOf(rgba);
    const table = known;
    for (let at = 0, count = pixels.length; at < count; at++) {
      const pixel = pixels[at];
      const key = ((pixel >> 3) & 0x1f) | ((pixel >> 6) & 0x3e0) | ((pixel >> 9) & 0x7c00);
      const index = table[key];
      indices[at] = index < 0 ? (table[key] = nearest(pixel)) : index;
    }
  };
}

export async function* encodeGif(clip: Clip): AsyncGenerator<Uint8Array> {
  const { widthPx, heightPx } = clip.size;
  const palette = await paletteOf(clip);
  const index = createIndexer(palette);
  const indices = new Uint8Array(widthPx * heightPx);
  const gif = GIFEncoder({ auto: false, initialCapacity: indices.length });
  // A GIF counts in hundredths of a second. Rounding each frame's start, and not its length, keeps the speed true.
  const startMs = (number: number) => 10 * Math.round((100 * number) / clip.framesS);
  let written = 0;
  gif.writeHeader();
  for await (const frame of clip.frames(allFrames(clip))) {
    index(frame.rgba(), indices);
    const [first, delay] = [written === 0, startMs(written + 1) - startMs(written)];
    gif.writeFrame(indices, widthPx, heightPx, { first, delay, palette: first ? palette : undefined });
    yield gif.bytes();
    gif.reset();
    clip.onWritten(++written);
  }
  gif.finish();
  yield gif.bytes();
}
