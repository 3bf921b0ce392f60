import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../files/files';
import { strayVideos } from './cameraCache';
import type { Take, TakeOptions, TakeResult } from './cameraTypes';

/** iOS can hang if recording starts the moment that the camera is ready. */
const SETTLE_MS = 300;
/** Android holds the limit in a 32-bit integer, and takes zero for none. */
const MAX_FILE_BYTES = Platform.OS === 'android' ? 2_000_000_000 : Infinity;
/** The system stops a little short of the limit. */
const NEARLY = 0.9;

/** Records into the cache, which is all that a phone's camera can do, and moves the video out as soon as it ends. */
export function startPhoneTake(view: CameraView, { stem, maxBytes, isWanted }: TakeOptions): Take {
  async function record(): Promise<TakeResult> {
    await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    if (!isWanted()) return { name: null, full: false };
    const earlier = strayVideos().map(({ uri }) => uri);
    const maxFileSize = Math.max(1, Math.min(Math.floor(maxBytes), MAX_FILE_BYTES));
    const result = await view.recordAsync({ maxFileSize }).catch(() => undefined);
    // A failed recording gives no address, but what it wrote is still there.
    const uri = result?.uri ?? strayVideos().find((stray) => !earlier.includes(stray.uri))?.uri;
    const video = uri ? new File(uri) : null;
    if (!video?.size) return { name: null, full: false };
    const [name, full] = [stem + video.extension, video.size >= maxBytes * NEARLY];
    await files.adopt(video.uri, name);
    return { name, full };
  }
  return { stop: () => view.stopRecording(), ended: record() };
}
