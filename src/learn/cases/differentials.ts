// What a case can be, and what it is told apart from. cases.test.js holds all of it to the model.
import type { ConditionId, Grade } from '../physiology/conditions';
import type { Sign } from '../physiology/history';

/** The findings that a student can state, each with the model's signs that count as it. */
export const CLUES = {
  ptosis: ['ptosis', 'lidShut'],
  lidRetracted: ['lidRetracted'],
  globeBack: ['globeBack'],
  turnedIn: ['turnedIn'],
  turnedOut: ['turnedOut'],
  higher: ['turnedUp', 'turnedDown'],
  refixation: ['movesIn', 'movesOut', 'movesUp', 'movesDown'],
  limitedIn: ['limitedIn'],
  limitedOut: ['limitedOut'],
  limitedUp: ['limitedUp'],
  gazeShort: ['gazeShort'],
  slowSaccade: ['slowSaccade'],
  overshoot: ['overshoot'],
  steps: ['steps'],
  squareWave: ['squareWave'],
  sidewaysBeat: ['beatsR', 'beatsL'],
  beatsD: ['beatsD'],
  weakDrum: ['weakDrum'],
  unequal: ['largerPupil'],
  noLightReaction: ['noLightReaction'],
  afferentDefect: ['afferentDefect'],
  dilationLag: ['dilationLag'],
  centreMissing: ['centreMissing'],
  wavyLines: ['wavyLines'],
  arcMissing: ['arcMissing'],
  lowerHalfMissing: ['lowerHalfMissing'],
  sideMissing: ['rightHalfMissing', 'leftHalfMissing'],
} satisfies Record<string, Sign[]>;

export type Clue = keyof typeof CLUES;

interface Presentation {
  /** What its telling test brings out, and a student must find. */
  shows: Clue[];
  /** What only some grades or tests show, or an examiner may fairly call so. It is marked neither right nor wrong. */
  may?: Clue[];
  /** The mildest grade that is large enough to see on a phone. */
  from?: Grade;
  /** The model gives it a side that no examiner would name. */
  sideless?: true;
}

const WEAK: Clue[] = ['refixation', 'slowSaccade', 'gazeShort'];
const THIRD: Clue[] = [...WEAK, 'higher', 'limitedIn', 'limitedUp', 'lidRetracted'];
const INO: Clue[] = ['refixation', 'gazeShort', 'turnedOut', 'limitedIn', 'sidewaysBeat'];
const TETHERED: Clue[] = ['refixation', 'gazeShort', 'turnedIn', 'turnedOut'];

export const PRESENTATIONS: Record<ConditionId, Presentation> = {
  thirdNerve: { shows: ['ptosis', 'turnedOut', 'unequal'], may: [...THIRD, 'noLightReaction'] },
  pupilSparingThird: { shows: ['ptosis', 'turnedOut'], may: THIRD },
  cavernousSinus: {
    shows: ['ptosis', 'limitedIn', 'limitedOut', 'unequal'],
    may: [...THIRD, 'turnedOut'],
    from: 'moderate',
  },
  myasthenia: { shows: ['ptosis'], may: ['turnedOut', 'limitedIn'] },
  fourthNerve: { shows: ['higher'], may: [...WEAK, 'turnedIn'] },
  sixthNerve: { shows: ['turnedIn'], may: [...WEAK, 'limitedOut'] },
  duane: { shows: ['turnedIn', 'globeBack'], may: [...WEAK, 'limitedOut'] },
  thyroid: { shows: ['lidRetracted', 'limitedUp'], may: [...TETHERED, 'higher'] },
  floorFracture: { shows: ['higher', 'limitedUp'], may: [...TETHERED, 'globeBack', 'ptosis'], from: 'moderate' },
  brown: { shows: ['higher', 'limitedUp'], may: [...TETHERED, 'lidRetracted'] },

  esotropia: { shows: ['turnedIn', 'refixation'] },
  exotropia: { shows: ['turnedOut', 'refixation'] },
  esophoria: { shows: ['refixation'], may: ['turnedIn'] },
  exophoria: { shows: ['refixation'], may: ['turnedOut'] },
  convergenceInsufficiency: { shows: ['turnedOut'], may: ['refixation'] },

  ino: { shows: ['slowSaccade'], may: INO },
  bilateralIno: { shows: ['slowSaccade'], may: INO },
  gazePalsy: { shows: ['gazeShort', 'slowSaccade'], may: ['sidewaysBeat'] },
  oneAndAHalf: { shows: ['gazeShort', 'sidewaysBeat'], may: [...INO, 'slowSaccade'] },
  medullarySkew: { shows: ['higher'], from: 'moderate' },
  midbrainSkew: { shows: ['higher'], from: 'moderate' },
  dorsalMidbrain: {
    shows: ['lidRetracted', 'gazeShort', 'noLightReaction'],
    may: ['limitedUp', 'slowSaccade'],
    from: 'moderate',
  },
  supranuclearPalsy: { shows: ['gazeShort', 'squareWave'], may: ['limitedUp', 'slowSaccade'], from: 'moderate' },

  gazeEvoked: { shows: ['sidewaysBeat'], may: ['steps'], from: 'complete' },
  downbeat: { shows: ['beatsD'], may: ['sidewaysBeat'], from: 'complete' },
  vestibular: { shows: ['sidewaysBeat'], from: 'moderate' },
  infantile: { shows: ['sidewaysBeat'], sideless: true },
  hypermetria: { shows: ['overshoot'] },
  slowHorizontal: { shows: ['slowSaccade'] },
  slowVertical: { shows: ['slowSaccade'] },
  saccadicPursuit: { shows: ['steps'], may: ['weakDrum'], from: 'moderate' },
  squareWaves: { shows: ['squareWave'], from: 'moderate' },
  parietal: { shows: ['weakDrum'], may: ['steps'], from: 'complete' },

  horner: { shows: ['ptosis', 'unequal', 'dilationLag'] },
  rapd: { shows: ['afferentDefect'], may: ['centreMissing'], from: 'moderate' },
  blindEye: { shows: ['afferentDefect'], may: ['noLightReaction', 'turnedOut'] },
  adie: { shows: ['unequal'], may: ['noLightReaction', 'dilationLag'] },
  argyllRobertson: { shows: ['noLightReaction'], may: ['unequal', 'dilationLag'] },
  dilatingDrug: { shows: ['unequal', 'noLightReaction'], from: 'moderate' },
  physiologicalAnisocoria: { shows: ['unequal'], sideless: true },

  hemianopia: { shows: ['sideMissing'] },
  bitemporal: { shows: ['sideMissing'] },
  altitudinal: { shows: ['lowerHalfMissing'] },
  arcuate: { shows: ['arcMissing'] },
  centralScotoma: { shows: ['centreMissing'], may: ['afferentDefect'] },
  metamorphopsia: { shows: ['wavyLines'] },
};

