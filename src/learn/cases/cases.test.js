import { DEGREE } from '@/optics/angles';
import { EYES } from '@/optics/eye';

import { FACE_IDS } from '../face/faces';
import { ARM_MM } from '../face/globe';
import { framing } from '../face/paintFace';
import { createExaminer, H_PATTERN } from '../patient/examiner';
import { CONDITION_IDS, CONDITIONS, lesionsOf, tellingTest } from '../physiology/conditions';
import { fieldSigns } from '../physiology/fieldFindings';
import { fieldLoss, seenAt } from '../physiology/fields';
import { findingsIn, HISTORY_HZ, HISTORY_S } from '../physiology/findings';
import { scripted } from '../physiology/inputs';
import { harmOf, writeLesions } from '../physiology/lesions';
import { advance, createPatient } from '../physiology/patient';
import { degreesApart } from '../physiology/pose';
import { TESTS } from '../physiology/tellingTests';
import { secondsBetween } from '../physiology/trial';
import { CLUES, cluesOf, PRESENTATIONS, TOPIC_IDS } from './differentials';
import { deedsIn, notDone, watch } from './examined';
import { hasSide, mark } from './marking';
import { casesOf, gradesOf, LEVELS, newSeed, readRound, retryOf, writeRound } from './round';

// Only the face's measurements are read.
jest.mock('@shopify/react-native-skia', () => ({}));

const ROUNDS = Array.from({ length: 1000 }, (_, seed) =>
  casesOf({ seed, topic: TOPIC_IDS[seed % TOPIC_IDS.length], level: LEVELS[seed % LEVELS.length] }),
);
const CASES = ROUNDS.flat();

