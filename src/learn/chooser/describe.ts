import { t } from 'i18next';

import { formatNumber } from '@/i18n/numbers';
import type { Eye } from '@/optics/eye';

import { conditionOf, CONDITIONS, hasGrades } from '../physiology/conditions';
import { type Lesion, MIDLINE_SITES, type Site } from '../physiology/lesions';
import { type Muscle, MUSCLES } from '../physiology/muscles';

/** More lesions than this are counted, not named. */
const MOST_NAMED = 2;

const isMuscle = (site: Site): site is Muscle => (MUSCLES as Site[]).includes(site);

export const nameOfSite = (site: Site): string => (isMuscle(site) ? t(`muscle.${site}`) : t(`site.${site}`));

export function nameOfPlace(site: Site, side: Eye): string {
  return MIDLINE_SITES.includes(site) ? nameOfSite(site) : `${nameOfSite(site)} · ${t(`chooser.side.${side}`)}`;
}

/** The name of a set-up: its condition with side and grade, or else its lesions. */
export function describeLesions(lesions: readonly Lesion[]): string {
  if (lesions.length === 0) return t('chooser.healthy');
  const named = conditionOf(lesions);
  if (named) {
    const { id, side, grade } = named;
    const words = [
      t(`condition.${id}`),
      !CONDITIONS[id].symmetric && t(`chooser.side.${side}`),
      hasGrades(id) && t(`chooser.grade.${grade}`),
    ];
    return words.filter(Boolean).join(' · ');
  }
  if (lesions.length > MOST_NAMED) return t('chooser.ownLesions', { number: formatNumber(lesions.length) });
  return lesions.map(({ site, side }) => nameOfPlace(site, side)).join(' + ');
}
