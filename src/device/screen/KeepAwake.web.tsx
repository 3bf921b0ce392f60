import { useLayoutEffect } from 'react';

/**
 * Safari grants a page's first wake lock only just after a tap, and a request for full screen uses that tap up. So
 * this asks before other effects run, and again at the next tap if it has none. A hidden tab loses its lock too.
 */
export function KeepAwake(): null {
  useLayoutEffect(() => {
    const listening = new AbortController();
    let lock: Promise<WakeLockSentinel | null> | undefined;
    const request = () => navigator.wakeLock?.request('screen').catch(() => null);
    async function renew() {
      const asked = lock;
      const held = await asked;
      if (asked === lock && !listening.signal.aborted && !document.hidden && (!held || held.released)) lock = request();
    }
    lock = request();
    for (const type of ['visibilitychange', 'pointerup', 'keyup']) {
      document.addEventListener(type, renew, { capture: true, signal: listening.signal });
    }
    return () => {
      listening.abort();
      void lock?.then((held) => held?.release());
    };
  }, []);
  return null;
}
