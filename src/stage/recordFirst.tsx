import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recorder } from '@/capture/recorder';
import type { ScreenGeometry } from '@/optics/geometry';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { ControlPanel } from './ControlPanel';
import { clearAreas } from './placement';

/** Time for "Recording" to be said before the first cue cuts it off. */
const ANNOUNCE_MS = 800;

/**
 * Starts a recording, with the stimulus `waiting` until the camera runs or is known not to. It is `cancelled` if the
 * examiner left meanwhile.
 */
export function useRecordFirst(recorder: Recorder, armed: boolean): { waiting: boolean; cancelled: boolean } {
  const [state, setState] = useState({ waiting: armed, cancelled: false });
  useEffect(() => {
    if (!armed) return;
    void recorder.start().then((began) => {
      // The set-up has already warned of it.
      recorder.use.setState({ lowSpace: false });
      const proceed = () => {
        const { phase, trouble } = recorder.use.getState();
        setState({ waiting: false, cancelled: phase !== 'recording' && trouble === null });
      };
      setTimeout(proceed, began ? ANNOUNCE_MS : 0);
    });
  }, [armed, recorder]);
  return state;
}

/** Stands in for the stimulus while the camera starts. */
export function CameraStarting({ geometry, onExit }: { geometry: ScreenGeometry; onExit: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ControlPanel
      area={clearAreas(geometry, [])[0]}
      controls={{ visibility: 'shown', held: false }}
      buttons={<Button glyph={X} label={t('stage.exit')} onPress={onExit} />}
    >
      <Text aria-live="polite" variant="caption" tone="muted" centred>
        {t('capture.starting')}
      </Text>
    </ControlPanel>
  );
}
