import { CENTRE, IRIS_RADIUS } from './grid';
import { samplePatch, toPicture } from './patch';
import { INTERIOR } from './regions';

test('one-pixel stripes average out instead of aliasing', () => {
  const side = 640;
  const rgba = new Uint8Array(4 * side * side);
  for (let pixel = 0; pixel < side * side; pixel += 2) rgba[4 * pixel] = 255;
  // Exactly 8 pixels a cell, where point sampling would see only the bright stripes or only the dark.
  const { red } = samplePatch({ width: side, height: side, rgba }, { cx: 320, cy: 320, r: 8 * IRIS_RADIUS });
  const worst = Math.max(...INTERIOR.map((cell) => Math.abs(red[cell] / 255 ** 2 - 0.5)));
  expect(worst).toBeLessThan(0.15);
});

test("the grid's iris maps back to the fitted circle", () => {
  const iris = { cx: 310.5, cy: 42, r: 77 };
  expect(toPicture({ cx: CENTRE, cy: CENTRE, r: IRIS_RADIUS }, iris)).toEqual(iris);
});
