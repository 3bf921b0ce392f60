import { useEffect, useState } from 'react';

import type { Clock } from '@/time/clock';

import { indexAt, type ReplayState } from './replayStates';

/** The moment at the video's clock, through playing, seeking and changes of speed. */
export function useReplayState(replayStates: ReplayState[], clock: Clock): ReplayState {
  const [index, setIndex] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      clearTimeout(timer);
      const nowS = clock.now();
      const current = indexAt(replayStates, nowS);
      setIndex(current);
      const next = replayStates[current + 1];
      if (next && clock.rate() > 0) timer = setTimeout(follow, Math.ceil((1000 * (next.fromS - nowS)) / clock.rate()));
    }
    follow();
    const unsubscribe = clock.subscribe(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [replayStates, clock]);
  return replayStates[index];
}
