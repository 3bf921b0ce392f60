import { type ReactNode, useMemo, useState, use } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { useSettings } from '@/storage/settings';
import { TOOL_MODULES } from '@/tools/modules';

import { ExaminationContext } from '../examination/examination';
import { type Lesson, presetOn, sceneOn, type ToolStep } from '../lesson';
import { lightOf } from '../light';
import { Briefing } from './Briefing';
import { ModelPupils } from './ModelPupils';
import { MovingStep } from './MovingStep';
import { Sheet } from './Sheet';
import type { LessonPosition } from './StepButtons';
import { StillStep } from './StillStep';

/** While recording: dark for the person, and for the examiner a view of the rear camera's picture. */
const GROUNDS = {
  front: { briefing: '#000000', showing: '#000000' },
  back: { briefing: '#000000B3', showing: 'transparent' },
};

interface Props {
  place: LessonPosition<ToolStep>;
  language: string;
  steps: Lesson['steps'];
  /** The lesson was paused when it moved here. */
  paused: boolean;
}

/** A tool's step, from its instruction to its end. Leaving it unmounts whatever it had going. */
export function ToolStepView({ place, language, steps, paused }: Props): ReactNode {
  const { step } = place;
  const examination = use(ExaminationContext);
  // A real person is being recorded, whatever the picture is thrown on.
  const projector = useSettings((state) => state.projector) && !examination;
  const ground = examination ? GROUNDS[examination.facing] : undefined;
  const { stimulus, Step: OwnStep } = TOOL_MODULES[step.tool];
  const Step = projector && step.tool === 'reflex' ? ModelPupils : OwnStep;
  const geometry = useScreenGeometry('stage');
  const reducedMotion = useReducedMotion();
  // Defaults are taken once, so that turning the device does not change a step that is under way.
  const [preset] = useState(() => presetOn(step, geometry));
  const scene = useMemo(() => sceneOn({ tool: step.tool, preset }, geometry), [step.tool, preset, geometry]);
  const [restsBefore] = useState(() => lightOf(steps, geometry, projector).restsBefore[place.index]);

  const [phase, setPhase] = useState<'briefing' | 'showing' | 'lostRoom'>('briefing');
  if (phase === 'showing' && scene?.fits === false) setPhase('lostRoom');

  if (phase !== 'showing') {
    const startPaused =
      paused || reducedMotion || restsBefore || phase === 'lostRoom' || Boolean(scene?.photosensitiveRisk);
    return (
      <Sheet ground={ground?.briefing}>
        <Briefing {...{ place, language, scene, restsBefore, startPaused }} onBegin={() => setPhase('showing')} />
      </Sheet>
    );
  }
  if (stimulus) return <MovingStep {...{ place, stimulus, preset, geometry }} />;
  return <Sheet ground={ground?.showing}>{Step && <StillStep {...{ place, Step, preset }} />}</Sheet>;
}
