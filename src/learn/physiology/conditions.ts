// A named condition is only a list of lesions. Nothing in the model knows these names.
import { type Eye, EYES, OTHER_EYE } from '@/optics/eye';

import { type Lesion, type Site, writeLesions } from './lesions';
import { type TellingTest, testFor, type TestId } from './tellingTests';

export const GRADES = ['mild', 'moderate', 'complete'] as const;

export type Grade = (typeof GRADES)[number];

/** A site, on the condition's side unless another is given, with its share of the grade's severity. */
type Component = Site | { site: Site; on?: 'other' | 'both'; share?: number };

export interface Condition {
  parts: Component[];
  test: TestId;
  /** For each grade. A condition with one has no grades. */
  severities?: [number, number, number] | [number];
  /** The two sides are alike, so there is none to choose. */
  symmetric?: true;
}

export const USUAL_SEVERITIES = [0.35, 0.65, 1];
/** For the lesions whose sign is too small to see at the usual mild grade. */
const HIGHER: [number, number, number] = [0.5, 0.75, 1];
/** Burst neurons that are slowed, but still reach. */
const SLOWED: [number, number, number] = [0.25, 0.4, 0.6];

const both = (site: Site, share?: number): Component => ({ site, on: 'both', share });

/** The first group is the ten that examinations expect. */
export const CONDITION_GROUPS = {
  common: {
    thirdNerve: { parts: ['nerve3'], test: 'underTheLid' },
    fourthNerve: { parts: ['nerve4'], test: 'threeSteps', severities: HIGHER },
    sixthNerve: { parts: ['nerve6'], test: 'sideways' },
    ino: { parts: ['mlf'], test: 'saccadesThenNear' },
    horner: { parts: ['sympathetic'], test: 'lightAndDark', severities: HIGHER },
    // 0.4, 1.1 and 2 log units.
    rapd: { parts: ['opticNerve'], test: 'swing', severities: [0.286, 0.524, 0.667] },
    adie: { parts: ['ciliaryGanglion'], test: 'lightThenNear', severities: [0.6, 0.8, 1] },
    esotropia: { parts: ['convergentTone'], test: 'cover', severities: [0.52, 0.76, 1] },
    thyroid: { parts: ['tightInferiorRectus', 'tightLevator'], test: 'upAndDown', severities: HIGHER },
    hemianopia: { parts: [{ site: 'occipital', on: 'other' }], test: 'amsler' },
  },
  nervesAndOrbit: {
    pupilSparingThird: {
      parts: ['medialRectus', 'superiorRectus', 'inferiorRectus', 'inferiorOblique', 'levator'],
      test: 'underTheLid',
    },
    cavernousSinus: { parts: ['nerve3', 'nerve4', 'nerve6', 'sympathetic'], test: 'underTheLid' },
    myasthenia: {
      parts: [
        'neuromuscularJunction',
        { site: 'neuromuscularJunction', on: 'other', share: 0.3 },
        { site: 'medialRectus', share: 0.25 },
      ],
      test: 'heldUpgaze',
      severities: HIGHER,
    },
    floorFracture: { parts: ['trappedInferiorRectus'], test: 'upAndDown', severities: HIGHER },
    brown: { parts: ['tightSuperiorOblique'], test: 'upwardCorners', severities: HIGHER },
    duane: { parts: ['miswiredLateralRectus'], test: 'sideways', severities: HIGHER },
  },
  squints: {
    exotropia: { parts: ['divergentTone'], test: 'cover', severities: [0.52, 0.76, 1] },
    esophoria: { parts: ['latentConvergence'], test: 'cover', severities: HIGHER, symmetric: true },
    exophoria: { parts: ['latentDivergence'], test: 'cover', severities: HIGHER, symmetric: true },
    convergenceInsufficiency: { parts: ['convergence'], test: 'near', symmetric: true },
  },
  brainstem: {
    gazePalsy: { parts: ['nucleus6'], test: 'gazeThenHead', severities: HIGHER },
    bilateralIno: { parts: [both('mlf')], test: 'saccadesThenNear', symmetric: true },
    oneAndAHalf: { parts: ['nucleus6', 'mlf'], test: 'saccadesThenNear', severities: HIGHER },
    medullarySkew: { parts: ['otolithMedulla'], test: 'sideways', severities: HIGHER },
    midbrainSkew: { parts: ['otolithMidbrain'], test: 'sideways', severities: HIGHER },
    dorsalMidbrain: {
      parts: ['posteriorCommissure', both('pretectum')],
      test: 'upwardThenPupils',
      severities: HIGHER,
      symmetric: true,
    },
    supranuclearPalsy: {
      parts: ['verticalBurst', 'pursuit', 'fixation', 'convergence'],
      test: 'saccadesThenHead',
      severities: [0.5, 0.8, 1],
      symmetric: true,
    },
  },
  nystagmus: {
    gazeEvoked: { parts: [both('gazeHolding')], test: 'sideways', symmetric: true },
    downbeat: { parts: ['flocculus'], test: 'downAndSideways', severities: HIGHER, symmetric: true },
    vestibular: { parts: ['vestibular'], test: 'sideways', severities: [0.67, 0.83, 1] },
    infantile: { parts: ['earlyFixation'], test: 'sideways', severities: HIGHER },
  },
  saccades: {
    hypermetria: { parts: ['fastigial'], test: 'sidewaysSaccades', severities: HIGHER },
    slowHorizontal: { parts: [both('horizontalBurst')], test: 'sidewaysSaccades', severities: SLOWED, symmetric: true },
    slowVertical: { parts: ['verticalBurst'], test: 'verticalSaccades', severities: SLOWED, symmetric: true },
    saccadicPursuit: { parts: ['pursuit'], test: 'pursuit', severities: [0.67, 0.83, 1], symmetric: true },
    squareWaves: { parts: ['fixation'], test: 'lookAhead', symmetric: true },
    parietal: { parts: ['parietal'], test: 'drum', severities: HIGHER },
  },
  pupils: {
    blindEye: { parts: ['opticNerve'], test: 'swing', severities: [1] },
    argyllRobertson: {
      parts: [both('pretectum'), 'pupilInhibition', { site: 'pupilInhibition', on: 'other', share: 0.875 }],
      test: 'lightThenNear',
      severities: [1],
      symmetric: true,
    },
    dilatingDrug: { parts: ['atropine'], test: 'strongDrops', severities: HIGHER },
    physiologicalAnisocoria: { parts: ['irisSize'], test: 'lightAndDark', severities: [1] },
  },
  fields: {
    centralScotoma: { parts: ['macula'], test: 'amsler' },
    metamorphopsia: { parts: ['macularSwelling'], test: 'amsler' },
    arcuate: { parts: ['lowerDisc'], test: 'amsler' },
    altitudinal: { parts: ['upperDisc'], test: 'amsler' },
    bitemporal: { parts: ['chiasm'], test: 'amsler', symmetric: true },
  },
} satisfies Record<string, Record<string, Condition>>;

