import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStageLog } from '@/capture/stageLog';
import { useKeys } from '@/device/controls/useKeys';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Preset } from '@/presets/specs';
import { useUnits } from '@/presets/useUnits';
import { FadingPanel } from '@/stage/FadingPanel';
import { hintFor } from '@/stage/hint';
import { RunView } from '@/stage/RunView';
import { Steering } from '@/stage/Steering';
import { useRun } from '@/stage/useRun';
import { Figures } from '@/stimulus/Figures';
import type { Stimulus } from '@/stimulus/scene';
import { Text } from '@/ui/Text';

import { textOf } from '../lesson';
import { type LessonPosition, Progress, StepButtons } from './StepButtons';
import { useDeadline } from './useStepClock';

interface Props {
  place: LessonPosition;
  stimulus: Stimulus;
  preset: Preset;
  geometry: ScreenGeometry;
}

/** A step that shows a moving stimulus, just as its tool's stage does. */
export function MovingStep({ place, stimulus, preset, geometry }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits(geometry);
  const [log] = useState(createStageLog);
  const run = useRun({ stimulus, preset, geometry, log, leadInS: 0 });
  const { paused, phase, scene } = run;

  useDeadline(run.clock, place.step.durationS, place.next);
  const onEnded = useEffectEvent(place.next);
  useEffect(() => {
    if (phase === 'ended') onEnded();
  }, [phase]);
  // A clicker steps through the positions of a tour, and otherwise through the lesson.
  useKeys(scene.steering === 'step' ? {} : { PageDown: place.next, PageUp: place.previous });

  const instruction = textOf(place.step.instruction);
  return (
    <>
      <RunView run={run} size={geometry} onExit={place.exit} />
      <FadingPanel held={paused}>
        <Progress place={place} />
        {paused ? (
          <>
            {instruction ? <Text>{instruction}</Text> : null}
            <Figures figures={stimulus.figures(preset, geometry, units)} />
            <Steering run={run} />
          </>
        ) : (
          <Text variant="caption" tone="muted">
            {t(hintFor(scene))}
          </Text>
        )}
        <StepButtons place={place} paused={paused} onToggle={paused ? run.resume : run.pause} />
      </FadingPanel>
    </>
  );
}
