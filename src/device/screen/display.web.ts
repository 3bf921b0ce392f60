import type { Display } from './displayTypes';
import { fullScreenAnswers, sizeAfterAsking } from './fullScreenSize.web';
import { currentZoom, desktop, layoutSize, safariHidesWindow, zoomChangedUnseen } from './zoom.web';

/** Chromium's additions, which tell when the window moves to another monitor. */
const monitor = screen as Screen & Partial<EventTarget> & { availLeft?: number; availTop?: number };

/** A dock or task bar shifts the usable area a little; another monitor shifts it by about a screen. */
const OTHER_MONITOR_PX = 400;

const place = () => ({ x: monitor.availLeft ?? 0, y: monitor.availTop ?? 0, ...layoutSize() });

function hidesScreen(): boolean {
  const guarded = (window as { mozInnerScreenY?: number }).mozInnerScreenY === 0 || safariHidesWindow();
  return guarded && screen.width === innerWidth && screen.height === innerHeight && !document.fullscreenElement;
}

/** Nothing true could be said beforehand of a screen whose size is hidden. */
export const asksForFullScreen = (): boolean => Boolean(document.fullscreenEnabled) && !hidesScreen();

export const display: Display = {
  desktop,
  nominalPxPerMm: desktop ? 3.78 : 6.3,
  textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,

  screen: () => ({
    shortPx: Math.min(screen.width, screen.height),
    longPx: Math.max(screen.width, screen.height),
    ratio: devicePixelRatio,
  }),

  hidesScreen,
  fullScreenSize: (window) => (asksForFullScreen() ? sizeAfterAsking(window) : window),
  zoom: currentZoom,

  onChange(listener) {
    let last = place();
    const notify = () => {
      const [before, now] = [last, (last = place())];
      if (Math.hypot(now.x - before.x, now.y - before.y) > OTHER_MONITOR_PX) listener('otherMonitor');
      else listener(zoomChangedUnseen(before, now) ? 'screenChanged' : null);
    };
    const listening = new AbortController();
    addEventListener('resize', notify, listening);
    visualViewport?.addEventListener('resize', notify, listening);
    monitor.addEventListener?.('change', notify, listening);
    fullScreenAnswers.addEventListener('change', notify, listening);
    return () => listening.abort();
  },
};
