import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIn } from '@/i18n/units';
import { Control, type Form } from '@/presets/Control';
import { InfantControls } from '@/setUp/InfantControls';
import { TargetLookControls } from '@/setUp/TargetLookControls';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';

import { planMotion } from './motion';
import type { TargetPreset } from './preset';
import { planReach } from './reach';

interface Props {
  form: Form<TargetPreset>;
}

/** Says what the screen cannot deliver, and what would. */
function Limits({ form: { preset, geometry, units, change } }: Props): ReactNode {
  const { t } = useTranslation();
  const { amplitudeDeg, limited } = planReach(preset, geometry);
  const motion = planMotion(preset, geometry, 1);
  if (amplitudeDeg === 0) return null;

  const span = units.span(preset.distanceCm);
  const amplitudes = { amplitude: formatIn(span, amplitudeDeg), asked: formatIn(span, preset.amplitudeDeg) };
  const distanceCm = geometry.calibrated ? limited?.distanceCm : null;
  function advice() {
    if (limited?.byRotating) return t('target.limitedRotate', amplitudes);
    if (distanceCm) return t('target.limitedNearer', amplitudes);
    if (!geometry.calibrated || !limited?.rotatedDistanceCm) return t('target.limited', amplitudes);
    return t('target.limitedRotateNearer', {
      ...amplitudes,
      distance: formatIn(units.distance, limited.rotatedDistanceCm),
    });
  }
  return (
    <>
      {limited && (
        <Note text={advice()}>
          {distanceCm ? (
            <Button
              label={t('setUp.useDistance', { distance: formatIn(units.distance, distanceCm) })}
              onPress={() => change({ distanceCm })}
            />
          ) : null}
        </Note>
      )}
      {motion.mode === 'pursuit' && motion.speedDegS < preset.speedDegS && (
        <Note
          caution
          text={t('target.held', { speed: formatIn(units.targetSpeed(preset.distanceCm), motion.speedDegS) })}
        />
      )}
    </>
  );
}

export function TargetControls({ form }: Props): ReactNode {
  const { preset, geometry } = form;
  return (
    <>
      <Control form={form} name="mode" hideLabel />
      <Control form={form} name="path" hideLabel />
      {preset.mode === 'pursuit' ? (
        <Control key="speed" form={form} name="speedDegS" />
      ) : (
        <Control key="interval" form={form} name="intervalMs" />
      )}
      <Control form={form} name="amplitudeDeg" />
      {geometry.calibrated && <Control form={form} name="distanceCm" />}
      <Limits form={form} />
      <TargetLookControls form={form} />
    </>
  );
}

function Variations({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { mode, path, randomTiming, randomPosition } = form.preset;
  if (mode === 'pursuit') {
    return path !== 'circle' && <Control form={form} name="sinusoidal" detail={t('target.sinusoidalDetail')} />;
  }
  return (
    <>
      <Control form={form} name="randomTiming" />
      <Control form={form} name="randomPosition" />
      {(randomTiming || randomPosition) && (
        <>
          <Control form={form} name="seed" />
          <Text variant="caption" tone="muted">
            {t('target.seedDetail')}
          </Text>
        </>
      )}
    </>
  );
}

export function MoreTargetControls({ form }: Props): ReactNode {
  return (
    <>
      <Variations form={form} />
      <InfantControls form={form} />
    </>
  );
}
