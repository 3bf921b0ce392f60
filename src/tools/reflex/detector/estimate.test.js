import { estimateMm } from './estimate';

test('a 70 px pupil in a 200 px iris is about 4.1 mm', () => {
  expect(estimateMm(70, 200)).toBeCloseTo(4.095, 6);
});

test('ratios just inside 0.1 and 0.8 have an estimate', () => {
  expect(estimateMm(20.1, 200)).toBeCloseTo(1.176, 3);
  expect(estimateMm(159.9, 200)).toBeCloseTo(9.354, 3);
});

test.each([
  [20, 200],
  [160, 200],
  [0, 200],
  [250, 200],
  [70, 0],
  [-70, -200],
  [NaN, 200],
  [70, Infinity],
])('a pupil of %p px in an iris of %p px has none', (pupilPx, irisPx) => {
  expect(estimateMm(pupilPx, irisPx)).toBeNull();
});
