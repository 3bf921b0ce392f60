// Two diagrams, as plain data. Each holds one side's half: x runs outwards from the midline, and y from the eyes back.
import type { Key } from '@/i18n/language';

import type { Site } from '../physiology/lesions';

/** How a part is drawn. A `hidden` one shows only where it is the lesion. */
export type StructureKind = 'region' | 'globe' | 'line' | 'dashed' | 'nerve' | 'muscle' | 'nucleus' | 'lobe' | 'hidden';

/** A part's kind, its path, and the model's sites that lie in it. */
type Structure = [StructureKind, string, ...Site[]];

interface Diagram {
  box: { x: number; y: number; width: number; height: number };
  parts: Structure[];
  /** The cranial nerves, which are written on both sides. */
  numerals: [string, number, number][];
  /** What is numbered on one side, and named in the key. */
  landmarks: [Key, number, number][];
}

const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

/** Faults of control, which have no one place. They mark the target, or the lines of sight. */
const STEADINESS: Site[] = ['fixation', 'earlyFixation'];
const ALIGNMENT: Site[] = ['convergentTone', 'divergentTone', 'latentConvergence', 'latentDivergence'];
export const PLACELESS = [...STEADINESS, ...ALIGNMENT];

const MUSCLE_ENDS = [oval(24, 52, 2.6), oval(100, 52, 2.6), oval(62, 16, 2.6), oval(62, 88, 2.6)].join('');

const movements: Diagram = {
  box: { x: -165, y: -26, width: 330, height: 356 },
  parts: [
    ['region', 'M48 284C56 262 100 256 122 274S124 322 88 324S38 312 48 284'],
    ['line', 'M84 316q22 0 32-18M88 305q14-1 21-14'],
    ['region', 'M0 116H24Q42 116 42 134V194Q56 206 56 228T36 260Q34 292 22 324H0'],
    ['line', 'M0 198H44M0 254H41'],
    ['lobe', 'M124 138c-12-6-8-22 3-22c2-12 20-12 23-2c12 2 13 17 4 21c2 12-14 16-18 8c-4 3-11 1-12-5', 'parietal'],
    ['dashed', 'M134 146C120 186 76 196 48 214C66 230 88 250 92 280', 'pursuit'],
    ['dashed', 'M6-10L58 48', ...ALIGNMENT],
    ['nucleus', oval(0, -16, 4.5), ...STEADINESS],

    ['nerve', 'M22 238C74 234 106 170 101 56', 'nerve6'],
    ['nerve', 'M-15 182C-8 198 54 198 58 160C62 126 14 118 12 76Q11 48 28 38', 'nerve4'],
    ['nerve', 'M9 162C38 160 44 134 42 102M42 102Q22 86 24 56M42 102L61 90M42 102L38 82', 'nerve3'],
    ['hidden', 'M42 102Q90 106 99 58', 'miswiredLateralRectus'],
    ['nerve', 'M-22 238C-8 238 5 232 5 214V164', 'mlf'],
    ['line', 'M25 218L23 234'],
    ['nerve', 'M22 276C44 262 92 244 124 236', 'vestibular'],
    ['lobe', `${oval(131, 228, 7, 11)}${oval(141, 239, 11, 6)}${oval(128, 245, 6)}`, 'vestibular'],
    ['nerve', 'M0 122Q9 122 14 128', 'posteriorCommissure'],

    ['muscle', 'M42 9Q62-3 84 9', 'levator', 'tightLevator'],
    ['muscle', 'M62 34V19', 'superiorRectus'],
    ['muscle', 'M62 70V85', 'inferiorRectus', 'tightInferiorRectus', 'trappedInferiorRectus'],
    ['muscle', 'M44 52H27', 'medialRectus'],
    ['muscle', 'M80 52H97', 'lateralRectus'],
    ['muscle', 'M54 36L35 23L29 36', 'superiorOblique', 'tightSuperiorOblique'],
    ['muscle', 'M54 68L38 79', 'inferiorOblique'],
    ['hidden', `${MUSCLE_ENDS}${oval(42, 9, 2.6)}`, 'neuromuscularJunction'],
    ['globe', oval(62, 52, 20)],
    ['region', oval(62, 52, 9)],
    ['nucleus', oval(62, 52, 3.5)],

    ['nucleus', oval(16, 132, 5), 'verticalBurst'],
    ['nucleus', oval(22, 145, 3.2), 'otolithMidbrain'],
    ['nucleus', oval(0, 146, 3.6), 'convergence'],
    ['nucleus', oval(8, 162, 5.5, 7)],
    ['nucleus', oval(15, 181, 4)],
    ['nucleus', oval(25, 215, 5, 7), 'horizontalBurst'],
    ['nucleus', oval(22, 238, 6), 'nucleus6'],
    ['nucleus', oval(7, 268, 3.2, 6), 'gazeHolding'],
    ['nucleus', oval(21, 277, 5, 8), 'otolithMedulla'],
    ['lobe', oval(64, 280, 9, 6), 'flocculus'],
    ['nucleus', oval(58, 302, 4.5), 'fastigial'],
  ],
  numerals: [
    ['III', 56, 112],
    ['IV', 70, 158],
    ['VI', 113, 96],
    ['VIII', 104, 226],
  ],
  landmarks: [
    ['site.parietal', 139, 126],
    ['signs.pathway.midbrain', 30, 174],
    ['signs.pathway.pons', 43, 243],
    ['signs.pathway.medulla', 0, 306],
    ['signs.pathway.cerebellum', 106, 280],
    ['signs.pathway.ear', 148, 259],
  ],
};

