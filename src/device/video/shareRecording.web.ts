import { share } from '../files/sharer.web';
import { openVideo } from './openVideo';

/** It goes out as it is played, so with a duration. If that cannot be done now, it goes out as it is. */
export async function shareRecording(name: string, fileName: string): Promise<void> {
  const video = await openVideo(name).catch(() => null);
  video?.release();
  return share(video ? { data: video.source as Blob } : { file: name }, fileName);
}
