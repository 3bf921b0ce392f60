// Samples the model as a recording would, and recovers the published figures from the samples alone.
import fc from 'fast-check';

import { completePreset } from '@/presets/presets';
import { planTour, POSITIONS } from '@/tools/gaze/positions';
import { gazeRules } from '@/tools/gaze/preset';
import { planDrift, planDrum } from '@/tools/optokinetic/drum';
import { oknRules } from '@/tools/optokinetic/preset';
import { reflexRules } from '@/tools/reflex/preset';
import { planMotion, targetPositionAt } from '@/tools/target/motion';
import { targetRules } from '@/tools/target/preset';
import { anyPreset, SEEDED } from '@test/arbitraries';

import { gazeTo, virtualScreen, virtualTargetMm } from './field';
import { roundAt, saccadesAt } from './jumps';
import { beatsAt, planBeats } from './optokinetic';
import { degreesApart } from './pose';
import { lightAt, planLight } from './pupil';
import { followingAt, planFollowing } from './pursuit';
import { lightLoop } from './sequence';

const STEP_S = 0.0005;

function sceneInput(rules, given) {
  const geometry = virtualScreen(given.distanceCm ?? 40);
  const preset = { ...completePreset(rules, given, geometry), sizeMm: virtualTargetMm(given.distanceCm ?? 40) };
  return { preset, geometry, seed: 1, inputs: [] };
}

function drumEyes(given) {
  const shown = sceneInput(oknRules, given);
  const beats = planBeats(planDrift(shown), planDrum(shown.preset, shown.geometry).speedDegS);
  return (seconds) => beatsAt(beats, seconds);
}

function targetEyes(given) {
  const { preset, geometry } = sceneInput(targetRules, given);
  const motion = planMotion(preset, geometry, 1);
  const following = motion.mode === 'pursuit' && planFollowing(motion);
  return {
    eyes: (seconds) => (following ? followingAt(following, seconds) : saccadesAt(motion, seconds)),
    target: (seconds) => gazeTo(targetPositionAt(motion, seconds), preset.distanceCm),
  };
}

function gazeEyes(given) {
  const shown = sceneInput(gazeRules, { ...given, auto: true, moveDevice: false });
  const { dwellS, distanceCm } = shown.preset;
  return (seconds) => roundAt({ tour: planTour(shown), dwellS, distanceCm }, seconds);
}

const times = (fromS, toS, stepS = STEP_S) =>
  Array.from({ length: Math.round((toS - fromS) / stepS) }, (_, i) => fromS + i * stepS);
const velocity = (at, seconds, name = 'xDeg') => (at(seconds + STEP_S)[name] - at(seconds)[name]) / STEP_S;
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

/** The stretches of time in which a velocity passes a test. */
function movements(at, fromS, toS, isFast, name = 'xDeg') {
  const found = [];
  for (const seconds of times(fromS, toS).filter((one) => isFast(velocity(at, one, name), one))) {
    if (!found.length || seconds - found.at(-1).endS > STEP_S / 2) found.push({ startS: seconds, peak: 0 });
    const last = found.at(-1);
    last.endS = seconds + STEP_S;
    last.peak = Math.max(last.peak, Math.abs(velocity(at, seconds, name)));
    last.deg = at(last.endS)[name] - at(last.startS)[name];
    last.phase = at((last.startS + last.endS) / 2).phase;
  }
  return found;
}

function expectWithin(value, min, max) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('optokinetic response', () => {
  test.each([
    ['L', 'xDeg', -1, 'R'],
    ['R', 'xDeg', 1, 'L'],
    ['U', 'yDeg', -1, 'D'],
    ['D', 'yDeg', 1, 'U'],
  ])(
    'stripes going %s at 20°/s: gain 0.8, and two quick phases of 7° a second against them',
    (direction, axis, sign, beat) => {
      const eyes = drumEyes({ direction, speedDegS: 20 });
      expect(median(times(0, 4).map((seconds) => velocity(eyes, seconds, axis)))).toBeCloseTo(sign * 16, 3);
      const quick = movements(eyes, 0.1, 4.1, (degS) => sign * degS < -1, axis);
      expect(quick).toHaveLength(8);
      for (const { deg, phase } of quick) {
        expectWithin(-sign * deg, 7, 7.5);
        expect(phase).toBe('quick');
      }
      expect(eyes(1.2)).toMatchObject({ beat, phase: 'slow' });
    },
  );

  test('the fastest drum gives three beats a second, of at most 10°', () => {
    const quick = movements(drumEyes({ speedDegS: 60, stripeWidthMm: 50 }), 0.1, 2.1, (degS) => degS > 1);
    expect(quick).toHaveLength(6);
    quick.forEach(({ deg }) => expectWithin(deg, 8, 10));
  });

  test('the beat turns when the stripes reverse', () => {
    const eyes = drumEyes({ direction: 'L', reverse: true, reverseEveryS: 5 });
    expect([4.7, 5.2, 10.2].map((seconds) => eyes(seconds).beat)).toEqual(['R', 'L', 'R']);
  });
});

