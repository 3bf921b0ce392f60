import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';

import { Camera } from '@/device/camera/Camera';
import { useSplitViewStopsCamera } from '@/device/camera/splitView';

import { useChosenCameras } from './CameraChoice';
import { isFilming, type Recorder } from './recorder';

interface Props {
  recorder: Recorder;
  torch?: boolean;
  /** From 0 to 1. */
  zoom?: number;
  style?: ViewProps['style'];
}

/** The camera that a recorder films with. It closes under another screen, once any recording has been saved. */
export function CameraPreview({ recorder, torch = false, zoom = 0, style }: Props): ReactNode {
  const useRecorder = recorder.use;
  const facing = useRecorder((state) => state.facing);
  const filming = useRecorder(isFilming);
  const silent = useRecorder((state) => state.silent);
  const failed = useRecorder((state) => state.cameraFailed);
  const chosen = useChosenCameras((ids) => ids[facing]);
  const focused = useIsFocused();
  const splitView = useSplitViewStopsCamera();
  useEffect(() => {
    // It opens again by itself once the app has the whole screen.
    if (splitView) return () => useRecorder.setState({ cameraFailed: false });
  }, [splitView, useRecorder]);
  if ((!focused || failed) && !filming) return null;

  function fail() {
    // The chosen one may have been unplugged.
    if (chosen) useChosenCameras.setState({ [facing]: undefined });
    else useRecorder.setState({ cameraFailed: true });
  }

  return (
    <Camera
      facing={facing}
      cameraId={chosen}
      mode={filming ? 'video' : 'picture'}
      sound={filming && !silent}
      torch={torch && focused}
      zoom={zoom}
      onReady={(camera) => useRecorder.setState({ camera })}
      onError={fail}
      style={style}
    />
  );
}
