import { OTHER_EYE } from '@/optics/eye';
import {
  CONDITION_GROUPS,
  CONDITION_IDS,
  conditionOf,
  CONDITIONS,
  GRADES,
  hasGrades,
  lesionsOf,
  tellingTest,
} from './conditions';
import { findingsOf } from './findings';
import { TESTS } from './tellingTests';

const named = (findings) => findings.map(({ sign, eye }) => `${sign} ${eye}`);

/** What each condition's telling test must bring out, when it is on the right and mild. */
const TELLING = {
  thirdNerve: ['ptosis R', 'turnedOut R', 'largerPupil R'],
  fourthNerve: ['turnedUp R', 'extorted R'],
  sixthNerve: ['turnedIn R'],
  ino: ['slowSaccade R'],
  horner: ['ptosis R', 'largerPupil L', 'dilationLag R'],
  rapd: ['afferentDefect R'],
  adie: ['largerPupil R', 'largerPupil L'],
  esotropia: ['turnedIn R', 'movesOut R'],
  thyroid: ['limitedUp R', 'lidRetracted R'],
  pupilSparingThird: ['ptosis R', 'turnedOut R'],
  cavernousSinus: ['ptosis R', 'turnedOut R', 'turnedIn R'],
  myasthenia: ['ptosis R'],
  floorFracture: ['turnedDown R', 'globeBack R'],
  brown: ['limitedUp R'],
  duane: ['turnedIn R', 'globeBack R'],
  exotropia: ['turnedOut R', 'movesIn R'],
  esophoria: ['movesOut R', 'movesOut L'],
  exophoria: ['movesIn R', 'movesIn L'],
  convergenceInsufficiency: ['turnedOut R'],
  gazePalsy: ['gazeShort both'],
  bilateralIno: ['slowSaccade R', 'slowSaccade L'],
  oneAndAHalf: ['gazeShort both', 'slowSaccade R', 'beatsL L'],
  medullarySkew: ['turnedDown R', 'extorted R', 'intorted L'],
  midbrainSkew: ['turnedUp R', 'intorted R', 'extorted L'],
  dorsalMidbrain: ['lidRetracted both', 'gazeShort both', 'globeBack both'],
  supranuclearPalsy: ['squareWave both', 'slowSaccade both'],
  gazeEvoked: ['beatsR both', 'beatsL both'],
  downbeat: ['beatsD both'],
  vestibular: ['beatsL both'],
  infantile: ['beatsL both', 'beatsR both'],
  hypermetria: ['overshoot both'],
  slowHorizontal: ['slowSaccade both'],
  slowVertical: ['slowSaccade both'],
  saccadicPursuit: ['steps both'],
  squareWaves: ['squareWave both'],
  parietal: ['weakDrum both'],
  blindEye: ['afferentDefect R'],
  argyllRobertson: ['noLightReaction both', 'nearReaction both'],
  dilatingDrug: ['largerPupil R'],
  physiologicalAnisocoria: ['largerPupil R'],
};

test.each(CONDITION_IDS.filter((id) => CONDITIONS[id].test !== 'amsler'))(
  'the telling test of a mild %s finds it',
  (id) => {
    const found = named(findingsOf(lesionsOf(id, 'R', 'mild'), tellingTest(id, 'R')));
    expect(found).toEqual(expect.arrayContaining(TELLING[id]));
  },
);

test.each(Object.keys(CONDITION_GROUPS.common))('a complete %s on the left gives the mirror of the right', (id) => {
  const [right, left] = ['R', 'L'].map((side) => findingsOf(lesionsOf(id, side, 'complete'), tellingTest(id, side)));
  const mirror = ({ sign, eye, size }) => ({
    sign: sign.replace(/[RL]$/, (way) => OTHER_EYE[way]),
    eye: OTHER_EYE[eye] ?? eye,
    size,
  });
  expect(new Set(left.map(mirror))).toEqual(new Set(right));
});

test.each(Object.keys(TESTS))('%s finds nothing but normal responses in a healthy patient', (id) => {
  const normal = id === 'drum' ? ['beatsR both', 'beatsL both'] : ['lightReaction both', 'nearReaction both'];
  expect(normal).toEqual(expect.arrayContaining(named(findingsOf([], TESTS[id]))));
});

test('no two choices have the same lesions, so each is known again from them', () => {
  for (const id of CONDITION_IDS) {
    for (const side of CONDITIONS[id].symmetric ? ['R'] : ['R', 'L']) {
      const grade = hasGrades(id) ? GRADES[id.length % 3] : 'complete';
      expect(conditionOf(lesionsOf(id, side, grade).reverse())).toEqual({ id, side, grade });
    }
  }
  expect(conditionOf([{ site: 'nerve6', side: 'R', severity: 0.9 }])).toBeNull();
});

test('healthy pupils that are lit before they have widened are not called fixed', () => {
  const steps = [
    { atS: 3, room: 'dim' },
    { atS: 3.1, torch: 'R' },
  ];
  expect(named(findingsOf([], { steps, durationS: 6 }))).not.toContain('noLightReaction both');
});
