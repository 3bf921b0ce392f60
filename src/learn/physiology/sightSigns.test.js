// Each named disorder of the pupils and the fields, on either side.
import { OTHER_EYE } from '@/optics/eye';
import { examiner, valuesOf } from '@test/patient';

import { fieldLoss, seenAt } from './fields';
import { harmOf } from './lesions';
import { degreesApart, OUTWARD } from './pose';

const DIM = { room: 'dim' };
const sizes = ({ R, L }) => [R.pupilMm, L.pupilMm];

describe.each(['R', 'L'])('with the lesion on the %s', (side) => {
  const { held, lesionsFor, record, sample } = examiner(side);

  test.each([
    ['', [3, 3], [6, 6], [4, 4]],
    ['rapd', [3, 3], [6, 6], [4, 4]],
    ['blindEye', [3, 3], [6, 6], [4, 4]],
    ['horner', [2.5, 3], [5, 6], [3, 4]],
    ['adie', [5.5, 3], [5.5, 6], [3.5, 4]],
    ['argyllRobertson', [2, 2.5], [2, 2.5], [1.5, 1.5]],
    ['thirdNerve', [6.5, 3], [6.5, 6], [6.5, 4]],
    ['dilatingDrug', [8, 3], [8, 6], [8, 4]],
    ['physiologicalAnisocoria', [3.3, 3], [6.5, 6], [4.4, 4]],
  ])('"%s": the pupils are %j in bright light, %j in dim and %j at near', (id, ...wanted) => {
    const found = [{}, DIM, { ...DIM, distanceCm: 25 }].map((step) => sizes(held(id, step, 15)));
    found.flat().forEach((mm, index) => expect(mm).toBeAbout(wanted.flat()[index], 0.33));
  });

  /** How far each pupil has narrowed a second after a change in a dim room. */
  function narrowing(id, step) {
    const [before, after] = sample(
      id,
      [
        { atS: 0, ...DIM },
        { atS: 15, ...step },
      ],
      [15, 16.2],
    ).map(sizes);
    return [before[0] - after[0], before[1] - after[1]];
  }

  test('blind eye: lighting it moves neither pupil, and lighting the other moves both', () => {
    narrowing('blindEye', { torch: 'R' }).forEach((mm) => expect(mm).toBeAbout(0, 0.11));
    narrowing('blindEye', { torch: 'L' }).forEach((mm) => expect(mm).toBeGreaterThan(2.5));
  });

  test('Horner: brisk, with 2 mm of ptosis, a raised lower lid, and a lag in the dark', () => {
    const { R, L } = held('horner');
    expect(L.lidMm - R.lidMm).toBeAbout(2, 0.1);
    expect(R.lowerLidMm).toBeGreaterThan(L.lowerLidMm + 0.5);
    expect(narrowing('horner', { torch: 'R' })[0]).toBeGreaterThan(2);
    const gaps = (id) =>
      sample(id, [{ atS: 0, ...DIM }], [5, 15]).map((pose) => Math.abs(pose.L.pupilMm - pose.R.pupilMm));
    expect(gaps('horner')).toEqual([expect.closeTo(2, 0), expect.closeTo(1, 0)]);
    expect(gaps('physiologicalAnisocoria')[0]).toBeCloseTo(gaps('physiologicalAnisocoria')[1], 1);
  });

  test('Adie: poor to light and in sectors, and slow both to near and to let go', () => {
    expect(narrowing('adie', { torch: 'R' })[0]).toBeWithin(0.01, 0.3);
    const lit = held('adie', { torch: 'R' });
    expect([lit.R.sectorMm > 0.3, lit.L.sectorMm]).toEqual([true, 0]);
    const steps = [
      { atS: 0, ...DIM },
      { atS: 10, distanceCm: 25 },
      { atS: 25, distanceCm: 600 },
    ];
    const [far, soon, near, released, later] = sample('adie', steps, [10, 12, 25, 30, 45]);
    expect(soon.R.pupilMm).toBeGreaterThan((far.R.pupilMm + near.R.pupilMm) / 2);
    expect(soon.L.pupilMm).toBeAbout(near.L.pupilMm, 0.2);
    expect(released.R.pupilMm).toBeLessThan(later.R.pupilMm - 0.7);
  });

  test('Argyll Robertson: nothing to light, and brisk to near', () => {
    expect(narrowing('argyllRobertson', { torch: 'R' })).toEqual([0, 0]);
    expect(narrowing('argyllRobertson', { distanceCm: 25 })[1]).toBeGreaterThan(0.8);
  });

  test('a dilating drug leaves the lid and the movements alone', () => {
    expect(held('dilatingDrug', { rightDeg: -30, upDeg: 20 }).R).toEqual({
      ...held('', { rightDeg: -30, upDeg: 20 }).R,
      pupilMm: expect.closeTo(8, 1),
    });
  });

  describe('a swing to an eye with an afferent defect', () => {
    /** How much the pupils have widened at each moment after the swing, and after the swing back. */
    function swing(logUnits) {
      const severity = logUnits === Infinity ? 1 : logUnits / (1 + logUnits);
      const steps = [
        { atS: 0, ...DIM },
        { atS: 5, torch: 'L' },
        { atS: 8, torch: 'R' },
        { atS: 11, torch: 'L' },
      ];
      const mm = valuesOf(record(`opticNerve.R.${severity}`, steps, 8.2, 13), 'L', 'pupilMm');
      const at = (seconds) => mm[Math.round(seconds / 0.005)] - mm[0];
      return { least: Math.min(...mm.slice(0, 560)) - mm[0], early: at(0.3), late: at(2.8), back: at(4.8) - at(3), mm };
    }

    test('0.4 log units: they narrow weakly, and then widen', () => {
      expect(swing(0.4).least).toBeWithin(-0.4, -0.05);
      expect(swing(0.4).late).toBeGreaterThan(0.15);
    });

    test('0.7: they pause, and then widen', () => {
      expect(swing(0.7).early).toBeAbout(0, 0.05);
      expect(swing(0.7).late).toBeGreaterThan(0.4);
    });

    test.each([1.1, 2, Infinity])('%d: they widen at once and never narrow, until the swing back', (logUnits) => {
      const { early, late, back, mm } = swing(logUnits);
      expect([early > 0.08, late > 0.7, back < -0.7]).toEqual([true, true, true]);
      expect(mm.slice(5, 560).every((each, index) => each > mm[index + 4])).toBe(true);
    });
  });

  describe('drops', () => {
    const change = (id, drops) => {
      const [before, after] = sample(
        id,
        [
          { atS: 0, ...DIM },
          { atS: 20, drops },
        ],
        [20, 30],
      );
      return { R: after.R.pupilMm - before.R.pupilMm, L: after.L.pupilMm - before.L.pupilMm, after };
    };

    test("apraclonidine reverses Horner's anisocoria and lifts the lid", () => {
      const { L, after } = change('horner', 'apraclonidine');
      expect(L).toBeAbout(0, 0.1);
      expect(after.R.pupilMm).toBeGreaterThan(after.L.pupilMm + 0.5);
      expect(after.R.lidMm).toBeGreaterThanOrEqual(after.L.lidMm);
    });

    test.each(['adie', 'thirdNerve'])('pilocarpine 0.1%% narrows the pupil of %s, and barely the other', (id) => {
      expect(change(id, 'dilutePilocarpine').R).toBeLessThan(-2);
      expect(change(id, 'dilutePilocarpine').L).toBeAbout(0, 0.2);
    });

    test('pilocarpine 1% narrows all but a pupil that a drug has widened', () => {
      for (const id of ['', 'adie', 'thirdNerve', 'horner'])
        expect(change(id, 'pilocarpine').after.R.pupilMm).toBeLessThan(2);
      expect(change('dilatingDrug', 'pilocarpine').R).toBeAbout(0, 0.01);
    });
  });

  describe('on the Amsler chart', () => {
    /** Whether each place is lost. Places are given for the right, and mirrored with the lesion. */
    const lost = (id, eye, ...places) =>
      places.map(([right, upDeg]) => {
        const place = { rightDeg: OUTWARD[side] * right, upDeg };
        return fieldLoss(harmOf(lesionsFor(id)), eye === 'R' ? side : OTHER_EYE[side], place) > 0.5;
      });
    const CORNERS = [
      [-8, 8],
      [8, 8],
      [8, -8],
      [-8, -8],
    ];

    test('a central scotoma takes the dot and the lines near it, in one eye', () => {
      expect(lost('centralScotoma', 'R', [0, 0], [2, 1], [7, 0])).toEqual([true, true, false]);
      expect(lost('centralScotoma', 'L', [0, 0])).toEqual([false]);
    });

    test('an arcuate loss runs from the edge by the blind spot, over the dot, to the horizontal', () => {
      expect(lost('arcuate', 'R', [10, 3], [0, 7], [-7, 0.3], [-7, -0.3], [0, 0], [0, -7])).toEqual([
        true,
        true,
        true,
        false,
        false,
        false,
      ]);
    });

    test('an upper disc takes the lower half, with a level edge', () => {
      expect(lost('altitudinal', 'R', [-9, -0.2], [9, -0.2], [-9, 0.2], [9, 0.2])).toEqual([true, true, false, false]);
    });

    test.each(['occipital.R', 'opticTract.R'])('%s takes the left half of each eye', (lesion) => {
      for (const eye of ['R', 'L']) expect(lost(lesion, eye, ...CORNERS)).toEqual([true, false, false, true]);
    });

    test('a hemianopia is named for the half that is lost, and the chiasm takes the outer half of each eye', () => {
      expect(lost('hemianopia', 'L', ...CORNERS)).toEqual([false, true, true, false]);
      expect(lost('bitemporal', 'R', ...CORNERS)).toEqual([false, true, true, false]);
      expect(lost('bitemporal', 'L', ...CORNERS)).toEqual([true, false, false, true]);
    });

    test('metamorphopsia bends a patch of lines in one eye, and loses none', () => {
      const harm = harmOf(lesionsFor('metamorphopsia'));
      const bend = (eye, upDeg) =>
        Math.max(
          ...[-2, -1, 0, 1, 2].map((rightDeg) =>
            degreesApart(seenAt(harm, eye, { rightDeg, upDeg }), { rightDeg, upDeg }),
          ),
        );
      expect([bend(side, 1) > 0.4, bend(side, -9), bend(OTHER_EYE[side], 1)]).toEqual([true, 0, 0]);
      expect(lost('metamorphopsia', 'R', [2, 1])).toEqual([false]);
    });
  });
});
