import { useRef, useState } from 'react';

import { useOnBackground } from '@/device/useOnBackground';
import type { VideoControl, VideoProps } from '@/device/video/Video';
import { clamp } from '@/optics/geometry';
import { type Clock, createClock } from '@/time/clock';

/** What cameras give unless asked for more. A browser does not tell a video's own rate. */
const USUAL_FRAMES_S = 30;
/** The clock is set again only when it is this far from the video, since each setting jolts the stimulus. */
const DRIFT_S = 0.06;

export interface Playback {
  /** Runs with the video, between the video's own reports. */
  clock: Clock;
  failed: boolean;
  playing: boolean;
  rate: number;
  durationS: number;
  frameS: number;
  toggle(): void;
  setRate(rate: number): void;
  seek(atS: number): void;
  step(frames: number): void;
  /** For the `Video` that it drives. */
  video: Omit<VideoProps, 'uri'>;
}

/** `knownDurationS` stands until the file tells its own. */
export function usePlayback(knownDurationS: number): Playback {
  const control = useRef<VideoControl>(null);
  const [clock] = useState(createClock);
  const [failed, setFailed] = useState(false);
  const [{ durationS, frameS }, setFacts] = useState({ durationS: knownDurationS, frameS: 1 / USUAL_FRAMES_S });
  const [playing, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  /** Where a paused video was last sent. A phone reports its old place until it has got there. */
  const soughtS = useRef<number | null>(null);

  function pause() {
    control.current?.pause();
    clock.set(0);
    setPlaying(false);
  }
  useOnBackground(pause);

  function seek(atS: number) {
    pause();
    soughtS.current = clamp(atS, 0, durationS);
    control.current?.seek(soughtS.current);
    clock.set(0, soughtS.current);
  }

  function play() {
    if (clock.now() > durationS - 2 * frameS) seek(0);
    soughtS.current = null;
    control.current?.play(rate);
    setPlaying(true);
  }

  return {
    ...{ clock, failed, playing, rate, durationS, frameS, seek },
    toggle: playing ? pause : play,
    setRate(next) {
      setRate(next);
      if (!playing) return;
      control.current?.play(next);
      clock.set(next);
    },
    // The middle of a frame, since its edge may round to the frame before.
    step: (frames) => seek((Math.floor(clock.now() / frameS + 0.01) + frames + 0.5) * frameS),
    video: {
      ref: control,
      onReady(video) {
        setFacts({ durationS: video.durationS ?? knownDurationS, frameS: 1 / (video.framesS ?? USUAL_FRAMES_S) });
      },
      onProgress(atS, moving) {
        if (soughtS.current !== null) return;
        setPlaying(moving);
        if (!moving) clock.set(0, atS);
        else if (clock.rate() !== rate || Math.abs(clock.now() - atS) > DRIFT_S * rate) clock.set(rate, atS);
      },
      onError() {
        clock.set(0);
        setFailed(true);
      },
    },
  };
}
