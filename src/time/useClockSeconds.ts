import { useEffect, useState } from 'react';

import type { Clock } from './clock';

const READ_EVERY_MS = 100;
const exact = (seconds: number) => seconds;

/** A clock's seconds for a read-out, ten times a second while it runs. A coarser `round` renders less often. */
export function useClockSeconds(clock: Clock, round = exact): number {
  const [seconds, setSeconds] = useState(() => round(clock.now()));
  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    const read = () => setSeconds(round(clock.now()));
    function follow() {
      clearInterval(timer);
      read();
      if (clock.rate() > 0) timer = setInterval(read, READ_EVERY_MS);
    }
    follow();
    const unsubscribe = clock.subscribe(follow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, round]);
  return seconds;
}
