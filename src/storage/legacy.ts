import * as v from 'valibot';

import { files } from '@/device/files/files';
import { newId } from '@/device/ids';
import { createQueue } from '@/device/queue';

import { createCollection } from './collection';
import { IsoDate } from './format';

/** Names both the rows and the folder. */
const LEGACY = 'legacy';

export const LEGACY_KINDS = ['video', 'photo', 'metrics'] as const;
export type LegacyKind = (typeof LEGACY_KINDS)[number];

const EXTENSIONS: Record<LegacyKind, string[]> = {
  video: [
    'mp4',
    'm4v',
    'mov',
    'webm',
    '3gp',
    'mkv',
    'avi',
    'wmv',
    'mpg',
    'mpeg',
    'mts',
    'm2ts',
    'flv',
    'ogv',
    '3g2',
    'asf',
  ],
  photo: ['jpg', 'jpeg', 'png', 'heic', 'heif', 'webp', 'gif', 'bmp', 'tif', 'tiff'],
  metrics: ['txt', 'csv', 'tsv', 'json', 'xml', 'log'],
};

/** In lower case, without the dot. */
export const extensionOf = (name: string): string => /\.([a-z\d]{1,8})$/i.exec(name)?.[1].toLowerCase() ?? 'bin';

export const kindOf = (name: string): LegacyKind | undefined =>
  LEGACY_KINDS.find((kind) => EXTENSIONS[kind].includes(extensionOf(name)));

const LegacyRecordSchema = v.object({
  /** Starts with a digest of the file, so that a file that has lost its row is still known when it is imported again. */
  id: v.string(),
  /** Its id in the index that it came from. Null for a file that came by itself. */
  sourceId: v.nullable(v.string()),
  /** The name of the file that it came from. Null for an index's `payload`, and where it was not recorded. */
  sourceName: v.nullish(v.string(), null),
  kind: v.picklist(LEGACY_KINDS),
  label: v.nullable(v.string()),
  /** A name for `files`. An index's `payload` is a file too, since rows must stay small. */
  fileUri: v.string(),
  createdAt: IsoDate,
  sizeBytes: v.number(),
});

export type LegacyRecord = v.InferOutput<typeof LegacyRecordSchema>;

const DIGEST_LENGTH = 24;

/** The part of a digest, or of an id, that says which bytes a record holds. */
export const contentOf = (digestOrId: string): string => digestOrId.slice(0, DIGEST_LENGTH);

export function newLegacyPlace(digest: string, fileName: string): Pick<LegacyRecord, 'id' | 'fileUri'> {
  const id = `${contentOf(digest)}-${newId()}`;
  // `files` takes a name that ends in "part" for one that is half written.
  return { id, fileUri: `${LEGACY}/${id}.${extensionOf(fileName).replace(/^part$/, 'bin')}` };
}

async function rowFor(id: string, fileUri: string): Promise<LegacyRecord> {
  const sizeBytes = (await files.sizeBytes(fileUri)) ?? 0;
  const createdAt = new Date().toISOString();
  const kind = kindOf(fileUri) ?? 'metrics';
  return { id, sourceId: null, sourceName: null, kind, label: null, fileUri, createdAt, sizeBytes };
}

export const legacy = createCollection<LegacyRecord>({
  name: LEGACY,
  schema: LegacyRecordSchema,
  personal: true,
  files: { folders: [LEGACY], id: /./, main: /^legacy\/[^.]+\.\w+$/, namedBy: ({ fileUri }) => [fileUri], rowFor },
});

const inTurn = createQueue();

/** Runs a job that adds many, on the records as they are stored. Jobs take turns, so none sees another's work half done. */
export const withLegacy = <R>(job: (records: LegacyRecord[]) => Promise<R>): Promise<R> =>
  inTurn(() => legacy.inBulk(() => legacy.readAll().then(job)));
