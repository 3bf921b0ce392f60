import { startTransition, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { StageLog } from '@/capture/stageLog';
import { speaker } from '@/device/speaker';
import type { Phrase } from '@/i18n/language';
import { speak } from '@/i18n/speech';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Form } from '@/presets/Control';
import { changePreset } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import { useUnits } from '@/presets/useUnits';
import type { Figure, Scene, SceneInput, Stimulus } from '@/stimulus/scene';
import type { Input } from '@/storage/stageEvents';
import { type Clock, createClock } from '@/time/clock';
import { playSequence, type Timed } from '@/time/sequence';

export interface RunOptions<P extends Preset> {
  stimulus: Stimulus<P>;
  preset: P;
  geometry: ScreenGeometry;
  log: StageLog;
  leadInS: number;
  startPaused?: boolean;
}

export interface Run {
  clock: Clock;
  scene: Scene;
  geometry: ScreenGeometry;
  phase: 'leadIn' | 'showing' | 'ended';
  paused: boolean;
  /** The latest cue, to be written on screen. */
  cue: Phrase | null;
  /** The clock's time at the latest pause, input or cue. */
  markS: number;
  /** What is delivered then. */
  figures(): Figure[];
  pause(): void;
  resume(): void;
  /** It goes by the clock, which stops before `paused` says so. */
  togglePause(): void;
  steer(input: Input): void;
  /** The settings that a pause offers. Changing one begins afresh, still paused. */
  choices: { offered: NonNullable<Stimulus['changeOnPause']>; form: Pick<Form<Preset>, 'rules' | 'preset' | 'change'> };
}

/** A cue's moment is read just after its deadline, so that rounding cannot give the position before it. */
const AFTER_S = 0.001;

type Step = Timed & ({ cue: Phrase } | { phase: 'showing' | 'ended' });

/** The countdown of a lead-in, which ends as the clock reaches zero. */
export function countdown(seconds: number): (Timed & Phrase)[] {
  return Array.from({ length: seconds }, (_, i) => ({ atS: i - seconds, key: 'stage.countdown', count: seconds - i }));
}

function stepsOf({ cues, endS }: Scene, leadInS: number): Step[] {
  const spoken = ({ atS, ...cue }: Timed & Phrase): Step => ({ atS, cue });
  const ending: Step[] =
    endS === null ? [] : [spoken({ atS: endS, key: 'stage.finished' }), { atS: endS, phase: 'ended' }];
  return [...countdown(leadInS).map(spoken), { atS: 0, phase: 'showing' }, ...cues.map(spoken), ...ending];
}

/** One run of a stimulus, from mount to unmount: its clock, its cues, the examiner's inputs, and the log of them all. */
export function useRun<P extends Preset>({
  stimulus,
  preset: given,
  geometry,
  log,
  leadInS,
  startPaused = false,
}: RunOptions<P>): Run {
  const [clock] = useState(() => createClock(-leadInS));
  const [changed, setChanged] = useState<P | null>(null);
  const preset = changed ?? given;
  const [seed] = useState(() => Math.floor(Math.random() * 2 ** 31));
  const [inputs, setInputs] = useState<SceneInput<P>['inputs']>([]);
  const [phase, setPhase] = useState<Run['phase']>(leadInS > 0 ? 'leadIn' : 'showing');
  const [paused, setPaused] = useState(startPaused);
  const [cue, setCue] = useState<Phrase | null>(null);
  const [markS, setMarkS] = useState(0);
  const units = useUnits(geometry);
  const scene = useMemo(
    () => stimulus.scene({ preset, geometry, seed, inputs }),
    [stimulus, preset, geometry, seed, inputs],
  );

  const loggedGeometry = useRef(geometry);
  const begin = useEffectEvent(() => {
    log.add({ type: 'start', atS: clock.now(), preset, field: geometry, seed });
    if (startPaused) log.add({ type: 'pause', atS: clock.now() });
    else clock.set(1);
  });
  useEffect(() => {
    begin();
    return () => {
      if (log.events.at(-1)?.type !== 'end') log.add({ type: 'end', atS: clock.now() });
      speaker.hush();
    };
  }, [clock, log]);

  useEffect(() => {
    if (geometry !== loggedGeometry.current) log.add({ type: 'field', atS: clock.now(), field: geometry });
    loggedGeometry.current = geometry;
  }, [clock, geometry, log]);

  // Only an input changes the cues. A rotation must not say them again.
  const currentSteps = useEffectEvent(() => stepsOf(scene, inputs.length > 0 ? 0 : leadInS));
  useEffect(
    () =>
      playSequence(clock, currentSteps(), (step) => {
        if ('cue' in step) {
          speak(step.cue);
          setCue(step.cue);
          setMarkS(Math.max(0, step.atS + AFTER_S));
          log.add({ type: 'cue', atS: step.atS, cue: step.cue });
          return;
        }
        setPhase(step.phase);
        if (step.phase === 'showing') return setCue(null);
        clock.set(0);
        log.add({ type: 'end', atS: step.atS });
      }),
    [clock, inputs, log],
  );

  function setRunning(running: boolean) {
    if (phase === 'ended' || running === clock.rate() > 0) return;
    clock.set(running ? 1 : 0);
    log.add({ type: running ? 'resume' : 'pause', atS: clock.now() });
    if (running) return setPaused(false);
    speak({ key: 'stage.paused' });
    // A compositor plays on until the next frame, so that frame must not wait for the controls.
    startTransition(() => {
      setPaused(true);
      setMarkS(Math.max(0, clock.now()));
    });
  }

  function steer(input: Input) {
    const kind = input === 'next' || input === 'previous' ? 'step' : 'turn';
    if (phase !== 'showing' || kind !== scene.steering) return;
    const atS = Math.max(0, clock.now());
    log.add({ type: 'input', atS, input });
    setMarkS(atS);
    setInputs((before) => [...before, { atS, input }]);
  }

  function change(settings: Partial<P>) {
    const next = changePreset(stimulus, preset, settings, geometry);
    if (!paused || !stimulus.scene({ preset: next, geometry, seed, inputs: [] }).fits) return;
    log.add({ type: 'end', atS: clock.now() });
    clock.set(0, Math.min(0, clock.now()));
    log.add({ type: 'start', atS: clock.now(), preset: next, field: geometry, seed });
    log.add({ type: 'pause', atS: clock.now() });
    setChanged(next);
    setMarkS(0);
  }

  const figures = () => [
    ...(stimulus.figuresAt?.({ preset, geometry, seed, inputs }, markS) ?? []),
    ...stimulus.figures(preset, geometry, units),
  ];

  return {
    clock,
    scene,
    geometry,
    phase,
    paused,
    cue,
    markS,
    figures,
    pause: () => setRunning(false),
    resume: () => setRunning(true),
    togglePause: () => setRunning(clock.rate() === 0),
    steer,
    // The controls reach the preset only through its own specs, so its type can be forgotten.
    choices: {
      offered: stimulus.changeOnPause ?? {},
      form: { rules: stimulus, preset, change },
    } as unknown as Run['choices'],
  };
}
