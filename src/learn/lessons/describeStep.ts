import { t } from 'i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import { unitOf } from '@/presets/presets';
import type { Units } from '@/presets/useUnits';
import type { Figure, Scene } from '@/stimulus/scene';
import { MAX_LIT_S } from '@/tools/reflex/preset';

import { presetOn, rulesOf, type Step } from './lesson';

/** What tells a step's set-up from another of its tool: its choices, and the switches that are on. */
export function describeSetUp(step: Pick<Step, 'tool' | 'preset'>, geometry: ScreenGeometry): string[] {
  const preset = presetOn(step, geometry);
  return Object.entries(rulesOf(step.tool).specs).flatMap(([name, spec]) => {
    if (spec.kind === 'choice' && name !== 'shape') return t(spec.options[preset[name] as string]);
    return spec.kind === 'toggle' && preset[name] ? t(spec.label) : [];
  });
}

/** The numbers of a set-up, for a tool that states no figures of its own. */
export function plainFigures(step: Pick<Step, 'tool' | 'preset'>, geometry: ScreenGeometry, units: Units): Figure[] {
  const preset = presetOn(step, geometry);
  return Object.entries(rulesOf(step.tool).specs).flatMap(([name, spec]) =>
    spec.kind === 'number'
      ? { label: t(spec.label), value: formatIn(unitOf(spec, preset, units), preset[name] as number) }
      : [],
  );
}

export function describeStep(step: Step, geometry: ScreenGeometry): string {
  const duration = step.durationS === null ? [] : [formatIn(SECONDS, step.durationS)];
  return [...describeSetUp(step, geometry), ...duration].join(' · ');
}

/** Why a step will not begin by itself on this screen, or would show nothing. */
export function cautionFor(scene: Scene | undefined, restsBefore = false): string | null {
  if (restsBefore) return t('lessons.rest', { limit: formatIn(SECONDS, MAX_LIT_S) });
  if (!scene) return null;
  if (!scene.fits) return t('lessons.noRoom');
  return scene.photosensitiveRisk ? t('lessons.harsh') : scene.blank ? t('setUp.sameColours') : null;
}