describe('pursuit', () => {
  const measure = (speedDegS) => {
    const { eyes, target } = targetEyes({ mode: 'pursuit', speedDegS, amplitudeDeg: 40 });
    const gains = times(1, 9, 0.01).map((seconds) => velocity(eyes, seconds) / velocity(target, seconds));
    const catchUps = movements(eyes, 1, 9, (degS) => Math.abs(degS) > speedDegS + 2);
    const lagDeg = Math.max(...times(1, 9, 0.01).map((seconds) => degreesApart(eyes(seconds), target(seconds))));
    return { eyes, target, gain: median(gains), catchUps, lagDeg };
  };

  test('starts after 150 ms', () => {
    expect(movements(measure(20).eyes, 0, 1, (degS) => degS !== 0)[0].startS).toBeCloseTo(0.15, 2);
  });

  test('its gain lies on the line from 0.98 at 10°/s to 0.75 at 60°/s', () => {
    const [slow, fast] = [measure(10).gain, measure(35).gain];
    expect(slow).toBeCloseTo(0.98, 3);
    expect(slow + 2 * (fast - slow)).toBeCloseTo(0.75, 3);
  });

  test('it lags more at speed, and each catch-up saccade goes the way of the target and ends on it', () => {
    const [slow, fast] = [measure(10), measure(40)];
    expect(slow.catchUps.length).toBeGreaterThan(0);
    expect(fast.catchUps.length).toBeGreaterThan(5 * slow.catchUps.length);
    expect(fast.lagDeg).toBeGreaterThan(2 * slow.lagDeg);
    for (const { startS, endS, deg, phase } of fast.catchUps) {
      expect(Math.sign(deg)).toBe(Math.sign(velocity(fast.target, startS)));
      expect(degreesApart(fast.eyes(endS), fast.target(endS))).toBeLessThan(0.1);
      expect(phase).toBe('catchUp');
    }
  });
});

describe('saccades', () => {
  /** What follows the jump at 1 s. */
  const response = (amplitudeDeg) =>
    movements(targetEyes({ mode: 'saccade', amplitudeDeg, intervalMs: 1000 }).eyes, 1, 2, (degS) => degS !== 0);

  test.each([5, 10, 20, 40])(
    'a jump of %d°: 180 to 200 ms of latency, then 2.2 ms a degree plus 21',
    (amplitudeDeg) => {
      const [{ startS, endS, deg, phase }] = response(amplitudeDeg);
      expectWithin(startS - 1, 0.18, 0.2);
      expect(Math.abs(1000 * (endS - startS) - (2.2 * deg + 21))).toBeLessThanOrEqual(1);
      expect(phase).toBe('saccade');
    },
  );

  test('peak velocity is about 400°/s at 10°, and levels off under 700°/s', () => {
    expectWithin(response(10)[0].peak, 360, 440);
    expectWithin(response(40)[0].peak, 500, 700);
  });

  test('a large one lands 10% short and corrects 100 to 200 ms later, and a small one lands at once', () => {
    const [main, correction] = response(30);
    expect(main.deg).toBeCloseTo(27, 2);
    expect(correction).toMatchObject({ deg: expect.closeTo(3, 2), phase: 'correction' });
    expectWithin(correction.startS - main.endS, 0.1, 0.2);
    expect(response(5)).toEqual([expect.objectContaining({ deg: expect.closeTo(5, 2) })]);
  });
});

test('nine gaze reaches ±30° in each position, round after round', () => {
  const eyes = gazeEyes({ dwellS: 2 });
  [...POSITIONS, ...POSITIONS].forEach(({ x, y }, index) => {
    const gaze = { xDeg: expect.closeTo(30 * x, 6), yDeg: expect.closeTo(30 * y, 6) };
    expect(eyes(2 * index + 1)).toMatchObject({ ...gaze, step: index % 9, phase: 'fixation' });
  });
});

