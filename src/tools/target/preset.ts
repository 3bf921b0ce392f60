import { COUNT, MILLISECONDS } from '@/i18n/units';
import { spanDeg } from '@/optics/angles';
import { clamp, type ScreenGeometry, roomMm } from '@/optics/geometry';
import type { PresetRules } from '@/presets/presets';
import { choiceSpec, distanceSpec, numberSpec, type PresetOf, toggleSpec } from '@/presets/specs';
import { infantSpecs, targetLookSpecs } from '@/presets/targetSpecs';

const SPEED_DEG_S = { min: 2, max: 40, step: 1 };
const DEFAULT_AMPLITUDE_DEG = 20;
const DEFAULT_CYCLES_S = 0.4;

/** Slow enough to stay a glide on every path, whichever way this screen is held. */
function defaultSpeedDegS(geometry: ScreenGeometry): number {
  const { x, y } = roomMm(geometry, targetLookSpecs.sizeMm.initial(geometry));
  const amplitudeDeg = Math.min(DEFAULT_AMPLITUDE_DEG, spanDeg(Math.min(x, y), distanceSpec.initial(geometry)));
  // Held the other way, the short side may lose up to an eighth to the system's bars.
  return clamp(Math.floor(2 * amplitudeDeg * (7 / 8) * DEFAULT_CYCLES_S), SPEED_DEG_S.min, 12);
}

const specs = {
  mode: choiceSpec('target.mode', { pursuit: 'target.pursuit', saccade: 'target.saccade' }, 'pursuit'),
  path: choiceSpec('target.path', { h: 'target.horizontal', v: 'target.vertical', circle: 'target.circular' }, 'h'),
  speedDegS: numberSpec('setUp.speed', { unit: 'targetSpeed', ...SPEED_DEG_S }, defaultSpeedDegS),
  intervalMs: numberSpec('target.interval', { unit: MILLISECONDS, min: 300, max: 3000, step: 50 }, 1000),
  amplitudeDeg: numberSpec('target.amplitude', { unit: 'span', min: 5, max: 40, step: 1 }, DEFAULT_AMPLITUDE_DEG),
  distanceCm: distanceSpec,
  ...targetLookSpecs,
  sinusoidal: toggleSpec('target.sinusoidal', false),
  randomTiming: toggleSpec('target.randomTiming', false),
  randomPosition: toggleSpec('target.randomPosition', false),
  // 0 draws a new seed for each run.
  seed: numberSpec('target.seed', { unit: COUNT, min: 0, max: 99, step: 1, whole: true }, 0),
  ...infantSpecs,
};

export type TargetPreset = PresetOf<typeof specs>;

export const targetRules = { specs } satisfies PresetRules<TargetPreset>;