describe('the cases of 1,000 seeds', () => {
  const { pxPerMm } = framing({ widthPx: 360, heightPx: 300 });
  /** The dialog's chart on a 360 × 640 screen spans 21° with 179 px. */
  const CHART_PX_PER_DEG = 8.5;
  /** A movement to and fro is seen at a smaller size than a difference that stays still. */
  const LEAST_PX = { still: 1.5, beating: 1.2 };
  const CHART = secondsBetween(-9.75, 9.75, 0.5).flatMap((rightDeg, _, all) =>
    all.map((upDeg) => ({ rightDeg, upDeg })),
  );

  /** Yields each step of a test: both eyes at each moment, and what a screen reader is told. */
  function* undergo(lesions, { steps, durationS }) {
    const [patient, inputsAt, poses, firstSizes] = [createPatient(lesions), scripted(steps), [], {}];
    for (const endS of [...steps.slice(1).map(({ atS }) => atS), durationS]) {
      const [eyes, words] = [[], {}];
      while (poses.length < endS * HISTORY_HZ) {
        const pose = advance(patient, inputsAt, poses.length / HISTORY_HZ);
        poses.push(pose);
        eyes.push(pose.R, pose.L);
        if (poses.length < HISTORY_HZ || poses.length % (HISTORY_HZ / 2) > 0) continue;
        for (const { sign, eye, size = 0 } of findingsIn(poses.slice(-HISTORY_S * HISTORY_HZ))) {
          // Following the drum is no nystagmus. A size alone tells nothing, since grades differ, but its change does.
          if (!pose.inputs.drum || !sign.startsWith('beats')) {
            words[`${sign} ${eye}`] = Math.sign(size - (firstSizes[sign] ??= size));
          }
        }
      }
      yield {
        eyes,
        heard: Object.entries(words)
          .map((entry) => entry.join(' '))
          .sort(),
      };
    }
  }

  function* readCharts(lesions) {
    const heard = EYES.flatMap((eye) => fieldSigns(lesions, eye).map((sign) => `${sign} ${eye}`));
    yield { heard, harm: harmOf(lesions) };
  }

  const trials = new Map();
  /** One patient under the telling test of `id` on the right. Each step is run once, and only if it is asked for. */
  function examine(lesions, id) {
    const key = `${writeLesions(lesions)} ${CONDITIONS[id].test}`;
    if (!trials.has(key)) {
      const [test, ofFields, done] = [tellingTest(id, 'R'), CONDITIONS[id].test === 'amsler', []];
      const run = ofFields ? readCharts(lesions) : undergo(lesions, test);
      const stepAt = (index) => {
        while (done.length <= index) done.push(run.next().value);
        return done[index];
      };
      const some = (holds) => (ofFields ? [0] : [...test.steps.keys()]).some((index) => holds(stepAt(index), index));
      trials.set(key, { stepAt, some });
    }
    return trials.get(key);
  }

  const MM_APART = {
    gaze: (a, b) => ARM_MM * DEGREE * degreesApart(a, b),
    lids: (a, b) => Math.max(Math.abs(a.lidMm - b.lidMm), Math.abs(a.lowerLidMm - b.lowerLidMm)),
    pupil: (a, b) => Math.abs(a.pupilMm - b.pupilMm),
  };
  const partOf = (clue) =>
    /ptosis|lidRetracted|globeBack/.test(clue)
      ? 'lids'
      : /unequal|Light|afferent|dilation/.test(clue)
        ? 'pupil'
        : 'gaze';

  /** The most by which two patients look different. On a chart, it is a line's bend or the width of what has gone. */
  function pxApart(a, b, parts = Object.keys(MM_APART)) {
    if (a.eyes) {
      const largest = (part) => Math.max(...a.eyes.map((eye, index) => MM_APART[part](eye, b.eyes[index])));
      return pxPerMm * Math.max(...parts.map(largest));
    }
    const degrees = EYES.flatMap((eye) => [
      0.5 *
        Math.sqrt(CHART.filter((at) => Math.abs(fieldLoss(a.harm, eye, at) - fieldLoss(b.harm, eye, at)) > 0.5).length),
      ...CHART.map((at) => degreesApart(seenAt(a.harm, eye, at), seenAt(b.harm, eye, at))),
    ]);
    return CHART_PX_PER_DEG * Math.max(...degrees);
  }

  const shows = (trial, clue) =>
    trial.some(({ heard }) => heard.some((words) => CLUES[clue].includes(words.split(' ')[0])));
  const looksOther = (a, b, px, parts) => a.some((step, index) => pxApart(step, b.stepAt(index), parts) >= px);
  const soundsOther = (a, b) => a.some(({ heard }, index) => heard.join() !== b.stepAt(index).heard.join());
  const sidesOf = (id) => (CONDITIONS[id].symmetric ? ['R'] : EYES);
  const leastPx = (id) => LEAST_PX[/Beat|beats/.test(PRESENTATIONS[id].shows[0]) ? 'beating' : 'still'];

  // Each distinct patient is examined once, on the right: the model's own tests prove the left its mirror image.
  test.each(CONDITION_IDS)('%s can be seen, heard and told from its alternatives', (id) => {
    const cases = CASES.filter(({ truth }) => truth?.id === id);
    const rivals = [...new Set(cases.flatMap(({ among }) => among))];
    const offered = new Set(cases.flatMap(({ among }) => cluesOf(among)));
    const { shows: telling, may = [] } = PRESENTATIONS[id];
    const faults = [];
    const grades = new Set(cases.map(({ truth }) => truth.grade));
    expect(grades).toEqual(new Set(gradesOf(id)));

    for (const grade of grades) {
      const seen = examine(lesionsOf(id, 'R', grade), id);
      for (const clue of telling) {
        if (!looksOther(seen, examine([], id), leastPx(id), [partOf(clue)]))
          faults.push(`${grade}: ${clue} is too small`);
        if (!shows(seen, clue)) faults.push(`${grade}: ${clue} is not heard`);
      }
      for (const rival of rivals) {
        for (const side of sidesOf(rival)) {
          if (rival === id && (side === 'R' || !hasSide(id))) continue;
          for (const otherGrade of gradesOf(rival)) {
            const other = examine(lesionsOf(rival, side, otherGrade), id);
            const name = `${otherGrade} ${rival} ${side}`;
            if (!looksOther(seen, other, leastPx(id))) faults.push(`${grade}: looks like ${name}`);
            if (!soundsOther(seen, other)) faults.push(`${grade}: sounds like ${name}`);
          }
        }
      }
    }
    // Even at its worst, it shows nothing that the marking calls absent, in the test for any alternative.
    for (const clue of [...offered].filter((each) => !telling.includes(each) && !may.includes(each))) {
      const tests = rivals.filter((rival) => shows(examine(lesionsOf(id, 'R', 'complete'), rival), clue));
      if (tests.length > 0) faults.push(`${clue} shows in the tests for ${tests}`);
    }
    expect(faults).toEqual([]);
  });

  test('a healthy patient shows none of the findings', () => {
    expect(Object.keys(CLUES).filter((clue) => CONDITION_IDS.some((id) => shows(examine([], id), clue)))).toEqual([]);
  });

  test('a round is ten patients of any face and side, some healthy, each among their choices', () => {
    expect(new Set(ROUNDS.map((cases) => cases.length))).toEqual(new Set([10]));
    expect(new Set(ROUNDS.map((cases) => cases.filter(({ truth }) => !truth).length))).toEqual(new Set([0, 1, 2]));
    expect(new Set(CASES.map(({ face }) => face))).toEqual(new Set(FACE_IDS));
    expect(CASES.filter(({ face, among }) => face === 'black' && among.includes('horner'))).toEqual([]);
    const ill = CASES.filter(({ truth }) => truth);
    expect(ill.filter(({ truth, among }) => !among.includes(truth.id))).toEqual([]);
    expect(ill.filter(({ truth }) => truth.side === 'R').length / ill.length).toBeCloseTo(0.5, 1);
    // Guessing by the place in the list gains nothing much.
    for (const place of [0, 1, 2, 3]) {
      expect(ill.filter(({ truth, among }) => among[place] === truth.id).length / ill.length).toBeLessThan(0.33);
    }
  });
});

