import type { Display } from './displayTypes';

/** Chromium's additions, which tell when the window moves to another monitor. */
const monitor = screen as Screen & Partial<EventTarget> & { availLeft?: number; availTop?: number };

/** A dock or task bar shifts the usable area a little; another monitor shifts it by about a screen. */
const OTHER_MONITOR_PX = 400;

const origin = () => ({ x: monitor.availLeft ?? 0, y: monitor.availTop ?? 0 });

const desktop = !matchMedia('(pointer: coarse)').matches;

export const display: Display = {
  desktop,
  nominalPxPerMm: desktop ? 3.78 : 6.3,
  textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,

  screen: () => ({
    shortPx: Math.min(screen.width, screen.height),
    longPx: Math.max(screen.width, screen.height),
    ratio: devicePixelRatio,
  }),

  stageSize(window) {
    if (!document.fullscreenEnabled) return window;
    // Safari on an iPad reports the upright size whichever way it is held.
    const turned = screen.width < screen.height && window.widthPx > screen.width && window.widthPx > window.heightPx;
    return turned
      ? { widthPx: screen.height, heightPx: screen.width }
      : { widthPx: screen.width, heightPx: screen.height };
  },

  isPinchZoomed: () => Math.abs((visualViewport?.scale ?? 1) - 1) > 0.001,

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
    return () => listening.abort();
  },
};
