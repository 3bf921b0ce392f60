import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFilming } from '@/capture/recorder';
import { RecordingNotes, useRecordingCaution } from '@/capture/RecordingNotes';
import { createStageLog } from '@/capture/stageLog';
import { useRecording } from '@/capture/useRecording';
import { useKeys } from '@/device/controls/useKeys';
import { speaker } from '@/device/speaker';
import { useOnBackground } from '@/device/useOnBackground';
import { cuesAreSpoken } from '@/i18n/speech';
import { ControlPanel } from '@/stage/ControlPanel';
import { holdsCue, roomiest } from '@/stage/placement';
import { RecordingCorner } from '@/stage/RecordingCorner';
import { StageButtons } from '@/stage/StageButtons';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { StageSurface } from '@/stage/StageSurface';
import { useControls } from '@/stage/useControls';
import { WrittenCue } from '@/stage/WrittenCue';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useScale } from '@/storage/calibration';
import { Button, IconButton } from '@/ui/Button';
import { useParams } from '@/ui/navigation';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { ChartArea } from '../chart/ChartArea';
import { chartGeometry, onStage } from '../chart/layout';
import { ChartStatus } from '../ChartStatus';
import { noteStaged } from '../draw/drafts';
import { type Beside, clearOfChart, leavingRoom, QUESTION_LENGTH_PX, questionScale } from './room';
import { useQuestions } from './useQuestions';

/** Nothing but the chart, clear of notches and with its dot at the centre of the screen. */
export function AmslerStage(): ReactNode {
  const { t } = useTranslation();
  const exit = useStageExit();
  const { preset } = useParams<'amslerStage'>();
  const geometry = useScreenGeometry('stage');
  const { textScale } = useLayout();
  const { pxPerMm, projector } = useScale();

  const [log] = useState(createStageLog);
  const recorder = useRecording({ tool: 'amsler', facing: 'front', log });
  const caution = useRecordingCaution(recorder);
  const filming = recorder.use(isFilming);
  const { question, step, stop } = useQuestions(preset.eye, log);
  const [held, setHeld] = useState(false);
  const controls = useControls(held || caution);
  const withControls = controls.visibility !== 'gone';

  const unattended: Beside = question && !cuesAreSpoken() ? 'question' : filming ? 'mark' : null;
  const beside = controls.held || (withControls && question) ? 'details' : withControls ? 'controls' : unattended;
  const full = useMemo(
    () => chartGeometry(geometry, preset.whole, { pxPerMm, projector }),
    [geometry, preset.whole, pxPerMm, projector],
  );
  const room = useMemo(() => leavingRoom(full, beside, textScale), [full, beside, textScale]);
  const layout = onStage(room);
  const clear = clearOfChart(geometry, room);

  const { columns, rows } = layout;
  useEffect(() => noteStaged(preset.eye, preset, { columns, rows }), [preset, columns, rows]);
  useEffect(() => {
    const drawn = { atS: log.nowMs() / 1000, field: room };
    log.add(log.events.length === 0 ? { type: 'start', ...drawn, preset, seed: 0 } : { type: 'field', ...drawn });
  }, [log, preset, room]);

  useOnBackground(speaker.hush);
  const ask = (by: 1 | -1) => () => {
    setHeld(false);
    controls.dismiss();
    step(by);
  };
  const toggleControls = () => setHeld(!held);
  const [next, previous] = [ask(1), ask(-1)];
  useKeys({ ' ': toggleControls, ArrowRight: next, PageDown: next, ArrowLeft: previous, PageUp: previous });

  const main = {
    glyph: MessageCircleQuestionMark,
    label: t(question ? 'amsler.ask.next' : 'amsler.ask.action'),
    onPress: next,
  };
  const tapAsks = question !== null && !held;
  const wordScale = questionScale(textScale);
  return (
    <StageFrame recorder={recorder}>
      <ChartArea look={preset} layout={layout} />
      <WrittenCue
        text={question && !withControls ? t(question) : null}
        area={clear.findLast((area) => holdsCue(area, QUESTION_LENGTH_PX, wordScale)) ?? roomiest(clear, textScale)}
        textScale={wordScale}
      />
      <StageSurface
        label={t(tapAsks ? 'amsler.ask.next' : 'amsler.ask.controls')}
        onTap={tapAsks ? next : toggleControls}
        onLongPress={() => setHeld(true)}
        onSwipe={(direction) => direction === 'D' && exit()}
      />
      <ControlPanel
        area={roomiest(clear, textScale)}
        controls={controls}
        buttons={<StageButtons recorder={recorder} main={main} onExit={exit} />}
      >
        <RecordingNotes recorder={recorder} />
        {question && withControls && (
          <>
            <Text aria-live="polite">{t(question)}</Text>
            <View style={styles.row}>
              <IconButton
                kind="outlined"
                glyph={ChevronLeft}
                mirrors
                label={t('amsler.ask.previous')}
                onPress={previous}
              />
              <Button label={t('amsler.ask.stop')} onPress={stop} style={styles.button} />
            </View>
          </>
        )}
        {held && !question && (
          <ChartStatus pattern={preset.pattern} eye={preset.eye} layout={onStage(full)} geometry={geometry} />
        )}
        <Text variant="caption" tone="muted" centred={!held}>
          {t(held ? 'amsler.ask.hintAsking' : 'amsler.ask.hint')}
        </Text>
      </ControlPanel>
      <RecordingCorner recorder={recorder} aiming={held} areas={clear} />
    </StageFrame>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }, button: { flexGrow: 1 } });
