// With no lesions, the samples give back the published figures.
import {
  dioptres,
  driftOf,
  esoDeg,
  examiner,
  median,
  movements,
  SAMPLE_S,
  spreadOf,
  valuesOf,
  velocities,
} from '@test/patient';

import { degreesApart } from './pose';

const { held, record, sample, watched } = examiner('R');

describe('optokinetic response', () => {
  test.each([
    ['L', 'rightDeg', -1, 'R'],
    ['R', 'rightDeg', 1, 'L'],
    ['U', 'upDeg', 1, 'D'],
    ['D', 'upDeg', -1, 'U'],
  ])(
    'stripes going %s at 20°/s: gain 0.8, and two quick phases of 7° a second against them',
    (drum, axis, sign, beat) => {
      const poses = record('', [{ atS: 0, drum }], 0.1, 4.1);
      expect(driftOf(poses, 'R', axis)).toBeCloseTo(sign * 16, 2);
      const quick = movements(poses, 'R', axis, (degS) => sign * degS < -1);
      expect(quick).toHaveLength(8);
      for (const { deg, poses: during } of quick) {
        expect(-sign * deg).toBeWithin(7, 7.5);
        expect(during[1].movement).toBe('quick');
      }
      expect(poses[0]).toMatchObject({ R: { beat }, L: { beat }, movement: 'slow' });
    },
  );

  test('the fastest drum gives three beats a second, of at most 10°', () => {
    const quick = movements(
      record('', [{ atS: 0, drum: 'L', drumDegS: 60 }], 0.1, 2.1),
      'R',
      'rightDeg',
      (degS) => degS > 1,
    );
    expect(quick).toHaveLength(6);
    quick.forEach(({ deg }) => expect(deg).toBeWithin(8, 10));
  });

  test('the beat turns when the stripes reverse', () => {
    const poses = sample(
      '',
      [
        { atS: 0, drum: 'L' },
        { atS: 2, drum: 'R' },
      ],
      [1.9, 2.2],
    );
    expect(poses.map(({ R }) => R.beat)).toEqual(['R', 'L']);
  });
});

describe('pursuit', () => {
  /** To and fro over 40°, from the middle. */
  function follow(speedDegS) {
    const sweepS = 40 / speedDegS;
    const sweeps = Array.from({ length: 9 }, (_, i) => ({
      atS: (i + 0.5) * sweepS,
      rightDeg: i % 2 ? 20 : -20,
      overS: sweepS,
    }));
    const poses = record('', [{ atS: 0, rightDeg: 20, overS: sweepS / 2 }, ...sweeps], 0, 9);
    const steady = poses.slice(1 / SAMPLE_S);
    const lagDeg = ({ R, L, inputs }) => inputs.rightDeg - (R.rightDeg + L.rightDeg) / 2;
    return {
      poses,
      lagDeg,
      gain: median(velocities(steady, 'R').map(Math.abs)) / speedDegS,
      catchUps: movements(steady, 'R', 'rightDeg', (degS) => Math.abs(degS) > speedDegS + 8),
      worstDeg: Math.max(...steady.map((pose) => Math.abs(lagDeg(pose)))),
    };
  }

  test('starts after 150 ms', () => {
    expect(movements(follow(20).poses, 'R', 'rightDeg', (degS) => degS > 1)[0].startS).toBeAbout(0.15, 0.011);
  });

  test('its gain lies on the line from 0.98 at 10°/s to 0.75 at 60°/s', () => {
    const [slow, fast] = [follow(10).gain, follow(35).gain];
    expect(slow).toBeCloseTo(0.98, 2);
    expect(slow + 2 * (fast - slow)).toBeCloseTo(0.75, 2);
  });

  test('it lags more at speed, and each catch-up saccade goes the way of the target and ends on it', () => {
    const [slow, fast] = [follow(10), follow(40)];
    expect(slow.catchUps.length).toBeGreaterThan(0);
    expect(fast.catchUps.length).toBeGreaterThan(5 * slow.catchUps.length);
    expect(fast.worstDeg).toBeGreaterThan(2 * slow.worstDeg);
    for (const { deg, poses } of fast.catchUps.filter(({ poses }) => Math.abs(poses[0].inputs.rightDeg) < 15)) {
      expect(Math.sign(deg)).toBe(Math.sign(poses.at(-1).inputs.rightDeg - poses[0].inputs.rightDeg));
      expect(Math.abs(fast.lagDeg(poses.at(-1)))).toBeLessThan(0.6);
      expect(poses[0].movement).toBe('catchUp');
    }
  });
});

