import { type ReactNode, type SyntheticEvent, useImperativeHandle, useRef } from 'react';

import type { VideoProps } from './Video';

/** A plain video element. expo-video's own tells of no duration, and leaves a refused `play` unhandled. */
export function Video({ uri, ref, onReady, onProgress, onError }: VideoProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    play(rate) {
      const video = element.current!;
      video.playbackRate = rate;
      // A pause that comes first rejects it. A real fault arrives as an error event.
      video.play().catch(() => {});
    },
    pause: () => element.current!.pause(),
    seek: (atS) => void (element.current!.currentTime = atS),
  }));

  const findingEnd = useRef(false);
  function ready({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>) {
    // A WebM that was written as it was filmed tells its duration only once it has been sent to its end.
    const unknown = video.duration === Infinity;
    if (unknown !== findingEnd.current) video.currentTime = unknown ? Number.MAX_SAFE_INTEGER : 0;
    findingEnd.current = unknown;
    onReady({ durationS: Number.isFinite(video.duration) ? video.duration : null, framesS: null });
  }
  const report = ({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>) =>
    onProgress(video.currentTime, !video.paused);
  return (
    <video
      ref={element}
      src={uri}
      preload="auto"
      playsInline
      disablePictureInPicture
      disableRemotePlayback
      onDurationChange={ready}
      onPlaying={report}
      onPause={report}
      onTimeUpdate={(event) => event.currentTarget.paused || report(event)}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', pointerEvents: 'none' }}
    />
  );
}
