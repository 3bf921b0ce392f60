// What full screen gives. A page learns that only by asking, so the last answer is kept for the next visit.
import type { Size } from '@/optics/geometry';

import { zoomBesideScreen } from './zoom.web';

const KEY = 'eyekit-full-screen';

interface Answers {
  refused?: boolean;
  /** By `nameOf` the screen. A notch, for one, takes a part of it. */
  sizes?: Record<string, Size>;
}

function read(): Answers {
  try {
    return JSON.parse(localStorage.getItem(KEY)!) ?? {};
  } catch {
    return {};
  }
}

let answers = read();

/** Sends `change` when an answer has come. */
export const fullScreenAnswers = new EventTarget();

function keep(news: Answers): void {
  answers = { ...answers, ...news };
  fullScreenAnswers.dispatchEvent(new Event('change'));
  try {
    localStorage.setItem(KEY, JSON.stringify(answers));
  } catch {
    // The next visit learns it again.
  }
}

function screenAround(window: Size): Size {
  // Safari on an iPad reports the upright size whichever way it is held.
  const turned = screen.width < screen.height && window.widthPx > screen.width && window.widthPx > window.heightPx;
  return turned
    ? { widthPx: screen.height, heightPx: screen.width }
    : { widthPx: screen.width, heightPx: screen.height };
}

const nameOf = ({ widthPx, heightPx }: Size) => `${widthPx}×${heightPx}@${devicePixelRatio}`;

export const noteRefusal = (refused: boolean): void => keep({ refused });

export const noteSize = (size: Size): void => keep({ sizes: { ...answers.sizes, [nameOf(screenAround(size))]: size } });

/** The size that a window will have once it has asked for full screen. */
export function sizeAfterAsking(window: Size): Size {
  if (answers.refused) return window;
  const whole = screenAround(window);
  const zoom = zoomBesideScreen(window);
  return (
    answers.sizes?.[nameOf(whole)] ?? {
      widthPx: Math.round(whole.widthPx / zoom),
      heightPx: Math.round(whole.heightPx / zoom),
    }
  );
}
