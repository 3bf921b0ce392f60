import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recorder } from '@/capture/recorder';
import { RecordingNotes, useRecordingCaution } from '@/capture/RecordingNotes';
import { createStageLog } from '@/capture/stageLog';
import { useRecording } from '@/capture/useRecording';
import type { Preset } from '@/presets/specs';
import type { Stimulus, StimulusId } from '@/stimulus/scene';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useSettings } from '@/storage/settings';
import { useParams } from '@/ui/navigation';

import { useLastRuns } from './lastRuns';
import { clearAreas } from './placement';
import { CameraStarting, useRecordFirst } from './recordFirst';
import { type Corner, RecordingCorner, useCornerOf } from './RecordingCorner';
import { RunView } from './RunView';
import { StageButtons } from './StageButtons';
import { StageFrame, useStageExit } from './StageFrame';
import { type RunOptions, useRun } from './useRun';

interface RoundProps<P extends Preset> extends RunOptions<P> {
  recorder: Recorder;
  onCorner: (corner: Corner | null) => void;
  onAgain: () => void;
  onExit: () => void;
}

function Round<P extends Preset>({ recorder, onCorner, onAgain, onExit, ...options }: RoundProps<P>): ReactNode {
  const { t } = useTranslation();
  const run = useRun(options);
  const stopped = run.paused || run.phase === 'ended';
  const caution = useRecordingCaution(recorder);
  useCornerOf(run, onCorner);
  useEffect(() => void (run.phase === 'ended' && recorder.stop()), [run.phase, recorder]);
  const { AfterRecording } = options.stimulus;
  const savedId = recorder.use((state) => (state.phase === 'idle' ? state.last?.id : undefined));

  // The dialog that follows a recording covers the stimulus, which should not run on behind it.
  const saved = recorder.use((state) => state.askLabel);
  const pause = useEffectEvent(() => run.pause());
  useEffect(() => void (saved && pause()), [saved]);

  const main =
    run.phase === 'ended'
      ? { glyph: Play, label: t('stage.again'), onPress: onAgain }
      : run.paused
        ? { glyph: Play, label: t('stage.resume'), onPress: run.resume }
        : { glyph: Pause, label: t('stage.pause'), onPress: run.pause };

  return (
    <RunView {...{ run, caution, onExit }} buttons={<StageButtons {...{ recorder, main, onExit }} />}>
      <RecordingNotes recorder={recorder} />
      {stopped && savedId && AfterRecording ? <AfterRecording id={savedId} /> : null}
    </RunView>
  );
}

/** Shows a stimulus on the whole screen, with the settings that its set-up passes. */
export function StageScreen<P extends Preset>({ stimulus }: { stimulus: Stimulus<P> }): ReactNode {
  const exit = useStageExit();
  const { record, ...params } = useParams<`${StimulusId}Stage`>();
  const preset = params.preset as P;
  const geometry = useScreenGeometry('stage');
  const leadInS = useSettings((state) => state.leadInS);
  const [log] = useState(createStageLog);
  const [round, setRound] = useState(0);
  const recorder = useRecording({ tool: stimulus.id, facing: 'front', log });
  const { waiting, cancelled } = useRecordFirst(recorder, record);
  const [corner, setCorner] = useState<Corner | null>(null);
  useEffect(
    () => () => void (log.events.length > 0 && useLastRuns.setState({ [stimulus.id]: log.events })),
    [log, stimulus],
  );

  return (
    <StageFrame recorder={recorder}>
      {waiting ? (
        <CameraStarting geometry={geometry} onExit={exit} />
      ) : (
        <Round
          key={round}
          {...{ stimulus, preset, geometry, log, leadInS, recorder }}
          startPaused={cancelled && round === 0}
          onCorner={setCorner}
          onAgain={() => setRound(round + 1)}
          onExit={exit}
        />
      )}
      <RecordingCorner recorder={recorder} {...(corner ?? { aiming: true, areas: clearAreas(geometry, []) })} />
    </StageFrame>
  );
}
