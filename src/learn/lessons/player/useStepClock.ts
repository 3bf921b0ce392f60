import { useEffect, useEffectEvent, useState } from 'react';

import { useKeys } from '@/device/controls/useKeys';
import { useOnBackground } from '@/device/useOnBackground';
import { type Clock, createClock } from '@/time/clock';
import { playSequence } from '@/time/sequence';

/** Calls back when a clock reaches `atS`. Null is never. */
export function useDeadline(clock: Clock, atS: number | null, onDue: () => void): void {
  const due = useEffectEvent(onDue);
  useEffect(() => playSequence(clock, atS === null ? [] : [{ atS }], () => due()), [clock, atS]);
}

/** Whether a part of a lesson that has no run of its own is paused. Space toggles it, and the background sets it. */
export function usePause(startPaused: boolean): [paused: boolean, toggle: () => void] {
  const [paused, setPaused] = useState(startPaused);
  const toggle = () => setPaused(!paused);
  useOnBackground(() => setPaused(true));
  useKeys({ ' ': toggle });
  return [paused, toggle];
}

/** A clock that counts from zero while it is `running`. */
export function useStepClock(running: boolean): Clock {
  const [clock] = useState(createClock);
  useEffect(() => clock.set(running ? 1 : 0), [clock, running]);
  return clock;
}
