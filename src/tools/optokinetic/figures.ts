import { t } from 'i18next';

import { formatNumber } from '@/i18n/numbers';
import { DEGREES, DEGREES_A_SECOND, formatIn, PX_A_SECOND, SECONDS } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Units } from '@/presets/useUnits';
import type { Figure, SceneInput } from '@/stimulus/scene';

import { CAUTION_PAIRS_S, directionAt, planDrift, planDrum } from './drum';
import type { OknPreset } from './preset';

export function drumFigures(preset: OknPreset, geometry: ScreenGeometry, units: Units): Figure[] {
  const drum = planDrum(preset, geometry);
  const inPx = formatIn(PX_A_SECOND, drum.speedPxS);
  const speed = { label: t('setUp.speed'), value: inPx, caution: drum.held !== null };
  const stripe = { label: t('optokinetic.stripe'), value: formatIn(units.length, preset.stripeWidthMm) };
  const pairs = {
    label: t('optokinetic.pairs'),
    value: formatNumber(drum.pairsS, 1),
    caution: drum.pairsS > CAUTION_PAIRS_S,
  };
  if (!geometry.calibrated) return [speed, stripe, pairs];

  const inDegrees = formatIn(DEGREES_A_SECOND, drum.speedDegS);
  return [
    units.speedInPx ? { ...speed, detail: inDegrees } : { ...speed, value: inDegrees, detail: inPx },
    { label: t('optokinetic.atCentre'), value: formatIn(DEGREES_A_SECOND, drum.centreSpeedDegS) },
    { ...stripe, value: formatIn(DEGREES, drum.stripeDeg), detail: stripe.value },
    pairs,
  ];
}

export function directionFigure(sceneInput: SceneInput<OknPreset>, seconds: number): Figure {
  const { reverse, reverseEveryS } = sceneInput.preset;
  return {
    label: t('optokinetic.direction'),
    value: t(`direction.${directionAt(planDrift(sceneInput), seconds)}`),
    detail: reverse ? t('optokinetic.reverses', { time: formatIn(SECONDS, reverseEveryS) }) : undefined,
  };
}
