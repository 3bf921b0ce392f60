import { runOf } from './replayRuns';
import { type ReplayState, type Span, stimulusSeconds } from './replayStates';

/** A place on the timeline where a chapter begins, or where the stimulus took a new position or turned. */
export interface Mark {
  atS: number;
  chapter: boolean;
}

/** A step by hand is logged, and then its cue. */
const TOGETHER_S = 0.2;

/** The turns that a stimulus made by itself, which the log has no event for. */
function reversalsIn(replayState: ReplayState, untilS: number): Mark[] {
  const run = replayState.state === 'running' ? runOf(replayState) : null;
  const reverses = run?.feature.stimulus?.scene(run.sceneInput).reverses;
  if (!reverses) return [];
  const { sinceS, everyS } = reverses;
  const beganS = stimulusSeconds(replayState, replayState.fromS);
  const marks = [];
  for (let turn = Math.max(1, Math.ceil((beganS - sinceS) / everyS)); ; turn++) {
    const atS = replayState.fromS + sinceS + turn * everyS - beganS;
    if (atS >= untilS) return marks;
    marks.push({ atS, chapter: false });
  }
}

export function marksOf(replayStates: ReplayState[], { fromS, toS }: Span): Mark[] {
  const all = replayStates.flatMap((replayState, index) => [
    ...(replayState.mark ? [{ atS: replayState.fromS, chapter: replayState.mark === 'chapter' }] : []),
    ...reversalsIn(replayState, Math.min(toS, replayStates[index + 1]?.fromS ?? toS)),
  ]);
  const marks: Mark[] = [];
  for (const mark of all.filter(({ atS }) => atS >= fromS && atS < toS)) {
    const last = marks.at(-1);
    if (!last || mark.atS - last.atS > TOGETHER_S) marks.push(mark);
    // The later of the two has the words.
    else marks[marks.length - 1] = { atS: mark.atS, chapter: mark.chapter || last.chapter };
  }
  return marks;
}
