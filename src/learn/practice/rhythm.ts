import { type Eye, OTHER_EYE } from '@/optics/eye';

import type { LightChange } from '../demonstrations/light';

const DWELL_S = 3;
const TOLERANCE_S = 0.5;
const CROSSING_S = 0.5;
/** Three on each eye. */
export const DWELLS = 6;

/** One go at the swinging light. It begins at 0 on the clock. */
export interface Attempt {
  first: Eye;
  /** When the student moved the light on. The last of them puts it out. */
  swingsS: number[];
}

export interface Dwell {
  eye: Eye;
  seconds: number;
  pace: 'short' | 'good' | 'long';
}

export const eyeAt = ({ first }: Attempt, dwell: number): Eye => (dwell % 2 === 0 ? first : OTHER_EYE[first]);

const landedS = ({ swingsS }: Attempt, dwell: number) => (dwell === 0 ? 0 : swingsS[dwell - 1] + CROSSING_S);

export const isOver = ({ swingsS }: Attempt): boolean => swingsS.length === DWELLS;

/** A press while the light is still crossing is a double tap, and does not count. */
export function withSwing(attempt: Attempt, atS: number): Attempt {
  const counts = !isOver(attempt) && atS > landedS(attempt, attempt.swingsS.length);
  return counts ? { ...attempt, swingsS: [...attempt.swingsS, atS] } : attempt;
}

export function lightChanges(attempt: Attempt): LightChange[] {
  const swings = attempt.swingsS.flatMap((atS, dwell): LightChange[] =>
    dwell === DWELLS - 1
      ? [{ atS, eye: null }]
      : [
          { atS, eye: null, crossing: true },
          { atS: atS + CROSSING_S, eye: eyeAt(attempt, dwell + 1) },
        ],
  );
  return [{ atS: 0, eye: attempt.first }, ...swings];
}

/** Each is judged on the tenths of a second that the student is shown. */
export function dwellsOf(attempt: Attempt): Dwell[] {
  return attempt.swingsS.map((atS, dwell) => {
    const seconds = Math.round((atS - landedS(attempt, dwell)) * 10) / 10;
    const pace = Math.abs(seconds - DWELL_S) <= TOLERANCE_S ? 'good' : seconds < DWELL_S ? 'short' : 'long';
    return { eye: eyeAt(attempt, dwell), seconds, pace };
  });
}

/** The one thing most worth saying about a finished attempt. Unequal light comes first, since it misleads most. */
export function adviceOn(dwells: Dwell[]): 'steady' | 'favoursRight' | 'favoursLeft' | 'rushed' | 'slow' {
  const count = (pace: Dwell['pace']) => dwells.filter((dwell) => dwell.pace === pace).length;
  if (count('good') === dwells.length) return 'steady';
  const moreOnRightS = dwells.reduce((sum, { eye, seconds }) => sum + (eye === 'R' ? seconds : -seconds), 0);
  if (Math.abs(moreOnRightS) / (DWELLS / 2) > TOLERANCE_S) return moreOnRightS > 0 ? 'favoursRight' : 'favoursLeft';
  return count('short') >= count('long') ? 'rushed' : 'slow';
}
