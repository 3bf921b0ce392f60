// A Nine Gaze tour's log, and reading the frame numbers off an exported sheet.
import { FRAMES_S, numberIn } from './numberedFilm.mjs';

const TOUR = ['centre', 'up', 'upRight', 'right', 'downRight', 'down', 'downLeft', 'left', 'upLeft'];

/** The step of the tour in each picture, in reading order. From the examiner's side, their right is on the left. */
export const STEPS_ON_SHEET = [2, 1, 8, 3, 0, 7, 4, 5, 6];

const FIELD = { widthPx: 390, heightPx: 844, insetXPx: 0, insetYPx: 0, pxPerMm: 5, calibrated: true, frameHz: 60 };

export function tourEvents({ dwellS = 1, fromS = 0 } = {}) {
  const when = (step) => ({ atMs: 1000 * (fromS + step * dwellS), atS: step * dwellS });
  return [
    { type: 'start', ...when(0), preset: { auto: true, dwellS }, field: FIELD, seed: 1 },
    ...TOUR.map((name, step) => ({ type: 'cue', ...when(step), cue: { key: `gaze.look.${name}` } })),
    { type: 'end', ...when(9) },
  ];
}

/** The time of the frame whose `EYES` fill a box, or the whole picture. */
export const secondsIn = (picture, box) => numberIn(picture, box) / FRAMES_S;

/** The times of the nine frames on a sheet that is cropped to `EYES` and has this many lines of label and date. */
export function secondsOnSheet(picture, headings = 0) {
  const [width, height, line] = [640, 213, 52];
  return STEPS_ON_SHEET.map((_, index) => {
    const [x, y] = [
      40 + (index % 3) * (width + 12),
      40 + (headings + 1) * line + Math.floor(index / 3) * (height + line),
    ];
    return secondsIn(picture, { x, y, width, height });
  });
}

/** The kinds of chunk in a PNG, apart from those that hold its size, colours and pixels. */
export function extraChunks(bytes) {
  const [file, kinds] = [Buffer.from(bytes), []];
  for (let at = 8; at < file.length; at += 12 + file.readUInt32BE(at))
    kinds.push(file.toString('latin1', at + 4, at + 8));
  return kinds.filter((kind) => !['IHDR', 'sRGB', 'sBIT', 'IDAT', 'IEND'].includes(kind));
}
