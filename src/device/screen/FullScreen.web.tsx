import { useEffect, useEffectEvent } from 'react';

import { display, setFullScreenRefused } from './display.web';
import type { FullScreenProps } from './FullScreen';

/** Some browsers inside other apps never answer. */
const ANSWER_MS = 3000;

const leave = () => document.fullscreenElement && void document.exitFullscreen();

/** Outside the component, so that a request that the browser never answers holds no screen in memory. */
function enter(unwanted: AbortSignal): void {
  // Any browser refuses what no tap or key asked for, so that tells nothing of the next Start.
  const asked = navigator.userActivation?.isActive ?? true;
  const refuse = () => asked && setFullScreenRefused(true);
  const unanswered = setTimeout(refuse, ANSWER_MS);
  void document.documentElement
    .requestFullscreen({ navigationUI: 'hide' })
    .then(() => {
      setFullScreenRefused(false);
      if (unwanted.aborted) leave();
    }, refuse)
    .finally(() => clearTimeout(unanswered));
}

export function FullScreen({ onLeft }: FullScreenProps): null {
  const left = useEffectEvent(onLeft);
  useEffect(() => {
    if (!display.goesFullScreen()) return;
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
