// What must hold of any lesions, under any examination.
import fc from 'fast-check';

import { SEEDED } from '@test/arbitraries';
import {
  esoDeg,
  examiner,
  hyperDeg,
  mirroredLesions,
  mirroredPose,
  peakSpeed,
  spreadOf,
  valuesOf,
} from '@test/patient';
import { asOnUiThread, missingWorklets } from '@test/worklets';

import { DROPS, scripted } from './inputs';
import { LesionError, readLesions, SITE_GROUPS, SITES, writeLesions } from './lesions';
import { advance, createPatient, readyFor, settledPose } from './patient';
import { degreesApart } from './pose';
import { mirrored } from './tellingTests';
import { runTrial, secondsBetween } from './trial';

const FIELDS = ['rightDeg', 'upDeg', 'intorsionDeg', 'lidMm', 'lowerLidMm', 'retractionMm', 'pupilMm'];

const number = (min, max, steps = 1) => fc.integer({ min: min * steps, max: max * steps }).map((n) => n / steps);
const side = fc.constantFrom('R', 'L');
const place = fc.constantFrom('R', 'L', 'both', null);
const lesionsAt = (sites, minLength = 1) =>
  fc.array(
    fc.record({ site: fc.constantFrom(...sites), side, severity: fc.oneof(fc.constant(1), number(0, 1, 100)) }),
    { minLength, maxLength: 6 },
  );
const anyLesions = lesionsAt(SITES);
const anyChange = fc.record(
  {
    rightDeg: number(-70, 70),
    upDeg: number(-70, 70),
    distanceCm: fc.constantFrom(3, 10, 40, 600),
    overS: fc.constantFrom(0, 0.3),
    cover: place,
    torch: place,
    lift: place,
    prism: fc.option(
      fc.record({ eye: side, base: fc.constantFrom('in', 'out', 'up', 'down'), dioptres: number(0, 50) }),
    ),
    room: fc.constantFrom('bright', 'dim'),
    drops: fc.constantFrom(null, ...DROPS),
    tiltDeg: number(-60, 60),
    turnDeg: number(-45, 45),
    chinDeg: number(-30, 30),
    drum: fc.constantFrom(null, null, 'L', 'R', 'U', 'D'),
  },
  { requiredKeys: [] },
);
const anySteps = fc
  .array(anyChange, { minLength: 3, maxLength: 3 })
  .map((changes) => changes.map((change, i) => ({ ...change, atS: i / 2 })));
const TIMES = secondsBetween(0, 2, 0.05);
const runs = (numRuns) => ({ ...SEEDED, numRuns });

function largestDifference(poses, others) {
  const differences = poses.flatMap((pose, i) =>
    ['R', 'L'].flatMap((eye) => FIELDS.map((field) => Math.abs(pose[eye][field] - others[i][eye][field]))),
  );
  return Math.max(...differences);
}

test('mirrored lesions give mirrored eyes', () => {
  fc.assert(
    fc.property(anyLesions, anySteps, (lesions, steps) => {
      const mirror = runTrial(mirroredLesions(lesions), steps.map(mirrored), TIMES).map(mirroredPose);
      expect(largestDifference(runTrial(lesions, steps, TIMES), mirror)).toBeLessThan(1e-3);
    }),
    runs(100),
  );
});

test('no combination gives NaN or an impossible pose, and no eye moves faster than an eye can', () => {
  const isPossible = ({ rightDeg, upDeg, intorsionDeg, lidMm, lowerLidMm, retractionMm, pupilMm, sectorMm }) =>
    Math.abs(rightDeg) <= 45.001 &&
    upDeg <= 28.001 &&
    upDeg >= -47.001 &&
    Math.abs(intorsionDeg) <= 25 &&
    lidMm >= lowerLidMm - 1e-9 &&
    lidMm <= 11.001 &&
    retractionMm >= 0 &&
    retractionMm <= 4 &&
    pupilMm >= 1.499 &&
    pupilMm <= 9.1 &&
    sectorMm < 1;
  fc.assert(
    fc.property(fc.oneof(anyLesions, lesionsAt(SITES, 6), fc.constant([])), anySteps, (lesions, steps) => {
      const poses = runTrial(lesions, steps, secondsBetween(0, 2, 0.005));
      expect(poses.find(({ R, L }) => !isPossible(R) || !isPossible(L))).toBeUndefined();
      for (const field of ['rightDeg', 'upDeg']) expect(peakSpeed(poses, 'R', field)).toBeLessThan(1000);
    }),
    runs(150),
  );
});

