import { totalBytesOf } from '@/device/files/bytes';
import type { Destination } from '@/device/files/destination';
import { files } from '@/device/files/files';
import { discardExports, share } from '@/device/files/sharer';
import { exportName } from '@/storage/exportName';
import { KIND_NAMES, type KindName, listItems, type StoredItem } from '@/storage/items';

import { BackupFailure, isFailure } from './failure';
import { type ArchiveRow, readArchive, writeArchive } from './format/archive';
import { readSettingRows } from './settingRows';
import { type BeginStep, counted, readable, requireRoom } from './work';

/** Some items of one kind. A backup without one holds everything. */
export interface SelectedItems {
  kind: KindName;
  ids: string[];
}

/** Rejects rather than give an incomplete list. */
export async function listContents(selection?: SelectedItems): Promise<StoredItem[]> {
  if (selection) return listItems(selection.kind, selection.ids);
  return (await Promise.all(KIND_NAMES.map((kind) => listItems(kind)))).flat();
}

export const fileNameOf = (selection?: SelectedItems): string =>
  exportName({
    kind: selection ? 'eyekit-selection' : 'eyekit-backup',
    createdAt: new Date().toISOString(),
    extension: 'eyekit',
  });

const rowOf = ({ kind, id, row, files: stored }: StoredItem): ArchiveRow => ({
  name: `${kind}/${id}`,
  envelope: JSON.parse(row),
  files: stored.map((file) => ({ ...file, pieces: () => files.read(file.name) })),
});

const bytesOf = (row: ArchiveRow) => totalBytesOf(row.files);

/** What a file was made from, for `recordBackup`. */
export interface Written {
  at: string;
  rows: string[];
}

async function prepare(code: string, selection?: SelectedItems) {
  const at = new Date().toISOString();
  // The smallest go first, so that a file that is cut short keeps the most.
  const items = (await listContents(selection)).map(rowOf).sort((a, b) => bytesOf(a) - bytesOf(b));
  const rows = [...(selection ? [] : await readSettingRows()), ...items];
  return { ...writeArchive(rows, code), rowCount: rows.length, written: { at, rows: items.map(({ name }) => name) } };
}

/** Writes the file and reads all of it back. One that is not whole is removed. */
export async function backUpTo(
  destination: Destination,
  code: string,
  begin: BeginStep,
  selection?: SelectedItems,
): Promise<Written> {
  try {
    const { sizeBytes, pieces, rowCount, written } = await prepare(code, selection);
    const file = await destination.write(counted(pieces, begin('writing', sizeBytes)));
    const archive = await readArchive(readable(file), code, begin('checking', sizeBytes)).catch((error) => {
      if (isFailure(error, 'cancelled')) throw error;
    });
    if (!archive || archive.damaged || archive.rows.length !== rowCount) throw new BackupFailure('notVerified');
    return written;
  } catch (error) {
    await destination.remove().catch(() => {});
    throw error;
  }
}

/** Hands the file to the share sheet, or to the browser's downloads. Neither tells whether it arrived. */
export async function shareBackup(code: string, begin: BeginStep, selection?: SelectedItems): Promise<Written> {
  const { sizeBytes, pieces, written } = await prepare(code, selection);
  await discardExports();
  await requireRoom(sizeBytes);
  await share({ pieces: counted(pieces, begin('writing', sizeBytes)) }, fileNameOf(selection));
  return written;
}
