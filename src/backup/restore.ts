import { type ByteSource, totalBytesOf } from '@/device/files/bytes';
import { WrongFilesError } from '@/storage/addItem';
import { storeInBatches } from '@/storage/batches';
import type { Item } from '@/storage/itemKind';
import { addItem, COLLECTIONS, decodeItem, inBulk, KIND_NAMES, type KindName } from '@/storage/items';

import { BackupFailure } from './failure';
import { type ArchiveFile, type ArchiveRow, readArchive } from './format/archive';
import { MAX_JSON_BYTES } from './format/limits';
import { applySettings, isSettingRow, planSettings, type SettingChanges } from './settingRows';
import { type BeginStep, counted, readable, requireRoom } from './work';

/** A device fills these in for itself, so they do not make one item differ from another. */
const DERIVED_FIELDS = ['thumbUri', 'durationS', 'damaged', 'sizeBytes'];

export interface ArchivedItem {
  kind: KindName;
  item: Item;
  files: ArchiveFile[];
}

/** What a file holds, set against what the device holds. */
export interface RestorePlan {
  createdAt: string;
  damaged: boolean;
  /** Not on the device. Only these are stored. */
  fresh: ArchivedItem[];
  /** How many are on the device as they are in the file. */
  known: number;
  /** On the device with another label, date or content, as the device has them. They stay so. */
  different: { kind: KindName; item: Item }[];
  /** How many lie past the damage, or cannot be understood. */
  leftOut: number;
  settings: SettingChanges | null;
}

const bytesOf = ({ files }: ArchivedItem) => totalBytesOf(files);

const essenceOf = (item: Item) => JSON.stringify(item, (key, value) => (DERIVED_FIELDS.includes(key) ? null : value));

function itemOf({ name, envelope, files }: ArchiveRow): ArchivedItem | null {
  const kind = KIND_NAMES.find((each) => name.startsWith(`${each}/`));
  if (!kind) return null;
  const row = decodeItem(kind, JSON.stringify(envelope));
  if ('problem' in row && row.problem === 'newer') throw new BackupFailure('newer');
  const tooLarge = files.some((file) => file.name.endsWith('.json') && file.sizeBytes > MAX_JSON_BYTES);
  return 'data' in row && name === `${kind}/${row.data.id}` && !tooLarge ? { kind, item: row.data, files } : null;
}

/** Checks all of the file, and changes nothing. */
export async function planRestore(source: ByteSource, code: string, begin: BeginStep): Promise<RestorePlan> {
  const archive = await readArchive(readable(source), code, begin('checking', source.sizeBytes));
  const { createdAt, damaged } = archive;
  const settingRows = archive.rows.filter(isSettingRow);
  const archived = archive.rows.flatMap((row) => itemOf(row) ?? []);
  const leftOut = Math.max(archive.writtenRows, archive.rows.length) - settingRows.length - archived.length;
  const settings = await planSettings(settingRows);
  const plan: RestorePlan = { createdAt, damaged, fresh: [], known: 0, different: [], leftOut, settings };

  const stored = new Map<string, Item>();
  for (const kind of new Set(archived.map((each) => each.kind))) {
    for (const item of await COLLECTIONS[kind].readAll()) stored.set(`${kind}/${item.id}`, item);
  }
  for (const each of archived) {
    const own = stored.get(`${each.kind}/${each.item.id}`);
    if (!own) plan.fresh.push(each);
    else if (essenceOf(own) === essenceOf(each.item)) plan.known++;
    else plan.different.push({ kind: each.kind, item: own });
  }
  return plan;
}

export interface Restored {
  added: ArchivedItem[];
  /** How many named files that cannot be theirs. */
  refused: number;
}

/** Each item is stored whole or not at all, so after a failure or a crash, restoring again finishes the work. */
export async function restore(
  plan: RestorePlan,
  { withSettings }: { withSettings: boolean },
  begin: BeginStep,
): Promise<Restored> {
  const totalBytes = plan.fresh.reduce((sum, each) => sum + bytesOf(each), 0);
  if (plan.fresh.length > 0) await requireRoom(totalBytes);
  const count = begin('restoring', totalBytes);
  const restored: Restored = { added: [], refused: 0 };

  async function add({ kind, item, files }: ArchivedItem) {
    // A lesson has no bytes to count, and must stop at Cancel too.
    count(0);
    const newFiles = files.map(({ name, pieces }) => ({ name, pieces: counted(pieces(), count) }));
    try {
      if (await addItem(kind, item, newFiles)) restored.added.push({ kind, item, files });
    } catch (error) {
      if (!(error instanceof WrongFilesError)) throw error;
      restored.refused++;
    }
  }

  await inBulk(() => storeInBatches(plan.fresh, bytesOf, add));
  if (withSettings && plan.settings) await applySettings(plan.settings);
  return restored;
}
