import { useEffect, useState } from 'react';

import type { Clock } from '@/stimulus/clock';

import type { Moment } from './moments';

/** The moment at the video's clock, through playing, seeking and changes of speed. */
export function useMoment(moments: Moment[], clock: Clock): Moment {
  const [index, setIndex] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function follow() {
      clearTimeout(timer);
      const nowS = clock.now();
      const current = moments.findLastIndex(({ fromS }) => fromS <= nowS);
      setIndex(current);
      const next = moments[current + 1];
      if (next && clock.rate() > 0) timer = setTimeout(follow, Math.ceil((1000 * (next.fromS - nowS)) / clock.rate()));
    }
    follow();
    const unsubscribe = clock.subscribe(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [moments, clock]);
  return moments[index];
}
