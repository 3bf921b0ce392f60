import { CELLS, CENTRE, IRIS_RADIUS, SIZE, type Plane } from './grid';
import type { Circle, Picture } from './types';

/** The iris region on the grid. Colours are in linear light: the square of the stored value, near enough to sRGB. */
export type Patch = { red: Plane; green: Plane; blue: Plane; inPicture: Uint8Array };

// Each cell averages a Fibonacci lattice of pixels. The count is fixed, so the time does not grow with the picture,
// and no two taps share a row or a column, so fine stripes average out where a square lattice would alias.
const TAPS = 13;
const TAP_ROW_STRIDE = 8;

export function samplePatch({ width, height, rgba }: Picture, iris: Circle): Patch {
  const scale = iris.r / IRIS_RADIUS;
  const columns = tapOffsets(iris.cx, scale, width, 1, 4);
  const rows = tapOffsets(iris.cy, scale, height, TAP_ROW_STRIDE, 4 * width);
  const red = new Float32Array(CELLS);
  const green = new Float32Array(CELLS);
  const blue = new Float32Array(CELLS);
  const inPicture = new Uint8Array(CELLS);

  for (let y = 0, cell = 0; y < SIZE; y++) {
    const row = rows[y];
    const pictureY = iris.cy + (y - CENTRE) * scale;
    for (let x = 0; x < SIZE; x++, cell++) {
      const column = columns[x];
      let redSum = 0;
      let greenSum = 0;
      let blueSum = 0;
      for (let tap = 0; tap < TAPS; tap++) {
        const offset = row[tap] + column[tap];
        const r = rgba[offset];
        const g = rgba[offset + 1];
        const b = rgba[offset + 2];
        redSum += r * r;
        greenSum += g * g;
        blueSum += b * b;
      }
      red[cell] = redSum / TAPS;
      green[cell] = greenSum / TAPS;
      blue[cell] = blueSum / TAPS;
      const pictureX = iris.cx + (x - CENTRE) * scale;
      inPicture[cell] = pictureX >= 0 && pictureX < width && pictureY >= 0 && pictureY < height ? 1 : 0;
    }
  }
  return { red, green, blue, inPicture };
}

/** A circle on the grid, in the pixels of the picture that was sampled around `iris`. */
export function toPicture({ cx, cy, r }: Circle, iris: Circle): Circle {
  const scale = iris.r / IRIS_RADIUS;
  return { cx: iris.cx + (cx - CENTRE) * scale, cy: iris.cy + (cy - CENTRE) * scale, r: r * scale };
}

/** Along one axis, the byte offset of each tap of each cell. Taps beyond the picture repeat its border. */
function tapOffsets(centre: number, scale: number, length: number, stride: number, bytes: number): number[][] {
  // Taps spread over at least one pixel, which interpolates a small iris where a smaller spread would leave blocks.
  const spread = Math.max(scale, 1);
  const offsets: number[][] = [];
  for (let cell = 0; cell < SIZE; cell++) {
    const taps: number[] = [];
    for (let tap = 0; tap < TAPS; tap++) {
      const shift = (((tap * stride) % TAPS) + 0.5) / TAPS - 0.5;
      const pixel = Math.floor(centre + (cell - CENTRE) * scale + shift * spread);
      taps.push(Math.min(length - 1, Math.max(0, pixel)) * bytes);
    }
    offsets.push(taps);
  }
  return offsets;
}
