// What only recordings need: videos that a phone's camera left in its cache, and thumbnails.
import { strayVideos, sweepCameraCache } from '@/device/camera/cameraCache';
import { files } from '@/device/files/files';
import { createQueue } from '@/device/queue';
import { inspectVideo } from '@/device/video/thumbnail';

import { idOfFile, newItemId, timeOfId } from './itemKind';
import { createSaver } from './problems';
import { FOLDERS, type Recording, recordings, thumbnailName, videoStem } from './recordings';
import { hasRow } from './rows';

/** How many recordings this copy of the app is making. Meanwhile a video in the camera's cache is no stray. */
let making = 0;

/** Runs the making of a recording, whose files recovery leaves alone until it is over, here and in other tabs. */
export async function whileMaking(id: string, job: () => Promise<void>): Promise<void> {
  making++;
  await recordings.whileWriting(id, job).finally(() => making--);
}

/** Adds the thumbnail and the true duration. Never rejects: the recording is safe, and this is tried again later. */
export async function addThumbnail({ id, fileUri }: Recording): Promise<void> {
  try {
    const video = await inspectVideo(fileUri);
    await recordings.update(id, video ? { durationS: video.durationS, damaged: false } : { damaged: true });
    if (!video?.thumbnail) return;
    const thumbUri = thumbnailName(id);
    await files.adopt(video.thumbnail, thumbUri);
    if (!(await recordings.update(id, { thumbUri }))) await files.remove(thumbUri);
  } catch {}
}

/** Moves in the videos that a phone's camera left behind, each under the log that was waiting for it. Says if there were any. */
async function takeInStrays(): Promise<boolean> {
  const strays = making > 0 ? [] : strayVideos();
  if (strays.length === 0) return false;
  const taken = new Set((await files.list(FOLDERS.videos)).map(idOfFile));
  const waiting: string[] = [];
  for (const id of (await files.list(FOLDERS.logs)).map(idOfFile).sort()) {
    // One with a row is half deleted, and its label belongs to somebody else.
    if (!taken.has(id) && !(await hasRow(`recording/${id}`))) waiting.push(id);
  }
  for (const { uri, extension, modifiedMs } of strays) {
    // Some file systems round times down to the second.
    const latest = waiting.findLast((id) => !taken.has(id) && (timeOfId(id) ?? Infinity) <= modifiedMs + 1000);
    const id = latest ?? newItemId(modifiedMs);
    await files.adopt(uri, videoStem(id) + extension);
    taken.add(id);
  }
  return true;
}

/** Never rejects: trouble is reported. */
const listStrays = createSaver(FOLDERS.videos, async () => {
  if (await takeInStrays()) await recordings.load();
});

const picturing = createQueue();

/** Each is tried once while the app is open, since one that failed may only have failed in the background. */
const tried = new Set<string>();

async function addMissingThumbnails(): Promise<void> {
  for (const recording of recordings.use.getState().items ?? []) {
    if (recording.thumbUri || tried.has(recording.id)) continue;
    tried.add(recording.id);
    await addThumbnail(recording);
  }
}

/** Reads the list and mends it. Missing thumbnails follow after it has resolved. Never rejects: trouble is reported. */
export async function loadRecordings(): Promise<void> {
  await listStrays();
  await recordings.load();
  void picturing(addMissingThumbnails);
}

/** For start-up, since the system may empty the cache at any time. Resolves to whether no video is left there. */
export async function rescueRecordings(): Promise<boolean> {
  const rescued = await listStrays();
  try {
    if (making === 0) sweepCameraCache();
  } catch {
    // A still that will not go now goes at the next start.
  }
  return rescued;
}
