import { parseNumber } from './numbers';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 1 000\u00a0', 1000],
  ['١٢٫٥', 12.5],
  ['۵۷', 57],
  ['１２．５', 12.5],
  [',5', 0.5],
  ['−3', -3],
])('%s is %d', (typed, value) => expect(parseNumber(typed)).toBe(value));

test.each(['', 'ten', '1e3', '0x10', '1.2.3', 'Infinity', '-'])('"%s" is no number', (typed) =>
  expect(parseNumber(typed)).toBeNull(),
);
