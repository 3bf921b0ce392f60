import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Control, type Form } from '@/presets/Control';
import { TargetLookControls } from '@/setUp/TargetLookControls';
import { Choice } from '@/ui/Choice';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';

import { spansOf } from './positions';
import type { GazePreset } from './preset';

export function GazeControls({ form }: { form: Form<GazePreset> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { preset, geometry, change } = form;
  const modes = [
    { value: true, label: t('gaze.auto') },
    { value: false, label: t('gaze.manual') },
  ];
  return (
    <>
      {spansOf(preset, geometry).some(({ tooSmall }) => tooSmall) && <Note caution text={t('gaze.noRange')} />}
      <Row
        label={t('gaze.camera.open')}
        detail={t('gaze.camera.detail')}
        onPress={() => navigator.navigate('gazeCamera')}
      />
      <Control form={form} name="moveDevice" detail={t('gaze.moveDeviceDetail')} />
      <Choice
        label={t('gaze.advance')}
        hideLabel
        options={modes}
        value={preset.auto}
        onChange={(auto) => change({ auto })}
      />
      {preset.auto && <Control form={form} name="dwellS" />}
      {geometry.calibrated && !preset.moveDevice && <Control form={form} name="distanceCm" />}
      <TargetLookControls form={form} />
    </>
  );
}
