import * as v from 'valibot';

import { files } from '@/device/files/files';
import { newId } from '@/device/ids';
import { createQueue } from '@/device/queue';

import { createCollection } from './collection';
import { reportProblem } from './problems';
import { IsoDate, removeRows, writeRow } from './rows';

/** Names both the rows and the folder. */
const LEGACY = 'legacy';

export const LEGACY_KINDS = ['video', 'photo', 'metrics'] as const;
export type LegacyKind = (typeof LEGACY_KINDS)[number];

const EXTENSIONS: Record<LegacyKind, string[]> = {
  video: ['mp4', 'm4v', 'mov', 'webm', '3gp', 'mkv', 'avi'],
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
  kind: v.picklist(LEGACY_KINDS),
  label: v.nullable(v.string()),
  /** A name for `files`. An index's `payload` is a file too, since rows must stay small. */
  fileUri: v.string(),
  createdAt: IsoDate,
  sizeBytes: v.number(),
});

export type LegacyRecord = v.InferOutput<typeof LegacyRecordSchema>;

export const legacy = createCollection(LEGACY, LegacyRecordSchema);

const DIGEST_LENGTH = 24;

/** The part of a digest, or of an id, that says which bytes a record holds. */
export const contentOf = (digestOrId: string): string => digestOrId.slice(0, DIGEST_LENGTH);

export function newLegacyPlace(digest: string, fileName: string): Pick<LegacyRecord, 'id' | 'fileUri'> {
  const id = `${contentOf(digest)}-${newId().slice(0, 8)}`;
  // `files` takes a name that ends in "part" for one that is half written.
  return { id, fileUri: `${LEGACY}/${id}.${extensionOf(fileName).replace(/^part$/, 'bin')}` };
}

/** Leaves memory alone, since sorting the list again for each of 10,000 records would take minutes. */
export const writeLegacyRow = (record: LegacyRecord): Promise<void> =>
  writeRow(`${LEGACY}/${record.id}`, LegacyRecordSchema, record);

async function adopt(fileUri: string): Promise<void> {
  const id = fileUri.slice(LEGACY.length + 1).split('.')[0];
  const sizeBytes = await files.sizeBytes(fileUri);
  if (sizeBytes === null || (await legacy.get(id))) return;
  const createdAt = new Date().toISOString();
  const kind = kindOf(fileUri) ?? 'metrics';
  await writeLegacyRow({ id, sourceId: null, kind, label: null, fileUri, createdAt, sizeBytes });
}

/** The file is the truth: it is stored before its row and deleted before it. */
async function reconcile(): Promise<LegacyRecord[]> {
  const records = await legacy.load();
  const unclaimed = new Set(await files.list(LEGACY));
  const empty = records.filter(({ fileUri }) => !unclaimed.delete(fileUri));
  if (empty.length === 0 && unclaimed.size === 0) return records;
  if (empty.length > 0) await removeRows(empty.map(({ id }) => `${LEGACY}/${id}`));
  for (const fileUri of unclaimed) await adopt(fileUri);
  return legacy.load();
}

const inTurn = createQueue();

/** Runs a job on the records as they are stored. Jobs take turns, so none sees another's work half done. */
export function withLegacy<R>(job: (records: LegacyRecord[]) => Promise<R>): Promise<R> {
  return inTurn(() => reconcile().then(job));
}

export const loadLegacy = (): Promise<void> =>
  withLegacy(async () => {}).catch(() => reportProblem({ kind: 'unreadable', name: LEGACY }));

export async function removeLegacy({ id, fileUri }: LegacyRecord): Promise<void> {
  await files.remove(fileUri);
  await legacy.remove(id);
}
