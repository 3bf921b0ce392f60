import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useOnBackground } from '@/device/useOnBackground';
import { createClock } from '@/time/clock';
import { useFrameSeconds } from '@/time/useFrameSeconds';

import type { Held } from '../face/paintFace';
import { type InputsAt, scripted } from '../physiology/inputs';
import type { Lesion } from '../physiology/lesions';
import type { Pose } from '../physiology/pose';
import { adoptedHead } from '../physiology/posture';
import { usePatient } from '../physiology/usePatient';
import type { Examiner, Hands } from './examiner';

/** An examination as it runs. */
export interface Running {
  examiner: Examiner;
  pose: SharedValue<Pose>;
  held: DerivedValue<Held>;
  playing: boolean;
}

/** What a screen that lies under another follows, so that it costs nothing. */
const STOPPED = createClock();

const forFrames = ({ inputs, tool, draggedX, seeThrough }: Hands) => {
  const x = draggedX ?? undefined;
  return { inputs, held: tool === 'torch' ? { seeThrough, torchX: x } : { seeThrough, occluderX: x } };
};

/** Runs a patient with these lesions under the examiner's hands. A drag reaches each frame without a render. */
export function useExamination(lesions: readonly Lesion[], examiner: Examiner): Running {
  const { hands, clock } = examiner;
  const focused = useIsFocused();
  const reducedMotion = useReducedMotion();
  const playing = useStore(hands, (state) => state.playing) ?? !reducedMotion;
  const rate = useStore(hands, (state) => state.rate);
  const glide = useStore(hands, (state) => state.glide);
  const headFree = useStore(hands, (state) => state.headFree);

  useEffect(() => {
    if (focused) clock.set(playing ? rate : 0);
  }, [clock, focused, playing, rate]);
  useOnBackground(() => hands.setState({ playing: false }));

  const now = useSharedValue(forFrames(hands.getState()));
  useEffect(() => hands.subscribe((state) => now.set(forFrames(state))), [hands, now]);

  const inputsAt = useMemo((): InputsAt => {
    const glideAt = glide && scripted(glide);
    const head = headFree ? adoptedHead(lesions) : null;
    return (seconds) => {
      'worklet';
      const own = { ...now.get().inputs, ...head };
      if (!glideAt) return own;
      const { rightDeg, upDeg } = glideAt(seconds);
      return { ...own, rightDeg, upDeg };
    };
  }, [now, glide, headFree, lesions]);

  const seconds = useFrameSeconds(focused ? clock : STOPPED);
  const pose = usePatient(lesions, inputsAt, seconds);
  const held = useDerivedValue<Held>(() => ({ ...now.get().held, paused: !playing }));
  return { examiner, pose, held, playing };
}
