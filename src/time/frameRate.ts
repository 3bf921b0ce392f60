import { useEffect } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { create } from 'zustand';

import { frameRateOf, RATES_HZ } from './frameTime';

const SAMPLE_FRAMES = 15;
const SAMPLE_EVERY_MS = 5000;

const useRate = create(() => RATES_HZ[0]);
let watchers = 0;
let stopSampling = () => {};

/** Runs where stimuli move. A phone's JavaScript thread would tell only how busy it is. */
function timeFrames(report: (timesMs: number[]) => void): void {
  'worklet';
  const timesMs: number[] = [];
  function next(ms: number) {
    if (timesMs.push(ms) <= SAMPLE_FRAMES) requestAnimationFrame(next);
    else scheduleOnRN(report, timesMs);
  }
  requestAnimationFrame(next);
}

function startSampling(): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function report(timesMs: number[]) {
    if (stopped) return;
    useRate.setState(frameRateOf(timesMs.slice(1).map((ms, i) => ms - timesMs[i])), true);
    timer = setTimeout(() => scheduleOnUI(timeFrames, report), SAMPLE_EVERY_MS);
  }
  scheduleOnUI(timeFrames, report);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/** The display's frame rate, sampled now and then, since a battery saver can halve it at any time. */
export function useFrameRate(): number {
  useEffect(() => {
    if (watchers++ === 0) stopSampling = startSampling();
    return () => {
      if (--watchers === 0) stopSampling();
    };
  }, []);
  return useRate();
}
