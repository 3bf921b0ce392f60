import { t } from 'i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import { spanDeg } from '@/optics/angles';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Units } from '@/presets/useUnits';
import type { Figure } from '@/stimulus/scene';

import { POSITIONS, reachMm } from './positions';
import type { GazePreset } from './preset';

export function gazeFigures(preset: GazePreset, geometry: ScreenGeometry, units: Units): Figure[] {
  const { distanceCm, dwellS, auto, moveDevice, sizeMm } = preset;
  const reach = reachMm(preset, geometry);
  const span = (mm: number) => formatIn(units.span(distanceCm), spanDeg(2 * Math.max(0, mm), distanceCm));
  const spans = [
    { label: t('gaze.across'), value: span(reach.x) },
    { label: t('gaze.upDown'), value: span(reach.y) },
  ];
  return [
    ...(moveDevice ? [] : spans),
    { label: t('setUp.target'), value: formatIn(units.length, sizeMm) },
    { label: t('gaze.duration'), value: auto ? formatIn(SECONDS, dwellS * POSITIONS.length) : t('gaze.manual') },
  ];
}