test('a link that was shared gives the same patients in every version', () => {
  const names = casesOf(readRound({ seed: '7' })).map(({ truth }) => (truth ? `${truth.id} ${truth.side}` : 'healthy'));
  expect(names.join(', ')).toMatchInlineSnapshot(
    `"healthy, sixthNerve L, thyroid L, bitemporal R, rapd L, ino R, esotropia R, adie L, horner L, hemianopia L"`,
  );
});

test('a link is read back whole, in any capitals, and names what it cannot read', () => {
  const round = { seed: 4821, topic: 'pupils', level: 'subtle' };
  expect(readRound(writeRound(round))).toEqual({ ...round, refused: [] });
  expect(readRound({ seed: '4821', topic: 'Pupils', level: 'SUBTLE' })).toEqual({ ...round, refused: [] });
  expect(writeRound(readRound({ seed: '0' }))).toEqual({ seed: '0' });
  expect(readRound({ seed: '1e3', topic: 'ears' })).toMatchObject({ seed: null, refused: ['seed=1e3', 'topic=ears'] });
});

test.each([0, 0.5, 0.99999])('a new seed has four digits and is not the last, when chance gives %d', (chance) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(chance);
  for (const last of [1000, 5500, 9999]) expect(String(newSeed(last))).toMatch(new RegExp(`^(?!${last})\\d{4}$`));
  random.mockRestore();
});

test('a retry has the missed conditions, with other faces', () => {
  const misses = ROUNDS[0].filter(({ truth }) => truth).slice(0, 5);
  const again = retryOf(misses, 3);
  expect(again).toHaveLength(5);
  for (const { truth, face } of misses) expect(again.find((each) => each.truth.id === truth.id).face).not.toBe(face);
});

describe('the tests that were needed', () => {
  test.each(Object.keys(TESTS))('%s is missed by doing nothing, and not by following it', (id) => {
    const test = TESTS[id];
    expect(notDone(test, [])).toEqual(id === 'lookAhead' ? [] : test.techniques);
    expect(notDone(test, ['amsler', ...deedsIn(test.steps, test.durationS)])).toEqual([]);
  });

  test('an H counts only as far as it got, and is no test of saccades', () => {
    const examiner = createExaminer();
    const done = watch(examiner);
    examiner.glide(H_PATTERN);
    examiner.clock.set(0, 2);
    examiner.take('torch');
    expect(notDone(TESTS.sideways, done())).toEqual(['gaze']);
    examiner.clock.set(0, 30);
    expect([TESTS.sideways, TESTS.pursuit, TESTS.sidewaysSaccades].map((test) => notDone(test, done()))).toEqual([
      [],
      [],
      ['saccades'],
    ]);
  });

  test('a swing needs both eyes, and upgaze must be held', () => {
    const examiner = createExaminer();
    const done = watch(examiner);
    examiner.act({ torch: 'R' });
    examiner.moveTarget({ rightDeg: 0, upDeg: 25 }, false);
    examiner.clock.set(0, 5);
    const left = () => [TESTS.swing, TESTS.heldUpgaze].flatMap((test) => notDone(test, done()));
    expect(left()).toEqual(['torch', 'heldUpgaze']);
    examiner.act({ torch: 'L' });
    examiner.clock.set(0, 16);
    expect(left()).toEqual([]);
  });
});

describe('marking', () => {
  const among = ['horner', 'adie', 'dilatingDrug', 'physiologicalAnisocoria'];
  const answer = { clues: [], id: null, side: null, done: [] };
  const of = (id) => ({ truth: id && { id, side: 'L', grade: 'complete' }, among });

  test('the side must be right, where there is one to name', () => {
    const correct = (id, side) => mark(of(id), { ...answer, id, side }).correct;
    expect([correct('adie', 'L'), correct('adie', 'R')]).toEqual([true, false]);
    expect([correct('physiologicalAnisocoria', null), correct(null, null)]).toEqual([true, true]);
    expect(mark(of('adie'), answer).correct).toBe(false);
  });

  test('a finding that only some grades show is neither right nor wrong', () => {
    const marks = mark(of('adie'), { ...answer, clues: ['ptosis', 'noLightReaction'] });
    expect(marks).toMatchObject({ found: [], missed: ['unequal'], absent: ['ptosis'], notDone: ['torch', 'near'] });
  });

  test('a healthy patient needs the test of every alternative, and undergoes that of the one named', () => {
    const marks = mark(of(null), { ...answer, id: 'adie', side: 'L', done: ['room', 'near', 'torch R', 'torch L'] });
    expect(marks).toMatchObject({ correct: false, notDone: ['drops'], test: tellingTest('adie', 'L') });
  });
});
