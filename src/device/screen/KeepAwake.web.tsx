import { useEffect } from 'react';

/** The browser drops a wake lock whenever the tab is hidden, so it is taken again on return. */
export function KeepAwake(): null {
  useEffect(() => {
    let lock: Promise<WakeLockSentinel | null> | undefined;
    const take = () => {
      if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => null);
    };
    take();
    document.addEventListener('visibilitychange', take);
    return () => {
      document.removeEventListener('visibilitychange', take);
      void lock?.then((held) => held?.release());
    };
  }, []);
  return null;
}
