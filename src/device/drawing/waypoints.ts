import type { Point } from '@/optics/geometry';

export interface Waypoint extends Point {
  atS: number;
}

/** Shorter than anything that a stimulus repeats. */
const STEP_S = 0.04;
const TOLERANCE_PX = 0.05;
/** A move that is still not straight over so short a time is a jump. */
const JUMP_S = 0.0005;

/** A motion as straight lines at even speeds. A jump is two waypoints at one time, so nothing is shown between them. */
export function waypointsOf(positionAt: (seconds: number) => Point, fromS: number, toS: number): Waypoint[] {
  const at = (atS: number): Waypoint => ({ atS, ...positionAt(atS) });
  const waypoints = [at(fromS)];

  function reach(to: Waypoint) {
    const from = waypoints[waypoints.length - 1];
    const middle = at((from.atS + to.atS) / 2);
    if (Math.hypot(middle.x - (from.x + to.x) / 2, middle.y - (from.y + to.y) / 2) <= TOLERANCE_PX) waypoints.push(to);
    else if (to.atS - from.atS < JUMP_S) waypoints.push({ ...from, atS: to.atS }, to);
    else [middle, to].forEach(reach);
  }

  const steps = Math.ceil((toS - fromS) / STEP_S);
  for (let step = 1; step <= steps; step++) reach(at(step === steps ? toS : fromS + step * STEP_S));
  return waypoints;
}
