import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { useInForeground } from '../useInForeground';
import { frameOf } from '../video/videoFrame.web';
import { startBrowserTake } from './browserTake.web';
import type { CameraProps, Still } from './cameraTypes';

const MAX_DIGITAL_ZOOM = 4;
const MAX_ZOOM = 8;

/** What some cameras add to the standard. */
interface Abilities {
  torch?: boolean;
  zoom?: { min: number; max: number };
}

const abilitiesOf = (track: MediaStreamTrack) => (track.getCapabilities?.() ?? {}) as Abilities;

/** A phone counts zoom from 1, and a webcam often from 100. Past `max`, the torch's switch would be ignored with it. */
function zoomWithin({ min, max }: NonNullable<Abilities['zoom']>, share: number): number {
  const widest = Math.max(1, min);
  return Math.min(max, widest * Math.min(max / widest, MAX_ZOOM) ** share);
}

/** The rear camera is the magnifier, and needs the detail. The front one runs beside a stimulus, and must be cheap. */
const constraintsFor = (facing: CameraProps['facing'], cameraId?: string): MediaTrackConstraints => ({
  ...(cameraId ? { deviceId: { exact: cameraId } } : { facingMode: facing === 'back' ? 'environment' : 'user' }),
  ...(facing === 'back' ? { width: 1920, height: 1080 } : { width: 1280, height: 720 }),
  frameRate: 30,
});

export function Camera({ facing, cameraId, sound, torch, zoom, onReady, onError, style }: CameraProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const lit = useInForeground() && torch;
  const digitalZoom = track && abilitiesOf(track).zoom ? 1 : MAX_DIGITAL_ZOOM ** zoom;
  const latest = useRef({ sound, digitalZoom });
  useEffect(() => void (latest.current = { sound, digitalZoom }), [sound, digitalZoom]);

  const report = useEffectEvent(onReady);
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const video = element.current!;
    let closed = false;
    let opened: MediaStreamTrack | undefined;
    const onEnded = () => fail();

    async function takeStill(): Promise<Still> {
      const { blob, ...size } = await frameOf(video, { zoom: latest.current.digitalZoom });
      const uri = URL.createObjectURL(blob);
      return { uri, ...size, discard: () => URL.revokeObjectURL(uri) };
    }

    async function open() {
      const stream = await navigator.mediaDevices.getUserMedia({ video: constraintsFor(facing, cameraId) });
      const live = (opened = stream.getVideoTracks()[0]);
      if (closed) return live.stop();
      live.addEventListener('ended', onEnded);
      video.srcObject = stream;
      await video.play();
      if (closed) return;
      setTrack(live);
      report({
        hasTorch: Boolean(abilitiesOf(live).torch),
        canTakeStill: true,
        canRecord: true,
        takeStill,
        record(options) {
          const take = startBrowserTake(live, latest.current.sound, options);
          const ended = take.ended.then((result) => ({ ...result, digitalZoom: latest.current.digitalZoom }));
          return { ...take, ended };
        },
      });
    }

    open().catch(() => closed || fail());
    return () => {
      closed = true;
      opened?.stop();
      // A stream that is closed as it starts stays alive in its player, and would keep this whole screen with it.
      opened?.removeEventListener('ended', onEnded);
      video.srcObject = null;
      setTrack(null);
      report(null);
    };
  }, [facing, cameraId]);

  useEffect(() => {
    if (!track) return;
    const can = abilitiesOf(track);
    const wanted = {
      ...(can.torch && { torch: lit }),
      ...(can.zoom && { zoom: zoomWithin(can.zoom, zoom) }),
    };
    if (!can.torch && !can.zoom) return;
    // It rejects if the camera closes meanwhile, which also puts the torch out.
    track.applyConstraints({ advanced: [wanted as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, lit, zoom]);

  const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <video
        ref={element}
        aria-hidden
        muted
        playsInline
        disablePictureInPicture
        style={{ ...fill, transform: `scale(${digitalZoom})` }}
      />
    </View>
  );
}
