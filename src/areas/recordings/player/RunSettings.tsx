import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeatureModule } from '@/feature/featureModule';
import { formatIn } from '@/i18n/units';
import { unitOf } from '@/presets/presets';
import type { Preset, Spec } from '@/presets/specs';
import { useUnits } from '@/presets/useUnits';
import { Figures } from '@/stimulus/Figures';
import type { SceneInput } from '@/stimulus/scene';
import { Text } from '@/ui/Text';

/** The settings that a run began with, and what the screen delivered. */
export function RunSettings({
  feature,
  sceneInput: { preset, geometry },
}: {
  feature: FeatureModule;
  sceneInput: SceneInput<Preset>;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits(geometry);

  /** Null for a setting that the picture or the figures already tell. */
  function valueOf(name: string, spec: Spec): string | null {
    const value = preset[name];
    if (spec.kind === 'choice') return t(spec.options[String(value)]);
    if (spec.kind !== 'number') return null;
    const stated = spec.unit === 'distance' ? geometry.calibrated : !feature.stimulus;
    return stated ? formatIn(unitOf(spec, preset, units), value as number) : null;
  }

  const settings = Object.entries<Spec>(feature.setUp!.rules.specs).flatMap(([name, spec]) => {
    const [label, value] = [t(spec.label), valueOf(name, spec)];
    if (spec.kind === 'toggle') return preset[name] ? [label] : [];
    if (value === null) return [];
    // "Right eye" needs no "Eye" before it.
    return value.toLowerCase().includes(label.toLowerCase()) ? [value] : [t('player.setting', { label, value })];
  });
  return (
    <View>
      {feature.stimulus && <Figures figures={feature.stimulus.figures(preset, geometry, units)} />}
      <Text variant="caption">{t('player.settings', { settings: settings.join(' · ') })}</Text>
    </View>
  );
}