describe('saccades', () => {
  const response = (rightDeg) =>
    movements(record('', [{ atS: 1, rightDeg }], 0.5, 2), 'R', 'rightDeg', (degS) => Math.abs(degS) > 1e-3);

  test.each([5, 10, 20, 40])('a jump of %d°: 180 to 200 ms of latency, then 2.2 ms a degree plus 21', (rightDeg) => {
    const [{ startS, endS, deg, poses }] = response(rightDeg);
    expect(startS - 1).toBeWithin(0.18, 0.2);
    expect(1000 * (endS - startS)).toBeAbout(2.2 * deg + 21, 1000 * SAMPLE_S);
    expect(poses[0].movement).toBe('saccade');
  });

  test('peak velocity is about 400°/s at 10°, and levels off under 700°/s', () => {
    expect(response(10)[0].peak).toBeWithin(360, 440);
    expect(response(40)[0].peak).toBeWithin(500, 700);
  });

  test('a large one lands 10% short and corrects 100 to 200 ms later, and a small one lands at once', () => {
    const [main, correction] = response(30);
    expect(main.deg).toBeCloseTo(27, 2);
    expect([correction.deg, correction.poses[0].movement]).toEqual([expect.closeTo(3, 2), 'correction']);
    expect(correction.startS - main.endS).toBeWithin(0.1, 0.2);
    expect(response(5)).toEqual([expect.objectContaining({ deg: expect.closeTo(5, 2) })]);
  });
});

describe('mechanics', () => {
  test('both eyes land on the target in the nine positions, untwisted, and the lids follow', () => {
    for (const rightDeg of [-30, 0, 30]) {
      const [down, level, up] = [-30, 0, 25].map((upDeg) => {
        const { R, L } = held('', { rightDeg, upDeg }, 1);
        for (const eye of [R, L]) {
          expect(degreesApart(eye, { rightDeg, upDeg })).toBeLessThan(0.35);
          expect(eye.intorsionDeg).toBeCloseTo(0, 6);
        }
        return R.lidMm;
      });
      expect(level).toBeWithin(4, 4.5);
      expect([down < level - 4, up > level + 2]).toEqual([true, true]);
    }
  });

  test('the range is 45° in, 44° out, 28° up and 47° down, with a fine nystagmus at its end that fades', () => {
    const { R, L } = held('', { rightDeg: 80 }, 8);
    expect([R.rightDeg, L.rightDeg, held('', { upDeg: 80 }).R.upDeg, held('', { upDeg: -80 }).R.upDeg]).toEqual(
      [44, 45, 28, -47].map((deg) => expect.closeTo(deg, 1)),
    );
    expect(sample('', [{ atS: 0, rightDeg: 42 }], [1, 6]).map((pose) => pose.R.beat)).toEqual(['R', null]);
    expect(spreadOf(valuesOf(watched('', { rightDeg: 42 }), 'R'))).toBeLessThan(1);
  });

  test('a tilt to the right intorts the right eye and extorts the left: 5° when held at 45°, and more on the way', () => {
    const { R, L } = held('', { tiltDeg: 45 });
    expect([R.intorsionDeg, L.intorsionDeg, R.upDeg, L.upDeg]).toEqual(
      [5, -5, 0, 0].map((deg) => expect.closeTo(deg, 0)),
    );
    const moving = held('', { tiltDeg: 20 }, 0.05);
    expect(moving.R.intorsionDeg / moving.head.tiltDeg).toBeWithin(0.4, 0.7);
  });

  test('the eyes hold the target while the head is turned', () => {
    for (const { R, head } of record('', [{ atS: 0, turnDeg: 25, chinDeg: -15 }], 0, 1)) {
      expect(degreesApart(R, { rightDeg: -head.turnDeg, upDeg: -head.chinDeg })).toBeLessThan(0.35);
    }
  });

  test('at 40 cm they converge 9° after 160 ms, and the pupils narrow 1 to 2 mm after 380 ms', () => {
    const poses = record(
      '',
      [
        { atS: 0, room: 'dim' },
        { atS: 10, distanceCm: 40 },
      ],
      10,
      15,
    );
    const { R, L } = poses.at(-1);
    expect(L.rightDeg - R.rightDeg).toBeAbout(9, 0.1);
    expect(movements(poses, 'L', 'rightDeg', (degS) => degS > 1)[0].startS).toBeAbout(10.16, 0.011);
    expect(movements(poses, 'L', 'pupilMm', (mmS) => mmS < -1)[0].startS).toBeAbout(10.38, 0.011);
    expect(poses[0].R.pupilMm - R.pupilMm).toBeWithin(1, 2);
  });

  test('the near point is about 5 cm, and a covered eye at near drifts out by under 6Δ', () => {
    expect(esoDeg(held('', { distanceCm: 6 }))).toBeAbout(0, 0.1);
    expect(esoDeg(held('', { distanceCm: 4 }))).toBeLessThan(-8);
    expect(dioptres(-esoDeg(held('', { distanceCm: 40, cover: 'L' })))).toBeWithin(1, 6);
  });

  test.each([
    ['out', 18, 21],
    ['in', 6, 8],
    ['up', 2.5, 3.5],
  ])('fusion overcomes a prism base %s of %dΔ, but not of %dΔ', (base, within, beyond) => {
    const doubleDeg = (strength) => {
      const { images } = held('', { prism: { eye: 'L', base, dioptres: strength } });
      return degreesApart(images.R, images.L);
    };
    expect(doubleDeg(within)).toBeLessThan(0.1);
    expect(doubleDeg(beyond)).toBeGreaterThan(1.5);
  });
});

