import { useEffect } from 'react';

import { type Chime, openChime } from '@/device/sound/chime';

const EVERY_MS = 4000;

/** Chimes at once and then every few seconds, for as long as it is `on`. */
export function useChime(on: boolean): void {
  useEffect(() => {
    if (!on) return;
    let chime: Chime;
    try {
      chime = openChime();
    } catch {
      // The stimulus is worth having without it.
      return;
    }
    chime.play();
    const timer = setInterval(chime.play, EVERY_MS);
    return () => {
      clearInterval(timer);
      chime.close();
    };
  }, [on]);
}
