import { t } from 'i18next';

import { formatNumber } from '@/i18n/numbers';
import { DEGREES, formatIn, MILLISECONDS } from '@/i18n/units';
import { spanDeg } from '@/optics/angles';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Units } from '@/presets/useUnits';
import type { Figure } from '@/stimulus/scene';

import { planMotion } from './motion';
import type { TargetPreset } from './preset';

export function targetFigures(preset: TargetPreset, geometry: ScreenGeometry, units: Units): Figure[] {
  const { distanceCm, sizeMm } = preset;
  const motion = planMotion(preset, geometry, 1);
  const span = units.span(distanceCm);
  const limited = motion.amplitudeDeg < preset.amplitudeDeg;
  const amplitude = {
    label: t('target.amplitude'),
    value: formatIn(span, motion.amplitudeDeg),
    detail: limited ? t('target.ofAsked', { asked: formatIn(span, preset.amplitudeDeg) }) : undefined,
    caution: limited,
  };
  const size = {
    label: t('setUp.target'),
    value: formatIn(units.length, sizeMm),
    detail: geometry.calibrated ? formatIn(DEGREES, spanDeg(sizeMm, distanceCm)) : undefined,
  };

  if (motion.mode === 'saccade') {
    const longest = formatIn(MILLISECONDS, motion.longestMs);
    const value = preset.randomTiming
      ? t('common.fromTo', { from: formatNumber(motion.shortestMs), to: longest })
      : longest;
    return [amplitude, { label: t('target.interval'), value }, size];
  }
  return [
    amplitude,
    {
      label: t(motion.sinusoidal ? 'target.peakSpeed' : 'setUp.speed'),
      value: formatIn(units.targetSpeed(distanceCm), motion.speedDegS),
      caution: motion.speedDegS < preset.speedDegS,
    },
    { label: t('target.cycles'), value: formatNumber(motion.cyclesS, 2) },
    size,
  ];
}
