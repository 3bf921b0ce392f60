import { useEffect, useEffectEvent } from 'react';

import { asksForFullScreen } from './display.web';
import type { FullScreenProps } from './FullScreen';
import { noteRefusal, noteSize } from './fullScreenSize.web';
import { currentZoom, layoutSize } from './zoom.web';

/** Some browsers inside other apps never answer. */
const ANSWER_MS = 3000;

const leave = () => document.fullscreenElement && void document.exitFullscreen();

/** Outside the component, so that a request that the browser never answers holds no screen in memory. */
function enter(unwanted: AbortSignal): void {
  // Any browser refuses what no tap or key asked for, so that tells nothing of the next Start.
  const asked = navigator.userActivation?.isActive ?? true;
  const refuse = () => asked && noteRefusal(true);
  const unanswered = setTimeout(refuse, ANSWER_MS);
  void document.documentElement
    .requestFullscreen({ navigationUI: 'hide' })
    .then(() => {
      noteRefusal(false);
      if (unwanted.aborted) leave();
    }, refuse)
    .finally(() => clearTimeout(unanswered));
}

/** The window's size is also seen on the way in and out, so only the largest counts. A turn keeps the area. */
function watchSize(listening: AbortController): void {
  let largest = 0;
  function measure() {
    const size = layoutSize();
    const area = size.widthPx * size.heightPx;
    if (!document.fullscreenElement || currentZoom() || area < largest) return;
    largest = area;
    noteSize(size);
  }
  document.addEventListener('fullscreenchange', measure, listening);
  addEventListener('resize', measure, listening);
}

export function FullScreen({ onLeft }: FullScreenProps): null {
  const left = useEffectEvent(onLeft);
  useEffect(() => {
    if (!asksForFullScreen()) return;
    const listening = new AbortController();
    // The end of the stage before this one may be told only now.
    let entered = false;
    function onChange() {
      // A permission prompt also ends full screen, but takes the focus with it: that is not the user leaving.
      if (document.fullscreenElement) entered = true;
      else if (entered && document.hasFocus()) left();
    }
    document.addEventListener('fullscreenchange', onChange, listening);
    watchSize(listening);
    enter(listening.signal);
    return () => {
      listening.abort();
      leave();
    };
  }, []);
  return null;
}
