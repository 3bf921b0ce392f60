import { useRef, useState } from 'react';

import { createQueue } from '@/device/queue';
import { useOnBackground } from '@/device/useOnBackground';
import type { Container } from '@/device/video/container';
import type { VideoControl, VideoProps } from '@/device/video/Video';
import { clamp } from '@/optics/geometry';
import { type Clock, createClock } from '@/time/clock';

import { evenFrames, findFrame, INSTANT_S } from './frames';

/** What cameras give unless asked for more. */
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
  /** Roughly how long a frame lasts. */
  frameS: number;
  toggle(): void;
  setRate(rate: number): void;
  seek(atS: number): void;
  step(frames: -1 | 1): void;
  /** For the `Video` that it drives. */
  video: Omit<VideoProps, 'uri'>;
}

/** Without a `container`, frames are taken to be even. `knownDurationS` stands until the video tells its own. */
export function usePlayback(container: Container | null, knownDurationS: number): Playback {
  const control = useRef<VideoControl>(null);
  const [clock] = useState(createClock);
  const [inTurn] = useState(createQueue);
  const [failed, setFailed] = useState(false);
  const [told, setTold] = useState<Parameters<VideoProps['onReady']>[0]>();
  const durationS = told?.durationS ?? knownDurationS;
  const frameS = 1 / (told?.framesS ?? USUAL_FRAMES_S);
  const [playing, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  /** Where a paused video was last sent. A phone reports its old place until it has got there. */
  const soughtS = useRef<number | null>(null);
  /** Counts seeks and plays, each of which outdates the frames that are still being looked up. */
  const moves = useRef(0);

  function pause() {
    control.current?.pause();
    clock.set(0);
    setPlaying(false);
  }
  useOnBackground(pause);

  function showFrame(step: -1 | 0 | 1) {
    const move = moves.current;
    // It has not loaded yet.
    if (durationS === 0) return;
    void inTurn(async () => {
      if (move !== moves.current) return;
      const atS = soughtS.current!;
      const even = () => findFrame(evenFrames(frameS), atS, step, durationS);
      const frame = await (container ? findFrame(container.frameStartAt, atS, step, durationS).catch(even) : even());
      if (move !== moves.current) return;
      control.current?.showFrame(frame);
      if (step !== 0) clock.set(0, (soughtS.current = frame.fromS + INSTANT_S));
    });
  }

  function seek(atS: number) {
    pause();
    moves.current++;
    soughtS.current = clamp(atS, 0, durationS);
    control.current?.seek(soughtS.current);
    clock.set(0, soughtS.current);
    // Between two frames, players differ in which they show.
    showFrame(0);
  }

  function play() {
    if (clock.now() > durationS - 2 * frameS) seek(0);
    moves.current++;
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
    step(frames) {
      pause();
      soughtS.current ??= control.current?.position() ?? 0;
      showFrame(frames);
    },
    video: {
      ref: control,
      onReady: setTold,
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
