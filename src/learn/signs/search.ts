import { t } from 'i18next';

import english from '@/i18n/locales/en.json';
import { folded, isIn, wordsOf } from '@/i18n/matching';

import { CONDITION_IDS, type ConditionId } from '../physiology/conditions';

const hasOtherNames = (id: string): id is keyof typeof english.signs.aka => id in english.signs.aka;

/** What else a condition is called, such as its abbreviation. */
export const otherNamesOf = (id: ConditionId): string | undefined =>
  hasOtherNames(id) ? t(`signs.aka.${id}`) : undefined;

/**
 * The conditions whose names, here or in English, hold every word of the query. Nothing but a name is searched, so that
 * no one's findings can lead to a condition.
 */
export function findSigns(query: string): ConditionId[] {
  const wanted = wordsOf(folded(query).replace(/['’]s\b/g, ''));
  return CONDITION_IDS.filter((id) => {
    const inEnglish = [english.condition[id], hasOtherNames(id) ? english.signs.aka[id] : ''];
    const words = wordsOf(folded([t(`condition.${id}`), otherNamesOf(id), ...inEnglish].join(' ')));
    return wanted.every((each) => words.some((word) => isIn(word, each)));
  });
}
