import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIn } from '@/i18n/units';
import { Control, type Form } from '@/presets/Control';
import { InfantControls } from '@/setUp/InfantControls';
import { ARROWS } from '@/stimulus/arrows';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';

import { CAUTION_PAIRS_S, planDrum } from './drum';
import type { OknPreset } from './preset';

export function DrumControls({ form }: { form: Form<OknPreset> }): ReactNode {
  const { t } = useTranslation();
  const { preset, geometry, units, change } = form;
  const speedUnit = units.drumSpeed(preset.distanceCm);
  const { held, speedDegS, pairsS } = planDrum(preset, geometry);
  const { stripeWidthMm, distanceCm } = held ?? {};
  // Someone who works in px/s expects that figure to stay when the distance changes.
  const keepingPx = { ...form, change: (changed: Partial<OknPreset>) => change(changed, 'speedPxS') };

  return (
    <>
      <Control form={form} name="direction" glyphs={ARROWS} hideLabel />
      <Control form={form} name="speedDegS" />
      <Control form={form} name="stripeWidthMm" />
      {geometry.calibrated && <Control form={units.speedInPx ? keepingPx : form} name="distanceCm" />}
      {held && (
        <Note
          caution
          text={t('optokinetic.held', {
            speed: formatIn(speedUnit, speedDegS),
            asked: formatIn(speedUnit, preset.speedDegS),
          })}
        >
          {stripeWidthMm ? (
            <Button
              label={t('optokinetic.useWidth', { width: formatIn(units.length, stripeWidthMm) })}
              onPress={() => change({ stripeWidthMm })}
            />
          ) : null}
          {distanceCm && !units.speedInPx ? (
            <Button
              label={t('setUp.useDistance', { distance: formatIn(units.distance, distanceCm) })}
              onPress={() => change({ distanceCm })}
            />
          ) : null}
        </Note>
      )}
      {pairsS > CAUTION_PAIRS_S && <Note caution text={t('optokinetic.flicker')} />}
      <Control form={form} name="pattern" />
      <Control form={form} name="colorA" />
      <Control form={form} name="colorB" />
    </>
  );
}

export function MoreDrumControls({ form }: { form: Form<OknPreset> }): ReactNode {
  return (
    <>
      <Control form={form} name="reverse" />
      {form.preset.reverse && <Control form={form} name="reverseEveryS" />}
      <InfantControls form={form} />
    </>
  );
}
