import * as v from 'valibot';

import { files } from '@/device/files/files';
import { newId } from '@/device/ids';

import { createCollection } from './collection';
import { decode, encode, IsoDate } from './rows';
import { StageEventSchema } from './stageEvents';

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));

const PupilEstimateSchema = v.object({
  id: v.string(),
  recordingId: v.nullable(v.string()),
  irisPx: Amount,
  pupilPx: Amount,
  assumedIrisMm: Amount,
  estimateMm: Amount,
  outline: v.array(v.object({ x: v.number(), y: v.number() })),
  createdAt: IsoDate,
});

const RecordingSchema = v.object({
  id: v.string(),
  /** Null for a video that was found without its log. */
  tool: v.nullable(v.string()),
  label: v.nullable(v.string()),
  /** A name for `files`, as is `thumbUri`, which is null until a thumbnail has been made. */
  fileUri: v.string(),
  thumbUri: v.nullable(v.string()),
  durationS: Amount,
  createdAt: IsoDate,
  sizeBytes: Amount,
  /** It would not play here. It is kept, and can be exported. */
  damaged: v.optional(v.boolean(), false),
  estimate: v.nullish(PupilEstimateSchema, null),
});

/** Written before the video begins and kept up to date, so that it can also stand in for a row that is missing. */
const RecordingLogSchema = v.object({
  tool: v.string(),
  facing: v.picklist(['front', 'back']),
  /** The log's time at the video's first frame. Events before it say what was already showing. */
  videoBeganMs: v.number(),
  events: v.array(StageEventSchema),
});

export type Recording = v.InferOutput<typeof RecordingSchema>;
export type RecordingLog = v.InferOutput<typeof RecordingLogSchema>;

export const recordings = createCollection('recording', RecordingSchema, { idsSortByDate: true });

/** A recording's files are named by its id, each kind in a folder of its own. */
export const FOLDERS = { videos: 'videos', logs: 'logs', thumbnails: 'thumbnails' };
export const videoStem = (id: string): string => `${FOLDERS.videos}/${id}`;
export const logName = (id: string): string => `${FOLDERS.logs}/${id}.json`;
export const thumbnailName = (id: string): string => `${FOLDERS.thumbnails}/${id}.jpg`;

/** A version 7 UUID: it starts with the time, so ids sort by date and a bare video still tells when it was made. */
export function newRecordingId(atMs: number): string {
  const time = Math.floor(atMs).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${newId().slice(15)}`;
}

export function timeOfId(id: string): number | null {
  const parts = /^([\da-f]{8})-([\da-f]{4})-7/.exec(id);
  return parts && parseInt(parts[1] + parts[2], 16);
}

export const writeRecordingLog = async (id: string, log: RecordingLog): Promise<void> =>
  files.write(logName(id), encode(RecordingLogSchema, log));

/** Null when it is missing or cannot be understood. The video plays without it. */
export async function readRecordingLog(id: string): Promise<RecordingLog | null> {
  const text = await files.readText(logName(id));
  const log = text === null ? null : decode(RecordingLogSchema, text);
  return log && 'data' in log ? log.data : null;
}

/** The video goes first: while it exists it would be adopted again, and once it has gone the rest is swept up. */
export async function removeRecording({ id, fileUri }: Pick<Recording, 'id' | 'fileUri'>): Promise<void> {
  await files.remove(fileUri, thumbnailName(id), logName(id));
  await recordings.remove(id);
}
