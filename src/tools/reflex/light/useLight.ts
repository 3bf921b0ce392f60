import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { StageLog } from '@/capture/stageLog';
import { speaker } from '@/device/speaker';
import { useOnBackground } from '@/device/useOnBackground';
import type { Phrase } from '@/i18n/language';
import { speak } from '@/i18n/speech';
import type { ScreenGeometry } from '@/optics/geometry';
import { countdown } from '@/stage/useRun';
import { type Clock, createClock } from '@/time/clock';
import { playSequence, type Timed } from '@/time/sequence';

import type { ReflexPreset } from '../preset';
import { type Phase, phasesOf } from '../sequence';

const COUNTDOWN_S = 3;

/** What the light is playing. A steady light has one phase, and no countdown or cue. */
interface Programme {
  kind: 'sequence' | 'steady';
  phases: Phase[];
  clock: Clock;
}

interface State {
  programme: Programme | null;
  /** The latest cue. "Finished" outlasts its sequence. */
  cue: Phrase | null;
}

export interface LightRun extends State {
  /** Whether it is on. It stands apart, so that a switch need not wait for the whole screen to render. */
  lit: StoreApi<boolean>;
  run(preset: ReflexPreset): void;
  shine(seconds: number): void;
  stop(): void;
}

type Switch = Timed & { on: boolean; cue: Phrase | null; last?: true };

const IDLE: State = { programme: null, cue: null };

/**
 * Decides when the light is on, whether it is a torch or a screen. Only a programme turns it on, and each ends dark:
 * by itself, on `stop`, when another begins, in the background and on unmounting.
 */
export function useLight(log: StageLog, geometry: ScreenGeometry, onFinished?: () => void): LightRun {
  const [state, setState] = useState(IDLE);
  const [lit] = useState(() => createStore<boolean>(() => false));
  const halt = useRef<(() => void) | null>(null);

  function stop() {
    if (halt.current) speaker.hush();
    halt.current?.();
    setState(IDLE);
  }

  function play(programme: Programme, switches: Switch[]) {
    const { kind, clock } = programme;
    const turn = (on: boolean) => {
      if (on === lit.getState()) return;
      lit.setState(on);
      log.add({ type: 'light', atS: clock.now(), on });
    };
    setState({ programme, cue: null });
    clock.set(1);
    const cancel = playSequence(clock, switches, ({ atS, on, cue, last }) => {
      turn(on);
      if (cue) log.add({ type: 'cue', atS, cue });
      if (last) halt.current?.();
      if (cue || last) startTransition(() => setState({ programme: last ? null : programme, cue }));
    });
    halt.current = () => {
      halt.current = null;
      cancel();
      clock.set(0);
      turn(false);
      if (kind === 'sequence') log.add({ type: 'end', atS: clock.now() });
    };
  }

  function run(preset: ReflexPreset) {
    stop();
    const phases = phasesOf(preset);
    log.add({ type: 'start', atS: -COUNTDOWN_S, preset, field: geometry, seed: 0 });
    play({ kind: 'sequence', phases, clock: createClock(-COUNTDOWN_S) }, [
      ...countdown(COUNTDOWN_S).map(({ atS, ...cue }) => ({ atS, on: false, cue })),
      ...phases,
      { atS: phases.at(-1)!.endS, on: false, cue: { key: 'stage.finished' }, last: true },
    ]);
  }

  function shine(seconds: number) {
    stop();
    const phase = { atS: 0, endS: seconds, on: true, eye: 'both' as const, cue: null };
    play({ kind: 'steady', phases: [phase], clock: createClock() }, [
      phase,
      { atS: seconds, on: false, cue: null, last: true },
    ]);
  }

  // The torch is a prop, so a cue is spoken from the later render that writes it. A slow engine then delays nothing.
  const announce = useEffectEvent((cue: Phrase) => {
    speak(cue);
    if (cue.key === 'stage.finished') onFinished?.();
  });
  useEffect(() => {
    if (state.cue) announce(state.cue);
  }, [state.cue]);

  useOnBackground(stop);
  const stopOnLeaving = useEffectEvent(stop);
  useEffect(() => {
    void speaker.loadVoices();
    return () => stopOnLeaving();
  }, []);

  return { ...state, lit, run, shine, stop };
}
