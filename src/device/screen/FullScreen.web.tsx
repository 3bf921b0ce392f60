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
    // A permission prompt also ends full screen, but takes the focus with it: that is not the user leaving.
    document.addEventListener(
      'fullscreenchange',
      () => !document.fullscreenElement && document.hasFocus() && left(),
      listening,
    );
    enter(listening.signal);
    return () => {
      listening.abort();
      leave();
    };
  }, []);
  return null;
}
