import fc from 'fast-check';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { SIZES_MM } from '@/tools/gauge/layout';
import { SEEDED } from '@test/arbitraries';

import { lightAt } from '../demonstrations/light';
import { runTrial, secondsBetween } from '../physiology/trial';
import { beatQuestion, muscleQuestion, sizeQuestion } from './questions';
import { adviceOn, dwellsOf, isOver, lightChanges, withSwing } from './rhythm';

function series(generate, count = 400) {
  const generator = xoroshiro128plus(SEEDED.seed);
  const questions = [];
  while (questions.length < count) questions.push(generate(() => uniformFloat64(generator), questions.at(-1)));
  return questions;
}

test.each([sizeQuestion, beatQuestion, muscleQuestion])('%p never asks the same thing twice running', (generate) => {
  series(generate).forEach((question, i, all) => expect(question).not.toEqual(all[i - 1]));
});

test('the answer to a size is the one circle that is clearly nearest, from 2 to 8 mm', () => {
  const questions = series(sizeQuestion);
  for (const { pupilMm, answer } of questions) {
    expect(SIZES_MM.filter((mm) => Math.abs(mm - pupilMm) < 0.75)).toEqual([answer]);
  }
  expect(new Set(questions.map(({ answer }) => answer))).toEqual(new Set([2, 3, 4, 5, 6, 7, 8]));
});

test('the answer to a beat is the way that the drawn eyes move fastest', () => {
  const questions = series(beatQuestion, 60);
  for (const { stripes, speedDegS, answer } of questions) {
    const poses = runTrial([], [{ atS: 0, drum: stripes, drumDegS: speedDegS }], secondsBetween(0, 1, 0.01));
    const moves = poses
      .slice(1)
      .map(({ R }, i) => ({ x: R.rightDeg - poses[i].R.rightDeg, y: poses[i].R.upDeg - R.upDeg }));
    const { x, y } = moves.reduce((a, b) => (Math.hypot(a.x, a.y) > Math.hypot(b.x, b.y) ? a : b));
    expect(answer).toBe(Math.abs(x) > Math.abs(y) ? (x > 0 ? 'R' : 'L') : y > 0 ? 'D' : 'U');
  }
  expect(new Set(questions.map(({ answer }) => answer)).size).toBe(4);
});

test('the muscles are the textbook pairs, and each position is asked of both eyes', () => {
  const pairs = {};
  series(muscleQuestion).forEach(({ position, eye, answer }, i, all) => {
    if (i % 2 === 0) return;
    expect(position).toBe(all[i - 1].position);
    const pair = { [eye]: answer, [all[i - 1].eye]: all[i - 1].answer };
    expect(pair).toEqual((pairs[position.name] ??= pair));
  });
  expect(pairs).toEqual({
    right: { R: 'lateralRectus', L: 'medialRectus' },
    upRight: { R: 'superiorRectus', L: 'inferiorOblique' },
    downRight: { R: 'inferiorRectus', L: 'superiorOblique' },
    left: { R: 'medialRectus', L: 'lateralRectus' },
    upLeft: { R: 'inferiorOblique', L: 'superiorRectus' },
    downLeft: { R: 'superiorOblique', L: 'inferiorRectus' },
  });
});

/** A student who stays this long on each eye in turn. The light takes half a second to cross. */
function swing(first, staysS) {
  let atS = -0.5;
  return staysS.reduce((attempt, stayS) => withSwing(attempt, (atS += 0.5 + stayS)), { first, swingsS: [] });
}

test('each stay is timed from when the light lands, and put down to the eye that the drawing lit', () => {
  const stays = fc.array(fc.integer({ min: 2, max: 80 }), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(fc.constantFrom('R', 'L'), stays, (first, tenths) => {
      const staysS = tenths.map((tenth) => tenth / 10);
      const attempt = swing(first, staysS);
      const light = lightChanges(attempt);
      const dwells = dwellsOf(attempt);
      expect(dwells.map(({ seconds }) => seconds)).toEqual(staysS);
      expect(dwells.map(({ eye }) => eye)).toEqual(attempt.swingsS.map((atS) => lightAt(light, atS - 0.1).eye));
      expect(lightAt(light, attempt.swingsS[5] + 0.1).eye).toBeNull();
    }),
    SEEDED,
  );
});

test.each([
  ['R', [2.5, 3.5, 3, 3, 3.2, 2.8], 'steady'],
  ['R', [2, 2, 2.4, 2, 3, 3], 'rushed'],
  ['R', [4, 4, 3.6, 4, 3, 3], 'slow'],
  ['R', [4, 3, 4, 3, 4, 3], 'favoursRight'],
  ['L', [4, 3, 4, 3, 4, 3], 'favoursLeft'],
])('from the %s eye, stays of %j s are "%s"', (first, staysS, advice) => {
  expect(adviceOn(dwellsOf(swing(first, staysS)))).toBe(advice);
});

test('a double tap, and a tap after the end, do not count', () => {
  const begun = swing('L', [3]);
  expect(withSwing(begun, 3.2)).toBe(begun);
  const over = swing('L', [3, 3, 3, 3, 3, 3]);
  expect([isOver(begun), isOver(over)]).toEqual([false, true]);
  expect(withSwing(over, 60)).toBe(over);
});
