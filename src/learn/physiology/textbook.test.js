// More statements, written from textbooks by a reader who had not seen the model. They must follow from its parts.
import { driftOf, esoDeg, examiner, hyperDeg, peakSpeed, valuesOf } from '@test/patient';

const [RIGHT, LEFT, UP, DOWN] = [{ rightDeg: 25 }, { rightDeg: -25 }, { upDeg: 20 }, { upDeg: -20 }];
const [WEAK_EYE_FIXES, SOUND_EYE_FIXES] = [{ cover: 'L' }, { cover: 'R' }];
const NEAR = { distanceCm: 20 };

const onBothSides = (site, severity = 1) => `${site}.R.${severity},${site}.L.${severity}`;

describe.each(['R', 'L'])('with the first lesion on the %s', (side) => {
  const { held, watched } = examiner(side);
  const eso = (patient, ...steps) => esoDeg(held(patient, Object.assign({}, ...steps)));
  const hyper = (patient, ...steps) => hyperDeg(held(patient, Object.assign({}, ...steps)));
  const litInDark = (patient, torch) => held(patient, { room: 'dim', torch }, 4);

  describe('single muscles', () => {
    test.each([
      ['superiorRectus', -1, RIGHT, 30],
      ['inferiorRectus', 1, RIGHT, -30],
      ['inferiorOblique', -1, LEFT, -30],
    ])("a weak %s takes Parks' three steps", (muscle, sign, worseGaze, worseTiltDeg) => {
      const size = (step) => sign * hyper(`${muscle}.R.0.7`, SOUND_EYE_FIXES, step);
      expect(size({})).toBeGreaterThan(1);
      expect(size(worseGaze)).toBeGreaterThan(size({ rightDeg: -worseGaze.rightDeg }) + 1);
      expect(size({ tiltDeg: worseTiltDeg })).toBeGreaterThan(size({ tiltDeg: -worseTiltDeg }) + 0.5);
    });

    test.each([
      ['superiorRectus', 'V'],
      ['inferiorRectus', 'A'],
      ['inferiorOblique', 'A'],
    ])('a weak %s on both sides gives the %s pattern', (muscle, pattern) => {
      const narrowingDown = eso(onBothSides(muscle), DOWN) - eso(onBothSides(muscle), UP);
      expect(pattern === 'V' ? narrowingDown : -narrowingDown).toBeGreaterThan(2);
    });

    test('without both elevators an eye is low in all of upgaze', () => {
      for (const gaze of [RIGHT, {}, LEFT])
        expect(hyper('superiorRectus.R,inferiorOblique.R', UP, gaze)).toBeLessThan(-12);
    });

    test('a weak medial rectus cannot converge, unlike one without its MLF', () => {
      expect(held('medialRectus.R', NEAR).R.rightDeg).toBeGreaterThan(0);
      expect(held('mlf.R', NEAR).R.rightDeg).toBeLessThan(-7);
    });

    test('a tight inferior rectus holds the eye down most in abduction, and extorts it', () => {
      const patient = 'tightInferiorRectus.R.0.7';
      expect(hyper(patient, UP, RIGHT)).toBeLessThan(hyper(patient, UP, LEFT) - 2);
      expect(held(patient, UP).R.intorsionDeg).toBeLessThan(-2);
      expect(eso(onBothSides('tightInferiorRectus'), UP)).toBeGreaterThan(2);
    });
  });

  describe('partial palsies', () => {
    test('a third is more exotropic in gaze away, low in upgaze and high in downgaze', () => {
      const patient = 'nerve3.R.0.5';
      expect(eso(patient, LEFT)).toBeLessThan(eso(patient, RIGHT) - 4);
      expect(hyper(patient, UP)).toBeLessThan(-2);
      expect(hyper(patient, DOWN)).toBeGreaterThan(1);
    });

    test('its upper division lowers eye and lid, and its lower one turns the eye out and intorts it', () => {
      const upper = held('superiorRectus.R,levator.R', { ...RIGHT, ...UP });
      expect([hyperDeg(upper) < -10, upper.R.lidMm < -2]).toEqual([true, true]);
      const lower = held('inferiorRectus.R,inferiorOblique.R,medialRectus.R');
      expect([esoDeg(lower) < -8, lower.R.intorsionDeg > 5, lower.R.lidMm > 3.5]).toEqual([true, true, true]);
    });

    test('a milder fourth on the other side is masked ahead, and shows down and towards the worse side', () => {
      const patient = 'nerve4.R,nerve4.L.0.5';
      expect(hyper(patient)).toBeGreaterThan(1);
      expect(hyper(patient, { rightDeg: 30, upDeg: -25 })).toBeLessThan(-0.5);
    });

    test('a sixth is worse at a distance, and of two unequal ones the milder fixes', () => {
      const far = eso('nerve6.R.0.5', SOUND_EYE_FIXES);
      expect(eso('nerve6.R.0.5', SOUND_EYE_FIXES, { distanceCm: 33 })).toBeLessThan(far - 0.5);
      expect(held('nerve6.R.0.4,nerve6.L.0.9').R.rightDeg).toBeAbout(0, 1.5);
    });

    test('a gaze palsy stays conjugate', () => {
      const { R, L } = held('nucleus6.R.0.5', { rightDeg: 35 });
      expect(R.rightDeg).toBeWithin(5, 30);
      expect(L.rightDeg).toBeAbout(R.rightDeg, 2);
    });
  });

  describe('fixing with the weak eye', () => {
    test('a third nerve palsy throws the other eye out and up', () => {
      const { L } = held('nerve3.R', WEAK_EYE_FIXES);
      expect([L.rightDeg < -25, L.upDeg > 5]).toEqual([true, true]);
    });

    test('an eye without its MLF makes the other abduct too far', () => {
      const abduction = (cover) => -held('mlf.R.0.6', { rightDeg: -20, ...cover }).L.rightDeg;
      expect(abduction(WEAK_EYE_FIXES)).toBeGreaterThan(abduction(SOUND_EYE_FIXES) + 3);
    });

    test('an eye that is only shut sends the other nowhere', () => {
      const { L } = held('levator.R', WEAK_EYE_FIXES);
      expect(Math.hypot(L.rightDeg, L.upDeg)).toBeLessThan(1);
    });

    test.each(['opticNerve.L.0.7', 'nerve3.L'])('a sixth nerve palsy fixes when the other eye has %s', (other) => {
      expect(held(`nerve6.R.0.5,${other}`).R.rightDeg).toBeAbout(0, 2);
    });
  });

  describe('nystagmus and the drum', () => {
    test('of two unequal ears, the eyes drift to the worse, and faster if they are blind', () => {
      const ears = 'vestibular.R,vestibular.L.0.5';
      const seeing = driftOf(watched(ears), 'L');
      expect(seeing).toBeGreaterThan(2);
      expect(driftOf(watched(`${ears},${onBothSides('opticNerve')}`), 'L')).toBeGreaterThan(1.3 * seeing);
    });

    test('a gaze palsy has no quick phases to its side, so the stripes carry the eyes away', () => {
      expect(Math.max(...valuesOf(watched('nucleus6.R', { drum: 'L' }), 'R'))).toBeLessThan(-5);
      expect(driftOf(watched(onBothSides('nucleus6'), { drum: 'U' }), 'R', 'upDeg')).toBeGreaterThan(10);
    });

    test('an eye without its MLF has the weaker quick phases towards the nose', () => {
      const poses = watched('mlf.R.0.7', { drum: 'R' });
      expect(peakSpeed(poses, 'R')).toBeLessThan(0.75 * peakSpeed(poses, 'L'));
    });

    test.each(['', 'opticTract.R', 'occipital.L', 'chiasm.R'])('one open eye drives both, with "%s"', (patient) => {
      expect(driftOf(watched(patient, { drum: 'R', cover: 'L' }), 'L')).toBeGreaterThan(10);
    });

    test.each(['opticNerve.R', onBothSides('opticTract'), onBothSides('occipital'), 'chiasm.R,opticTract.R'])(
      'an eye that %s has blinded drives neither',
      (patient) => expect(driftOf(watched(patient, { drum: 'R', cover: 'L' }), 'L')).toBeAbout(0, 0.1),
    );
  });

  describe('pupils', () => {
    test('blindness from both tracts fixes them, and from both occipital lobes does not', () => {
      expect(litInDark(onBothSides('opticTract'), 'R').R.pupilMm).toBeGreaterThan(5.5);
      expect(litInDark(onBothSides('occipital'), 'R').R.pupilMm).toBeLessThan(3.6);
    });

    test('covering the only eye that sees widens both', () => {
      const { R, L } = held('opticNerve.R', { cover: 'L' }, 4);
      expect(Math.min(R.pupilMm, L.pupilMm)).toBeGreaterThan(5);
    });

    test("with a third nerve palsy and the other eye blind, only the blind eye's pupil reacts", () => {
      const patient = 'nerve3.R,opticNerve.L';
      const [palsiedLit, blindLit] = ['R', 'L'].map((eye) => litInDark(patient, eye));
      expect(palsiedLit.L.pupilMm).toBeLessThan(blindLit.L.pupilMm - 1.5);
      expect(palsiedLit.R.pupilMm).toBeGreaterThan(6);
    });

    test('two tonic pupils ignore light and narrow to near', () => {
      const patient = onBothSides('ciliaryGanglion');
      expect(held(patient, { torch: 'R' }).R.pupilMm).toBeGreaterThan(5);
      expect(held(patient, NEAR, 12).R.pupilMm).toBeLessThan(4);
    });
  });
});
