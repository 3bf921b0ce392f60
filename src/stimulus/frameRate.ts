import { useEffect } from 'react';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { create } from 'zustand';

/** Nothing is limited by a display of 60 Hz or more, so faster ones count as 60. */
const RATES_HZ = [60, 30, 24, 20, 15];
const SAMPLE_FRAMES = 15;
const SAMPLE_EVERY_MS = 5000;

/** The highest of the usual rates that these frame intervals reach. The median ignores a few dropped frames. */
export function frameRateOf(intervalsMs: number[]): number {
  const hz = 1000 / [...intervalsMs].sort((a, b) => a - b)[intervalsMs.length >> 1];
  return RATES_HZ.find((rate) => hz >= (rate === 60 ? 40 : rate * 0.95)) ?? RATES_HZ[RATES_HZ.length - 1];
}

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
