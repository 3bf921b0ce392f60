import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useInForeground } from '../useInForeground';
import type { CameraProps, Still, TakeOptions } from './cameraTypes';
import { startPhoneTake } from './phoneTake';

/** A view that closes unbinds every camera on Android, so the next one opens some frames later. */
const HANDOVER_MS = 100;

/** iOS zooms exponentially up to a hundredfold or more. Android's scale is linear, and dead below 1×. */
const zoomOf = (zoom: number) => (Platform.OS === 'ios' ? zoom * 0.45 : zoom && 0.1 + zoom * 0.9);

async function takeStill(view: CameraView): Promise<Still> {
  const { uri, width, height } = await view.takePictureAsync({ shutterSound: false });
  const file = new File(uri);
  return { uri, widthPx: width, heightPx: height, discard: () => void (file.exists && file.delete()) };
}

function Session({ facing, mode, sound, torch, zoom, onReady, onError, style }: CameraProps): ReactNode {
  const view = useRef<CameraView>(null);
  const onBegan = useRef<TakeOptions['onBegan']>(null);
  // Android says that it is ready each time it reopens.
  const [ready, setReady] = useState(false);
  // Both systems would relight the torch on return.
  const inForeground = useInForeground();

  const report = useEffectEvent(onReady);
  useEffect(() => {
    const opened = view.current;
    if (!ready || !opened) return;
    report({
      hasTorch: null,
      canTakeStill: mode === 'picture',
      canRecord: mode === 'video',
      takeStill: () => takeStill(opened),
      record(options) {
        onBegan.current = options.onBegan;
        return startPhoneTake(opened, options);
      },
    });
    return () => report(null);
  }, [ready, mode]);

  // With neither `autofocus` nor `selectedLens`, focus is continuous and an iPhone changes to its macro lens by itself.
  return (
    <CameraView
      ref={view}
      facing={facing}
      mode={mode}
      mute={!sound}
      videoQuality="1080p"
      animateShutter={false}
      enableTorch={torch && ready && inForeground}
      zoom={zoomOf(zoom)}
      onCameraReady={() => setReady(true)}
      onMountError={() => onError()}
      onRecordingProgress={({ duration }) => {
        if (duration <= 0) return;
        onBegan.current?.(duration * 1000);
        onBegan.current = null;
      }}
      style={style}
    />
  );
}

/** The live picture. Mount one at a time, and only with permission. iOS reports readiness only once for each mount. */
export function Camera(props: CameraProps): ReactNode {
  const wanted = `${props.facing} ${props.mode}`;
  const [opened, setOpened] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setOpened(wanted), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return (Platform.OS === 'ios' || opened === wanted) && <Session key={wanted} {...props} />;
}