export type ConditionGroup = keyof typeof CONDITION_GROUPS;
export type ConditionId = { [Group in ConditionGroup]: keyof (typeof CONDITION_GROUPS)[Group] }[ConditionGroup];

export const CONDITIONS: Record<ConditionId, Condition> = Object.assign({}, ...Object.values(CONDITION_GROUPS));

export const CONDITION_IDS = Object.keys(CONDITIONS) as ConditionId[];

export const hasGrades = (id: ConditionId): boolean => CONDITIONS[id].severities?.length !== 1;

export function lesionsOf(id: ConditionId, side: Eye, grade: Grade): Lesion[] {
  const { parts, severities = USUAL_SEVERITIES, symmetric } = CONDITIONS[id];
  const severity = severities[GRADES.indexOf(grade)] ?? severities[0];
  const own = symmetric ? 'R' : side;
  return parts.flatMap((part) => {
    const { site, on, share = 1 } = typeof part === 'string' ? { site: part, on: undefined } : part;
    const sides = on === 'both' ? EYES : [on === 'other' ? OTHER_EYE[own] : own];
    return sides.map((each) => ({ site, side: each, severity: Number((share * severity).toFixed(3)) }));
  });
}

export function tellingTest(id: ConditionId, side: Eye): TellingTest {
  return testFor(CONDITIONS[id].test, CONDITIONS[id].symmetric ? 'R' : side);
}

export interface Named {
  id: ConditionId;
  side: Eye;
  grade: Grade;
}

const inOrder = (lesions: readonly Lesion[]) => writeLesions(lesions).split(',').sort().join();

/** The condition that has exactly these lesions, in any order. */
export function conditionOf(lesions: readonly Lesion[]): Named | null {
  const text = inOrder(lesions);
  const all = CONDITION_IDS.flatMap((id) =>
    EYES.flatMap((side) => (hasGrades(id) ? GRADES : GRADES.slice(-1)).map((grade) => ({ id, side, grade }))),
  );
  return all.find(({ id, side, grade }) => inOrder(lesionsOf(id, side, grade)) === text) ?? null;
}
