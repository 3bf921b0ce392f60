import { useEffect, useEffectEvent } from 'react';

import type { FullScreenProps } from './FullScreen';

export function FullScreen({ onLeft }: FullScreenProps): null {
  const left = useEffectEvent(onLeft);
  useEffect(() => {
    if (!document.fullscreenEnabled) return;
    const listening = new AbortController();
    const leave = () => document.fullscreenElement && void document.exitFullscreen();
    // A permission prompt also ends full screen, but takes the focus with it: that is not the user leaving.
    document.addEventListener(
      'fullscreenchange',
      () => !document.fullscreenElement && document.hasFocus() && left(),
      listening,
    );
    document.documentElement.requestFullscreen({ navigationUI: 'hide' }).then(
      () => listening.signal.aborted && leave(),
      () => {}, // Refused: the stimulus fills the window instead.
    );
    return () => {
      listening.abort();
      leave();
    };
  }, []);
  return null;
}
