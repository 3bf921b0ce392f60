import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { createQueue } from '@/device/queue';
import { useOnBackground } from '@/device/useOnBackground';
import type { Container } from '@/device/video/container';
import type { Frame, VideoControl, VideoProps } from '@/device/video/Video';
import { clamp, type Size } from '@/optics/geometry';
import { type Clock, createClock } from '@/time/clock';

import { evenFrames, findFrame, INSTANT_S } from './frames';
import type { Span } from './replayStates';

/** What cameras give unless asked for more. */
const USUAL_FRAMES_S = 30;
/** The clock is set again only when it is this far from the video, since each setting jolts the stimulus. */
const DRIFT_S = 0.06;

/** Far enough into a frame that no player shows the one before. */
const INSIDE_S = 0.004;

/** Where the player stood when another screen was opened from it. */
let handedOn: { id: string; atS: number } | null = null;

export interface PlaybackOptions {
  /** It stands until the video tells its own. */
  durationS: number;
  /** Nothing outside it is shown. It never changes. */
  trim?: Span | null;
  muted?: boolean;
  /** An item's id. A screen that `takesOver` begins where the one that `handsOn` stood. */
  handsOn?: string;
  takesOver?: string;
}

export interface Playback {
  /** Runs with the video, between the video's own reports. */
  clock: Clock;
  failed: boolean;
  playing: boolean;
  rate: number;
  /** The trim, or else the whole. */
  span: Span;
  /** Upright. Null until it is known. */
  size: Size | null;
  /** It has reached the place where it begins. Before that it may show any frame. */
  arrived: boolean;
  /** Roughly how long a frame lasts. */
  frameS: number;
  toggle(): void;
  setRate(rate: number): void;
  seek(atS: number): void;
  step(frames: -1 | 1): void;
  /** Pauses, and finds the frame that shows. */
  stopOnFrame(): Promise<Frame>;
  /** For the `Video` that it drives. */
  video: Omit<VideoProps, 'uri'>;
}

/** Without a `container`, frames are taken to be even. */
export function usePlayback(container: Container | null, options: PlaybackOptions): Playback {
  const { trim, muted = false, handsOn, takesOver } = options;
  const control = useRef<VideoControl>(null);
  const [startS] = useState(() => Math.max(trim?.fromS ?? 0, handedOn && handedOn.id === takesOver ? handedOn.atS : 0));
  const [clock] = useState(() => createClock(startS));
  const [arrived, setArrived] = useState(startS === 0);
  const [inTurn] = useState(createQueue);
  const [failed, setFailed] = useState(false);
  const [told, setTold] = useState<Parameters<VideoProps['onReady']>[0]>();
  const durationS = told?.durationS ?? options.durationS;
  const frameS = 1 / (told?.framesS ?? USUAL_FRAMES_S);
  const span = { fromS: trim?.fromS ?? 0, toS: Math.min(trim?.toS ?? durationS, durationS) };
  const [playing, setPlaying] = useState(false);
  const [rate, setRate] = useState(1);
  /** Where a paused video was last sent. A phone reports its old place until it has got there. */
  const soughtS = useRef(startS > 0 ? startS + INSTANT_S : null);
  /** Counts seeks and plays, each of which outdates the frames that are still being looked up. */
  const moves = useRef(0);

  function pause() {
    control.current?.pause();
    clock.set(0);
    setPlaying(false);
  }
  useOnBackground(pause);
  useFocusEffect(
    useCallback(
      () => () => {
        if (clock.rate() > 0) control.current?.pause();
        clock.set(0);
        if (handsOn) handedOn = { id: handsOn, atS: clock.now() };
      },
      [clock, handsOn],
    ),
  );
  useEffect(() => () => void (handsOn && (handedOn = null)), [handsOn]);

  function frameAt(atS: number, step: -1 | 0 | 1): Promise<Frame> {
    const even = () => findFrame(evenFrames(frameS), atS, step, durationS);
    return container ? findFrame(container.frameStartAt, atS, step, durationS).catch(even) : even();
  }

  function showFrame(step: -1 | 0 | 1) {
    const move = moves.current;
    // It has not loaded yet.
    if (durationS === 0) return;
    void inTurn(async () => {
      if (move !== moves.current) return;
      const frame = await frameAt(soughtS.current!, step);
      const trimmedOff = trim && (frame.toS < trim.fromS + INSTANT_S || frame.fromS > trim.toS - INSTANT_S);
      if (move !== moves.current || trimmedOff) return;
      control.current?.showFrame(frame);
      if (step !== 0) clock.set(0, (soughtS.current = frame.fromS + INSTANT_S));
    });
  }

  function within(atS: number): number {
    if (!trim) return clamp(atS, 0, durationS);
    return clamp(atS, span.fromS + INSIDE_S, Math.max(span.fromS, span.toS - frameS) + INSIDE_S);
  }

  function seek(atS: number) {
    pause();
    moves.current++;
    soughtS.current = within(atS);
    control.current?.seek(soughtS.current);
    clock.set(0, soughtS.current);
    // Between two frames, players differ in which they show.
    showFrame(0);
  }

  function play() {
    if (clock.now() > span.toS - 2 * frameS) seek(span.fromS);
    moves.current++;
    soughtS.current = null;
    control.current?.play(rate);
    setPlaying(true);
  }

  function fail() {
    clock.set(0);
    setFailed(true);
  }

  const arrive = useEffectEvent(() => {
    if (startS > 0) seek(startS);
    // Play was pressed while there was no video to hear it.
    if (playing) play();
  });
  const loaded = told !== undefined;
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it drives the video, which has just loaded
  useEffect(() => void (loaded && arrive()), [loaded]);

  const finish = useEffectEvent(() => seek(span.toS));
  const endS = trim?.toS;
  useEffect(() => {
    if (endS === undefined) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = clock.subscribe(() => {
      clearTimeout(timer);
      // Early by as much as the video may be ahead of the clock.
      if (clock.rate() > 0) timer = setTimeout(() => finish(), 1000 * ((endS - clock.now()) / clock.rate() - DRIFT_S));
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, endS]);

  return {
    ...{ clock, failed, playing, rate, span, arrived, frameS, seek },
    size: container?.size ?? told?.size ?? null,
    toggle: playing ? pause : play,
    setRate(next) {
      setRate(next);
      if (!playing) return;
      control.current?.play(next);
      clock.set(next);
    },
    step(frames) {
      pause();
      soughtS.current ??= within(control.current?.position() ?? 0);
      showFrame(frames);
    },
    async stopOnFrame() {
      pause();
      soughtS.current ??= within(control.current?.position() ?? 0);
      return inTurn(() => frameAt(soughtS.current ?? clock.now(), 0));
    },
    video: {
      ref: control,
      muted,
      onSought: arrived ? undefined : () => setArrived(true),
      onReady: setTold,
      onProgress(atS, moving) {
        if (soughtS.current !== null) return;
        setPlaying(moving);
        if (!moving) clock.set(0, atS);
        else if (clock.rate() !== rate || Math.abs(clock.now() - atS) > DRIFT_S * rate) clock.set(rate, atS);
      },
      onError: fail,
      // WebKit may wait without end for a decoder that it lacks, or for the rest of a damaged file.
      onStalled: () => void (container?.canDecode() ?? Promise.resolve(false)).then((decodes) => decodes || fail()),
    },
  };
}
