// Proposes a frame for each position of gaze from the times in a recording's log. It never looks at the picture.
import type { Crop } from '@/optics/crop';
import type { Size } from '@/optics/geometry';
import type { Recording, RecordingLog, Sheet } from '@/storage/recordings';
import { type Position, positionOfCue } from '@/tools/gaze/positions';

/** A stretch of the video for which one position was called for. */
export interface Dwell {
  position: Position;
  fromS: number;
  toS: number;
  paused: boolean;
  /** Counts the tours in the recording. */
  run: number;
}

type Log = Pick<RecordingLog, 'events' | 'videoBeganMs'> | null;

export function dwellsOf(log: Log, durationS: number): Dwell[] {
  const dwells: Dwell[] = [];
  let [position, paused, run] = [undefined as Position | undefined, false, 0];
  for (const event of log?.events ?? []) {
    if (event.type === 'cue') position = positionOfCue(event.cue.key);
    else if (event.type === 'pause' || event.type === 'resume') paused = event.type === 'pause';
    else if (event.type === 'start' || event.type === 'end') [position, paused, run] = [undefined, false, run + 1];
    else continue;

    const atS = (event.atMs - log!.videoBeganMs) / 1000;
    const before = dwells.at(-1);
    if (before) before.toS = Math.min(before.toS, atS);
    if (position) dwells.push({ position, fromS: Math.max(0, atS), toS: durationS, paused, run });
  }
  return dwells.filter(({ fromS, toS }) => fromS < toS);
}

/** As much of each as a trim has kept. */
export const dwellsWithin = (dwells: Dwell[], trim: Recording['trim']): Dwell[] =>
  trim
    ? dwells
        .map((dwell) => ({ ...dwell, fromS: Math.max(dwell.fromS, trim.fromS), toS: Math.min(dwell.toS, trim.toS) }))
        .filter(({ fromS, toS }) => fromS < toS)
    : dwells;

export const hasSheet = ({ tool, durationS, damaged }: Recording, log: Log): boolean =>
  !damaged && (tool === 'gaze' || dwellsOf(log, durationS).length > 0);

/** Long enough to hear a cue and follow it. */
const FOLLOWED_S = 0.7;
/** The log and the video agree only roughly, and eyes may leave early for a target that they expect. */
const BEFORE_END_S = 0.5;

const lengthS = ({ fromS, toS }: Dwell) => toS - fromS;

/** The last with the highest score. */
const best = <T>(options: T[], score: (option: T) => number): T =>
  options.reduce((top, option) => (score(option) >= score(top) ? option : top));

/** The examiner goes back to a position to do it better. During a pause the person may have looked anywhere. */
const worth = (dwell: Dwell) => (lengthS(dwell) < FOLLOWED_S ? lengthS(dwell) : dwell.paused ? 1 : 2);

/** A band of eyes' proportions across the middle, for a recording that has not been cropped. */
export function middleBand({ widthPx, heightPx }: Size): Crop {
  const acrossPx = 0.8 * Math.min(widthPx, heightPx);
  const [width, height] = [acrossPx / widthPx, acrossPx / 2 / heightPx];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Late in each dwell of one tour: the fullest, and of equals the last. A position that it did not reach is left out. */
export function proposeSheet(dwells: Dwell[], crop: Crop): Sheet {
  if (dwells.length === 0) return {};
  const runs = [...new Set(dwells.map(({ run }) => run))].map((run) => dwells.filter((dwell) => dwell.run === run));
  const positionsIn = (tour: Dwell[]) => [...new Set(tour.map(({ position }) => position))];
  const tour = best(runs, (run) => positionsIn(run).length);
  return Object.fromEntries(
    positionsIn(tour).map((position) => {
      const visits = tour.filter((dwell) => dwell.position === position);
      const dwell = best(visits, worth);
      return [position.name, { atS: dwell.toS - Math.min(BEFORE_END_S, lengthS(dwell) / 4), crop }];
    }),
  );
}
