import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoControl {
  play(rate: number): void;
  pause(): void;
  seek(atS: number): void;
}

export interface VideoProps {
  /** It never changes: another video takes another `key`. */
  uri: string;
  ref: Ref<VideoControl>;
  /** It can be played. Either figure is null when the file or the system does not tell it. */
  onReady: (video: { durationS: number | null; framesS: number | null }) => void;
  /** When it starts or stops, for whatever reason, and a few times a second while it plays. */
  onProgress: (atS: number, playing: boolean) => void;
  onError: () => void;
}

/** A video with no controls of its own, fitted into its parent. It never leaves the app for another screen. */
export function Video({ uri, ref, onReady, onProgress, onError }: VideoProps): ReactNode {
  const player = useVideoPlayer(uri, (made) => {
    made.allowsExternalPlayback = false;
    made.timeUpdateEventInterval = 0.25;
  });

  useImperativeHandle(ref, () => ({
    play(rate) {
      // iOS starts playing when its rate is set, so the two always go together.
      player.playbackRate = rate;
      player.play();
    },
    pause: () => player.pause(),
    seek: (atS) => void (player.currentTime = atS),
  }));

  const onStatus = useEffectEvent((status: string) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay')
      onReady({ durationS: player.duration || null, framesS: player.videoTrack?.frameRate || null });
  });
  const report = useEffectEvent((playing: boolean) => onProgress(player.currentTime, playing));
  useEffect(() => {
    onStatus(player.status);
    const subscriptions = [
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
