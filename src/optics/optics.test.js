import { offsetDeg, offsetMm, spanDeg } from './angles';
import { scaleFromCard } from './card';
import { isSaturatedRed, parseColour } from './colour';

test.each([
  [10, 502.532],
  [20, 1037.315],
  [60, 4936.345],
])("%d° is PsychoPy's %d px at 57 cm and 5 px/mm", (deg, px) => {
  expect(offsetMm(deg, 57) * 5).toBeCloseTo(px, 3);
  expect(offsetDeg(px / 5, 57)).toBeCloseTo(deg, 4);
});

test('10 mm spans 1.005° at 57 cm', () => expect(spanDeg(10, 57)).toBeCloseTo(1.0052, 4));

test('a card gives a scale only from 3 to 30 px/mm', () => {
  expect([256, 256.8, 428, 2568, 2569].map(scaleFromCard)).toEqual([null, 3, 5, 30, null]);
});

test('colours are read as typed', () => {
  expect(['#f00', ' 1f5fd6 ', '＃ＦＦＦ', '#12', 'red'].map(parseColour)).toEqual([
    '#FF0000',
    '#1F5FD6',
    '#FFFFFF',
    null,
    null,
  ]);
  expect(['#E02020', '#FFD23F', '#000000'].map(isSaturatedRed)).toEqual([true, false, false]);
});
