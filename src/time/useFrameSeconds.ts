import { useCallback, useEffect } from 'react';
import { type FrameInfo, type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import type { Clock } from './clock';
import { type Handover, secondsAtFrame, withOrigin } from './frameTime';

/** A clock's seconds at each frame, on the UI thread. While the clock is paused, no frame callback runs. */
export function useFrameSeconds(clock: Clock): SharedValue<number> {
  const seconds = useSharedValue(clock.now());
  const handover = useSharedValue<Handover>({ seconds: clock.now(), rate: 0, wallMs: 0, originMs: null });

  const onFrame = useCallback(
    ({ timestamp }: FrameInfo) => {
      'worklet';
      const before = handover.get();
      const current = withOrigin(before, timestamp, Date.now());
      if (current !== before) handover.set(current);
      seconds.set(secondsAtFrame(current, timestamp));
    },
    [handover, seconds],
  );
  const frames = useFrameCallback(onFrame, false);

  useEffect(() => {
    const follow = () => {
      const rate = clock.rate();
      handover.set({ seconds: clock.now(), rate, wallMs: Date.now(), originMs: null });
      if (frames.isActive !== rate > 0) frames.setActive(rate > 0);
      if (rate === 0) seconds.set(clock.now());
    };
    follow();
    return clock.subscribe(follow);
  }, [clock, frames, handover, seconds]);

  return seconds;
}
