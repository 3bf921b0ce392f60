import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { formatIn, SECONDS } from '@/i18n/units';
import { Figures } from '@/stimulus/Figures';
import type { Kit } from '@/stimulus/kit';
import type { Showing } from '@/stimulus/scene';
import type { Preset, Spec } from '@/stimulus/specs';
import { useUnits } from '@/stimulus/useUnits';
import { Text } from '@/ui/Text';

/** The settings that a run began with, and what the screen delivered. */
export function RunSettings({ kit, showing: { preset, field } }: { kit: Kit; showing: Showing<Preset> }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits(field);

  /** Null for a setting that the picture or the figures already tell. */
  function valueOf(name: string, spec: Spec): string | null {
    const value = preset[name];
    if (spec.kind === 'choice') return t(spec.options[String(value)]);
    if (typeof value !== 'number') return null;
    if (name === 'distanceCm') return field.calibrated ? formatIn(units.distance, value) : null;
    if (kit.stimulus) return null;
    return name.endsWith('Ms') ? formatIn(SECONDS, value / 1000) : formatNumber(value, 1);
  }

  const settings = Object.entries<Spec>(kit.setUp!.rules.specs).flatMap(([name, spec]) => {
    const [label, value] = [t(spec.label), valueOf(name, spec)];
    if (spec.kind === 'toggle') return preset[name] ? [label] : [];
    if (value === null) return [];
    // "Right eye" needs no "Eye" before it.
    return value.toLowerCase().includes(label.toLowerCase()) ? [value] : [t('player.setting', { label, value })];
  });
  return (
    <View>
      {kit.stimulus && <Figures figures={kit.stimulus.figures(preset, field, units)} />}
      <Text variant="caption">{t('player.settings', { settings: settings.join(' · ') })}</Text>
    </View>
  );
}