const sight: Diagram = {
  box: { x: -165, y: -26, width: 330, height: 356 },
  parts: [
    ['region', 'M0 160C22 156 36 176 36 200S20 238 0 236'],
    ['lobe', 'M3 286C20 272 50 276 62 290C60 312 30 326 12 322Q3 318 3 286', 'occipital'],
    ['dashed', 'M24 218C70 262 140 280 140 200V130C140 60 120 4 77 5', 'sympathetic'],
    ['nucleus', oval(140, 170, 3.5, 7), 'sympathetic'],
    ['line', 'M58 190C104 214 92 268 46 290M56 192C84 222 72 262 34 288', 'occipital'],
    ['line', 'M40 162Q36 196 18 210M16 208L7 190M16 210Q-8 216-7 190'],
    ['nerve', 'M7 182C14 146 92 140 96 84', 'nerve3'],
    ['nerve', 'M96 78Q102 30 78 6', 'ciliaryGanglion'],
    ['nerve', 'M8 122Q36 146 54 184', 'opticTract'],
    ['nerve', 'M47 54Q34 90 10 114', 'opticNerve'],
    ['nerve', 'M10 114L-8 122M10 114Q6 118 8 122', 'chiasm'],

    ['region', 'M40 3Q56-22 72 3'],
    ['globe', oval(56, 26, 29)],
    ['nerve', 'M35 6H51M61 6H77', 'atropine', 'irisSize'],
    ['nucleus', oval(47, 53, 3.4), 'upperDisc', 'lowerDisc'],
    ['nucleus', oval(60, 54, 2.6), 'macula', 'macularSwelling'],
    ['nucleus', oval(96, 81, 4.5), 'ciliaryGanglion'],
    ['nucleus', oval(56, 188, 7, 5.5), 'opticTract'],
    ['nucleus', oval(17, 210, 4.5), 'pretectum'],
    ['nucleus', oval(7, 186, 4), 'pupilInhibition'],
  ],
  numerals: [
    ['II', 44, 88],
    ['III', 92, 130],
  ],
  landmarks: [
    ['site.ciliaryGanglion', 113, 84],
    ['site.chiasm', 0, 100],
    ['site.sympathetic', 154, 190],
    ['site.pretectum', 0, 226],
    ['site.occipital', 28, 304],
  ],
};

export const DIAGRAMS = { movements, sight };

export type DiagramId = keyof typeof DIAGRAMS;

/** The diagrams that show any of these sites. */
export const diagramsOf = (sites: readonly Site[]): DiagramId[] =>
  (Object.keys(DIAGRAMS) as DiagramId[]).filter((id) =>
    DIAGRAMS[id].parts.some(([, , ...held]) => held.some((site) => sites.includes(site))),
  );
