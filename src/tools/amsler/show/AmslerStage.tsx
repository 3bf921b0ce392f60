import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordButton } from '@/capture/RecordButton';
import { RecordingCorner } from '@/capture/RecordingCorner';
import { RecordingNotes, useRecordingCaution } from '@/capture/RecordingNotes';
import { createStageLog } from '@/capture/stageLog';
import { useRecording } from '@/capture/useRecording';
import { useKeys } from '@/device/controls/useKeys';
import { speaker } from '@/device/speaker';
import { useOnBackground } from '@/device/useOnBackground';
import { FadingPanel } from '@/stage/FadingPanel';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { StageSurface } from '@/stage/StageSurface';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useScale } from '@/storage/calibration';
import { Button, IconButton } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Text } from '@/ui/Text';

import { ChartArea } from '../chart/ChartArea';
import { CELL_MM, onStage } from '../chart/layout';
import { ChartStatus } from '../ChartStatus';
import { noteStaged } from '../draw/drafts';
import { QuestionBand } from './QuestionBand';
import { useQuestions } from './useQuestions';

/** Nothing but the chart, clear of notches and with its dot at the centre of the screen. */
export function AmslerStage(): ReactNode {
  const { t } = useTranslation();
  const exit = useStageExit();
  const { preset } = useParams<'amslerStage'>();
  const geometry = useScreenGeometry('stage');
  const layout = onStage(geometry, preset.whole, useScale());
  const { cellPx, columns, rows } = layout;
  useEffect(() => noteStaged(preset.eye, { columns, rows }), [preset.eye, columns, rows]);

  const [log] = useState(createStageLog);
  const recorder = useRecording({ tool: 'amsler', facing: 'front', log });
  const caution = useRecordingCaution(recorder);
  useEffect(() => {
    const atS = log.nowMs() / 1000;
    // The chart's own scale, since a projected one does not follow the screen's.
    const drawn = { atS, field: { ...geometry, pxPerMm: cellPx / CELL_MM } };
    log.add(log.events.length === 0 ? { type: 'start', ...drawn, preset, seed: 0 } : { type: 'field', ...drawn });
  }, [log, preset, geometry, cellPx]);

  const { question, step, stop } = useQuestions(preset.eye, log);
  const [held, setHeld] = useState(false);
  useOnBackground(speaker.hush);
  const ask = (by: 1 | -1) => () => {
    setHeld(false);
    step(by);
  };
  const toggleControls = () => setHeld(!held);
  const [next, previous] = [ask(1), ask(-1)];
  useKeys({ ' ': toggleControls, ArrowRight: next, PageDown: next, ArrowLeft: previous, PageUp: previous });

  const tapAsks = question !== null && !held;
  return (
    <StageFrame recorder={recorder}>
      <ChartArea look={preset} layout={layout} />
      <QuestionBand text={question && t(question)} layout={layout} geometry={geometry} />
      <StageSurface
        label={t(tapAsks ? 'amsler.ask.next' : 'amsler.ask.controls')}
        onTap={tapAsks ? next : toggleControls}
        onLongPress={() => setHeld(true)}
        onSwipe={(direction) => direction === 'D' && exit()}
      />
      <FadingPanel held={held || caution}>
        <RecordingNotes recorder={recorder} />
        {held && <ChartStatus pattern={preset.pattern} layout={layout} geometry={geometry} />}
        <Text variant="caption" tone="muted" centred={!held}>
          {t(held ? 'amsler.ask.hintAsking' : 'amsler.ask.hint')}
        </Text>
        <View style={styles.row}>
          <Button glyph={X} label={t('stage.exit')} onPress={exit} style={styles.half} />
          <RecordButton recorder={recorder} style={styles.half} />
        </View>
        <View style={styles.row}>
          {question && (
            <>
              <IconButton
                kind="outlined"
                glyph={ChevronLeft}
                mirrors
                label={t('amsler.ask.previous')}
                onPress={previous}
              />
              <Button label={t('amsler.ask.stop')} onPress={stop} style={styles.button} />
            </>
          )}
          <Button
            kind="primary"
            label={t(question ? 'amsler.ask.next' : 'amsler.ask.action')}
            onPress={next}
            style={styles.button}
          />
        </View>
      </FadingPanel>
      <RecordingCorner recorder={recorder} large={held} />
    </StageFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
  half: { flexGrow: 1, minWidth: '45%' },
});
