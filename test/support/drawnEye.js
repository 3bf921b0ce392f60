import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export const IRIS_COLOURS = {
  blue: [95, 130, 165],
  green: [105, 120, 75],
  brown: [110, 68, 38],
  darkBrown: [48, 32, 24],
};
export const RED_EYE = [200, 45, 40];

const SKIN = [205, 160, 135];
const SCLERA = [228, 222, 216];
const LASH = [28, 22, 20];
const GLINT = [255, 255, 255];
const FIBRES = 96;
const LASHES = 24;

/**
 * Paints an eye and returns `{ width, height, rgba }`. The same options give the same pixels.
 *
 * @param {object} [options]
 * @param {number} [options.width]
 * @param {number} [options.height]
 * @param {{cx: number, cy: number, r: number}} [options.iris] In pixels; by default centred and half the picture across.
 * @param {number} [options.pupilMm] The pupil's diameter, taking the iris as 11.7 mm.
 * @param {{x: number, y: number}} [options.pupilOffset] From the iris's centre, in iris radii.
 * @param {number[]} [options.irisColour]
 * @param {number[]} [options.pupilColour]
 * @param {{x: number, y: number, r: number, bloom?: number}[]} [options.glints] From the iris's centre, in iris radii.
 *   `bloom` is the glow at a glint's centre, from 0 to 1 of full light.
 * @param {number} [options.lid] The share of the iris's height under the upper lid; 1 is a closed eye.
 * @param {number} [options.blur] The width of every edge, in pixels.
 * @param {number} [options.noise] The most that noise moves a colour, in levels.
 * @param {number} [options.seed]
 */
export function drawEye({
  width = 200,
  height = 200,
  iris = { cx: width / 2, cy: height / 2, r: Math.min(width, height) / 4 },
  pupilMm = 4,
  pupilOffset = { x: 0, y: 0 },
  irisColour = IRIS_COLOURS.brown,
  pupilColour = [14, 13, 15],
  glints = [],
  lid = 0.05,
  blur = 1,
  noise = 3,
  seed = 1,
} = {}) {
  // Jest's sandbox makes each look-up of a global slow, and there are several a pixel.
  const { abs, atan2, ceil, floor, max, min, sqrt, PI } = Math;
  const generator = xoroshiro128plus(seed);
  const spread = () => 2 * uniformFloat32(generator) - 1;
  const fibres = Array.from({ length: FIBRES + 1 }, () => 1 + 0.15 * spread());
  const lashes = Array.from({ length: LASHES }, (_, i) => ({
    root: (4 * (i + spread() / 2)) / LASHES - 2,
    slant: 0.4 * spread(),
    length: 0.2 + 0.1 * spread(),
  }));

  // Layers are mixed in linear light, as a lens mixes them. `depth` is how far inside the layer, in iris radii.
  const light = [0, 0, 0];
  const paint = (colour, depth, shade = 1) => {
    const cover = min(1, 0.5 + (depth * iris.r) / blur);
    if (cover > 0) for (let c = 0; c < 3; c++) light[c] += cover * ((colour[c] * shade) ** 2 - light[c]);
  };
  const distance = (x, y) => sqrt(x * x + y * y);

  const paintPoint = (x, y) => {
    const fromCentre = distance(x, y);
    paint(SCLERA, Infinity);
    paint(irisColour, 1 - fromCentre, fibres[floor((atan2(y, x) / PI + 1) * (FIBRES / 2))] * (1 - fromCentre ** 4 / 4));
    paint(pupilColour, pupilMm / 11.7 - distance(x - pupilOffset.x, y - pupilOffset.y));
    for (const glint of glints) paint(GLINT, glint.r - distance(x - glint.x, y - glint.y));

    for (const glint of glints) {
      const glow = (255 ** 2 * (glint.bloom ?? 0)) / (1 + (distance(x - glint.x, y - glint.y) / glint.r) ** 2) ** 2;
      for (let c = 0; c < 3; c++) light[c] += glow;
    }

    const lowerLid = 0.95 - (0.95 * x * x) / 4;
    const belowUpperLid = y - min(lowerLid, (2 * lid - 1) * (1 - (x * x) / 4));
    paint(SKIN, max(-belowUpperLid, y - lowerLid));
    paint(LASH, 0.04 - abs(belowUpperLid));
    if (belowUpperLid < 0 || belowUpperLid > 0.3) return;
    for (const { root, slant, length } of lashes) {
      if (belowUpperLid < length) paint(LASH, 0.012 - abs(x - root - slant * belowUpperLid));
    }
  };

  // Only the eye is painted pixel by pixel, which keeps a 12 MP picture quick.
  const pixels = new Uint8ClampedArray(4 * width * height);
  new Uint32Array(pixels.buffer).fill(new Uint32Array(Uint8Array.of(...SKIN, 255).buffer)[0]);
  for (let y = max(0, floor(iris.cy - 1.3 * iris.r)); y < min(height, ceil(iris.cy + 1.3 * iris.r)); y++) {
    for (let x = max(0, floor(iris.cx - 2 * iris.r)); x < min(width, ceil(iris.cx + 2 * iris.r)); x++) {
      paintPoint((x + 0.5 - iris.cx) / iris.r, (y + 0.5 - iris.cy) / iris.r);
      for (let c = 0; c < 3; c++) pixels[4 * (y * width + x) + c] = sqrt(light[c]) + noise * spread();
    }
  }
  return { width, height, rgba: new Uint8Array(pixels.buffer) };
}
