import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraChoice } from '@/capture/CameraChoice';
import { CameraRefused } from '@/capture/CameraRefused';
import { RecordingKeeper } from '@/capture/RecordingKeeper';
import { RecordingNotes } from '@/capture/RecordingNotes';
import { createStageLog } from '@/capture/stageLog';
import { useCameraAccess } from '@/capture/useCameraAccess';
import { useRecording } from '@/capture/useRecording';
import { speaker } from '@/device/speaker';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { SplitLayout } from '@/ui/SplitLayout';
import { Text } from '@/ui/Text';
import { FixedScheme } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import type { Position } from '../positions';
import type { GazePreset } from '../preset';
import { SheetButton } from '../SheetButton';
import { Cues } from './Cues';
import { cropToGuides, previewShape } from './guides';
import { Viewfinder } from './Viewfinder';

/** Fixed, so that the guides stay where they are when the controls change. */
const CONTROLS_PX = 200;

/** As orthoptists take the picture: the examiner films with the rear camera, and moves a target of their own. */
export function CameraScreen({ settings }: { settings: Partial<GazePreset> }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { widthPx, heightPx, textScale } = useLayout();
  const access = useCameraAccess();
  const [log] = useState(createStageLog);
  const recorder = useRecording({ tool: 'gaze', facing: 'back', log });
  const { phase, last, askLabel, trouble } = recorder.use();
  const [position, setPosition] = useState<Position>();
  useEffect(() => void speaker.loadVoices(), []);

  // A video keeps the way up that it began with.
  const shape = previewShape(widthPx > heightPx);
  const [recordedShape, setRecordedShape] = useState(shape);
  // Without this crop the sheet proposes one of its own.
  const crop = useEffectEvent(() => last && cropToGuides(last, recordedShape).catch(() => {}));
  useEffect(() => void crop(), [last]);

  // A tour that ran to its end leads to its sheet, once the label has been asked for.
  const [finished, setFinished] = useState(false);
  const settled = phase === 'idle' && !askLabel;
  const goOn = useEffectEvent(() => {
    if (finished && last && !trouble && navigator.isFocused()) navigator.navigate('gazeSheet', { id: last.id });
  });
  useEffect(() => void (settled && goOn()), [settled]);

  function record() {
    setFinished(false);
    setRecordedShape(shape);
    void recorder.start();
  }
  function finish() {
    setFinished(true);
    recorder.stop();
  }

  const granted = access.state === 'granted';
  const waiting = phase === 'saving' ? 'capture.saving' : 'capture.starting';
  return (
    <FixedScheme value="dark">
      <Screen>
        <SplitLayout
          controlsHeightPx={Math.min(CONTROLS_PX * textScale, heightPx * 0.42)}
          header={<Header title={t('gaze.name')} />}
          picture={
            granted ? (
              <Viewfinder {...{ recorder, shape, position }} />
            ) : (
              <Column>
                <CameraRefused state={access.state} onRetry={access.ask} />
              </Column>
            )
          }
        >
          {phase === 'recording' || (finished && !settled) ? (
            <Cues {...{ settings, recorder, log }} onPosition={setPosition} onEnd={finish} />
          ) : (
            <>
              <Column>
                <RecordingNotes recorder={recorder} />
                {last && settled ? (
                  <SheetButton id={last.id} style={styles.how} />
                ) : (
                  <Text style={styles.how}>{t('gaze.camera.how')}</Text>
                )}
                {granted && settled && <CameraChoice facing="back" />}
              </Column>
              <Footer>
                <Button
                  kind="primary"
                  glyph={CircleDot}
                  label={t(phase === 'idle' ? 'capture.record' : waiting)}
                  disabled={!granted || !settled}
                  onPress={record}
                />
              </Footer>
            </>
          )}
        </SplitLayout>
        <RecordingKeeper recorder={recorder} />
      </Screen>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({ how: { marginTop: 8 } });
