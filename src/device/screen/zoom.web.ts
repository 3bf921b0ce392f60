// Zoom that leaves `screen` as it is. Most of it leaves the pixel ratio too, so a calibration's screen cannot tell it.
import type { Size } from '@/optics/geometry';

import type { Zoom } from './displayTypes';

export const desktop = !matchMedia('(pointer: coarse)').matches;

const isWebKit = 'webkitConvertPointFromNodeToPage' in window;

/** The width at which a phone lays out a "Desktop site". */
const DESKTOP_SITE_PX = 980;
const CHROME_STEPS = [0.25, 1 / 3, 0.5, 2 / 3, 0.75, 0.8, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2, 2.5, 3, 4, 5];

/** Safari's nearest steps to 100% are 85% and 115%. */
const isZoomed = (factor: number) => Math.abs(factor - 1) > 0.08;

export const layoutSize = (): Size => ({
  widthPx: document.documentElement.clientWidth,
  heightPx: document.documentElement.clientHeight,
});

/** Safari's fingerprint protection, which private tabs have, gives the page's size for the window's. */
export const safariHidesWindow = (): boolean =>
  isWebKit && outerWidth === innerWidth && outerHeight === innerHeight && matchMedia('(display-mode: browser)').matches;

let hairline: HTMLElement | undefined;

/** The thinnest border is one of the screen's pixels, whatever the zoom. A sidebar does not affect it. */
function zoomOfHairline(): number {
  if (!hairline) {
    hairline = document.body.appendChild(document.createElement('div'));
    hairline.style.cssText = 'position:fixed;top:0;border-top:.01px solid transparent';
  }
  return 1 / (hairline.getBoundingClientRect().height * devicePixelRatio || 1);
}

/** Zoom lays the page out narrower than its window. So does a sidebar, but that leaves the height alone. */
function zoomOfWindow({ widthPx, heightPx }: Size): number {
  const factor = outerWidth / widthPx;
  const shareOfHeight = (heightPx * factor) / outerHeight;
  return shareOfHeight > 0.5 && shareOfHeight < 1.02 ? factor : 1;
}

/** Chrome's page zoom, which is in the pixel ratio but not in `screen`. A display's own ratio is whole quarters. */
export function zoomBesideScreen(window: Size): number {
  if (!desktop || isWebKit) return 1;
  const factor = zoomOfWindow(window);
  const fits = (step: number) =>
    Math.abs(factor / step - 1) < 0.04 && ((4 * devicePixelRatio) / step + 0.01) % 1 < 0.02;
  return CHROME_STEPS.find(fits) ?? 1;
}

/** Where Safari hides the window, its zoom shows only as it changes: the page keeps its shape, at another size. */
export function zoomChangedUnseen(before: Size, now: Size): boolean {
  const [across, down] = [before.widthPx / now.widthPx, before.heightPx / now.heightPx];
  return !desktop && isZoomed(across) && Math.abs(across / down - 1) < 0.02 && safariHidesWindow();
}

export function currentZoom(): Zoom | null {
  const scale = visualViewport?.scale ?? 1;
  // Unlike a pinch, page zoom leaves the page's whole width in view.
  if (scale > 1.001) return visualViewport!.width < layoutSize().widthPx - 1 ? 'zoomed' : 'pageZoom';
  // A page shrinks only when it was laid out wider than the screen.
  if (scale < 0.999) return isWebKit && layoutSize().widthPx !== DESKTOP_SITE_PX ? 'pageZoom' : 'desktopSite';
  return isWebKit && isZoomed(desktop ? zoomOfHairline() : zoomOfWindow(layoutSize())) ? 'pageZoom' : null;
}
