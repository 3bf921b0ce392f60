import { useMemo } from 'react';

import type { OpenVideo } from '@/device/video/openVideo';
import type { RecordingLog } from '@/storage/recordings';

import { type Mark, marksOf } from './marks';
import { type Run, runOf } from './replayRuns';
import { litSpans, type ReplayState, replayStatesOf, type Span } from './replayStates';
import { useOpenVideo } from './useOpenVideo';
import { type Playback, type PlaybackOptions, usePlayback } from './usePlayback';
import { useReplayState } from './useReplayState';

/** A video that is open on a screen, and what its log says of the moment that it shows. */
export interface Viewing {
  /** Undefined until it is open, null if it cannot be had. */
  video: OpenVideo | null | undefined;
  /** Why there is no picture. */
  failure: 'player.missing' | 'player.noPicture' | 'player.failed' | null;
  playback: Playback;
  /** It was made here, so its sides are known. */
  logged: boolean;
  replayState: ReplayState;
  /** Before a run it is already that run, so that nothing jumps when it begins. */
  run: Run | null;
  marks: Mark[];
  lit: Span[];
}

export function useViewing(fileUri: string, log: RecordingLog | null, options: PlaybackOptions): Viewing {
  const video = useOpenVideo(fileUri);
  const playback = usePlayback(video?.container ?? null, options);
  const replayStates = useMemo(() => replayStatesOf(log), [log]);
  const replayState = useReplayState(replayStates, playback.clock);
  const { fromS, toS } = playback.span;
  const marks = useMemo(() => marksOf(replayStates, { fromS, toS }), [replayStates, fromS, toS]);
  const coming = replayStates.slice(replayStates.indexOf(replayState)).find(({ sceneInput }) => sceneInput);
  const fault = video?.container ? 'player.noPicture' : 'player.failed';
  return {
    ...{ video, playback, replayState, marks },
    failure: video === null ? 'player.missing' : playback.failed ? fault : null,
    logged: log !== null,
    run: coming ? runOf(coming) : null,
    lit: litSpans(replayStates, { fromS, toS }),
  };
}
