import { type ReactNode, type SyntheticEvent, useImperativeHandle, useRef } from 'react';

import type { VideoProps } from './Video';

const SETTLE_MS = 200;
/** Too little to reach another frame, and enough that the seek is not skipped. */
const NUDGE_S = 0.0001;

/** A plain video element. expo-video's own tells of no duration, and leaves a refused `play` unhandled. */
export function Video({ uri, ref, muted, onSought, onReady, onProgress, onError, onStalled }: VideoProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  /** WebKit loses a seek that comes before the first frame, so that one is made again. */
  const hasFrame = useRef(false);
  const earlyS = useRef<number | null>(null);
  function seek(atS: number) {
    const video = element.current!;
    video.currentTime = atS;
    if (!hasFrame.current) earlyS.current = atS;
    clearTimeout(repaint.current);
    repaint.current = setTimeout(seekAgain, SETTLE_MS);
  }

  const repaint = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** After seeks in quick succession a browser may go on showing the frame before the last, so that one is made again. */
  function seekAgain() {
    const video = element.current;
    if (!video?.paused || video.ended) return;
    if (video.seeking) repaint.current = setTimeout(seekAgain, SETTLE_MS);
    else video.currentTime += NUDGE_S;
  }
  useImperativeHandle(ref, () => ({
    play(rate) {
      const video = element.current!;
      video.playbackRate = rate;
      // A pause that comes first rejects it. A real fault arrives as an error event.
      video.play().catch(() => {});
    },
    pause: () => element.current!.pause(),
    seek,
    // Late in the frame, since a file may state that the one before lasts into it.
    showFrame: ({ fromS, toS }) => seek(fromS + 0.75 * (toS - fromS)),
    position: () => element.current!.currentTime,
  }));

  const ready = ({ currentTarget: { duration, videoWidth, videoHeight } }: SyntheticEvent<HTMLVideoElement>) =>
    onReady({
      durationS: Number.isFinite(duration) ? duration : null,
      framesS: null,
      size: videoWidth > 0 ? { widthPx: videoWidth, heightPx: videoHeight } : null,
    });
  function loaded({ currentTarget }: SyntheticEvent<HTMLVideoElement>) {
    // With no decoder for the picture, a browser plays the sound alone.
    if (currentTarget.videoWidth === 0) return onError();
    hasFrame.current = true;
    if (earlyS.current !== null) seek(earlyS.current);
  }
  const report = ({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>) =>
    onProgress(video.currentTime, !video.paused);
  return (
    <video
      ref={element}
      src={uri}
      preload="auto"
      muted={muted}
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      onDurationChange={ready}
      onLoadedMetadata={ready}
      onSeeked={onSought}
      onLoadedData={loaded}
      onPlaying={report}
      onPause={report}
      onTimeUpdate={(event) => event.currentTarget.paused || report(event)}
      onError={onError}
      onStalled={({ currentTarget: video }) => video.readyState === video.HAVE_NOTHING && onStalled()}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', pointerEvents: 'none' }}
    />
  );
}
