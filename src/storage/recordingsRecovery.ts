// The video is the truth. Whatever step a save or a delete stopped at, rows are brought into line with the videos.
import { strayVideos, sweepCameraCache } from '@/device/camera/cameraCache';
import { claims } from '@/device/files/claims';
import { files } from '@/device/files/files';
import { createQueue } from '@/device/queue';
import { inspectVideo } from '@/device/video/thumbnail';

import { clearProblems, reportProblem } from './problems';
import {
  FOLDERS,
  logName,
  newRecordingId,
  readRecordingLog,
  type Recording,
  recordings,
  removeRecording,
  thumbnailName,
  timeOfId,
  videoStem,
} from './recordings';

const idOf = (name: string) => name.slice(name.indexOf('/') + 1).replace(/\.\w+$/, '');

/** How many recordings this copy of the app is making. Meanwhile a video in the camera's cache is no stray. */
let making = 0;

/** Runs the making of a recording, whose files recovery leaves alone until it is over, here and in other tabs. */
export async function whileMaking(id: string, job: () => Promise<void>): Promise<void> {
  making++;
  await claims.during(id, job).finally(() => making--);
}

/** Writes the row for a video that is among the private files. */
export async function listVideo(fileUri: string, durationS = 0): Promise<Recording> {
  const id = idOf(fileUri);
  const recording: Recording = {
    id,
    tool: (await readRecordingLog(id).catch(() => null))?.tool ?? null,
    label: null,
    fileUri,
    thumbUri: null,
    durationS,
    createdAt: new Date(timeOfId(id) ?? Date.now()).toISOString(),
    sizeBytes: (await files.sizeBytes(fileUri)) ?? 0,
    damaged: false,
    estimate: null,
  };
  await recordings.put(recording);
  return recording;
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

/** Moves in the videos that a phone's camera left behind, each under the log that was waiting for it. */
async function takeInStrays(): Promise<void> {
  const strays = making > 0 ? [] : strayVideos();
  if (strays.length === 0) return;
  const taken = new Set((await files.list(FOLDERS.videos)).map(idOf));
  const waiting: string[] = [];
  for (const id of (await files.list(FOLDERS.logs)).map(idOf).sort()) {
    // One with a row is half deleted, and its label belongs to somebody else.
    if (!taken.has(id) && !(await recordings.get(id))) waiting.push(id);
  }
  for (const { uri, extension, modifiedMs } of strays) {
    // Some file systems round times down to the second.
    const latest = waiting.findLast((id) => !taken.has(id) && (timeOfId(id) ?? Infinity) <= modifiedMs + 1000);
    const id = latest ?? newRecordingId(modifiedMs);
    await files.adopt(uri, videoStem(id) + extension);
    taken.add(id);
  }
}

/** Looks again under a claim, since a save, a delete or another tab may have got there first. */
async function mend(id: string, video: string | undefined): Promise<void> {
  const row = await recordings.get(id);
  const fileUri = row?.fileUri ?? video ?? (await files.list(FOLDERS.videos)).find((name) => idOf(name) === id);
  if (fileUri && (await files.sizeBytes(fileUri)) !== null) {
    if (!row) await listVideo(fileUri);
  } else if (row) await removeRecording(row);
  // A log whose video is still in the camera's cache is needed.
  else if (strayVideos().length === 0) await files.remove(thumbnailName(id), logName(id));
}

async function reconcile(rows: Recording[]): Promise<void> {
  // One that cannot be moved must not keep the rest from being listed.
  const failures: unknown[] = [];
  await takeInStrays().catch((error) => failures.push(error));
  const videos = new Map((await files.list(FOLDERS.videos)).map((name) => [idOf(name), name]));
  const extras = [...(await files.list(FOLDERS.logs)), ...(await files.list(FOLDERS.thumbnails))].map(idOf);
  const listed = new Set(rows.map(({ id }) => id));
  for (const id of new Set([...videos.keys(), ...listed, ...extras])) {
    if (videos.has(id) && listed.has(id)) continue;
    await claims.during(id, () => mend(id, videos.get(id))).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

const mending = createQueue();
const picturing = createQueue();

const reportUnmended = () => reportProblem({ kind: 'writeFailed', name: FOLDERS.videos, retry: loadRecordings });

/** Each is tried once while the app is open, since one that failed may only have failed in the background. */
const tried = new Set<string>();

async function addMissingThumbnails(): Promise<void> {
  for (const recording of recordings.use.getState().items ?? []) {
    if (recording.thumbUri || tried.has(recording.id)) continue;
    tried.add(recording.id);
    await claims.during(recording.id, () => addThumbnail(recording));
  }
}

/** Reads the list and mends it. Missing thumbnails follow after it has resolved. Never rejects: trouble is reported. */
export async function loadRecordings(): Promise<void> {
  const rows = await recordings.load();
  await mending(() => reconcile(rows)).then(
    () => clearProblems(({ kind, name }) => kind === 'writeFailed' && name === FOLDERS.videos),
    reportUnmended,
  );
  void picturing(addMissingThumbnails);
}

/** For start-up, since the system may empty the cache at any time. It reads no row, and the list adopts what it finds. */
export const rescueRecordings = (): Promise<void> =>
  mending(async () => {
    await takeInStrays();
    if (making === 0) sweepCameraCache();
  }).catch(reportUnmended);
