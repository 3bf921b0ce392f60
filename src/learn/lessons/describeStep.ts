import { t } from 'i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import { unitOf } from '@/presets/presets';
import type { Units } from '@/presets/useUnits';
import type { Figure, Scene } from '@/stimulus/scene';
import { MAX_LIT_S } from '@/tools/reflex/preset';

import { describeLesions } from '../chooser/describe';
import { readLesions } from '../physiology/lesions';
import { nameOfCard } from '../technique/cards';
import { presetOn, rulesOf, type Step, type ToolStep } from './lesson';
import { textOf } from './words';

/** What tells a step's set-up from another of its tool: its choices, and the switches that are on. */
export function describeSetUp(step: Pick<ToolStep, 'tool' | 'preset'>, geometry: ScreenGeometry): string[] {
  const preset = presetOn(step, geometry);
  return Object.entries(rulesOf(step.tool).specs).flatMap(([name, spec]) => {
    if (spec.kind === 'choice' && name !== 'shape') return t(spec.options[preset[name] as string]);
    return spec.kind === 'toggle' && preset[name] ? t(spec.label) : [];
  });
}

/** The numbers of a set-up, for a tool that states no figures of its own. */
export function plainFigures(
  step: Pick<ToolStep, 'tool' | 'preset'>,
  geometry: ScreenGeometry,
  units: Units,
): Figure[] {
  const preset = presetOn(step, geometry);
  return Object.entries(rulesOf(step.tool).specs).flatMap(([name, spec]) =>
    spec.kind === 'number'
      ? { label: t(spec.label), value: formatIn(unitOf(spec, preset, units), preset[name] as number) }
      : [],
  );
}

export const nameOfKind = (kind: Step['kind']): string =>
  t(kind === undefined ? 'lessons.tool' : kind === 'patient' ? 'patient.name' : `lessons.kind.${kind}`);

/** What sort of step it is. It gives no answer away. */
export const nameOfStep = (step: Step): string => (step.kind ? nameOfKind(step.kind) : t(`${step.tool}.name`));

interface Summary {
  title: string;
  detail: string;
  words?: string;
}

/** A step as its lesson's page lists it. The `answers` are for its author alone. */
export function describeStep(step: Step, geometry: ScreenGeometry, answers: boolean): Summary {
  const detail = nameOfStep(step);
  switch (step.kind) {
    case 'patient':
      return {
        title: step.ask && !answers ? t('lessons.unknown') : describeLesions(readLesions(step.lesions)),
        detail: [detail, t(`test.${step.test}`), ...(step.ask && answers ? [t('lessons.ask')] : [])].join(' · '),
        words: textOf(step.instruction),
      };
    case 'sign':
      return { title: t(`condition.${step.condition}`), detail };
    case 'card':
      return { title: nameOfCard(step.card), detail };
    case 'text':
      return { title: textOf(step.heading), detail, words: textOf(step.text) };
    case 'question':
      return { title: textOf(step.question), detail, words: answers ? textOf(step.answer) : '' };
    case undefined: {
      const duration = step.durationS === null ? [] : [formatIn(SECONDS, step.durationS)];
      const setUp = [...describeSetUp(step, geometry), ...duration].join(' · ');
      return { title: detail, detail: setUp, words: textOf(step.instruction) };
    }
  }
}

/** Why a step will not begin by itself on this screen, or would show nothing. */
export function cautionFor(scene: Scene | undefined, restsBefore = false): string | null {
  if (restsBefore) return t('lessons.rest', { limit: formatIn(SECONDS, MAX_LIT_S) });
  if (!scene) return null;
  if (!scene.fits) return t('lessons.noRoom');
  return scene.photosensitiveRisk ? t('lessons.photosensitiveRisk') : scene.blank ? t('setUp.sameColours') : null;
}