test('an afferent lesion never makes the pupils unequal', () => {
  fc.assert(
    fc.property(lesionsAt(SITE_GROUPS.sight), anySteps, (lesions, steps) =>
      runTrial(lesions, steps, TIMES).every(({ R, L }) => R.pupilMm === L.pupilMm),
    ),
    runs(50),
  );
});

test('30 to 144 frames a second give the same movement', () => {
  const atRate = (lesions, steps, hz) => {
    const patient = createPatient(lesions);
    const poses = secondsBetween(0, 2, 1 / hz).map((seconds) => advance(patient, scripted(steps), seconds));
    return poses.filter((_, frame) => frame % (hz / 6) === 0);
  };
  fc.assert(
    fc.property(anyLesions, anySteps, fc.constantFrom(60, 90, 120, 144), (lesions, steps, hz) => {
      expect(largestDifference(atRate(lesions, steps, 30), atRate(lesions, steps, hz))).toBeLessThan(1e-6);
    }),
    runs(30),
  );
});

test.each([30, 60, 144])(
  'a finger that reports %d times a second is followed as smoothly as a target that glides',
  (hz) => {
    const glide = scripted([{ atS: 0, rightDeg: 30, overS: 2 }]);
    const [byHand, exact] = [createPatient([]), createPatient([])];
    const poses = secondsBetween(0, 2, 1 / hz).map((seconds) => [
      advance(byHand, () => glide(seconds), seconds),
      advance(exact, glide, seconds),
    ]);
    for (const [a, b] of poses.slice(hz / 2)) expect(degreesApart(a.R, b.R)).toBeLessThan(1.5);
    expect(poses.slice(hz / 2).filter(([{ movement }]) => movement === 'pursuit').length).toBeGreaterThan(1.4 * hz);
  },
);

test('settled eyes are still, unless a lesion is one that moves them', () => {
  const { muscles, orbit, nerves, alignment, sight } = SITE_GROUPS;
  const still = [...muscles, ...orbit, ...nerves, ...alignment, ...sight].filter(
    (site) => site !== 'neuromuscularJunction',
  );
  fc.assert(
    fc.property(lesionsAt(still), number(-38, 38), number(-40, 28), place, (lesions, rightDeg, upDeg, cover) => {
      const poses = runTrial(lesions, [{ atS: 0, rightDeg, upDeg, cover }], secondsBetween(3.5, 4, 0.01));
      for (const eye of ['R', 'L'])
        expect(spreadOf(valuesOf(poses, eye)) + spreadOf(valuesOf(poses, eye, 'upDeg'))).toBeLessThan(0.2);
    }),
    runs(60),
  );
});

describe('a sign grows with severity', () => {
  const { held, watched, jump } = examiner('R');
  const covered = (step) => (lesion) => held(lesion, { cover: 'R', ...step });
  const squint = (step) => (lesion) => Math.hypot(esoDeg(covered(step)(lesion)), hyperDeg(covered(step)(lesion)));
  const drift = (step, field) => (lesion) => spreadOf(valuesOf(watched(lesion, step), 'R', field));
  const slowness = (field) => (lesion) => jump(lesion, {}, { [field]: 25 }).filter(({ R }) => R[field] < 20).length;
  const pupil =
    (step, sign = 1) =>
    (lesion) =>
      sign * held(lesion, step).R.pupilMm;
  const SIGNS = [
    [
      [
        ...SITE_GROUPS.muscles.slice(0, 6),
        ...SITE_GROUPS.alignment,
        'nerve3',
        'nerve4',
        'nerve6',
        'otolithMedulla',
        'otolithMidbrain',
      ],
      squint({}),
    ],
    [['tightInferiorRectus', 'trappedInferiorRectus', 'tightSuperiorOblique'], squint({ rightDeg: -20, upDeg: 25 })],
    [['mlf'], squint({ rightDeg: -25 })],
    [['miswiredLateralRectus'], squint({ rightDeg: 25 })],
    [['convergence'], squint({ distanceCm: 30 })],
    [['nucleus6'], (lesion) => -held(lesion, { rightDeg: 60 }).L.rightDeg],
    [['levator', 'neuromuscularJunction', 'sympathetic', 'nerve3'], (lesion) => -held(lesion).R.lidMm],
    [['tightLevator', 'posteriorCommissure'], (lesion) => held(lesion).R.lidMm],
    [['vestibular', 'gazeHolding', 'earlyFixation', 'fixation'], drift({ rightDeg: -25 })],
    [['flocculus'], drift({}, 'upDeg')],
    [['horizontalBurst'], slowness('rightDeg')],
    [['verticalBurst'], slowness('upDeg')],
    [['fastigial'], (lesion) => Math.max(...valuesOf(jump(lesion, {}, { rightDeg: 20 }), 'R'))],
    [['pursuit', 'parietal'], (lesion) => -drift({ drum: 'R' })(lesion)],
    [['nerve3', 'ciliaryGanglion', 'pretectum', 'atropine', 'irisSize'], pupil({})],
    [['sympathetic', 'pupilInhibition'], pupil({ room: 'dim' }, -1)],
    [['opticNerve', 'opticTract', 'chiasm', 'upperDisc', 'lowerDisc'], pupil({ room: 'dim', torch: 'R' })],
  ];

  test.each(SIGNS.flatMap(([sites, measure]) => sites.map((site) => [site, measure])))('at %s', (site, measure) => {
    const sizes = [0, 0.3, 0.5, 0.7, 1].map((severity) => measure(`${site}.R.${severity}`));
    sizes.slice(1).forEach((size, i) => expect(size).toBeGreaterThanOrEqual(sizes[i]));
    expect(sizes[2]).toBeGreaterThan(sizes[0]);
    expect(sizes[4]).toBeGreaterThan(sizes[2]);
  });
});

