// What the phone and browser tests expect of the model eyes, and how they find the pupils in a picture of the face.
import { blobs } from './measure.mjs';

/** The tour after the centre: its catalogue name, where the viewer sees it, and the right and the left eye's muscles. */
export const TOUR = [
  ['up', 0, -1, ['superiorRectus', 'inferiorOblique'], ['superiorRectus', 'inferiorOblique']],
  ['upRight', -1, -1, ['superiorRectus'], ['inferiorOblique']],
  ['right', -1, 0, ['lateralRectus'], ['medialRectus']],
  ['downRight', -1, 1, ['inferiorRectus'], ['superiorOblique']],
  ['down', 0, 1, ['inferiorRectus', 'superiorOblique'], ['inferiorRectus', 'superiorOblique']],
  ['downLeft', 1, 1, ['superiorOblique'], ['inferiorRectus']],
  ['left', 1, 0, ['medialRectus'], ['lateralRectus']],
  ['upLeft', 1, -1, ['inferiorOblique'], ['superiorRectus']],
];

/** The two pupils, from the viewer's left. Lashes are dark too, but browner than a pupil is even in a dim room. */
export function findPupils(face) {
  return blobs(face, (red, green, blue) => red < 20 && green < 20 && blue < 20 && red - blue < 11)
    .sort((a, b) => b.width * b.height - a.width * a.height)
    .slice(0, 2)
    .sort((a, b) => a.x - b.x);
}

/** -1, 0 or 1 along each axis. A shift under `slackPx` is none. */
export const wayFrom = (from, to, slackPx) =>
  [to.x - from.x, to.y - from.y].map((px) => (Math.abs(px) < slackPx ? 0 : Math.sign(px)));

/** Which side of the face is the brighter, going by the skin under each eye. */
export function litSide({ width, height, data }, down = 0.78) {
  const [left, right] = [0.26, 0.74].map(
    (part) => data[4 * (Math.round(down * height) * width + Math.round(part * width))],
  );
  if (Math.abs(left - right) < 20) return 'neither';
  return left > right ? 'left' : 'right';
}
