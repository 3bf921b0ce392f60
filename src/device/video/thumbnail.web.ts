import { withDeadline } from '../deadline';
import { noneIfScrambled } from '../drawing/scrambled';
import { type OpenVideo, openVideo } from './openVideo';
import { type Inspected, LOAD_TIMEOUT_MS, THUMBNAIL_PX, thumbnailTimeS } from './thumbnailTypes';
import { frameOf } from './videoFrame.web';

async function inspect(video: HTMLVideoElement, { container }: OpenVideo): Promise<Inspected | null> {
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
  const durationS = (await container?.durationS()) ?? video.duration;
  if (!Number.isFinite(durationS) || !(await seek(thumbnailTimeS(durationS)))) return null;
  const frame = await frameOf(video, { maxPx: THUMBNAIL_PX }).catch(noneIfScrambled);
  return { durationS, thumbnail: frame?.blob ?? null };
}

export async function inspectVideo(name: string): Promise<Inspected | null> {
  const file = (await openVideo(name))!;
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: file.uri });
  try {
    return await withDeadline(LOAD_TIMEOUT_MS, inspect(video, file));
  } finally {
    video.removeAttribute('src');
    video.load();
    file.release();
  }
}
