import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recorder } from '@/capture/recorder';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { FadingPanel } from './FadingPanel';

/** Time for "Recording" to be said before the first cue cuts it off. */
const ANNOUNCE_MS = 800;

/** Starts a recording, and says when a stimulus may follow: once the camera runs, or is known not to. */
export function useRecordFirst(recorder: Recorder, armed: boolean): boolean {
  const [waiting, setWaiting] = useState(armed);
  useEffect(() => {
    if (!armed) return;
    void recorder.start().then((began) => {
      // The set-up has already warned of it.
      recorder.use.setState({ lowSpace: false });
      setTimeout(() => setWaiting(false), began ? ANNOUNCE_MS : 0);
    });
  }, [armed, recorder]);
  return waiting;
}

/** Stands in for the stimulus while the camera starts. */
export function CameraStarting({ onExit }: { onExit: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FadingPanel held>
      <Text aria-live="polite" variant="caption" tone="muted" centred>
        {t('capture.starting')}
      </Text>
      <Button glyph={X} label={t('stage.exit')} onPress={onExit} />
    </FadingPanel>
  );
}
