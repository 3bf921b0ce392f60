import * as v from 'valibot';

import { strayVideos } from '@/device/camera/cameraCache';
import { files } from '@/device/files/files';

import { createCollection } from './collection';
import { decode, encode, IsoDate } from './format';
import { timeOfId } from './itemKind';
import { StageEventSchema } from './stageEvents';

const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));

const PupilEstimateSchema = v.object({
  id: v.string(),
  recordingId: v.nullable(v.string()),
  /** Null for one from before the eye was recorded. */
  eye: v.nullable(v.picklist(['L', 'R'])),
  irisPx: Amount,
  pupilPx: Amount,
  assumedIrisMm: Amount,
  estimateMm: Amount,
  outline: v.array(v.object({ x: v.number(), y: v.number() })),
  createdAt: IsoDate,
});

const Share = v.pipe(Amount, v.maxValue(1));
const Side = v.pipe(Share, v.gtValue(0));

/** In shares of the upright picture. */
const CropSchema = v.object({ x: Share, y: Share, width: Side, height: Side });

/** What is shown and exported of a video. The file itself is never changed. */
const EditSchema = v.object({
  crop: v.optional(v.nullable(CropSchema), null),
  /** From the start of the first frame that is kept to the end of the last. */
  trim: v.optional(
    v.nullable(
      v.pipe(
        v.object({ fromS: Amount, toS: Amount }),
        v.check(({ fromS, toS }) => fromS < toS),
      ),
    ),
    null,
  ),
  muted: v.optional(v.boolean(), false),
});

/** The frame of each position of gaze, by the position's name. The pictures are read from the video when needed. */
const SheetSchema = v.record(v.string(), v.object({ atS: Amount, crop: CropSchema }));

const RecordingSchema = v.object({
  id: v.string(),
  /** Null for a video that was found without its log. */
  tool: v.nullable(v.string()),
  /** The same on every video of an examination, which has a new one wherever the camera changed or stopped. */
  examinationId: v.optional(v.nullable(v.string()), null),
  label: v.nullable(v.string()),
  /** A name for `files`, as is `thumbUri`, which is null until a thumbnail has been made. */
  fileUri: v.string(),
  thumbUri: v.nullable(v.string()),
  durationS: Amount,
  createdAt: IsoDate,
  sizeBytes: Amount,
  /** It would not play here. It is kept, and can be exported. */
  damaged: v.optional(v.boolean(), false),
  /** At most one for each eye. */
  estimates: v.optional(v.array(PupilEstimateSchema), []),
  ...EditSchema.entries,
  /** The user's own words. No export carries them. */
  note: v.optional(v.string(), ''),
  /** The nine-gaze sheet. Null until it is adjusted: the log then proposes it. */
  sheet: v.optional(v.nullable(SheetSchema), null),
});

/** Written before the video begins and kept up to date, so that it can also stand in for a row that is missing. */
const RecordingLogSchema = v.object({
  tool: v.string(),
  facing: v.picklist(['front', 'back']),
  examinationId: v.optional(v.string()),
  /** The log's time at the video's first frame. Events before it say what was already showing. */
  videoBeganMs: v.number(),
  events: v.array(StageEventSchema),
});

export type Edit = v.InferOutput<typeof EditSchema>;
export const UNEDITED: Edit = v.parse(EditSchema, {});

export type Sheet = v.InferOutput<typeof SheetSchema>;
export type Recording = v.InferOutput<typeof RecordingSchema>;
export type RecordingLog = v.InferOutput<typeof RecordingLogSchema>;

/** A recording's files are named by its id, each kind in a folder of its own. */
export const FOLDERS = { videos: 'videos', logs: 'logs', thumbnails: 'thumbnails' };
export const videoStem = (id: string): string => `${FOLDERS.videos}/${id}`;
export const logName = (id: string): string => `${FOLDERS.logs}/${id}.json`;
export const thumbnailName = (id: string): string => `${FOLDERS.thumbnails}/${id}.jpg`;

export const writeRecordingLog = async (id: string, log: RecordingLog): Promise<void> =>
  files.write(logName(id), encode(RecordingLogSchema, log));

/** Null when it is missing or cannot be understood. The video plays without it. */
export async function readRecordingLog(id: string): Promise<RecordingLog | null> {
  const text = await files.readText(logName(id));
  const log = text === null ? null : decode(RecordingLogSchema, text);
  return log && 'data' in log ? log.data : null;
}

/** What a video and its log say of themselves. Its length and thumbnail follow once it has been opened. */
export async function describeVideo(id: string, fileUri: string): Promise<Recording> {
  const log = await readRecordingLog(id).catch(() => null);
  return {
    id,
    tool: log?.tool ?? null,
    examinationId: log?.examinationId ?? null,
    label: null,
    fileUri,
    thumbUri: null,
    durationS: 0,
    createdAt: new Date(timeOfId(id) ?? Date.now()).toISOString(),
    sizeBytes: (await files.sizeBytes(fileUri)) ?? 0,
    damaged: false,
    estimates: [],
    ...UNEDITED,
    note: '',
    sheet: null,
  };
}

export const recordings = createCollection<Recording>({
  name: 'recording',
  schema: RecordingSchema,
  personal: true,
  files: {
    folders: Object.values(FOLDERS),
    id: /./,
    main: /^videos\/[^.]+\.\w+$/,
    namedBy: ({ fileUri, thumbUri }) => (thumbUri ? [fileUri, thumbUri] : [fileUri]),
    rowFor: describeVideo,
    awaitsMainFiles: () => strayVideos().length > 0,
  },
});
