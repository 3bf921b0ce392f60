import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { withDeadline } from '../deadline';
import { useInForeground } from '../useInForeground';
import type { CameraProps, Still, TakeOptions } from './cameraTypes';
import { startPhoneTake } from './phoneTake';
import { splitViewStopsCamera, useSplitViewStopsCamera } from './splitView';

/** A view that closes unbinds every camera on Android, so the next one opens some frames later. */
const HANDOVER_MS = 100;

/** Android says nothing of a camera that another app holds: it just never opens, or never takes the picture. */
const PATIENCE_MS = 8000;

/** iOS restarts its camera on return from the background, and does not say when it has. */
const RESTART_MS = 600;

/** A still or a recording that is asked of a stopped camera crashes iOS, with an exception that nothing can catch. */
const isRunning = () => AppState.currentState !== 'background' && !splitViewStopsCamera();

/** iOS zooms exponentially up to a hundredfold or more. Android's scale is linear, and dead below 1×. */
const zoomOf = (zoom: number) => (Platform.OS === 'ios' ? zoom * 0.45 : zoom && 0.1 + zoom * 0.9);

async function takeStill(view: CameraView): Promise<Still> {
  if (!isRunning()) throw new Error('The camera is interrupted.');
  const { uri, width, height } = await withDeadline(PATIENCE_MS, view.takePictureAsync({ shutterSound: false }));
  const file = new File(uri);
  return { uri, widthPx: width, heightPx: height, discard: () => void (file.exists && file.delete()) };
}

/** True from the background until iOS has had time to restart its camera. */
function useSuspended(inForeground: boolean): boolean {
  const [suspended, setSuspended] = useState(false);
  if (Platform.OS === 'ios' && !inForeground && !suspended) setSuspended(true);
  useEffect(() => {
    if (!inForeground || !suspended) return;
    const timer = setTimeout(() => setSuspended(false), RESTART_MS);
    return () => clearTimeout(timer);
  }, [inForeground, suspended]);
  return suspended;
}

const sessions = { open: 0, closedAtMs: -Infinity };

/** Whether another screen's camera is open, or has only just closed. */
const isHandingOver = () => sessions.open > 0 || Math.abs(performance.now() - sessions.closedAtMs) < HANDOVER_MS;

function Session({ facing, mode, sound, torch, zoom, onReady, onError, style }: CameraProps): ReactNode {
  const view = useRef<CameraView>(null);
  const onBegan = useRef<TakeOptions['onBegan']>(null);
  // Android says that it is ready each time it reopens.
  const [opened, setOpened] = useState(false);
  // Both systems would relight the torch on return.
  const inForeground = useInForeground();
  const suspended = useSuspended(inForeground);
  const splitView = useSplitViewStopsCamera();
  const ready = opened && !suspended && !splitView;

  useEffect(() => {
    sessions.open++;
    return () => void Object.assign(sessions, { open: sessions.open - 1, closedAtMs: performance.now() });
  }, []);

  const fail = useEffectEvent(onError);
  const deadline = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (splitView) return fail();
    if (opened || !inForeground) return;
    deadline.current = setTimeout(() => fail(), PATIENCE_MS);
    return () => clearTimeout(deadline.current);
  }, [opened, inForeground, splitView]);

  const report = useEffectEvent(onReady);
  useEffect(() => {
    const live = view.current;
    if (!ready || !live) return;
    report({
      hasTorch: null,
      canTakeStill: mode === 'picture',
      canRecord: mode === 'video',
      takeStill: () => takeStill(live),
      record(options) {
        onBegan.current = options.onBegan;
        const isWanted = () => options.isWanted() && view.current === live && isRunning();
        return startPhoneTake(live, { ...options, isWanted });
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
      onCameraReady={() => {
        clearTimeout(deadline.current);
        setOpened(true);
      }}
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
  const [opened, setOpened] = useState(() => (isHandingOver() ? null : wanted));
  useEffect(() => {
    const timer = setTimeout(() => setOpened(wanted), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return (Platform.OS === 'ios' || opened === wanted) && <Session key={wanted} {...props} />;
}
