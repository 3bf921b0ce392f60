// Textbook statements that nothing in the model was written for. They must follow from its parts.
import { driftOf, esoDeg, examiner, hyperDeg, peakSpeed, spreadOf, valuesOf } from '@test/patient';

const [RIGHT, LEFT, UP, DOWN] = [{ rightDeg: 25 }, { rightDeg: -25 }, { upDeg: 25 }, { upDeg: -25 }];
const WEAK_EYE_FIXES = { cover: 'L' };

describe.each(['R', 'L'])('with the first lesion on the %s', (side) => {
  const { held, jump, sample, watched } = examiner(side);
  /** Both pupils, 3 s after the torch has swung to the right eye, less their size under light in the left. */
  function swingToRight(patient) {
    const steps = [
      { atS: 0, room: 'dim', torch: 'R' },
      { atS: 3, torch: 'L' },
      { atS: 6, torch: 'R' },
    ];
    const [left, right] = sample(patient, steps, [6, 9]);
    return { R: right.R.pupilMm - left.R.pupilMm, L: right.L.pupilMm - left.L.pupilMm };
  }

  describe('fixing with the weak eye', () => {
    test.each(['nerve6.R.0.5', 'nerve6.R', 'medialRectus.R.0.6', 'nerve3.R.0.5', 'nerve3.R'])(
      '%s: the secondary deviation is the larger',
      (patient) => {
        expect(esoDeg(held(patient, WEAK_EYE_FIXES)) / esoDeg(held(patient))).toBeGreaterThan(1.2);
      },
    );

    test.each(['superiorRectus.R', 'inferiorRectus.R', 'nerve4.R', 'tightInferiorRectus.R'])(
      '%s: it takes the target, and the other eye goes further the opposite way',
      (patient) => {
        const pose = held(patient, WEAK_EYE_FIXES);
        expect(pose.R.upDeg).toBeAbout(0, 0.2);
        expect(hyperDeg(pose) / hyperDeg(held(patient))).toBeGreaterThan(1.05);
      },
    );

    test('a fourth nerve palsy makes the other eye seem unable to rise, with a low lid, until that eye fixes', () => {
      const { L } = held('nerve4.R', { ...LEFT, ...WEAK_EYE_FIXES });
      expect([L.upDeg < -8, L.lidMm < 3]).toEqual([true, true]);
      expect(held('nerve4.R', { ...LEFT, cover: 'R' }).L.lidMm).toBeCloseTo(4.3, 1);
    });

    test("a low eye's ptosis goes when it fixes, and a true one stays", () => {
      expect(held('superiorRectus.R').R.lidMm).toBeLessThan(3);
      expect(held('superiorRectus.R', WEAK_EYE_FIXES).R.lidMm).toBeCloseTo(4.3, 1);
      expect(held('levator.R.0.4', WEAK_EYE_FIXES).R.lidMm).toBeLessThan(3);
    });

    test('a drooping eye that fixes raises the other lid, which falls again when the first is lifted', () => {
      expect(held('levator.R.0.4').L.lidMm).toBeCloseTo(4.3, 1);
      expect(held('levator.R.0.4', WEAK_EYE_FIXES).L.lidMm).toBeGreaterThan(6);
      expect(held('levator.R.0.4', { ...WEAK_EYE_FIXES, lift: 'R' }).L.lidMm).toBeCloseTo(4.3, 1);
    });

    test('with both lids drooping, lifting one lowers the other', () => {
      const patient = 'levator.R.0.5,levator.L.0.35';
      expect(held(patient, { lift: 'R' }).L.lidMm).toBeLessThan(held(patient).L.lidMm - 0.8);
    });

    test('the effort to raise a tethered eye retracts the lids', () => {
      const { R, L } = held('tightInferiorRectus.R', WEAK_EYE_FIXES);
      expect(Math.min(R.lidMm, L.lidMm)).toBeGreaterThan(6);
    });

    test('when the sound eye is blind, the weak one fixes with both open', () => {
      const { R, L } = held('nerve6.R.0.6,opticNerve.L');
      expect([Math.abs(R.rightDeg) < 0.5, L.rightDeg > 13]).toEqual([true, true]);
    });

    test('a mild palsy that fusion hides shows under a cover', () => {
      expect(esoDeg(held('nerve6.R.0.15'))).toBeAbout(0, 0.1);
      expect(esoDeg(held('nerve6.R.0.15', { cover: 'R' }))).toBeGreaterThan(2);
    });
  });

  describe('both sides', () => {
    test('fourth nerves: the higher eye changes with gaze and tilt, with a V pattern and over 10° of extorsion', () => {
      const patient = 'nerve4.R,nerve4.L';
      const hyper = (step) => hyperDeg(held(patient, step));
      expect(Math.abs(hyper())).toBeLessThan(1.5);
      for (const step of [LEFT, { tiltDeg: 30 }]) expect(hyper(step)).toBeGreaterThan(2.5);
      for (const step of [RIGHT, { tiltDeg: -30 }]) expect(hyper(step)).toBeLessThan(-2.5);
      expect(esoDeg(held(patient, DOWN)) - esoDeg(held(patient, UP))).toBeGreaterThan(8.5);
      const extorsion = ({ R, L }) => -R.intorsionDeg - L.intorsionDeg;
      expect(extorsion(held(patient))).toBeGreaterThan(10);
      expect(extorsion(held(patient, DOWN))).toBeGreaterThan(extorsion(held(patient)) + 5);
    });

    test('sixth nerves: both eyes turn in, neither abducts, and each looks across the nose', () => {
      const patient = 'nerve6.R,nerve6.L';
      const { R, L } = held(patient);
      expect([R.rightDeg < -15, L.rightDeg > 15]).toEqual([true, true]);
      const across = held(patient, RIGHT);
      expect([across.R.rightDeg < 0, Math.round(across.L.rightDeg)]).toEqual([true, 25]);
      const partial = 'nerve6.R.0.5,nerve6.L.0.5';
      expect(esoDeg(held(partial))).toBeGreaterThan(1.5 * esoDeg(held('nerve6.R.0.5')));
    });

    test('third nerves: both lids are shut, and both eyes are down and out with wide pupils', () => {
      const { R, L } = held('nerve3.R,nerve3.L');
      expect([R.rightDeg > 15, L.rightDeg < -15]).toEqual([true, true]);
      for (const eye of [R, L]) expect([eye.upDeg < -2, eye.lidMm < -5, eye.pupilMm > 6]).toEqual([true, true, true]);
    });

    test('MLFs with weak medial recti are wall-eyed, and converge poorly', () => {
      const patient = 'mlf.R,mlf.L,medialRectus.R.0.6,medialRectus.L.0.6';
      expect(esoDeg(held(patient))).toBeLessThan(-15);
      expect(held(patient, LEFT).R.rightDeg).toBeGreaterThan(0);
      expect(held(patient, RIGHT).L.rightDeg).toBeLessThan(0);
      expect(esoDeg(held(patient, { distanceCm: 20 }))).toBeLessThan(-15);
    });

    test('sixth nuclei: no sideways gaze, with vertical gaze and convergence spared', () => {
      const patient = 'nucleus6.R,nucleus6.L';
      for (const step of [LEFT, RIGHT, { drum: 'L' }]) expect(held(patient, step).R.rightDeg).toBeAbout(0);
      expect(held(patient, UP).R.upDeg).toBeAbout(25);
      expect(esoDeg(held(patient, { distanceCm: 15 }))).toBeAbout(0, 0.2);
    });

    test('equal ears: no nystagmus and no counter-roll, and the eyes go with a turned head until a saccade', () => {
      const patient = 'vestibular.R,vestibular.L';
      expect(spreadOf(valuesOf(watched(patient, LEFT), 'R'))).toBe(0);
      expect(held(patient, { tiltDeg: 45 }).R.intorsionDeg).toBeCloseTo(0);
      expect([0.18, 2].map((forS) => Math.round(held(patient, { turnDeg: 20 }, forS).L.rightDeg))).toEqual([0, -20]);
      expect(driftOf(watched('vestibular.R,vestibular.L.0.5'), 'R')).toBeWithin(1, 5);
    });

    test('tight inferior recti: neither eye rises, and they stay level', () => {
      const pose = held('tightInferiorRectus.R,tightInferiorRectus.L', UP);
      expect([pose.R.upDeg < 10, Math.abs(hyperDeg(pose)) < 1, esoDeg(pose) > 3]).toEqual([true, true, true]);
    });

    test('optic nerves: equal loss has no RAPD but weak reactions, and unequal loss has one on the worse side', () => {
      const equal = 'opticNerve.R.0.6,opticNerve.L.0.6';
      expect(swingToRight(equal).R).toBeAbout(0, 0.12);
      const lit = (patient) => held(patient, { room: 'dim', torch: 'R' }).R.pupilMm;
      expect(lit(equal)).toBeGreaterThan(lit('') + 0.8);
      expect(swingToRight('opticNerve.R.0.7,opticNerve.L.0.4').R).toBeGreaterThan(0.8);
    });

    test('two blind eyes have wide pupils that still narrow to near', () => {
      const patient = 'opticNerve.R,opticNerve.L';
      expect(held(patient, { torch: 'R' }).R.pupilMm).toBeAbout(6, 0.11);
      expect(held(patient, { distanceCm: 20 }).R.pupilMm).toBeAbout(4, 0.11);
    });

    test('sympathetic supplies: equal small pupils that both lag, under two low lids', () => {
      const { R, L } = held('sympathetic.R,sympathetic.L', { room: 'dim' }, 5);
      expect([R.pupilMm, R.lidMm]).toEqual([L.pupilMm, L.lidMm]);
      expect([R.pupilMm < 4.3, R.lidMm < 3]).toEqual([true, true]);
    });
  });

  describe('several on one side', () => {
    test('a fourth nerve palsy takes from a third its intorsion in downgaze, and its hypotropia', () => {
      const patient = 'nerve3.R,nerve4.R';
      expect(held(patient, DOWN).R.intorsionDeg).toBeCloseTo(0);
      expect(held(patient).R.upDeg).toBeAbout(0);
      expect(held(patient).R.rightDeg).toBeGreaterThan(15);
    });

    test('a sixth takes its exotropia, and leaves the intorsion', () => {
      const patient = 'nerve3.R,nerve6.R';
      for (const step of [{}, RIGHT, LEFT]) expect(held(patient, step).R.rightDeg).toBeAbout(3, 3);
      expect(held(patient, DOWN).R.intorsionDeg).toBeGreaterThan(held(patient).R.intorsionDeg + 3);
    });

    test('with all three the eye is frozen near the middle, whatever is tried', () => {
      for (const step of [RIGHT, LEFT, UP, DOWN, { tiltDeg: 40 }, { drum: 'L' }, { distanceCm: 10 }]) {
        const { R } = held('nerve3.R,nerve4.R,nerve6.R', step);
        expect(Math.hypot(R.rightDeg, R.upDeg, R.intorsionDeg)).toBeLessThan(2.5);
      }
    });

    test("Horner's with a third nerve palsy leaves a pupil of middle size, fixed to light and dark", () => {
      const sizes = [{}, { room: 'dim' }, { torch: 'R' }].map(
        (step) => held('nerve3.R,sympathetic.R', step, 15).R.pupilMm,
      );
      expect(spreadOf(sizes)).toBeLessThan(0.01);
      expect(sizes[0]).toBeWithin(4, 5.5);
    });

    test("Horner's with a sixth nerve palsy shows both", () => {
      const pose = held('nerve6.R,sympathetic.R');
      expect([esoDeg(pose) > 15, pose.R.pupilMm < pose.L.pupilMm, pose.R.lidMm < 2.5]).toEqual([true, true, true]);
    });

    test.each(['nerve3', 'atropine'])('behind a pupil fixed by %s, an RAPD shows in the other eye', (site) => {
      expect(swingToRight(`${site}.R,opticNerve.R.0.5`)).toEqual({ R: expect.closeTo(0), L: expect.closeTo(0.75, 0) });
      expect(swingToRight(`${site}.R`).L).toBeAbout(0, 0.02);
    });

    test('an optic tract gives a small RAPD in the other eye, and an occipital lobe none', () => {
      expect(swingToRight('opticTract.L').R).toBeWithin(0.15, 0.5);
      expect(swingToRight('opticTract.R').R).toBeLessThan(-0.15);
      expect(swingToRight('occipital.L').R).toBeAbout(0, 0.02);
    });

    test("a sixth nerve with its side's MLF freezes one eye sideways, and spares the other", () => {
      const patient = 'nerve6.R,mlf.R';
      expect(held(patient, RIGHT).L.rightDeg).toBeAbout(25);
      expect(held(patient, RIGHT).R.rightDeg).toBeLessThan(0);
      expect(held(patient, LEFT).R.rightDeg).toBeAbout(held(patient).R.rightDeg);
    });

    test('nystagmus and the drum are weaker in a weak eye', () => {
      for (const [patient, step] of [
        ['nerve6.R', { drum: 'R' }],
        ['nerve6.R,vestibular.L', {}],
      ]) {
        const poses = watched(patient, step);
        expect(Math.abs(driftOf(poses, 'R'))).toBeLessThan(0.7 * Math.abs(driftOf(poses, 'L')));
      }
      expect(held('nerve6.R', { turnDeg: -25 }).R.rightDeg).toBeLessThan(0);
      expect(peakSpeed(jump('nerve6.R', {}, LEFT), 'R')).toBeGreaterThan(200);
    });
  });
});
