import { useVideoPlayer, type VideoTrack, VideoView } from 'expo-video';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Size } from '@/optics/geometry';

/** expo-video does not tell when a seek has ended. One in a local file takes less than this. */
const SEEK_MS = 400;

export interface Frame {
  fromS: number;
  toS: number;
}

export interface VideoControl {
  play(rate: number): void;
  pause(): void;
  seek(atS: number): void;
  showFrame(frame: Frame): void;
  position(): number;
}

export interface VideoProps {
  /** It never changes: another video takes another `key`. */
  uri: string;
  ref: Ref<VideoControl>;
  muted: boolean;
  /** It shows the place that it was sent to. */
  onSought?: () => void;
  /** It can be played. A figure is null when the file or the system does not tell it. */
  onReady: (video: { durationS: number | null; framesS: number | null; size: Size | null }) => void;
  /** When it starts or stops, for whatever reason, and a few times a second while it plays. */
  onProgress: (atS: number, playing: boolean) => void;
  /** It will not play, or only as sound. */
  onError: () => void;
  /** A browser has stopped reading it before it is ready, and gives no error. It may yet go on. */
  onStalled: () => void;
}

/** A video with no controls of its own, fitted into its parent. It never leaves the app for another screen. */
export function Video({ uri, ref, muted, onSought, onReady, onProgress, onError }: VideoProps): ReactNode {
  const player = useVideoPlayer(uri, (made) => {
    made.allowsExternalPlayback = false;
    made.timeUpdateEventInterval = 0.25;
  });
  useEffect(() => void Object.assign(player, { muted }), [player, muted]);

  useImperativeHandle(ref, () => ({
    play(rate) {
      // iOS starts playing when its rate is set, so the two always go together.
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek(atS) {
      player.currentTime = atS;
      if (onSought) setTimeout(onSought, SEEK_MS);
    },
    // Android shows the first frame at or after a time, and iOS the frame that spans it.
    showFrame: ({ fromS, toS }) => void (player.currentTime = Platform.OS === 'android' ? fromS : (fromS + toS) / 2),
    position: () => player.currentTime,
  }));

  const onStatus = useEffectEvent((status: string) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay')
      // A track's size may be from before its rotation.
      onReady({ durationS: player.duration || null, framesS: player.videoTrack?.frameRate || null, size: null });
  });
  // With no decoder for the picture, a phone plays the sound alone.
  const onTracks = useEffectEvent((tracks: VideoTrack[]) => {
    if (tracks.length > 0 && !tracks.some(({ isSupported }) => isSupported)) onError();
  });
  const report = useEffectEvent((playing: boolean) => onProgress(player.currentTime, playing));
  useEffect(() => {
    onStatus(player.status);
    onTracks(player.availableVideoTracks);
    const subscriptions = [
      player.addListener('sourceLoad', ({ availableVideoTracks }) => onTracks(availableVideoTracks)),
      player.addListener('statusChange', ({ status }) => onStatus(status)),
      player.addListener('playingChange', ({ isPlaying }) => report(isPlaying)),
      player.addListener('timeUpdate', () => player.playing && report(true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      allowsPictureInPicture={false}
      // iOS would otherwise look for text and subjects in a paused frame.
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores a transform.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
