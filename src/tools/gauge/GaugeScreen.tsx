import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeepAwake } from '@/device/screen/KeepAwake';
import type { StepProps } from '@/feature/featureModule';
import { toggleSpec } from '@/presets/specs';
import { createPresetStore } from '@/presets/usePreset';
import { useScale } from '@/storage/calibration';
import { Button, IconButton } from '@/ui/Button';
import { GuideButton } from '@/ui/GuideButton';
import { useNavigator } from '@/ui/navigation';
import { Header, Screen } from '@/ui/Screen';
import { FixedScheme } from '@/ui/theme';

import { GaugeView, useBriefWords } from './GaugeView';

/** A bright screen constricts the pupil that is being looked at. */
const DARK_AT_FIRST = true;

export const gaugeRules = { specs: { dark: toggleSpec('gauge.dark', DARK_AT_FIRST) } };
export const presetStore = createPresetStore<{ dark: boolean }>('gauge', gaugeRules);

export function GaugeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const dark = presetStore.use(({ preset }) => preset?.dark ?? DARK_AT_FIRST);
  const { fault } = useScale();
  const brief = useBriefWords();
  const calibrate = (
    <Button
      kind={fault === 'notCalibrated' ? 'outlined' : 'quiet'}
      glyph={Ruler}
      iconOnly={brief}
      label={t('calibration.calibrate')}
      onPress={() => navigator.navigate('calibration')}
    />
  );
  return (
    <FixedScheme value={dark ? 'dark' : 'light'}>
      <Screen>
        <KeepAwake />
        <Header title={t('gauge.name')}>
          {brief && calibrate}
          <GuideButton tool="gauge" />
          <IconButton
            glyph={dark ? Sun : Moon}
            label={t(dark ? 'gauge.light' : 'gauge.dark')}
            onPress={() => void presetStore.update({ preset: { dark: !dark } })}
          />
        </Header>
        <GaugeView>{!brief && calibrate}</GaugeView>
      </Screen>
    </FixedScheme>
  );
}

export function GaugeStep({ preset, zoom }: StepProps): ReactNode {
  return (
    <FixedScheme value={preset.dark ? 'dark' : 'light'}>
      <GaugeView zoom={zoom} />
    </FixedScheme>
  );
}
