import type * as phone from './doubleTap';
import { DOUBLE_TAP } from './tap';

/** A browser finds a touch's target only once the page is free, so the cover is always in time. */
export const isSecondTap: typeof phone.isSecondTap = () => false;

/** One element covers pages and dialogs alike. */
export const DoubleTapCover: typeof phone.DoubleTapCover = () => null;

export const blockSecondTap: typeof phone.blockSecondTap = ({ x, y }) => {
  const { ms, reachPx } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.ariaHidden = 'true';
  cover.style.cssText = `position: fixed; z-index: 2147483647; left: ${x - reachPx}px; top: ${y - reachPx}px;
    width: ${2 * reachPx}px; height: ${2 * reachPx}px`;
  // Otherwise a touch that outlasts the cover ends in a click on what lies beneath, and the focus moves.
  for (const type of ['touchstart', 'mousedown']) cover.addEventListener(type, (event) => event.preventDefault());
  document.body.append(cover);
  // An animation's time starts with the next frame, so a screen that is slow to appear is still covered.
  cover.animate(null, { id: 'doubleTap', duration: ms }).onfinish = () => cover.remove();
};
