import { withDeadline } from '../deadline';
import { noneIfScrambled } from '../drawing/scrambled';
import { files } from '../files/files';
import { readVideo } from './readVideo';
import { type Inspected, LOAD_TIMEOUT_MS, THUMBNAIL_PX, thumbnailTimeS } from './thumbnailTypes';
import { frameOf } from './videoFrame.web';

/** A browser's own figure for a WebM that was written in pieces is missing or too short. */
async function durationOf(name: string): Promise<number | null> {
  const container = await readVideo(name);
  return (
    container &&
    container
      .durationS()
      .catch(() => null)
      .finally(container.close)
  );
}

async function inspect(video: HTMLVideoElement, readS: number | null): Promise<Inspected | null> {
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
  const durationS = readS ?? video.duration;
  if (!Number.isFinite(durationS) || !(await seek(thumbnailTimeS(durationS)))) return null;
  const frame = await frameOf(video, { maxPx: THUMBNAIL_PX }).catch(noneIfScrambled);
  return { durationS, thumbnail: frame?.blob ?? null };
}

export async function inspectVideo(name: string): Promise<Inspected | null> {
  const durationS = await durationOf(name);
  const file = (await files.open(name))!;
  const video = Object.assign(document.createElement('video'), { muted: true, preload: 'auto', src: file.uri });
  try {
    return await withDeadline(LOAD_TIMEOUT_MS, inspect(video, durationS));
  } finally {
    video.removeAttribute('src');
    video.load();
    file.release();
  }
}
