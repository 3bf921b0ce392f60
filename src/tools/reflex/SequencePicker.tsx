import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { formatIn, MS_AS_SECONDS } from '@/i18n/units';
import { Control } from '@/presets/Control';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useLayout } from '@/ui/useLayout';

import { type ReflexPreset, reflexRules } from './preset';

interface Props {
  preset: ReflexPreset;
  change: (changed: Partial<ReflexPreset>) => void;
  onAdjust: () => void;
}

/** The four sequences, and one line that states the chosen one's settings and opens them. */
export function SequencePicker({ preset, change, onAdjust }: Props): ReactNode {
  const { t } = useTranslation();
  const { wide, largeText } = useLayout();
  const { type, onMs, offMs, cycles, eye } = preset;
  const timing = t('reflex.timing', {
    on: formatIn(MS_AS_SECONDS, onMs),
    off: formatIn(MS_AS_SECONDS, offMs),
    cycles: formatNumber(cycles),
  });
  const oneSided = type === 'direct' || type === 'consensual';
  return (
    <>
      <Control
        form={{ rules: reflexRules, preset, change }}
        name="type"
        hideLabel
        columns={wide || largeText ? undefined : 2}
      />
      <Row
        label={t('reflex.settings')}
        detail={oneSided ? `${timing} · ${t(`reflex.lit.${eye}`)}` : timing}
        trailing={<Icon glyph={SlidersHorizontal} size={20} />}
        onPress={onAdjust}
      />
    </>
  );
}
