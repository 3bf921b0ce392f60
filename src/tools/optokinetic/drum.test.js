import fc from 'fast-check';

import { completePreset } from '@/presets/presets';
import { anyGeometry, anyPreset, between, SEEDED } from '@test/arbitraries';
import { FIELDS } from '@test/screens';

import { drumPositionAt, planDrift, planDrum, travelPxAt } from './drum';
import { oknRules } from './preset';

const FIELD = { ...FIELDS[0], pxPerMm: 5 };
const preset = (given) => completePreset(oknRules, given, FIELD);
const HEADINGS = { L: ['x', -1], R: ['x', 1], U: ['y', -1], D: ['y', 1] };

test('from one frame to the next, stripes seem to move the stated way at the stated speed', () => {
  fc.assert(
    fc.property(anyPreset(oknRules), anyGeometry, between(0, 600), (drawn, geometry, seconds) => {
      const settings = { ...drawn, reverse: false };
      const drift = planDrift({ preset: settings, geometry, inputs: [] });
      const { speedPxS, stripePx, pairsS } = planDrum(settings, geometry);
      const [axis, sign] = HEADINGS[settings.direction];
      const step = drumPositionAt(drift, seconds + 1 / geometry.frameHz)[axis] - drumPositionAt(drift, seconds)[axis];
      // An eye takes the shortest way from one frame's stripes to the next's.
      const seen = step - Math.round(step / (2 * stripePx)) * 2 * stripePx;

      expect(seen * geometry.frameHz).toBeCloseTo(sign * speedPxS, 3);
      expect(Math.abs(seen)).toBeLessThanOrEqual(stripePx / 2 + 1e-6);
      expect(pairsS).toBeLessThanOrEqual(10 + 1e-9);
      expect(Math.abs(drumPositionAt(drift, seconds)[axis])).toBeLessThanOrEqual(stripePx + 1e-6);
    }),
    SEEDED,
  );
});

test('the speed asked for is delivered, or else the width and the distance on offer deliver it', () => {
  fc.assert(
    fc.property(anyPreset(oknRules), anyGeometry, (settings, geometry) => {
      const { held } = planDrum(settings, geometry);
      const fixes = held ? Object.entries(held).filter(([, value]) => value !== null) : [['pattern', 'bars']];
      for (const [name, value] of fixes) {
        expect(planDrum({ ...settings, [name]: value }, geometry).speedDegS).toBeCloseTo(settings.speedDegS, 6);
      }
    }),
    SEEDED,
  );
});

test('60°/s crosses the centre at 99°/s', () => {
  expect(planDrum(preset({ speedDegS: 60, stripeWidthMm: 50, distanceCm: 57 }), FIELD)).toMatchObject({
    speedPxS: expect.closeTo(4936.345, 2),
    centreSpeedDegS: expect.closeTo(99.2, 1),
    held: null,
  });
});

test.each(FIELDS)('the default is gentle at $widthPx × $heightPx', (geometry) => {
  const { pairsS, stripePx } = planDrum(completePreset(oknRules, {}, geometry), geometry);
  expect(pairsS).toBeLessThan(3);
  expect(Math.max(geometry.widthPx, geometry.heightPx) / (2 * stripePx)).toBeLessThanOrEqual(8);
});

test('it reverses every N seconds, without drift', () => {
  const drift = planDrift({
    preset: preset({ speedPxS: 100, direction: 'R', reverse: true, reverseEveryS: 5 }),
    geometry: FIELD,
    inputs: [],
  });
  const travel = [2, 5, 7, 10, 605, 609].map((seconds) => Math.round(travelPxAt(drift, seconds)));
  expect(travel).toEqual([200, 500, 300, 0, 500, 100]);
});

test('a turn by hand carries on from where the stripes stand', () => {
  const inputs = [{ atS: 1.3, input: 'R' }];
  const drift = planDrift({ preset: preset({ speedPxS: 100, direction: 'L' }), geometry: FIELD, inputs });
  expect([1.3, 2.3].map((seconds) => Math.round(travelPxAt(drift, seconds)))).toEqual([-130, -30]);
});
