import { lightAt, lightLoop } from './light';

test("in the tool's swing the torch waits at the first eye, crosses to the other, and goes out there", () => {
  const { changes, loopS } = lightLoop({ type: 'alternating', onMs: 3000, offMs: 0, cycles: 1, eye: 'L' });
  const [first, crossing, second] = changes.map(({ atS }) => atS);
  const times = [first - 1, crossing - 1, (crossing + second) / 2, second + 1, loopS - 1];
  expect(times.map((seconds) => lightAt(changes, seconds))).toEqual([
    { eye: null, x: -1 },
    { eye: 'L', x: -1 },
    { eye: null, x: expect.closeTo(0) },
    { eye: 'R', x: 1 },
    { eye: null, x: 1 },
  ]);
});

test('a light that fills the room has no torch', () => {
  expect([0, 2].map((seconds) => lightAt([{ atS: 1, eye: 'both' }], seconds))).toEqual([
    { eye: null, x: null },
    { eye: 'both', x: null },
  ]);
});
