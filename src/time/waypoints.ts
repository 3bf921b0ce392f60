import type { Point } from '@/optics/geometry';

export interface Waypoint extends Point {
  atS: number;
}

/** Shorter than anything that a stimulus repeats. */
const STEP_S = 0.04;
const TOLERANCE_PX = 0.05;
/** What rounding leaves of a move that is straight and even. */
const EXACT_PX = 1e-6;
/** A move that is still not straight over so short a time is a jump. */
const JUMP_S = 0.00002;
/** A stretch ends at whichever comes first, so that none takes long to make. */
const [MOST_WAYPOINTS, LONGEST_S] = [400, 20];

/** How far `between` is from where an even move from `from` to `to` stands at its time. */
function missPx(from: Waypoint, between: Waypoint, to: Waypoint): number {
  const share = (between.atS - from.atS) / (to.atS - from.atS);
  return Math.hypot(from.x + share * (to.x - from.x) - between.x, from.y + share * (to.y - from.y) - between.y);
}

/**
 * The first stretch of a motion, as straight lines at even speeds. A jump is two waypoints at one time, so nothing is
 * shown between them.
 */
export function waypointsOf(positionAt: (seconds: number) => Point): Waypoint[] {
  const at = (atS: number): Waypoint => ({ atS, ...positionAt(atS) });
  const waypoints = [at(0)];

  function add(to: Waypoint) {
    const [before, last] = waypoints.slice(-2);
    if (last && missPx(before, last, to) < EXACT_PX) waypoints.pop();
    waypoints.push(to);
  }

  function reach(to: Waypoint) {
    const from = waypoints[waypoints.length - 1];
    const middle = at((from.atS + to.atS) / 2);
    if (missPx(from, middle, to) <= TOLERANCE_PX) add(to);
    else if (to.atS - from.atS < JUMP_S) waypoints.push({ ...from, atS: to.atS }, to);
    else [middle, to].forEach(reach);
  }

  for (let step = 1; step <= LONGEST_S / STEP_S && waypoints.length < MOST_WAYPOINTS; step++) reach(at(step * STEP_S));
  return waypoints;
}
