// One edited recording of a pursuit, and the reading of what is exported from it, for phones and browsers alike.
import { decodeFrames, EYES, FRAMES_S, markedPixels, numberedFilm, numberIn } from './numberedFilm.mjs';

/** Neither is a key frame. */
export const [FIRST_FRAME, LAST_FRAME] = [37, 81];
export const TRIM = { fromS: FIRST_FRAME / FRAMES_S, toS: (LAST_FRAME + 1) / FRAMES_S };
export const FIELD = {
  widthPx: 600,
  heightPx: 400,
  insetXPx: 0,
  insetYPx: 0,
  pxPerMm: 5,
  calibrated: true,
  frameHz: 60,
};
const PURSUIT = { mode: 'pursuit', path: 'h', speedDegS: 20, amplitudeDeg: 12, sizeMm: 12, color: '#00FF00' };
/** How far that target moves in a frame, as a share of the screen's width. */
export const FRAME_OF_TRAVEL = 0.04;

/** The sound is encoded in blocks, so the loud tone stays a block clear of the trim. */
export const caseFilm = (options) =>
  numberedFilm({ durationS: 4, quiet: { fromS: TRIM.fromS - 0.03, toS: TRIM.toS + 0.03 }, ...options });

export const CASE = {
  ...{ durationS: 4, tool: 'target', videoBeganMs: 500, crop: EYES, trim: TRIM, note: 'Private note' },
  events: [
    { type: 'start', atMs: 0, atS: 0, preset: PURSUIT, field: FIELD, seed: 1 },
    { type: 'pause', atMs: 1000, atS: 1 },
    { type: 'resume', atMs: 1300, atS: 1 },
  ],
};

/** Each frame's number, its marked pixels, and its green target from the middle of its pane, in widths of that. */
export function readExport(path) {
  return decodeFrames(path).map((frame) => {
    // The crop is three times as wide as high, the screen half that, and 4 px lie between them.
    const paneWidth = (frame.width - 4) / 3;
    const video = { x: 0, y: 0, width: 2 * paneWidth, height: (2 * paneWidth) / 3 };
    const row = Math.floor(video.height / 2) * frame.width;
    const isGreen = (x) => frame.data[4 * (row + x) + 1] - frame.data[4 * (row + x)] > 100;
    const green = [...Array(frame.width).keys()].filter(isGreen);
    const target = ((green[0] + green.at(-1) + 1) / 2 - (frame.width - paneWidth / 2)) / paneWidth;
    const { startS, width, height } = frame;
    return { startS, width, height, target, number: numberIn(frame, video), marked: markedPixels(frame) };
  });
}