describe('pupils', () => {
  const lit = (eye) =>
    planLight([
      { atS: 1, eye },
      { atS: 6, eye: null },
    ]);
  /** The response less that of a pupil left in the dark, which leaves the hippus out. */
  const narrowingMm = (light, seconds) => lightAt(planLight([]), seconds).pupilMm - lightAt(light, seconds).pupilMm;
  const firstS = (fromS, passes) =>
    times(fromS, fromS + 5).find((seconds) => passes(narrowingMm(lit('left'), seconds)));
  const fullMm = narrowingMm(lit('left'), 6);

  test('they wait 210 ms, narrow in under a second, and are 75% recovered in 1.8 s', () => {
    expect(firstS(1, (mm) => mm > 1e-6) - 1).toBeCloseTo(0.21, 2);
    expect(firstS(1, (mm) => mm > (1 - 1 / Math.E) * fullMm) - 1.21).toBeCloseTo(0.35, 2);
    expect(firstS(6, (mm) => mm < fullMm / 4) - 6.21).toBeCloseTo(1.8, 1);
    expectWithin(lightAt(lit('left'), 0.5).pupilMm, 4, 8);
    expectWithin(lightAt(lit('left'), 5).pupilMm, 2, 4);
    expect([0.5, 1.1, 1.5, 5, 7].map((seconds) => lightAt(lit('left'), seconds).phase)).toEqual([
      'dark',
      'latency',
      'constriction',
      'constricted',
      'redilation',
    ]);
  });

  test('hippus is ±0.1 mm, with a period of 5 s', () => {
    const sizes = times(0, 10, 0.05).map((seconds) => lightAt(planLight([]), seconds).pupilMm);
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeCloseTo(0.2, 3);
    expect(sizes.filter((mm, i) => mm > sizes[i - 1] && mm > sizes[i + 1])).toHaveLength(2);
  });

  test('light in either eye gives the same response', () => {
    for (const seconds of times(0, 10, 0.1)) {
      expect(lightAt(lit('right'), seconds).pupilMm).toBe(lightAt(lit('left'), seconds).pupilMm);
    }
  });

  test("in the tool's swing the torch stays on as it crosses, and the pupils widen a little and narrow alike", () => {
    const { changes } = lightLoop({ type: 'alternating', onMs: 3000, offMs: 0, cycles: 1, eye: 'L' });
    const [, crossing, second, off] = changes.map(({ atS }) => atS);
    const light = planLight(changes);
    expect([crossing - 1, (crossing + second) / 2, second + 1].map((seconds) => lightAt(light, seconds))).toMatchObject(
      [
        { lit: 'left', torch: { x: -1, on: true } },
        { lit: null, torch: { x: expect.closeTo(0), on: true } },
        { lit: 'right', torch: { x: 1, on: true } },
      ],
    );
    expectWithin(narrowingMm(light, crossing) - narrowingMm(light, second + 0.21), 0.3, 1);
    expect(narrowingMm(light, off)).toBeCloseTo(narrowingMm(light, crossing), 2);
  });
});

describe('with any settings', () => {
  const few = { ...SEEDED, numRuns: 25 };
  const largestStep = (at, toS, apart, stepS) =>
    times(0, toS, stepS).reduce((most, seconds) => Math.max(most, apart(at(seconds), at(seconds + stepS))), 0);

  test.each([
    ['the drum', oknRules, drumEyes],
    ['a target', targetRules, (preset) => targetEyes(preset).eyes],
    ['nine gaze', gazeRules, gazeEyes],
  ])('the eyes that follow %s never move faster than an eye can', (_, rules, eyesFor) => {
    const fastestDegS = (preset) => largestStep(eyesFor(preset), 10, degreesApart, 0.002) / 0.002;
    fc.assert(
      fc.property(anyPreset(rules), (preset) => fastestDegS(preset) < 720),
      few,
    );
  });

  test('the pupils never jump, also where the sequence starts again', () => {
    fc.assert(
      fc.property(anyPreset(reflexRules), (given) => {
        const { changes, loopS } = lightLoop(completePreset(reflexRules, given, virtualScreen(40)));
        const light = planLight(changes);
        const at = (seconds) => lightAt(light, seconds, loopS).pupilMm;
        return largestStep(at, loopS + 1, (a, b) => Math.abs(a - b), 0.01) < 0.1;
      }),
      few,
    );
  });
});
