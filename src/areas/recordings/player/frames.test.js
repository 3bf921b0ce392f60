import fc from 'fast-check';

import { evenFrames, findFrame, INSTANT_S } from './frames';

test('one step is one frame, however unevenly the frames lie, and stops at each end', async () => {
  const gapsMs = fc.array(fc.oneof(fc.integer({ min: 2, max: 70 }), fc.integer({ min: 500, max: 9000 })), {
    minLength: 1,
    maxLength: 12,
  });
  const property = fc.asyncProperty(fc.nat(200), gapsMs, async (firstMs, gaps) => {
    const edges = gaps.reduce((all, gap) => [...all, all.at(-1) + gap], [firstMs]).map((ms) => ms / 1000);
    const startAt = async (atS) => edges.slice(0, -1).findLast((startS) => startS <= atS) ?? null;
    const frame = (index) => ({ fromS: edges[index], toS: edges[index + 1] });
    const find = (atS, step) => findFrame(startAt, atS, step, edges.at(-1));

    expect([await find(0, 0), await find(edges.at(-1), 0)]).toEqual([frame(0), frame(gaps.length - 1)]);
    for (const index of gaps.keys()) {
      expect(await find(edges[index] + INSTANT_S, 1)).toEqual(frame(Math.min(index + 1, gaps.length - 1)));
      expect(await find(edges[index] + INSTANT_S, -1)).toEqual(frame(Math.max(index - 1, 0)));
    }
  });
  await fc.assert(property, { seed: 1 });
});

test('a file that cannot be read steps at the rate given', async () => {
  expect(await findFrame(evenFrames(0.25), 0.3, 1, 1)).toEqual({ fromS: 0.5, toS: 0.75 });
  expect(await findFrame(evenFrames(0.25), 1, 1, 1)).toEqual({ fromS: 0.75, toS: 1 });
});
