import { PX_A_SECOND, SECONDS } from '@/i18n/units';
import { offsetDeg, offsetMm } from '@/optics/angles';
import { clamp, type ScreenGeometry } from '@/optics/geometry';
import type { PresetRules } from '@/presets/presets';
import { choiceSpec, colourSpec, distanceSpec, numberSpec, type PresetOf, toggleSpec } from '@/presets/specs';
import { infantSpecs } from '@/presets/targetSpecs';

const WIDTH_MM = { min: 2, max: 50, step: 1 };
const SPEED_DEG_S = { min: 1, max: 60, step: 1 };

/** More stripe pairs than this in view is the consensus limit for a pattern that drifts one way. */
const PAIRS_IN_VIEW = 8;

function defaultWidthMm({ widthPx, heightPx, pxPerMm }: ScreenGeometry): number {
  return clamp(Math.ceil(Math.max(widthPx, heightPx) / pxPerMm / (2 * PAIRS_IN_VIEW)), 20, WIDTH_MM.max);
}

const specs = {
  pattern: choiceSpec(
    'optokinetic.pattern',
    {
      bars: 'optokinetic.bars',
      checker: 'optokinetic.checker',
      sine: 'optokinetic.sine',
      pictures: 'optokinetic.pictures',
    },
    'bars',
  ),
  direction: choiceSpec(
    'optokinetic.direction',
    { L: 'direction.L', R: 'direction.R', U: 'direction.U', D: 'direction.D' },
    'L',
  ),
  speedDegS: numberSpec('setUp.speed', { unit: 'drumSpeed', ...SPEED_DEG_S }, 15),
  // The same speed on this screen. Its real limits are those of speedDegS.
  speedPxS: numberSpec('setUp.speed', { unit: PX_A_SECOND, min: 0, max: Number.MAX_SAFE_INTEGER, step: 1 }, 0),
  stripeWidthMm: numberSpec('optokinetic.stripeWidth', { unit: 'length', ...WIDTH_MM }, defaultWidthMm),
  distanceCm: distanceSpec,
  colorA: colourSpec('optokinetic.colourA', '#000000'),
  colorB: colourSpec('optokinetic.colourB', '#FFFFFF'),
  reverse: toggleSpec('optokinetic.reverse', false),
  reverseEveryS: numberSpec('optokinetic.reverseEvery', { unit: SECONDS, min: 5, max: 60, step: 1 }, 10),
  ...infantSpecs,
};

export type OknPreset = PresetOf<typeof specs>;

const degreesFromPx = (speedPxS: number, distanceCm: number, geometry: ScreenGeometry) =>
  offsetDeg(speedPxS / geometry.pxPerMm, distanceCm);

export const oknRules = {
  specs,

  /** The two speeds are one. Degrees win, unless px alone were set. */
  normalise(preset, changed, geometry) {
    const { distanceCm } = preset;
    const inPx = changed.speedPxS !== undefined && changed.speedDegS === undefined;
    const asked = inPx ? degreesFromPx(preset.speedPxS, distanceCm, geometry) : preset.speedDegS;
    const speedDegS = clamp(asked, SPEED_DEG_S.min, SPEED_DEG_S.max);
    return { ...preset, speedDegS, speedPxS: offsetMm(speedDegS, distanceCm) * geometry.pxPerMm };
  },

  conflicts(preset, { speedPxS, speedDegS }) {
    const wasHeld = speedPxS !== undefined && speedDegS === undefined && Math.abs(speedPxS - preset.speedPxS) > 0.5;
    return wasHeld ? ['speedPxS'] : [];
  },
} satisfies PresetRules<OknPreset>;