test('a still picture is where the moving eyes come to rest', () => {
  for (const text of ['nerve3.R', 'nerve4.L,nerve6.R.0.4', 'tightInferiorRectus.R,levator.L.0.3', 'nerve6.R.0.1']) {
    const step = { rightDeg: -20, upDeg: 15, tiltDeg: 20 };
    const moving = runTrial(readLesions(text), [{ ...step, atS: 0 }], [5]);
    expect(largestDifference([settledPose(readLesions(text), step)], moving)).toBeLessThan(0.02);
  }
});

test('a clock that is set back or far ahead shows that moment, without stepping all the way', () => {
  const inputsAt = jest.fn(scripted([{ atS: 1000, rightDeg: 20 }]));
  const ahead = readyFor(createPatient([]), [], inputsAt, 1000.7);
  expect(advance(ahead, inputsAt, 1000.7).R.rightDeg).toBeAbout(20);
  expect(advance(readyFor(ahead, [], inputsAt, 5), inputsAt, 5).R.rightDeg).toBeAbout(0);
  expect(inputsAt.mock.calls.length).toBeLessThan(500);
});

test('they blink while the clock runs, but not in a picture that it was set to', () => {
  const { seconds } = runTrial([], [], secondsBetween(0, 6, 0.02)).find(({ blink }) => blink > 0.9);
  expect(runTrial([], [], [seconds])[0].blink).toBe(0);
});

test('all of it can run on the UI thread', () => {
  for (const worklet of [advance, readyFor, settledPose, scripted([])]) expect(missingWorklets(worklet)).toEqual([]);
  const [ready, stepTo] = [readyFor, advance].map(asOnUiThread);
  fc.assert(
    fc.property(anyLesions, anyChange, (lesions, change) => {
      const inputsAt = scripted([{ ...change, atS: 0.1 }]);
      const [frozen, copied] = [lesions, inputsAt].map(asOnUiThread);
      const pose = stepTo(ready(null, frozen, copied, 0), copied, 0.6);
      expect(pose).toEqual(advance(readyFor(null, lesions, inputsAt, 0), inputsAt, 0.6));
    }),
    { ...SEEDED, numRuns: 12 },
  );
});

describe("a link's lesions", () => {
  test('are read back as they were written', () => {
    fc.assert(
      fc.property(anyLesions, (lesions) => void expect(readLesions(writeLesions(lesions))).toEqual(lesions)),
      SEEDED,
    );
  });

  test('may be typed loosely', () => {
    expect(writeLesions(readLesions(' Nerve4.r , sympathetic.L..5,mlf.R.1.0, '))).toBe(
      'nerve4.R.1,sympathetic.L.0.5,mlf.R.1',
    );
  });

  test.each(['nerve5.R.1', 'nerve4', 'nerve4.X.1', 'nerve4.R.1.5', 'nerve4.R.-1', 'nerve4.R.half', 'constructor.R.1'])(
    'name the part that is wrong: %s',
    (part) => expect(() => readLesions(`mlf.L.1,${part}`)).toThrow(new LesionError(part)),
  );
});
