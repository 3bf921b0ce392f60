import { COUNT, MS_AS_SECONDS } from '@/i18n/units';
import type { PresetRules } from '@/presets/presets';
import { choiceSpec, numberSpec, type PresetOf } from '@/presets/specs';

import { litS, phasesOf } from './sequence';

/** No phase is shorter, so nothing flashes above 1 Hz. */
const MIN_PHASE_MS = 500;
/** The most light in one run. It counts both eyes together, since a screen or a distant torch lights both. */
export const MAX_LIT_S = 30;

const DEFAULT_PHASE_MS = 3000;
const SIDES = { L: 'reflex.lit.L', R: 'reflex.lit.R' } as const;

const specs = {
  type: choiceSpec(
    'reflex.sequence',
    {
      direct: 'reflex.type.direct',
      consensual: 'reflex.type.consensual',
      alternating: 'reflex.type.alternating',
      lightDark: 'reflex.type.lightDark',
    },
    'direct',
  ),
  onMs: numberSpec(
    'reflex.onTime',
    { unit: MS_AS_SECONDS, min: MIN_PHASE_MS, max: 10_000, step: 500 },
    DEFAULT_PHASE_MS,
  ),
  offMs: numberSpec('reflex.offTime', { unit: MS_AS_SECONDS, min: 0, max: 10_000, step: 500 }, DEFAULT_PHASE_MS),
  cycles: numberSpec('reflex.cycles', { unit: COUNT, min: 1, max: 10, step: 1, whole: true }, 3),
  eye: choiceSpec('reflex.eye', { ...SIDES, both: 'reflex.lit.both' }, 'L'),
};

export type ReflexPreset = PresetOf<typeof specs>;

function maxCycles(preset: ReflexPreset): number {
  let cycles = specs.cycles.max;
  while (cycles > 1 && litS(phasesOf({ ...preset, cycles })) > MAX_LIT_S + 1e-9) cycles--;
  return cycles;
}

const allowsOffMs = ({ type }: ReflexPreset, offMs: number) =>
  offMs >= MIN_PHASE_MS || (offMs === 0 && type === 'alternating');

export const reflexRules: PresetRules<ReflexPreset> = {
  specs,
  narrowed: rulesFor,
  litS: (preset) => litS(phasesOf(preset)),

  normalise(given, changed) {
    const preset = { ...given };
    if (changed.type === 'alternating') {
      preset.onMs = changed.onMs ?? DEFAULT_PHASE_MS;
      preset.offMs = changed.offMs ?? 0;
    }
    if (preset.type === 'alternating' && preset.eye === 'both') preset.eye = 'L';
    if (!allowsOffMs(preset, preset.offMs)) preset.offMs = preset.offMs === 0 ? DEFAULT_PHASE_MS : MIN_PHASE_MS;
    return { ...preset, cycles: Math.min(preset.cycles, maxCycles(preset)) };
  },

  conflicts: (preset, given) =>
    (['offMs', 'cycles', 'eye'] as const).filter((name) => (given[name] ?? preset[name]) !== preset[name]),
};

/** The specs narrowed to what this preset allows, so that a control offers nothing that `normalise` would take back. */
export function rulesFor(preset: ReflexPreset): PresetRules<ReflexPreset> {
  const cycles = { ...specs.cycles, max: maxCycles(preset) };
  const swings = preset.type === 'alternating';
  const offMs = { ...specs.offMs, min: MIN_PHASE_MS, orZero: swings };
  return { specs: { ...specs, cycles, offMs, eye: swings ? choiceSpec('reflex.firstEye', SIDES, 'L') : specs.eye } };
}
