import type { Eye } from '@/optics/eye';

/** Every place where the model can be harmed. docs/patient-model.md says what each does. */
export const SITE_GROUPS = {
  muscles: [
    'medialRectus',
    'lateralRectus',
    'superiorRectus',
    'inferiorRectus',
    'superiorOblique',
    'inferiorOblique',
    'levator',
    'neuromuscularJunction',
  ],
  orbit: ['tightInferiorRectus', 'trappedInferiorRectus', 'tightSuperiorOblique', 'tightLevator'],
  nerves: ['nerve3', 'nerve4', 'nerve6', 'miswiredLateralRectus'],
  brainstem: [
    'nucleus6',
    'mlf',
    'horizontalBurst',
    'verticalBurst',
    'posteriorCommissure',
    'otolithMedulla',
    'otolithMidbrain',
    'convergence',
  ],
  steadiness: [
    'vestibular',
    'gazeHolding',
    'flocculus',
    'fastigial',
    'pursuit',
    'parietal',
    'fixation',
    'earlyFixation',
  ],
  alignment: ['convergentTone', 'divergentTone', 'latentConvergence', 'latentDivergence'],
  pupils: ['sympathetic', 'ciliaryGanglion', 'pretectum', 'pupilInhibition', 'atropine', 'irisSize'],
  sight: ['macula', 'macularSwelling', 'upperDisc', 'lowerDisc', 'opticNerve', 'chiasm', 'opticTract', 'occipital'],
} as const;

export type SiteGroup = keyof typeof SITE_GROUPS;
export type Site = (typeof SITE_GROUPS)[SiteGroup][number];

export const SITES: Site[] = Object.values(SITE_GROUPS).flat();

/** These act alike on both sides, whichever side is named. */
export const MIDLINE_SITES: Site[] = [
  'verticalBurst',
  'posteriorCommissure',
  'convergence',
  'flocculus',
  'pursuit',
  'fixation',
  'chiasm',
];

export interface Lesion {
  site: Site;
  side: Eye;
  /** From 0, which is healthy, to 1. */
  severity: number;
}

export const HEALTHY: readonly Lesion[] = [];

/** The severity at every site of one side. */
export type SideHarm = Record<Site, number>;
export type Harm = Record<Eye, SideHarm>;

/** A second lesion at one site takes its share of what the first has left. */
export function harmOf(lesions: readonly Lesion[]): Harm {
  'worklet';
  const healthy = () => Object.fromEntries(SITES.map((site) => [site, 0])) as SideHarm;
  // The spread gives each side a fixed shape, which an interpreter reads faster.
  const harm = { R: { ...healthy() }, L: { ...healthy() } };
  for (const { site, side, severity } of lesions) harm[side][site] += (1 - harm[side][site]) * severity;
  for (const site of MIDLINE_SITES) harm.R[site] = harm.L[site] = Math.max(harm.R[site], harm.L[site]);
  return harm;
}

export class LesionError extends Error {
  /** The piece of the text that could not be read. */
  readonly part: string;

  constructor(part: string) {
    super(`"${part}" is not a lesion: write site.side.severity, as in nerve4.R.0.5`);
    this.part = part;
  }
}

function readLesion(part: string): Lesion {
  const [, name, side, severity = '1'] = /^(\w+)\.([RL])(?:\.(\d+\.?\d*|\.\d+))?$/i.exec(part) ?? [];
  const site = SITES.find((each) => each.toLowerCase() === name?.toLowerCase());
  if (!site || Number(severity) > 1) throw new LesionError(part);
  return { site, side: side.toUpperCase() as Eye, severity: Number(severity) };
}

/** Reads a link's `nerve4.R.1,sympathetic.L.0.5`. A lesion without a severity is complete. */
export function readLesions(text: string): Lesion[] {
  return text.replace(/\s/g, '').split(',').filter(Boolean).map(readLesion);
}

export function writeLesions(lesions: readonly Lesion[]): string {
  return lesions.map(({ site, side, severity }) => `${site}.${side}.${Number(severity.toFixed(3))}`).join(',');
}
