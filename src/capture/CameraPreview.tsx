import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Camera } from '@/device/camera/Camera';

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
  const { facing, use: useRecorder } = recorder;
  const filming = useRecorder(isFilming);
  const silent = useRecorder((state) => state.silent);
  const failed = useRecorder((state) => state.cameraFailed);
  const chosen = useChosenCameras((ids) => ids[facing]);
  const focused = useIsFocused();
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
