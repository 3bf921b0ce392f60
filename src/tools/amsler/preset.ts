import { shallow } from 'zustand/shallow';

import type { PresetRules } from '@/presets/presets';
import { choiceSpec, type PresetOf, toggleSpec } from '@/presets/specs';
import { createPresetStore } from '@/presets/usePreset';

const specs = {
  /** The standard charts, 1 to 7. */
  pattern: choiceSpec(
    'amsler.pattern.label',
    {
      grid: 'amsler.pattern.grid',
      diagonals: 'amsler.pattern.diagonals',
      red: 'amsler.pattern.red',
      dots: 'amsler.pattern.dots',
      lines: 'amsler.pattern.lines',
      reading: 'amsler.pattern.reading',
      fine: 'amsler.pattern.fine',
    },
    'grid',
  ),
  eye: choiceSpec('amsler.eye.label', { L: 'amsler.eye.L', R: 'amsler.eye.R' }, 'R'),
  /** Exchanges the black and white of the standard chart. */
  inverted: toggleSpec('amsler.inverted', false),
  /** Turns the parallel lines of chart 5 upright. */
  vertical: toggleSpec('amsler.vertical', false),
  whole: toggleSpec('amsler.whole', false),
};

export type AmslerPreset = PresetOf<typeof specs>;
export type Pattern = AmslerPreset['pattern'];

/** Which chart it is, whoever looks at it and at whatever size. */
export type Look = Pick<AmslerPreset, 'pattern' | 'inverted' | 'vertical'>;

export const amslerRules = { specs } satisfies PresetRules<AmslerPreset>;
export const presetStore = createPresetStore<AmslerPreset>('amsler', amslerRules);

export const lookOf = ({ pattern, inverted, vertical }: Look): Look => ({ pattern, inverted, vertical });
export const isSameLook = (one: Look, other: Look): boolean => shallow(lookOf(one), lookOf(other));
