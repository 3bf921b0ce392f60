import { blobs } from '@test/measure.mjs';
import { findPupils, litSide } from '@test/modelEyes.mjs';
import { drawingPixels } from '@test/phonePixels';
import { asOnUiThread } from '@test/worklets';

import { AT_REST } from '../physiology/pose';
import { FACE_IDS } from './faces';
import { framing, paintEyes, paintFace, paintSkin } from './paintFace';
import { portraitOf } from './portrait';

const PX_PER_MM = 6;
const SIZE = { widthPx: 108 * PX_PER_MM, heightPx: 46 * PX_PER_MM };
const CENTRE = { R: { x: 23 * PX_PER_MM, y: 27 * PX_PER_MM }, L: { x: 85 * PX_PER_MM, y: 27 * PX_PER_MM } };

function picture({ face = 'blue', held, ...changes } = {}) {
  const pose = { ...AT_REST };
  for (const [part, change] of Object.entries(changes)) {
    pose[part] = typeof change === 'object' ? { ...pose[part], ...change } : change;
  }
  return drawingPixels({ ...SIZE, paint: (painter) => paintFace(painter, face, SIZE, 1, pose, held) });
}

const mmFrom = (origin, { x, y }) => ({ x: (x - origin.x) / PX_PER_MM, y: (y - origin.y) / PX_PER_MM });
const within = (mm, eye) => (blob) => Math.hypot(...Object.values(mmFrom(CENTRE[eye], blob))) < mm;
const near = (value, slack = 0.25) => expect.closeTo(value, -Math.log10(2 * slack));
/** The parts of a blue iris that show. */
const iris = (pixels, eye) => blobs(pixels, (red, _, blue) => blue > red + 25).filter(within(9, eye));

test.each(FACE_IDS)('the %s face has each pupil at its true size and place', (face) => {
  const [right, left] = findPupils(picture({ face, R: { pupilMm: 6 }, L: { pupilMm: 2.5 } }));
  expect([right.width / PX_PER_MM, left.width / PX_PER_MM]).toEqual([near(6, 0.4), near(2.5, 0.4)]);
  expect([mmFrom(CENTRE.R, right), mmFrom(CENTRE.L, left)]).toEqual(Array(2).fill({ x: near(0), y: near(0) }));
});

describe.each(['R', 'L'])('the %s eye', (eye) => {
  const index = eye === 'R' ? 0 : 1;

  test("moves alone, to the viewer's left when it looks to their right", () => {
    const pupils = findPupils(picture({ [eye]: { rightDeg: 20, upDeg: 10 } }));
    expect(mmFrom(CENTRE[eye], pupils[index])).toEqual({ x: near(-3.6), y: near(-1.9) });
    expect(mmFrom(CENTRE[eye === 'R' ? 'L' : 'R'], pupils[1 - index])).toEqual({ x: near(0), y: near(0) });
  });

  test('leaves its reflex 1 mm behind for each 11°', () => {
    const pixels = picture({ [eye]: { rightDeg: 22, pupilMm: 6 } });
    const [reflex] = blobs(pixels, (...colour) => Math.min(...colour) > 252).filter(within(4, eye));
    expect(mmFrom(findPupils(pixels)[index], reflex)).toEqual({ x: near(2), y: near(0) });
  });

  test('rolls its top towards the nose in intorsion, so its nasal freckle falls', () => {
    const freckles = blobs(
      picture({ [eye]: { intorsionDeg: 12 } }),
      (red, green, blue) => green < 75 && red > blue + 12,
    )
      .map((blob) => mmFrom(CENTRE[eye], blob))
      .filter(({ x, y }) => Math.abs(Math.abs(x) - 4.3) < 0.4 && Math.abs(y) < 1.5);
    const nasal = eye === 'R' ? 1 : -1;
    expect(freckles.sort((a, b) => nasal * (b.x - a.x)).map(({ y }) => y)).toEqual([near(0.9), near(-0.9)]);
  });

  test('has its lid at the height asked for, from retracted to shut', () => {
    const topMm = (lidMm) =>
      Math.max(...iris(picture({ [eye]: { lidMm } }), eye).map(({ y, height }) => CENTRE[eye].y - y + height / 2)) /
      PX_PER_MM;
    expect([topMm(7), topMm(3), topMm(-5.5)]).toEqual([near(5.6, 0.4), near(2.8, 0.4), -Infinity]);
  });

  test('is the one that is covered, seen through the occluder, or lit', () => {
    const showing = (pixels) => ['R', 'L'].filter((each) => iris(pixels, each).length > 0);
    expect(showing(picture({ inputs: { cover: eye } }))).toEqual([eye === 'R' ? 'L' : 'R']);
    expect(showing(picture({ inputs: { cover: eye }, held: { seeThrough: true } }))).toEqual(['R', 'L']);
    expect(litSide(picture({ inputs: { torch: eye, room: 'dim' } }))).toBe(eye === 'R' ? 'left' : 'right');
  });
});

test('the UI thread paints the same face, with every instrument before it', () => {
  const prism = { eye: 'R', base: 'up', dioptres: 10 };
  const pose = { ...AT_REST, inputs: { ...AT_REST.inputs, cover: 'L', torch: 'R', lift: 'R', prism } };
  const given = [portraitOf('blue', PX_PER_MM), framing(SIZE)];
  const [here, there] = [[paintSkin, paintEyes], asOnUiThread([paintSkin, paintEyes])].map(([skin, eyes]) => {
    function paint(painter) {
      skin(painter, ...given, pose.head);
      eyes(painter, ...given, asOnUiThread(pose));
    }
    return Buffer.from(drawingPixels({ ...SIZE, paint }).data);
  });
  expect(there.equals(here)).toBe(true);
});

test('a blink shuts both eyes, but not those of a paused patient', () => {
  expect(findPupils(picture({ blink: 1, held: { paused: true } }))).toHaveLength(2);
  const pixels = picture({ blink: 1 });
  expect([...iris(pixels, 'R'), ...iris(pixels, 'L')]).toEqual([]);
});

test("a tilt to their right shoulder lowers their right eye, and a turn to their right goes to the viewer's left", () => {
  const [right, left] = findPupils(picture({ head: { tiltDeg: 20 } }));
  expect(Math.atan2(right.y - left.y, left.x - right.x)).toBeCloseTo((20 * Math.PI) / 180, 1);
  const [lower] = findPupils(picture({ head: { tiltDeg: 30 } }));
  expect(SIZE.heightPx - lower.y).toBeGreaterThan(6 * PX_PER_MM);
  expect(mmFrom(CENTRE.L, findPupils(picture({ head: { turnDeg: 20 } }))[1]).x).toBeLessThan(-3);
});
