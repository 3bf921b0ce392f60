import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useKeys } from '@/device/controls/useKeys';
import { useOnBackground } from '@/device/useOnBackground';
import type { ScreenGeometry } from '@/optics/geometry';
import { completePreset, type PresetRules } from '@/presets/presets';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import { type Clock, createClock } from '@/time/clock';
import { useAutoplay } from '@/time/useAutoplay';
import type { ToolId } from '@/tools/entries';
import { POSITIONS } from '@/tools/gaze/positions';
import { gazeRules } from '@/tools/gaze/preset';
import { TOOL_MODULES } from '@/tools/modules';
import { oknRules } from '@/tools/optokinetic/preset';
import { reflexRules } from '@/tools/reflex/preset';
import { targetRules } from '@/tools/target/preset';

import { readSetUp, type SetUp } from '../patient/setUp';
import { type Demo, DEMO_IDS, type DemoId } from './demo';
import { gazeDemo, optokineticDemo, targetDemo } from './movementDemos';
import { pupilDemo } from './pupilDemo';
import { type Torch, useTorch } from './useTorch';

/** By then the eyes have landed on a new position and corrected. */
const SETTLED_S = 0.7;

/** What a player starts with. It is also the parameters of its routes. */
export interface Playing {
  id: DemoId;
  rate: number;
  lesions?: string;
  face?: string;
}

export interface DemoPlayback extends Pick<Playing, 'id' | 'rate'>, SetUp {
  /** The parts of the link's patient that could not be read. */
  refused: string[];
  demo: Demo;
  clock: Clock;
  playing: boolean;
  /** Null unless it shows the pupils. */
  torch: Torch | null;
  choose(id: DemoId): void;
  setRate(rate: number): void;
  toggle(): void;
  step(by: 1 | -1): void;
}

/** A tool's last-used settings, with this screen's defaults for the rest. The same object until one changes. */
function useSettingsOf<P>(tool: ToolId, rules: PresetRules<P>, geometry: ScreenGeometry): P {
  const text = JSON.stringify(
    completePreset<P>(rules, (TOOL_MODULES[tool].setUp?.lastUsed() ?? {}) as Partial<P>, geometry),
  );
  return useMemo(() => JSON.parse(text) as P, [text]);
}

function useDemo(id: DemoId, clock: Clock): [Demo, Torch] {
  const geometry = useScreenGeometry('setUp');
  const drum = useSettingsOf('optokinetic', oknRules, geometry);
  const target = useSettingsOf('target', targetRules, geometry);
  const gaze = useSettingsOf('gaze', gazeRules, geometry);
  const reflex = useSettingsOf('reflex', reflexRules, geometry);
  const torch = useTorch(clock);
  const demo = useMemo(() => {
    if (id === 'optokinetic') return optokineticDemo(drum);
    if (id === 'gaze') return gazeDemo(gaze);
    return id === 'pupils' ? pupilDemo(reflex, torch.held) : targetDemo({ ...target, mode: id });
  }, [id, drum, target, gaze, reflex, torch.held]);
  return [demo, torch];
}

/** Plays one examination after another on the model eyes, by touch and by keys. */
export function useDemoPlayback(start: Partial<Playing>): DemoPlayback {
  const [id, setId] = useState(start.id ?? DEMO_IDS[0]);
  const [rate, setRate] = useState(start.rate ?? 1);
  const { lesions, face } = start;
  const patient = useMemo(() => readSetUp({ lesions, face }), [lesions, face]);
  const [clock] = useState(createClock);
  // Coming back from a tool renders again, and so reads its new settings.
  const focused = useIsFocused();
  const [demo, torch] = useDemo(id, clock);

  const photosensitiveRisk = useMemo(() => demo.scene?.(1).photosensitiveRisk ?? false, [demo]);
  const { playing, setPlaying, forgetRiskAccepted } = useAutoplay(photosensitiveRisk);
  useEffect(() => clock.set(playing && focused ? rate : 0), [clock, playing, focused, rate]);
  useOnBackground(() => setPlaying(false));

  function choose(next: DemoId) {
    setId(next);
    forgetRiskAccepted();
    torch.put('sequence');
  }

  function step(by: 1 | -1) {
    const { stepS } = demo;
    if (!stepS) return;
    const position = Math.floor(clock.now() / stepS) + by;
    clock.set(clock.rate(), (position < 0 ? position + POSITIONS.length : position) * stepS + SETTLED_S);
    setPlaying(false);
  }

  /** Pupils can only answer while time runs. */
  const thenPlay =
    <T>(act: (value: T) => void) =>
    (value: T) => {
      act(value);
      if (!playing) setPlaying(true);
    };
  const hand = id === 'pupils' ? { ...torch, moveTo: thenPlay(torch.moveTo), put: thenPlay(torch.put) } : null;

  const toggle = () => setPlaying(!playing);
  const turnPage = (by: number) => choose(DEMO_IDS.at((DEMO_IDS.indexOf(id) + by) % DEMO_IDS.length)!);
  const keys = {
    ' ': toggle,
    ArrowLeft: () => (hand ? hand.put('R') : step(-1)),
    ArrowRight: () => (hand ? hand.put('L') : step(1)),
    PageUp: () => turnPage(-1),
    PageDown: () => turnPage(1),
  };
  useKeys(focused ? keys : {});

  return { ...patient, id, rate, demo, clock, playing, torch: hand, choose, setRate, toggle, step };
}
