// Zoom that changes neither the pixel ratio nor `screen`, and so cannot be told by a calibration's screen.
import type { Zoom } from './displayTypes';

export const desktop = !matchMedia('(pointer: coarse)').matches;

const isWebKit = 'webkitConvertPointFromNodeToPage' in window;

/** Safari's nearest steps to 100% are 85% and 115%. */
const isZoomed = (factor: number) => Math.abs(factor - 1) > 0.08;

let hairline: HTMLElement | undefined;

/** The thinnest border is one of the screen's pixels, whatever the zoom. A sidebar does not affect it. */
function zoomOfHairline(): number {
  if (!hairline) {
    hairline = document.body.appendChild(document.createElement('div'));
    hairline.style.cssText = 'position:fixed;top:0;border-top:.01px solid transparent';
  }
  return 1 / (hairline.getBoundingClientRect().height * devicePixelRatio || 1);
}

/** A phone or tablet zooms by laying the page out narrower. So does a sidebar, but that leaves the height alone. */
function zoomOfWindow(): number {
  const { clientWidth, clientHeight } = document.documentElement;
  const factor = outerWidth / clientWidth;
  const shareOfHeight = (clientHeight * factor) / outerHeight;
  return shareOfHeight > 0.5 && shareOfHeight < 1.02 ? factor : 1;
}

export function currentZoom(): Zoom | null {
  const scale = visualViewport?.scale ?? 1;
  if (scale > 1.001) return 'zoomed';
  // A page shrinks only when it was laid out wider than the screen.
  if (scale < 0.999) return 'desktopSite';
  return isWebKit && isZoomed(desktop ? zoomOfHairline() : zoomOfWindow()) ? 'pageZoom' : null;
}
