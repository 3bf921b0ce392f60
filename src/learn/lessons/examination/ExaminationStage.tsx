import i18next from 'i18next';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { CameraPreview } from '@/capture/CameraPreview';
import type { Filming, Recorder } from '@/capture/recorder';
import { createStageLog, type StageLog } from '@/capture/stageLog';
import { useRecording } from '@/capture/useRecording';
import { display } from '@/device/screen/display';
import { speak } from '@/i18n/speech';
import { clearAreas } from '@/stage/placement';
import { CameraStarting, useRecordFirst } from '@/stage/recordFirst';
import { type Corner, RecordingCorner } from '@/stage/RecordingCorner';
import { StageFrame, useStageExit } from '@/stage/StageFrame';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { sourceStore } from '@/tools/reflex/light/source';

import type { Lesson } from '../lesson';
import { ToolStepView } from '../player/ToolStepView';
import { AIMING, BetweenParts } from './BetweenParts';
import { ExaminationContext, facingFor, isFilmed } from './examination';

/** The rear camera's picture, behind everything. It is all that has to render for the torch to switch. */
function Viewfinder({ recorder, torch }: Pick<Filming, 'recorder' | 'torch'>): ReactNode {
  return <CameraPreview recorder={recorder} torch={useStore(torch)} style={StyleSheet.absoluteFill} />;
}

function Chapter({ log, tool }: { log: StageLog; tool: string }): null {
  useEffect(() => log.add({ type: 'chapter', atS: 0, tool }), [log, tool]);
  return null;
}

interface PartProps {
  recorder: Recorder;
  starting: ReactNode;
  /** The camera did not start, or has stopped. */
  onLost: () => void;
  children: ReactNode;
}

/** One video. Its steps show only while it is being recorded, so none is missed unnoticed. */
function Part({ recorder, starting, onLost, children }: PartProps): ReactNode {
  const { waiting } = useRecordFirst(recorder, true);
  const lost = recorder.use(({ phase }) => phase !== 'recording') && !waiting;
  const report = useEffectEvent(onLost);
  useEffect(() => void (lost && report()), [lost]);
  return waiting ? starting : !lost && children;
}

/** Plays a lesson's tool steps as one recorded examination: a video for each camera, and a chapter for each step. */
export function ExaminationStage({ lesson }: { lesson: Lesson }): ReactNode {
  const exit = useStageExit();
  const geometry = useScreenGeometry('stage');
  const [steps] = useState(() => lesson.steps.filter(isFilmed));
  const [{ index, paused }, goTo] = useState({ index: 0, paused: false });
  const [withTorch, setWithTorch] = useState(() => sourceStore.use.getState().source === 'torch' && !display.desktop);
  const step = steps.at(index);
  const wanted = step && facingFor(step, withTorch);

  const [log] = useState(createStageLog);
  const [torch] = useState(() => createStore(() => false));
  const recorder = useRecording({ tool: steps[0].tool, facing: facingFor(steps[0], withTorch), log, inParts: true });
  const facing = recorder.use((state) => state.facing);
  const idle = recorder.use(({ phase }) => phase === 'idle');
  const [corner, setCorner] = useState<Corner | null>(null);

  /** The step with which the video under way began. Null between videos. */
  const [openedAt, setOpenedAt] = useState(facing === 'front' ? 0 : null);
  if (openedAt !== null && facing !== wanted) setOpenedAt(null);

  // A tablet or a computer may have no torch, and its screen is then the light.
  const torchless = recorder.use(({ camera, cameraFailed }) => cameraFailed || camera?.hasTorch === false);
  if (withTorch && facing === 'back' && idle && torchless) setWithTorch(false);

  useEffect(() => {
    if (!wanted || wanted === facing) return;
    if (idle) return recorder.use.setState({ facing: wanted, cameraFailed: false });
    recorder.stop();
    speak({ key: AIMING[wanted] });
  }, [wanted, facing, idle, recorder]);

  // Leaving saves the video and asks for the label.
  const finish = useEffectEvent(() => {
    speak({ key: 'stage.finished' });
    exit();
  });
  useEffect(() => void (step || finish()), [step]);

  function begin() {
    if (!step) return;
    recorder.use.setState({ tool: step.tool });
    goTo({ index, paused: false });
    setOpenedAt(index);
  }
  const move = (by: 1 | -1, stayPaused: boolean) => goTo({ index: Math.max(0, index + by), paused: stayPaused });

  return (
    <StageFrame recorder={recorder}>
      {facing === 'back' && <Viewfinder recorder={recorder} torch={torch} />}
      {step && openedAt !== null ? (
        <Part
          recorder={recorder}
          starting={<CameraStarting geometry={geometry} onExit={exit} />}
          onLost={() => setOpenedAt(null)}
        >
          <ExaminationContext
            key={index}
            value={{ recorder, log, torch, facing, opening: index === openedAt, onCorner: setCorner }}
          >
            <Chapter log={log} tool={step.tool} />
            <ToolStepView
              place={{ step, index, count: steps.length, move, exit }}
              language={lesson.language ?? i18next.language}
              {...{ steps, paused }}
            />
          </ExaminationContext>
        </Part>
      ) : (
        <BetweenParts {...{ recorder, geometry }} next={wanted} onContinue={begin} onExit={exit} />
      )}
      <RecordingCorner recorder={recorder} {...(corner ?? { aiming: false, areas: clearAreas(geometry, []) })} />
    </StageFrame>
  );
}
