import fc from 'fast-check';

import { drawEye, IRIS_COLOURS, RED_EYE } from '@test/drawnEye';

import { detectPupil } from './detectPupil';
import { ASSUMED_IRIS_MM, estimateMm } from './estimate';

const TOLERANCE_MM = 0.2;
const IRIS = { cx: 60, cy: 60, r: 45 };
const FRAME = { width: 120, height: 120, iris: IRIS };
const TORCH = [{ x: 0.05, y: -0.05, r: 0.07 }];

/** The circle as a finger would leave it. Errors are in iris radii. */
function fitted({ cx, cy, r }, error = { x: 0.04, y: -0.03, r: 0.02 }) {
  return { cx: cx + error.x * r, cy: cy + error.y * r, r: r * (1 + error.r) };
}

function expectFound(options, fingerError) {
  const eye = { ...FRAME, pupilMm: 4, pupilOffset: { x: 0, y: 0 }, ...options };
  const { iris, pupilMm, pupilOffset } = eye;
  const pupil = detectPupil(drawEye(eye), fitted(iris, fingerError));
  expect(pupil).not.toBeNull();
  const mmPerPx = ASSUMED_IRIS_MM / (2 * iris.r);
  const astray = Math.hypot(pupil.cx - iris.cx - pupilOffset.x * iris.r, pupil.cy - iris.cy - pupilOffset.y * iris.r);
  expect(Math.abs(2 * pupil.r * mmPerPx - pupilMm)).toBeLessThan(TOLERANCE_MM);
  expect(astray * mmPerPx).toBeLessThan(TOLERANCE_MM);
}

const between = (min, max) => fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);

describe('finds the pupil within 0.2 mm', () => {
  test.each([1.3, 2, 3, 4.5, 6, 7.5, 9])('at %p mm', (pupilMm) => {
    expectFound({ pupilMm });
  });

  test('whatever the size, colour, glint and fit', () => {
    const eyes = fc.record({
      pupilMm: between(1.3, 9),
      pupilOffset: fc.record({ x: between(-0.03, 0.03), y: between(-0.03, 0.03) }),
      irisColour: fc.constantFrom(...Object.values(IRIS_COLOURS)),
      glints: fc.array(fc.record({ x: between(-0.3, 0.3), y: between(-0.3, 0.3), r: between(0.02, 0.05) }), {
        maxLength: 1,
      }),
      lid: between(0, 0.25),
      seed: fc.nat(),
    });
    const fingers = fc.record({ x: between(-0.04, 0.04), y: between(-0.04, 0.04), r: between(-0.03, 0.03) });
    fc.assert(fc.property(eyes, fingers, expectFound), { seed: 1, numRuns: 25 });
  });

  test.each([
    ['with a glint in a constricted pupil', { pupilMm: 2, glints: TORCH }],
    ['with a glint across its edge', { glints: [{ x: 0.24, y: 0.24, r: 0.12 }] }],
    [
      'under a bloom',
      { pupilMm: 2, irisColour: IRIS_COLOURS.darkBrown, glints: [{ ...TORCH[0], r: 0.12, bloom: 0.8 }] },
    ],
    [
      'with a bloom on its edge',
      { pupilMm: 2.5, irisColour: [30, 22, 18], glints: [{ x: 0, y: 2.5 / 11.7, r: 0.12, bloom: 0.8 }] },
    ],
    [
      'when a burnt-out glint could hide a smaller one',
      { pupilMm: 3, irisColour: [30, 22, 18], glints: [{ ...TORCH[0], r: 0.12, bloom: 2 }] },
    ],
    ['under a drooping lid and its lashes', { pupilMm: 6, lid: 0.35 }],
    ['in a nearly black iris', { irisColour: [30, 22, 18], glints: TORCH }],
    ['with red-eye in a brown iris', { pupilMm: 6, pupilColour: RED_EYE, glints: TORCH }],
    ['with red-eye in a blue iris', { pupilColour: RED_EYE, irisColour: IRIS_COLOURS.blue }],
    ['out of focus', { blur: 5 }],
    ['in a noisy picture', { noise: 20 }],
    ['off the centre of the iris', { pupilOffset: { x: -0.12, y: 0.05 } }],
    ['at 25 px in a 35 px iris with a glint', { iris: { ...IRIS, r: 17.5 }, pupilMm: (25 / 35) * 11.7, glints: TORCH }],
    ['when the circle is partly off the picture', { iris: { ...IRIS, cx: 20 } }],
    ['at 12 MP', { width: 4000, height: 3000, iris: { cx: 2900, cy: 1100, r: 200 }, glints: TORCH }],
  ])('%s', (_, eye) => {
    expectFound(eye);
  });

  test('when the circle is fitted carelessly', () => {
    expectFound({}, { x: -0.12, y: 0.1, r: 0.1 });
  });
});

