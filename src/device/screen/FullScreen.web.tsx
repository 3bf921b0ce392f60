import { useEffect, useEffectEvent } from 'react';

import type { FullScreenProps } from './FullScreen';

const leave = () => document.fullscreenElement && void document.exitFullscreen();

/** Outside the component, so that a request that the browser never answers holds no screen in memory. */
function enter(unwanted: AbortSignal): void {
  document.documentElement.requestFullscreen({ navigationUI: 'hide' }).then(
    () => unwanted.aborted && leave(),
    () => {}, // Refused: the stimulus fills the window instead.
  );
}

export function FullScreen({ onLeft }: FullScreenProps): null {
  const left = useEffectEvent(onLeft);
  useEffect(() => {
    if (!document.fullscreenEnabled) return;
    const listening = new AbortController();
    // The end of the stage before this one may be told only now.
    let entered = false;
    function onChange() {
      // A permission prompt also ends full screen, but takes the focus with it: that is not the user leaving.
      if (document.fullscreenElement) entered = true;
      else if (entered && document.hasFocus()) left();
    }
    document.addEventListener('fullscreenchange', onChange, listening);
    enter(listening.signal);
    return () => {
      listening.abort();
      leave();
    };
  }, []);
  return null;
}
