import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/capture/RecordButton';
import type { Recorder } from '@/capture/recorder';
import { RecordingNotes } from '@/capture/RecordingNotes';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';

import { useFreeze } from './estimate/useFreeze';
import type { Lamp } from './light/source';
import type { LightRun } from './light/useLight';
import { MAX_LIT_S } from './preset';

/** Steady light, Record and Estimate. */
export function CameraActions({
  recorder,
  lamp,
  light,
}: {
  recorder: Recorder;
  lamp: Lamp;
  light: LightRun;
}): ReactNode {
  const { t } = useTranslation();
  const { busy, failed, cause, freeze } = useFreeze(recorder, light.stop);
  const canTakeStill = recorder.use((state) => state.camera?.canTakeStill);
  const running = light.programme?.kind === 'sequence';
  const steady = light.programme?.kind === 'steady';
  return (
    <>
      <RecordingNotes recorder={recorder} />
      {failed && <Note caution text={t(cause ?? 'estimate.failed')} />}
      <View style={styles.row}>
        <Button
          glyph={steady ? FlashlightOff : Flashlight}
          label={t(steady ? 'reflex.cue.off' : 'reflex.steady')}
          // The screen faces away from whatever the rear camera sees.
          disabled={lamp.source !== 'torch' || !lamp.ready || running}
          onPress={steady ? light.stop : () => light.shine(MAX_LIT_S)}
          style={styles.tile}
        />
        <RecordButton recorder={recorder} disabled={running || busy} style={styles.tile} />
        <Button
          glyph={ScanEye}
          label={t('estimate.name')}
          disabled={!canTakeStill || !lamp.ready || busy}
          onPress={freeze}
          style={styles.tile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 8 },
  tile: { flexGrow: 1, minWidth: '30%', minHeight: 56, flexDirection: 'column', gap: 2, paddingHorizontal: 4 },
});
