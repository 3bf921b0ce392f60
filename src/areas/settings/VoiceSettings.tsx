import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { speaker } from '@/device/speaker';
import { speak, spokenLanguage } from '@/i18n/speech';
import { settings, useSettings } from '@/storage/settings';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Toggle } from '@/ui/Toggle';

export function VoiceSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const voiceCues = useSettings((state) => state.voiceCues);
  const [listed, setListed] = useState(false);
  useEffect(() => void speaker.loadVoices().then(() => setListed(true)), []);

  const spoken = spokenLanguage();
  const status = spoken === i18n.language || !listed ? 'voiceHint' : spoken ? 'voiceEnglish' : 'voiceNone';
  return (
    <>
      <Toggle
        label={t('settings.voiceCues')}
        value={voiceCues}
        onChange={(on) => void settings.update({ voiceCues: on })}
      />
      {voiceCues && (
        <Row
          label={t('settings.testVoice')}
          detail={t(`settings.${status}`)}
          trailing={<Icon glyph={Volume2} tone="muted" />}
          onPress={() => speak({ key: 'settings.voiceSample' })}
        />
      )}
    </>
  );
}
