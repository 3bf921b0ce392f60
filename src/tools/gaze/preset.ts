import { SECONDS } from '@/i18n/units';
import type { PresetRules } from '@/presets/presets';
import { distanceSpec, numberSpec, type PresetOf, toggleSpec } from '@/presets/specs';
import { targetLookSpecs } from '@/presets/targetSpecs';

const specs = {
  auto: toggleSpec('gaze.auto', true),
  dwellS: numberSpec('gaze.dwell', { unit: SECONDS, min: 1, max: 10, step: 0.5 }, 3),
  moveDevice: toggleSpec('gaze.moveDevice', false),
  distanceCm: distanceSpec,
  ...targetLookSpecs,
};

export type GazePreset = PresetOf<typeof specs>;

export const gazeRules = { specs } satisfies PresetRules<GazePreset>;
