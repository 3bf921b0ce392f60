import { withDeadline } from '../deadline';
import { noneIfScrambled } from '../drawing/scrambled';
import { files } from '../files/files';
import { type Inspected, LOAD_TIMEOUT_MS, THUMBNAIL_PX, thumbnailTimeS } from './thumbnailTypes';
import { frameOf } from './videoFrame.web';

async function inspect(video: HTMLVideoElement): Promise<Inspected | null> {
  const reaches = (event: string) =>
    new Promise<boolean>((resolve) => {
      video.addEventListener(event, () => resolve(true), { once: true });
      video.addEventListener('error', () => resolve(false), { once: true });
    });
  const seek = (seconds: number) => {
    video.currentTime = seconds;
    return reaches('seeked');
  };

  if (!(await reaches('loadedmetadata'))) return null;
  // A WebM that was written in pieces tells its length only once its end has been sought.
  if (video.duration === Infinity) await seek(Number.MAX_SAFE_INTEGER);
  const durationS = video.duration;
  if (!(await seek(thumbnailTimeS(durationS)))) return null;
  const frame = await frameOf(video, { maxPx: THUMBNAIL_PX }).catch(noneIfScrambled);
  return { durationS, thumbnail: frame?.blob ?? null };
}

export async function inspectVideo(name: string): Promise<Inspected | null> {
  const file = (await files.open(name))!;
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: file.uri });
  try {
    return await withDeadline(LOAD_TIMEOUT_MS, inspect(video));
  } finally {
    video.removeAttribute('src');
    video.load();
    file.release();
  }
}
