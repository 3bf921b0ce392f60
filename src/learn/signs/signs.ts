import { t } from 'i18next';

import type english from '@/i18n/locales/en.json';
import { type Eye, OTHER_EYE } from '@/optics/eye';

import { type ConditionId, lesionsOf } from '../physiology/conditions';
import type { Lesion } from '../physiology/lesions';
import type { SOURCES } from './sources';

type Words = typeof english.signs;
type Urgency = keyof Words['urgency'];

/** Each reason belongs to one answer. */
const URGENCY: Record<keyof Words['why'], Urgency> = {
  aneurysm: 'always',
  partialThird: 'always',
  stroke: 'always',
  sinus: 'always',
  pressure: 'always',
  sight: 'always',
  nerve: 'sometimes',
  dissection: 'sometimes',
  breathing: 'sometimes',
  trapped: 'sometimes',
  orbit: 'sometimes',
  vertigo: 'sometimes',
  apoplexy: 'sometimes',
  macula: 'no',
  squint: 'no',
  widePupil: 'no',
  cause: 'no',
  harmless: 'no',
};

interface Sign {
  /** The condition that it is most easily taken for, and what tells the two apart. */
  like: ConditionId;
  apart: keyof Words['apart'];
  /** The look-alike resembles it from the other side. */
  crossed?: true;
  /** Why it is an emergency, or is not. */
  why: keyof Words['why'];
  sources: (keyof typeof SOURCES)[];
}

