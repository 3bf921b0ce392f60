import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useOnBackground } from '@/device/useOnBackground';
import { createClock } from '@/time/clock';
import { useAutoplay } from '@/time/useAutoplay';
import { useFrameSeconds } from '@/time/useFrameSeconds';

import { type InputsAt, scripted } from '../physiology/inputs';
import type { TellingTest } from '../physiology/tellingTests';

/** A test as it plays. Any number of patients can undergo it in step. */
export interface TestRun {
  test: TellingTest;
  /** Differs between any two tests. */
  script: string;
  /** Its result is a pair of charts, so nothing moves. */
  ofFields: boolean;
  inputsAt: InputsAt;
  seconds: SharedValue<number>;
  playing: boolean;
  toggle(): void;
  replay(): void;
}

/** Plays a test again and again, each time on a fresh patient. `paused` takes the place of its own Pause. */
export function useTestRun(given: TellingTest, paused?: boolean): TestRun {
  const script = JSON.stringify(given);
  const test = useMemo(() => JSON.parse(script) as TellingTest, [script]);
  const inputsAt = useMemo(() => scripted(test.steps), [test]);
  const ofFields = test.techniques.includes('amsler');

  const [clock] = useState(createClock);
  const seconds = useFrameSeconds(clock);
  const own = useAutoplay(false);
  const playing = paused === undefined ? own.playing : !paused;
  const running = useIsFocused() && playing && !ofFields;
  useEffect(() => clock.set(running ? 1 : 0), [clock, running]);
  useOnBackground(() => own.setPlaying(false));

  const rewind = useCallback(() => clock.set(clock.rate(), 0), [clock]);
  useEffect(rewind, [rewind, script]);
  const { durationS } = test;
  useAnimatedReaction(
    () => seconds.get() >= durationS,
    (over, before) => {
      if (over && !before) scheduleOnRN(rewind);
    },
  );

  function replay() {
    rewind();
    own.setPlaying(true);
  }
  return { test, script, ofFields, inputsAt, seconds, playing, toggle: () => own.setPlaying(!playing), replay };
}
