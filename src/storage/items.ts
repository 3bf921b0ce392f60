// Every stored item, for code that knows no kind, such as a backup. It loads no tool and no screen.
import { files } from '@/device/files/files';
import { rowTable } from '@/device/rows/rowTable';

import type { NewFiles } from './addItem';
import { listRowsSetAside } from './asideRows';
import { charts } from './charts';
import type { Collection } from './collection';
import { drafts } from './drafts';
import { decode, type Decoded, encode } from './format';
import { isUnfinished, type Item, listFiles } from './itemKind';
import { legacy } from './legacy';
import { lessons } from './lessons';
import { recordings } from './recordings';
import { rescueRecordings } from './recordingsRecovery';
import { setUps } from './setUps';

const REGISTERED = { recording: recordings, chart: charts, draft: drafts, legacy, lesson: lessons, setUp: setUps };

export type KindName = keyof typeof REGISTERED;

/** A collection is only ever handed its own items, so their type can be forgotten. */
export const COLLECTIONS = REGISTERED as unknown as Record<KindName, Collection<Item>>;
export const KIND_NAMES = Object.keys(REGISTERED) as KindName[];

export interface StoredItem extends Item {
  kind: KindName;
  /** As it is stored, with its format. */
  row: string;
  /** Every file that it has, the main one first. `files.read` gives their bytes. */
  files: { name: string; sizeBytes: number }[];
}

const MEASURED_AT_ONCE = 200;

/** The items of a kind, or those with these ids, newest first. Rejects rather than give an incomplete list. */
export async function listItems(kind: KindName, ids?: string[]): Promise<StoredItem[]> {
  const collection = COLLECTIONS[kind];
  const wanted = ids && new Set(ids);
  const items = (await collection.readAll()).filter(({ id }) => wanted?.has(id) ?? true);
  const filesById = await listFiles(collection.kind.files);

  async function describe(item: Item): Promise<StoredItem[]> {
    const names = (filesById.get(item.id) ?? []).filter((name) => !isUnfinished(name));
    const sizes = await Promise.all(names.map(files.sizeBytes));
    const found = names.flatMap((name, at) => (sizes[at] === null ? [] : [{ name, sizeBytes: sizes[at] }]));
    // Another tab is adding it, or has just deleted it.
    if (found[0]?.name !== collection.kind.files?.namedBy(item)[0]) return [];
    return [{ kind, id: item.id, createdAt: item.createdAt, row: encode(collection.kind.schema, item), files: found }];
  }

  const listed: StoredItem[] = [];
  for (let at = 0; at < items.length; at += MEASURED_AT_ONCE) {
    listed.push(...(await Promise.all(items.slice(at, at + MEASURED_AT_ONCE).map(describe))).flat());
  }
  return listed;
}

/** Checks and upgrades a row that came from elsewhere. */
export const decodeItem = (kind: KindName, row: string): Decoded<Item> =>
  decode(COLLECTIONS[kind].kind.schema, row, `${kind}/`);

/** As `Collection.add`. Rejects with a `WrongFilesError` for a name that the item may not have. */
export const addItem = (kind: KindName, item: Item, newFiles: NewFiles): Promise<boolean> =>
  COLLECTIONS[kind].add(item, newFiles);

/** Runs a job that adds many items of any kinds. Lists follow it once a second, not for each item. */
export const inBulk = <R>(job: () => Promise<R>): Promise<R> =>
  Object.values(COLLECTIONS).reduce((inner, collection) => () => collection.inBulk(inner), job)();

/** Deletes everything about examined people, whether or not it can be listed. Lessons, set-ups, settings and the lock stay. */
export async function removePersonalItems(): Promise<void> {
  // A video that is still in the camera's cache would be listed later.
  if (!(await rescueRecordings())) throw new Error('A video is left in the cache.');
  const personal = Object.values(COLLECTIONS).filter(({ kind }) => kind.personal);
  for (const collection of personal) {
    const prefix = `${collection.kind.name}/`;
    await rowTable.remove(await listRowsSetAside(prefix));
    const withRows = (await rowTable.names(prefix)).map((row) => row.slice(prefix.length));
    await collection.remove([...new Set([...withRows, ...(await listFiles(collection.kind.files)).keys()])]);
  }
  // What is left is no item's, such as a draft that was set aside.
  for (const folder of new Set(personal.flatMap(({ kind }) => kind.files?.folders ?? []))) {
    for (const name of await files.list(folder)) await files.remove(name);
  }
}
