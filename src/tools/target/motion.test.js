import fc from 'fast-check';

import { completePreset } from '@/presets/presets';
import { anyGeometry, anyPreset, between, SEEDED } from '@test/arbitraries';
import { FIELDS } from '@test/screens';

import { jumpAt, jumpTimeS, planMotion, targetPositionAt } from './motion';
import { targetRules } from './preset';
import { planReach } from './reach';

const anyTarget = anyPreset(targetRules);

/** The angle between two lines of sight, from vectors rather than from the formulas under test. */
function degreesBetween(a, b, { distanceCm }, { pxPerMm }) {
  const [u, v] = [a, b].map(({ x, y }) =>
    [x, y, distanceCm * 10 * pxPerMm].map((part, _, all) => part / Math.hypot(...all)),
  );
  return (2 * Math.asin(Math.hypot(...u.map((part, i) => part - v[i])) / 2) * 180) / Math.PI;
}

test('the whole target is always inside the safe area', () => {
  fc.assert(
    fc.property(anyTarget, anyGeometry, between(0, 600), (preset, geometry, seconds) => {
      const { x, y } = targetPositionAt(planMotion(preset, geometry, 7), seconds);
      const radiusPx = (preset.sizeMm * geometry.pxPerMm) / 2;
      expect(Math.abs(x) + radiusPx).toBeLessThanOrEqual(geometry.widthPx / 2 - geometry.insetXPx + 1e-6);
      expect(Math.abs(y) + radiusPx).toBeLessThanOrEqual(geometry.heightPx / 2 - geometry.insetYPx + 1e-6);
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test('pursuit covers the stated amplitude at the stated speed, at most once a second', () => {
  fc.assert(
    fc.property(anyTarget, anyGeometry, between(0, 0.24), (drawn, geometry, cycle) => {
      const preset = { ...drawn, mode: 'pursuit' };
      const motion = planMotion(preset, geometry, 7);
      const at = (cycles, thenS = 0) => targetPositionAt(motion, cycles / motion.cyclesS + thenS);
      // A sinusoid has its stated speed at the centre only.
      const from = motion.sinusoidal ? 0 : cycle;

      expect(degreesBetween(at(0.25), at(0.75), preset, geometry)).toBeCloseTo(motion.amplitudeDeg, 5);
      expect(degreesBetween(at(from), at(from, 1e-4), preset, geometry) / 1e-4).toBeCloseTo(motion.speedDegS, 2);
      expect(motion.cyclesS).toBeLessThanOrEqual(1);
      expect(motion.speedDegS === preset.speedDegS || motion.cyclesS === 1).toBe(true);
    }),
    SEEDED,
  );
});

test('the distance or rotation on offer gives the amplitude asked for', () => {
  fc.assert(
    fc.property(anyTarget, anyGeometry, (preset, geometry) => {
      const { amplitudeDeg, limited } = planReach(preset, geometry);
      const turned = {
        ...geometry,
        widthPx: geometry.heightPx,
        heightPx: geometry.widthPx,
        insetXPx: geometry.insetYPx,
        insetYPx: geometry.insetXPx,
      };
      expect(amplitudeDeg < preset.amplitudeDeg).toBe(limited !== null);
      if (limited?.distanceCm)
        expect(planReach({ ...preset, distanceCm: limited.distanceCm }, geometry).limited).toBeNull();
      if (limited?.byRotating) expect(planReach(preset, turned).limited).toBeNull();
    }),
    SEEDED,
  );
});

test('every saccade is a real jump, after a gap within the stated range, and none drifts', () => {
  fc.assert(
    fc.property(anyTarget, anyGeometry, fc.integer({ min: 1, max: 2000 }), (drawn, geometry, jump) => {
      const motion = planMotion({ ...drawn, mode: 'saccade' }, geometry, 7);
      const atS = jumpTimeS(motion, jump);
      const gapMs = 1000 * (atS - jumpTimeS(motion, jump - 1));

      expect([jumpAt(motion, atS - 1e-6), jumpAt(motion, atS)]).toEqual([jump - 1, jump]);
      expect(targetPositionAt(motion, atS)).not.toEqual(targetPositionAt(motion, atS - 1e-6));
      expect(gapMs).toBeGreaterThanOrEqual(Math.max(300, motion.shortestMs) - 1e-6);
      expect(gapMs).toBeLessThanOrEqual(Math.min(3000, motion.longestMs) + 1e-6);
      if (!drawn.randomTiming) expect(atS).toBeCloseTo((jump * drawn.intervalMs) / 1000, 6);
    }),
    SEEDED,
  );
});

test('a series number repeats its jumps, and 0 follows the run', () => {
  const stops = (seed, runSeed) =>
    planMotion(
      completePreset(targetRules, { mode: 'saccade', randomPosition: true, seed }, FIELDS[0]),
      FIELDS[0],
      runSeed,
    ).stops;
  expect(stops(3, 1)).toEqual(stops(3, 2));
  expect(stops(3, 1)).not.toEqual(stops(4, 1));
  expect(stops(0, 1)).not.toEqual(stops(0, 2));
  expect(new Set(stops(3, 1))).toEqual(new Set([-1, -0.5, 0, 0.5, 1]));
});

test.each(FIELDS)(
  'the default pursuit at $widthPx × $heightPx is at most 0.4 cycles a second, also once turned',
  (geometry) => {
    const preset = completePreset(targetRules, {}, geometry);
    for (const held of FIELDS.filter(
      (other) =>
        other.pxPerMm === geometry.pxPerMm && other.widthPx + other.heightPx === geometry.widthPx + geometry.heightPx,
    )) {
      for (const path of ['h', 'v', 'circle'])
        expect(planMotion({ ...preset, path }, held, 1).cyclesS).toBeLessThanOrEqual(0.4);
    }
  },
);

test('a target as wide as the window has no room', () => {
  const geometry = { ...FIELDS[0], widthPx: 120 };
  expect(planReach(completePreset(targetRules, { sizeMm: 20 }, geometry), geometry).amplitudeDeg).toBe(0);
});
