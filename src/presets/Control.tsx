import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenGeometry } from '@/optics/geometry';
import { useScale } from '@/storage/calibration';
import { Choice } from '@/ui/Choice';
import { ColourControl } from '@/ui/ColourControl';
import type { Glyph } from '@/ui/Icon';
import { NumberControl } from '@/ui/NumberControl';
import { Toggle } from '@/ui/Toggle';

import { type PresetRules, unitOf } from './presets';
import type { Preset, Spec } from './specs';
import { type Units, useUnits } from './useUnits';

/** A preset while its controls are on screen. */
export interface Form<P> {
  rules: PresetRules<P>;
  preset: P;
  geometry: ScreenGeometry;
  units: Units;
  change(changed: Partial<P>, held?: keyof P): void;
}

interface Props<P> {
  form: Pick<Form<P>, 'rules' | 'preset' | 'change'>;
  name: keyof P & string;
  /** For a choice of directions, which keeps its order in every language. */
  glyphs?: Record<string, Glyph>;
  hideLabel?: boolean;
  columns?: number;
  /** For a switch. */
  detail?: string;
}

/** The control that a setting's spec calls for. */
export function Control<P extends Preset>({ form, name, glyphs, hideLabel, columns, detail }: Props<P>): ReactNode {
  const { t } = useTranslation();
  const units = useUnits(useScale());
  const spec: Spec = form.rules.specs[name];
  const value = form.preset[name];
  const shared = {
    label: t(spec.label),
    // Choosing again what is chosen must not bring back the defaults that go with it.
    onChange: (next: Preset[string]) => void (next !== value && form.change({ [name]: next } as Partial<P>)),
  };

  switch (spec.kind) {
    case 'number': {
      const { min, max, step, whole, orZero } = spec;
      return (
        <NumberControl
          {...shared}
          {...{ min, max, step, whole, orZero }}
          unit={unitOf(spec, form.preset, units)}
          value={value as number}
        />
      );
    }
    case 'choice': {
      const options = Object.entries(spec.options).map(([option, key]) => ({
        value: option,
        label: t(key),
        glyph: glyphs?.[option],
      }));
      return (
        <Choice
          {...shared}
          options={options}
          hideLabel={hideLabel}
          columns={columns}
          ltr={Boolean(glyphs)}
          value={value as string}
        />
      );
    }
    case 'colour':
      return <ColourControl {...shared} value={value as string} />;
    case 'toggle':
      return <Toggle {...shared} detail={detail} value={value as boolean} />;
  }
}