/** Close alternatives. A case is any one of a set, or healthy, so the choices give nothing away. */
export type Differential = readonly ConditionId[];

const BY_SUBJECT = {
  movements: [
    ['thirdNerve', 'pupilSparingThird', 'cavernousSinus', 'myasthenia'],
    ['sixthNerve', 'duane', 'ino', 'gazePalsy'],
    ['fourthNerve', 'brown', 'thyroid', 'midbrainSkew'],
    ['fourthNerve', 'floorFracture', 'medullarySkew'],
    ['thyroid', 'floorFracture', 'dorsalMidbrain', 'supranuclearPalsy'],
    ['ino', 'bilateralIno', 'oneAndAHalf', 'gazePalsy'],
  ],
  squints: [
    ['esotropia', 'esophoria', 'sixthNerve', 'duane'],
    ['exotropia', 'exophoria', 'convergenceInsufficiency', 'ino'],
  ],
  nystagmus: [
    ['gazeEvoked', 'downbeat', 'vestibular', 'infantile'],
    ['hypermetria', 'slowHorizontal', 'slowVertical', 'bilateralIno'],
    ['saccadicPursuit', 'squareWaves', 'hypermetria'],
    ['parietal', 'squareWaves', 'gazeEvoked'],
  ],
  pupils: [
    ['horner', 'adie', 'dilatingDrug', 'physiologicalAnisocoria'],
    ['rapd', 'adie', 'argyllRobertson', 'horner'],
    ['thirdNerve', 'adie', 'dilatingDrug', 'blindEye'],
  ],
  fields: [
    ['hemianopia', 'bitemporal', 'altitudinal', 'arcuate'],
    ['centralScotoma', 'metamorphopsia', 'altitudinal', 'arcuate'],
  ],
} satisfies Record<string, Differential[]>;

export const TOPICS = {
  common: [
    ['thirdNerve', 'fourthNerve', 'sixthNerve', 'ino'],
    ['fourthNerve', 'sixthNerve', 'esotropia', 'thyroid'],
    ['thirdNerve', 'horner', 'adie', 'rapd'],
    ['hemianopia', 'bitemporal', 'rapd'],
  ],
  ...BY_SUBJECT,
  all: Object.values<Differential[]>(BY_SUBJECT).flat(),
} satisfies Record<string, Differential[]>;

export type Topic = keyof typeof TOPICS;

export const TOPIC_IDS = Object.keys(TOPICS) as Topic[];

/** The findings to choose from: those that any of the alternatives would show. */
export const cluesOf = (among: Differential): Clue[] =>
  (Object.keys(CLUES) as Clue[]).filter((clue) => among.some((id) => PRESENTATIONS[id].shows.includes(clue)));
