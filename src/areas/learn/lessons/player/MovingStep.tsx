import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeys } from '@/device/controls/useKeys';
import type { Field } from '@/optics/geometry';
import { Figures } from '@/stimulus/Figures';
import type { Stimulus } from '@/stimulus/scene';
import type { Preset } from '@/stimulus/specs';
import { FadingPanel } from '@/stimulus/stage/FadingPanel';
import { hintFor } from '@/stimulus/stage/hint';
import { RunView } from '@/stimulus/stage/RunView';
import { Steering } from '@/stimulus/stage/Steering';
import { useRun } from '@/stimulus/stage/useRun';
import { useUnits } from '@/stimulus/useUnits';
import { createStageLog } from '@/storage/stageLog';
import { Text } from '@/ui/Text';

import { textOf } from '../lesson';
import { type Place, Progress, Transport } from './Transport';
import { useDeadline } from './useStepClock';

interface Props {
  place: Place;
  stimulus: Stimulus;
  preset: Preset;
  field: Field;
}

/** A step that shows a moving stimulus, just as its tool's stage does. */
export function MovingStep({ place, stimulus, preset, field }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits(field);
  const [log] = useState(createStageLog);
  const run = useRun({ stimulus, preset, field, log, leadInS: 0 });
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
      <RunView run={run} size={field} onExit={place.exit} />
      <FadingPanel held={paused}>
        <Progress place={place} />
        {paused ? (
          <>
            {instruction ? <Text>{instruction}</Text> : null}
            <Figures figures={stimulus.figures(preset, field, units)} />
            <Steering run={run} />
          </>
        ) : (
          <Text variant="caption" tone="muted">
            {t(hintFor(scene))}
          </Text>
        )}
        <Transport place={place} paused={paused} onToggle={paused ? run.resume : run.pause} />
      </FadingPanel>
    </>
  );
}
