import fc from 'fast-check';

import { between, SEEDED } from '@test/arbitraries';

import { layOutGauge } from './layout';

test('discs are true, whole and apart, and only the largest are ever left out', () => {
  fc.assert(
    fc.property(between(200, 1900), between(60, 500), between(3, 30), (alongPx, acrossPx, pxPerMm) => {
      let edgePx = 0;
      layOutGauge(alongPx, acrossPx, pxPerMm, 20).forEach(({ mm, diameterPx, atPx }, index) => {
        expect([mm, diameterPx]).toEqual([index + 1, (index + 1) * pxPerMm]);
        expect(atPx - diameterPx / 2).toBeGreaterThan(edgePx);
        edgePx = atPx + diameterPx / 2;
        expect(edgePx).toBeLessThan(alongPx);
        expect(diameterPx).toBeLessThanOrEqual(acrossPx);
      });
    }),
    SEEDED,
  );
});

test('the smallest phone shows all nine, and 30 px/mm does not', () => {
  expect([6.42, 30].map((pxPerMm) => layOutGauge(540, 160, pxPerMm, 20).length)).toEqual([9, 4]);
});
