import CircleDot from 'lucide-react-native/icons/circle-dot';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recorder } from '@/capture/recorder';
import { RecordingNotes } from '@/capture/RecordingNotes';
import type { Facing } from '@/device/camera/cameraTypes';
import type { ScreenGeometry } from '@/optics/geometry';
import { ControlPanel } from '@/stage/ControlPanel';
import { clearAreas } from '@/stage/placement';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useClicker } from '../player/useClicker';

export const AIMING = { back: 'examination.aimBack', front: 'examination.aimFront' } as const;

interface Props {
  recorder: Recorder;
  geometry: ScreenGeometry;
  /** The camera for the next step. Undefined after the last. */
  next: Facing | undefined;
  onContinue: () => void;
  onExit: () => void;
}

/** Where the camera must change, or has stopped. It waits for the examiner, so no light comes before it is aimed. */
export function BetweenParts({ recorder, geometry, next, onContinue, onExit }: Props): ReactNode {
  const { t } = useTranslation();
  const over = recorder.use(({ askLabel }) => askLabel) || !next;
  const ready = recorder.use(({ phase, facing }) => phase === 'idle' && facing === next) && !over;
  useClicker(ready ? onContinue : undefined, undefined);
  const buttons = (
    <View style={styles.row}>
      <Button glyph={X} label={t('stage.exit')} onPress={onExit} style={styles.exit} />
      {!over && (
        <Button
          kind="primary"
          glyph={CircleDot}
          label={t('examination.continue')}
          disabled={!ready}
          onPress={onContinue}
          style={styles.main}
        />
      )}
    </View>
  );
  return (
    <ControlPanel area={clearAreas(geometry, [])[0]} controls={{ visibility: 'shown', held: true }} buttons={buttons}>
      <RecordingNotes recorder={recorder} onRetry={onContinue} />
      <Text role="heading" aria-level={1} aria-live="polite" variant="heading">
        {t(over ? 'stage.finished' : AIMING[next])}
      </Text>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  exit: { flexGrow: 1 },
  main: { flexGrow: 4 },
});
