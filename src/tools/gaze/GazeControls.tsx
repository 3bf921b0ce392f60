import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Control, type Form } from '@/presets/Control';
import { TargetLookControls } from '@/setUp/TargetLookControls';
import { Choice } from '@/ui/Choice';

import type { GazePreset } from './preset';

export function GazeControls({ form }: { form: Form<GazePreset> }): ReactNode {
  const { t } = useTranslation();
  const { preset, geometry, change } = form;
  const modes = [
    { value: true, label: t('gaze.auto') },
    { value: false, label: t('gaze.manual') },
  ];
  return (
    <>
      <Choice
        label={t('gaze.advance')}
        hideLabel
        options={modes}
        value={preset.auto}
        onChange={(auto) => change({ auto })}
      />
      {preset.auto && <Control form={form} name="dwellS" />}
      <Control form={form} name="moveDevice" detail={t('gaze.moveDeviceDetail')} />
      {geometry.calibrated && !preset.moveDevice && <Control form={form} name="distanceCm" />}
      <TargetLookControls form={form} />
    </>
  );
}
