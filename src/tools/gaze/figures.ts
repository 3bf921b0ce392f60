import { t } from 'i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Units } from '@/presets/useUnits';
import type { Figure } from '@/stimulus/scene';

import { POSITIONS, spansOf } from './positions';
import type { GazePreset } from './preset';

export function gazeFigures(preset: GazePreset, geometry: ScreenGeometry, units: Units): Figure[] {
  const { distanceCm, dwellS, auto, moveDevice, sizeMm } = preset;
  const spans = spansOf(preset, geometry).map(({ deg, tooSmall }, axis) => ({
    label: t(axis === 0 ? 'gaze.across' : 'gaze.upDown'),
    value: formatIn(units.span(distanceCm), deg),
    caution: tooSmall,
  }));
  return [
    ...(moveDevice ? [] : spans),
    { label: t('setUp.target'), value: formatIn(units.length, sizeMm) },
    { label: t('gaze.duration'), value: auto ? formatIn(SECONDS, dwellS * POSITIONS.length) : t('gaze.manual') },
  ];
}
