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
    // Late in the frame, since a file may state that the one before lasts into it.
    showFrame: ({ fromS, toS }) => void (element.current!.currentTime = fromS + 0.75 * (toS - fromS)),
    position: () => element.current!.currentTime,
  }));

  const ready = ({ currentTarget: { duration } }: SyntheticEvent<HTMLVideoElement>) =>
    onReady({ durationS: Number.isFinite(duration) ? duration : null, framesS: null });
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
      // With no decoder for the picture, a browser plays the sound alone.
      onLoadedData={({ currentTarget }) => currentTarget.videoWidth === 0 && onError()}
      onPlaying={report}
      onPause={report}
      onTimeUpdate={(event) => event.currentTarget.paused || report(event)}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain', pointerEvents: 'none' }}
    />
  );
}
