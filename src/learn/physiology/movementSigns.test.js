// Each named disorder of eye movement, on either side. Sizes and directions are those of docs/patient-model.md.
import {
  dioptres,
  driftOf,
  esoDeg,
  examiner,
  hyperDeg,
  movements,
  peakSpeed,
  spreadOf,
  valuesOf,
  velocities,
} from '@test/patient';

import { adoptedHead } from './posture';

const [RIGHT, LEFT, UP, DOWN] = [{ rightDeg: 30 }, { rightDeg: -30 }, { upDeg: 25 }, { upDeg: -25 }];
const NEAR = { distanceCm: 15 };

describe.each(['R', 'L'])('with the lesion on the %s', (side) => {
  const { held, jump, lesionsFor, record, sample, watched } = examiner(side);
  const towards = (deg) => (side === 'R' ? deg : -deg);
  const head = (patient) => adoptedHead(lesionsFor(patient));
  const gapMm = ({ lidMm, lowerLidMm }) => lidMm - lowerLidMm;
  const quickPhases = (poses, eye, field, sign) => movements(poses, eye, field, (degS) => sign * degS > 30);

  describe.each(['thirdNerve', 'pupilSparingThird'])('%s', (id) => {
    test('the lid is shut, and the eye is down and out', () => {
      const pose = held(id);
      expect(gapMm(pose.R)).toBe(0);
      expect(dioptres(-esoDeg(pose))).toBeAbout(40, 2);
      expect(dioptres(-hyperDeg(pose))).toBeWithin(5, 10);
      expect(pose.L).toMatchObject({ lidMm: expect.closeTo(4.3), upDeg: expect.closeTo(0) });
      expect(gapMm(held(id, { lift: 'R' }).R)).toBeGreaterThan(10);
    });

    test('it cannot adduct, converge, rise or fall, but abducts, and intorts on trying to look down', () => {
      expect(held(id, LEFT).R.rightDeg).toBeGreaterThan(0);
      expect(held(id, NEAR).R.rightDeg).toBeGreaterThan(0);
      expect(held(id, UP).R.upDeg).toBeLessThan(0);
      expect(held(id, DOWN).R.upDeg).toBeGreaterThan(-6);
      expect(held(id, RIGHT).R.rightDeg).toBeGreaterThan(30);
      expect(held(id, DOWN).R.intorsionDeg).toBeGreaterThan(held(id).R.intorsionDeg + 3);
    });

    test('only the whole nerve takes the pupil', () => {
      expect(held(id, { torch: 'R' }).R.pupilMm).toBeAbout(id === 'thirdNerve' ? 6.5 : 2.2, 0.1);
    });
  });

  test("fourth nerve: a higher, extorted eye, Parks' three steps, and a head tilted away", () => {
    const hyper = (step) => hyperDeg(held('fourthNerve', step));
    expect(dioptres(hyper())).toBeWithin(5, 10);
    expect(held('fourthNerve').R.intorsionDeg).toBeAbout(-5, 0.5);
    expect(hyper(LEFT)).toBeGreaterThan(hyper(RIGHT) + 4);
    expect(hyper({ tiltDeg: 30 })).toBeGreaterThan(hyper({ tiltDeg: -30 }) + 2);
    const others = [{ ...LEFT, ...UP }, { ...RIGHT, ...DOWN }, LEFT, DOWN].map(hyper);
    expect(hyper({ ...LEFT, ...DOWN })).toBeGreaterThan(Math.max(...others));
    expect(held('fourthNerve', { ...DOWN, cover: 'L' }).R.upDeg).toBeAbout(-25);
    expect(towards(head('fourthNerve').tiltDeg)).toBeLessThan(0);
  });

  test('sixth nerve: an esotropia that grows to that side and at a distance, slow abduction, and a face turned to it', () => {
    const eso = (step) => esoDeg(held('sixthNerve', step));
    expect(dioptres(eso())).toBeAbout(30, 2);
    const across = [-30, -15, 0, 15, 30].map((rightDeg) => eso({ rightDeg }));
    across.slice(1).forEach((deg, i) => expect(deg).toBeGreaterThan(across[i] + 3));
    expect(eso({ distanceCm: 33 })).toBeLessThan(eso() - 2);
    expect(held('sixthNerve', RIGHT).R.rightDeg).toBeLessThan(0);
    const poses = jump('sixthNerve mild', {}, RIGHT);
    expect(peakSpeed(poses, 'R')).toBeLessThan(peakSpeed(poses, 'L') / 2);
    expect(towards(head('sixthNerve').turnDeg)).toBeGreaterThan(0);
    const corner = held('sixthNerve', { ...RIGHT, ...UP });
    expect([hyperDeg(corner), corner.R.intorsionDeg]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });

  test('gaze palsy: neither eye goes to that side, even when the head turns, and both converge', () => {
    for (const step of [{}, RIGHT, { turnDeg: -30 }]) {
      for (const eye of ['R', 'L']) expect(held('gazePalsy', step)[eye].rightDeg).toBeAbout(0);
    }
    expect(held('gazePalsy', LEFT).R.rightDeg).toBeAbout(-30);
    expect(esoDeg(held('gazePalsy', NEAR))).toBeAbout(0, 0.2);
  });

  test('INO: that eye does not adduct while the other beats outward, and convergence, lid and pupil are spared', () => {
    expect(esoDeg(held('ino'))).toBeAbout(0, 0.1);
    const poses = watched('ino', LEFT);
    expect(Math.min(...valuesOf(poses, 'R'))).toBeGreaterThan(-1);
    expect(spreadOf(valuesOf(poses, 'R'))).toBeLessThan(0.2);
    expect(driftOf(poses, 'L')).toBeGreaterThan(3);
    expect(quickPhases(poses, 'L', 'rightDeg', -1).length).toBeWithin(5, 7);
    expect(esoDeg(held('ino', NEAR))).toBeAbout(0, 0.2);
    expect(held('ino', RIGHT).R.rightDeg).toBeAbout(30);
    expect(held('ino').R).toMatchObject({ lidMm: expect.closeTo(4.3), pupilMm: expect.closeTo(3) });
  });

  test('a mild INO shows only in saccades', () => {
    const poses = jump('ino mild', {}, LEFT);
    expect(peakSpeed(poses, 'R')).toBeLessThan(peakSpeed(poses, 'L') / 2);
    expect(Math.max(...watched('ino mild', LEFT).map((pose) => Math.abs(esoDeg(pose))))).toBeLessThan(0.3);
  });

  test('bilateral INO: the same both ways, with upbeat in upgaze, and no fatigue', () => {
    expect(held('bilateralIno', LEFT, 40).R.rightDeg).toBeCloseTo(held('bilateralIno', LEFT).R.rightDeg, 1);
    expect([held('bilateralIno', LEFT).R.rightDeg, held('bilateralIno', RIGHT).L.rightDeg].map(Math.round)).toEqual([
      -0, 0,
    ]);
    expect(driftOf(watched('bilateralIno', RIGHT), 'R')).toBeLessThan(-3);
    expect(driftOf(watched('bilateralIno', UP), 'R', 'upDeg')).toBeLessThan(-3);
  });

  test('one-and-a-half: only the other eye moves sideways, outward and beating, and both converge', () => {
    for (const step of [{}, LEFT, RIGHT]) expect(held('oneAndAHalf', step).R.rightDeg).toBeAbout(0);
    expect(held('oneAndAHalf', RIGHT).L.rightDeg).toBeAbout(0);
    expect(held('oneAndAHalf', LEFT).L.rightDeg).toBeAbout(-30, 3);
    expect(driftOf(watched('oneAndAHalf', LEFT), 'L')).toBeGreaterThan(3);
    expect(esoDeg(held('oneAndAHalf', NEAR))).toBeAbout(0, 0.2);
  });

  test.each([
    ['medullarySkew', -1],
    ['midbrainSkew', 1],
  ])('%s: the same in all gazes, with the head and both eyes leaning to the lower eye', (id, up) => {
    for (const step of [{}, LEFT, RIGHT, DOWN]) expect(up * dioptres(hyperDeg(held(id, step)))).toBeAbout(9.8, 0.2);
    expect(up * dioptres(hyperDeg(held(`${id} mild`)))).toBeWithin(3, 10);
    expect(up * held(id).R.intorsionDeg).toBeGreaterThan(3);
    expect(up * held(id).L.intorsionDeg).toBeLessThan(-3);
    expect(up * towards(head(id).tiltDeg)).toBeLessThan(0);
  });

  test('dorsal midbrain: high lids, no upward saccade, jerks in and back, and pupils that answer only to near', () => {
    const id = 'dorsalMidbrain';
    expect(held(id).R.lidMm).toBeGreaterThan(6);
    expect(held(id, DOWN).R.upDeg).toBeAbout(-25);
    expect(held(id, UP).R.upDeg).toBeLessThan(2);
    for (const poses of [watched(id, UP), watched(id, { drum: 'D' })]) {
      expect(Math.max(...poses.map(esoDeg))).toBeGreaterThan(5);
      expect(spreadOf(valuesOf(poses, 'L', 'retractionMm'))).toBeGreaterThan(1);
    }
    expect(spreadOf(valuesOf(watched(id), 'L', 'retractionMm'))).toBe(0);
    expect([held(id), held(id, { torch: 'R' }), held(id, NEAR)].map(({ R }) => Math.round(R.pupilMm))).toEqual([
      6, 6, 4,
    ]);
  });

  test('supranuclear palsy: vertical saccades slow and then go, but the head still moves the eyes', () => {
    const id = 'supranuclearPalsy';
    const slow = jump(`${id} mild`, {}, DOWN);
    expect(slow.at(-1).R.upDeg).toBeAbout(-25);
    expect(peakSpeed(slow, 'R', 'upDeg')).toBeLessThan(peakSpeed(jump('', {}, DOWN), 'R', 'upDeg') / 2);
    expect([UP, DOWN].map((step) => held(id, step).R.upDeg)).toEqual([expect.closeTo(0), expect.closeTo(0)]);
    expect([-25, 25].map((chinDeg) => Math.round(held(id, { chinDeg }).R.upDeg))).toEqual([25, -25]);
    expect(esoDeg(held(id, NEAR))).toBeLessThan(-10);
    const drifting = record(id, [{ atS: 0, drum: 'D' }], 0, 4);
    expect(Math.max(...velocities(drifting, 'R', 'upDeg'))).toBeLessThan(1);
    expect(drifting.at(-1).R.upDeg).toBeLessThan(-10);
    expect(spreadOf(valuesOf(watched(id), 'R'))).toBeGreaterThan(0.5);
  });

  test('myasthenia: the lid sinks in held upgaze, twitches after a look down, and is better for rest', () => {
    const steps = [
      { atS: 0, ...UP },
      { atS: 45, ...DOWN },
      { atS: 65, upDeg: 0 },
    ];
    const [fresh, tired] = sample('myasthenia', steps, [1, 45]);
    expect(fresh.R.lidMm - tired.R.lidMm).toBeGreaterThan(2);
    const back = valuesOf(record('myasthenia', steps, 65.2, 67), 'R', 'lidMm');
    expect(Math.max(...back) - back.at(-1)).toBeGreaterThan(0.8);
    expect(back.at(-1)).toBeGreaterThan(held('myasthenia').R.lidMm);
    expect(held('myasthenia').R.lidMm).toBeLessThan(3);
    expect(hyperDeg(tired)).toBeLessThan(hyperDeg(fresh) - 2);
    expect(tired.R.pupilMm).toBe(tired.L.pupilMm);
  });

  test('thyroid: a low eye that cannot rise, under a high lid that lags, with saccades of full speed', () => {
    expect(dioptres(-hyperDeg(held('thyroid')))).toBeWithin(10, 20);
    expect(held('thyroid').R.lidMm).toBeWithin(6, 7);
    expect(held('thyroid', UP).R.upDeg).toBeLessThan(2);
    const { R, L } = held('thyroid', DOWN);
    expect(R.upDeg).toBeAbout(-25);
    expect(R.lidMm - L.lidMm).toBeGreaterThan(4);
    const poses = jump('thyroid', { upDeg: -40 }, { upDeg: -15 });
    expect(peakSpeed(poses, 'R', 'upDeg')).toBeCloseTo(peakSpeed(poses, 'L', 'upDeg'));
  });

  test('floor fracture: straight and sunken, with upgaze limited more than downgaze', () => {
    expect(held('floorFracture').R).toMatchObject({ upDeg: expect.closeTo(0), retractionMm: 1.5 });
    expect(held('floorFracture', UP).R.upDeg).toBeLessThan(10);
    expect(held('floorFracture', { upDeg: -35 }).R.upDeg).toBeWithin(-30, -25);
  });

  test('Brown: it rises in abduction but not in adduction, however hard it tries, and diverges in upgaze', () => {
    expect(hyperDeg(held('brown'))).toBeWithin(-3, 0.01);
    expect(held('brown', { ...LEFT, ...UP, cover: 'L' }).R.upDeg).toBeLessThan(5);
    expect(held('brown', { ...RIGHT, ...UP }).R.upDeg).toBeAbout(25);
    expect(esoDeg(held('brown', UP))).toBeLessThan(-2);
  });

  test('Duane: little abduction, a small esotropia, and retraction with narrow lids in adduction', () => {
    expect(dioptres(esoDeg(held('duane')))).toBeWithin(0, 20);
    expect(held('duane', RIGHT).R.rightDeg).toBeLessThan(5);
    const { R, L } = held('duane', LEFT);
    expect(R.rightDeg).toBeAbout(-30, 4);
    expect(R.retractionMm).toBeGreaterThan(2);
    expect(gapMm(R)).toBeLessThan(gapMm(L) - 2);
    expect(held('sixthNerve', LEFT).R.retractionMm).toBe(0);
  });

  describe.each([
    ['eso', 1],
    ['exo', -1],
  ])('%s', (kind, inward) => {
    test('tropia: one angle in all gazes with either eye fixing, a full range, and a jump when the other is covered', () => {
      const id = `${kind}tropia`;
      for (const step of [{}, { rightDeg: 20 }, { rightDeg: -20 }, UP, { cover: 'L' }]) {
        expect(inward * dioptres(esoDeg(held(id, step)))).toBeAbout(40, 1);
      }
      expect(inward * dioptres(esoDeg(held(`${id} mild`)))).toBeAbout(20, 1);
      expect(held(id, { rightDeg: inward * 39, cover: 'L' }).R.rightDeg).toBeAbout(inward * 39);
      const [move] = movements(jump(id, {}, { cover: 'L' }), 'R', 'rightDeg', (degS) => Math.abs(degS) > 20);
      expect(inward * move.deg).toBeAbout(21.8);
      expect(move.startS).toBeAbout(2.2, 0.02);
      expect(held(id).images.R).toBeNull();
    });

    test('tropia: the right prism stops that jump', () => {
      const prism = { eye: 'R', base: inward > 0 ? 'out' : 'in', dioptres: 40 };
      expect(spreadOf(valuesOf(jump(`${kind}tropia`, { prism }, { cover: 'L' }), 'R'))).toBeLessThan(0.3);
    });

    test.each(['R', 'L'])('phoria: the covered eye (%s) drifts and returns, and the open one stays still', (cover) => {
      const poses = record(
        `${kind}phoria`,
        [
          { atS: 1, cover },
          { atS: 4, cover: null },
        ],
        0,
        6,
      );
      const [before, under, after] = [0, 800, 1200].map((index) => inward * esoDeg(poses[index]));
      expect([before, after]).toEqual([expect.closeTo(0, 0), expect.closeTo(0, 0)]);
      expect(under).toBeGreaterThan(7);
      expect(spreadOf(valuesOf(poses, cover === 'R' ? 'L' : 'R'))).toBeLessThan(0.3);
    });
  });

  test('convergence insufficiency: more exophoria at near, an eye that gives way early, and full side gaze', () => {
    const id = 'convergenceInsufficiency mild';
    const exo = (distanceCm) => dioptres(-esoDeg(held(id, { distanceCm, cover: 'R' })));
    expect(exo(40) - exo(600)).toBeGreaterThan(4);
    expect(esoDeg(held(id, { distanceCm: 40 }))).toBeAbout(0, 0.1);
    expect(esoDeg(held(id, { distanceCm: 8 }))).toBeLessThan(-10);
    expect(held(id, LEFT).R.rightDeg).toBeAbout(-30);
  });

  test('gaze-evoked nystagmus: still straight ahead, beating towards the gaze, and rebounding on return', () => {
    expect(spreadOf(valuesOf(watched('gazeEvoked'), 'R'))).toBe(0);
    for (const patient of ['gazeEvoked', 'gazeHolding.R']) {
      expect(driftOf(watched(patient, RIGHT), 'R')).toBeLessThan(-5);
      expect(driftOf(watched(patient, LEFT), 'R')).toBeGreaterThan(5);
    }
    expect(
      driftOf(
        record(
          'gazeEvoked',
          [
            { atS: 0, ...RIGHT },
            { atS: 15, rightDeg: 0 },
          ],
          16,
          18,
        ),
        'R',
      ),
    ).toBeGreaterThan(2);
  });

  test('downbeat: strongest down and sideways, and the same without fixation', () => {
    const drift = (step) => driftOf(watched('downbeat', step), 'R', 'upDeg');
    expect(drift()).toBeWithin(2, 5);
    expect(drift({ ...DOWN, ...LEFT })).toBeGreaterThan(Math.max(drift(DOWN), drift(LEFT)));
    expect(Math.min(drift(DOWN), drift(LEFT), drift(RIGHT))).toBeGreaterThan(drift() + 1);
    expect(drift({ cover: 'both' })).toBeCloseTo(drift());
    expect(quickPhases(watched('downbeat'), 'R', 'upDeg', -1).length).toBeWithin(3, 6);
  });

  test("vestibular: beats and rolls away from the ear, by Alexander's law, and more without fixation", () => {
    const drift = (step) => driftOf(watched('vestibular', step), 'R');
    expect(drift()).toBeWithin(5, 10);
    expect(drift(LEFT)).toBeGreaterThan(drift() + 2);
    expect(drift(RIGHT)).toBeWithin(1, drift() - 2);
    expect(drift({ cover: 'both' })).toBeGreaterThan(1.5 * drift());
    // The slow phase rolls the upper poles to the right.
    expect(driftOf(watched('vestibular'), 'R', 'intorsionDeg')).toBeLessThan(-1);
    expect(driftOf(watched('vestibular'), 'L', 'intorsionDeg')).toBeGreaterThan(1);
  });

  test('infantile: 3 Hz with a drift that gathers speed, a null, damping at near, and an inverted drum response', () => {
    const size = (step, field) => spreadOf(valuesOf(watched('infantile', step), 'R', field));
    expect(size()).toBeWithin(2, 5);
    expect(quickPhases(watched('infantile'), 'R', 'rightDeg', -1).length).toBeWithin(6, 7);
    const slow = velocities(record('infantile', [], 2, 2.29), 'R');
    expect(slow.at(-1)).toBeGreaterThan(5 * slow[0]);
    expect(size({ rightDeg: 14 })).toBeLessThan(0.3);
    expect(size(NEAR)).toBeLessThan(size() / 2);
    expect([size(UP) > 2, size(UP, 'upDeg') < 0.01]).toEqual([true, true]);
    expect(driftOf(watched('infantile', { drum: 'R' }), 'R')).toBeLessThan(-2);
  });

  test('hypermetria: saccades to that side overshoot and return, and those to the other fall short', () => {
    const saccades = (id, to) => movements(jump(id, {}, to), 'R', 'rightDeg', (degS) => Math.abs(degS) > 1e-3);
    for (const id of ['hypermetria', 'hypermetria mild']) {
      const [out, back] = saccades(id, { rightDeg: 20 });
      expect(out.deg / 20).toBeWithin(1.2, 1.4);
      expect(back.deg).toBeLessThan(-3);
      expect(saccades(id, { rightDeg: -20 })[0].deg / -20).toBeWithin(0.5, 0.8);
    }
  });

  test.each([
    ['slowHorizontal mild', 'rightDeg', 'upDeg'],
    ['slowVertical mild', 'upDeg', 'rightDeg'],
  ])('%s: under half speed in both eyes, in that plane alone', (id, slow, spared) => {
    const share = (field, eye, deg) =>
      peakSpeed(jump(id, {}, { [field]: deg }), eye, field) / peakSpeed(jump('', {}, { [field]: deg }), eye, field);
    for (const eye of ['R', 'L']) for (const deg of [20, -20]) expect(share(slow, eye, deg)).toBeLessThan(0.5);
    expect(share(spared, 'R', 20)).toBeCloseTo(1);
  });

  const pursuit = (id, rightDeg) => record(id, [{ atS: 0, rightDeg, overS: 3 }], 0.6, 2.9);

  test('saccadic pursuit: a gain of 0.2 to 0.5, with steps that go with the target', () => {
    for (const id of ['saccadicPursuit', 'saccadicPursuit mild']) {
      expect(driftOf(pursuit(id, 30), 'R') / 10).toBeWithin(0.2, 0.5);
      expect(quickPhases(pursuit(id, 30), 'R', 'rightDeg', 1).length).toBeGreaterThan(6);
      expect(quickPhases(pursuit(id, 30), 'R', 'rightDeg', -1)).toEqual([]);
    }
  });

  test('square-wave jerks: over 9 a minute, away and back in 200 ms, with no slow phase', () => {
    const poses = record('squareWaves mild', [], 0, 30);
    const jerks = movements(poses, 'R', 'rightDeg', (degS) => Math.abs(degS) > 1e-3);
    expect(jerks.length).toBeGreaterThan(9);
    for (let i = 0; i + 1 < jerks.length; i += 2) {
      expect(Math.abs(jerks[i].deg)).toBeGreaterThan(0.5);
      expect(jerks[i + 1].deg).toBeCloseTo(-jerks[i].deg);
      expect(jerks[i + 1].startS - jerks[i].startS).toBeAbout(0.2, 0.006);
    }
  });

  test('parietal: weak pursuit and drum response towards that side, which an occipital lesion spares', () => {
    expect(driftOf(pursuit('parietal', 30), 'R')).toBeLessThan(4);
    expect(driftOf(pursuit('parietal', -30), 'R')).toBeAbout(-9.8, 0.1);
    const drifts = (id) => ['R', 'L'].map((drum) => Math.round(driftOf(watched(id, { drum }), 'R')));
    expect([drifts('parietal'), drifts('hemianopia')]).toEqual([
      [3, -16],
      [16, -16],
    ]);
  });
});