export const SIGNS: Record<ConditionId, Sign> = {
  thirdNerve: { like: 'pupilSparingThird', apart: 'pupil', why: 'aneurysm', sources: ['third'] },
  fourthNerve: { like: 'midbrainSkew', apart: 'torsion', why: 'nerve', sources: ['fourth', 'torsion', 'prenuclear'] },
  sixthNerve: { like: 'esotropia', apart: 'comitance', why: 'nerve', sources: ['sixth'] },
  ino: { like: 'myasthenia', apart: 'fatigue', why: 'stroke', sources: ['wills', 'myasthenia'] },
  horner: { like: 'physiologicalAnisocoria', apart: 'lag', why: 'dissection', sources: ['wills', 'lag'] },
  rapd: { like: 'adie', apart: 'afferent', why: 'sight', sources: ['rapd'] },
  adie: { like: 'dilatingDrug', apart: 'pilocarpine', why: 'widePupil', sources: ['trobe', 'adie'] },
  esotropia: { like: 'esophoria', apart: 'latent', why: 'squint', sources: ['cover'] },
  thyroid: { like: 'floorFracture', apart: 'tether', why: 'orbit', sources: ['thyroid', 'fracture'] },
  hemianopia: { like: 'bitemporal', apart: 'halves', why: 'stroke', sources: ['fields'] },
  pupilSparingThird: { like: 'thirdNerve', apart: 'pupil', why: 'partialThird', sources: ['third'] },
  cavernousSinus: { like: 'thirdNerve', apart: 'abduction', why: 'sinus', sources: [] },
  myasthenia: { like: 'horner', apart: 'fatigue', why: 'breathing', sources: ['myasthenia'] },
  floorFracture: { like: 'thyroid', apart: 'tether', why: 'trapped', sources: ['fracture', 'thyroid'] },
  brown: { like: 'floorFracture', apart: 'corners', why: 'cause', sources: ['brown'] },
  duane: { like: 'sixthNerve', apart: 'retraction', why: 'harmless', sources: ['duane'] },
  exotropia: { like: 'exophoria', apart: 'latent', why: 'squint', sources: ['cover'] },
  esophoria: { like: 'esotropia', apart: 'latent', why: 'harmless', sources: ['articles', 'cover'] },
  exophoria: { like: 'exotropia', apart: 'latent', why: 'harmless', sources: ['articles', 'cover'] },
  convergenceInsufficiency: { like: 'exophoria', apart: 'nearPoint', why: 'harmless', sources: ['convergence'] },
  gazePalsy: { like: 'sixthNerve', apart: 'nucleus', why: 'stroke', sources: ['walsh'] },
  bilateralIno: { like: 'convergenceInsufficiency', apart: 'convergence', why: 'stroke', sources: ['wills'] },
  oneAndAHalf: { like: 'gazePalsy', apart: 'otherWay', why: 'stroke', sources: ['walsh'] },
  medullarySkew: {
    like: 'fourthNerve',
    apart: 'torsion',
    crossed: true,
    why: 'stroke',
    sources: ['skew', 'prenuclear'],
  },
  midbrainSkew: { like: 'fourthNerve', apart: 'torsion', why: 'stroke', sources: ['skew', 'prenuclear'] },
  dorsalMidbrain: { like: 'supranuclearPalsy', apart: 'vertical', why: 'pressure', sources: ['walsh', 'trobe'] },
  supranuclearPalsy: { like: 'dorsalMidbrain', apart: 'vertical', why: 'cause', sources: ['supranuclear', 'trobe'] },
  gazeEvoked: { like: 'vestibular', apart: 'direction', why: 'stroke', sources: ['gazeEvoked'] },
  downbeat: { like: 'vestibular', apart: 'central', why: 'stroke', sources: ['trobe'] },
  vestibular: { like: 'gazeEvoked', apart: 'direction', why: 'vertigo', sources: ['vestibular'] },
  infantile: { like: 'gazeEvoked', apart: 'infancy', why: 'cause', sources: ['articles'] },
  hypermetria: { like: 'squareWaves', apart: 'intrusion', why: 'stroke', sources: ['articles'] },
  slowHorizontal: { like: 'bilateralIno', apart: 'oneSlow', why: 'stroke', sources: ['slow'] },
  slowVertical: { like: 'thyroid', apart: 'speed', why: 'stroke', sources: ['slow', 'supranuclear'] },
  saccadicPursuit: { like: 'parietal', apart: 'oneWay', why: 'cause', sources: ['pursuit'] },
  squareWaves: { like: 'vestibular', apart: 'slowPhase', why: 'cause', sources: ['jerks'] },
  parietal: { like: 'saccadicPursuit', apart: 'oneWay', why: 'stroke', sources: ['parietal'] },
  blindEye: { like: 'dilatingDrug', apart: 'afferent', why: 'sight', sources: ['rapd'] },
  argyllRobertson: { like: 'adie', apart: 'brisk', why: 'cause', sources: ['trobe'] },
  dilatingDrug: { like: 'adie', apart: 'pilocarpine', why: 'widePupil', sources: ['trobe', 'adie'] },
  physiologicalAnisocoria: { like: 'horner', apart: 'lag', why: 'harmless', sources: ['trobe', 'lag'] },
  centralScotoma: { like: 'metamorphopsia', apart: 'missing', why: 'sight', sources: [] },
  metamorphopsia: { like: 'centralScotoma', apart: 'missing', why: 'macula', sources: ['metamorphopsia'] },
  arcuate: { like: 'altitudinal', apart: 'arc', why: 'cause', sources: [] },
  altitudinal: { like: 'arcuate', apart: 'arc', why: 'sight', sources: [] },
  bitemporal: { like: 'hemianopia', apart: 'halves', why: 'apoplexy', sources: ['fields'] },
};

export const urgencyOf = (id: ConditionId): Urgency => URGENCY[SIGNS[id].why];

/** What a sign's page says, in the current language. */
export function wordsOfSign(id: ConditionId): Record<'name' | 'look' | 'urgency' | 'why' | 'apart', string> {
  return {
    name: t(`condition.${id}`),
    look: t(`signs.look.${id}`),
    urgency: t(`signs.urgency.${urgencyOf(id)}`),
    why: t(`signs.why.${SIGNS[id].why}`),
    apart: t(`signs.apart.${SIGNS[id].apart}`),
  };
}

/** The look-alike of a condition that is on this side. */
export function lookAlikeLesions(id: ConditionId, side: Eye): Lesion[] {
  const { like, crossed } = SIGNS[id];
  return lesionsOf(like, crossed ? OTHER_EYE[side] : side, 'complete');
}