describe('pupils', () => {
  // The hippus is at its mean at each multiple of 2.5 s.
  const flash = (torch) =>
    record(
      '',
      [
        { atS: 0, room: 'dim' },
        { atS: 14.79, torch },
        { atS: 20.5, torch: null },
      ],
      14.79,
      30,
    );
  const poses = flash('L');
  const at = (seconds) => poses.find((pose) => pose.seconds > seconds - SAMPLE_S / 2);
  const [darkMm, litMm] = [at(15).R.pupilMm, at(20.5).R.pupilMm];

  test('they are 6 mm in the dark and 3.2 in light, wait 210 ms, narrow in 0.35 s and are 75% recovered in 1.8 s', () => {
    expect([darkMm, litMm]).toEqual([expect.closeTo(6, 1), expect.closeTo(3.2, 1)]);
    expect(movements(poses, 'R', 'pupilMm', (mmS) => mmS < -1)[0].startS - 14.79).toBeAbout(0.21, 0.006);
    expect(poses.find(({ R }) => R.pupilMm < litMm + (darkMm - litMm) / Math.E).seconds - 15).toBeAbout(0.35, 0.02);
    expect((at(20.71 + 1.8).R.pupilMm - litMm) / (darkMm - litMm)).toBeAbout(0.75, 0.01);
    expect([14.79, 14.9, 15.3, 20, 21.5, 29].map((seconds) => at(seconds).reflex)).toEqual([
      'dark',
      'latency',
      'constriction',
      'constricted',
      'redilation',
      'dark',
    ]);
  });

  test('hippus is ±0.1 mm, with a period of 5 s', () => {
    const sizes = valuesOf(record('', [{ atS: 0, room: 'dim' }], 15, 25), 'R', 'pupilMm');
    expect(spreadOf(sizes)).toBeCloseTo(0.2, 2);
    expect(sizes.filter((mm, i) => mm > sizes[i - 1] && mm > sizes[i + 1])).toHaveLength(2);
  });

  test('light in either eye gives both the same response', () => {
    expect(valuesOf(flash('R'), 'L', 'pupilMm')).toEqual(valuesOf(poses, 'R', 'pupilMm'));
  });

  test('in a swing they widen a little as the torch crosses, and narrow alike', () => {
    const steps = [
      { atS: 0, room: 'dim' },
      { atS: 5, torch: 'L' },
      { atS: 8, torch: null },
      { atS: 8.5, torch: 'R' },
    ];
    const [first, crossed, second] = sample('', steps, [8, 8.71, 11.5]).map(({ R }) => R.pupilMm);
    expect(crossed - first).toBeWithin(0.3, 1);
    expect(second).toBeCloseTo(first, 1);
  });
});
