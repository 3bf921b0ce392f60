import { type ReactNode, useEffect, useEffectEvent, useState, use } from 'react';

import { createStageLog } from '@/capture/stageLog';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import { useCornerOf } from '@/stage/RecordingCorner';
import { RunView } from '@/stage/RunView';
import { useRun } from '@/stage/useRun';
import type { Stimulus } from '@/stimulus/scene';
import { useSettings } from '@/storage/settings';
import { Text } from '@/ui/Text';

import { ExaminationContext } from '../examination/examination';
import type { ToolStep } from '../lesson';
import { textOf } from '../words';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useClicker } from './useClicker';
import { useDeadline } from './useStepClock';
import { useTextZoom } from './useTextZoom';

interface Props {
  place: LessonPosition<ToolStep>;
  stimulus: Stimulus;
  preset: Preset;
  geometry: ScreenGeometry;
}

/** A step that shows a moving stimulus, just as its tool's stage does. */
export function MovingStep({ place, stimulus, preset, geometry }: Props): ReactNode {
  const [log] = useState(createStageLog);
  const examination = use(ExaminationContext);
  const run = useRun({ stimulus, preset, geometry, log: examination?.log ?? log, leadInS: 0 });
  useCornerOf(run, examination?.onCorner);
  const { paused, phase, scene } = run;

  const [next, previous] = [() => place.move(1, paused), () => place.move(-1, paused)];
  useDeadline(run.clock, place.step.durationS, next);
  const onEnded = useEffectEvent(next);
  useEffect(() => {
    if (phase === 'ended') onEnded();
  }, [phase]);
  // A clicker steps through the positions of a tour, and otherwise through the lesson.
  const touring = scene.steering === 'step';
  useClicker(touring ? undefined : next, touring ? undefined : previous, !scene.steering);
  const zoom = useTextZoom();
  const forRoom = useSettings((state) => state.projector) && !examination;
  const stageZoom = forRoom ? zoom : 1;

  const instruction = textOf(place.step.instruction);
  const buttons = <StepButtons place={place} paused={paused} onToggle={run.togglePause} />;
  return (
    <RunView run={run} turnedAway={examination !== null} zoom={stageZoom} buttons={buttons} onExit={place.exit}>
      <Progress place={place} zoom={stageZoom} />
      {paused && instruction ? (
        <Text variant="caption" zoom={zoom}>
          {instruction}
        </Text>
      ) : null}
    </RunView>
  );
}
