import i18next, { t } from 'i18next';

import { formatNumber } from '@/i18n/numbers';
import type { Eye } from '@/optics/eye';

import type { ConditionId } from '../physiology/conditions';
import type { Technique } from '../physiology/tellingTests';
import type { Clue, Topic } from './differentials';
import { hasSide } from './marking';

/** The model's own words for these need a size or an eye, or stand for several signs. */
const REWORDED = [
  'ptosis',
  'turnedIn',
  'turnedOut',
  'higher',
  'refixation',
  'sidewaysBeat',
  'unequal',
  'afferentDefect',
  'dilationLag',
  'sideMissing',
] as const;

const isReworded = (clue: Clue): clue is (typeof REWORDED)[number] => (REWORDED as readonly Clue[]).includes(clue);

export function nameOfClue(clue: Clue): string {
  const words = isReworded(clue) ? t(`cases.clue.${clue}`) : t(`finding.${clue}`);
  return words[0].toLocaleUpperCase(i18next.language) + words.slice(1);
}

export function nameOfTechnique(technique: Technique): string {
  if (technique === 'amsler') return t('amsler.name');
  return technique === 'drops' ? t('patient.drops.name') : t(`cases.test.${technique}`);
}

export function nameOfTopic(topic: Topic): string {
  const own = topic === 'movements' || topic === 'nystagmus' || topic === 'all';
  return own ? t(`cases.topic.${topic}`) : t(`chooser.conditions.${topic}`);
}

/** A condition with its side, if it has one. */
export function nameOfAnswer(answer: { id: ConditionId | null; side: Eye | null } | null): string {
  if (!answer?.id) return t('chooser.healthy');
  const name = t(`condition.${answer.id}`);
  return answer.side && hasSide(answer.id) ? `${name} · ${t(`chooser.side.${answer.side}`)}` : name;
}

/** A place in a round. The summary comes after its last case. */
export function nameOfCase(index: number, total: number): string {
  if (index === total) return t('cases.summary');
  return t('cases.numbered', { number: formatNumber(index + 1), total: formatNumber(total) });
}
