import fc from 'fast-check';

import { completePreset } from '@/presets/presets';
import { anyGeometry, anyPreset, between, SEEDED } from '@test/arbitraries';
import { FIELDS } from '@test/screens';

import { gazePositionAt, planTour, stepAt, tourCues, tourEndS } from './positions';
import { gazeRules } from './preset';

const tourOf = (given, inputs = []) =>
  planTour({ preset: completePreset(gazeRules, given, FIELDS[0]), geometry: FIELDS[0], inputs });

test('the whole target is always inside the safe area, and within 30° each way', () => {
  fc.assert(
    fc.property(anyPreset(gazeRules), anyGeometry, between(0, 9), (preset, geometry, dwells) => {
      const { x, y } = gazePositionAt(planTour({ preset, geometry, inputs: [] }), dwells * preset.dwellS);
      const radiusPx = (preset.sizeMm * geometry.pxPerMm) / 2;
      expect(Math.abs(x) + radiusPx).toBeLessThan(geometry.widthPx / 2 - geometry.insetXPx);
      expect(Math.abs(y) + radiusPx).toBeLessThan(geometry.heightPx / 2 - geometry.insetYPx);
      expect(Math.max(Math.abs(x), Math.abs(y)) / geometry.pxPerMm / (10 * preset.distanceCm)).toBeLessThan(0.5774);
    }),
    SEEDED,
  );
});

test('each cue falls on the moment of its step, whatever was skipped by hand', () => {
  const steps = fc.array(fc.tuple(between(0, 3), fc.constantFrom('next', 'previous')), { maxLength: 5 });
  fc.assert(
    fc.property(between(1, 10), steps, (dwellS, presses) => {
      let atS = 0;
      const tour = tourOf(
        { auto: true, dwellS },
        presses.map(([afterS, input]) => ({ atS: (atS += afterS), input })),
      );
      const cues = tourCues(tour, false);
      expect(cues).toHaveLength(9 - tour.step);
      cues.forEach((cue, i) => expect(stepAt(tour, cue.atS + 1e-6)).toBe(tour.step + i));
      expect(stepAt(tour, tourEndS(tour) + 1e-6)).toBe(9);
    }),
    SEEDED,
  );
});

test('a manual tour waits, and ends on the ninth step', () => {
  const taps = (count) => Array.from({ length: count }, (_, i) => ({ atS: i + 1, input: 'next' }));
  expect(stepAt(tourOf({ auto: false }, taps(8)), 1000)).toBe(8);
  expect([8, 9].map((count) => tourEndS(tourOf({ auto: false }, taps(count))))).toEqual([null, 9]);
});

test('when the device is carried, the target stays central and the cues are for the examiner', () => {
  const tour = tourOf({ moveDevice: true, dwellS: 1 });
  expect(Math.hypot(...Object.values(gazePositionAt(tour, 2.5)))).toBe(0);
  expect(tourCues(tour, true)[3]).toEqual({ atS: 3, key: 'gaze.carry.right' });
});
