import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatIn, SECONDS } from '@/i18n/units';
import { Control } from '@/presets/Control';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';

import { type Lamp, sourceStore } from './light/source';
import { MAX_LIT_S, type ReflexPreset, rulesFor } from './preset';

interface Props {
  preset: ReflexPreset;
  change: (changed: Partial<ReflexPreset>) => void;
  lamp: Lamp;
  onTest: () => void;
  onClose: () => void;
  /** Further settings. */
  children: ReactNode;
}

/** The durations, cycles and eye of the chosen sequence, and the light that plays it. */
export function SettingsDialog({ preset, change, lamp, onTest, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { source, screenOnly, ready } = lamp;
  const form = { rules: rulesFor(preset), preset, change };
  const sources = (['torch', 'screen'] as const).map((value) => ({ value, label: t(`reflex.${value}`) }));
  const actions = (
    <>
      <Button glyph={Flashlight} label={t('reflex.testLight')} disabled={!ready} onPress={onTest} />
      <Button kind="primary" label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={t(`reflex.type.${preset.type}`)} onClose={onClose} actions={actions}>
      <View>
        <Control form={form} name="onMs" />
        <Control form={form} name="offMs" />
        <Control form={form} name="cycles" />
        <Text variant="caption" tone="muted">
          {t('reflex.limit', { limit: formatIn(SECONDS, MAX_LIT_S) })}
        </Text>
        {preset.type !== 'lightDark' && <Control form={form} name="eye" />}
        {!screenOnly && (
          <Choice
            label={t('reflex.light')}
            options={sources}
            value={source}
            onChange={(chosen) => void sourceStore.update({ source: chosen })}
          />
        )}
        <Text variant="caption" tone="muted">
          {t(source === 'torch' ? 'reflex.torchHint' : 'reflex.screenNotice')}
        </Text>
        {children}
      </View>
    </Dialog>
  );
}
