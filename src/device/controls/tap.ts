/** Where on the page a finger or the mouse came up, and when by the touch's own clock. */
export interface Tap {
  x: number;
  y: number;
  atMs?: number;
}

/** A tap this soon after another, and this near it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 300, reachPx: 32 };
