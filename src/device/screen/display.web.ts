import type { Display } from './displayTypes';
import { currentZoom, desktop } from './zoom.web';

/** Chromium's additions, which tell when the window moves to another monitor. */
const monitor = screen as Screen & Partial<EventTarget> & { availLeft?: number; availTop?: number };

/** A dock or task bar shifts the usable area a little; another monitor shifts it by about a screen. */
const OTHER_MONITOR_PX = 400;

const origin = () => ({ x: monitor.availLeft ?? 0, y: monitor.availTop ?? 0 });

const fullScreenNews = new EventTarget();
let fullScreenRefused = false;

/** A page learns only by asking. From then on the set-ups state what the window gives. */
export function setFullScreenRefused(refused: boolean): void {
  fullScreenRefused = refused;
  fullScreenNews.dispatchEvent(new Event('change'));
}

export const display: Display = {
  desktop,
  nominalPxPerMm: desktop ? 3.78 : 6.3,
  textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,

  screen: () => ({
    shortPx: Math.min(screen.width, screen.height),
    longPx: Math.max(screen.width, screen.height),
    ratio: devicePixelRatio,
  }),

  hidesScreen: () =>
    (window as { mozInnerScreenY?: number }).mozInnerScreenY === 0 &&
    screen.width === innerWidth &&
    screen.height === innerHeight &&
    !document.fullscreenElement,

  // Nothing true could be said beforehand of a screen whose size is hidden.
  goesFullScreen: () => Boolean(document.fullscreenEnabled) && !fullScreenRefused && !display.hidesScreen(),

  fullScreenSize(window) {
    // Safari on an iPad reports the upright size whichever way it is held.
    const turned = screen.width < screen.height && window.widthPx > screen.width && window.widthPx > window.heightPx;
    return turned
      ? { widthPx: screen.height, heightPx: screen.width }
      : { widthPx: screen.width, heightPx: screen.height };
  },

  zoom: currentZoom,

  onChange(listener) {
    let last = origin();
    const notify = () => {
      const now = origin();
      const otherMonitor = Math.hypot(now.x - last.x, now.y - last.y) > OTHER_MONITOR_PX;
      last = now;
      listener({ otherMonitor });
    };
    const listening = new AbortController();
    addEventListener('resize', notify, listening);
    visualViewport?.addEventListener('resize', notify, listening);
    monitor.addEventListener?.('change', notify, listening);
    fullScreenNews.addEventListener('change', notify, listening);
    return () => listening.abort();
  },
};
