import { t } from 'i18next';

import { formatIn, SECONDS } from '@/i18n/units';
import { spanDeg } from '@/optics/angles';
import type { Field } from '@/optics/geometry';
import type { Figure } from '@/stimulus/scene';
import type { Units } from '@/stimulus/useUnits';

import { POSITIONS, reachMm } from './positions';
import type { GazePreset } from './preset';

export function gazeFigures(preset: GazePreset, field: Field, units: Units): Figure[] {
  const { distanceCm, dwellS, auto, moveDevice, sizeMm } = preset;
  const reach = reachMm(preset, field);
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