test('a 70 px pupil in a 200 px iris reads 4.1 mm', () => {
  const iris = { cx: 130, cy: 130, r: 100 };
  const pupil = detectPupil(drawEye({ width: 260, height: 260, iris, pupilMm: 0.35 * 11.7, glints: TORCH }), iris);
  expect(estimateMm(2 * pupil.r, 2 * iris.r).toFixed(1)).toBe('4.1');
});

describe('refuses', () => {
  test.each([
    ['a closed lid', { lid: 1 }],
    ['a lid that hides the pupil', { lid: 0.7, pupilMm: 3 }],
    ['an iris with a glint and no pupil', { pupilColour: IRIS_COLOURS.brown, glints: TORCH }],
    ['a bloom with no pupil round it', { pupilColour: IRIS_COLOURS.brown, glints: [{ ...TORCH[0], bloom: 0.8 }] }],
    ['heavy noise on a closed lid', { lid: 1, noise: 80 }],
  ])('%s', (_, eye) => {
    expect(detectPupil(drawEye({ ...FRAME, ...eye }), fitted(IRIS))).toBeNull();
  });

  test.each([
    ['a dark spot on skin', (x, y) => Math.hypot(x - 60, y - 60) < 15],
    ['a dark corner', (x, y) => x < 72 && y < 72 && Math.hypot(Math.max(0, x - 58), Math.max(0, y - 58)) < 14],
    ['a dark spot among lashes', (x, y) => Math.hypot(x - 60, y - 60) < 15 || (x + y / 4) % 9 < 2],
  ])('%s', (_, isDark) => {
    const pixels = Array.from({ length: 120 * 120 }, (_, at) =>
      isDark(at % 120, at / 120) ? [40, 28, 24, 255] : [205, 160, 135, 255],
    );
    expect(detectPupil({ width: 120, height: 120, rgba: Uint8Array.from(pixels.flat()) }, IRIS)).toBeNull();
  });

  test.each([0, 128, 255])('a blank frame of level %p', (level) => {
    expect(detectPupil({ width: 120, height: 120, rgba: new Uint8Array(4 * 120 * 120).fill(level) }, IRIS)).toBeNull();
  });

  test.each([
    ['so large that the iris could pass for a pupil', { ...IRIS, r: 90 }],
    ['beside the iris', { ...IRIS, cx: 110 }],
    ['wholly off the picture', { ...IRIS, cx: -500 }],
    ['of a few pixels', { ...IRIS, r: 3 }],
    ['with a negative radius', { ...IRIS, r: -45 }],
    ['that is not a number', { ...IRIS, cy: NaN }],
  ])('a circle %s', (_, circle) => {
    expect(detectPupil(drawEye(FRAME), circle)).toBeNull();
  });

  test('an empty picture', () => {
    expect(detectPupil({ width: 0, height: 0, rgba: new Uint8Array(0) }, IRIS)).toBeNull();
  });
});

test('pixels that are not RGBA are an error, not a refusal', () => {
  expect(() => detectPupil({ width: 10, height: 10, rgba: new Uint8Array(300) }, IRIS)).toThrow('400 bytes');
});

test('the picture is left as it was', () => {
  const picture = drawEye({ ...FRAME, glints: TORCH });
  const before = Buffer.from(picture.rgba);
  detectPupil(picture, IRIS);
  expect(before.equals(picture.rgba)).toBe(true);
});
